import type { Goal, GoalOutcome, GoalTerms } from "@shared/contract/goals";
import { mondayOf } from "@shared/rules/calendar";
import { judgeGoal } from "@shared/rules/goalStanding";
import type { Context } from "../context";
import type { GoalRow } from "../../db/schema/goals";
import { swimmerNames } from "../results/audience";
import { loadRecords } from "./records";

export function termsOf(row: Omit<GoalRow, keyof GoalOutcome>): GoalTerms {
  const { metric, event, course, baseline, target, startsOn, deadline } = row;
  return {
    metric,
    event,
    course,
    baseline,
    target,
    startsOn,
    deadline,
    selfSet: row.selfRecorded,
  };
}

export function outcomeOf(row: GoalOutcome): GoalOutcome {
  const { current, currentOn, lastResultOn, resultCount, achievedOn, onTrackUntil } = row;
  return { current, currentOn, lastResultOn, resultCount, achievedOn, onTrackUntil };
}

/** Adds what depends on today, in a fixed number of queries however many goals there are. */
export async function presentGoals(ctx: Context, rows: readonly GoalRow[]): Promise<Goal[]> {
  const { today } = ctx;
  const countsThisWeek = (row: GoalRow): boolean =>
    row.metric === "weeklyDistance" && row.startsOn <= today && today <= row.deadline;
  const weekly = rows.filter(countsThisWeek).map(({ swimmerId }) => swimmerId);
  const week = await loadRecords(ctx, "weeklyDistance", weekly, {
    from: mondayOf(today),
    to: today,
  });
  const names = await swimmerNames(
    ctx,
    rows.map(({ swimmerId }) => swimmerId),
  );

  return rows.map((row) => {
    const decided = { ...termsOf(row), ...outcomeOf(row) };
    const swims = (week.get(row.swimmerId)?.distances ?? []).filter(
      ({ date }) => date >= row.startsOn,
    );
    return {
      id: row.id,
      swimmerId: row.swimmerId,
      swimmerName: names.get(row.swimmerId) ?? "",
      ...decided,
      ...judgeGoal(decided, today),
      thisWeekM: countsThisWeek(row)
        ? swims.reduce((sum, { distanceM }) => sum + distanceM, 0)
        : null,
    };
  });
}

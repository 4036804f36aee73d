import type { Competition } from "@shared/contract/competitions";
import type { ResultNews } from "@shared/contract/goals";
import type { Trial } from "@shared/contract/trials";
import type { Context } from "../context";
import type { ResultRow } from "../../db/schema/goals";
import { presentGoals } from "../goals/rows";
import { swimmerNames } from "./audience";
import { type CountedSwim, countedSwims, fastestOf, raceKey } from "./bests";

/** A row with the fields of both kinds of result. */
export type PresentedResult = Trial & Competition;

const swimsAround = async (ctx: Context, rows: readonly ResultRow[]): Promise<CountedSwim[]> =>
  countedSwims(
    ctx,
    rows.map(({ swimmerId }) => swimmerId),
    { events: rows.map(({ event }) => event) },
  );

export async function presentResults(
  ctx: Context,
  rows: readonly ResultRow[],
  swims?: CountedSwim[],
): Promise<PresentedResult[]> {
  const names = await swimmerNames(
    ctx,
    rows.map(({ swimmerId }) => swimmerId),
  );
  const bests = fastestOf(swims ?? (await swimsAround(ctx, rows)));
  return rows.map(({ academyId: _, createdBy, ...row }) => ({
    ...row,
    coachUid: createdBy,
    swimmerName: names.get(row.swimmerId) ?? "",
    meet: row.meet ?? "",
    level: row.level ?? "club",
    personalBest: bests.get(raceKey(row))?.id === row.id,
  }));
}

/** The news is read from what is stored, so a request sent twice gets the same answer. */
export async function presentWithNews(
  ctx: Context,
  rows: readonly ResultRow[],
): Promise<(PresentedResult & ResultNews)[]> {
  const swims = await swimsAround(ctx, rows);
  const saved = new Set(rows.map(({ id }) => id));
  const others = swims.filter(({ id }) => !saved.has(id));
  const otherBests = fastestOf(others);
  const achievedThatDay = await ctx.db
    .selectFrom("goals")
    .selectAll()
    .where(
      "swimmerId",
      "in",
      rows.map(({ swimmerId }) => swimmerId),
    )
    .where("metric", "=", "eventTime")
    .where("achievedOn", "in", [...new Set(rows.map(({ date }) => date))])
    .execute();
  const goals = await presentGoals(ctx, achievedThatDay);

  return (await presentResults(ctx, rows, swims)).map((result) => ({
    ...result,
    previousBestMs: otherBests.get(raceKey(result))?.timeMs ?? null,
    achievedGoals: goals.filter(
      (goal) =>
        goal.swimmerId === result.swimmerId &&
        goal.event === result.event &&
        goal.course === result.course &&
        goal.current === result.timeMs &&
        !result.disqualified &&
        // A final that is faster still does not achieve again what the heat did.
        !others.some(
          (swim) =>
            raceKey(swim) === raceKey(result) &&
            swim.date === goal.achievedOn &&
            swim.timeMs <= goal.target,
        ),
    ),
  }));
}

import { isDeepStrictEqual } from "node:util";
import type { GoalMetric, GoalOutcome } from "@shared/contract/goals";
import { type Day, earlierDay, laterDay } from "@shared/rules/calendar";
import { decideGoal } from "@shared/rules/goals";
import type { Context } from "../context";
import { prepared, preparedRows } from "../../db/prepared";
import { among, inChunks } from "../../db/queries";
import type { GoalRow } from "../../db/schema/goals";
import { announceGoals } from "./announce";
import { loadRecords } from "./records";
import { outcomeOf, termsOf } from "./rows";

const SET_ONCE = ["id", "swimmerId", "metric", "selfRecorded", "createdBy"] as const;
const TERMS = ["event", "course", "baseline", "target", "startsOn", "deadline"] as const;
const OUTCOME = [
  "current",
  "currentOn",
  "lastResultOn",
  "resultCount",
  "achievedOn",
  "onTrackUntil",
] as const;

const saveGoals = preparedRows([...SET_ONCE, ...TERMS, ...OUTCOME], (db, rows: GoalRow[]) =>
  db
    .insertInto("goals")
    .values(rows)
    .onConflict((clash) =>
      clash
        .columns(["academyId", "id"])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(
            [...TERMS, ...OUTCOME].map((column) => [column, ref(`excluded.${column}`)]),
          ),
        ),
    ),
);

const goalsOf = prepared(
  (db, of: { metric: GoalMetric; swimmerIds: readonly string[]; since: Day; until: Day }) =>
    db
      .selectFrom("goals")
      .selectAll()
      .where(among(db, "swimmerId", of.swimmerIds))
      .where("metric", "=", of.metric)
      .where("deadline", ">=", of.since)
      .where("startsOn", "<=", of.until),
);

/** Decides goals of one metric afresh from their swimmers' records. */
export async function decideRows(
  ctx: Context,
  metric: GoalMetric,
  rows: readonly Omit<GoalRow, keyof GoalOutcome>[],
): Promise<GoalRow[]> {
  const records = await loadRecords(
    ctx,
    metric,
    rows.map(({ swimmerId }) => swimmerId),
    {
      from: rows.map(({ startsOn }) => startsOn).reduce(earlierDay),
      to: rows.map(({ deadline }) => deadline).reduce(laterDay),
    },
  );
  return rows.map((row) => ({
    ...row,
    ...decideGoal(termsOf(row), records.get(row.swimmerId) ?? {}),
  }));
}

/** Inserts or replaces decided goals, and announces those that are newly achieved. */
export async function storeGoals(ctx: Context, rows: readonly GoalRow[]): Promise<void> {
  await saveGoals(ctx, rows);
  for (const chunk of inChunks(rows)) await announceGoals(ctx, chunk);
}

/**
 * Every write that bears on a goal calls this in its transaction. With no such goal it costs one
 * indexed query. `since` and `until`, the dates that the write touched, spare goals outside them.
 */
export async function recomputeGoals(
  ctx: Context,
  metric: GoalMetric,
  swimmerIds: readonly string[],
  since: Day = "",
  until: Day = "9999",
): Promise<void> {
  if (swimmerIds.length === 0) return;
  const before = await goalsOf(ctx, { metric, swimmerIds, since, until });
  if (before.length === 0) return;
  const stored = before.map(outcomeOf);
  const after = await decideRows(ctx, metric, before);
  await storeGoals(
    ctx,
    after.filter((row, index) => !isDeepStrictEqual(outcomeOf(row), stored[index])),
  );
}

import { earlierDay, laterDay, type Day } from "@shared/rules/calendar";
import { prepared } from "../../db/prepared";
import { among } from "../../db/queries";
import { loadAcademy } from "../academy";
import { loadPunches, savePunches } from "../attendance/punches";
import { settleSessions, type Settled } from "../attendance/settle";
import type { Context, MemberContext } from "../context";
import { inRuns } from "./pacing";
import { loadTimetable } from "./records";
import { rematch, type Rematch } from "./rematch";
import { punchesByDay, type Sheet, type SheetPunch } from "./sheets";

/** One transaction's share of a file: short enough that other requests hardly wait. */
const PUNCHES_PER_RUN = 1500;
/** Bounds a run when a file has only a few punches a day. */
const LEAST_PUNCHES_PER_DAY = 100;

export const inDayRuns = <T>(days: T[], countOf: (day: T) => number): T[][] =>
  inRuns(days, (day) => Math.max(countOf(day), LEAST_PUNCHES_PER_DAY), PUNCHES_PER_RUN);

const sheetsOn = prepared((db, { days }: { days: Day[] }) =>
  db
    .selectFrom("punchSheets")
    .select(["day", "punches"])
    .where(among(db, "day", days)),
);

/** Matches afresh the swimmers of punches that are about to be stored, or were just removed. */
export async function rematchDays(
  ctx: MemberContext,
  swimmerIds: Map<string, string>,
  changing: Map<Day, SheetPunch[]>,
  change: "adding" | "removed",
): Promise<Rematch> {
  const days = [...changing.keys()];
  const range = { from: days.reduce(earlierDay), to: days.reduce(laterDay) };
  const timetable = await loadTimetable(ctx, range);
  const sessionIds = timetable.sessionsOn(days).map(({ id }) => id);
  return rematch({
    timetable,
    swimmerIds,
    changing,
    standing: punchesByDay(await sheetsOn(ctx, { days }), change === "adding" ? changing : []),
    deciding: await loadPunches(ctx, sessionIds),
    graceMinutes: (await loadAcademy(ctx)).lateAfterMinutes,
    now: ctx.now,
    markedBy: ctx.member.uid,
  });
}

/** Stores the new deciding punches and settles the register. */
export async function storePunches(ctx: Context, rematched: Rematch): Promise<Settled> {
  const { deciding, changes, timetable } = rematched;
  await savePunches(ctx, deciding, changes.keys());
  return settleSessions(ctx, changes, timetable.rosterOf);
}

export async function linkSheets(
  { db }: Context,
  importId: string,
  sheets: Sheet[],
): Promise<number> {
  await db
    .insertInto("punchSheets")
    .values(sheets)
    .onConflict((taken) => taken.doNothing())
    .execute();
  const linked = await db
    .insertInto("importSheets")
    .values(sheets.map(({ id, day }) => ({ importId, day, sheetId: id })))
    .onConflict((taken) => taken.doNothing())
    .returning("day")
    .execute();
  return linked.length;
}

/** A sheet that another import also holds stays. */
export async function unlinkSheets(
  { db }: Context,
  importId: string,
  sheets: Sheet[],
): Promise<void> {
  const ids = sheets.map(({ id }) => id);
  await db
    .deleteFrom("importSheets")
    .where("importId", "=", importId)
    .where("sheetId", "in", ids)
    .execute();
  await db
    .deleteFrom("punchSheets")
    .where("id", "in", ids)
    .where(
      "id",
      "not in",
      db.selectFrom("importSheets").select("sheetId").where("sheetId", "in", ids),
    )
    .execute();
}

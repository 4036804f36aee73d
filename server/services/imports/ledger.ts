import { earlierDay, laterDay, type Day } from "@shared/rules/calendar";
import { prepared, preparedRows } from "../../db/queries";
import { loadAcademy } from "../academy";
import { settleSessions, type Pair } from "../attendance/settle";
import type { Context, MemberContext } from "../context";
import { inRuns } from "./pacing";
import { loadTimetable } from "./records";
import { rematch, type DecidingPunch, type Rematch } from "./rematch";
import { punchesByDay, type Sheet } from "./sheets";

/** One transaction's share of a file: short enough that other requests hardly wait. */
const PUNCHES_PER_RUN = 2000;
/** Bounds a run when a file has only a few punches a day. */
const LEAST_PUNCHES_PER_DAY = 100;

export const inDayRuns = (sheets: Sheet[], countOf: (sheet: Sheet) => number): Sheet[][] =>
  inRuns(sheets, (sheet) => Math.max(countOf(sheet), LEAST_PUNCHES_PER_DAY), PUNCHES_PER_RUN);

/** Matches afresh the swimmers of sheets that are about to be stored, or were just removed. */
export async function rematchSheets(
  ctx: Context,
  sheets: Sheet[],
  change: "adding" | "removed",
): Promise<Rematch> {
  const days: Day[] = sheets.map(({ day }) => day);
  const stored = await ctx.db
    .selectFrom("punchSheets")
    .select(["id", "day", "punches"])
    .where("day", "in", days)
    .execute();
  const deciding = await ctx.db
    .selectFrom("punches")
    .select(["sessionId", "swimmerId", "punchedAt", "status", "markedAt"])
    .where("sessionId", "in", ctx.db.selectFrom("sessions").select("id").where("date", "in", days))
    .execute();
  const changing = punchesByDay(sheets);
  const added =
    change === "adding" ? sheets.filter(({ id }) => !stored.some((old) => old.id === id)) : [];
  return rematch({
    timetable: await loadTimetable(ctx, {
      from: days.reduce(earlierDay),
      to: days.reduce(laterDay),
    }),
    changing,
    standing: punchesByDay([...stored, ...added]),
    deciding,
    graceMinutes: (await loadAcademy(ctx)).lateAfterMinutes,
    now: ctx.now,
  });
}

const JUDGED = ["punchedAt", "status", "markedAt", "markedBy"] as const;

const savePunches = preparedRows(
  ["sessionId", "swimmerId", ...JUDGED],
  (db, rows: (DecidingPunch & { markedBy: string })[]) =>
    db
      .insertInto("punches")
      .values(rows)
      .onConflict((taken) =>
        taken
          .columns(["academyId", "sessionId", "swimmerId"])
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(JUDGED.map((column) => [column, ref(`excluded.${column}`)])),
          ),
      ),
);
const removePunch = prepared((db, { sessionId, swimmerId }: Pair) =>
  db.deleteFrom("punches").where("sessionId", "=", sessionId).where("swimmerId", "=", swimmerId),
);

/** Stores the new deciding punches and settles the register. Gives the number of marks changed. */
export async function storePunches(
  ctx: MemberContext,
  { written, removed }: Rematch,
): Promise<number> {
  for (const punch of removed) await removePunch(ctx, punch);
  await savePunches(
    ctx,
    written.map((punch) => ({ ...punch, markedBy: ctx.member.uid })),
  );
  return settleSessions(ctx, [...written, ...removed]);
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

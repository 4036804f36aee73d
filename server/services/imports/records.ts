import { addDays, earlierDay, type DayRange } from "@shared/rules/calendar";
import { prepared } from "../../db/prepared";
import type { Context } from "../context";
import { pacer } from "./pacing";
import { timetableOf, type SessionRow, type Timetable } from "./timetable";

export interface Roll {
  /** By code and by terminal id. */
  swimmerIds: Map<string, string>;
  swimmerNames: Map<string, string>;
}

/** Inactive swimmers too: a terminal's memory reaches back to when they swam. */
export async function loadRoll({ db }: Context): Promise<Roll> {
  const roll: Roll = { swimmerIds: new Map(), swimmerNames: new Map() };
  const swimmers = await db
    .selectFrom("swimmers")
    .select(["id", "name", "code", "terminalId"])
    .execute();
  for (const { id, name, code, terminalId } of swimmers) {
    roll.swimmerNames.set(id, name);
    roll.swimmerIds.set(code, id);
    if (terminalId) roll.swimmerIds.set(terminalId, id);
  }
  return roll;
}

const DAYS_READ_AT_ONCE = 60;

const sessionsIn = prepared((db, { from, to }: DayRange) =>
  db
    .selectFrom("sessions")
    .innerJoin("batches", "batches.id", "sessions.batchId")
    .select(["sessions.id", "batchId", "batches.name as batchName", "date"])
    .select(["sessions.start", "sessions.end", "sessions.status"])
    .where("date", ">=", from)
    .where("date", "<=", to),
);
const enrolmentsIn = prepared((db, { from, to }: DayRange) =>
  db
    .selectFrom("enrolments")
    .select(["swimmerId", "batchId", "firstDay as from", "lastDay as to"])
    .where("firstDay", "<=", to)
    .where((eb) => eb("lastDay", "is", null).or("lastDay", ">=", from)),
);

export async function loadTimetable(ctx: Context, range: DayRange): Promise<Timetable> {
  const pause = pacer();
  const sessions: SessionRow[][] = [];
  for (let { from } = range; from <= range.to; from = addDays(from, DAYS_READ_AT_ONCE)) {
    await pause();
    const to = earlierDay(range.to, addDays(from, DAYS_READ_AT_ONCE - 1));
    sessions.push(await sessionsIn(ctx, { from, to }));
  }
  return timetableOf(sessions.flat(), await enrolmentsIn(ctx, range));
}

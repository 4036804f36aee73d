import type { DayRange } from "@shared/rules/calendar";
import type { Context } from "../context";
import { timetableOf, type Timetable } from "./timetable";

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

export async function loadTimetable({ db }: Context, { from, to }: DayRange): Promise<Timetable> {
  const sessions = await db
    .selectFrom("sessions")
    .innerJoin("batches", "batches.id", "sessions.batchId")
    .select([
      "sessions.id",
      "batchId",
      "batches.name as batchName",
      "date",
      "sessions.start",
      "sessions.end",
      "sessions.status",
    ])
    .where("date", ">=", from)
    .where("date", "<=", to)
    .execute();
  const enrolments = await db
    .selectFrom("enrolments")
    .select(["swimmerId", "batchId", "firstDay as from", "lastDay as to"])
    .where("firstDay", "<=", to)
    .where((eb) => eb("lastDay", "is", null).or("lastDay", ">=", from))
    .execute();
  return timetableOf(sessions, enrolments);
}

import { instantOf, MINUTE_MS, minutesOf, type ClockTime, type Day } from "@shared/rules/calendar";
import type { SessionSpan } from "@shared/rules/punches";
import { append } from "./append";

export interface SessionRow {
  id: string;
  batchId: string;
  batchName: string;
  date: Day;
  start: ClockTime;
  end: ClockTime;
  status: "planned" | "held" | "cancelled";
}

/** Both days are included; `to` is null while the swimmer is still in the batch. */
interface EnrolmentRow {
  swimmerId: string;
  batchId: string;
  from: Day;
  to: Day | null;
}

export interface TimedSession extends SessionSpan {
  batchId: string;
  batchName: string;
  date: Day;
  startTime: ClockTime;
  cancelled: boolean;
  held: boolean;
}

/** Who was expected where, held in memory so that no punch costs a query. */
export interface Timetable {
  session(id: string): TimedSession;
  /** Cancelled ones too. */
  sessionsOf(swimmerId: string, day: Day): readonly TimedSession[];
  isEnrolled(swimmerId: string, day: Day): boolean;
  rosterOf(session: { batchId: string; date: Day }): string[];
  sessionsOn(days: Day[]): TimedSession[];
}

const covers = ({ from, to }: EnrolmentRow, day: Day): boolean =>
  from <= day && (to === null || day <= to);

export function timetableOf(sessions: SessionRow[], enrolments: EnrolmentRow[]): Timetable {
  const byId = new Map<string, TimedSession>();
  const byBatch = new Map<string, Map<Day, TimedSession[]>>();
  for (const { id, batchId, batchName, date, start, end, status } of sessions) {
    const startsAt = instantOf(date, start);
    const session = {
      id,
      batchId,
      batchName,
      date,
      startTime: start,
      start: startsAt,
      end: startsAt + (minutesOf(end) - minutesOf(start)) * MINUTE_MS,
      cancelled: status === "cancelled",
      held: status === "held",
    };
    byId.set(id, session);
    const days = byBatch.get(batchId) ?? new Map<Day, TimedSession[]>();
    byBatch.set(batchId, days);
    append(days, date, session);
  }

  const ofSwimmer = new Map<string, { spell: EnrolmentRow; days?: Map<Day, TimedSession[]> }[]>();
  const ofBatch = new Map<string, EnrolmentRow[]>();
  for (const enrolment of enrolments) {
    append(ofSwimmer, enrolment.swimmerId, {
      spell: enrolment,
      days: byBatch.get(enrolment.batchId),
    });
    append(ofBatch, enrolment.batchId, enrolment);
  }

  return {
    session(id) {
      const session = byId.get(id);
      if (!session) throw new Error(`Session ${id} is outside the days that were loaded.`);
      return session;
    },
    sessionsOf(swimmerId, day) {
      let own: readonly TimedSession[] = [];
      for (const { spell, days } of ofSwimmer.get(swimmerId) ?? []) {
        const more = covers(spell, day) && days?.get(day);
        if (more) own = own.length > 0 ? [...own, ...more] : more;
      }
      return own;
    },
    isEnrolled: (swimmerId, day) =>
      (ofSwimmer.get(swimmerId) ?? []).some(({ spell }) => covers(spell, day)),
    rosterOf: ({ batchId, date }) =>
      (ofBatch.get(batchId) ?? [])
        .filter((enrolment) => covers(enrolment, date))
        .map(({ swimmerId }) => swimmerId),
    sessionsOn: (days) => [...byId.values()].filter(({ date }) => days.includes(date)),
  };
}

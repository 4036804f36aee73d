import type { Day } from "@shared/rules/calendar";
import { markFromPunch, matchPunches, type PunchMatch } from "@shared/rules/punches";
import type { DecidingPunch, PunchBook } from "../attendance/punches";
import { append } from "./append";
import type { SheetPunch } from "./sheets";
import type { TimedSession, Timetable } from "./timetable";

export interface PunchChange {
  swimmerId: string;
  before: DecidingPunch | undefined;
  after: DecidingPunch | undefined;
}

export interface Rematch {
  timetable: Timetable;
  /** How each swimmer's punches of each day fall. */
  matches: Map<Day, Map<string, PunchMatch<TimedSession>[]>>;
  /** By session. */
  changes: Map<string, PunchChange[]>;
  /** With the changes made. */
  deciding: PunchBook;
}

interface RematchInput {
  timetable: Timetable;
  /** Who has each code and terminal id now. */
  swimmerIds: Map<string, string>;
  /** The punches being added or taken away. */
  changing: Map<Day, SheetPunch[]>;
  /** The punches of all files, as they will be after the change. */
  standing: Map<Day, SheetPunch[]>;
  deciding: PunchBook;
  graceMinutes: number;
  now: number;
  markedBy: string;
}

/**
 * One day's punches of each swimmer whom the change touches. When files gave one id's punches to
 * two swimmers, a wrong link was put right between them, so they are its present holder's alone.
 */
function punchesBySwimmer(input: RematchInput, day: Day): Map<string, SheetPunch[]> {
  const standing = input.standing.get(day) ?? [];
  const isHolders = (punch: SheetPunch): boolean =>
    input.swimmerIds.get(punch.number) === punch.swimmerId;
  const bySwimmer = new Map<string, SheetPunch[]>();
  const numbers = new Set<string>();
  for (const { swimmerId, number } of input.changing.get(day) ?? []) {
    bySwimmer.set(swimmerId, []);
    numbers.add(number);
  }
  const moved = standing.filter((punch) => !isHolders(punch));
  const claimed = new Set(moved.length > 0 ? standing.filter(isHolders).map((p) => p.number) : []);
  const displaced = new Set(moved.filter(({ number }) => claimed.has(number)));
  for (const { swimmerId, number } of moved) if (numbers.has(number)) bySwimmer.set(swimmerId, []);
  for (const punch of standing)
    if (!displaced.has(punch)) bySwimmer.get(punch.swimmerId)?.push(punch);
  return bySwimmer;
}

/** Works out the deciding punches afresh from all files, so the order of imports cannot matter. */
export function rematch(input: RematchInput): Rematch {
  const { timetable, deciding, graceMinutes, now, markedBy } = input;
  const result: Rematch = { timetable, matches: new Map(), changes: new Map(), deciding };

  function decide(session: TimedSession, swimmerId: string, punchedAt: number | undefined): void {
    let punches = deciding.get(session.id);
    if (!punches) deciding.set(session.id, (punches = new Map()));
    const before = punches.get(swimmerId);
    if (punchedAt === before?.punchedAt) return;
    let after: DecidingPunch | undefined;
    if (punchedAt === undefined) {
      punches.delete(swimmerId);
    } else {
      const { status, markedAt } = markFromPunch(punchedAt, session, graceMinutes);
      // A terminal whose clock runs fast must not outrank the taps still to come.
      after = { swimmerId, punchedAt, status, markedAt: Math.min(markedAt, now), markedBy };
      punches.set(swimmerId, after);
    }
    append(result.changes, session.id, { swimmerId, before, after });
  }

  const swimmersByDay = new Map(
    [...input.changing.keys()].map((day) => [day, punchesBySwimmer(input, day)]),
  );

  // A punch in a session since cancelled or left is kept for as long as a file has it.
  for (const [sessionId, stored] of deciding) {
    const session = timetable.session(sessionId);
    const bySwimmer = swimmersByDay.get(session.date);
    for (const { swimmerId, punchedAt } of stored.values()) {
      const punches = bySwimmer?.get(swimmerId);
      if (!punches || punches.some(({ at }) => at === punchedAt)) continue;
      const own = timetable.sessionsOf(swimmerId, session.date).includes(session);
      if (session.cancelled || !own) decide(session, swimmerId, undefined);
    }
  }

  for (const [day, bySwimmer] of swimmersByDay) {
    const matchesOfDay = new Map<string, PunchMatch<TimedSession>[]>();
    result.matches.set(day, matchesOfDay);
    for (const [swimmerId, punches] of bySwimmer) {
      const sessions = timetable.sessionsOf(swimmerId, day).filter((own) => !own.cancelled);
      const matches = matchPunches(punches, sessions);
      matchesOfDay.set(swimmerId, matches);
      for (const session of sessions) {
        const first = matches.find((match) => match.kind === "first" && match.session === session);
        decide(session, swimmerId, first?.punch.at);
      }
    }
  }
  return result;
}

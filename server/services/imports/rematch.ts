import type { Day } from "@shared/rules/calendar";
import { markFromPunch, matchPunches, type PunchMatch } from "@shared/rules/punches";
import type { SheetPunch } from "./sheets";
import type { TimedSession, Timetable } from "./timetable";

/** A swimmer's earliest punch for a session, as the mark that it makes. */
export interface DecidingPunch {
  sessionId: string;
  swimmerId: string;
  punchedAt: number;
  status: "present" | "late";
  markedAt: number;
}

export interface Rematch {
  timetable: Timetable;
  /** How each swimmer's punches of each day fall. */
  matches: Map<Day, Map<string, PunchMatch<TimedSession>[]>>;
  written: DecidingPunch[];
  removed: DecidingPunch[];
}

export interface RematchInput {
  timetable: Timetable;
  /** The punches being added or taken away. Only their swimmers are looked at. */
  changing: Map<Day, SheetPunch[]>;
  /** The punches of all files, as they will be after the change. */
  standing: Map<Day, SheetPunch[]>;
  deciding: DecidingPunch[];
  graceMinutes: number;
  now: number;
}

export const pairKey = (pair: { sessionId: string; swimmerId: string }): string =>
  `${pair.sessionId} ${pair.swimmerId}`;

/** Works out the deciding punches afresh from all files, so the order of imports cannot matter. */
export function rematch(input: RematchInput): Rematch {
  const { timetable, graceMinutes, now } = input;
  const result: Rematch = { timetable, matches: new Map(), written: [], removed: [] };
  const before = new Map(input.deciding.map((punch) => [pairKey(punch), punch]));
  const swimmersByDay = new Map<Day, Map<string, SheetPunch[]>>();

  for (const [day, changing] of input.changing) {
    const bySwimmer = new Map(changing.map(({ swimmerId }) => [swimmerId, [] as SheetPunch[]]));
    for (const punch of input.standing.get(day) ?? []) bySwimmer.get(punch.swimmerId)?.push(punch);
    swimmersByDay.set(day, bySwimmer);
    result.matches.set(day, new Map());

    for (const [swimmerId, punches] of bySwimmer) {
      const sessions = timetable.sessionsOf(swimmerId, day).filter((own) => !own.cancelled);
      const matches = matchPunches(punches, sessions);
      result.matches.get(day)?.set(swimmerId, matches);
      for (const session of sessions) {
        const pair = { sessionId: session.id, swimmerId };
        const old = before.get(pairKey(pair));
        before.delete(pairKey(pair));
        const at = matches.find((match) => match.kind === "first" && match.session === session)
          ?.punch.at;
        if (at === old?.punchedAt) continue;
        if (at !== undefined) {
          const { status, markedAt } = markFromPunch(at, session, graceMinutes);
          // A terminal whose clock runs fast must not outrank the taps still to come.
          result.written.push({
            ...pair,
            punchedAt: at,
            status,
            markedAt: Math.min(markedAt, now),
          });
        } else if (old) {
          result.removed.push(old);
        }
      }
    }
  }

  // The rest lie in sessions since cancelled or left. They are kept for as long as a file has them.
  for (const old of before.values()) {
    const day = timetable.session(old.sessionId).date;
    const punches = swimmersByDay.get(day)?.get(old.swimmerId);
    if (punches && !punches.some((punch) => punch.at === old.punchedAt)) result.removed.push(old);
  }
  return result;
}

import type { DateOrder } from "@shared/formats/dates";
import type { RejectedRow } from "@shared/formats/problems";
import { ROWS_BETWEEN_PAUSES } from "@shared/formats/table";
import type { WrittenPunch } from "@shared/formats/terminal";
import { addDays, DAY_MS, HOUR_MS, instantOf, type Day } from "@shared/rules/calendar";
import { fitsSession, laterSession, nearestStart, WINDOW_MINUTES } from "@shared/rules/punches";
import { append } from "./append";
import { pacer } from "./pacing";
import type { SheetPunch } from "./sheets";
import type { TimedSession, Timetable } from "./timetable";

/** `key` is the punch's place in the file. */
export type FilePunch = SheetPunch & { key: number; line: number };

export interface Placement {
  /** The punches that fit a session, by that session's day. */
  days: Map<Day, FilePunch[]>;
  sessionIds: Set<string>;
  rejected: RejectedRow[];
  /** The lines of each number that no swimmer has. */
  unknown: Map<string, number[]>;
}

interface PlacementInput {
  punches: WrittenPunch[];
  order: DateOrder;
  /** By code and by terminal id. */
  swimmerIds: Map<string, string>;
  timetable: Timetable;
  today: Day;
  leaveOut: Set<string>;
  assign: Set<number>;
}

export const REFUSED = {
  unknown: "Unknown id: no swimmer has this code or terminal id.",
  order: "The date is not a real one in the chosen order of day and month.",
  outside: `Outside the window of every session of the swimmer (${WINDOW_MINUTES} minutes either side).`,
  clockReset: "Outside every session window: the year is 2000 or earlier, as after a power cut.",
  notEnrolled:
    "Outside every session window: the swimmer had not joined yet, or had left. Check their joining date.",
  cancelled: "The session was cancelled.",
  future: "The session is on a day that has not come yet.",
  leftOut: "The session was left out of this import.",
};

/** Near midnight, a window can belong to the day before or after. */
function sessionsInReach(
  timetable: Timetable,
  swimmerId: string,
  day: Day,
  time: number,
): readonly TimedSession[] {
  const own = timetable.sessionsOf(swimmerId, day);
  if (time >= HOUR_MS && time <= DAY_MS - HOUR_MS) return own;
  return [...own, ...timetable.sessionsOf(swimmerId, addDays(day, time < HOUR_MS ? -1 : 1))];
}

/** Sorts a file's punches into those that fit one of their swimmer's sessions, and rejects. */
export async function placePunches(input: PlacementInput): Promise<Placement> {
  const { timetable, today, leaveOut } = input;
  const placement: Placement = {
    days: new Map(),
    sessionIds: new Set(),
    rejected: [],
    unknown: new Map(),
  };
  const midnights = new Map<Day, number>();

  function sessionsFor(
    swimmerId: string,
    day: Day,
    time: number,
    at: number,
  ): TimedSession[] | string {
    const fitting = sessionsInReach(timetable, swimmerId, day, time).filter((session) =>
      fitsSession(at, session),
    );
    if (fitting.length === 0) {
      if (day < "2001") return REFUSED.clockReset;
      return timetable.isEnrolled(swimmerId, day) ? REFUSED.outside : REFUSED.notEnrolled;
    }
    const live = fitting.filter((session) => !session.cancelled);
    if (live.length === 0) return REFUSED.cancelled;
    const begun = live.filter((session) => session.date <= today);
    return begun.length > 0 ? begun : REFUSED.future;
  }

  function place({ line, number, date, time }: WrittenPunch, key: number): string | null {
    const swimmerId = input.swimmerIds.get(number);
    if (!swimmerId) {
      if (placement.unknown.get(number)?.at(-1) !== line) append(placement.unknown, number, line);
      return REFUSED.unknown;
    }
    const day = date[input.order];
    if (!day) return REFUSED.order;
    let midnight = midnights.get(day);
    if (midnight === undefined) midnights.set(day, (midnight = instantOf(day)));
    const at = midnight + time;
    const fitting = sessionsFor(swimmerId, day, time, at);
    if (typeof fitting === "string") return fitting;

    const wanted = fitting.filter((session) => !leaveOut.has(session.id));
    const nearest = nearestStart(at, wanted);
    if (!nearest) return REFUSED.leftOut;
    const assigned = input.assign.has(key) ? laterSession(at, wanted) : undefined;
    // Pinned, or later matching could still hand it to the session that was left out.
    const target = assigned ?? (wanted.length < fitting.length ? nearest : undefined);
    const { id, date: sessionDay } = target ?? nearest;
    append(placement.days, sessionDay, {
      swimmerId,
      number,
      at,
      assignedTo: target?.id,
      key,
      line,
    });
    placement.sessionIds.add(id);
    return null;
  }

  const pause = pacer();
  // A row with several punches is rejected once, and only if none of them counts.
  let placedLine = 0;
  for (const [key, punch] of input.punches.entries()) {
    const { line } = punch;
    const reason = place(punch, key);
    const listed = placement.rejected.at(-1)?.line === line;
    if (!reason) {
      placedLine = line;
      if (listed) placement.rejected.pop();
    } else if (!listed && placedLine !== line) {
      placement.rejected.push({ line, reason });
    }
    if (key % ROWS_BETWEEN_PAUSES === 0) await pause();
  }
  return placement;
}

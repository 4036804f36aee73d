import type { RegisterRow, RegisterSession } from "@shared/contract/attendance";
import { attended } from "@shared/rules/attendance";
import { instantOf, MINUTE_MS } from "@shared/rules/calendar";
import { WINDOW_MINUTES } from "@shared/rules/punches";

const MOST_AT_ONCE = 3;

const startOf = ({ date, start }: RegisterSession): number => instantOf(date, start);
export const isUnderWay = (session: RegisterSession, now: number): boolean =>
  startOf(session) - WINDOW_MINUTES * MINUTE_MS <= now;

/** The sessions under way, or else the next. A coach's own come before anyone else's. */
export function sessionsAtHand(
  sessions: readonly RegisterSession[],
  uid: string,
  now: number,
): RegisterSession[] {
  const open = sessions
    .filter(({ status }) => status !== "cancelled")
    .filter(({ date, end }) => now <= instantOf(date, end) + WINDOW_MINUTES * MINUTE_MS)
    .sort((a, b) => startOf(a) - startOf(b));
  const own = open.filter(({ coachUid }) => coachUid === uid);
  const underWay = (some: RegisterSession[]): RegisterSession[] =>
    some.filter((session) => isUnderWay(session, now)).slice(0, MOST_AT_ONCE);
  if (underWay(own).length > 0) return underWay(own);
  const next = own[0] ?? (underWay(open).length === 0 ? open[0] : undefined);
  return [...underWay(open), ...(next ? [next] : [])];
}

export interface Headcount {
  /** Everyone in the water, guests included. */
  here: number;
  present: number;
  late: number;
  absent: number;
  unmarked: number;
  roster: number;
  /** The roster and the guests who came, so that a guest never stands in for a missing child. */
  expected: number;
}

export function headcountOf(rows: readonly RegisterRow[]): Headcount {
  const count = { here: 0, present: 0, late: 0, absent: 0, unmarked: 0, roster: 0, expected: 0 };
  for (const { mark, guest } of rows) {
    if (attended(mark?.status)) count.here++;
    if (mark) count[mark.status]++;
    if (!guest || attended(mark?.status)) count.expected++;
    if (guest) continue;
    count.roster++;
    if (!mark) count.unmarked++;
  }
  return count;
}

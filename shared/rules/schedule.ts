import type { Period, Slot } from "../contract/batches";
import type { Closure } from "../contract/closures";
import type { Session } from "../contract/sessions";
import {
  addDays,
  type ClockTime,
  type Day,
  type DayRange,
  eachDay,
  minutesOf,
  weekdayOf,
} from "./calendar";

/** Sessions exist through this day. */
export const horizonOf = (today: Day): Day => addDays(today, 55);

interface Timetabled {
  id: string;
  startsOn: Day;
  endsOn: Day | null;
  archivedOn: Day | null;
  timetable: Period[];
}

export type Timing = Pick<Session, "date" | "start" | "end">;

/** What the timetable decides about a session. */
export interface Scheduled extends Timing, Pick<Session, "status" | "coachUid" | "cancelledBy"> {
  /** The place in the timetable that it fills, which a move by hand keeps. Null on an extra one. */
  slotDate: Day | null;
  slotStart: ClockTime | null;
  /** Placed by hand, so edits leave it alone. */
  pinned: boolean;
  closureId: string | null;
}

export interface Reconciled<S> {
  added: Scheduled[];
  updated: { before: S; after: S }[];
}

export function periodOn(timetable: Period[], day: Day): Period {
  const period = timetable.findLast(({ from }) => from <= day) ?? timetable[0];
  if (!period) throw new Error("A timetable has at least one period.");
  return period;
}

/** New slots replace those of every later period; a new coach takes over from that day on. */
export function editTimetable(
  timetable: Period[],
  from: Day,
  change: { slots?: Slot[]; coachUid?: string },
): Period[] {
  const later = [{ ...periodOn(timetable, from), from }, ...timetable.filter((p) => p.from > from)];
  const periods = [
    ...timetable.filter((period) => period.from < from),
    ...later.map((period) => ({
      from: period.from,
      coachUid: change.coachUid ?? period.coachUid,
      slots: change.slots ?? period.slots,
    })),
  ];
  const terms = (period?: Period): string =>
    JSON.stringify([period?.coachUid, period?.slots.map((s) => [s.weekdays, s.start, s.end])]);
  return periods.filter((period, index) => terms(period) !== terms(periods[index - 1]));
}

export const closureOver = (closures: Closure[], batchId: string, day: Day): Closure | undefined =>
  closures.find(
    ({ from, to, batchIds }) =>
      from <= day && day <= to && (batchIds.length === 0 || batchIds.includes(batchId)),
  );

type Standing = Pick<Scheduled, "status" | "cancelledBy" | "closureId">;
export const DROPPED: Standing = { status: "cancelled", cancelledBy: "edit", closureId: null };

export const standingUnder = (closure: Pick<Closure, "id"> | undefined): Standing =>
  closure
    ? { status: "cancelled", cancelledBy: "closure", closureId: closure.id }
    : { status: "planned", cancelledBy: null, closureId: null };

function slotsOn(batch: Timetabled, day: Day): Slot[] {
  const { startsOn, endsOn, archivedOn, timetable } = batch;
  if (day < startsOn || (endsOn && day > endsOn) || (archivedOn && day >= archivedOn)) return [];
  const weekday = weekdayOf(day);
  return periodOn(timetable, day).slots.filter((slot) => slot.weekdays.includes(weekday));
}

/** Pairs a day's slots with its sessions: the same start, else the nearest, dropped ones last. */
function pair<S extends Scheduled>(slots: Slot[], sessions: S[]): Map<Slot, S> {
  const distance = (slot: Slot, session: S): number => {
    const minutes = Math.abs(minutesOf(slot.start) - minutesOf(session.slotStart ?? slot.start));
    return minutes > 0 && session.cancelledBy === "edit" ? minutes + 24 * 60 : minutes;
  };
  const candidates = slots
    .flatMap((slot) => sessions.map((session) => ({ slot, session, gap: distance(slot, session) })))
    .sort((a, b) => a.gap - b.gap);
  const pairs = new Map<Slot, S>();
  const taken = new Set<S>();
  for (const { slot, session } of candidates) {
    if (pairs.has(slot) || taken.has(session)) continue;
    pairs.set(slot, session);
    taken.add(session);
  }
  return pairs;
}

const isFixed = (session: Scheduled): boolean =>
  session.pinned || session.status === "held" || session.cancelledBy === "hand";

export function groupBy<T, K>(rows: T[], keyOf: (row: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** What brings a batch's sessions into line with its timetable over some days. */
export function reconcile<S extends Scheduled>(
  batch: Timetabled,
  sessions: S[],
  closures: Closure[],
  { from, to }: DayRange,
): Reconciled<S> {
  const result: Reconciled<S> = { added: [], updated: [] };
  const update = (before: S, change: Partial<Scheduled>): void => {
    const keys = Object.keys(change) as (keyof Scheduled)[];
    if (isFixed(before) || keys.every((key) => before[key] === change[key])) return;
    result.updated.push({ before, after: { ...before, ...change } });
  };
  const bySlotDate = groupBy(sessions, (session) => session.slotDate);
  const placedByHand = new Set(
    sessions
      .filter((s) => s.pinned && (s.status !== "cancelled" || s.closureId))
      .map((s) => s.date + s.start),
  );

  for (const date of eachDay(from, to)) {
    const own = bySlotDate.get(date) ?? [];
    const slots = slotsOn(batch, date);
    const pairs = pair(slots, own);
    const kept = new Set<S>();
    for (const slot of slots) {
      if (placedByHand.has(date + slot.start)) continue;
      const { start, end } = slot;
      const terms = {
        start,
        end,
        slotStart: start,
        coachUid: periodOn(batch.timetable, date).coachUid,
      };
      const fresh = standingUnder(closureOver(closures, batch.id, date));
      const session = pairs.get(slot);
      if (session) {
        kept.add(session);
        update(session, session.cancelledBy === "edit" ? { ...terms, ...fresh } : terms);
      } else result.added.push({ ...terms, ...fresh, date, slotDate: date, pinned: false });
    }
    for (const session of own) if (!kept.has(session)) update(session, DROPPED);
  }
  return result;
}

export const overlaps = (a: Timing, b: Timing): boolean =>
  a.date === b.date && a.start < b.end && b.start < a.end;

export type SessionState = Session["status"] | "notTaken";

/** Time passing never makes a session held: a past one that nobody opened is "not taken". */
export const stateOf = (session: Pick<Session, "status" | "date">, today: Day): SessionState =>
  session.status === "planned" && session.date < today ? "notTaken" : session.status;

/** Which mark is in force, and how marks add up. The server and the phone both decide with this. */

export type AttendanceStatus = "present" | "late" | "absent";
export type MarkMethod = "tap" | "qr" | "biometric";

export interface HistoryMark {
  id: string;
  status: AttendanceStatus | "cleared";
  method: MarkMethod;
  /** Never later than the server's clock when the mark arrived. */
  markedAt: number;
  /** The stamp as sent, when it was capped. */
  stampedAt?: number;
  /** Made by "mark the rest". */
  fill?: boolean;
  /** Withdraws that mark, as if it had never been made. */
  undoes?: string | null;
}
type InForce<M extends HistoryMark> = M & { status: AttendanceStatus };

export const LOW_ATTENDANCE_PCT = 75;
export const ABSENCES_RUNNING = 3;
export const AT_RISK_DAYS = 30;

export const attended = (status: string | null | undefined): boolean =>
  status === "present" || status === "late";

export const oldestFirst = (a: HistoryMark, b: HistoryMark): number =>
  a.markedAt - b.markedAt ||
  (a.stampedAt ?? a.markedAt) - (b.stampedAt ?? b.markedAt) ||
  (a.id < b.id ? -1 : Number(a.id > b.id));

function displaces(mark: HistoryMark, current: HistoryMark): boolean {
  if (mark.fill) return false;
  return mark.method !== "qr" || !!current.fill || !attended(current.status);
}

/** One swimmer's mark for one session. It depends on the set of marks alone, not on their order. */
export function markInForce<M extends HistoryMark>(history: readonly M[]): InForce<M> | null {
  const several = history.length > 1;
  const undone = several ? new Set(history.map(({ undoes }) => undoes)) : null;
  let current: M | null = null;
  for (const mark of several ? [...history].sort(oldestFirst) : history) {
    if (mark.undoes || undone?.has(mark.id)) continue;
    if (!current || displaces(mark, current)) current = mark.status === "cleared" ? null : mark;
  }
  return current as InForce<M> | null;
}

const AFTER_A_TAP = { present: "late", late: "absent", absent: "present" } as const;
export const statusAfterTap = (status: AttendanceStatus | undefined): AttendanceStatus =>
  status ? AFTER_A_TAP[status] : "present";

export interface Tally {
  /** One for each swimmer on the roster of each held session. */
  held: number;
  present: number;
  late: number;
}

interface Counts extends Tally {
  /** Unmarked swimmers included. */
  absent: number;
  pct: number | null;
}

/** Pools tallies, so that a small batch weighs less than a large one. */
export function countsOf(tallies: Iterable<Tally>): Counts {
  const sum = { held: 0, present: 0, late: 0 };
  for (const { held, present, late } of tallies) {
    sum.held += held;
    sum.present += present;
    sum.late += late;
  }
  const came = sum.present + sum.late;
  const pct = sum.held === 0 ? null : Math.round((came * 1000) / sum.held) / 10;
  return { ...sum, absent: sum.held - came, pct };
}

/** Judged on the counts: 74.96% is under 75% although it is shown as 75%. */
export const isLow = ({ held, present, late }: Tally): boolean =>
  (present + late) * 100 < held * LOW_ATTENDANCE_PCT;

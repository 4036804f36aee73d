import type { Intensity, SetStroke, SwimMode, WorkoutRow, WorkoutSet } from "../contract/workout";

/** A row's position: its index, then its index inside each round. */
export type RowPath = number[];
interface PlacedRow {
  row: WorkoutRow;
  path: RowPath;
  /** How often the rounds around it repeat it. */
  times: number;
}

/** Drops the direction marks that chat apps add. Joiners stay: Indian scripts need them. */
export const toOneLine = (text: string): string =>
  text
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g, "")
    .replace(/\s+/g, " ")
    .trim();

export const isSet = (row: WorkoutRow): row is WorkoutSet =>
  row.kind === "swim" || row.kind === "exercise";

/** Every row in reading order, a round before the rows inside it. */
export function flattenRows(rows: WorkoutRow[], parent: RowPath = [], times = 1): PlacedRow[] {
  return rows.flatMap((row, index) => {
    const path = [...parent, index];
    const inside = row.kind === "round" ? flattenRows(row.sets, path, times * row.times) : [];
    return [{ row, path, times }, ...inside];
  });
}

const SECONDS_PER_100_M = { swim: 120, kick: 160, pull: 120, drill: 150, run: 36 } satisfies Record<
  SwimMode | "swim" | "run",
  number
>;
const SECONDS_PER_EXERCISE_REP = 3;

function workSeconds(set: WorkoutSet): number {
  if (set.kind === "swim") return (set.distanceM * SECONDS_PER_100_M[set.mode ?? "swim"]) / 100;
  if (set.unit === "metres") return (set.amount * SECONDS_PER_100_M.run) / 100;
  return set.unit === "seconds" ? set.amount : set.amount * SECONDS_PER_EXERCISE_REP;
}

function rowSeconds(row: WorkoutRow): number {
  if (row.kind === "rest") return row.restS;
  return isSet(row) ? row.reps * (row.sendOffS ?? workSeconds(row) + (row.restS ?? 0)) : 0;
}

interface WorkoutTotals {
  distanceM: number;
  /** An estimate: send-offs as written, and a steady club pace where there is none. */
  durationS: number;
  sets: number;
  byStroke: Map<SetStroke | "unstated", number>;
  /** A number is an effort in percent. */
  byIntensity: Map<Intensity | number | "unstated", number>;
}

export function workoutTotals(rows: WorkoutRow[]): WorkoutTotals {
  const totals: WorkoutTotals = {
    distanceM: 0,
    durationS: 0,
    sets: 0,
    byStroke: new Map(),
    byIntensity: new Map(),
  };
  const add = <Key>(sums: Map<Key, number>, key: Key, metres: number): void =>
    void sums.set(key, (sums.get(key) ?? 0) + metres);

  for (const { row, times } of flattenRows(rows)) {
    totals.durationS += Math.round(times * rowSeconds(row));
    if (isSet(row)) totals.sets += 1;
    if (row.kind !== "swim") continue;
    const metres = times * row.reps * row.distanceM;
    totals.distanceM += metres;
    add(totals.byStroke, row.stroke ?? "unstated", metres);
    add(totals.byIntensity, row.intensity ?? row.effortPct ?? "unstated", metres);
  }
  return totals;
}

export const workoutMetres = (rows: WorkoutRow[]): number => workoutTotals(rows).distanceM;

interface WorkoutSection {
  /** Null for the rows before the first heading. */
  title: string | null;
  rows: WorkoutRow[];
}

export function splitSections(rows: WorkoutRow[]): WorkoutSection[] {
  const sections: WorkoutSection[] = [];
  for (const row of rows) {
    const current = sections.at(-1);
    if (row.kind === "section") sections.push({ title: row.title, rows: [] });
    else if (current) current.rows.push(row);
    else sections.push({ title: null, rows: [row] });
  }
  return sections;
}

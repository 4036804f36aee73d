import type { WorkoutRow } from "../contract/workout";
import type { RowPath } from "./workout";

export function rowAt(rows: WorkoutRow[], [index = -1, ...inner]: RowPath): WorkoutRow | undefined {
  const row = rows[index];
  if (inner.length === 0) return row;
  return row?.kind === "round" ? rowAt(row.sets, inner) : undefined;
}

/** `Array.prototype.toSpliced`, at any depth. */
export function spliceRows(
  rows: WorkoutRow[],
  [index = 0, ...inner]: RowPath,
  remove: number,
  ...added: WorkoutRow[]
): WorkoutRow[] {
  if (inner.length === 0) return [...rows.slice(0, index), ...added, ...rows.slice(index + remove)];
  return rows.map((row, at) =>
    at === index && row.kind === "round"
      ? { ...row, sets: spliceRows(row.sets, inner, remove, ...added) }
      : row,
  );
}

export const shiftPath = (path: RowPath, by: number): RowPath =>
  path.map((index, depth) => (depth === path.length - 1 ? index + by : index));

/**
 * Moves a row one line up or down, which takes it into a neighbouring round and out at the far
 * end. A round steps over other rounds. Null at the plan's first and last line.
 */
export function moveRow(
  rows: WorkoutRow[],
  path: RowPath,
  step: -1 | 1,
): { rows: WorkoutRow[]; path: RowPath } | null {
  const row = rowAt(rows, path);
  const neighbour = rowAt(rows, shiftPath(path, step));
  if (!row || (!neighbour && path.length === 1)) return null;

  // Places are counted with the row already taken out.
  let place = shiftPath(path, step);
  if (!neighbour) place = shiftPath(path.slice(0, -1), step > 0 ? 1 : 0);
  else if (neighbour.kind === "round" && row.kind !== "round") {
    place = step > 0 ? [...path, 0] : [...place, neighbour.sets.length];
  }
  return { rows: spliceRows(spliceRows(rows, path, 1), place, 0, row), path: place };
}

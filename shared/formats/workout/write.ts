import type { PlainRow, WorkoutRow, WorkoutSet } from "../../contract/workout";
import { formatEvent } from "../../rules/swimTimes";
import { toOneLine } from "../../rules/workout";
import { readLine } from "./readLine";
import { formatClock, formatSeconds } from "./times";

const INDENT = "  ";
const words = (...parts: (string | number | false | undefined)[]): string =>
  parts.filter(Boolean).join(" ");

/** `8x100 free`, `3x12 push-ups`. `exact` adds the unit or quotes that remove any doubt. */
export function writeWork(set: WorkoutSet, exact = false): string {
  const reps = set.reps > 1 ? `${set.reps}x` : "";
  if (set.kind === "swim") {
    return words(
      formatEvent(words(`${reps}${set.distanceM}${exact ? "m" : ""}`, set.stroke)),
      set.mode,
    );
  }
  const amount = {
    reps: set.amount,
    seconds: exact ? `${set.amount} sec` : formatSeconds(set.amount),
    metres: `${set.amount}m`,
  }[set.unit];
  if (!exact) return `${reps}${amount} ${set.exercise}`;
  return words(
    `${reps}${amount}`,
    set.unit === "reps" && "reps",
    `"${set.exercise.replace(/"/g, '""')}"`,
  );
}

function writeSet(set: WorkoutSet, exact: boolean): string {
  return words(
    writeWork(set, exact),
    set.intensity === "race" ? "race pace" : set.intensity,
    set.sendOffS && `@${formatClock(set.sendOffS)}`,
    set.restS && `rest ${formatSeconds(set.restS)}`,
    set.kind === "swim" && set.effortPct && `${set.effortPct}%`,
  );
}

/** The ways to write a row, from the most natural to one that can be read in only one way. */
function spellings(row: PlainRow): string[] {
  switch (row.kind) {
    case "rest":
      return [`Rest ${formatSeconds(row.restS)}`];
    case "section":
      return [`${row.title}:`, `# ${row.title}`];
    case "note":
      return [...(row.unread ? [row.text] : []), `Note: ${row.text}`];
    default: {
      const notes = row.note ? [` (${row.note})`, ` // ${row.note}`] : [""];
      return notes.flatMap((note) => [writeSet(row, false) + note, writeSet(row, true) + note]);
    }
  }
}

const fieldsOf = (row: object): string =>
  JSON.stringify(Object.fromEntries(Object.entries(row).sort(([a], [b]) => (a < b ? -1 : 1))));

function writeRow(row: PlainRow, depth: number): string {
  const readsBack = (line: string): boolean => {
    const [piece, ...more] = readLine(toOneLine(line), depth);
    return !!piece && more.length === 0 && fieldsOf(piece) === fieldsOf(row);
  };
  return spellings(row).reduceRight((safer, line) => (readsBack(line) ? line : safer));
}

function writeLines(rows: WorkoutRow[], depth: number): string[] {
  const indent = INDENT.repeat(depth);
  return rows.flatMap((row, index) => {
    if (row.kind === "round") {
      return [`${indent}${row.times}x {`, ...writeLines(row.sets, depth + 1), `${indent}}`];
    }
    const gap = row.kind === "section" && index > 0 ? [""] : [];
    return [...gap, indent + writeRow(row, depth)];
  });
}

/** The notation for these rows. Reading it gives the same rows again. */
export const writeWorkout = (rows: WorkoutRow[]): string => writeLines(rows, 0).join("\n");

import { type WorkoutRow, workoutFault, workoutRows } from "@shared/contract/workout";
import { readWorkout, type WorkoutReading } from "@shared/formats/workout/read";
import { writeWorkout } from "@shared/formats/workout/write";

/** One workout in the editor. The view in use holds it; the other is made on switching. */
export type WorkoutDraft = { view: "rows"; rows: WorkoutRow[] } | { view: "text"; text: string };

interface DraftReading extends WorkoutReading {
  /** Why the plan as a whole cannot be saved. */
  planFault: string | null;
  /** Messages by the row's path, such as `2.0`. */
  rowFaults: Map<string, string>;
}

export function readDraft(draft: WorkoutDraft): DraftReading {
  const reading =
    draft.view === "text" ? readWorkout(draft.text) : { rows: draft.rows, unread: [], fault: null };
  const issues = draft.view === "rows" ? workoutRows.safeParse(draft.rows).error?.issues : [];
  const rowFaults = new Map(
    issues?.map(({ path, message }) => [
      path.filter((step) => typeof step === "number").join("."),
      message,
    ]),
  );
  return { ...reading, rowFaults, planFault: reading.fault ? null : workoutFault(reading.rows) };
}

/** A faulty line or row would not survive the change of view, so it must be mended first. */
export const canSwitchView = ({ fault, rowFaults }: DraftReading): boolean =>
  !fault && rowFaults.size === 0;

export const draftIn = (view: WorkoutDraft["view"], rows: WorkoutRow[]): WorkoutDraft =>
  view === "rows" ? { view, rows } : { view, text: writeWorkout(rows) };

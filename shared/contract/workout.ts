import { z } from "zod";
import { LIMITS } from "../limits";
import { STROKES } from "../rules/swimTimes";
import { flattenRows, isSet, toOneLine, workoutMetres } from "../rules/workout";

export const SET_STROKES = [...STROKES, "choice"] as const;
export const SWIM_MODES = ["kick", "pull", "drill"] as const;
export const INTENSITIES = [
  "easy",
  "moderate",
  "aerobic",
  "threshold",
  "fast",
  "sprint",
  "race",
] as const;
export const EXERCISE_UNITS = ["reps", "seconds", "metres"] as const;
export type SetStroke = (typeof SET_STROKES)[number];
export type SwimMode = (typeof SWIM_MODES)[number];
export type Intensity = (typeof INTENSITIES)[number];

export const TOO_DEEP = `Rounds can be nested ${LIMITS.planRoundDepth} deep at most.`;
export const TOO_MANY_SETS = `A plan holds ${LIMITS.planSets} sets at most.`;
export const TOO_MANY_ROWS = `A plan holds ${LIMITS.planRows} rows at most.`;
export const EMPTY_ROUND = "Add a set to this round.";

const between = (min: number, max: number, message: string): z.ZodInt =>
  z.int(message).min(min, message).max(max, message);
const oneLine = (missing: string, max: number): z.ZodString =>
  z
    .string(missing)
    .overwrite(toOneLine)
    .min(1, missing)
    .max(max, `Keep this to ${max} characters.`);

const pause = between(1, 3600, "Enter a time from 1 second to 60 minutes.");
const rowText = oneLine("Type the note.", LIMITS.planRowTextLength);
export const roundTimes = between(1, 50, "Enter 1 to 50 rounds.");

const everySet = {
  reps: between(1, 200, "Enter 1 to 200 reps."),
  intensity: z.enum(INTENSITIES).optional(),
  /** The pause after each rep. */
  restS: pause.optional(),
  /** The time from one rep's start to the next. */
  sendOffS: pause.optional(),
  note: rowText.optional(),
};
const restOrSendOff = z.refine<{ restS?: number; sendOffS?: number }>(
  (set) => set.restS === undefined || set.sendOffS === undefined,
  { path: ["restS"], error: "Give a rest or a send-off, not both." },
);

export const swimSet = z
  .object({
    kind: z.literal("swim"),
    ...everySet,
    distanceM: between(5, 10_000, "Enter 5 to 10,000 metres."),
    stroke: z.enum(SET_STROKES).optional(),
    mode: z.enum(SWIM_MODES).optional(),
    effortPct: between(30, 100, "Enter an effort from 30 to 100%.").optional(),
  })
  .check(restOrSendOff);
export type SwimSet = z.infer<typeof swimSet>;

/** Dryland work, or anything done for a time: `reps` sets of `amount` units each. */
export const exerciseSet = z
  .object({
    kind: z.literal("exercise"),
    ...everySet,
    exercise: oneLine("Name the exercise.", LIMITS.nameLength),
    amount: between(1, 20_000, "Enter 1 to 20,000."),
    unit: z.enum(EXERCISE_UNITS),
  })
  .check(restOrSendOff);
export type ExerciseSet = z.infer<typeof exerciseSet>;
export type WorkoutSet = SwimSet | ExerciseSet;

export const restRow = z.object({ kind: z.literal("rest"), restS: pause });
export const sectionRow = z.object({
  kind: z.literal("section"),
  title: oneLine("Name the section.", LIMITS.nameLength),
});
export const noteRow = z.object({
  kind: z.literal("note"),
  text: rowText,
  /** Typed or pasted text that was not understood as a set. */
  unread: z.literal(true).optional(),
});

const PLAIN_ROWS = [swimSet, exerciseSet, restRow, sectionRow, noteRow] as const;
export const plainRow = z.discriminatedUnion("kind", PLAIN_ROWS);
export type PlainRow = z.infer<typeof plainRow>;
export interface Round {
  kind: "round";
  times: number;
  sets: WorkoutRow[];
}
export type WorkoutRow = PlainRow | Round;

function rowsAt(depth: number): z.ZodType<WorkoutRow[], WorkoutRow[]> {
  const round = z.object({
    kind: z.literal("round"),
    times: roundTimes,
    sets:
      depth < LIMITS.planRoundDepth
        ? rowsAt(depth + 1).refine((rows) => rows.length > 0, EMPTY_ROUND)
        : z.never(TOO_DEEP),
  });
  const row = z.discriminatedUnion(
    "kind",
    [...PLAIN_ROWS, round],
    "A row's kind is swim, exercise, rest, section, note or round.",
  );
  return z.array(row, "Add at least one set.").max(LIMITS.planRows, TOO_MANY_ROWS);
}

export const workoutRows = rowsAt(0);

/** Why these rows, each valid alone, do not make a plan; null when they do. */
export function workoutFault(rows: WorkoutRow[]): string | null {
  const all = flattenRows(rows);
  if (all.length === 0) return "Add at least one set.";
  if (all.filter(({ row }) => isSet(row)).length > LIMITS.planSets) return TOO_MANY_SETS;
  if (all.length > LIMITS.planRows) return TOO_MANY_ROWS;
  return workoutMetres(rows) > LIMITS.planMetres
    ? `This adds up to over ${LIMITS.planMetres / 1000} km. Check the reps and distances.`
    : null;
}

export const workout = workoutRows.superRefine((rows, context) => {
  const message = workoutFault(rows);
  if (message) context.addIssue({ code: "custom", message });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import {
  EXERCISE_UNITS,
  INTENSITIES,
  SET_STROKES,
  SWIM_MODES,
  workoutRows,
} from "../../contract/workout";
import { flattenRows, toOneLine } from "../../rules/workout";
import { readWorkout } from "../workout/read";
import { writeWorkout } from "../workout/write";

const numRuns = Number(process.env.TEST_RUNS ?? 300);

const NOTATION = [
  ..."free fly back IM kick pull easy race rest r on as x 3x 4x50 100 25m 12 20s 1:40 85% @".split(
    " ",
  ),
  ...'{ } ( ) [ ] , ; + : - // # " * _ 1. squats plank rounds Note: main total 🏊 तैराकी'.split(" "),
  "warm up",
];
const soup = (...gaps) =>
  fc
    .array(fc.tuple(fc.constantFrom(...NOTATION), fc.constantFrom(...gaps)), { maxLength: 12 })
    .map((pairs) => pairs.flat().join(""));
const text = fc
  .oneof(soup(" ", " ", ""), fc.string({ unit: "grapheme" }), fc.string())
  .map(toOneLine)
  .filter((line) => line.length > 0 && line.length <= 120);
const upTo = (min, max) => fc.oneof(fc.integer({ min, max }), fc.constantFrom(25, 50, 100));
const record = (required, optional = {}) =>
  fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );

const set = (kind, required, optional) =>
  fc.constantFrom("restS", "sendOffS").chain((timing) =>
    record(
      { kind: fc.constant(kind), reps: fc.oneof(fc.constant(1), upTo(1, 200)), ...required },
      {
        ...optional,
        intensity: fc.constantFrom(...INTENSITIES),
        [timing]: upTo(1, 3600),
        note: text,
      },
    ),
  );
const plainRow = fc.oneof(
  set(
    "swim",
    { distanceM: upTo(5, 10_000) },
    {
      stroke: fc.constantFrom(...SET_STROKES),
      mode: fc.constantFrom(...SWIM_MODES),
      effortPct: fc.integer({ min: 30, max: 100 }),
    },
  ),
  set("exercise", {
    exercise: text,
    amount: upTo(1, 20_000),
    unit: fc.constantFrom(...EXERCISE_UNITS),
  }),
  record({ kind: fc.constant("rest"), restS: upTo(1, 3600) }),
  record({ kind: fc.constant("section"), title: text }),
  record({ kind: fc.constant("note"), text }),
);
const rowsAt = (depth) =>
  fc.array(
    depth === 3
      ? plainRow
      : fc.oneof(
          { weight: 4, arbitrary: plainRow },
          record({
            kind: fc.constant("round"),
            times: fc.integer({ min: 1, max: 50 }),
            sets: rowsAt(depth + 1),
          }),
        ),
    { minLength: 1, maxLength: 4 },
  );
const typed = fc.oneof(soup(" ", " ", "", "\n", "\n  "), fc.string({ unit: "binary" }));

test("any rows turn into text that reads back as the same rows", () => {
  fc.assert(
    fc.property(rowsAt(0), (rows) => {
      expect(readWorkout(writeWorkout(rows))).toEqual({ rows, unread: [], fault: null });
    }),
    { numRuns },
  );
});

test("any text gives a fault or valid rows, which keep their content through the notation", () => {
  const content = (rows) => JSON.parse(JSON.stringify(rows).replaceAll(',"unread":true', ""));
  fc.assert(
    fc.property(typed, (input) => {
      const { rows, unread, fault } = readWorkout(input);
      fc.pre(!fault);
      expect(workoutRows.parse(rows)).toEqual(rows);
      expect(unread).toHaveLength(flattenRows(rows).filter(({ row }) => row.unread).length);
      expect(content(readWorkout(writeWorkout(rows)).rows)).toEqual(content(rows));
    }),
    { numRuns: numRuns * 5 },
  );
});

test("a word that the notation does not know is never dropped, wherever it stands", () => {
  fc.assert(
    fc.property(typed, typed, (before, after) => {
      const { rows, fault } = readWorkout(`${before} zebra ${after}`);
      fc.pre(!fault);
      expect(JSON.stringify(rows)).toContain("zebra");
    }),
    { numRuns: numRuns * 5 },
  );
});

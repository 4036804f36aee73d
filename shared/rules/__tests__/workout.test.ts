import { expect, test } from "vitest";
import { workout } from "../../contract/workout";
import { readWorkout } from "../../formats/workout/read";
import { effortsOf, targetsFor } from "../targets";
import { splitSections, workoutTotals } from "../workout";

const rowsOf = (text) => readWorkout(text).rows;
const targets = (text, bests) => targetsFor(effortsOf(rowsOf(text)), (event) => bests[event]);

test("totals multiply through rounds and split by stroke and intensity", () => {
  const totals = workoutTotals(
    rowsOf("400 free easy\n3x { 200 IM, 2x { 4x50 back 85% } }\n100\n3x12 squats\n2km run"),
  );
  expect(totals.distanceM).toBe(2300);
  expect(Object.fromEntries(totals.byStroke)).toEqual({
    free: 400,
    im: 600,
    back: 1200,
    unstated: 100,
  });
  expect(Object.fromEntries(totals.byIntensity)).toEqual({ easy: 400, 85: 1200, unstated: 700 });
});

test.each([
  ["8x100 free @1:40", 800],
  ["4x100 free rest 20s", 560],
  ["2x { 100 kick\nRest 30s }", 380],
  ["3x12 push-ups rest 60s", 288],
  ["3x45s plank", 135],
])("%j is estimated at %i s", (text, seconds) => {
  expect(workoutTotals(rowsOf(text)).durationS).toBe(seconds);
});

test("rows before the first heading form a section with no title", () => {
  const sections = splitSections(rowsOf("200 free\nMain set:\n4x50\n100 back"));
  expect(sections.map(({ title, rows }) => [title, rows.length])).toEqual([
    [null, 1],
    ["Main set", 2],
  ]);
});

test("N5: a best of 1:08.00 at 85% gives 1:20.00", () => {
  expect(targets("8x100 free 85%\n2x { 100 free 85% }", { "100 free": 68_000 })).toEqual([
    { event: "100 free", effortPct: 85, bestMs: 68_000, targetMs: 80_000 },
  ]);
  expect(targets("50 fly 90%", { "50 fly": 32_010 })[0].targetMs).toBe(35_570);
});

test.each([
  "100 back 85%",
  "200 free 85%",
  "100 free fast",
  "100 85%",
  "100 choice 85%",
  "100 free kick 85%",
  "100 free pull 85%",
  "100 free drill 85%",
])("N5: %s gets no target from a best in 100 free", (text) => {
  expect(targets(text, { "100 free": 68_000 })).toEqual([]);
});

const set = { kind: "swim", reps: 1, distanceM: 50 };
const inRound = (row) => ({ kind: "round", times: 2, sets: [row] });

test.each([
  [[], "", "Add at least one set."],
  [[{ ...set, reps: 0 }], "0.reps", "Enter 1 to 200 reps."],
  [[{ ...set, restS: 20, sendOffS: 60 }], "0.restS", "Give a rest or a send-off, not both."],
  [
    [inRound(inRound(inRound(inRound(set))))],
    "0.sets.0.sets.0.sets.0.sets",
    "Rounds can be nested 3 deep at most.",
  ],
  [Array(201).fill(set), "", "A plan holds 200 sets at most."],
  [
    [{ ...set, reps: 200, distanceM: 400 }],
    "",
    "This adds up to over 50 km. Check the reps and distances.",
  ],
])("bad rows %#: the message is at the field", (rows, path, message) => {
  const [issue] = workout.safeParse(rows).error.issues;
  expect([issue.path.join("."), issue.message]).toEqual([path, message]);
});

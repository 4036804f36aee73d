import { describe, expect, test } from "vitest";
import { workoutMetres } from "../../rules/workout";
import { readWorkout } from "../workout/read";
import { writeWorkout } from "../workout/write";

const swim = (reps, distanceM, more = {}) => ({ kind: "swim", reps, distanceM, ...more });
const exercise = (reps, amount, unit, name, more = {}) => ({
  kind: "exercise",
  reps,
  amount,
  unit,
  exercise: name,
  ...more,
});
const round = (times, ...sets) => ({ kind: "round", times, sets });
const section = (title) => ({ kind: "section", title });
const unread = (text) => ({ kind: "note", text, unread: true });

test.each([
  ["400 free easy", swim(1, 400, { stroke: "free", intensity: "easy" })],
  ["8x100 fr @1:40 85%", swim(8, 100, { stroke: "free", sendOffS: 100, effortPct: 85 })],
  ["4 × 50 fly kick r:20", swim(4, 50, { stroke: "fly", mode: "kick", restS: 20 })],
  [
    "3x { 200 IM, 4x50 bk on 1:00 }",
    round(3, swim(1, 200, { stroke: "im" }), swim(4, 50, { stroke: "back", sendOffS: 60 })),
  ],
  ["3x12 push-ups rest 60s", exercise(3, 12, "reps", "push-ups", { restS: 60 })],
  ["Main set:", section("Main set")],
])("%s fills its row", (text, row) => {
  expect(readWorkout(text)).toEqual({ rows: [row], unread: [], fault: null });
});

test.each([
  ["10*50 mtrs Free Style on the 1.05", "10x50 free @1:05"],
  ["8 X 100m Backstroke @ 1'45\"", "8x100 back @1:45"],
  ["100 x 8 breast stroke 20 sec rest", "8x100 breast rest 20s"],
  ["50m x 10 butterfly all out", "10x50 fly sprint"],
  ["50 free x 8 @ 55", "8x50 free @0:55"],
  ["200 IM 4 times", "4x200 IM"],
  ["8x100s free @90s", "8x100 free @1:30"],
  ["4x50's ch ez on :50", "4x50 choice easy @0:50"],
  ["1,500 free steady", "1500 free moderate"],
  ["1.5km f/s", "1500 free"],
  ["200IM", "200 IM"],
  ["4x100 free, 20s rest", "4x100 free rest 20s"],
  ["4x100 free (r 15)", "4x100 free rest 15s"],
  ["4x100 fr 20s rest 85%", "4x100 free rest 20s 85%"],
  ["4x100 fr rest: 1 min @ 85%", "4x100 free rest 60s 85%"],
  ["4x200 pull r1:30", "4x200 pull rest 1:30"],
  ["4x200 free @ 3 min", "4x200 free @3:00"],
  ["6x15 fly sprint", "6x15 fly sprint"],
  ["4x100", "4x100"],
  ["Kick: 4x50 @1:15", "4x50 kick @1:15"],
  ["4x50 w/ fins fly kick", "4x50 fly kick (w/ fins)"],
  ["4x100 free desc 1-4 @1:40", "4x100 free @1:40 (desc 1-4)"],
  ["4x100 IM as 25 drill, 75 swim", "4x100 IM (as 25 drill, 75 swim)"],
  ["4x100 free (25 kick, 75 swim)", "4x100 free (25 kick, 75 swim)"],
  ["400 free // long strokes, 3 breaths", "400 free (long strokes, 3 breaths)"],
  ["400 free, 200 kick + 4x50 br; rest 2 min", "400 free\n200 kick\n4x50 breast rest 2 min"],
  ["400 free,200 kick", "400 free\n200 kick"],
  ["1 min rest", "Rest 60s"],
  ["3 sets of 15 squats", "3x15 squats"],
  ["Plank - 3x45 sec, rest 15s", "3x45s Plank rest 15s"],
  ["Burpees x 20", "20 Burpees"],
  ["3x25 back extensions", "3x25 back extensions"],
  ["3x10 pull ups", "3x10 pull ups"],
  ["3x20 flutter kicks", "3x20 flutter kicks"],
  ["2km run easy", "2000m run easy"],
  ["10 min skipping", "10 min skipping"],
  ["3x12 सूर्य नमस्कार", "3x12 सूर्य नमस्कार"],
  ["2x4x50 free", "2x {\n  4x50 free\n}"],
  ["2 x (100 free, 50 kick (fins))", "2x {\n  100 free\n  50 kick (fins)\n}"],
  ["[100 free + 50 back] x 4", "4x {\n  100 free\n  50 back\n}"],
  ["3 rounds of 100 free, 50 back\n200 easy", "3x {\n  100 free\n  50 back\n}\n200 easy"],
  ["3 rounds:\n100 free\n50 back\n\n200 easy", "3x {\n  100 free\n  50 back\n}\n200 easy"],
  ["3x\n  100 free\n200 easy", "3x {\n  100 free\n}\n200 easy"],
  ["3x\n{\n100 free\n\n50 back\n}", "3x {\n  100 free\n  50 back\n}"],
  ["Repeat 2 times:\n100 free\nCool down\n200", "2x {\n  100 free\n}\n\nCool down:\n200"],
  ["Main set x3:\n100 free", "Main set:\n3x {\n  100 free\n}"],
  ["Main set (2 rounds)\n100 free", "Main set:\n2x {\n  100 free\n}"],
  ["WU - 400 free, 200 kick", "WU:\n400 free\n200 kick"],
  ["Warm up 400\nMain set: 8x50", "Warm up:\n400\n\nMain set:\n8x50"],
])("%j reads as %j", (typed, tidy) => {
  const reading = readWorkout(typed);
  expect(writeWorkout(reading.rows)).toBe(tidy);
  expect(reading).toMatchObject({ unread: [], fault: null });
});

describe("nothing is guessed", () => {
  test.each([
    "Bring fins, paddles, 2 bottles",
    "Total: 3200m",
    "Lane 1: 8x100 free @1:30",
    "400 free 200 back",
    "200 free / 200 back",
    "8 laps free",
    "4x100 yards free",
    "3x12 fly",
    "4x50 something",
    "500 rupees for the meet",
    "50m pool closed tomorrow",
    "10 min late today",
    "5:30 am sharp",
    "x3",
    "3 rounds",
    "}",
  ])("%j is kept as a note and pointed out", (text) => {
    expect(readWorkout(`100 free\n\n${text}`)).toEqual({
      rows: [swim(1, 100, { stroke: "free" }), unread(text)],
      unread: [{ line: 3, text }],
      fault: null,
    });
  });

  test.each([
    ["8x50 free last one fast", { stroke: "free", note: "last one fast" }],
    ["8x50 free no kick", { stroke: "free", note: "no kick" }],
    ["8x50 free back", { note: "free back" }],
    ["8x50 IM order", { note: "IM order" }],
    ["8x50 free 80-85%", { stroke: "free", note: "80-85%" }],
    ["8x50 free @0:50/1:00", { stroke: "free", note: "@0:50/1:00" }],
    ["8x50 free @2", { stroke: "free", note: "@2" }],
  ])("the unclear part of %j stays in the set's note", (text, fields) => {
    expect(readWorkout(text).rows).toEqual([swim(8, 50, fields)]);
  });

  test("a heading's own total is not counted on top of its sets", () => {
    const reading = readWorkout("Warm up: 600m\n400 free\n200 kick");
    expect(workoutMetres(reading.rows)).toBe(600);
    expect(reading.unread).toEqual([{ line: 1, text: "600m" }]);
  });
});

test("a message copied from WhatsApp", () => {
  const reading = readWorkout(
    [
      "\u200E[05/01/27, 9:14\u202Fpm] Coach Anil: Good evening all 🙏",
      "🏊‍♂️ *Warm up*",
      "1. 400\u00A0mtr free ez",
      "2) 4*50 drill",
      "-----",
      "*Main set:*",
      "• 8 x 100 free @ 1.40",
      "- _200 back_",
    ].join("\r\n"),
  );
  expect(reading.rows).toEqual([
    unread("Good evening all 🙏"),
    section("Warm up"),
    swim(1, 400, { stroke: "free", intensity: "easy" }),
    swim(4, 50, { mode: "drill" }),
    section("Main set"),
    swim(8, 100, { stroke: "free", sendOffS: 100 }),
    swim(1, 200, { stroke: "back" }),
  ]);
});

test.each([
  ["100 free\n0x100 free", 2, "Enter 1 to 200 reps."],
  ["0x { 100 free }", 1, "Enter 1 to 50 rounds."],
  ["100 free 185%", 1, "Enter an effort from 30 to 100%."],
  ["2x{\n2x{\n2x{\n2x{ 50 free }}}}", 4, "Rounds can be nested 3 deep at most."],
  ["100 free\n3x {\n50 back", 2, "Close this round with a bracket."],
  ["3x { }", 1, "Add a set to this round."],
  ["50 free\n".repeat(5000), 201, "A plan holds 200 sets at most."],
  ["hello\n".repeat(5000), 401, "A plan holds 400 rows at most."],
  ["(".repeat(100_000), 1, "This line is too long."],
  ["\n".repeat(1_000_000), 1, "This is too long for one plan."],
])("fault %#: the line and the reason are named", (text, line, message) => {
  expect(readWorkout(text).fault).toEqual({ line, message });
});

import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays } from "../calendar";
import { decideGoal, nearMisses } from "../goals";
import { boardGrouper, isShareable, judgeGoal } from "../goalStanding";
import { goalProblems, improvedBy } from "../goalTerms";
import { rankSwimmers } from "../ranking";

const june = { startsOn: "2026-06-01", deadline: "2026-06-30", selfSet: false };
const time = {
  ...june,
  metric: "eventTime",
  event: "50 free",
  course: "50m",
  baseline: 32000,
  target: 30000,
};
const other = (metric, baseline, target) => ({
  ...june,
  event: null,
  course: null,
  metric,
  baseline,
  target,
});
const swim = (timeMs, more = {}) => ({
  id: String(timeMs),
  date: "2026-06-05",
  event: "50 free",
  course: "50m",
  timeMs,
  disqualified: false,
  confirmed: true,
  meet: null,
  ...more,
});
const sessions = (attended, held) =>
  Array.from({ length: held }, (_, n) => ({
    date: addDays("2026-06-01", n),
    attended: n < attended,
  }));

function judge(terms, records, today = "2026-06-10") {
  const goal = { ...terms, ...decideGoal(terms, records) };
  return { ...goal, ...judgeGoal(goal, today) };
}

describe("standing", () => {
  test("G8: half way stays on track through day 15 of 30", () => {
    const standing = (today) => judge(time, { swims: [swim(31000)] }, today).standing;
    expect(["2026-06-15", "2026-06-16", "2026-06-30", "2026-07-01"].map(standing)).toEqual([
      "onTrack",
      "behind",
      "behind",
      "missed",
    ]);
  });

  test("G8: a swim slower than the baseline is the current time, at 0%", () => {
    expect(judge(time, { swims: [swim(33000)] })).toMatchObject({
      current: 33000,
      progressPct: 0,
      standing: "behind",
    });
  });

  test("G3: an attendance baseline over the target achieves nothing by itself", () => {
    expect(judge(other("attendancePct", 92, 90), {})).toMatchObject({
      status: "active",
      standing: "waiting",
    });
  });

  test("G6: attendance is compared unrounded, and exactly the target is enough", () => {
    expect(judge(other("attendancePct", 0, 66.7), { sessions: sessions(2, 3) }).status).toBe(
      "active",
    );
    expect(judge(other("attendancePct", 0, 56), { sessions: sessions(14, 25) }).status).toBe(
      "achieved",
    );
  });

  test("G7: a weight goal follows the latest reading in either direction", () => {
    const weights = [
      { month: "2026-06", weightKg: 46 },
      { month: "2026-07", weightKg: 44 },
    ];
    const gain = { ...other("weight", 40, 45), startsOn: "2026-06-20", deadline: "2026-08-31" };
    expect(judge(gain, { weights: weights.slice(0, 1) }).achievedOn).toBe("2026-06-20");
    expect(judge(gain, { weights })).toMatchObject({ status: "active", progressPct: 80 });
  });

  test("the first swim to meet the target dates the achievement; the best sets the figure", () => {
    const swims = [
      swim(29500, { date: "2026-06-09" }),
      swim(30000),
      swim(29500, { date: "2026-06-10" }),
    ];
    expect(judge(time, { swims })).toMatchObject({
      achievedOn: "2026-06-05",
      currentOn: "2026-06-09",
    });
  });

  test("G6, G7: attendance is shareable only after its deadline, and weight never", () => {
    const attendance = judge(other("attendancePct", 0, 90), { sessions: sessions(1, 1) });
    const weight = judge(other("weight", 70, 65), {
      weights: [{ month: "2026-06", weightKg: 65 }],
    });
    expect(isShareable(attendance, "2026-06-30")).toBe(false);
    expect(isShareable(attendance, "2026-07-01")).toBe(true);
    expect(isShareable(weight, "2026-07-01")).toBe(false);
  });

  test("the board flags an unmet goal that is due within a week or has gone quiet", () => {
    const goal = judge(time, { swims: [swim(31000)] });
    expect(boardGrouper("2026-06-10")(goal)).toEqual(["onTrack"]);
    expect(boardGrouper("2026-06-23")(goal)).toEqual(["behind", "dueSoon"]);
    expect(boardGrouper("2026-06-27")(goal)).toEqual(["behind", "dueSoon", "quiet"]);
    expect(boardGrouper("2026-06-02")(judge(time, {}))).toEqual(["quiet"]);
    expect(boardGrouper("2026-05-31")(judge(time, {}))).toEqual([]);
  });
});

test("a faster swim that did not count is a near miss, with its reason", () => {
  const swims = [
    swim(31000),
    swim(29100, { disqualified: true }),
    swim(29200, { course: "25m" }),
    swim(29300, { date: "2026-05-31" }),
    swim(29400, { date: "2026-07-01" }),
    swim(29500, { confirmed: false }),
    swim(28000, { date: "2025-01-01" }),
    swim(28100, { event: "50 fly" }),
    swim(31500, { course: "25m" }),
  ];
  expect(nearMisses(judge(time, { swims }), { swims }).map(({ reason }) => reason)).toEqual([
    "disqualified",
    "otherCourse",
    "beforeStart",
    "afterDeadline",
    "unconfirmed",
  ]);
});

test("a time goal is achieved exactly when a counted swim meets it, in any order of arrival", () => {
  const anySwim = fc
    .record({
      timeMs: fc.integer({ min: 29000, max: 33000 }),
      date: fc.integer({ min: -5, max: 35 }).map((days) => addDays("2026-06-01", days)),
      course: fc.constantFrom("25m", "50m"),
      disqualified: fc.boolean(),
    })
    .map((fields) => swim(fields.timeMs, fields));
  fc.assert(
    fc.property(fc.array(anySwim, { maxLength: 25 }), (swims) => {
      const counted = swims.filter(
        (s) => s.course === "50m" && !s.disqualified && s.date.startsWith("2026-06"),
      );
      const goal = judge(time, { swims });
      expect(goal.current).toBe(counted.length ? Math.min(...counted.map((s) => s.timeMs)) : 32000);
      expect(goal.status === "achieved").toBe(counted.some((s) => s.timeMs <= 30000));
      expect(judge(time, { swims: swims.toReversed() })).toEqual(goal);
    }),
  );
});

test.each([
  [{ ...time, target: 32000 }, "target"],
  [{ ...time, event: null }, "event"],
  [{ ...time, baseline: 3_600_000 }, "baseline"],
  [{ ...time, deadline: "2026-05-31" }, "deadline"],
  [{ ...time, deadline: "2036-01-01" }, "deadline"],
  [other("weeklyDistance", 5000, 5000), "target"],
  [other("attendancePct", 50, 101), "target"],
  [other("attendancePct", 50, 0), "target"],
  [other("weight", 50, 50), "target"],
])("G3: impossible terms %# are refused at the field", (terms, field) => {
  expect(Object.keys(goalProblems(terms))).toEqual([field]);
});

test("2% faster and 10% further are rounded to what can be swum", () => {
  expect(improvedBy("eventTime", 68130, 2)).toBe(66770);
  expect(improvedBy("weeklyDistance", 12350, 10)).toBe(13575);
});

test("equal bests share a rank, and improvement runs from the first swim to the best", () => {
  const swims = [
    ["A", 40000],
    ["B", 38000],
    ["C", 39000],
    ["A", 38000],
    ["A", 41000],
  ].map(([name, timeMs]) => ({ swimmerId: name, swimmerName: name, date: "2026-06-01", timeMs }));
  expect(rankSwimmers(swims)).toMatchObject([
    { swimmerId: "A", rank: 1, improvementPct: 5, latestMs: 41000 },
    { swimmerId: "B", rank: 1, improvementPct: null },
    { swimmerId: "C", rank: 3 },
  ]);
});

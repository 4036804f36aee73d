import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { countsOf, isLow, markInForce, statusAfterTap } from "../attendance";
import { instantOf } from "../calendar";

const mark = (time, status, more = {}) => ({
  id: `${time} ${status}`,
  status,
  method: "tap",
  markedAt: instantOf("2026-06-01", time),
  ...more,
});
const scan = (time) => mark(time, "present", { method: "qr" });
const punch = (time, status) => mark(time, status, { method: "biometric" });
const fill = (time, status) => mark(time, status, { fill: true });
const undo = (time, { id }) => mark(time, "cleared", { undoes: id });

describe("the mark in force", () => {
  it.each([
    ["A5 the last mark wins", [mark("05:40", "absent"), mark("05:35", "late")], "absent"],
    ["A6 a scan leaves a late swimmer late", [mark("05:45", "late"), scan("05:50")], "late"],
    ["A6 a scan replaces absent", [mark("05:35", "absent"), scan("05:50")], "present"],
    ["A10 a later tap wins", [punch("05:25", "present"), mark("05:45", "absent")], "absent"],
    ["A10 a later punch wins", [mark("05:35", "absent"), punch("05:50", "late")], "late"],
    ["A14 a mark is cleared", [mark("05:35", "late"), mark("05:36", "cleared")], undefined],
    ["A15 a fill spares a tap", [mark("05:40", "absent"), fill("06:00", "present")], "absent"],
    ["A15 a fill spares a punch", [punch("05:25", "present"), fill("06:00", "absent")], "present"],
    ["A15 a cleared row is a gap", [mark("05:36", "cleared"), fill("06:00", "absent")], "absent"],
    ["A15 a filled row is no gap", [fill("05:50", "present"), fill("06:00", "absent")], "present"],
  ])("%s", (_, history, status) => {
    expect(markInForce(history)?.status).toBe(status);
  });

  it("A5 breaks ties by the stamp as sent, then by id", () => {
    const capped = (id, stampedAt) => mark("05:30", "late", { id, stampedAt });
    expect(markInForce([capped("a", 2), capped("b", 1)]).id).toBe("a");
    expect(markInForce([capped("b", 1), capped("a", 1)]).id).toBe("b");
  });

  it("A14 an undo brings back what stood before, even a punch that arrives later", () => {
    const stray = mark("05:45", "absent");
    expect(markInForce([stray, undo("05:46", stray)])).toBeNull();
    expect(markInForce([stray, undo("05:46", stray), punch("05:25", "present")]).method).toBe(
      "biometric",
    );
  });

  it("ignores the order of arrival and repeats", () => {
    const marks = fc.uniqueArray(
      fc.record({
        id: fc.constantFrom(..."abcdefgh"),
        status: fc.constantFrom("present", "late", "absent", "cleared"),
        method: fc.constantFrom("tap", "qr", "biometric"),
        markedAt: fc.nat(3),
        stampedAt: fc.nat(1),
        fill: fc.boolean(),
        undoes: fc.constantFrom(null, null, null, "a", "b"),
      }),
      { selector: ({ id }) => id },
    );
    const withShuffle = marks.chain((all) =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray([...all, ...all], { minLength: all.length * 2 }),
      ),
    );
    fc.assert(
      fc.property(withShuffle, ([all, shuffled]) => markInForce(all) === markInForce(shuffled)),
      { numRuns: 1000 },
    );
  });
});

it("cycles present, late, absent", () => {
  const after = [undefined, "present", "late", "absent"].map(statusAfterTap);
  expect(after).toEqual(["present", "late", "absent", "present"]);
});

it("A2 pools counts, and has no percentage when nothing was held", () => {
  const tallies = [
    { held: 10, present: 8, late: 1 },
    { held: 30, present: 15, late: 0 },
  ];
  expect(countsOf(tallies)).toEqual({ held: 40, present: 23, late: 1, absent: 16, pct: 60 });
  expect(countsOf([]).pct).toBeNull();
});

it("calls attendance low only under 75%", () => {
  expect(isLow({ held: 4, present: 2, late: 1 })).toBe(false);
  expect(isLow({ held: 10_000, present: 7496, late: 0 })).toBe(true);
  expect(isLow({ held: 0, present: 0, late: 0 })).toBe(false);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import {
  compareEvents,
  formatSwimTime,
  formatTimeGap,
  isTooFast,
  parseEvent,
  parseSwimTime,
} from "../swimTimes";

test.each([
  ["00:32.01", 32010],
  ["29.8", 29800],
  ["29,8", 29800],
  ["2980", 29800],
  ["1:05.2", 65200],
  ["10520", 65200],
  [" 1:05 ", 65000],
  ["59:59.99", 3599990],
])("N1: %s is %i ms", (typed, ms) => {
  expect(parseSwimTime(typed)).toBe(ms);
});

test.each(["00:60.00", "6000", "60:00.00", "0", "00:00.00", "", "-29.8", "1:5.2", "29.805", "1e3"])(
  "N1: %j is refused",
  (typed) => {
    expect(parseSwimTime(typed)).toBeNull();
  },
);

test("every time reads back from its written form and from its digits alone", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 359_999 }), (hundredths) => {
      const written = formatSwimTime(hundredths * 10);
      expect(parseSwimTime(written)).toBe(hundredths * 10);
      expect(parseSwimTime(written.replace(/\D/g, ""))).toBe(hundredths * 10);
    }),
  );
});

test("a gap has no sign, and a unit while under a minute", () => {
  expect([-420, 62500].map(formatTimeGap)).toEqual(["0.42 s", "1:02.50"]);
});

test("an event is whole lengths of a known stroke", () => {
  expect(parseEvent("50 free")).toEqual({ distanceM: 50, stroke: "free" });
  expect(parseEvent("200m IM")).toEqual({ distanceM: 200, stroke: "im" });
  for (const typed of ["0 free", "60 free", "50 crawl", "free", "9000 free"]) {
    expect(parseEvent(typed)).toBeNull();
  }
});

test("events sort by stroke, then distance", () => {
  expect(["50 back", "1500 free", "50 free"].sort(compareEvents)).toEqual([
    "50 free",
    "1500 free",
    "50 back",
  ]);
});

test("a time with digits missing is too fast to be true, and a champion's is not", () => {
  expect([330, 3300, 19900].map((ms) => isTooFast("50 free", ms))).toEqual([true, true, false]);
  expect(isTooFast("100 free", 29800)).toBe(true);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { formatNumber, formatPercent } from "@shared/rules/numbers";
import { alongDays, labelledAxis, labelledDays, SECTIONS, valueAxis, withMargin } from "../scale";

test("the axis holds every value and stays at or above zero", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(10_000_000), { minLength: 1 }), (values) => {
      const { floor, step } = valueAxis(values);
      expect(floor).toBeGreaterThanOrEqual(0);
      expect(floor).toBeLessThanOrEqual(Math.min(...values) + 1e-6);
      expect(floor + step * SECTIONS).toBeGreaterThanOrEqual(Math.max(...values));
    }),
  );
});

test("a percentage's axis ends at 100", () => {
  expect(valueAxis([78, 101], 100)).toEqual({ floor: 70, step: 10 });
  expect(valueAxis([0, 105], 100)).toEqual({ floor: 0, step: 100 / 3 });
});

test("ticks are round", () => {
  expect(valueAxis([0, 11_400])).toEqual({ floor: 0, step: 4000 });
});

test("another series' day lies on the line between a series' own points", () => {
  const points = [
    { day: "2026-06-05", value: 50 },
    { day: "2026-06-01", value: 10 },
  ];
  expect(alongDays(points, ["2026-06-01", "2026-06-02", "2026-06-05"])).toEqual([
    { value: 10, own: true },
    { value: 20, own: false },
    { value: 50, own: true },
  ]);
});

test("no two ticks read the same, however close the values", () => {
  expect(labelledAxis([0, 1], formatNumber).ticks).toEqual(["0", "1", "2", "3"]);
  fc.assert(
    fc.property(fc.nat(998), fc.nat(2), (tenths, rise) => {
      const values = [tenths / 10, (tenths + rise) / 10];
      const { floor, step, ticks } = labelledAxis(withMargin(values), formatPercent, 100);
      expect(new Set(ticks).size).toBe(SECTIONS + 1);
      expect(floor).toBeLessThanOrEqual(values[0] + 1e-6);
      expect(floor + step * SECTIONS).toBeGreaterThanOrEqual(values[1] - 1e-6);
    }),
  );
});

test("the middle day is labelled only where it is the middle and reads differently", () => {
  expect(labelledDays("2026-06-01", 4, String)).toEqual(["2026-06-01", "2026-06-03", "2026-06-05"]);
  expect(labelledDays("2026-06-01", 5, String)).toEqual(["2026-06-01", "2026-06-06"]);
  const month = (day) => day.slice(0, 7);
  expect(labelledDays("2026-06-01", 30, month)).toEqual(["2026-06-01", "2026-07-01"]);
});

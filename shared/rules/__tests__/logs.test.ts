import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  formatDuration,
  paceOf,
  recentMondays,
  strokeRateOf,
  swimKey,
  totalOf,
  wholeTotalOf,
} from "../activity";
import { bmiOf, isPossibleBuild } from "../health";

const lap = (distanceM, durationS, strokes = null) => ({ distanceM, durationS, strokes });

describe("N2 BMI", () => {
  it("rounds half up", () => {
    expect(bmiOf(160, 50)).toBe(19.5);
    expect(bmiOf(160, 48)).toBe(18.8);
  });

  it("is always the nearest tenth of the exact ratio", () => {
    const build = [fc.integer({ min: 500, max: 2500 }), fc.integer({ min: 500, max: 25_000 })];
    fc.assert(
      fc.property(build[0], build[1], (millimetres, decagrams) => {
        const tenths = Math.round(bmiOf(millimetres / 10, decagrams / 100) * 10);
        const twiceExact = decagrams * 200_000;
        expect(twiceExact).toBeGreaterThanOrEqual((2 * tenths - 1) * millimetres ** 2);
        expect(twiceExact).toBeLessThan((2 * tenths + 1) * millimetres ** 2);
      }),
      { seed: 7 },
    );
  });

  it("notices swapped figures", () => {
    expect(isPossibleBuild(160, 50)).toBe(true);
    expect(isPossibleBuild(50, 160)).toBe(false);
  });
});

describe("N3 laps", () => {
  it("gives pace and stroke rate", () => {
    const laps = [lap(50, 40, 32), lap(50, 40, 32), lap(100, 100, 68)];
    expect(paceOf(totalOf(laps))).toBe(90);
    expect(strokeRateOf(laps)).toBe(44);
    expect(paceOf(lap(0, 600))).toBeNull();
  });

  it("rates strokes only over the laps that counted them", () => {
    expect(strokeRateOf([lap(50, 60, 30), lap(50, 60)])).toBe(30);
    expect(strokeRateOf([lap(50, 60)])).toBeNull();
  });

  it("keeps fractions in laps and rounds only the activity's totals", () => {
    const laps = [lap(22.86, 0.1), lap(22.86, 44.2)];
    expect(totalOf(laps)).toEqual(lap(45.72, 44.3));
    expect(wholeTotalOf(laps)).toEqual(lap(46, 44));
  });

  it("knows an undated swim again under another date or unit", () => {
    const first = { date: "2026-06-01", laps: [lap(25, 20.5, 14)] };
    const again = { date: "2026-06-02", laps: [lap(22.86, 20.5, 14)] };
    expect(swimKey(again, true)).toBe(swimKey(first, true));
    expect(swimKey(again, false)).not.toBe(swimKey(first, false));
  });

  it("writes durations as a watch does", () => {
    expect([44.2, 59.96, 1805, 4999].map(formatDuration)).toEqual([
      "0:44.2",
      "1:00",
      "30:05",
      "1:23:19",
    ]);
  });
});

it("ends the recent weeks with the one that holds today", () => {
  const mondays = recentMondays("2026-06-07");
  expect([mondays.length, mondays[0], mondays.at(-1)]).toEqual([12, "2026-03-16", "2026-06-01"]);
});

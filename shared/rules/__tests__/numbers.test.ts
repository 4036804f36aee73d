import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMetres, formatNumber, formatPercent, formatRupees, parseNumber } from "../numbers";

test("numbers are grouped as the en-IN locale groups them", () => {
  fc.assert(
    fc.property(fc.integer(), (value) => {
      expect(formatNumber(value)).toBe(value.toLocaleString("en-IN"));
    }),
  );
});

test("places are rounded and trailing zeros dropped", () => {
  expect(formatNumber(1234.56, 1)).toBe("1,234.6");
  expect(formatNumber(100, 2)).toBe("100");
  expect(formatNumber(-0.01, 1)).toBe("0");
});

test("rupees show paise only when there are some", () => {
  expect([12_500_000, 9950, 5, 0, -150].map(formatRupees)).toEqual([
    "₹1,25,000",
    "₹99.50",
    "₹0.05",
    "₹0",
    "-₹1.50",
  ]);
});

test("distances and percentages carry their unit", () => {
  expect([2400, 12_500].map(formatMetres)).toEqual(["2,400 m", "12.5 km"]);
  expect([86.666, 100, null].map(formatPercent)).toEqual(["86.7%", "100%", "—"]);
});

test("a formatted number reads back the same", () => {
  fc.assert(
    fc.property(fc.integer(), (hundredths) => {
      expect(parseNumber(formatNumber(hundredths / 100, 2))).toBe(hundredths / 100);
    }),
  );
});

test.each(["", ".", "-", "48,5", "1e3", "0x10", "12 kg", "1.2.3"])(
  "%j is not a number",
  (typed) => {
    expect(parseNumber(typed)).toBeNaN();
  },
);

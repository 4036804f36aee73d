import fc from "fast-check";
import { expect, test } from "vitest";
import * as calendar from "../calendar";

test("a 05:15 punch belongs to the Indian day, not the UTC one", () => {
  const punch = Date.parse("2026-05-31T23:45Z");
  expect(calendar.dayOf(punch)).toBe("2026-06-01");
  expect(calendar.instantOf("2026-06-01", "05:15")).toBe(punch);
  expect(calendar.toIso(punch)).toBe("2026-06-01T05:15:00.000+05:30");
  expect(calendar.formatInstant(punch)).toBe("1 Jun 2026, 5:15 am");
});

test("weeks run from Monday to Sunday, and weekday 0 is Sunday", () => {
  expect(calendar.weekdayOf("2026-06-07")).toBe(0);
  expect(calendar.weekRange("2026-06-07")).toEqual({ from: "2026-06-01", to: "2026-06-07" });
});

test("months keep to their own length", () => {
  expect(calendar.addMonths("2026-01-31", 1)).toBe("2026-02-28");
  expect(calendar.monthRange("2028-02").to).toBe("2028-02-29");
  expect(calendar.dayFromParts(2014, 2, 31)).toBeNull();
  expect(calendar.dayFromParts(2014, 13, 1)).toBeNull();
});

test("age turns on the birthday", () => {
  expect(calendar.ageOn("2014-06-02", "2026-06-01")).toBe(11);
  expect(calendar.ageOn("2014-06-01", "2026-06-01")).toBe(12);
});

test("adding days and counting them agree", () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), (days) => {
      const day = calendar.addDays("2026-06-01", days);
      expect(calendar.daysBetween("2026-06-01", day)).toBe(days);
      expect(calendar.fromLocalDate(calendar.toLocalDate(day))).toBe(day);
    }),
  );
});

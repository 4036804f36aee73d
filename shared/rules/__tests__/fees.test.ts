import fc from "fast-check";
import { expect, test } from "vitest";
import { feePeriod } from "../../contract/fees";
import { addDays, eachDay } from "../calendar";
import { billingPeriod, formatReceiptNo, periodsBegun, remindersDue, unpaidStatus } from "../fees";

test("M1: 31 January is followed by 28 February and 31 March", () => {
  expect(periodsBegun("2026-01-31", "monthly", 0, "2026-03-31")).toEqual([
    { from: "2026-01-31", to: "2026-02-27" },
    { from: "2026-02-28", to: "2026-03-30" },
    { from: "2026-03-31", to: "2026-04-29" },
  ]);
});

test("M1: quarters and years count from the start too", () => {
  expect(billingPeriod("2025-11-30", "quarterly", 1).from).toBe("2026-02-28");
  expect(billingPeriod("2025-11-30", "quarterly", 2).from).toBe("2026-05-30");
  expect(billingPeriod("2024-02-29", "yearly", 1).from).toBe("2025-02-28");
  expect(billingPeriod("2024-02-29", "yearly", 4).from).toBe("2028-02-29");
});

test("M1: periods leave no gap or overlap, and are the same whenever billing runs", () => {
  const days = fc.nat(1500);
  fc.assert(
    fc.property(days, fc.constantFrom(...feePeriod.options), days, days, (at, period, a, b) => {
      const start = addDays("2024-01-01", at);
      const today = addDays(start, a + b);
      const all = periodsBegun(start, period, 0, today);
      const early = periodsBegun(start, period, 0, addDays(start, a));
      expect([...early, ...periodsBegun(start, period, early.length, today)]).toEqual(all);
      expect(all.map(({ from }) => from)).toEqual(
        [start, ...all.map(({ to }) => addDays(to, 1))].slice(0, -1),
      );
      expect(all.at(-1)!.to >= today).toBe(true);
    }),
  );
});

test("M2: due 10 June is overdue on 11 June, with reminders on 7, 11 and 17 June", () => {
  const due = "2026-06-10";
  expect(unpaidStatus(due, "2026-06-10")).toBe("due");
  expect(unpaidStatus(due, "2026-06-11")).toBe("overdue");
  expect(
    eachDay("2026-06-01", "2026-07-31").filter(
      (day) => remindersDue(due, day) > remindersDue(due, addDays(day, -1)),
    ),
  ).toEqual(["2026-06-07", "2026-06-11", "2026-06-17"]);
});

test("a receipt number ends in its place in the sequence", () => {
  expect([1, 42, 123456].map(formatReceiptNo)).toEqual(["R00001", "R00042", "R123456"]);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "@shared/rules/calendar";
import { decideGoal } from "@shared/rules/goals";
import { judgeGoal } from "@shared/rules/goalStanding";
import { previewGoal } from "../preview";

const today = "2026-06-17";
const june = { startsOn: "2026-06-01", deadline: "2026-06-30", selfSet: false };
const time = {
  ...june,
  metric: "eventTime",
  event: "50 free",
  course: "50m",
  baseline: 32000,
  target: 30000,
};

function stored(terms, records, thisWeekM = null) {
  const goal = { ...terms, ...decideGoal(terms, records), thisWeekM };
  return { ...goal, ...judgeGoal(goal, today) };
}
const bar = ({ current, status, standing, progressPct }) => ({
  current,
  status,
  standing,
  progressPct,
});

test("the pending bar of a time goal is the one the server will send", () => {
  const swims = fc.array(
    fc.record({
      event: fc.constantFrom("50 free", "50 fly"),
      course: fc.constantFrom("25m", "50m"),
      date: fc.integer({ min: 0, max: 20 }).map((days) => addDays(today, -days)),
      timeMs: fc.integer({ min: 29500, max: 33000 }),
      confirmed: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(swims, swims, (sent, pending) => {
      const goal = stored(time, { swims: sent });
      expect(bar(previewGoal(goal, { swims: pending }, today) ?? goal)).toEqual(
        bar(stored(time, { swims: [...sent, ...pending] })),
      );
    }),
  );
});

test("a pending swim adds to this week, which may become the best", () => {
  const terms = { ...june, metric: "weeklyDistance", baseline: 4000, target: 8000 };
  const goal = stored(terms, { distances: [{ date: "2026-06-07", distanceM: 6000 }] }, 5000);
  const swim = (distanceM) => previewGoal(goal, { distances: [{ date: today, distanceM }] }, today);
  expect(swim(500)).toMatchObject({ current: 6000, thisWeekM: 5500 });
  expect(swim(3000)).toMatchObject({ current: 8000, status: "achieved" });
});

test("a record of another kind leaves the goal alone", () => {
  const distances = [{ date: today, distanceM: 500 }];
  expect(previewGoal(stored(time, {}), { distances }, today)).toBeNull();
});

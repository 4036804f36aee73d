import fc from "fast-check";
import { expect, test } from "vitest";
import { packRegisters } from "@shared/formats/poolside";
import { addDays } from "@shared/rules/calendar";
import { decideGoal } from "@shared/rules/goals";
import { judgeGoal } from "@shared/rules/goalStanding";
import { previewGoal, reviseGoal } from "../preview";
import { turnoutChanges } from "../turnouts";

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

const attendance = { ...june, metric: "attendancePct", baseline: 80, target: 75 };

test("the pending bar of an attendance goal is the one the server will send", () => {
  const session = fc.record({
    date: fc.integer({ min: 0, max: 20 }).map((days) => addDays(today, -days)),
    was: fc.option(fc.boolean()),
    attended: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(session), (sessions) => {
      const held = sessions.flatMap(({ date, was }) =>
        was === null ? [] : { date, attended: was },
      );
      const goal = stored(attendance, { sessions: held });
      const turnouts = sessions.filter(({ was, attended }) => was !== attended);
      expect(bar(previewGoal(goal, { turnouts }, today) ?? goal)).toEqual(
        bar(stored(attendance, { sessions })),
      );
    }),
  );
});

test("A1, A3: the first waiting mark holds a session for its roster, and not for a guest", () => {
  const swimmers = ["asha", "kabir", "guest"].map((id) => ({ id }));
  const packOf = (status) =>
    packRegisters(swimmers, [
      { session: { id: "s", date: today, status }, rosterIds: ["asha", "kabir"], marks: [] },
    ]);
  const mark = (swimmerId) => ({
    method: "POST",
    path: "/attendance",
    mergeKey: "s",
    state: "pending",
    body: [
      { id: swimmerId, swimmerId, status: "late", method: "tap", markedAt: `${today}T00:00:00Z` },
    ],
  });

  expect(turnoutChanges(packOf("planned"), [], [mark("asha"), mark("guest")])).toEqual([
    { swimmerId: "asha", date: today, was: null, attended: true },
    { swimmerId: "kabir", date: today, was: null, attended: false },
  ]);
  expect(turnoutChanges(packOf("planned"), [mark("asha")], [mark("kabir")])).toEqual([
    { swimmerId: "kabir", date: today, was: false, attended: true },
  ]);
  expect(turnoutChanges(packOf("cancelled"), [], [mark("asha")])).toEqual([]);
  expect(turnoutChanges(packOf("planned"), [], [{ ...mark("asha"), state: "failed" }])).toEqual([]);
});

test("an edit that waits to sync is judged by its new terms", () => {
  const swims = [{ ...time, date: "2026-06-05", timeMs: 31000, confirmed: true }];
  const missed = stored({ ...time, deadline: "2026-06-10" }, { swims });
  expect(reviseGoal(missed, { deadline: "2026-07-31" }, today)).toMatchObject({
    status: "active",
    standing: "onTrack",
    progressPct: 50,
  });
  expect(reviseGoal(missed, { target: 31000 }, today).status).toBe("achieved");
  expect(reviseGoal(missed, { course: "25m" }, today).current).toBe(32000);
});

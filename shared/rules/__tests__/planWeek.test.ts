import { expect, test } from "vitest";
import { counterpartOf, plannedMetresByBatch } from "../planWeek";

test("a plan counts once for each batch, and not for a cancelled session", () => {
  const plan = (distanceM, session, ...batchIds) => ({
    distanceM,
    session,
    assignees: { batchIds, swimmerIds: [] },
  });
  const metres = plannedMetresByBatch([
    plan(3000, { batchId: "a", cancelled: false }, "a"),
    plan(2000, { batchId: "a", cancelled: true }),
    plan(500, null, "a", "b"),
    plan(900, null),
  ]);
  expect(Object.fromEntries(metres)).toEqual({ a: 3500, b: 500 });
});

test.each([
  [
    ["05:30", "17:00"],
    ["05:30", "17:00"],
    ["05:30", "17:00"],
  ],
  [
    ["05:30", "17:00"],
    ["06:00", "17:00"],
    ["06:00", "17:00"],
  ],
  [
    ["05:30", "17:00"],
    ["06:00", "17:30"],
    ["06:00", "17:30"],
  ],
  [["05:30", "17:00"], ["17:00"], [undefined, "17:00"]],
  [["05:30", "17:00"], ["12:00"], [undefined, undefined]],
])("sessions at %j, and %j a week later, pair as %j", (before, after, pairs) => {
  const [thatDay, weekLater] = [before, after].map((starts) => starts.map((start) => ({ start })));
  expect(thatDay.map((slot) => counterpartOf(slot, thatDay, weekLater)?.start)).toEqual(pairs);
});

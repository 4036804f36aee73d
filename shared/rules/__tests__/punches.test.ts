import fc from "fast-check";
import { expect, test } from "vitest";
import { fitsSession, markFromPunch, matchPunches } from "../punches";

const at = (time) => Date.parse(`2026-06-01T${time}+05:30`);
const swim = { id: "swim", start: at("05:30"), end: at("07:00") };
const dryland = { id: "dryland", start: at("07:15"), end: at("08:00") };
const match = (...punches) =>
  matchPunches(
    punches.map((punch) => (typeof punch === "string" ? { at: at(punch) } : punch)),
    [swim, dryland],
  ).map(({ kind, session }) => `${kind} ${session.id}`);

test.each([
  ["04:59:59", "rejected"],
  ["05:00", "present"],
  ["05:40:30", "present"],
  ["05:41", "late"],
  ["06:44:59", "late"],
  ["07:30:59", "present"],
  ["07:31", "rejected"],
])("A7: a punch at %s is %s", (time, result) => {
  const status = fitsSession(at(time), swim)
    ? markFromPunch(at(time), swim, 10).status
    : "rejected";
  expect(status).toBe(result);
});

test("A8: the earliest punch makes the mark and the same punch counts once", () => {
  expect(match("05:25:03", "05:25", "05:25")).toEqual(["first swim", "repeat swim"]);
});

test.each(["06:45", "07:05"])("A9: %s alone is an exit, stamped at the start", (time) => {
  expect(markFromPunch(at(time), swim, 10)).toEqual({ status: "present", markedAt: swim.start });
});

test("A11: a punch that fits two sessions goes to the nearer start", () => {
  expect(match("07:05", "07:06")).toEqual(["first dryland", "repeat dryland"]);
});

test("A11: after a punch for the earlier session it is unclear, until a coach assigns it", () => {
  expect(match("05:25", "07:05")).toEqual(["first swim", "unclear dryland"]);
  expect(match("05:25", "07:05", "08:05")).toEqual([
    "first swim",
    "unclear dryland",
    "first dryland",
  ]);
  expect(match("05:25", "07:05", { at: at("07:05"), assignedTo: "dryland" })).toEqual([
    "first swim",
    "first dryland",
  ]);
});

test("neither the order of punches nor that of sessions matters", () => {
  const punch = fc.record({
    at: fc.integer({ min: 0, max: 24 }).map((step) => at("04:50") + step * 600_000),
    assignedTo: fc.constantFrom(undefined, undefined, "dryland"),
  });
  fc.assert(
    fc.property(fc.array(punch), (punches) => {
      expect(matchPunches([...punches].reverse().concat(punches), [dryland, swim])).toEqual(
        matchPunches(punches, [swim, dryland]),
      );
    }),
  );
});

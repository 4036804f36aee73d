import { describe, expect, it } from "vitest";
import { editTimetable, reconcile, stateOf } from "../schedule";

const slot = (weekdays, start = "05:30", end = "07:00") => ({ weekdays, start, end });
const period = (from, slots, coachUid = "ravi") => ({ from, slots, coachUid });
const batchOf = (...slots) => ({
  id: "a",
  startsOn: "2026-06-01",
  endsOn: null,
  archivedOn: null,
  timetable: [period("2026-06-01", slots)],
});
const MONDAY = { from: "2026-06-01", to: "2026-06-01" };
const made = (batch) => reconcile(batch, [], [], MONDAY).added;

describe("editTimetable", () => {
  const early = [slot([1])];
  const late = [slot([1], "06:00")];
  const timetable = [period("2026-06-01", early), period("2026-06-15", late)];

  it("lets new slots replace a change dated later", () => {
    const slots = [slot([2])];
    expect(editTimetable(timetable, "2026-06-08", { slots })).toEqual([
      timetable[0],
      period("2026-06-08", slots),
    ]);
  });

  it("keeps a later change of slots when only the coach changes", () => {
    expect(editTimetable(timetable, "2026-06-08", { coachUid: "asha" })).toEqual([
      timetable[0],
      period("2026-06-08", early, "asha"),
      period("2026-06-15", late, "asha"),
    ]);
  });

  it("adds no period for an edit that changes nothing", () => {
    expect(editTimetable(timetable, "2026-06-20", { slots: late })).toEqual(timetable);
  });
});

describe("reconcile", () => {
  const evening = slot([1], "17:00", "18:00");

  it("drops the morning session, not the evening one, when the morning slot goes", () => {
    const sessions = made(batchOf(slot([1]), evening));
    const { added, updated } = reconcile(
      batchOf(slot([1], "17:30", "18:30")),
      sessions,
      [],
      MONDAY,
    );
    expect(added).toEqual([]);
    expect(updated.map(({ before, after }) => [before.start, after.start, after.status])).toEqual([
      ["17:00", "17:30", "planned"],
      ["05:30", "05:30", "cancelled"],
    ]);
  });

  it("adds no second session to a day whose slot was already held at the old time", () => {
    const held = made(batchOf(slot([1]))).map((session) => ({ ...session, status: "held" }));
    expect(reconcile(batchOf(evening), held, [], MONDAY)).toEqual({ added: [], updated: [] });
  });
});

it("S4: calls a past session that nobody opened not taken", () => {
  expect(stateOf({ status: "planned", date: "2026-06-01" }, "2026-06-01")).toBe("planned");
  expect(stateOf({ status: "planned", date: "2026-06-01" }, "2026-06-02")).toBe("notTaken");
});

import { expect, test } from "vitest";
import { readTypedSeconds } from "@shared/formats/workout/times";
import { canSwitchView, readDraft } from "../draft";
import { completionAfter } from "../pendingCompletions";

const ids = { planId: "plan", swimmerId: "asha" };
const path = "/plans/:id/completions";
const tick = (body = {}, state = "pending") => ({
  method: "POST",
  path,
  targetId: "plan",
  body: { swimmerId: "asha", doneAt: "2026-06-01T07:00:00+05:30", ...body },
  state,
});
const undo = {
  method: "DELETE",
  path,
  targetId: "plan",
  query: { swimmerId: "asha" },
  state: "pending",
};

test("a waiting edit keeps the first time and the logged metres", () => {
  const writes = [
    tick({ logDurationS: 3600 }),
    tick({ note: "Tired", doneAt: "2026-06-02T07:00:00+05:30" }),
  ];
  expect(completionAfter(writes, ids, null)).toEqual({
    completion: { ...ids, doneAt: "2026-06-01T07:00:00+05:30", note: "Tired", logged: true },
    sync: "pending",
  });
});

test("an undo, a refusal and another swimmer's tick leave the plan not done", () => {
  expect(completionAfter([tick(), undo], ids, null)).toEqual({ completion: null, sync: "pending" });
  expect(completionAfter([tick({}, "failed")], ids, null)).toEqual({
    completion: null,
    sync: "failed",
  });
  expect(completionAfter([tick({ swimmerId: "kabir" })], ids, null)).toEqual({ completion: null });
});

test("a faulty row is named by its place and holds the editor in its view", () => {
  const empty = { kind: "round", times: 2, sets: [] };
  const reading = readDraft({ view: "rows", rows: [{ kind: "round", times: 2, sets: [empty] }] });
  expect([...reading.rowFaults]).toEqual([["0.0", "Add a set to this round."]]);
  expect(canSwitchView(reading)).toBe(false);
  expect(canSwitchView(readDraft({ view: "text", text: "0x100 free" }))).toBe(false);
  expect(canSwitchView(readDraft({ view: "text", text: "bring fins" }))).toBe(true);
});

test.each([
  ["20", 20],
  ["1:40", 100],
  ["1.40", 100],
  ["2 min", 120],
  ["1:75", NaN],
  ["soon", NaN],
])("a rest typed as %j is %d s", (typed, seconds) => {
  expect(readTypedSeconds(typed)).toBe(seconds);
});

import { expect, test } from "vitest";
import { sample } from "@shared/formats/__tests__/files";
import { findListColumns, openSwimmerList, readSwimmerList } from "@shared/formats/swimmerList";
import { planList } from "../listPlan";

const today = "2026-06-01";
const table = openSwimmerList(sample("swimmers.csv"));
const { swimmers } = await readSwimmerList(table, findListColumns(table), today);
const juniors = { id: "juniors", name: "Morning Juniors", endsOn: null };
const plan = (around, rows = swimmers) =>
  planList(rows, { batches: [juniors], registered: [], today, ...around });

test("the sample list has four new swimmers, and line 7 repeats line 3", () => {
  const { accepted, repeats, rejected } = plan();
  expect(accepted.map((row) => `${row.line} ${row.batchId}`)).toEqual([
    "3 juniors",
    "4 juniors",
    "5 juniors",
    "6 juniors",
  ]);
  expect(repeats).toMatchObject([{ line: 7, ofLine: 3 }]);
  expect(rejected).toEqual([]);
});

test("A12: a registered swimmer is a repeat, and their number is not given to another", () => {
  const { repeats, rejected } = plan({
    registered: [{ name: "Tenzin", dob: "2015-01-09", code: "10001", terminalId: "102" }],
  });
  expect(repeats[0]).toMatchObject({ line: 6, ofLine: null });
  expect(rejected).toEqual([{ line: 4, reason: expect.stringMatching(/another swimmer/) }]);
});

test.each([
  [/no batch called/, []],
  [/has ended/, [{ ...juniors, endsOn: "2026-05-31" }]],
  [/Two batches/, [juniors, { ...juniors, id: "twin" }]],
])("a batch is never guessed: %s", (reason, batches) => {
  const { accepted, rejected } = plan({ batches, fallbackBatch: juniors });
  expect(accepted).toEqual([]);
  expect(rejected[0].reason).toMatch(reason);
});

test("a row with no batch takes the chosen one", () => {
  const rows = [{ ...swimmers[0], batchName: "" }];
  expect(plan({}, rows).rejected[0].reason).toMatch(/names no batch/);
  expect(plan({ fallbackBatch: juniors }, rows).accepted).toMatchObject([{ batchId: "juniors" }]);
});

test.each(["MORNING  JUNIORS", "Morning-Juniors", "Morning – Juniors"])(
  "%s is the batch Morning Juniors",
  (batchName) => {
    const { accepted } = plan({}, [{ ...swimmers[0], batchName }]);
    expect(accepted).toMatchObject([{ batchId: "juniors" }]);
  },
);

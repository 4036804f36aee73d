import fc from "fast-check";
import { expect, test } from "vitest";
import { sample, TERMINAL_SAMPLES, textFile } from "@shared/formats/__tests__/files";
import { openTerminalFile, readTerminalLog } from "@shared/formats/terminal";
import { findTerminalColumns } from "@shared/formats/terminalColumns";
import { clockTimeOf, instantOf } from "@shared/rules/calendar";
import { effectsOf } from "../effects";
import { findingsBook } from "../findings";
import { placePunches, REFUSED } from "../placement";
import { rematch } from "../rematch";
import { punchesByDay, sheetOf } from "../sheets";
import { timetableOf } from "../timetable";

const NUMBERS = ["101", "102", "103", "104"];
const session = (id, date, start, end, status = "planned") => ({
  id,
  batchId: "b",
  batchName: "Juniors",
  date,
  start,
  end,
  status,
});
const MONDAY = session("mon", "2026-06-01", "05:30", "07:00");
const WEDNESDAY = session("wed", "2026-06-03", "05:30", "07:00");
const DRYLAND = session("dry", "2026-06-01", "07:15", "08:00");
const log = (...rows) =>
  textFile("swimmerCode,timestamp", ...rows.map((row) => row.replace(" ", ",2026-06-01 ")));

/** Imports and undoes files, keeping sheets and deciding punches in memory. */
function ledger(...sessions) {
  const files = new Set();
  const deciding = new Map();
  const enrolments = NUMBERS.map((swimmerId) => ({
    swimmerId,
    batchId: "b",
    from: "2026-06-01",
    to: null,
  }));
  const swimmerIds = new Map(NUMBERS.map((number) => [number, number]));
  const settings = { graceMinutes: 10, now: instantOf("2026-06-10") };

  function settle(sheets) {
    return rematch({
      ...settings,
      timetable: timetableOf(sessions, enrolments),
      swimmerIds,
      changing: punchesByDay(sheets),
      standing: punchesByDay([...files].flat()),
      deciding,
      markedBy: "coach",
    });
  }

  return {
    sessions,
    settings,
    marks: () =>
      [...deciding]
        .flatMap(([id, punches]) =>
          [...punches.values()].map(
            (p) => `${id} ${p.swimmerId} ${p.status} ${clockTimeOf(p.markedAt)}`,
          ),
        )
        .sort(),
    async add(bytes, { leaveOut = [], assign = [] } = {}) {
      const table = openTerminalFile(bytes);
      const { punches } = await readTerminalLog(table, findTerminalColumns(table));
      const timetable = timetableOf(sessions, enrolments);
      const { days, rejected } = await placePunches({
        punches,
        swimmerIds,
        timetable,
        order: "dmy",
        today: "2026-06-10",
        leaveOut: new Set(leaveOut),
        assign: new Set(assign),
      });
      const sheets = [...days].map(([day, placed]) => sheetOf(day, placed));
      files.add(sheets);
      const result = settle(sheets);
      const book = findingsBook({ swimmerNames: swimmerIds, graceMinutes: 10 });
      const effects = effectsOf(result, new Map());
      book.add(days, result, effects);
      return {
        ...book.close(),
        rejected,
        written: effects.filter(({ punch }) => punch).length,
        undo: () => files.delete(sheets) && settle(sheets),
      };
    },
  };
}

test.each(TERMINAL_SAMPLES)(
  "%s makes five marks, with two repeats and five rejects",
  async (name) => {
    const academy = ledger(MONDAY, WEDNESDAY);
    const report = await academy.add(sample(name));
    expect(academy.marks()).toEqual([
      "mon 101 present 05:25",
      "mon 102 late 05:41",
      "mon 103 present 05:30",
      "wed 101 present 05:40",
      "wed 104 present 05:00",
    ]);
    expect(report).toMatchObject({
      matched: 5,
      repeats: 2,
      sessions: [{ stray: false }, { stray: false }],
    });
    const { unknown, outside, clockReset } = REFUSED;
    expect(report.rejected.map((row) => row.reason)).toEqual([
      unknown,
      outside,
      outside,
      clockReset,
      outside,
    ]);
    expect((await academy.add(sample(name))).written).toBe(0);
  },
);

test("A11: an unclear punch marks nothing until it is assigned, even across files", async () => {
  const academy = ledger(MONDAY, DRYLAND);
  await academy.add(log("101 07:05"));
  expect(academy.marks()).toEqual(["dry 101 present 07:05"]);
  await academy.add(log("101 05:25"));
  expect(academy.marks()).toEqual(["mon 101 present 05:25"]);

  const { unclear } = await academy.add(log("101 07:05"));
  expect(unclear).toMatchObject([{ sessionId: "dry", line: 2 }]);
  await academy.add(log("101 07:05"), { assign: [unclear[0].key] });
  expect(academy.marks()).toEqual(["dry 101 present 07:05", "mon 101 present 05:25"]);
});

test("A11: an exit from the later session settles it without a question", async () => {
  const academy = ledger(MONDAY, DRYLAND);
  expect((await academy.add(log("101 05:25", "101 07:05", "101 08:05"))).unclear).toEqual([]);
  expect(academy.marks()).toEqual(["dry 101 present 07:15", "mon 101 present 05:25"]);
});

test("A14: a stray punch is pointed out, and its session can be left out", async () => {
  expect((await ledger(MONDAY).add(log("101 05:25"))).sessions).toMatchObject([{ stray: true }]);
  const academy = ledger(MONDAY, DRYLAND);
  const { rejected } = await academy.add(log("101 07:05", "102 07:40"), { leaveOut: ["dry"] });
  expect(academy.marks()).toEqual(["mon 101 present 05:30"]);
  expect(rejected).toEqual([{ line: 3, reason: REFUSED.leftOut }]);
});

test("A4: a session cancelled later keeps its punches until their file is undone", async () => {
  const academy = ledger(MONDAY, DRYLAND);
  const first = await academy.add(log("101 05:25"));
  academy.sessions[0] = { ...MONDAY, status: "cancelled" };
  const { rejected } = await academy.add(log("101 05:25", "101 07:35"));
  expect(rejected).toEqual([{ line: 2, reason: REFUSED.cancelled }]);
  expect(academy.marks()).toEqual(["dry 101 late 07:35", "mon 101 present 05:25"]);
  first.undo();
  expect(academy.marks()).toEqual(["dry 101 late 07:35"]);
});

test("a new grace does not judge old punches again", async () => {
  const academy = ledger(MONDAY);
  await academy.add(log("101 05:38"));
  academy.settings.graceMinutes = 5;
  const { sessions } = await academy.add(log("101 05:38", "102 05:38"));
  expect(sessions).toMatchObject([{ present: 1, late: 1 }]);
  expect(academy.marks()).toEqual(["mon 101 present 05:38", "mon 102 late 05:38"]);
});

test("a window reaches across midnight, but not into a day still to come", async () => {
  const academy = ledger(
    session("night", "2026-06-02", "00:15", "01:00"),
    session("later", "2026-06-11", "05:30", "07:00"),
  );
  const { rejected } = await academy.add(textFile("101,2026-06-01 23:50", "101,2026-06-11 05:25"));
  expect(academy.marks()).toEqual(["night 101 present 23:50"]);
  expect(rejected).toEqual([{ line: 2, reason: REFUSED.future }]);
});

test("A8, A13: any order of imports and undos ends as one import of the files that stand", async () => {
  const row = fc
    .tuple(fc.constantFrom("101", "102"), fc.integer({ min: 0, max: 22 }))
    .map(
      ([number, step]) =>
        `${number} ${clockTimeOf(instantOf("2026-06-01", "04:55") + step * 600_000)}`,
    );
  const file = fc.record({
    rows: fc.array(row, { minLength: 1, maxLength: 6 }),
    undone: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(file, { maxLength: 5 }), async (files) => {
      const academy = ledger(MONDAY, DRYLAND);
      const imports = [];
      for (const { rows } of files) imports.push(await academy.add(log(...rows)));
      files.forEach(({ undone }, index) => undone && imports[index].undo());

      const atOnce = ledger(MONDAY, DRYLAND);
      const standing = files.flatMap(({ rows, undone }) => (undone ? [] : rows));
      await atOnce.add(log("999 05:25", ...standing.reverse()));
      expect(academy.marks()).toEqual(atOnce.marks());
    }),
  );
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { FileProblem } from "../problems";
import { findListColumns, openSwimmerList, readSwimmerList } from "../swimmerList";
import { openTerminalFile, readTerminalLog } from "../terminal";
import { findTerminalColumns } from "../terminalColumns";
import { openWatchFile, readWatchFile } from "../watch";
import { sample, TERMINAL_SAMPLES } from "./files";

const scrap = fc.oneof(
  fc.constantFrom(
    '"',
    ",",
    ";",
    "\t",
    "\n",
    "\r",
    "\0",
    ":",
    "-",
    ".",
    "99",
    "e9",
    "PM",
    "Z",
    "+14",
  ),
  fc.string({ unit: "binary", maxLength: 5 }),
);
const edit = fc.record({ at: fc.nat(), drop: fc.nat(12), add: scrap });

const damaged = (names) =>
  fc.oneof(
    { weight: 1, arbitrary: fc.uint8Array({ maxLength: 200 }) },
    {
      weight: 9,
      arbitrary: fc
        .tuple(fc.constantFrom(...names.map(sample)), fc.array(edit))
        .map(([file, edits]) =>
          edits.reduce((bytes, { at, drop, add }) => {
            const cut = at % (bytes.length + 1);
            return Buffer.concat([
              bytes.subarray(0, cut),
              Buffer.from(add),
              bytes.subarray(cut + drop),
            ]);
          }, file),
        ),
    },
  );

/** Whatever the bytes, a reader gives sound values or a message for the user. */
const survives = (names, check) =>
  fc.assert(
    fc.asyncProperty(damaged(names), async (bytes) => {
      try {
        await check(bytes);
      } catch (error) {
        if (!(error instanceof FileProblem)) throw error;
      }
    }),
    { numRuns: 600 },
  );

test("every row of a damaged terminal file is a punch or a reject", () =>
  survives(TERMINAL_SAMPLES, async (bytes) => {
    const table = openTerminalFile(bytes);
    const { punches, rejected, rowCount } = await readTerminalLog(
      table,
      findTerminalColumns(table),
    );
    expect(new Set(punches.map((punch) => punch.line)).size + rejected.length).toBe(rowCount);
    for (const { number, date, time } of punches) {
      expect(number).toMatch(/^[1-9]\d*$/);
      expect(date.dmy ?? date.mdy).toMatch(/^\d{4}-\d\d-\d\d$/);
      expect(Number.isInteger(time)).toBe(true);
    }
  }));

test("a damaged watch file gives only laps that can be saved", () =>
  survives(["watches/spec.csv", "watches/garmin-splits.csv"], (bytes) => {
    for (const lap of readWatchFile(openWatchFile(bytes)).workouts.flatMap((w) => w.laps)) {
      expect(Math.min(lap.n, lap.distanceM, lap.durationS)).toBeGreaterThan(0);
      expect([lap.n, lap.strokes ?? 0].every(Number.isSafeInteger)).toBe(true);
    }
  }));

test("a damaged swimmer list gives only swimmers that can be registered", () =>
  survives(["swimmers.csv"], async (bytes) => {
    const table = openSwimmerList(bytes);
    const { swimmers } = await readSwimmerList(table, findListColumns(table), "2026-06-01");
    for (const swimmer of swimmers) {
      expect(swimmer.name).toMatch(/^[^\0\uFFFD]+$/);
      expect(swimmer.guardianContact).toMatch(/^\+91\d{10}$/);
      expect(swimmer.dob < "2026-06-01").toBe(true);
    }
  }));

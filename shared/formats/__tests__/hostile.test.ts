import { describe, expect, test } from "vitest";
import { LIMITS } from "../../limits";
import { FileProblem } from "../problems";
import { findListColumns, openSwimmerList, readSwimmerList } from "../swimmerList";
import { openWatchFile, readWatchFile } from "../watch";
import { readWorkout } from "../workout/read";
import { readPunches } from "./files";

// Work that grew with the square of these sizes would outlast the test's time limit.
const BYTES = Number(process.env.TEST_BYTES ?? 1_000_000);
const long = (unit) => unit.repeat((LIMITS.fileLineLength - 100) / unit.length);

const READERS = {
  terminal: {
    header: "User ID,Date,Time",
    accepted: async (bytes) => (await readPunches(bytes)).punches,
  },
  list: {
    header: "Name,DOB,Gender,Parent,Mobile",
    async accepted(bytes) {
      const table = openSwimmerList(bytes);
      return (await readSwimmerList(table, findListColumns(table), "2026-06-01")).swimmers;
    },
  },
  watch: {
    header: "distance,duration,strokes",
    accepted: (bytes) => readWatchFile(openWatchFile(bytes)).workouts,
  },
};

const LINES = {
  "open quotes": '"a""b\n'.padStart(100, "x,"),
  "quotes that close and open again": 'a",x"y,"z\n'.padStart(100, "x"),
  "long runs of quotes": `"${long('""')}a\n`,
  "thousands of columns": `${long("a,")}\n`,
  "long words": `${long("a")}1,${long("a")}\n`,
  "long headings": `${long("ph")}x\n`,
  "long numbers": `${long("0")}x,1\n`,
  "long gaps": `a${long(" ")}b,c\n`,
  "one endless line": "9",
  "blank rows": ",,,,,,,,,,,,,,,,,,,\n",
};

describe.each(Object.entries(READERS))("the %s reader", (_, { header, accepted }) => {
  test.each(Object.entries(LINES))("accepts nothing of a large file of %s", async (_, line) => {
    const bytes = Buffer.from(`${header}\n${line.repeat(BYTES / line.length)}\n?`);
    const outcome = await (async () => accepted(bytes))().catch((error) => error);
    if (!(outcome instanceof FileProblem)) expect(outcome).toEqual([]);
  });

  test.each([
    ["bytes", Buffer.alloc(LIMITS.fileBytes + 1, "a")],
    ["lines", Buffer.alloc(LIMITS.fileLines + 1, "\n")],
    ["rows", Buffer.from(header + "\n1".repeat(LIMITS.fileRows * 2))],
  ])("refuses too many %s", async (_, bytes) => {
    await expect(async () => accepted(bytes)).rejects.toMatchObject({ code: "file_too_large" });
  });
});

test.each(["1", "1 ", "4x", "(", "2x(", "@1:", "a ", "free ", "- ", ", ", "1.", "*", "r 20s "])(
  "a workout of the longest lines of %j is kept or refused",
  (unit) => {
    const line = `${unit.repeat((LIMITS.planLineLength - 2) / unit.length)}?\n`;
    const { rows, fault } = readWorkout(line.repeat(LIMITS.planTextLength / line.length));
    expect(fault !== null || rows.length > 0).toBe(true);
  },
);

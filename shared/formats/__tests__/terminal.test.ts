import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { LIMITS } from "../../limits";
import { instantOf, toIso } from "../../rules/calendar";
import { UNREADABLE } from "../terminal";
import { readPunches as read, sample, TERMINAL_SAMPLES, textFile } from "./files";

test.each(TERMINAL_SAMPLES)("%s holds the same twelve punches", async (name) => {
  const { punches, rejected } = await read(sample(name));
  expect(rejected).toEqual([]);
  expect(punches).toEqual([
    "101 2026-06-01T05:25",
    "101 2026-06-01T05:26",
    "102 2026-06-01T05:41",
    "999 2026-06-01T05:28",
    "101 2026-06-01T07:05",
    "103 2026-06-01T07:05",
    "104 2026-06-01T04:59",
    "102 2026-06-02T05:25",
    "104 2026-06-03T05:00",
    "103 2000-01-01T00:03",
    "101 2026-06-03T05:40",
    "102 2026-06-03T17:35",
  ]);
});

const EVENING = ["101 2026-06-01T17:25"];

test.each([
  "2026-06-01T17:25:00",
  "2026-06-01T11:55:00Z",
  "2026-06-01T11:55:00.000Z",
  "2026-06-01T17:25:00+05:30",
  "2026-06-01 17:25:00 +0530",
  "2026-06-01T07:55:00-04:00",
  "2026-06-02T00:55:00+13",
  "2026-06-01 11:55 UTC",
  "2026/06/01  17:25",
  "2026.6.1 17:25:07 IST",
  "1/6/26 5:25 pm",
  "01-06-2026 05:25:00\u202FPM",
  "01.06.2026 17.25.00",
  "01-06-2026 5.25 p.m.",
  "01-JUN-2026 17:25",
  "01Jun2026 17:25",
  "1st June 2026 17:25",
  '"Monday, June 1, 2026, 5:25 PM"',
  "Mon Jun 01 17:25:00 IST 2026",
  "Mon Jun 01 2026 17:25:00 GMT+0530",
  "17:25 01/06/2026",
  "20260601172500",
  "20260601T172500",
  "'2026-06-01 17:25",
  "46174.7256944444",
  "46174.7257",
  "1780314900",
  "1780314900000",
])("%s is 5:25 pm on 1 June", async (stamp) => {
  expect((await read(textFile("swimmerCode,timestamp", `101,${stamp}`))).punches).toEqual(EVENING);
});

test.each([
  "2026-06-31 05:25",
  "2026-06-01 24:25",
  "2026-06-01 05:61",
  "2026-06-01 17:25 AM",
  "2026-06-01 05:25 PST",
  "2026-06-01 05:25-07:05",
  "2026-06-01",
  "25:00.0",
  "46174.73",
  "########",
])("%s is rejected, not guessed at", async (stamp) => {
  const { punches, rejected } = await read(
    textFile("swimmerCode,timestamp", "101,2026-06-01 17:25", `102,${stamp}`),
  );
  expect(punches).toEqual(EVENING);
  expect(rejected.map((row) => row.line)).toEqual([3]);
});

test.each(["00000101", "'101", "101.0", '="0101"', '" 101 "'])(
  "A12: the id %s is 101",
  async (id) => {
    const file = textFile("swimmerCode,timestamp", `${id},2026-06-01 17:25`);
    expect((await read(file)).punches).toEqual(EVENING);
  },
);

test.each([
  ["spaces", "  101 2026-06-01 05:25:00 PM 1 0"],
  ["bars", "User ID|Punch Time\n101|2026-06-01 17:25"],
  ["a separator hint", "sep=;\nPIN;Time\n101;2026-06-01 17:25"],
  ["no header", "101,2026-06-01 17:25"],
  ["the time first and no header", "2026-06-01 17:25,101"],
  ["unknown headings", "Kode,Waktu\n101,2026-06-01 17:25"],
  ["the device's number first", "Terminal ID,Sr No,Emp Code,Date Time\n1,7,101,01/06/2026 17:25"],
  ["three ids", "Emp No.,AC-No.,No.,Name,Time\n7,101,55,Asha,01/06/2026 17:25"],
  ["a download date", "DownloadDate,UserId,LogDate\n2026-06-09 10:00,101,2026-06-01 17:25"],
  ["a quoted id", "Person ID,Name,Time,Attendance Check Point\n'101,Asha,2026-06-01 17:25,Door1"],
  ["midnight after the date", "Emp Id,Date,Time\n101,01/06/2026 00:00:00,5:25:00 PM"],
  ["dots in the time", "Emp Id,Date,Time\n101,01.06.2026,17.25.00"],
  ["digits alone", "Emp Id,Date,Time\n101,20260601,1725"],
  ["a title with a date", "Date,09/06/2026,Time,10:00\nUser ID,Time\n101,2026-06-01 17:25"],
  ["a repeated header", "User ID,Time\n101,2026-06-01 17:25\nUser ID,Time"],
  ["an end-of-file mark", "User ID,Time\r101,2026-06-01 17:25\r\x1A\0\0"],
])("a layout with %s is read", async (_, text) => {
  expect(await read(textFile(text))).toMatchObject({ punches: EVENING, rejected: [] });
});

test("a time with seconds is never taken for a date", async () => {
  const { punches } = await read(textFile("101,2026-06-01,05:25:00", "102,2026-06-01,05:06:26"));
  expect(punches).toEqual(["101 2026-06-01T05:25", "102 2026-06-01T05:06"]);
});

test("a daily report gives its in and out punches, not the shift's hours", async () => {
  const { punches, rejected } = await read(
    textFile(
      "Date,E. Code,Name,Shift Start,In Time,Out Time,Work Dur.",
      "01-Jun-2026,101,Asha,05:30,05:25,07:05,01:40",
      "01-Jun-2026,102,Kabir,05:30,00:00,00:00,00:00",
    ),
  );
  expect(punches).toEqual(["101 2026-06-01T05:25", "101 2026-06-01T07:05"]);
  expect(rejected).toEqual([{ line: 3, reason: UNREADABLE.time }]);
});

test.each([
  [
    "only a row counter",
    "No,Name,Time\n1,A,2026-06-01 05:25\n2,B,2026-06-01 05:26\n3,C,2026-06-01 05:27",
  ],
  ["only the device's number", "Machine ID,Name,Time\n1,Asha,2026-06-01 05:25"],
  ["two unnamed numbers", "1\t101\t2026-06-01 05:25\n1\t102\t2026-06-01 05:26"],
  ["two unnamed times", "User ID,A,B\n101,2026-06-01 05:25,2026-06-09 10:00"],
])("with %s the user is asked", async (_, text) => {
  await expect(read(textFile(text))).rejects.toMatchObject({ code: "columns_needed" });
});

test("the user's choice of columns is followed", async () => {
  const file = textFile("1\t101\t2026-06-01 17:25");
  expect((await read(file, { columns: { person: 1, date: 2 } })).punches).toEqual(EVENING);
});

test("lines are numbered as in the file, and a stray quote spoils no other row", async () => {
  const { lines, rejected } = await read(
    textFile(
      "Report",
      "",
      "User ID,Time,Name",
      '101,2026-06-01 05:25,"Asha',
      'Sample"',
      "",
      '102,2026-06-01 05:26,"Kabir',
      "0,2026-06-01 05:27,",
      '103,2026-06-01 05:28,Meera"',
      "S104,2026-06-01 05:29,Tenzin",
    ),
  );
  expect(lines).toEqual([4, 7, 9]);
  expect(rejected).toEqual([
    { line: 8, reason: UNREADABLE.failedRead },
    { line: 10, reason: UNREADABLE.id },
  ]);
});

describe("day and month order", () => {
  const dated = (...dates) => textFile("User ID,Time", ...dates.map((date) => `101,${date} 17:25`));

  test("is day first when nothing decides, and the other order is offered", async () => {
    expect(await read(dated("01/06/2026"))).toMatchObject({
      punches: EVENING,
      dates: { open: true },
    });
    expect((await read(dated("06/01/2026"), { order: "mdy" })).punches).toEqual(EVENING);
  });

  test("is decided by one row anywhere in the file", async () => {
    const { punches, dates } = await read(dated(...Array(500).fill("06/01/2026"), "06/13/2026"));
    expect([punches[0]]).toEqual(EVENING);
    expect(dates).toEqual({ order: "mdy", open: false });
  });

  test("cannot be both", async () => {
    await expect(read(dated("13/06/2026", "06/13/2026"))).rejects.toThrow(/line 2.*line 3/);
  });
});

test.each(
  [
    [/workbook/, Buffer.from("PK\x03\x04\x14\0\x06\0", "latin1")],
    [/workbook/, Buffer.from("d0cf11e0a1b11ae100000000", "hex")],
    [/PDF/, textFile("%PDF-1.7")],
    [/web page/, textFile("<html><table>")],
    [/not a plain text/, Buffer.from("User ID\tTime", "utf16le")],
    [/empty/, textFile("")],
    [/empty/, textFile("\uFEFF", ",,", " ")],
    [/no rows/, textFile("swimmerCode,timestamp", "")],
    [/20 MB/, Buffer.alloc(LIMITS.fileBytes + 1, "a")],
    [/2,00,000 rows/, textFile("101,2026-06-01 05:25\n".repeat(LIMITS.fileRows + 1))],
  ].map(([message, bytes]) => ({ message, bytes })),
)("a file that is no table says $message", async ({ message, bytes }) => {
  await expect(read(bytes)).rejects.toThrow(message);
});

test("delimiter, column order, case, titles and line ends make no difference", async () => {
  const punch = fc.record({
    id: fc.integer({ min: 1, max: 99999 }),
    minute: fc.integer({ min: 0, max: 500_000 }),
    name: fc.string({ unit: fc.constantFrom(...'aé क,;|"\t') }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(punch, { minLength: 1 }),
      fc.constantFrom(",", ";", "\t", "|"),
      fc.constantFrom("\n", "\r\n", "\r"),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      fc.subarray(["Punch report; June, 2026", "", "# Device = 4"]),
      fc.constantFrom("utf8", "utf16le"),
      async (rows, delimiter, end, order, titles, encoding) => {
        const stamp = (row) => toIso(instantOf("2026-01-01") + row.minute * 60_000).slice(0, 16);
        const line = (cells) => order.map((at) => cells[at]).join(delimiter);
        const text = [
          ...titles,
          line([" SWIMMER CODE", "Timestamp ", "name"]),
          ...rows.map((row) => line([row.id, stamp(row), `"${row.name.replaceAll('"', '""')}"`])),
        ].join(end);
        const { punches, lines } = await read(Buffer.from(`\uFEFF${text}`, encoding));
        expect(punches).toEqual(rows.map((row) => `${row.id} ${stamp(row)}`));
        expect(lines).toEqual(rows.map((_, index) => titles.length + 2 + index));
      },
    ),
  );
});

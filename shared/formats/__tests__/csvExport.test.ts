import { expect, test } from "vitest";
import { toSpreadsheetCsv } from "../csvExport";

test("a spreadsheet gets a byte-order mark, quoted commas and plain figures", () => {
  const csv = toSpreadsheetCsv([
    ["Name", "Balance", "Note"],
    ["नमूना, कबीर", -1500.5, null],
  ]);
  expect(csv).toBe('\uFEFFName,Balance,Note\r\n"नमूना, कबीर",-1500.5,\r\n');
});

test.each([
  "=1+1",
  "+91 90000",
  "-2",
  "@SUM(A1)",
  " =1",
  "\tx",
  "=1\n+2",
  "004217",
  "4123456789012345",
])("%j stays text", (text) => expect(toSpreadsheetCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`));

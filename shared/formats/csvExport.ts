import Papa from "papaparse";

export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = "\uFEFF";
/** What a spreadsheet would run as a formula, also after blanks, or shorten as a number. */
const AT_RISK = /^(?:[\t\r]|\s*[=+\-@＝＋－＠]|0\d+$|\d{12,}$)/;

/** Text that a spreadsheet would change gets an apostrophe in front. Pass figures as numbers. */
export const csvLines = (rows: CsvCell[][]): string =>
  rows.length ? `${Papa.unparse(rows, { escapeFormulae: AT_RISK })}\r\n` : "";

/** A CSV that opens correctly in a spreadsheet: the mark keeps Indian scripts intact. */
export const toSpreadsheetCsv = (rows: CsvCell[][]): string => BYTE_ORDER_MARK + csvLines(rows);

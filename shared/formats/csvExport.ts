import Papa from "papaparse";

export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = "\uFEFF";
/** What a spreadsheet would run as a formula, also after leading blanks. */
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Text that looks like a formula gets an apostrophe in front. Pass figures as numbers. */
export const csvLines = (rows: CsvCell[][]): string =>
  rows.length ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : "";

/** A CSV that opens correctly in a spreadsheet: the mark keeps Indian scripts intact. */
export const toSpreadsheetCsv = (rows: CsvCell[][]): string => BYTE_ORDER_MARK + csvLines(rows);

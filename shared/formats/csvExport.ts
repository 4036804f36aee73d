import Papa from "papaparse";

export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = "\uFEFF";
/** What a spreadsheet would run as a formula, also after leading blanks. */
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/**
 * A CSV that opens correctly in a spreadsheet: the mark keeps Indian scripts intact, and text
 * that looks like a formula gets an apostrophe in front. Pass figures as numbers.
 */
export const toSpreadsheetCsv = (rows: CsvCell[][]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

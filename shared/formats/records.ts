import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { LIMITS } from "../limits";
import { checkFileSize, FileProblem } from "./problems";

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

/** Stands for columns that are set apart by runs of spaces. */
export const SPACES = " ";

const SAVE_AS_CSV = 'Open it in a spreadsheet, save it as "CSV UTF-8" and choose that file.';
const OTHER_KINDS: [RegExp, string][] = [
  [/^(PK\x03\x04|\uFFFD+\x11)/, `This is a workbook or a zip file, not a CSV. ${SAVE_AS_CSV}`],
  [/^%PDF/, "This is a PDF, which cannot be read as a table. Export the same data as CSV or text."],
  [/^[^]{4,8}\.FIT/, "This is a FIT file. Export the workout's laps or splits as CSV instead."],
  [/^\s*<(\?xml|!doctype|html|table|meta|style)/i, `This is a web page or XML. ${SAVE_AS_CSV}`],
  [
    /^([^\0]{0,8}\0){2}[^\0]|^\uFFFD{2}|^\uFFFDPNG/,
    `This is not a plain text file. ${SAVE_AS_CSV}`,
  ],
];

const BLANK_LINE = /^[\s,;|"]*$/;
const CONTROL_CHARACTERS = /[\0-\x08\x0E-\x1F\u200B\uFEFF]/g;
const LINES_IN_ONE_CELL = 30;
const LINES_PER_BLOCK = 64;

export const tooManyRows = (): FileProblem =>
  new FileProblem(
    "file_too_large",
    `The file has more than ${LIMITS.fileRows.toLocaleString("en-IN")} rows. Export a shorter period, or split the file.`,
  );

export function linesOf(bytes: Uint8Array): string[] {
  checkFileSize(bytes.length);
  const text = legacyHookDecode(bytes);
  const opening = text.slice(0, 200);
  const otherKind = OTHER_KINDS.find(([signature]) => signature.test(opening));
  if (otherKind) throw new FileProblem("unreadable_file", otherKind[1]);
  const lines = text.split(/\r\r?\n|\r|\n/, LIMITS.fileLines + 1);
  if (lines.length > LIMITS.fileLines) throw tooManyRows();
  // A spreadsheet may write out a million empty rows, which are cheaper to skip once emptied.
  return lines.map((line) => (/[^\s,;|]/.test(line) ? line : ""));
}

/** A spreadsheet that held each line in one cell saves it inside quotes. */
export const unquoted = (line: string): string =>
  /^"(.*)"[,;\t]*$/.exec(line.slice(0, LIMITS.fileLineLength))?.[1]?.replaceAll('""', '"') ?? line;

function tidy(cell: string): string {
  const text = cell.trim();
  // Quotes survive the parser after a space, and in the ="0101" that keeps zeros in a spreadsheet.
  return text.endsWith('"') ? text.replace(/^=?"([^"]*)"$/, "$1").trim() : text;
}

/** The rows that hold anything, from the line with index `from`. */
export function* rowsOf(lines: string[], delimiter: string, from = 0): Generator<Row> {
  const config = { delimiter: delimiter === SPACES ? "\t" : delimiter, newline: "\n" } as const;
  const quoted = new Papa.Parser(config);
  const literal = new Papa.Parser({ ...config, fastMode: true });
  const parse = (parser: Papa.Parser, text: string): Papa.ParseResult<string[]> =>
    parser.parse(text, 0, false);
  const clean = (line = ""): string => {
    const text = line.slice(0, LIMITS.fileLineLength).replace(CONTROL_CHARACTERS, "");
    return delimiter === SPACES ? text.trim().replace(/\s+/g, "\t") : text;
  };

  /** One row alone, so that its line number stays true and a stray quote spoils no other. */
  function rowAt(first: number): { cells: string[]; last: number } {
    const opening = clean(lines[first]);
    let text = opening;
    let last = first;
    let parsed = parse(quoted, text);
    const limit = Math.min(lines.length - 1, first + LINES_IN_ONE_CELL);
    if (parsed.errors[0]?.code === "MissingQuotes") {
      // The cell ends on the next line that has an odd number of quotes.
      while (last < limit && text.length < LIMITS.fileLineLength) {
        const more = clean(lines[++last]);
        text += `\n${more}`;
        if (!more.includes('"') || more.split('"').length % 2 === 1) continue;
        parsed = parse(quoted, text);
        break;
      }
    }
    // Two stray quotes can enclose whole rows, which are not part of a cell.
    const width = Math.max(2, parsed.data[0]?.length ?? 0);
    const swallowed = lines
      .slice(first + 1, last)
      .some((inner) => inner.split(config.delimiter, width).length === width);
    return parsed.errors.length > 0 || parsed.data.length > 1 || swallowed
      ? { cells: parse(literal, opening).data[0] ?? [], last: first }
      : { cells: parsed.data[0] ?? [], last };
  }

  for (let next = from; next < lines.length;) {
    while (lines[next] === "") next++;
    const start = next;
    const block = lines.slice(start, start + LINES_PER_BLOCK).map((line) => clean(line));
    const blank = block.map((text) => BLANK_LINE.test(text));
    const { data, errors } = parse(quoted, blank.includes(false) ? block.join("\n") : "");
    const rowPerLine = errors.length === 0 && data.length === block.length;
    for (; next < start + block.length; next++) {
      if (blank[next - start]) continue;
      const { cells, last } = rowPerLine
        ? { cells: data[next - start] ?? [], last: next }
        : rowAt(next);
      yield { line: next + 1, cells: cells.map(tidy) };
      next = last;
    }
  }
}

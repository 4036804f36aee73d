import { LIMITS } from "../limits";
import { cellAt, columnsByName, foldHeading, type Vocabulary } from "./columns";
import { FileProblem } from "./problems";
import { linesOf, rowsOf, SPACES, tooManyRows, unquoted, type Row } from "./records";

export interface Table {
  /** One for each column; blank where the file has none. */
  headings: string[];
  delimiter: string;
  /** The rows above the header. */
  titles: Row[];
  /** The first rows, from which columns are recognised. */
  sample: Row[];
  rows(): Generator<Row>;
}

/** Lets other work run during a long read. Called every few hundred rows. */
export type Pause = () => Promise<void> | void;
export const ROWS_BETWEEN_PAUSES = 256;

/** Where two fit equally well, the earlier is less likely to be part of a name or a date. */
const DELIMITERS = ["\t", ";", "|", ","];
const ROWS_BEFORE_HEADER = 50;
const SAMPLE_ROWS = 200;
const MOST_COLUMNS = 100;
const RULE = /^([-=_]{3,})?$/;

interface Layout {
  delimiter: string;
  header: Row | undefined;
  /** The index of the first line that may hold data. */
  start: number;
}

function take(rows: Iterable<Row>, count: number): Row[] {
  const taken: Row[] = [];
  for (const { line, cells } of rows) {
    if (taken.push({ line, cells: cells.slice(0, MOST_COLUMNS) }) === count) break;
  }
  return taken;
}

const filled = (row: Row): string[] => row.cells.filter(Boolean);
const hasFigures = (row: Row): boolean =>
  row.cells.some((cell) => /^'?\d[^a-z]{0,9}$|^\d+[-/.:]/i.test(cell));

/** The row, under any delimiter, in which most headings are known. */
function knownHeader(openings: Map<string, Row[]>, vocabulary: Vocabulary<string>): Layout | null {
  let best: Layout | null = null;
  let bestScore = 1.5;
  for (const [delimiter, rows] of openings) {
    for (const header of rows) {
      const known = Object.keys(columnsByName(header.cells, vocabulary)).length;
      // A title such as "Date: 01/06/2026, Time: 10:00" uses the same words, but beside figures.
      const score = known - (hasFigures(header) ? 1 : 0) + filled(header).length / 1000;
      if (score <= bestScore) continue;
      bestScore = score;
      best = { delimiter, header, start: header.line };
    }
  }
  return best;
}

/** With no known headings, the header is the row of words just above the figures, if any. */
function layoutByShape(openings: Map<string, Row[]>): Layout | null {
  const split = [...openings].map(([delimiter, rows]) => ({
    delimiter,
    rows: rows.filter((row) => filled(row).length > 1),
  }));
  const most = Math.max(1, ...split.map(({ rows }) => rows.length));
  const fitting = split.find((option) => option.rows.length * 2 >= most);
  if (!fitting) return null;
  const { delimiter, rows } = fitting;
  const firstFigures = rows.findIndex(hasFigures);
  const header = rows[firstFigures < 0 ? 0 : firstFigures - 1];
  return { delimiter, header, start: header?.line ?? (rows[0]?.line ?? 1) - 1 };
}

function headingsFor(header: Row | undefined, sample: Row[]): string[] {
  const width = Math.max(...sample.map((row) => row.cells.length));
  const written = header?.cells ?? [];
  // Some terminals line their headings up with extra tabs that the rows do not have.
  const used = Math.max(...sample.map((row) => row.cells.findLastIndex(Boolean) + 1));
  const padded =
    written.findLastIndex(Boolean) >= width &&
    [width, used].includes(written.filter(Boolean).length);
  const headings = padded ? written.filter(Boolean) : written;
  const length = Math.max(width, headings.findLastIndex(Boolean) + 1);
  return Array.from({ length }, (_, column) => headings[column] ?? "");
}

const openingsOf = (lines: string[], delimiters: string[]): Map<string, Row[]> =>
  new Map(delimiters.map((mark) => [mark, take(rowsOf(lines, mark), ROWS_BEFORE_HEADER)]));

function layoutOf(lines: string[], vocabulary: Vocabulary<string>): Layout | null {
  const openings = openingsOf(lines, DELIMITERS);
  return knownHeader(openings, vocabulary) ?? layoutByShape(openings);
}

/** Finds the delimiter and the header of a text table, whatever stands above it. */
export function openTable(bytes: Uint8Array, vocabulary: Vocabulary<string>): Table {
  const written = linesOf(bytes);
  if (rowsOf(written, ",").next().done) {
    throw new FileProblem("unreadable_file", "The file is empty. Export it again.");
  }
  const asWritten = layoutOf(written, vocabulary);
  const lines = asWritten ? written : written.map(unquoted);
  const { delimiter, header, start } = asWritten ??
    layoutOf(lines, vocabulary) ??
    knownHeader(openingsOf(lines, [SPACES]), vocabulary) ?? {
      delimiter: SPACES,
      header: undefined,
      start: 0,
    };
  const titles = take(
    rowsOf(lines.slice(0, header ? start - 1 : 0), delimiter),
    ROWS_BEFORE_HEADER,
  );

  function* rows(): Generator<Row> {
    let count = 0;
    for (const row of rowsOf(lines, delimiter, start)) {
      // Printed reports and files joined together repeat their header.
      if (header?.cells.every((heading, column) => heading === cellAt(row.cells, column))) continue;
      if (row.cells.every((cell) => RULE.test(cell))) continue;
      if (++count > LIMITS.fileRows) throw tooManyRows();
      yield row;
    }
  }

  const sample = take(rows(), SAMPLE_ROWS);
  if (sample.length === 0) {
    throw new FileProblem(
      "unreadable_file",
      "The file has headings but no rows. Export it again, for a period that has records.",
    );
  }
  return { headings: headingsFor(header, sample), delimiter, titles, sample, rows };
}

export const sampleOf = (table: Table, column: number): string[] =>
  table.sample.map((row) => cellAt(row.cells, column)).filter(Boolean);

/** Gives a row's cell in an added column, or nothing for a row to drop. */
type CellSource = (row: Row) => string | undefined;

/** `begin` is called for each pass over the rows, so a source may remember the rows above. */
export function withColumn(table: Table, heading: string, begin: () => CellSource): Table {
  function* widened(rows: Iterable<Row>): Generator<Row> {
    const cellOf = begin();
    for (const row of rows) {
      const added = cellOf(row);
      const cells = table.headings.map((_, column) => cellAt(row.cells, column));
      if (added !== undefined) yield { line: row.line, cells: [...cells, added] };
    }
  }
  return {
    ...table,
    headings: [...table.headings, heading],
    sample: [...widened(table.sample)],
    rows: () => widened(table.rows()),
  };
}

/** `2026-06-01 05:25` is `9-9-9:9`, and a name is blank. */
const shapeOf = (cell = ""): string => (/^\d/.test(cell) ? cell.replace(/[\w\s]+/g, "9") : "");

/**
 * The same for every export of one terminal or office, so a choice of columns can be kept. A file
 * with no header is known by the shape of its cells.
 */
export const layoutKey = (table: Table): string =>
  table.headings.some(Boolean)
    ? table.headings.map(foldHeading).join()
    : table.headings.map((_, column) => shapeOf(sampleOf(table, column)[0])).join();

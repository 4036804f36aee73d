import { FileProblem } from "./problems";

/** The headings that mean each thing, surest first, matched against `foldHeading`'s form. */
export type Vocabulary<Role extends string> = Record<Role, RegExp[]>;

/** Where each thing is, counting columns from 0. */
export type Columns<Role extends string = string> = Partial<Record<Role, number>>;

const LONGEST_HEADING = 100;

/** "Father's Name" is `fathersname`. */
export const foldHeading = (heading: string): string =>
  heading
    .slice(0, LONGEST_HEADING)
    .toLowerCase()
    .replace(/[^a-z0-9\u0900-\u0DFF]/g, "");

/** The columns whose heading fits a pattern, those of the first pattern first. */
export function columnsNamed(headings: string[], patterns: RegExp[]): number[] {
  const folded = headings.map(foldHeading);
  const fitting = patterns.flatMap((pattern) =>
    folded.flatMap((heading, column) => (pattern.test(heading) ? [column] : [])),
  );
  return [...new Set(fitting)];
}

/** Gives each role, in the vocabulary's order, the best column that is still free. */
export function columnsByName<Role extends string>(
  headings: string[],
  vocabulary: Vocabulary<Role>,
): Columns<Role> {
  const columns: Columns<Role> = {};
  for (const role of Object.keys(vocabulary) as Role[]) {
    const taken = Object.values(columns);
    const column = columnsNamed(headings, vocabulary[role]).find((at) => !taken.includes(at));
    if (column !== undefined) columns[role] = column;
  }
  return columns;
}

export const cellAt = (cells: string[], column: number | undefined): string =>
  column === undefined ? "" : (cells[column] ?? "");

/** `needed` says in plain words what each indispensable role is. */
export function requireColumns<Role extends string>(
  columns: Columns<Role>,
  needed: Partial<Record<Role, string>>,
): void {
  const missing = (Object.keys(needed) as Role[]).filter((role) => columns[role] === undefined);
  if (missing.length === 0) return;
  const names = missing.map((role) => needed[role]).join(" or ");
  throw new FileProblem(
    "columns_needed",
    `No column could be recognised as ${names}. Choose the columns, or check that this is the right file.`,
  );
}

/** A choice of columns as a query string carries it: `person:2,date:3`. */
export const formatColumns = (columns: Columns): string =>
  Object.entries(columns)
    .flatMap(([role, column]) => (column === undefined ? [] : [`${role}:${column}`]))
    .join(",");

export const parseColumns = (text: string): Columns =>
  Object.fromEntries(
    [...text.matchAll(/(\w+):(\d+)/g)].map(([, role, column]) => [role, Number(column)]),
  );

import { hash } from "node:crypto";
import {
  PostgresAdapter,
  sql,
  type Compilable,
  type CompiledQuery,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from "kysely";
import { z } from "zod";
import type { Page, PageQuery } from "@shared/contract/fields";
import { invalid } from "../errors";
import { scopeTo } from "./database";
import type { AcademyDb, AcademyTables } from "./schema";

export type TableName = keyof AcademyTables & string;
export type Row<T extends TableName> = Selectable<AcademyTables[T]>;
export type NewRow<T extends TableName> = Insertable<AcademyTables[T]>;

// Well under both engines' limits on parameters.
const ROWS_PER_STATEMENT = 500;

export function inChunks<T>(items: readonly T[], size = ROWS_PER_STATEMENT): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );
}

/** The condition `column in values`, as one parameter: the statement is the same for any number. */
export const among = (
  db: AcademyDb,
  column: string,
  values: readonly string[],
): RawBuilder<boolean> =>
  db.getExecutor().adapter instanceof PostgresAdapter
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${values}))`;

export async function insertAll<T extends TableName>(
  db: AcademyDb,
  table: T,
  rows: readonly NewRow<T>[],
): Promise<void> {
  for (const chunk of inChunks(rows))
    await db
      .insertInto(table)
      .values(chunk as never)
      .execute();
}

const cursorValues = z.array(z.union([z.string().regex(/^[^\0]*$/), z.number()]));

/** Ends with a checksum, so that another list's values never meet these columns' types. */
const writeCursor = (by: string[], position: string): string =>
  `${position}.${hash("sha1", `${by} ${position}`, "base64url").slice(0, 6)}`;

function readCursor(cursor: string, by: string[]): (string | number)[] {
  const [position = ""] = cursor.split(".");
  try {
    z.literal(writeCursor(by, position)).parse(cursor);
    return cursorValues
      .length(by.length)
      .parse(JSON.parse(Buffer.from(position, "base64url").toString()));
  } catch {
    throw invalid("That cursor is not from this list.", "cursor");
  }
}

/** One page by keyset. `by` names selected, non-null columns that together are unique. */
export async function paginate<DB, TB extends keyof DB, R, Item>(
  query: SelectQueryBuilder<DB, TB, R>,
  { cursor, limit }: PageQuery,
  { by, direction = "asc" }: { by: string[]; direction?: "asc" | "desc" },
  present: (row: R) => Item,
): Promise<Page<Item>> {
  const columns = by.map((column) => sql.ref(column));
  let paged = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const past = sql.raw(direction === "asc" ? ">" : "<");
    paged = paged.where(
      sql<boolean>`(${sql.join(columns)}) ${past} (${sql.join(readCursor(cursor, by))})`,
    );
  }
  const rows = await paged.limit(limit + 1).execute();
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, unknown>) : null;
  const position = last && JSON.stringify(by.map((column) => last[column.replace(/.*\./, "")]));
  return {
    items: rows.slice(0, limit).map(present),
    next: position && writeCursor(by, Buffer.from(position).toString("base64url")),
  };
}

type Scoped = { db: AcademyDb; academyId: string };

/** Stands for a value in a query that is built before the value is known. */
class Slot<Given> {
  constructor(readonly read: (given: Given, academyId: string) => unknown) {}
}

function builtOnce<Given, R>(
  build: (db: AcademyDb) => Compilable<R>,
): (ctx: Scoped, given: Given) => Promise<R[]> {
  const compiled = new Map<unknown, CompiledQuery<R>>();
  const academy = new Slot((_given, academyId) => academyId);
  return async ({ db, academyId }, given) => {
    const dialect = db.getExecutor().adapter.constructor;
    const query = compiled.get(dialect) ?? build(scopeTo(db, academy)).compile();
    compiled.set(dialect, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? value.read(given, academyId) : value,
    );
    return (await db.executeQuery<R>({ ...query, parameters })).rows;
  };
}

/**
 * A hot query, built once: building costs more than running it. `build` gets stand-ins for its
 * values, so it may pass them to Kysely but not look at them.
 */
export function prepared<Values extends object, R>(
  build: (db: AcademyDb, values: Values) => Compilable<R>,
): (ctx: Scoped, values: Values) => Promise<R[]> {
  const slots = new Proxy({} as Values, {
    get: (_, name) => new Slot<Values>((values) => values[name as keyof Values]),
  });
  return builtOnce((db) => build(db, slots));
}

const PREPARED_SIZES = [32, 16, 8, 4, 2, 1];

/** `prepared` for a statement over any number of rows, which go in runs of a few fixed sizes. */
export function preparedRows<Values extends object, R>(
  columns: readonly (keyof Values & string)[],
  build: (db: AcademyDb, rows: Values[]) => Compilable<R>,
): (ctx: Scoped, rows: readonly Values[]) => Promise<R[]> {
  const slotsOfRow = (_: unknown, n: number) =>
    Object.fromEntries(
      columns.map((column) => [column, new Slot<Values[]>((rows) => rows[n]?.[column])]),
    ) as Values;
  const runs = PREPARED_SIZES.map((size) => ({
    size,
    run: builtOnce<Values[], R>((db) => build(db, Array.from({ length: size }, slotsOfRow))),
  }));
  return async (ctx, rows) => {
    const results: R[] = [];
    let done = 0;
    for (const { size, run } of runs) {
      while (rows.length - done >= size)
        results.push(...(await run(ctx, rows.slice(done, (done += size)))));
    }
    return results;
  };
}

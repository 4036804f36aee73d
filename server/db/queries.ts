import { PostgresAdapter, sql, type Insertable, type RawBuilder, type Selectable } from "kysely";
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

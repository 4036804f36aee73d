import { sql, type Kysely } from "kysely";
import { SetupError } from "../errors";
import type { Database } from "./database";

const ROWS_PER_STEP = 500;
type AnyTables = Kysely<Record<string, Record<string, unknown>>>;
const untyped = (db: unknown) => db as AnyTables;
const storable = (value: unknown): unknown =>
  value && typeof value === "object" && !Buffer.isBuffer(value) ? JSON.stringify(value) : value;

/** Copies every row of a SQLite database into an empty PostgreSQL one, all or nothing. */
export async function copyToPostgres(from: Database, to: Database): Promise<number> {
  const source = untyped(from.unscoped);
  // In the order they were made, which puts each table after those it points to.
  const tables = await sql<{
    name: string;
  }>`select name from sqlite_master where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`.execute(
    source,
  );
  return to.exclusively("copy", async (db) => {
    if (await db.selectFrom("academies").select("name").executeTakeFirst()) {
      throw new SetupError("The PostgreSQL database already holds an academy. Use an empty one.");
    }
    let copied = 0;
    for (const { name } of tables.rows) {
      await untyped(db).deleteFrom(name).execute();
      const rows: Record<string, unknown>[] = [];
      const flush = () => untyped(db).insertInto(name).values(rows.splice(0)).execute();
      for await (const row of source.selectFrom(name).selectAll().stream()) {
        const cells = Object.entries(row).map(([column, value]) => [column, storable(value)]);
        if (rows.push(Object.fromEntries(cells)) === ROWS_PER_STEP) await flush();
        copied += 1;
      }
      if (rows.length) await flush();
    }
    return copied;
  });
}

import { sql, type Kysely } from "kysely";

const ROWS = 1_000_000;
const FEW_VALUES = /^(active|guest|kind|metric|open|role|source|state|status)$/;
const SOME_VALUES = /^(academyId|batchId|course|event|feePlanId)$/;

function valuesIn(column: string): number {
  if (FEW_VALUES.test(column)) return 2;
  return SOME_VALUES.test(column) ? 20 : 500;
}

/** The table's rows, then those left by each further column of the index. */
function narrowing(columns: string[], unique: boolean): string {
  let rows = ROWS;
  const left = columns.map((column) => (rows = Math.ceil(rows / valuesIn(column))));
  return [ROWS, ...(unique ? left.with(-1, 1) : left)].join(" ");
}

/**
 * Tells SQLite's planner how far each index narrows a search. Left to guess, it takes `academyId`
 * alone to find ten rows. Fixed figures give a new database the same plans as an old, large one.
 */
export async function fixStatistics(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Record<"tbl" | "idx" | "columns", string> & { unique: number }>`
    select t.name as tbl, iif(t.wr and i.origin = 'pk', t.name, i.name) as idx, i."unique",
      (select group_concat(name) from pragma_index_info(i.name)) as columns
    from pragma_table_list t, pragma_index_list(t.name) i`.execute(db);
  // The first makes the table of statistics, and the second has it read.
  await sql`analyze sqlite_schema`.execute(db);
  await sql`delete from sqlite_stat1`.execute(db);
  for (const { tbl, idx, columns, unique } of rows) {
    const stat = narrowing(columns.split(","), unique === 1);
    await sql`insert into sqlite_stat1 values (${tbl}, ${idx}, ${stat})`.execute(db);
  }
  await sql`analyze sqlite_schema`.execute(db);
}

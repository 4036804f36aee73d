import { sql, type CreateTableBuilder, type Generated, type Kysely } from "kysely";

/** Every academy table has this column; the scoped handle fills and checks it. */
export interface Owned {
  academyId: Generated<string>;
}

export interface Schema {
  db: Kysely<unknown>;
  engine: "sqlite" | "postgres";
}

const SQL_TYPES = {
  text: "text",
  int: "bigint",
  real: "double precision",
  bool: "boolean",
  json: "json",
  bytes: "bytea",
};
type ColumnType = keyof typeof SQL_TYPES;

interface TableDesign {
  /** `?` allows null. */
  columns: Record<string, ColumnType | `${ColumnType}?`>;
  /** `["id"]` unless given. */
  key?: string[];
  /** Column to the table whose `id` it holds. Deleting that row deletes this one. */
  references?: Record<string, string>;
  /** Small rows that are read in runs of their key, which SQLite then stores in that order. */
  clustered?: boolean;
  indexes?: string[][];
  unique?: string[][];
  /** Indexes of only the rows in which a boolean column, the key here, is true. */
  indexesWhere?: Record<string, string[]>;
}

async function createTable(
  { db, engine }: Schema,
  name: string,
  design: TableDesign,
  lead: string[],
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, declared] of Object.entries(design.columns)) {
    const type = SQL_TYPES[declared.replace("?", "") as ColumnType];
    // Byte order, so that lists sort alike on both engines.
    const collated = type === "text" && engine === "postgres" ? 'text collate "C"' : type;
    table = table.addColumn(column, sql.raw(collated), (built) =>
      declared.endsWith("?") ? built : built.notNull(),
    );
  }
  table = table.addPrimaryKeyConstraint(`${name}_pkey`, [...lead, ...(design.key ?? ["id"])]);
  for (const [column, parent] of Object.entries(design.references ?? {})) {
    const [from, to] =
      parent === "academies"
        ? [lead, lead]
        : [
            [...lead, column],
            [...lead, "id"],
          ];
    table = table.addForeignKeyConstraint(`${name}_${column}_fkey`, from, parent, to, (key) =>
      key.onDelete("cascade"),
    );
  }
  if (design.clustered && engine === "sqlite") table = table.modifyEnd(sql`without rowid`);
  await table.execute();
  for (const columns of [...(design.indexes ?? []), ...(design.unique ?? [])]) {
    const index = db.schema
      .createIndex(`${name}_by_${columns.join("_")}`)
      .on(name)
      .columns([...lead, ...columns]);
    await (design.unique?.includes(columns) ? index.unique() : index).execute();
  }
  for (const [flag, columns] of Object.entries(design.indexesWhere ?? {})) {
    await db.schema
      .createIndex(`${name}_where_${flag}`)
      .on(name)
      .columns([...lead, ...columns])
      .where(sql<boolean>`${sql.ref(flag)}`)
      .execute();
  }
}

/** A table that belongs to no one academy. */
export const sharedTable = (schema: Schema, name: string, design: TableDesign): Promise<void> =>
  createTable(schema, name, design, []);

/** Leads every key and index with `academyId`, so that no row can point into another academy. */
export const academyTable = (schema: Schema, name: string, design: TableDesign): Promise<void> =>
  createTable(
    schema,
    name,
    {
      ...design,
      columns: { academyId: "text", ...design.columns },
      references: { academyId: "academies", ...design.references },
    },
    ["academyId"],
  );

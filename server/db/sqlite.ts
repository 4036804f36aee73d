import { closeSync, openSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { SqliteAdapter, SqliteDialect, type SqliteStatement } from "kysely";

const MAX_STATEMENTS = 1000;
const MAX_CACHED_SQL = 8000;

type Cell = string | number;
// SQLite has neither type, so these columns are read back as PostgreSQL gives them.
const READERS: Record<string, (stored: Cell) => unknown> = {
  boolean: (stored) => stored === 1,
  json: (stored) => JSON.parse(String(stored)),
};
function toCell(value: unknown): unknown {
  if (typeof value === "boolean") return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}
const bindable = (values: readonly unknown[]): unknown[] => values.map(toCell);

function adapt(statement: Sqlite.Statement<unknown[], (Cell | null)[]>): SqliteStatement {
  // Naming the cells here is a third quicker than having the addon make the objects.
  const columns = (statement.reader ? statement.raw().columns() : []).map(({ name, type }) => ({
    name,
    read: READERS[type?.toLowerCase() ?? ""],
  }));
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  function toRow(cells: (Cell | null)[]): object {
    const row: Record<string, unknown> = { ...blank };
    columns.forEach(({ name, read }, n) => {
      const cell = cells[n] ?? null;
      if (cell !== null) row[name] = read ? read(cell) : cell;
    });
    return row;
  }
  return {
    reader: statement.reader,
    all: (values) => statement.all(bindable(values)).map(toRow),
    run: (values) => statement.run(bindable(values)),
    *iterate(values) {
      for (const cells of statement.iterate(bindable(values))) yield toRow(cells);
    },
  };
}

/** Kysely assumes otherwise, and a crash would then part a migration from the note that it ran. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}
class Dialect extends SqliteDialect {
  override createAdapter = (): SqliteAdapter => new TransactionalDdlAdapter();
}

export function sqliteDialect(file: string): SqliteDialect {
  if (file !== ":memory:") closeSync(openSync(file, "a", 0o600));
  const connection = new Sqlite(file);
  for (const pragma of [
    "journal_mode = WAL",
    "synchronous = FULL",
    "foreign_keys = ON",
    "secure_delete = ON",
    // A many-row insert would otherwise spill its statement journal to a file.
    "temp_store = MEMORY",
    // A page that many commits change is copied to the database once in each checkpoint.
    "wal_autocheckpoint = 4000",
  ]) {
    connection.pragma(pragma);
  }
  const statements = new Map<string, SqliteStatement>();
  return new Dialect({
    database: {
      close: () => connection.close(),
      prepare(sql) {
        // SQLite rolls back by itself on a full disk; a second rollback would hide that error.
        if (sql === "rollback" && !connection.inTransaction)
          return adapt(connection.prepare("select 1"));
        const cached = statements.get(sql);
        if (cached) return cached;
        if (statements.size >= MAX_STATEMENTS) statements.clear();
        const statement = adapt(connection.prepare(sql));
        if (sql.length < MAX_CACHED_SQL) statements.set(sql, statement);
        return statement;
      },
    },
  });
}

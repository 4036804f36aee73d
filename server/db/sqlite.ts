import { closeSync, openSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { SqliteDialect, type SqliteStatement } from "kysely";

const MAX_STATEMENTS = 1000;
const MAX_CACHED_SQL = 8000;

type Cell = string | number;
// SQLite has neither type, so these columns are read back as PostgreSQL gives them.
const READERS: Record<string, (stored: Cell) => unknown> = {
  boolean: (stored) => stored === 1,
  json: (stored) => JSON.parse(String(stored)),
};
const bindable = (values: readonly unknown[]): unknown[] =>
  values.map((value) => (typeof value === "boolean" ? Number(value) : value));

function adapt(statement: Sqlite.Statement<unknown[], Record<string, unknown>>): SqliteStatement {
  const converted = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
    const read = READERS[type?.toLowerCase() ?? ""];
    return read ? [{ name, read }] : [];
  });
  const all = (values: readonly unknown[]) => {
    const rows = statement.all(bindable(values));
    for (const { name, read } of converted) {
      for (const row of rows) if (row[name] !== null) row[name] = read(row[name] as Cell);
    }
    return rows;
  };
  return {
    reader: statement.reader,
    all,
    run: (values) => statement.run(bindable(values)),
    iterate: (values) => all(values).values(),
  };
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
  ]) {
    connection.pragma(pragma);
  }
  const statements = new Map<string, SqliteStatement>();
  return new SqliteDialect({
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

import { statSync } from "node:fs";
import path from "node:path";
import { Kysely, sql } from "kysely";
import type { Settings } from "../settings";
import { groupCommit } from "./groupCommit";
import { postgresDialect } from "./postgres";
import type { AcademyDb, AcademyTables, AllTables } from "./schema";
import { academyScope } from "./scope";
import { sqliteDialect } from "./sqlite";

/** Sees every academy. Only sign-in, invites, the gateway's webhook and jobs may hold one. */
export type UnscopedDb = Kysely<AllTables>;

export interface Database {
  engine: "sqlite" | "postgres";
  unscoped: UnscopedDb;
  /** One transaction. Those with the same key take turns, across processes too. */
  exclusively<T>(key: string, work: (db: UnscopedDb) => Promise<T>): Promise<T>;
}

export const scopeTo = (db: UnscopedDb | AcademyDb, academyId: unknown): AcademyDb =>
  (db as Kysely<AcademyTables>).withoutPlugins().withPlugin(academyScope(academyId));

export const sqliteFile = (settings: Settings): string =>
  path.join(settings.DATA_DIR, "academy.db");

/** SQLite takes a file that was cut down to a byte or none for a new database. */
export const hasSqliteDatabase = (settings: Settings): boolean =>
  (statSync(sqliteFile(settings), { throwIfNoEntry: false })?.size ?? 0) > 1;

function openPostgres(url: string): Database {
  const unscoped = new Kysely<AllTables>({ dialect: postgresDialect(url) });
  return {
    engine: "postgres",
    unscoped,
    exclusively: (key, work) =>
      unscoped.transaction().execute(async (db) => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
        return work(db);
      }),
  };
}

function openSqlite(file: string): Database {
  const unscoped = new Kysely<AllTables>({ dialect: sqliteDialect(file) });
  // There is one connection, so all writes take turns, whatever their key.
  const inTurn = groupCommit(unscoped);
  return { engine: "sqlite", unscoped, exclusively: (_key, work) => inTurn(work) };
}

export const openDatabase = (settings: Settings, inMemory = false): Database =>
  settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openSqlite(inMemory ? ":memory:" : sqliteFile(settings));

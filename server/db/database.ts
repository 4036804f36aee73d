import path from "node:path";
import { CamelCasePlugin, Kysely, sql } from "kysely";
import type { Settings } from "../settings";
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

// Keys inside JSON columns are data and keep their spelling.
const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });

export const scopeTo = (db: UnscopedDb | AcademyDb, academyId: unknown): AcademyDb =>
  (db as Kysely<AcademyTables>)
    .withoutPlugins()
    .withPlugin(academyScope(academyId))
    .withPlugin(camelCase);

export const sqliteFile = (settings: Settings): string =>
  path.join(settings.DATA_DIR, "academy.db");

export function openDatabase(settings: Settings, inMemory = false): Database {
  const url = settings.DATABASE_URL;
  const unscoped = new Kysely<AllTables>({
    dialect: url
      ? postgresDialect(url)
      : sqliteDialect(inMemory ? ":memory:" : sqliteFile(settings)),
    plugins: [camelCase],
  });
  return {
    engine: url ? "postgres" : "sqlite",
    unscoped,
    exclusively: (key, work) =>
      unscoped.transaction().execute(async (db) => {
        // SQLite has one connection, so its transactions take turns already.
        if (url) await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
        return work(db);
      }),
  };
}

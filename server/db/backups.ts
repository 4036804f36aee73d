import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
} from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { toIso } from "@shared/rules/calendar";
import { SetupError } from "../errors";
import type { Settings } from "../settings";
import { hasSqliteDatabase, sqliteFile } from "./database";
import { isDamage } from "./failures";
import { MIGRATIONS } from "./migrations";

const KEPT_OF_EACH_KIND = 14;
type BackupKind = "daily" | "manual" | "before-migration" | "before-restore";

const folderOf = (settings: Settings): string => path.join(settings.DATA_DIR, "backups");

function filesOf(settings: Settings, kind: BackupKind): string[] {
  if (!existsSync(folderOf(settings))) return [];
  return readdirSync(folderOf(settings))
    .filter((name) => name.startsWith(kind))
    .sort()
    .map((name) => path.join(folderOf(settings), name));
}

const backupsOf = (settings: Settings, kind: BackupKind): string[] =>
  filesOf(settings, kind).filter((file) => file.endsWith(".db"));

const nameFor = (settings: Settings, kind: BackupKind | "damaged", now: number): string =>
  path.join(folderOf(settings), `${kind}-${toIso(now).slice(0, 19).replaceAll(":", "")}.db`);

const timeOf = (file: string): string => path.basename(file).replace(/^\D+/, "");

/** What a restore replaced was not wanted, so it comes last whatever its date. */
export function newestBackup(settings: Settings): string | undefined {
  const wanted = (["daily", "manual", "before-migration"] as const)
    .flatMap((kind) => backupsOf(settings, kind))
    .sort((a, b) => timeOf(a).localeCompare(timeOf(b)));
  return wanted.at(-1) ?? backupsOf(settings, "before-restore").at(-1);
}

/** What a copy that failed or was killed left behind would otherwise fill the disk. */
function dropUnfinished(settings: Settings, kind: BackupKind): void {
  for (const file of filesOf(settings, kind)) if (file.includes(".db.part")) rmSync(file);
}

/** SQLite copies damaged pages without noticing, and such copies would push out the good ones. */
function requireSound(file: string): void {
  const copy = new Sqlite(file);
  try {
    // Each page is read once, so a cache would only take memory from the server.
    copy.pragma("cache_size = 100");
    if (copy.pragma("quick_check(1)", { simple: true }) !== "ok")
      throw new Sqlite.SqliteError("database disk image is malformed", "SQLITE_CORRUPT");
  } finally {
    copy.close();
  }
}

/** Copies the live database, which may be in use, and drops the oldest copies of that kind. */
export async function backUp(settings: Settings, kind: BackupKind, now: number): Promise<string> {
  mkdirSync(folderOf(settings), { recursive: true, mode: 0o700 });
  dropUnfinished(settings, kind);
  const file = nameFor(settings, kind, now);
  const live = new Sqlite(sqliteFile(settings), { fileMustExist: true });
  try {
    // An open read holds one moment still, so the copy goes in short steps and never starts over.
    live.exec("begin; select 1 from sqlite_master");
    await live.backup(`${file}.part`);
    requireSound(`${file}.part`);
    renameSync(`${file}.part`, file);
  } finally {
    live.close();
    dropUnfinished(settings, kind);
  }
  const others = backupsOf(settings, kind).filter((other) => other !== file);
  for (const old of others.slice(0, -(KEPT_OF_EACH_KIND - 1))) rmSync(old);
  return file;
}

export async function backUpDaily(settings: Settings, now: number): Promise<void> {
  const today = toIso(now).slice(0, 10);
  if (!backupsOf(settings, "daily").some((file) => path.basename(file).includes(today)))
    await backUp(settings, "daily", now);
}

function requireReadable(file: string): void {
  try {
    accessSync(file, constants.R_OK);
  } catch (error) {
    const denied = (error as NodeJS.ErrnoException).code === "EACCES";
    const fault = denied ? "This user may not read" : "There is no file at";
    throw new SetupError(`${fault} ${path.resolve(file)}. Nothing was changed.`);
  }
}

function requireWhole(file: string): Sqlite.Database {
  try {
    const backup = new Sqlite(file, { fileMustExist: true });
    backup.prepare("select 1 from academies").get();
    const verdict = backup.pragma("integrity_check", { simple: true });
    if (verdict !== "ok") throw new Error(String(verdict));
    return backup;
  } catch (error) {
    throw new SetupError(
      `${file} is not a whole backup (${(error as Error).message}). Nothing was changed.`,
    );
  }
}

function openBackup(file: string): Sqlite.Database {
  requireReadable(file);
  const backup = requireWhole(file);
  const applied = backup.prepare<[], string>("select name from kysely_migration").pluck().all();
  if (applied.every((name) => name in MIGRATIONS)) return backup;
  backup.close();
  throw new SetupError(`${file} was written by a newer version. Nothing was changed.`);
}

/** A database too damaged to copy is moved, since that is just when a restore is needed. */
async function keepPresent(settings: Settings, now: number): Promise<void> {
  await backUp(settings, "before-restore", now).catch((error: Error & { code?: string }) => {
    if (!isDamage(error)) throw error;
    for (const suffix of ["", "-wal", "-shm"]) {
      const file = sqliteFile(settings) + suffix;
      if (existsSync(file)) renameSync(file, nameFor(settings, "damaged", now) + suffix);
    }
  });
}

/** A running server holds a shared lock on its file, so the exclusive one is then refused. */
export function requireServerStopped(settings: Settings): void {
  if (!existsSync(sqliteFile(settings))) return;
  const present = new Sqlite(sqliteFile(settings), { timeout: 0 });
  try {
    present.exec("pragma locking_mode = exclusive; begin exclusive; rollback");
  } catch (error) {
    // Any other failure is damage, which a restore is there to mend.
    if ((error as { code?: string }).code?.startsWith("SQLITE_BUSY"))
      throw new SetupError("The database is in use. Stop the server first. Nothing was changed.");
  } finally {
    present.close();
  }
}

/** Replaces the database with a backup, keeping what it replaces. */
export async function restore(settings: Settings, file: string, now: number): Promise<void> {
  const backup = openBackup(file);
  try {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    if (hasSqliteDatabase(settings)) await keepPresent(settings, now);
    await backup.backup(sqliteFile(settings));
  } finally {
    backup.close();
  }
}

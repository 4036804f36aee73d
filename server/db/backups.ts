import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { toIso } from "@shared/rules/calendar";
import { SetupError } from "../errors";
import type { Settings } from "../settings";
import { sqliteFile } from "./database";

const KEPT_OF_EACH_KIND = 14;
type BackupKind = "daily" | "manual" | "before-migration" | "before-restore";

const folderOf = (settings: Settings): string => path.join(settings.DATA_DIR, "backups");

function backupsOf(settings: Settings, kind: BackupKind): string[] {
  mkdirSync(folderOf(settings), { recursive: true, mode: 0o700 });
  return readdirSync(folderOf(settings))
    .filter((name) => name.startsWith(kind) && name.endsWith(".db"))
    .sort();
}

/** Copies the live database, which may be in use, and drops the oldest copies of that kind. */
export async function backUp(settings: Settings, kind: BackupKind, now: number): Promise<string> {
  const earlier = backupsOf(settings, kind);
  const file = path.join(
    folderOf(settings),
    `${kind}-${toIso(now).slice(0, 19).replaceAll(":", "")}.db`,
  );
  const live = new Sqlite(sqliteFile(settings), { fileMustExist: true });
  // One step, since a copy in several starts over at every write. Named only once it is whole.
  await live
    .backup(`${file}.part`, { progress: ({ totalPages }) => totalPages })
    .finally(() => live.close());
  renameSync(`${file}.part`, file);
  for (const name of earlier.slice(0, -(KEPT_OF_EACH_KIND - 1)))
    rmSync(path.join(folderOf(settings), name));
  return file;
}

export async function backUpDaily(settings: Settings, now: number): Promise<void> {
  const today = toIso(now).slice(0, 10);
  if (!backupsOf(settings, "daily").some((name) => name.includes(today)))
    await backUp(settings, "daily", now);
}

function openBackup(file: string): Sqlite.Database {
  try {
    const backup = new Sqlite(file, { fileMustExist: true });
    backup.prepare("select academyId from academies").get();
    const verdict = backup.pragma("integrity_check", { simple: true });
    if (verdict !== "ok") throw new Error(String(verdict));
    return backup;
  } catch (error) {
    throw new SetupError(
      `${file} is not a whole backup (${(error as Error).message}). Nothing was changed.`,
    );
  }
}

/** Replaces the database with a backup, keeping a copy of what it replaces. */
export async function restore(settings: Settings, file: string, now: number): Promise<void> {
  const backup = openBackup(file);
  if (existsSync(sqliteFile(settings))) await backUp(settings, "before-restore", now);
  await backup.backup(sqliteFile(settings)).finally(() => backup.close());
}

// Keeps the server and its commands from working on a database that is not the academy's own.
import { existsSync, realpathSync, writeFileSync } from "node:fs";
import path from "node:path";
import { SetupError } from "../errors";
import type { Settings } from "../settings";
import { newestBackup } from "./backups";
import { hasSqliteDatabase, sqliteFile } from "./database";

const moveMarker = ({ DATA_DIR }: Settings): string => path.resolve(DATA_DIR, "moved-to-postgres");

export function markMoved(settings: Settings): void {
  const text = "The records are in PostgreSQL. While this file is here, academy.db is not used.\n";
  writeFileSync(moveMarker(settings), text, { flush: true });
}

export function refuseMoved(settings: Settings): void {
  if (!existsSync(moveMarker(settings))) return;
  throw new SetupError(
    `The records in ${path.resolve(settings.DATA_DIR)} were moved to PostgreSQL. To go on, start the server with that DATABASE_URL.\n` +
      `To go back to SQLite, without anything recorded since the move, delete ${moveMarker(settings)}.`,
  );
}

export function howToRestore(settings: Settings): string {
  const newest = newestBackup(settings);
  const command = `DATA_DIR="${path.resolve(settings.DATA_DIR)}" swim-academy restore`;
  return newest
    ? `To restore the newest backup:\n  ${command} "${path.resolve(newest)}"`
    : `To restore a backup:\n  ${command} FILE`;
}

/** A new, empty database would be backed up daily until it had pushed out every good copy. */
export function refuseLost(settings: Settings): void {
  if (hasSqliteDatabase(settings) || !newestBackup(settings)) return;
  throw new SetupError(
    `${path.resolve(sqliteFile(settings))} is missing or empty. ${howToRestore(settings)}\n` +
      "To start with no records instead, use another DATA_DIR.",
  );
}

/** The default folder depends on where the command is typed, so it may not be the server's. */
export function refuseDoubtfulDefault(settings: Settings, backup: string): void {
  const source = { ...settings, DATA_DIR: path.resolve(backup, "../..") };
  const isUsed = (place: Settings) => hasSqliteDatabase(place) || newestBackup(place);
  const isAnothers = () =>
    isUsed(source) && realpathSync(source.DATA_DIR) !== realpathSync(settings.DATA_DIR);
  if (isUsed(settings) && !isAnothers()) return;
  throw new SetupError(
    `DATA_DIR is not set, and ${path.resolve(settings.DATA_DIR)} may not be the server's folder. Set DATA_DIR to the folder to restore into. Nothing was changed.`,
  );
}

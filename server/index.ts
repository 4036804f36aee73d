import { existsSync } from "node:fs";
import { backUp, restore } from "./db/backups";
import { copyToPostgres } from "./db/copy";
import { sqliteFile } from "./db/database";
import { SetupError } from "./errors";
import { openPlatform } from "./platform";
import { exitWith, serve } from "./serve";
import { prepareDataDir, readSettings, type Settings } from "./settings";

const USAGE = `Usage: swim-academy [command]

  serve              Serve the app and the API (the default)
  backup             Copy the SQLite database into DATA_DIR/backups
  restore FILE       Replace the SQLite database with a backup; stop the server first
  move-to-postgres   Copy the SQLite database into the empty one at DATABASE_URL`;

function requireSqliteFile(settings: Settings): void {
  if (!existsSync(sqliteFile(settings)))
    throw new SetupError(`There is no database in ${settings.DATA_DIR}. Set DATA_DIR.`);
}

async function moveToPostgres(settings: Settings): Promise<void> {
  if (!settings.DATABASE_URL)
    throw new SetupError("Set DATABASE_URL to the PostgreSQL database to fill.");
  requireSqliteFile(settings);
  const { database: from } = await openPlatform({ ...settings, DATABASE_URL: undefined });
  const { database: to } = await openPlatform(settings);
  console.log(`Copied ${await copyToPostgres(from, to)} rows. Keep DATABASE_URL set from now on.`);
  await Promise.all([from.unscoped.destroy(), to.unscoped.destroy()]);
}

async function main([command = "serve", file]: string[]): Promise<void> {
  if (command === "--help") return console.log(USAGE);
  // Whatever this process writes is for its owner's eyes only.
  process.umask(0o077);
  const settings = readSettings(process.env);
  if (command === "serve") return serve(await openPlatform(settings));
  if (command === "move-to-postgres") return moveToPostgres(settings);
  if (settings.DATABASE_URL && ["backup", "restore"].includes(command)) {
    throw new SetupError("With DATABASE_URL set, use PostgreSQL's pg_dump and pg_restore.");
  }
  if (command === "backup") {
    requireSqliteFile(settings);
    return console.log(await backUp(settings, "manual", Date.now()));
  }
  if (command !== "restore" || !file) throw new SetupError(USAGE);
  prepareDataDir(settings);
  await restore(settings, file, Date.now());
  console.log("Restored.");
}

main(process.argv.slice(2)).catch(exitWith);

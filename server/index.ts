import path from "node:path";
import { version } from "../package.json";
import { backUp, requireServerStopped, restore } from "./db/backups";
import { copyToPostgres } from "./db/copy";
import { hasSqliteDatabase, sqliteFile } from "./db/database";
import {
  howToRestore,
  markMoved,
  refuseDoubtfulDefault,
  refuseLost,
  refuseMoved,
} from "./db/dataFolder";
import { isDamage } from "./db/failures";
import { SetupError } from "./errors";
import { openPlatform } from "./platform";
import { exitWith, serve } from "./serve";
import { readSettings, type Settings } from "./settings";

const HELP = `Usage: swim-academy [command]

  serve              Serve the app and the API (the default)
  backup             Copy the SQLite database into DATA_DIR/backups and print the path
  restore FILE       Replace the database in DATA_DIR with a backup; stop the server first
  move-to-postgres   Copy the SQLite database into the empty one at DATABASE_URL; likewise
  --help, --version

Settings are environment variables:

  DATA_DIR           The database, its backups and the secret (./data)
  HOST, PORT         Where to listen (127.0.0.1, 5000)
  SMTP_URL           The mail server; without one, sign-in codes are printed here
  MAIL_FROM          The sender of that mail
  TRUST_PROXY        The number of proxies in front (0)
  DATABASE_URL       PostgreSQL instead of SQLite
  APP_SECRET         Instead of the secret in DATA_DIR
  LOG_LEVEL          debug, info, warn, error or silent (info)

Exit codes: 0 done, 1 failed, 2 not a valid command.
Manual: ${path.resolve(__dirname, "../docs/running.md")}`;

function requireSqliteFile(settings: Settings): void {
  refuseMoved(settings);
  refuseLost(settings);
  if (!hasSqliteDatabase(settings))
    throw new SetupError(
      `There is no database in ${path.resolve(settings.DATA_DIR)}. Set DATA_DIR.`,
    );
}

function refusePostgres({ DATABASE_URL }: Settings): void {
  if (DATABASE_URL)
    throw new SetupError("With DATABASE_URL set, use PostgreSQL's pg_dump and pg_restore.");
}

async function backUpNow(settings: Settings): Promise<void> {
  refusePostgres(settings);
  requireSqliteFile(settings);
  console.log(await backUp(settings, "manual", Date.now()));
}

async function restoreFrom(settings: Settings, file: string): Promise<void> {
  refusePostgres(settings);
  if (!process.env.DATA_DIR) refuseDoubtfulDefault(settings, file);
  refuseMoved(settings);
  requireServerStopped(settings);
  await restore(settings, file, Date.now());
  console.log(`Restored into ${path.resolve(settings.DATA_DIR)}.`);
}

async function moveToPostgres(settings: Settings): Promise<void> {
  if (!settings.DATABASE_URL)
    throw new SetupError("Set DATABASE_URL to the PostgreSQL database to fill.");
  requireSqliteFile(settings);
  requireServerStopped(settings);
  const { database: from } = await openPlatform({ ...settings, DATABASE_URL: undefined });
  const { database: to } = await openPlatform(settings);
  const rows = await copyToPostgres(from, to);
  markMoved(settings);
  console.log(`Copied ${rows} rows. Keep DATABASE_URL set from now on.`);
  await Promise.all([from.unscoped.destroy(), to.unscoped.destroy()]);
}

type Command = (settings: Settings) => Promise<void>;

function commandFor([name = "serve", file, ...extra]: string[]): Command | undefined {
  if (name === "restore" && file && !extra.length) return (settings) => restoreFrom(settings, file);
  if (file !== undefined) return undefined;
  if (name === "serve") return async (settings) => serve(await openPlatform(settings));
  if (name === "backup") return backUpNow;
  return name === "move-to-postgres" ? moveToPostgres : undefined;
}

/** An error with a code comes from the disk or a database, so it points at a setting, not a bug. */
function explain(error: NodeJS.ErrnoException, settings: Settings): never {
  if (!error.code) throw error;
  if (isDamage(error))
    throw new SetupError(
      `${path.resolve(sqliteFile(settings))} is damaged (${error.message}). ${howToRestore(settings)}`,
    );
  const { DATA_DIR, DATABASE_URL } = settings;
  const places = `DATA_DIR (${path.resolve(DATA_DIR)})${DATABASE_URL ? " and DATABASE_URL" : ""}`;
  throw new SetupError(`Cannot use the database: ${error.message || error.code}. Check ${places}.`);
}

async function main(args: string[]): Promise<void> {
  if (args.some((arg) => ["--help", "-h", "help"].includes(arg))) return console.log(HELP);
  if (args[0] === "--version") return console.log(version);
  const command = commandFor(args);
  if (!command) {
    process.exitCode = 2;
    return console.error(`Not a valid command: ${args.join(" ")}\n\n${HELP}`);
  }
  // Whatever this process writes is for its owner's eyes only.
  process.umask(0o077);
  const settings = readSettings(process.env);
  await command(settings).catch((error) => explain(error, settings));
}

main(process.argv.slice(2)).catch(exitWith);

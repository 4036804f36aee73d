import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Sqlite from "better-sqlite3";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { DAY_MS } from "@shared/rules/calendar";
import { backUp, backUpDaily, restore } from "../db/backups";
import { copyToPostgres } from "../db/copy";
import { sqliteFile } from "../db/database";
import { MIGRATIONS } from "../db/migrations";
import { seedDemo } from "../demo/seed";
import { startJobs } from "../jobs/runner";
import { openPlatform } from "../platform";
import { readSettings } from "../settings";
import { freshDatabaseUrl, startServer } from "./harness";

const server = await startServer({ inMemory: false, env: { DATABASE_URL: "" } });
const { settings, database, clock } = server.platform;
const demo = await seedDemo(server.platform, { swimmers: 24, batches: 2, days: 60 });
const admin = await server.signIn(demo.admin.email);
const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } }).png();
await admin.upload("/media", await photo.toBuffer());
const tables = (await database.unscoped.introspection.getTables()).map(({ name }) => name);

async function everyRow({ unscoped }) {
  const rows = [];
  for (const table of tables) {
    for (const row of await unscoped.selectFrom(table).selectAll().execute())
      rows.push(JSON.stringify([table, row]));
  }
  return rows.sort();
}
const original = await everyRow(database);
const backup = await backUp(settings, "manual", clock());

function emptyFolder(env = {}) {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), "swim-test-"));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  return readSettings({ DATA_DIR, LOG_LEVEL: "silent", ...env });
}
async function restored(file = backup) {
  const place = emptyFolder();
  await restore(place, file, clock());
  return place;
}
async function opened(place, work) {
  const platform = await openPlatform(place, { clock });
  return work(platform).finally(() => platform.database.unscoped.destroy());
}
const rowsIn = (place) => opened(place, (platform) => everyRow(platform.database));
function change(file, statements) {
  new Sqlite(file).exec(statements).close();
}
function backupsIn({ DATA_DIR }, kind) {
  const folder = path.join(DATA_DIR, "backups");
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names.filter((name) => name.startsWith(kind)).map((name) => path.join(folder, name));
}
function withMigration(apply) {
  const remove = () => void delete MIGRATIONS["9999-later"];
  MIGRATIONS["9999-later"] = apply;
  onTestFinished(remove);
  return remove;
}
/** As a failing disk would. The database still opens, and most of it still reads. */
function spoilOnePage(file) {
  const db = new Sqlite(file);
  const page = db.prepare("select rootpage from sqlite_master where name = 'goals'").pluck().get();
  const size = db.pragma("page_size", { simple: true });
  db.close();
  writeFileSync(file, readFileSync(file).fill(0, (page - 1) * size, page * size));
}
const eraseGoals = ({ db }) => db.deleteFrom("goals").execute();

test("a restore gives back every row, and keeps what it replaced", async () => {
  const place = await restored();
  expect(await rowsIn(place)).toEqual(original);

  change(sqliteFile(place), "delete from goals; update swimmers set name = 'Changed'");
  const changed = await rowsIn(place);
  await restore(place, backup, clock());
  expect(await rowsIn(place)).toEqual(original);
  expect(await rowsIn(await restored(backupsIn(place, "before-restore")[0]))).toEqual(changed);
});

test.each([
  ["overwritten", (file) => writeFileSync(file, "x".repeat(10_000))],
  ["cut short", (file) => truncateSync(file, 10_000)],
  ["spoilt in one page", spoilOnePage],
])("a database that was %s can be restored over, and is no backup itself", async (_, damage) => {
  const place = await restored();
  damage(sqliteFile(place));
  const damaged = readFileSync(sqliteFile(place));
  await restore(place, backup, clock());
  const [kept] = backupsIn(place, "damaged");
  expect(readFileSync(kept).equals(damaged)).toBe(true);

  await expect(restore(place, kept, clock())).rejects.toThrow("Nothing was changed");
  expect(await rowsIn(place)).toEqual(original);
});

test("a backup made while writes go on holds one moment", async () => {
  const place = await restored();
  const live = new Sqlite(sqliteFile(place));
  let writes = 0;
  let file;
  const copying = backUp(place, "manual", clock()).then((name) => (file = name));
  while (!file) {
    live.exec(`update swimmers set name = 'Name ${++writes}'; delete from goals`);
    await new Promise(setImmediate);
  }
  await copying;
  live.close();
  expect(writes).toBeGreaterThan(2);
  expect(await rowsIn(await restored(file))).toEqual(original);
});

test("the server backs itself up once a day, keeps fourteen and drops half-made copies", async () => {
  const place = await restored();
  await opened(place, (platform) => startJobs(platform)());
  const [first] = backupsIn(place, "daily");
  expect(await rowsIn(await restored(first))).toEqual(await rowsIn(place));

  const manual = await backUp(place, "manual", clock());
  writeFileSync(`${first}.part`, "The power went.");
  for (let n = 0; n < 32; n += 1) await backUpDaily(place, clock() + (n * DAY_MS) / 2);
  const days = backupsIn(place, "daily").map((file) => /daily-2026-06-(\d\d)/.exec(file)[1]);
  expect(days.map(Number)).toEqual(Array.from({ length: 14 }, (_, n) => n + 4));
  expect(backupsIn(place, "manual")).toEqual([manual]);
});

test("copies of a damaged database never push out a good backup", async () => {
  const place = await restored();
  const good = await backUp(place, "daily", clock());
  spoilOnePage(sqliteFile(place));
  await expect(backUpDaily(place, clock() + DAY_MS)).rejects.toMatchObject({
    code: "SQLITE_CORRUPT",
  });
  expect(backupsIn(place, "daily")).toEqual([good]);
});

test("a migration is preceded by one backup, which the older version can restore", async () => {
  const place = await restored();
  await rowsIn(place);
  expect(backupsIn(place, "before-migration")).toEqual([]);

  const downgrade = withMigration(eraseGoals);
  const upgraded = await rowsIn(place);
  expect(upgraded.length).toBeLessThan(original.length);
  await rowsIn(place);
  const before = backupsIn(place, "before-migration");
  expect(before).toHaveLength(1);

  downgrade();
  await restore(place, before[0], clock());
  expect(await rowsIn(place)).toEqual(original);
});

test.each([
  [
    "fails half way",
    (schema) => eraseGoals(schema).then(() => Promise.reject(new Error("The power went."))),
    "",
  ],
  [
    "cannot be noted as done",
    eraseGoals,
    "create trigger cut before insert on kysely_migration begin select raise(abort, 'The power went.'); end",
  ],
])("a migration that %s changes nothing", async (_, apply, trap) => {
  const place = await restored();
  change(sqliteFile(place), trap);
  const downgrade = withMigration(apply);
  await expect(rowsIn(place)).rejects.toThrow("The power went.");
  downgrade();
  expect(await rowsIn(place)).toEqual(original);
});

test("old code refuses a newer database, and a newer backup", async () => {
  const newer = emptyFolder({ DATABASE_URL: await freshDatabaseUrl() });
  const place = await restored();
  const downgrade = withMigration(eraseGoals);
  await rowsIn(newer);
  await rowsIn(place);
  const newerBackup = await backUp(place, "manual", clock());
  downgrade();

  await expect(rowsIn(newer)).rejects.toThrow("newer version");
  const older = await restored();
  await expect(restore(older, newerBackup, clock())).rejects.toThrow("newer version");
  expect(await rowsIn(older)).toEqual(original);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "the move to PostgreSQL keeps every row, is all or nothing, and fills only an empty database",
  async () => {
    const target = emptyFolder({ DATABASE_URL: await freshDatabaseUrl() });
    const move = (source) =>
      opened(source, (from) => opened(target, (to) => copyToPostgres(from.database, to.database)));

    const spoilt = await restored();
    change(sqliteFile(spoilt), "update tickets set issue = char(0)");
    await expect(move(spoilt)).rejects.toThrow("0x00");
    expect(await rowsIn(target)).toEqual([]);

    const source = await restored();
    expect(await move(source)).toBe(original.length);
    expect(await rowsIn(target)).toEqual(original);
    await expect(move(source)).rejects.toThrow("already holds an academy");
  },
);

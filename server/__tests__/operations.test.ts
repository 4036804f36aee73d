import { mkdtempSync, readdirSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { DAY_MS } from "@shared/rules/calendar";
import { backUp, backUpDaily, restore } from "../db/backups";
import { copyToPostgres } from "../db/copy";
import { seedDemo } from "../demo/seed";
import { claimRound } from "../jobs/runner";
import { openPlatform } from "../platform";
import { readSettings } from "../settings";
import { freshDatabaseUrl, startServer } from "./harness";

const server = await startServer({ inMemory: false, env: { DATABASE_URL: "" } });
const { settings, database } = server.platform;
const demo = await seedDemo(server.platform, { swimmers: 6, batches: 2, days: 21 });
const tables = (await database.unscoped.introspection.getTables()).map(({ name }) => name);
const elsewhere = (env = {}) =>
  readSettings({ DATA_DIR: mkdtempSync(path.join(tmpdir(), "swim-test-")), ...env });

async function everyRow({ unscoped }) {
  const rows = [];
  for (const table of tables) {
    for (const row of await unscoped.selectFrom(table).selectAll().execute())
      rows.push(JSON.stringify([table, row]));
  }
  return rows.sort();
}

test("a restore gives back every row, and a file that is no backup changes nothing", async () => {
  const fresh = elsewhere();
  await restore(fresh, await backUp(settings, "manual", Date.now()), Date.now());
  const junk = path.join(fresh.DATA_DIR, "junk.db");
  writeFileSync(junk, "not a database");
  await expect(restore(fresh, junk, Date.now())).rejects.toThrow("Nothing was changed");
  expect(await everyRow((await openPlatform(fresh)).database)).toEqual(await everyRow(database));
});

test("daily backups are made once a day, and fourteen are kept", async () => {
  for (let n = 0; n < 32; n += 1)
    await backUpDaily(settings, server.platform.clock() + (n * DAY_MS) / 2);
  const daily = readdirSync(path.join(settings.DATA_DIR, "backups")).filter((name) =>
    name.startsWith("daily"),
  );
  expect(daily).toHaveLength(14);
  expect(daily[0]).toContain("2026-06-04");
});

test("old code refuses a newer database", async () => {
  const newer = elsewhere();
  const { database: opened } = await openPlatform(newer);
  await sql`insert into kysely_migration values ('9999-later', '2999-01-01')`.execute(
    opened.unscoped,
  );
  await expect(openPlatform(newer)).rejects.toThrow("newer version");
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "the move to PostgreSQL keeps every row, and one of two servers runs the jobs",
  async () => {
    const shared = elsewhere({ DATABASE_URL: await freshDatabaseUrl() });
    const { clock } = server.platform;
    const both = [await openPlatform(shared, { clock }), await openPlatform(shared, { clock })];
    await copyToPostgres(database, both[0].database);
    expect(await everyRow(both[1].database)).toEqual(await everyRow(database));
    expect((await Promise.all(both.map(claimRound))).sort()).toEqual([false, true]);
  },
);

test("a full disk gives a clear error and saves nothing", async () => {
  const admin = await server.signIn(demo.admin.email);
  await sql`pragma max_page_count = 1`.execute(database.unscoped);
  const rename = (n) =>
    admin.send(
      "PATCH",
      "/me",
      { name: `Name ${n}` },
      { "Idempotency-Key": String(n).padEnd(200, "k") },
    );
  let saved = 0;
  let answer;
  while (saved < 5000 && (answer = await rename(saved + 1)).ok) saved += 1;
  expect(answer.body.error.code).toBe("disk_full");
  const { name } = (await admin.get("/members")).items.find(({ uid }) => uid === admin.uid);
  expect(name).toBe(saved ? `Name ${saved}` : demo.admin.name);
});

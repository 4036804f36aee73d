import { spawnSync } from "node:child_process";
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { afterAll, expect, test } from "vitest";
import { DAY_MS } from "@shared/rules/calendar";
import { backUp } from "../db/backups";
import { sqliteFile } from "../db/database";
import { openPlatform } from "../platform";
import { readSettings } from "../settings";
import { freshDatabaseUrl } from "./harness";

const folder = realpathSync(mkdtempSync(path.join(tmpdir(), "swim-command-")));
const absent = path.join(folder, "absent");
afterAll(() => rmSync(folder, { recursive: true }));

const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;
const run = (args, DATA_DIR = absent, { cwd = folder, ...more } = {}) =>
  spawnSync(process.execPath, ["--import", tsx, path.resolve("server/index.ts"), ...args], {
    cwd,
    env: { DATA_DIR, PORT: "0", TSX_TSCONFIG_PATH: path.resolve("tsconfig.json"), ...more },
    encoding: "utf8",
    timeout: 100_000,
  });
const refusal = (words) => ({ status: 1, stderr: expect.stringContaining(words) });
const startAndStop = async (settings) => (await openPlatform(settings)).database.unscoped.destroy();

/** A stopped server's folder, which is the default one for a command typed in `cwd`. */
async function usedFolder() {
  const cwd = mkdtempSync(path.join(folder, "home-"));
  const settings = readSettings({ DATA_DIR: path.join(cwd, "data") });
  await startAndStop(settings);
  return {
    cwd,
    settings,
    DATA_DIR: settings.DATA_DIR,
    backup: await backUp(settings, "daily", 2 * DAY_MS),
  };
}

test("help names every setting and touches nothing", () => {
  const { status, stdout } = run(["restore", "--help"]);
  expect(status).toBe(0);
  const optional = ["DATABASE_URL", "APP_SECRET", "SMTP_URL"];
  for (const setting of [...Object.keys(readSettings({})), ...optional])
    expect(stdout).toContain(setting);
  expect(existsSync(absent)).toBe(false);
});

test.each(["bakup", "restore", "backup elsewhere.db"])("`%s` exits 2 with the usage", (line) => {
  const { status, stderr } = run(line.split(" "));
  expect(status).toBe(2);
  expect(stderr).toContain(`Not a valid command: ${line}\n\nUsage:`);
});

test("a backup of nothing names the folder that it looked in", () => {
  expect(run(["backup"])).toMatchObject({
    status: 1,
    stderr: `There is no database in ${absent}. Set DATA_DIR.\n`,
  });
});

test("a data folder that cannot be used gets one line that names the setting", () => {
  const file = path.join(folder, "no-folder");
  writeFileSync(file, "");
  const { status, stderr } = run([], file);
  expect(status).toBe(1);
  expect(stderr.trim().split("\n")).toEqual([expect.stringContaining(`Check DATA_DIR (${file}).`)]);
});

test.each([
  ["deleted", rmSync, "is missing or empty"],
  ["emptied", (file) => writeFileSync(file, "\n"), "is missing or empty"],
  ["overwritten", (file) => writeFileSync(file, "This is some other file."), "is damaged"],
])("a database that was %s points to the newest backup, which mends it", async (_, lose, fault) => {
  const { settings, DATA_DIR, backup } = await usedFolder();
  await backUp(settings, "manual", DAY_MS);
  await backUp(settings, "before-restore", 3 * DAY_MS);
  lose(sqliteFile(settings));
  for (const command of ["serve", "backup"]) {
    const answer = run([command], DATA_DIR);
    expect(answer).toMatchObject(refusal(`${sqliteFile(settings)} ${fault}`));
    expect(answer.stderr).toContain(`DATA_DIR="${DATA_DIR}" swim-academy restore "${backup}"`);
  }
  expect(run(["restore", backup], DATA_DIR).status).toBe(0);
  await expect(startAndStop(settings)).resolves.toBeUndefined();
});

test("a mistyped backup path is called that, and makes no folder", () => {
  expect(run(["restore", "dialy.db"])).toMatchObject({
    status: 1,
    stderr: `There is no file at ${path.join(folder, "dialy.db")}. Nothing was changed.\n`,
  });
  expect(existsSync(absent)).toBe(false);
});

test("a restore makes a new data folder only where DATA_DIR says", async () => {
  const { backup } = await usedFolder();
  const cwd = mkdtempSync(path.join(folder, "new-machine-"));
  copyFileSync(backup, path.join(cwd, "saved.db"));
  expect(run(["restore", "saved.db"], "", { cwd })).toMatchObject(refusal("Set DATA_DIR"));
  expect(readdirSync(cwd)).toEqual(["saved.db"]);
  expect(run(["restore", "saved.db"], "data", { cwd }).stdout).toBe(
    `Restored into ${path.join(cwd, "data")}.\n`,
  );
});

test("without DATA_DIR, ./data takes its own backup but not another folder's", async () => {
  const { cwd, backup } = await usedFolder();
  const service = await usedFolder();
  expect(run(["restore", service.backup], "", { cwd })).toMatchObject(refusal("Set DATA_DIR"));
  expect(run(["restore", backup], "", { cwd }).status).toBe(0);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "after the move to PostgreSQL nothing uses the old file, until its marker is deleted",
  async () => {
    const { settings, DATA_DIR, backup } = await usedFolder();
    const move = (DATABASE_URL) => run(["move-to-postgres"], DATA_DIR, { DATABASE_URL });
    const marker = path.join(DATA_DIR, "moved-to-postgres");
    expect(move(`postgres:///unused?host=${absent}`).status).toBe(1);
    expect(existsSync(marker)).toBe(false);

    const DATABASE_URL = await freshDatabaseUrl();
    expect(move(DATABASE_URL).status).toBe(0);
    for (const args of [["serve"], ["backup"], ["restore", backup]])
      expect(run(args, DATA_DIR)).toMatchObject(refusal(`delete ${marker}`));
    expect(move(await freshDatabaseUrl())).toMatchObject(refusal(`delete ${marker}`));
    await expect(startAndStop({ ...settings, DATABASE_URL })).resolves.toBeUndefined();

    rmSync(marker);
    await expect(startAndStop(settings)).resolves.toBeUndefined();
  },
);

test("a restore and a move wait until the server has stopped", async () => {
  const DATA_DIR = path.join(folder, "live");
  const { database } = await openPlatform(readSettings({ DATA_DIR }));
  const backup = run(["backup"], DATA_DIR).stdout.trim();
  const refused = refusal("Stop the server first");
  expect(run(["restore", backup], DATA_DIR)).toMatchObject(refused);
  const DATABASE_URL = `postgres:///unused?host=${absent}`;
  expect(run(["move-to-postgres"], DATA_DIR, { DATABASE_URL })).toMatchObject(refused);

  await database.unscoped.destroy();
  expect(run(["restore", backup], DATA_DIR).status).toBe(0);
  writeFileSync(path.join(DATA_DIR, "academy.db"), "This is some other file.");
  expect(run(["restore", backup], DATA_DIR).status).toBe(0);
});

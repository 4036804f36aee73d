import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { openPlatform } from "../platform";
import { readSettings } from "../settings";

const folder = mkdtempSync(path.join(tmpdir(), "swim-command-"));
const absent = path.join(folder, "absent");
afterAll(() => rmSync(folder, { recursive: true }));

const run = (args, DATA_DIR = absent, more = {}) =>
  spawnSync(process.execPath, ["--import", "tsx", "server/index.ts", ...args], {
    env: { DATA_DIR, PORT: "0", ...more },
    encoding: "utf8",
    timeout: 100_000,
  });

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

test("a damaged database gets one line that names the setting", () => {
  writeFileSync(path.join(folder, "academy.db"), "This is some other file.");
  expect(run([], folder)).toMatchObject({
    status: 1,
    stderr: `Cannot use the database: file is not a database. Check DATA_DIR (${folder}).\n`,
  });
});

test("a restore and a move wait until the server has stopped", async () => {
  const DATA_DIR = path.join(folder, "live");
  const { database } = await openPlatform(readSettings({ DATA_DIR }));
  const backup = run(["backup"], DATA_DIR).stdout.trim();
  const refused = { status: 1, stderr: expect.stringContaining("Stop the server first") };
  expect(run(["restore", backup], DATA_DIR)).toMatchObject(refused);
  const DATABASE_URL = `postgres:///unused?host=${absent}`;
  expect(run(["move-to-postgres"], DATA_DIR, { DATABASE_URL })).toMatchObject(refused);

  await database.unscoped.destroy();
  expect(run(["restore", backup], DATA_DIR).status).toBe(0);
  writeFileSync(path.join(DATA_DIR, "academy.db"), "This is some other file.");
  expect(run(["restore", backup], DATA_DIR).status).toBe(0);
});

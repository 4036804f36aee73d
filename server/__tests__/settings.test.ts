import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, afterEach, expect, test } from "vitest";
import { prepareDataDir, readSettings } from "../settings";

const DATA_DIR = mkdtempSync(path.join(tmpdir(), "swim-settings-"));
const secretFile = path.join(DATA_DIR, "secret");
const secretWith = (env = {}) => prepareDataDir(readSettings({ DATA_DIR, ...env }));
afterEach(() => rmSync(secretFile, { force: true }));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

test("a bad setting is named", () => {
  expect(() => readSettings({ PORT: "http" })).toThrow("PORT: must be a port number");
});

test.each(["#", "/", "?"])("a mail password with a bare %s is told to be encoded", (sign) => {
  const read = (password) => readSettings({ SMTP_URL: `smtps://swim:${password}@example.com` });
  expect(() => read(`pass${sign}word`)).toThrow(
    /^SMTP_URL: .*Percent-encode the user and password/,
  );
  expect(() => read(encodeURIComponent(`pass${sign}word`))).not.toThrow();
});

test("a newline after the secret does not change it", () => {
  const secret = secretWith();
  writeFileSync(secretFile, `${secret}\r\n`);
  expect(secretWith()).toBe(secret);
  expect(secretWith({ APP_SECRET: `${secret}\n` })).toBe(secret);
});

test.each(["", "too short", "\n".repeat(20)])("a secret file holding %j is refused", (text) => {
  writeFileSync(secretFile, text);
  expect(secretWith).toThrow(`The secret in ${secretFile} is shorter than 16 characters`);
});

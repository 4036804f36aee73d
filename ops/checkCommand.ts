import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import { installedBrowser } from "../e2e/browser";

const email = "admin@example.com";
const ACADEMY = { name: "Blue Fins", city: "Pune", adminName: "Meera Nair" };
// None of the shell's settings, so that no real database or mail server is reached.
const env = { NODE_ENV: "production", PATH: process.env.PATH, PORT: "0" } as const;

function lastCode(cwd: string): string {
  const mail = readFileSync(path.join(cwd, "data/outbox.jsonl"), "utf8").trim().split("\n");
  return /\d{6}/.exec(mail.at(-1) ?? "")?.[0] ?? "";
}

async function createAcademy(url: string, cwd: string): Promise<void> {
  async function post(route: string, body: object, token = ""): Promise<{ accessToken?: string }> {
    const answer = await fetch(url + route, {
      method: "POST",
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    assert(answer.ok, `${route} answered ${answer.status}`);
    return answer.json();
  }
  await post("/auth/otp/request", { email });
  const { accessToken } = await post("/auth/otp/verify", { email, code: lastCode(cwd) });
  await post("/academies", ACADEMY, accessToken);
}

async function signInToDashboard(page: Page, cwd: string): Promise<void> {
  await page.getByLabel("Email").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Six-digit code").waitFor();
  await page.getByLabel("Six-digit code").fill(lastCode(cwd));
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByText(ACADEMY.name).waitFor();
}

async function openApp(url: string, cwd: string): Promise<void> {
  // A profile on disk, since Chromium adds no app to a home screen from a private window.
  const browser = await chromium.launchPersistentContext(path.join(cwd, "profile"), {
    executablePath: installedBrowser,
    channel: "chromium",
  });
  try {
    const page = await browser.newPage();
    await page.goto(url);
    await signInToDashboard(page, cwd);
    const devtools = await browser.newCDPSession(page);
    const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
    assert.deepEqual(installabilityErrors, []);
  } finally {
    await browser.close();
  }
}

/** Serves from an empty folder, loses its data, restores the backup and signs in to the app. */
export async function checkCommand(command: string, cwd: string): Promise<void> {
  const run = (...args: string[]) =>
    String(execFileSync(command, args, { cwd, env: { ...env, DATA_DIR: "data" } })).trim();

  async function whileServing(visit: (url: string) => Promise<void>): Promise<void> {
    const server = spawn(command, { cwd, env, stdio: ["ignore", "pipe", "inherit"] });
    const exited = once(server, "exit");
    const [printed] = await Promise.race([once(server.stdout, "data"), exited]);
    const url = /http\S+/.exec(String(printed))?.[0];
    assert(url, "The server did not start");
    await visit(url).finally(() => server.kill());
    assert.deepEqual(await exited, [0, null]);
  }

  const saved = path.join(cwd, "saved.db");
  await whileServing(async (url) => {
    await createAcademy(url, cwd);
    renameSync(path.resolve(cwd, run("backup")), saved);
  });
  rmSync(path.join(cwd, "data"), { recursive: true });
  run("restore", saved);
  await whileServing((url) => openApp(url, cwd));
}

// Installs the project outside the checkout, as its users would, and runs the installed command.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { version as sqliteVersion } from "better-sqlite3/package.json";
import { name, version } from "../package.json";
import { checkCommand } from "./checkCommand";

const ROOT = path.resolve(__dirname, "..");
const GIT_URL = `git+${pathToFileURL(ROOT)}`;
const scratch = mkdtempSync(path.join(tmpdir(), "swim-package-"));

function npm(cwd: string, ...args: string[]): void {
  // npx puts the checkout's tools on the path, where an install must not find them.
  const PATH = process.env.PATH?.split(path.delimiter)
    .filter((folder: string) => !folder.startsWith(ROOT))
    .join(path.delimiter);
  const env = { ...process.env, PATH, npm_config_better_sqlite3_local_prebuilds: scratch };
  execFileSync("npm", [...args, "--no-audit", "--no-fund", "--loglevel=error"], {
    cwd,
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Offers the checkout's SQLite binary to each install, which may otherwise compile for minutes. */
function shareSqliteBinary(): void {
  const target = `node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  const archive = path.join(scratch, `better-sqlite3-v${sqliteVersion}-${target}.tar.gz`);
  execFileSync("tar", ["-czf", archive, "build/Release/better_sqlite3.node"], {
    cwd: path.join(ROOT, "node_modules/better-sqlite3"),
  });
}

/** Each installs into a folder and gives the command's path there. A git URL installs HEAD. */
const INSTALLS: Record<string, (folder: string) => string> = {
  pack(folder) {
    npm(ROOT, "pack", "--pack-destination", folder);
    npm(folder, "install", "--global", "--prefix", folder, `./${name}-${version}.tgz`);
    return "bin";
  },
  git(folder) {
    npm(folder, "install", "--prefix", folder, GIT_URL);
    return "node_modules/.bin";
  },
  "git-global"(folder) {
    npm(folder, "install", "--global", "--install-links", "--prefix", folder, GIT_URL);
    return "bin";
  },
};

async function main(ways: string[]): Promise<void> {
  shareSqliteBinary();
  for (const way of ways) {
    const install = INSTALLS[way];
    assert(install, `Choose from: ${Object.keys(INSTALLS).join(", ")}`);
    const folder = path.join(scratch, way);
    const elsewhere = path.join(scratch, `${way}-home`);
    for (const made of [folder, elsewhere]) mkdirSync(made);
    await checkCommand(path.join(folder, install(folder), name), elsewhere);
    console.log(`${way}: installed, served, backed up, restored and signed in`);
  }
}

const asked = process.argv.slice(2);
void main(asked.length ? asked : Object.keys(INSTALLS)).finally(() =>
  rmSync(scratch, { recursive: true, force: true }),
);

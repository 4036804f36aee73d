import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const WORKER = "sw.js";
const NOT_FOR_BROWSERS = /\.(br|gz|map)$|(^|\/)\.|^metadata\.json$/;

/** Writes the service worker into a finished web build. Its version is a hash of every file. */
export async function writeServiceWorker(distDir: string): Promise<void> {
  const files = (await readdir(distDir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(distDir, path.join(entry.parentPath, entry.name)))
    .map((file) => file.replaceAll(path.sep, "/"))
    .filter((file) => file !== WORKER && !NOT_FOR_BROWSERS.test(file))
    .sort();

  const hash = createHash("sha256");
  for (const file of files) hash.update(file).update(await readFile(path.join(distDir, file)));

  await build({
    entryPoints: ["client/serviceWorker.ts"],
    outfile: path.join(distDir, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ version: hash.digest("hex"), files: files.map(encodeURI) }) },
  });
}

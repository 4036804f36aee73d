import { execSync } from "node:child_process";
import { buildWebIfStale } from "../ops/buildWeb";
import { installedBrowser } from "./browser";

export default async function globalSetup() {
  if (!installedBrowser) execSync("npx playwright install chromium", { stdio: "inherit" });
  await buildWebIfStale();
}

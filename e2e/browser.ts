import { existsSync } from "node:fs";
import path from "node:path";

/** The Chromium or Chrome that is installed, if any; otherwise Playwright uses its own. */
export const installedBrowser: string | undefined =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder: string) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name)),
    )
    .find((file: string) => existsSync(file));

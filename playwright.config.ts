import { defineConfig } from "@playwright/test";
import { installedBrowser } from "./e2e/browser";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/globalSetup.ts",
  reporter: "list",
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 25_000,
    launchOptions: { executablePath: installedBrowser },
  },
});

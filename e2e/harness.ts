import { setTimeout as sleep } from "node:timers/promises";
import { test as base } from "@playwright/test";
import { TOKEN_STORE_HEADER } from "@shared/contract/auth";
import { addDays, dayOf, instantOf } from "@shared/rules/calendar";
import { startServer } from "@server/__tests__/harness";

export { expect } from "@playwright/test";
export const today = () => dayOf(Date.now());

/** Each test gets the real server, on a database of its own, serving the exported app. */
export const test = base.extend<any>({
  server: async ({ browserName: _ }, provide, testInfo) => {
    // A test takes "today" to be one day, so it waits for a midnight that it might run into.
    const untilMidnight = instantOf(addDays(today(), 1)) - Date.now();
    if (untilMidnight < testInfo.timeout) {
      testInfo.setTimeout(testInfo.timeout + untilMidnight);
      await sleep(untilMidnight + 1000);
    }
    const server = await startServer({ realClock: true });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  academy: async ({ server }, provide) => provide(await server.academy()),
  signInCodeFor: ({ server }, provide) => provide(server.codeFor),
  /** Opens the app signed in, on a device of its own. */
  open: async ({ browser, server }, provide) => {
    const devices = [];
    await provide(async (caller, path = "/app/", options = {}) => {
      const device = await browser.newContext({ baseURL: server.url, ...options });
      devices.push(device);
      await device.request.post("/auth/switch", {
        data: { uid: caller.uid },
        headers: { Authorization: `Bearer ${caller.token()}`, [TOKEN_STORE_HEADER]: "cookie" },
      });
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});

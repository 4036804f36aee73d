import { once } from "node:events";
import { appendFileSync, cpSync } from "node:fs";
import path from "node:path";
import { expect, test } from "@playwright/test";
import express from "express";
import { writeServiceWorker } from "../ops/serviceWorker";

test("an open app fetches a new version when the signal returns", async ({
  page,
  context,
}, testInfo) => {
  const build = testInfo.outputPath("dist");
  cpSync("dist", build, { recursive: true });
  const site = express()
    .use("/app", express.static(build))
    .use((_req, res) => res.sendFile("index.html", { root: build }))
    .listen(0, "127.0.0.1");
  await once(site, "listening");
  await page.goto(`http://127.0.0.1:${site.address().port}/app/`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(() => {
    navigator.serviceWorker.oncontrollerchange = () => sessionStorage.setItem("replaced", "yes");
  });

  await context.setOffline(true);
  appendFileSync(path.join(build, "index.html"), '<meta name="second-version">');
  await writeServiceWorker(build);
  await context.setOffline(false);
  await page.waitForFunction(() => sessionStorage.getItem("replaced"));

  site.close();
  site.closeAllConnections();
  await page.reload();
  await expect(page.locator("meta[name=second-version]")).toHaveCount(1);
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
});

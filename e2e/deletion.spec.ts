import { readFileSync } from "node:fs";
import { addDays } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";
import { enterEmailedCode, press, shown } from "./steps/account";

test("M7: a swimmer deletes their data, after one wrong code", async ({
  server,
  academy,
  open,
}) => {
  const swimmer = await academy.swimmer(await academy.batch());
  const login = await academy.login(swimmer);
  await login.post("/goals", {
    swimmerId: swimmer.id,
    metric: "weeklyDistance",
    baseline: 1000,
    target: 5000,
    deadline: addDays(today(), 60),
  });
  const goals = async () => (await login.get("/goals")).items;
  const page = await open(login, "/app/settings");
  await page.getByRole("button", { name: "Delete my data" }).click();
  await expect(shown(page, "What the academy keeps")).toBeVisible();
  await press(page, "Email me a code");
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  const wrong = server.codeFor(login.email) === "000000" ? "111111" : "000000";
  await page.getByLabel("Six-digit code").fill(wrong);
  await press(page, "Delete for good");
  await expect(shown(page, "That code is wrong")).toBeVisible();
  expect(await goals()).toHaveLength(1);

  await enterEmailedCode(page, server, login.email);
  await press(page, "Delete for good");
  await expect(shown(page, "Your data was deleted")).toBeVisible();
  await expect(shown(page, "Your memberships")).toBeVisible();
  expect(await goals()).toEqual([]);
});

test("M8: an admin saves the invoices and deletes the academy", async ({
  server,
  academy,
  open,
}) => {
  const swimmer = await academy.swimmer(await academy.batch());
  const plan = await academy.admin.post("/fee-plans", {
    name: "Juniors",
    amountPaise: 250_000,
    period: "monthly",
  });
  await academy.admin.post("/fee-assignments", {
    swimmerId: swimmer.id,
    feePlanId: plan.id,
    startsOn: today(),
  });
  const coachPage = await open(await academy.coach());
  await expect(shown(coachPage, "Marina Dolphins")).toBeVisible();
  const page = await open(academy.admin, "/app/settings");
  await page.getByRole("button", { name: "Delete academy" }).click();
  const download = page.waitForEvent("download");
  await press(page, "Export invoices as CSV");
  expect(readFileSync(await (await download).path(), "utf8")).toContain("Asha Sample");
  await press(page, "Email me a code");
  await enterEmailedCode(page, server, academy.admin.email);
  await press(page, "Delete for good");
  await expect(shown(page, "Marina Dolphins was deleted")).toBeVisible();

  await coachPage.reload();
  for (const device of [page, coachPage]) {
    await expect(shown(device, "Send code")).toBeVisible();
    await expect
      .poll(() => device.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain("Marina Dolphins");
  }
});

import { addDays } from "@shared/rules/calendar";
import { STAND_IN_KEYS, startGatewayStandIn } from "@server/demo/gatewayStandIn";
import { expect, test, today } from "./harness";

test.beforeEach(async ({ server }) => {
  server.platform.gatewayUrl = (await startGatewayStandIn()).url;
});

/** With seven days to pay, a period that began eight days ago was due yesterday. */
async function dueYesterday(academy) {
  const { admin } = academy;
  const swimmer = await academy.swimmer(await academy.batch());
  const plan = await admin.post("/fee-plans", {
    name: "Juniors",
    amountPaise: 250_000,
    period: "monthly",
  });
  await admin.post("/fee-assignments", {
    swimmerId: swimmer.id,
    feePlanId: plan.id,
    startsOn: addDays(today(), -8),
  });
  const [invoice] = (await admin.get("/invoices")).items;
  return { swimmer, path: `/invoices/${invoice.id}` };
}
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const shown = (page, text) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).last()).toBeVisible();

async function payCash(page) {
  await button(page, "Record payment").click();
  await page.getByRole("radio", { name: "Cash" }).click();
  await button(page, "Save").click();
}

test("Acceptance 5: overdue invoice", async ({ academy, open }) => {
  await dueYesterday(academy);
  const page = await open(academy.admin, "/app/fees");
  const row = button(page, /Asha Sample/);
  await expect(row).toContainText("Overdue");
  await row.click();
  await payCash(page);
  await shown(page, "R00001");

  await button(page, "Receipt PDF").click();
  const receipt = page.frameLocator("iframe[data-print]").locator("body");
  for (const part of ["Marina Dolphins", "Asha Sample", "₹2,500", "R00001", "Cash"]) {
    await expect(receipt).toContainText(part);
  }
  await button(page, "Back").click();
  await expect(row).toContainText(/Paid.*R00001/);
});

test("offline, a payment waits for its number and a link needs a connection", async ({
  academy,
  open,
}) => {
  const { path } = await dueYesterday(academy);
  await academy.admin.put("/gateway", STAND_IN_KEYS);
  const page = await open(academy.admin, "/app/fees");
  await button(page, /Asha Sample/).click();
  await expect(button(page, "Send payment link")).toBeVisible();
  await page.context().setOffline(true);
  await button(page, "Send payment link").click();
  await expect(page.getByRole("alert").filter({ hasText: "You're offline" })).toBeVisible();
  await payCash(page);
  await shown(page, "The receipt gets its number when this payment syncs.");
  await page.context().setOffline(false);
  await expect.poll(async () => (await academy.admin.get(path)).receiptNo).toBe("R00001");
  await shown(page, "R00001");
});

test("an admin adds a plan, assigns a batch, then voids and reissues an invoice", async ({
  academy,
  open,
}) => {
  await academy.swimmer(await academy.batch());
  const page = await open(academy.admin, "/app/fee-plans");
  await button(page, "New fee plan").first().click();
  await page.getByLabel("Name").fill("Squad");
  await page.getByLabel("Amount").fill("4,500.50");
  await button(page, "Save").click();
  await button(page, "Add swimmers").click();
  await button(page, /A whole batch/).click();
  await page.getByRole("radio", { name: "Morning Juniors" }).click();
  await button(page, "Assign").click();
  await shown(page, "Asha Sample");

  await page.goto("/app/fees");
  await button(page, /Asha Sample.*₹4,500\.50/).click();
  await button(page, "Void invoice").click();
  await page.getByLabel("Reason").fill("Made in error");
  await page.getByRole("checkbox", { name: "Reissue the invoice" }).click();
  await button(page, "Void invoice").last().click();
  await button(page, "Open the reissued invoice").click();
  await expect(button(page, "Record payment")).toBeVisible();
});

test("a parent pays through the link once the admin has set the keys", async ({
  academy,
  open,
}) => {
  const { swimmer } = await dueYesterday(academy);
  const admin = await open(academy.admin, "/app/online-payments");
  await admin.getByLabel("Key id").fill(STAND_IN_KEYS.keyId);
  await admin.getByLabel("Key secret").fill(STAND_IN_KEYS.keySecret);
  await button(admin, "Save keys").click();
  await expect(admin.getByText("Payment links are on")).toBeVisible();

  const page = await open(await academy.login(swimmer), "/app/fees");
  await button(page, /Juniors/).click();
  const opened = page.context().waitForEvent("page");
  await button(page, "Pay ₹2,500").click();
  const gateway = await opened;
  await button(gateway, "Pretend to pay ₹2,500").click();
  await expect(gateway.getByText("This link is paid")).toBeVisible();
  // A headless tab is never hidden, so the payer's return is signalled here.
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await shown(page, "R00001");
});

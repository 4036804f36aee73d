import AxeBuilder from "@axe-core/playwright";
import sharp from "sharp";
import { expect, test } from "./harness";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const addPump = ({ admin }) =>
  admin.post("/equipment", { name: "Filter pump", location: "Plant room" });

test("Acceptance 11: maintenance ticket", async ({ academy, open }) => {
  const page = await open(academy.admin);
  await button(page, "0 Open tickets").click();
  await button(page, "New ticket").click();
  await button(page, "Add equipment").click();
  await page.getByLabel("Name").fill("Filter pump");
  await page.getByLabel("Location").fill("Plant room");
  await button(page, "Save").click();
  await expect(page.getByText("Equipment saved")).toBeVisible();

  await page.getByLabel("Cost").fill("1850.50");
  await button(page, "Save ticket").click();
  await expect(page.getByText("Say what is wrong.")).toBeVisible();
  await page.getByLabel("Issue").fill("Seal leaks");
  await page.getByRole("radio", { name: "High" }).click();
  await button(page, "Save ticket").click();
  const card = page.getByRole("button", { name: "Seal leaks" });
  await expect(card).toContainText(/Filter pump.*₹1,850.50.*Open.*High priority/);
  await button(page, "Back").click();

  await button(page, "1 Open tickets").click();
  await card.click();
  await button(page, "Start work").click();
  await expect(button(page, "Start work")).toBeHidden();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);
  await button(page, "Mark done").click();
  await expect(button(page, "Reopen")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByText("Nothing is waiting for repair.")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "0 Open tickets")).toBeVisible();
});

test("a ticket raised offline arrives with its photo", async ({ academy, open }) => {
  await addPump(academy);
  const page = await open(academy.admin, "/app/tickets");
  await expect(page.getByText("1 item")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await page.reload();
  await expect(page.getByText("1 item")).toBeVisible();
  await page.context().setOffline(true);

  await button(page, "New ticket").click();
  await button(page, "Equipment").click();
  await page.getByRole("radio", { name: "Filter pump" }).click();
  await page.getByLabel("Issue").fill("Cracked lid");
  await page.getByRole("button", { name: "Add photo" }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: "lid.png", mimeType: "image/png", buffer });
  await expect(page.getByRole("button", { name: /Remove/ })).toBeVisible();
  await button(page, "Save ticket").click();
  await expect(page.getByRole("button", { name: "Cracked lid" })).toContainText("Pending sync");

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await academy.admin.get("/tickets")).items)
    .toMatchObject([{ issue: "Cracked lid", photoUrls: [expect.stringMatching(/^\/media\//)] }]);
});

test("a coach reads tickets and is offered no change", async ({ academy, open }) => {
  const equipmentId = (await addPump(academy)).id;
  await academy.admin.post("/tickets", { equipmentId, issue: "Seal leaks", priority: "low" });
  const page = await open(await academy.coach(), "/app/tickets");
  await expect(page.getByRole("button", { name: "Seal leaks" })).toBeVisible();
  await expect(page.getByTestId("add-button")).toBeHidden();
  await page.getByRole("button", { name: "Seal leaks" }).click();
  await expect(page.getByText("Not recorded")).toBeVisible();
  await expect(page.getByRole("button", { name: /Mark done|Edit ticket/ })).toHaveCount(0);
});

import { readFile } from "node:fs/promises";
import jsQR from "jsqr";
import sharp from "sharp";
import { newEmail } from "@server/__tests__/harness";
import { expect, test } from "./harness";
import { press, shown, signIn } from "./steps/account";

async function fillRegistration(page) {
  await page.getByRole("button", { name: "Register swimmer" }).first().click();
  await page.getByLabel("Full name").fill("Kabir Rao");
  await page.getByLabel("Date of birth").pressSequentially("09032014");
  await page.getByRole("radio", { name: "Male", exact: true }).click();
  await press(page, "Batch");
  await page.getByRole("radio", { name: "Seniors" }).click();
  await page.getByLabel("Guardian's name").fill("Asha Rao");
  await page.getByLabel("Guardian's mobile").fill("98765 43210");
  await page.getByRole("checkbox", { name: "The guardian consents" }).click();
}

test("Acceptance 1: new academy", async ({ page, server }) => {
  await page.goto("/app/");
  await signIn(page, server, newEmail());

  await press(page, "Next");
  await page.getByLabel("Academy name").fill("Marina Dolphins");
  await press(page, "Next");
  await page.getByLabel("City").fill("Chennai");
  await press(page, "Next");
  await expect(page.getByText("How long is your pool?")).toBeVisible();
  await press(page, "Next");
  await page.getByLabel("Your name").fill("Ravi Menon");
  await press(page, "Create academy");

  for (const name of [
    "0 Active swimmers",
    "0% Today's attendance",
    "0 Goals on track",
    "0 Open tickets",
    "₹0 Fees overdue",
  ]) {
    await expect(page.getByRole("button", { name, exact: true })).toBeVisible();
  }
  await expect(page.getByText("Register your first swimmer")).toBeVisible();
  await page.getByRole("button", { name: "Active swimmers" }).click();
  await expect(page.getByText("Register a swimmer to give them a code")).toBeVisible();
});

test("Acceptance 3: registration and ID card", async ({ academy, open }) => {
  await academy.batch({ name: "Seniors" });
  const page = await open(await academy.coach(), "/app/swimmers");
  await fillRegistration(page);
  await press(page, "Register");

  await expect(page.getByTestId("invite-code")).toHaveText(/^[A-Z0-9]{8}$/);
  await expect(page.getByTestId("id-card")).toContainText(/Kabir Rao.*Seniors.*10001/);
  const download = page.waitForEvent("download");
  await press(page, "Export as image");
  const { data, info } = await sharp(await readFile(await (await download).path()))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe("10001");
});

test("a swimmer registered offline arrives with their photo", async ({ academy, open }) => {
  await academy.batch({ name: "Seniors" });
  const page = await open(academy.admin, "/app/swimmers");
  await fillRegistration(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await press(page, "Add photo");
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (await chooser).setFiles("assets/icon.png");
  await expect(page.getByRole("button", { name: "Remove Photo 1" })).toBeVisible();
  await press(page, "Register");
  await expect(shown(page, "1 pending sync")).toBeVisible();
  await page.reload();
  await expect(shown(page, "1 pending sync")).toBeVisible();

  await page.context().setOffline(false);
  const registered = async () => (await academy.admin.get("/swimmers")).items;
  await expect.poll(registered).toMatchObject([{ name: "Kabir Rao" }]);
  const [{ photoUrl }] = await registered();
  expect((await academy.admin.send("GET", photoUrl)).type).toBe("image/jpeg");
});

test("a refused upload saves the swimmer without the photo, with a hint", async ({
  academy,
  open,
}) => {
  await academy.batch({ name: "Seniors" });
  const page = await open(academy.admin, "/app/swimmers", { serviceWorkers: "block" });
  await page.route("**/media", (route) =>
    route.continue({ headers: { ...route.request().headers(), "content-type": "text/plain" } }),
  );
  await fillRegistration(page);
  await press(page, "Add photo");
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (await chooser).setFiles("assets/icon.png");
  await expect(page.getByRole("button", { name: "Remove Photo 1" })).toBeVisible();
  await press(page, "Register");
  await expect(page.getByText("The photo could not be uploaded").first()).toBeVisible();
  await expect
    .poll(async () => (await academy.admin.get("/swimmers")).items)
    .toMatchObject([{ name: "Kabir Rao", photoUrl: null }]);
});

test("an admin edits, deactivates and reactivates a swimmer", async ({ academy, open }) => {
  const { id } = await academy.swimmer(await academy.batch());
  const stored = () => academy.admin.get(`/swimmers/${id}`);
  const page = await open(academy.admin, `/app/swimmers/${id}`);
  await press(page, "Edit swimmer");
  await page.getByLabel("Medical notes").fill("Carries an inhaler");
  await press(page, "Save");
  await expect(shown(page, "Carries an inhaler")).toBeVisible();
  await expect.poll(stored).toMatchObject({ medicalNotes: "Carries an inhaler" });

  await press(page, "Deactivate swimmer");
  await press(page, "Deactivate");
  await expect.poll(stored).toMatchObject({ active: false });
  await press(page, "Reactivate");
  await expect.poll(stored).toMatchObject({ active: true, medicalNotes: "Carries an inhaler" });
});

test("S7: moving a swimmer names a clash with their second batch", async ({ academy, open }) => {
  const { id } = await academy.swimmer(await academy.batch());
  const evening = { start: "17:00", end: "18:00" };
  const dryland = await academy.batch({ name: "Dryland", ...evening });
  await academy.batch({ name: "Seniors", ...evening });
  await academy.admin.post("/enrolments", { swimmerIds: [id], toBatchId: dryland.id });
  const page = await open(academy.admin, `/app/swimmers/${id}`);
  await press(page, "Edit swimmer");
  await page.getByRole("button", { name: /^Batch:/ }).click();
  await page.getByRole("radio", { name: "Seniors" }).click();
  await press(page, "Save");
  await expect(shown(page, "Asha Sample also swims with Dryland")).toBeVisible();
  await press(page, "Save anyway");
  await expect
    .poll(() => academy.admin.get(`/swimmers/${id}`))
    .toMatchObject({ batchName: "Seniors" });
});

test("P5: an admin reissues a swimmer's invite and unlinks an email", async ({ academy, open }) => {
  const swimmer = await academy.swimmer(await academy.batch());
  const parent = await academy.login(swimmer);
  const page = await open(academy.admin, `/app/swimmers/${swimmer.id}`);
  await page.getByRole("button", { name: "App login" }).click();
  await press(page, "Issue a new invite code");
  await expect(page.getByTestId("invite-code")).toHaveText(/^[A-Z0-9]{8}$/);
  await press(page, `Unlink ${parent.email}`);
  await press(page, "Unlink");
  await expect(shown(page, "Nobody has used an invite code yet")).toBeVisible();
  expect((await parent.send("GET", "/academy")).status).toBe(401);
});

test("each dashboard card opens its list", async ({ academy, open }) => {
  const page = await open(academy.admin);
  for (const [card, path] of [
    ["Active swimmers", /\/swimmers/],
    ["Today's attendance", /\/attendance/],
    ["Goals on track", /goal|progress/],
    ["Open tickets", /tickets|maintenance/],
    ["Fees overdue", /\/(invoices|fees)\?status=overdue/],
  ]) {
    await page.goto("/app/home");
    await page.getByRole("button", { name: card }).click();
    await expect(page).toHaveURL(path);
  }
});

test("a long list keeps its place, and draws no more rows, while another screen covers it", async ({
  academy,
  open,
}) => {
  const batch = await academy.batch();
  for (let n = 100; n < 250; n++) await academy.swimmer(batch, { name: `Swimmer ${n}` });
  const page = await open(academy.admin, "/app/swimmers");
  const rows = page.getByRole("button", { name: /^Swimmer \d+/ });
  const wanted = page.getByRole("button", { name: /^Swimmer 160/ });
  await rows.first().hover();
  await page.mouse.wheel(0, 58 * (await rows.first().boundingBox()).height);
  await expect(wanted).toBeInViewport();

  await wanted.click();
  await press(page, "Back");
  await expect(wanted).toBeInViewport();
  expect(await rows.count()).toBeLessThan(100);
});

test("the chosen tab stays in view when the window narrows", async ({ academy, open }) => {
  const { id } = await academy.swimmer(await academy.batch());
  const viewport = { width: 1280, height: 800 };
  const page = await open(academy.admin, `/app/swimmers/${id}`, { viewport });
  const tab = page.getByRole("tab", { name: "Attendance" });
  await tab.click();
  await page.setViewportSize({ width: 360, height: 780 });
  await expect(tab).toBeInViewport();
});

import { sql } from "kysely";
import { expect, test, today } from "./harness";

const OUT_OF_SPACE = "This device is out of space";
const button = (page, name) => page.getByRole("button", { name, exact: true });
const row = (page, label) => page.getByRole("button", { name: new RegExp(`^${label}`) });

/** Takes the browser's whole quota, with the room that the app could free by dropping its reads. */
const fillStore = (page) =>
  page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith("reads/")) localStorage.removeItem(key);
    let filler = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch (error) {
        if (error.name !== "QuotaExceededError") throw error;
      }
    }
  });
const freeStore = (page) => page.evaluate(() => localStorage.removeItem("filler"));

test("a full phone refuses a mark in plain words, and keeps those that wait", async ({
  academy,
  open,
}) => {
  const { admin } = academy;
  const batch = await academy.batch({
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    start: "00:00",
    end: "23:59",
  });
  for (const name of ["Asha", "Kabir"]) await academy.swimmer(batch, { name });
  const [session] = (await admin.get(`/sessions?from=${today()}&to=${today()}`)).items;
  const stored = async () => (await admin.get(`/attendance?sessionId=${session.id}`)).items;
  const page = await open(admin, `/app/sessions/${session.id}/register`);
  await expect(row(page, "Asha, ")).toBeVisible();
  await page.context().setOffline(true);
  await row(page, "Asha, ").click();
  await expect(button(page, "1 pending sync")).toBeVisible();

  await fillStore(page);
  await row(page, "Kabir, ").click();
  await expect(page.getByText(OUT_OF_SPACE)).toBeVisible();
  await expect(row(page, "Kabir, Present")).toHaveCount(0);
  await expect(row(page, "Asha, Present")).toBeVisible();

  // Syncing is what the message advises, so it has to work with no room left.
  await page.context().setOffline(false);
  await expect.poll(stored).toHaveLength(1);
  await expect(button(page, "1 pending sync")).toHaveCount(0);

  await freeStore(page);
  await row(page, "Kabir, ").click();
  await expect.poll(stored).toMatchObject([{ status: "present" }, { status: "present" }]);
});

async function typeEquipment(page, name) {
  await button(page, "New ticket").click();
  await button(page, "Add equipment").click();
  await page.getByLabel("Name").fill(name);
  await page.getByLabel("Location").fill("Plant room");
}
const equipmentOf = async (admin) => (await admin.get("/equipment")).items.map(({ name }) => name);

test("a full phone refuses a form, and keeps what was typed", async ({ academy, open }) => {
  const page = await open(academy.admin, "/app/tickets");
  await typeEquipment(page, "Filter pump");
  await page.context().setOffline(true);
  await fillStore(page);
  await button(page, "Save").click();
  await expect(page.getByText(OUT_OF_SPACE)).toBeVisible();
  await expect(page.getByLabel("Name")).toHaveValue("Filter pump");

  await freeStore(page);
  await page.context().setOffline(false);
  await button(page, "Save").click();
  await expect.poll(() => equipmentOf(academy.admin)).toEqual(["Filter pump"]);
});

test("a form waits on the phone while the server's disk is full", async ({
  academy,
  open,
  server,
}) => {
  const page = await open(academy.admin, "/app/tickets");
  await typeEquipment(page, "Filter pump");
  const allowPages = (pages) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.platform.database.unscoped);
  await allowPages(1);
  const body = { name: "Filter pump", location: "Plant room" };
  while (
    (
      await academy.admin.send("POST", "/equipment", body, {
        "Idempotency-Key": crypto.randomUUID(),
      })
    ).ok
  );
  const before = await equipmentOf(academy.admin);

  const refused = page.waitForResponse((response) => response.status() === 507);
  await button(page, "Save").click();
  await refused;
  await expect(button(page, "1 pending sync").last()).toBeVisible();
  await allowPages(1_000_000);
  await expect.poll(() => equipmentOf(academy.admin)).toHaveLength(before.length + 1);
});

test("signing in says so when the mail server is down", async ({ page, server }) => {
  server.platform.mailer.send = () => Promise.reject(new Error("No answer."));
  await page.goto("/app/");
  await page.getByLabel("Email").fill("coach@example.com");
  await page.getByLabel("Email").press("Enter");
  await expect(page.getByText("The code could not be emailed.")).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue("coach@example.com");
});

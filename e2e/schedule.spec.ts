import { addDays, mondayOf } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";
import { press, shown } from "./steps/account";

/** A batch that swims daily, and its session on Wednesday of next week. */
async function timetableOf(academy) {
  const batch = await academy.batch({ name: "Seniors", weekdays: [0, 1, 2, 3, 4, 5, 6] });
  const date = addDays(mondayOf(today()), 9);
  const session = async () =>
    (await academy.admin.get(`/sessions?from=${date}&to=${date}`)).items[0];
  return { batch, date, session };
}

async function closePool(page, date) {
  await page.getByTestId("add-button").last().click();
  await page.getByRole("button", { name: /^Close the pool/ }).click();
  await page.getByLabel("Reason").fill("Pongal");
  await page.getByLabel("First day").fill(date);
  await press(page, "Save");
}

test("an archived batch loses its sessions, and has them back when reopened", async ({
  academy,
  open,
}) => {
  const { batch, session } = await timetableOf(academy);
  const page = await open(academy.admin, `/app/batches/${batch.id}`);
  await press(page, "Archive batch");
  await page.getByRole("dialog").getByRole("button", { name: "Archive batch" }).click();
  await expect(shown(page, "Seniors archived")).toBeVisible();
  expect((await session())?.status).not.toBe("planned");

  await page.goto("/app/batches");
  await page.getByRole("tab", { name: "Archived" }).click();
  await page.getByRole("button", { name: /^Seniors/ }).click();
  await press(page, "Reopen");
  await expect(page.getByRole("button", { name: "Archive batch" })).toBeVisible();
  await expect.poll(async () => (await session())?.status).toBe("planned");
});

test("a session's note reaches its swimmers, and can be taken back", async ({ academy, open }) => {
  const { batch, session } = await timetableOf(academy);
  const parent = await academy.login(await academy.swimmer(batch));
  const desk = await open(await academy.coach(), `/app/sessions/${(await session()).id}`);
  async function writeNote(text) {
    await desk.getByRole("button", { name: /^Session note/ }).click();
    await desk.getByRole("textbox", { name: "Note" }).fill(text);
    await press(desk, "Save");
    await expect.poll(async () => (await session()).note).toBe(text);
  }

  await writeNote("Bring fins");
  await expect(
    shown(await open(parent, "/app/training?view=sessions"), "Bring fins"),
  ).toBeVisible();
  await writeNote("");
  await expect(desk.getByText("Bring fins")).toHaveCount(0);
});

test("a closure made offline is named on the calendar until it syncs, and removing it restores the session", async ({
  academy,
  open,
}) => {
  const { date, session } = await timetableOf(academy);
  const page = await open(academy.admin, `/app/schedule?date=${date}`);
  await expect(shown(page, "Seniors · Ravi Menon")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await page.reload();
  await page.context().setOffline(true);
  await closePool(page, date);
  await expect(shown(page, "Pool closed: Pongal")).toBeVisible();
  expect((await session()).status).toBe("planned");

  await page.context().setOffline(false);
  await expect(shown(page, /^Pongal$/)).toBeVisible();
  await expect(page.getByText("Pool closed: Pongal")).toHaveCount(0);
  expect((await academy.admin.get("/closures")).items).toMatchObject([{ from: date, to: date }]);

  await page.goto("/app/closures");
  await press(page, "Remove closure: Pongal");
  await press(page, "Remove and restore");
  await expect(shown(page, "Close the pool for a holiday")).toBeVisible();
  await expect.poll(async () => (await session()).status).toBe("planned");
});

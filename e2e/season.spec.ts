import { addDays, formatDay, mondayOf, weekdayName, weekdayOf } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";
import { copyLastWeekInto, markOpenPlanDone, openOwnPlan, pastePlanOnSession } from "./steps/plans";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const addButton = (page) => page.getByTestId("add-button").filter({ visible: true });

async function fillHours(slot, start, end) {
  await slot.getByLabel("Start", { exact: true }).fill(start);
  await slot.getByLabel("End", { exact: true }).fill(end);
}

async function fillSlot(slot, day, start, end) {
  await slot.getByRole("checkbox", { name: weekdayName(weekdayOf(day)) }).click();
  await fillHours(slot, start, end);
}

async function choose(page, field, name, role = "radio") {
  await page
    .getByRole("button", { name: new RegExp(`^${field}`) })
    .last()
    .click();
  await page.getByRole(role, { name }).click();
  if (role === "checkbox") await button(page, "Done").click();
}

test("a head coach runs a season", async ({ academy, open }) => {
  test.setTimeout(120_000);
  const { admin } = academy;
  const [week0, week1, week2, week3] = [0, 7, 14, 21].map((days) => addDays(today(), days));
  const sessionsOn = async (day) =>
    (await admin.get(`/sessions?from=${day}&to=${day}&batchId=${squad.id}`)).items;
  await academy.coach("Leela Nair");
  const juniors = await academy.batch({ name: "Juniors", start: "12:00", end: "13:00" });
  const swimmer = await academy.swimmer(juniors, { name: "Meera Iyer" });
  const page = await open(admin, "/app/batches");
  let squad;

  await test.step("creates a batch with two slots", async () => {
    await addButton(page).click();
    await page.getByLabel("Name").fill("Squad");
    await page.getByLabel("Capacity").fill("12");
    await fillSlot(page.getByTestId("slot").first(), week0, "05:30", "05:00");
    await button(page, "Add another slot").click();
    await fillSlot(page.getByTestId("slot").last(), week0, "17:00", "18:30");
    await button(page, "Save batch").click();
    await expect(page.getByText("End after the start.")).toBeVisible();
    await page.getByLabel("End", { exact: true }).first().fill("07:00");
    await button(page, "Save batch").click();
    await expect(page.getByText("0 of 12 places taken")).toBeVisible();
    squad = (await admin.get("/batches")).items.find(({ name }) => name === "Squad");
    expect(await sessionsOn(week1)).toHaveLength(2);
  });

  await test.step("transfers a swimmer", async () => {
    await page.goto(`/app/batches/${juniors.id}`);
    await button(page, "Add or move").click();
    await page.getByRole("button", { name: "Move swimmers" }).click();
    await choose(page, "Swimmers", "Meera Iyer", "checkbox");
    await choose(page, "Move to", "Squad");
    await button(page, "Save").click();
    await expect(page.getByText("Nobody is in this batch yet.")).toBeVisible();
  });

  await test.step("closes the pool for a holiday", async () => {
    await page.goto("/app/closures");
    await addButton(page).click();
    await page.getByLabel("Reason").fill("Pongal");
    await page.getByLabel("First day").fill(mondayOf(week2));
    await page.getByLabel("Last day").fill(addDays(mondayOf(week2), 6));
    await button(page, "Save").click();
    await expect(page.getByText("Pool closed: Pongal")).toBeVisible();
    await page.goto(`/app/schedule?date=${week2}&batchId=${squad.id}`);
    await expect(button(page, `${formatDay(week2)}, Cancelled`)).toBeVisible();
  });

  await test.step("changes the time from a date", async () => {
    await page.goto(`/app/batches/${squad.id}`);
    await button(page, "Edit batch").click();
    await page.getByLabel("Start", { exact: true }).first().fill("06:00");
    await page.getByLabel("Applies from").fill(week3);
    await button(page, "Save batch").click();
    await expect(page.getByText("5 sessions change.")).toBeVisible();
    await button(page, "Apply").click();
    await expect(page.getByText(`From ${formatDay(week3)}`)).toBeVisible();
    expect((await sessionsOn(week1))[0].start).toBe("05:30");
    expect((await sessionsOn(week3))[0].start).toBe("06:00");
  });

  await test.step("gives a session a substitute", async () => {
    await page.goto(`/app/schedule?date=${week1}&batchId=${squad.id}`);
    await page.getByRole("button", { name: /^5:30 am/ }).click();
    await page.getByRole("button", { name: "Substitute coach" }).click();
    await choose(page, "Coach", "Leela Nair");
    await button(page, "Save").click();
    await expect(page.getByText("Taken by Leela Nair")).toBeVisible();
  });

  await test.step("pastes a workout and copies it to next week", async () => {
    await pastePlanOnSession(page, (await sessionsOn(week0))[0].id, "Threshold");
    await copyLastWeekInto(page, week1);
    expect((await sessionsOn(week1)).map(({ hasPlan }) => hasPlan)).toEqual([true, false]);
  });

  await test.step("the swimmer sees their schedule and target, and marks the plan done", async () => {
    await admin.post("/trials", {
      swimmerId: swimmer.id,
      event: "100 free",
      date: week0,
      timeMs: 68_000,
    });
    const own = await open(await academy.login(swimmer), "/app/notifications");
    await own.getByText("Pool closed").click();
    await expect(own.getByText("Squad · Leela Nair")).toBeVisible();
    await openOwnPlan(own, "Threshold");
    await expect(own.getByText(/1:20\.00/)).toBeVisible();
    await markOpenPlanDone(own, "Held every one");
  });
});

test("the calendar opens and takes a cancellation with no signal", async ({ academy, open }) => {
  await academy.batch({ weekdays: [0, 1, 2, 3, 4, 5, 6] });
  const page = await open(academy.admin, "/app/schedule");
  const first = page.getByRole("button", { name: /^5:30 am/ }).first();
  await first.click();
  await button(page, "Back").click();
  await page.context().setOffline(true);

  await button(page, "Next week").click();
  await first.click();
  await page.getByRole("button", { name: "Cancel session" }).click();
  await page.getByLabel("Reason").fill("Lightning");
  await button(page, "Cancel and notify").click();
  await expect(button(page, "Restore")).toBeVisible();

  await page.context().setOffline(false);
  const monday = addDays(mondayOf(today()), 7);
  await expect
    .poll(async () => (await academy.admin.get(`/sessions?from=${monday}&to=${monday}`)).items)
    .toMatchObject([{ status: "cancelled", cancelReason: "Lightning" }]);
});

test("clashes and full batches are named before saving", async ({ academy, open }) => {
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  const tomorrow = addDays(today(), 1);
  const squad = await academy.batch({ name: "Squad", weekdays });
  const dryland = await academy.batch({
    name: "Dryland",
    weekdays,
    start: "07:15",
    end: "08:00",
    capacity: 1,
  });
  await academy.swimmer(squad, { name: "Meera Iyer" });
  await academy.swimmer(dryland, { name: "Kabir Khan" });

  const page = await open(academy.admin, `/app/batches/${dryland.id}`);
  await button(page, "Add or move").click();
  await page.getByRole("button", { name: "Add from another batch" }).click();
  await choose(page, "Swimmers", "Meera Iyer", "checkbox");
  await button(page, "Save").click();
  await expect(page.getByText("Dryland would have 2 swimmers; its capacity is 1.")).toBeVisible();
  await button(page, "Save anyway").click();
  await expect(page.getByText("Second batch")).toBeVisible();

  await page.goto(`/app/schedule?date=${tomorrow}`);
  await page
    .getByRole("button", { name: /^7:15 am/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Move session" }).click();
  await page.getByLabel("Start", { exact: true }).fill("06:30");
  await button(page, "Save").click();
  await expect(
    page.getByText(/Ravi Menon also coaches Squad.*\sMeera Iyer also swims with Squad/),
  ).toBeVisible();
  await button(page, "Save anyway").click();
  await expect(page.getByText("Session moved")).toBeVisible();

  await page.goto(`/app/extra-session?date=${tomorrow}`);
  await choose(page, "Batch", "Squad");
  await fillHours(page, "17:00", "18:00");
  await button(page, "Save").click();
  await expect(page.getByText("Extra session added")).toBeVisible();
  const { items } = await academy.admin.get(`/sessions?from=${tomorrow}&to=${tomorrow}`);
  expect(items.map(({ start }) => start)).toEqual(["05:30", "06:30", "17:00"]);
});

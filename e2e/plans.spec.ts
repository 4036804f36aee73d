import { readWorkout } from "@shared/formats/workout/read";
import { addDays } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";
import {
  copyLastWeekInto,
  markOpenPlanDone,
  openOwnPlan,
  PASTED_WORKOUT,
  pastePlanOnSession,
} from "./steps/plans";

const button = (page, name) => page.getByRole("button", { name, exact: true });

/** A batch that swims daily, with one swimmer whose best in 100 free is 1:08.00. */
async function squadOf(academy) {
  const batch = await academy.batch({ name: "Seniors", weekdays: [0, 1, 2, 3, 4, 5, 6] });
  const swimmer = await academy.swimmer(batch);
  const date = today();
  await academy.admin.post("/trials", {
    swimmerId: swimmer.id,
    event: "100 free",
    date,
    timeMs: 68_000,
  });
  const [session] = (await academy.admin.get(`/sessions?from=${date}&to=${date}`)).items;
  return { session, coach: await academy.coach(), parent: await academy.login(swimmer) };
}

async function goOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await page.context().setOffline(true);
}

test("a pasted workout is copied to next week, and its swimmer sees a target and marks it done", async ({
  academy,
  open,
}) => {
  const { session, coach, parent } = await squadOf(academy);
  const desk = await open(coach);
  await pastePlanOnSession(desk, session.id, "Aerobic free");
  const nextWeek = addDays(session.date, 7);
  await copyLastWeekInto(desk, nextWeek);
  await expect(desk.getByRole("button", { name: "Aerobic free" })).toBeVisible();
  const { items } = await coach.get("/plans");
  expect(items).toMatchObject([
    { sessionId: session.id, distanceM: 2600 },
    { date: nextWeek, distanceM: 2600 },
  ]);

  const phone = await open(parent);
  await openOwnPlan(phone, "Aerobic free");
  await expect(phone.getByText("Your target 1:20.00")).toBeVisible();
  await goOffline(phone);
  await markOpenPlanDone(phone, "Last two were hard");
  await phone.context().setOffline(false);
  await expect.poll(async () => (await coach.get(`/plans/${items[0].id}`)).doneCount).toBe(1);

  await desk.goto(`/app/plans/${items[0].id}`);
  await expect(desk.getByText("Last two were hard")).toBeVisible();
});

test("rows are duplicated and edited, and zero reps is refused at its field", async ({
  academy,
  open,
}) => {
  const { session, coach } = await squadOf(academy);
  const page = await open(coach, `/app/plan-editor?sessionId=${session.id}`);
  await page.getByLabel("Title").fill("Pace");
  await page.getByRole("textbox", { name: "Workout" }).fill("8x100 fr @1:40");
  await page.getByRole("tab", { name: "Rows" }).click();
  await page.getByRole("button", { name: /8 × 100 free/ }).click();
  await button(page, "Duplicate").click();
  await button(page, "Edit row").click();
  await page.getByLabel("Reps").fill("0");
  await button(page, "Done").click();
  await expect(page.getByText("Check the marked fields.")).toBeVisible();
  await page.getByLabel("Reps").fill("2");
  await button(page, "Done").click();
  await button(page, "Save plan").click();
  await expect(page.getByText("Plan saved")).toBeVisible();
  expect((await coach.get("/plans")).items).toMatchObject([{ distanceM: 1000 }]);
});

test("the deck view opens offline, with the squad's targets", async ({ academy, open }) => {
  const { session, coach } = await squadOf(academy);
  const sets = readWorkout(PASTED_WORKOUT).rows;
  await coach.post("/plans", { title: "Aerobic free", type: "swim", sets, sessionId: session.id });
  const page = await open(coach, "/app/more");
  const squadFetched = page.waitForResponse(/\/squad$/);
  await page.goto("/app/home");
  await (await squadFetched).finished();
  await goOffline(page);
  await expect(async () => {
    await page.goto(`/app/sessions/${session.id}/deck`);
    await expect(page.getByText("1:20.00")).toBeVisible();
  }).toPass();
});

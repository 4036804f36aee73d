import { addDays } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";
import { press, shown } from "./steps/account";

async function squadOfTwo(academy, timetable = {}) {
  const coach = await academy.coach();
  const batch = await academy.batch({ coachUid: coach.uid, ...timetable });
  const asha = await academy.swimmer(batch);
  const kabir = await academy.swimmer(batch, { name: "Kabir Sample" });
  const setGoal = ({ id }) =>
    coach.post("/goals", {
      swimmerId: id,
      metric: "eventTime",
      event: "50 free",
      baseline: 32_000,
      target: 30_000,
      deadline: addDays(today(), 30),
    });
  return { coach, asha, kabir, setGoal };
}

const barOf = (page) => page.getByRole("progressbar", { name: /50.*free in 30\.00/i });

const openTab = (page, name) =>
  page.getByRole("tab", { name }).or(page.getByRole("link", { name })).click();

async function add(page, action) {
  await page.getByRole("button", { name: "Add", exact: true }).click();
  await page.getByRole("button", { name: new RegExp(`^${action}`) }).click();
}

async function chooseSwimmer(page, name) {
  await page.getByRole("button", { name: /^Swimmer/ }).click();
  await page.getByRole("dialog").getByText(name).click();
}

async function enterTrial(page, name, digits) {
  await add(page, "Time trial");
  await chooseSwimmer(page, name);
  await page.getByRole("textbox", { name: "Time" }).fill(digits);
  await page.getByRole("button", { name: "Save", exact: true }).click();
}

test("Acceptance 8: goal from trial", async ({ academy, open }) => {
  const { coach, asha } = await squadOfTwo(academy);
  const page = await open(coach, "/app/progress");
  await add(page, "Goal");
  await chooseSwimmer(page, asha.name);
  await page.getByRole("textbox", { name: "Baseline" }).fill("3200");
  await page.getByRole("textbox", { name: "Target" }).fill("3000");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByTestId("goal-card")).toContainText("Awaiting result");

  await enterTrial(page, asha.name, "2980");
  await expect(page.getByText("Goal achieved")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByTestId("goal-card")).toContainText("Achieved");
  await expect(page.getByTestId("goal-card")).toContainText("29.80");
});

test("the swimmer's bar moves after the coach's entry, with no reload", async ({
  academy,
  open,
}) => {
  const { coach, asha, setGoal } = await squadOfTwo(academy);
  await setGoal(asha);
  const swimmers = await open(await academy.login(asha), "/app/progress");
  await expect(barOf(swimmers)).toHaveAttribute("aria-valuenow", "0");
  let loads = 0;
  swimmers.on("load", () => (loads += 1));

  const coachs = await open(coach, "/app/progress");
  await enterTrial(coachs, asha.name, "3100");
  await expect(barOf(coachs)).toHaveAttribute("aria-valuenow", "50");
  await expect(barOf(swimmers)).toHaveAttribute("aria-valuenow", "50", { timeout: 30_000 });
  expect(loads).toBe(0);
});

test("a batch trial taken offline moves the bar at once and syncs later", async ({
  academy,
  open,
}) => {
  const { coach, asha, setGoal } = await squadOfTwo(academy);
  const goal = await setGoal(asha);
  const page = await open(coach, "/app/progress");
  await expect(barOf(page)).toBeVisible();
  await add(page, "Batch trial");
  await page.getByRole("button", { name: asha.name }).click();
  await page.context().setOffline(true);
  for (const key of [..."3100", "Next", ..."4250", "Next"])
    await page.getByRole("button", { name: key, exact: true }).click();
  await page.getByRole("button", { name: "Save 2 times" }).click();
  await expect(barOf(page)).toHaveAttribute("aria-valuenow", "50");
  await expect(page.getByTestId("goal-card")).toContainText("Pending");

  await page.context().setOffline(false);
  await expect(page.getByTestId("goal-card")).not.toContainText("Pending");
  expect((await coach.get(`/goals/${goal.id}`)).current).toBe(31_000);
  expect((await coach.get("/trials")).items).toHaveLength(2);
});

test("an attendance goal moves for a mark that waits offline", async ({ academy, open }) => {
  const allDay = { weekdays: [0, 1, 2, 3, 4, 5, 6], start: "00:00", end: "23:59" };
  const { coach, asha } = await squadOfTwo(academy, allDay);
  const terms = {
    metric: "attendancePct",
    baseline: 0,
    target: 90,
    deadline: addDays(today(), 30),
  };
  const goal = await coach.post("/goals", { swimmerId: asha.id, ...terms });
  const page = await open(coach, "/app/progress");
  const card = page.getByTestId("goal-card");
  await expect(card).toContainText("Awaiting result");
  await openTab(page, "Home");
  await page.getByTestId("session-at-hand").first().click();
  const row = page.getByRole("button", { name: `${asha.name}, Not marked` });
  await row.waitFor();
  await page.context().setOffline(true);
  await row.click();
  await press(page, "Back");
  await openTab(page, "Progress");
  await expect(card).toContainText(/Achieved so far.*1 of 1 session.*Pending/);

  await page.context().setOffline(false);
  await expect(card).not.toContainText("Pending");
  await expect(card).toContainText("1 of 1 session");
  expect((await coach.get(`/goals/${goal.id}`)).current).toBe(100);
});

test("a batch goal set offline is on the board, and can be extended there", async ({
  academy,
  open,
}) => {
  const { coach, asha } = await squadOfTwo(academy);
  await coach.post("/trials", {
    swimmerId: asha.id,
    event: "100 back",
    date: addDays(today(), -3),
    timeMs: 80_000,
  });
  const page = await open(coach, "/app/swimmers");
  await expect(page.getByText(asha.name)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await openTab(page, "Progress");
  await add(page, "Batch goal");
  await press(page, "Batch");
  await page.getByRole("radio", { name: "Morning Juniors" }).click();
  await page.getByRole("button", { name: /^Event:/ }).click();
  for (const name of ["Back", "100 m"])
    await page.getByRole("dialog").getByRole("radio", { name }).click();
  await press(page, "Done");
  await page.getByRole("textbox", { name: "Deadline" }).fill(addDays(today(), 10));
  await press(page, "Review goals");
  await expect(page.getByText("1:20.00 → 1:18.40")).toBeVisible();
  await page.context().setOffline(true);
  await press(page, "Set 1 goal");

  await page
    .getByTestId("goal-card")
    .filter({ hasText: /Asha Sample.*Pending/ })
    .click();
  await press(page, "Extend");
  await page.getByRole("button", { name: /^1 more week/ }).click();
  await expect(shown(page, "17 days left")).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await coach.get("/goals")).items)
    .toMatchObject([{ event: "100 back", target: 78_400, deadline: addDays(today(), 17) }]);
  await expect(shown(page, "Trials and races in this event")).toBeVisible();
});

test("a batch trial keeps its times over a restart, but not a date alone", async ({
  academy,
  open,
}) => {
  const { coach, asha } = await squadOfTwo(academy);
  const page = await open(coach, "/app/batch-trial");
  await press(page, "Change");
  await page.getByRole("textbox", { name: "Date" }).fill("2024-03-09");
  await press(page, "Done");
  await expect(shown(page, "9 Mar 2024")).toBeVisible();
  await page.reload();
  await page.getByRole("button", { name: asha.name }).click();
  for (const key of "3100") await press(page, key);
  await page.reload();
  await press(page, "Save 1 time");
  await expect
    .poll(async () => (await coach.get("/trials")).items)
    .toMatchObject([{ date: today(), timeMs: 31_000 }]);
});

test("a coach who has only seen Home can take a trial with no signal", async ({
  academy,
  open,
}) => {
  const { coach, asha } = await squadOfTwo(academy);
  const page = await open(coach);
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.values(localStorage).join().includes("guardianName"),
  );
  await page.context().setOffline(true);
  await add(page, "Batch trial");
  await page.getByRole("button", { name: asha.name }).click();
  for (const key of [..."3100", "Hide the number pad", "Save 1 time"]) await press(page, key);
  await expect(shown(page, "1 pending sync")).toBeVisible();
});

test("a trial is corrected offline, where a future date is refused at once", async ({
  academy,
  open,
}) => {
  const { coach, asha } = await squadOfTwo(academy);
  await coach.post("/trials", {
    swimmerId: asha.id,
    event: "50 free",
    date: today(),
    timeMs: 41_000,
  });
  const page = await open(coach, `/app/swimmers/${asha.id}?tab=trials`);
  const row = page.getByRole("button", { name: /41\.00/ });
  await row.waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await row.click();
  await page.getByRole("textbox", { name: "Time" }).fill("3100");
  await page.getByRole("textbox", { name: "Date" }).fill(addDays(today(), 2));
  await press(page, "Save");
  await expect(shown(page, "Choose today or an earlier day.")).toBeVisible();
  await page.getByRole("textbox", { name: "Date" }).fill(addDays(today(), -1));
  await press(page, "Save");
  await expect(shown(page, /Pending sync.*31\.00/)).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await coach.get("/trials")).items)
    .toMatchObject([{ timeMs: 31_000 }]);
});

test("Acceptance 10: privacy between academies and swimmers", async ({ server, academy, open }) => {
  const { asha, kabir, setGoal } = await squadOfTwo(academy);
  const elsewhere = await squadOfTwo(await server.academy());
  const foreignGoals = [await setGoal(kabir), await elsewhere.setGoal(elsewhere.kabir)];
  const login = await academy.login(asha);
  const page = await open(login, "/app/progress");
  await expect(page.getByText("Set a goal, and it moves by itself")).toBeVisible();

  for (const { id, swimmerId } of foreignGoals) {
    await page.goto(`/app/goals/${id}`);
    await expect(page.getByText("Access denied")).toBeVisible();
    await expect(page.getByText(kabir.name)).toHaveCount(0);
    for (const path of ["/meals", "/goals", "/trials"]) {
      const answer = await login.send("GET", `${path}?swimmerId=${swimmerId}`);
      expect([answer.status, answer.body.error.message]).toEqual([403, "Access denied"]);
    }
  }
});

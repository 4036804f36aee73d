import { tmpdir } from "node:os";
import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { readWorkout } from "@shared/formats/workout/read";
import { addDays } from "@shared/rules/calendar";
import { installedBrowser } from "./browser";
import { cameraShowing } from "./fakeCamera";
import { expect, test, today } from "./harness";

const CARDS = ["10001", "99999", "10003"];
const video = path.join(tmpdir(), `swim-cards-${process.getuid?.()}.y4m`);
test.use({
  launchOptions: { executablePath: installedBrowser, args: cameraShowing(CARDS, video) },
});

const ALL_DAY = { weekdays: [0, 1, 2, 3, 4, 5, 6], start: "00:00", end: "23:59", capacity: 60 };
const nameOf = (n) => `Swimmer ${String(n + 1).padStart(2, "0")}`;
const row = (page, name, status = "") =>
  page.getByRole("button", { name: new RegExp(`^${name}, ${status}`) });
const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

/** A batch whose session is under way at any hour. */
async function squad(academy, size, since = today()) {
  const coach = await academy.coach();
  const batch = await academy.batch({ ...ALL_DAY, coachUid: coach.uid, startsOn: since });
  const swimmers = [];
  for (let n = 0; n < size; n++) {
    swimmers.push(await academy.swimmer(batch, { name: nameOf(n), joinedOn: since }));
  }
  const sessions = (await coach.get(`/sessions?from=${since}&to=${today()}`)).items;
  const session = sessions.at(-1);
  const marks = async () => (await coach.get(`/attendance?sessionId=${session.id}`)).items;
  return {
    coach,
    swimmers,
    sessions,
    session,
    marks,
    link: `/app/sessions/${session.id}/register`,
  };
}

const readyForOffline = (page) =>
  page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.values(localStorage).join().includes("/attendance/poolside"),
  );

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual(
    [],
  );
}

test("Acceptance 4: offline attendance", async ({ academy, open }) => {
  const { coach, session, link } = await squad(academy, 4);
  await coach.patch(`/sessions/${session.id}`, { status: "held" });
  const phone = await open(coach, link);
  const second = await open(academy.admin, link);
  await expect(row(phone, nameOf(0))).toBeVisible();

  await phone.context().setOffline(true);
  for (const n of [0, 1, 2]) await row(phone, nameOf(n)).click();
  await expect(phone.getByRole("button", { name: "3 pending sync" })).toBeVisible();
  await expect(second.getByText("0 of 4 here").last()).toBeVisible();

  await phone.context().setOffline(false);
  await expect(row(second, "Swimmer 0.", "Present")).toHaveCount(3);
  // Home, hidden beneath the register, redraws its own badge only when back in view.
  await expect(phone.getByTestId("sync-badge").filter({ visible: true })).toHaveCount(0);
});

test("thirty swimmers with three absent take five gestures from Home", async ({
  academy,
  open,
}) => {
  const { coach, marks } = await squad(academy, 30);
  const page = await open(coach);
  await page.getByTestId("session-at-hand").first().click();
  for (const n of [2, 11, 24]) await row(page, nameOf(n)).click({ delay: 900 });
  await press(page, "Rest present");

  await expect(page.getByText("27 of 30 here").last()).toBeVisible();
  const saved = async () => (await marks()).map(({ status }) => status).sort();
  await expect.poll(saved).toEqual([...Array(3).fill("absent"), ...Array(27).fill("present")]);
  await expectAccessible(page);

  await press(page, "Undo the last mark");
  await expect(page.getByRole("alert")).toContainText("27 swimmers: Undone");
  await expect.poll(saved).toEqual(Array(3).fill("absent"));
});

test("with no signal from a cold start, marks survive closing the app", async ({
  academy,
  open,
}) => {
  const { coach, session, marks } = await squad(academy, 3);
  const sets = readWorkout("4x100 free").rows;
  await coach.post("/plans", { title: "Aerobic base", type: "swim", sessionId: session.id, sets });
  let page = await open(coach);
  const device = page.context();
  await readyForOffline(page);
  await page.waitForFunction(() => Object.values(localStorage).join().includes("Aerobic base"));
  await device.setOffline(true);
  async function reopen() {
    await page.close();
    page = await device.newPage();
    await page.goto("/app/");
    await page.getByTestId("session-at-hand").first().click();
  }

  await reopen();
  await row(page, nameOf(0)).click();
  await row(page, nameOf(1)).click({ delay: 900 });
  await expect(row(page, nameOf(1), "Absent")).toBeVisible();
  await press(page, "Session plan");
  await expect(page.getByText("Aerobic base").last()).toBeVisible();

  await reopen();
  await expect(row(page, nameOf(0), "Present")).toBeVisible();
  await expect(row(page, nameOf(1), "Absent")).toBeVisible();
  await device.setOffline(false);
  await expect.poll(marks).toHaveLength(2);
});

test("a coach is told when an offline mark lost, and sees who made the other", async ({
  academy,
  open,
}) => {
  const { coach, session, swimmers, link } = await squad(academy, 1);
  const page = await open(coach, link);
  await expect(row(page, nameOf(0))).toBeVisible();
  await page.context().setOffline(true);
  await row(page, nameOf(0)).click();
  await expect(row(page, nameOf(0), "Present")).toBeVisible();
  const later = { status: "late", method: "tap", markedAt: new Date().toISOString() };
  await academy.admin.post("/attendance", {
    ...later,
    sessionId: session.id,
    swimmerId: swimmers[0].id,
  });

  await page.context().setOffline(false);
  await expect(page.getByRole("alert")).toContainText("Swimmer 01 stays late");
  await press(page, "Details for Swimmer 01");
  await expect(page.getByRole("dialog").last()).toContainText(/Ravi Menon.*Counts.*Leela Nair/);
});

test("A4: a mark refused by a cancelled session is explained on its row, and retried", async ({
  academy,
  open,
}) => {
  const { coach, session, marks, link } = await squad(academy, 1);
  const setStatus = (status) => academy.admin.patch(`/sessions/${session.id}`, { status });
  const page = await open(coach, link);
  await expect(row(page, nameOf(0))).toBeVisible();
  await page.context().setOffline(true);
  await row(page, nameOf(0)).click();
  await setStatus("cancelled");
  await page.context().setOffline(false);

  await press(page, "Details for Swimmer 01");
  await press(page, "See why");
  await setStatus("planned");
  await page
    .getByRole("button", { name: /^Retry/ })
    .last()
    .click();
  await expect.poll(marks).toMatchObject([{ status: "present" }]);
});

test("scan mode reads cards offline: own, unknown and another batch's", async ({
  academy,
  open,
}) => {
  const { coach, marks, link } = await squad(academy, 2);
  await academy.swimmer(await academy.batch({ name: "Seniors" }), { name: "Zoya Visitor" });
  const page = await open(coach, link, { permissions: ["camera"] });
  await readyForOffline(page);
  await page.context().setOffline(true);
  await press(page, "Scan ID cards");

  const outcome = page.getByRole("status");
  await expect(outcome).toContainText(/Swimmer 01.*Present/);
  await expect(outcome).toContainText("Card not recognised");
  await expect(outcome).toContainText(/Zoya Visitor.*Not in this batch/);
  await press(page, "Add as guest");
  await press(page, "Back to the register");
  await expect(row(page, "Zoya Visitor", "Present")).toContainText("Guest · Scan");

  await page.context().setOffline(false);
  await expect.poll(marks).toMatchObject([{ method: "qr" }, { method: "qr" }]);
});

test("a refused camera gets a clear answer, and a guest is added by name", async ({
  academy,
  open,
}) => {
  const { coach, link } = await squad(academy, 1);
  await academy.swimmer(await academy.batch({ name: "Seniors" }), { name: "Aarav Visitor" });
  const page = await open(coach, link, { permissions: [] });
  await press(page, "Scan ID cards");
  await expect(page.getByText("The camera is not allowed")).toBeVisible();
  await expect(page.getByText("Hold up an ID card")).toBeHidden();
  await press(page, "Back to the register");

  await press(page, "Add a guest");
  await page.getByRole("radio", { name: /Aarav Visitor Seniors/ }).click();
  await expect(page.getByTestId("register-row").last()).toContainText(/Aarav Visitor.*Guest/);
});

test("reports lead to a register not taken, and a swimmer sees their own figure", async ({
  academy,
  open,
}) => {
  const { coach, swimmers, sessions, session } = await squad(academy, 2, addDays(today(), -1));
  const mark = { status: "present", method: "tap", markedAt: new Date().toISOString() };
  await coach.post("/attendance", { ...mark, sessionId: session.id, swimmerId: swimmers[0].id });
  const own = await open(
    await academy.login(swimmers[0]),
    `/app/swimmers/${swimmers[0].id}?tab=attendance`,
  );
  await expect(own.getByText("100%")).toBeVisible();
  await expectAccessible(own);

  const page = await open(coach, "/app/attendance");
  await expect(page.getByRole("button", { name: /Morning Juniors.*50%/ })).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Export/ }).click();
  expect((await download).suggestedFilename()).toBe(`attendance-${today().slice(0, 7)}.csv`);
  await page.getByRole("tab", { name: "At risk" }).click();
  await expect(
    page.getByRole("button", { name: "Ring Parent One, guardian of Swimmer 02" }),
  ).toBeVisible();

  await page.getByRole("tab", { name: "Not taken" }).click();
  await page.getByRole("tab", { name: "Day" }).click();
  await press(page, "Previous");
  await page
    .getByRole("button", { name: /Morning Juniors.*12:00 am$/ })
    .last()
    .click();
  await press(page, "Rest present");
  await expect
    .poll(async () => (await coach.get(`/sessions/${sessions[0].id}`)).status)
    .toBe("held");
});

async function touchScreen(phone) {
  const devTools = await phone.context().newCDPSession(phone);
  return {
    finger: (type, ...touchPoints) =>
      devTools.send("Input.dispatchTouchEvent", { type, touchPoints }),
    async pointOn(n) {
      const { x, y } = await row(phone, nameOf(n)).boundingBox();
      return { x: x + 100, y: y + 20 };
    },
  };
}

test("a finger marks once for a tap or a hold, and never for a scroll", async ({
  academy,
  open,
}) => {
  const { coach, swimmers, session, link } = await squad(academy, 30);
  const phone = await open(coach, link, { hasTouch: true });
  const { finger, pointOn } = await touchScreen(phone);
  await expect(row(phone, nameOf(29))).toBeAttached();

  await row(phone, nameOf(0)).tap();
  await expect(row(phone, nameOf(0), "Present")).toBeVisible();
  await finger("touchStart", await pointOn(1));
  await expect(row(phone, nameOf(1), "Absent")).toBeVisible();
  await finger("touchEnd");

  const from = await pointOn(6);
  await finger("touchStart", from);
  await Promise.all([40, 120, 240].map((up) => finger("touchMove", { ...from, y: from.y - up })));
  await finger("touchEnd");
  await expect(row(phone, nameOf(0))).not.toBeInViewport();
  await row(phone, nameOf(29)).tap();

  const historyOf = async ({ id }) =>
    (await coach.get(`/attendance/history?sessionId=${session.id}&swimmerId=${id}`)).items.map(
      ({ status }) => status,
    );
  await expect.poll(() => historyOf(swimmers[29])).toEqual(["present"]);
  expect((await Promise.all(swimmers.slice(0, 29).map(historyOf))).flat()).toEqual([
    "present",
    "absent",
  ]);
});

test("two thumbs whose taps overlap mark both rows", async ({ academy, open }) => {
  const { coach, marks, link } = await squad(academy, 3);
  const phone = await open(coach, link, { hasTouch: true });
  const { finger, pointOn } = await touchScreen(phone);
  const left = { ...(await pointOn(0)), id: 0 };
  const right = { ...(await pointOn(2)), id: 1 };
  await Promise.all([
    finger("touchStart", left),
    finger("touchStart", left, right),
    finger("touchEnd", left),
    finger("touchEnd", right),
  ]);
  await expect.poll(marks).toMatchObject([{ status: "present" }, { status: "present" }]);
});

test("with no signal, a swimmer's history leads with the mark that waits", async ({
  academy,
  open,
}) => {
  const { coach, marks, link } = await squad(academy, 1);
  const page = await open(coach, link);
  await row(page, nameOf(0)).click();
  await expect.poll(marks).toHaveLength(1);
  await press(page, "Details for Swimmer 01");
  await expect(page.getByText("Counts")).toBeVisible();
  await press(page, "Close");

  await page.context().setOffline(true);
  await row(page, nameOf(0)).click();
  await press(page, "Details for Swimmer 01");
  await expect(page.getByRole("dialog").last()).toContainText(/Late · Tap.*Counts.*Present · Tap/);
});

test("the browser's Back leaves scan mode for the register", async ({ academy, open }) => {
  const { coach, link } = await squad(academy, 1);
  const page = await open(coach, "/app/", { permissions: [] });
  await page.getByTestId("session-at-hand").first().click();
  await press(page, "Scan ID cards");
  await expect(page.getByText("The camera is not allowed")).toBeVisible();
  await page.goBack();
  await expect(row(page, nameOf(0))).toBeVisible();
  await expect(page).toHaveURL(new RegExp(link));
});

import { beforeEach, expect, test } from "vitest";
import { readWorkout } from "@shared/formats/workout/read";
import { startServer } from "./harness";

const server = await startServer();
const content = { title: "Pace", type: "swim", sets: readWorkout("8x100 free 85%").rows };
let academy, coach, seniors, juniors, asha, kabir, sessionOn;

const write = (more) => coach.post("/plans", { ...content, ...more });
const list = async (caller, query = "") => (await caller.get(`/plans?${query}`)).items;
const statusOf = async (caller, ...call) => (await caller.send(...call)).status;
const loggedMetres = async () => (await coach.get("/dashboard")).training.at(-1).distanceM;

// Kabir moves up to Asha's batch on 8 June.
beforeEach(async () => {
  academy = await server.academy();
  coach = await academy.coach();
  seniors = await academy.batch({ name: "Seniors" });
  juniors = await academy.batch({ name: "Juniors" });
  asha = await academy.login(await academy.swimmer(seniors, { name: "Asha" }));
  kabir = await academy.login(await academy.swimmer(juniors, { name: "Kabir" }));
  await coach.patch(`/swimmers/${kabir.swimmerId}`, {
    batchId: seniors.id,
    effectiveOn: "2026-06-08",
  });
  const { items } = await coach.get(
    `/sessions?from=2026-06-01&to=2026-06-14&batchId=${seniors.id}`,
  );
  sessionOn = (day) => items.find(({ date }) => date === `2026-06-${day}`).id;
});

test("a plan follows its session, and keeps that date when taken off it", async () => {
  const { id } = await write({ sessionId: sessionOn("03") });
  await coach.patch(`/sessions/${sessionOn("03")}`, { date: "2026-06-04" });
  expect(await list(coach, "from=2026-06-03&to=2026-06-03")).toEqual([]);
  expect(await list(coach, "from=2026-06-04&to=2026-06-04")).toMatchObject([
    { id, distanceM: 800, sets: content.sets },
  ]);
  expect((await coach.get(`/sessions/${sessionOn("03")}`)).hasPlan).toBe(true);
  expect((await coach.get(`/sessions/${sessionOn("05")}`)).hasPlan).toBe(false);
  expect(await statusOf(coach, "PATCH", `/plans/${id}`, { date: "2026-06-05" })).toBe(400);
  expect(await coach.patch(`/plans/${id}`, { sessionId: null })).toMatchObject({
    date: "2026-06-04",
    session: null,
  });
});

test("P1: a swimmer reads only its own plans, and no other assignee", async () => {
  const before = await write({ sessionId: sessionOn("01") });
  const later = await write({ date: "2026-06-09", assignees: { batchIds: [seniors.id] } });
  const both = await write({
    date: "2026-06-01",
    assignees: { swimmerIds: [asha.swimmerId, kabir.swimmerId] },
  });
  await asha.post(`/plans/${both.id}/completions`, { swimmerId: asha.swimmerId });
  const seen = await list(kabir);
  expect(seen.map(({ id, doneCount }) => [id, doneCount])).toEqual([
    [both.id, 0],
    [later.id, 0],
  ]);
  expect(JSON.stringify(seen)).not.toContain(asha.swimmerId);

  const stranger = (await server.academy()).admin;
  expect(await list(stranger)).toEqual([]);
  for (const [caller, ...call] of [
    [kabir, "GET", `/plans/${before.id}`],
    [kabir, "GET", `/plans/${both.id}/squad`],
    [kabir, "GET", `/plans?swimmerId=${asha.swimmerId}`],
    [kabir, "POST", `/plans/${both.id}/completions`, { swimmerId: asha.swimmerId }],
    [kabir, "POST", `/plans/${before.id}/completions`, { swimmerId: kabir.swimmerId }],
    [kabir, "DELETE", `/plans/${both.id}/completions?swimmerId=${asha.swimmerId}`],
    [stranger, "GET", `/plans/${both.id}`],
    [stranger, "POST", "/plans", { ...content, sessionId: sessionOn("01") }],
    [stranger, "POST", "/plans", { ...both, assignees: { swimmerIds: [asha.swimmerId] } }],
  ]) {
    expect(await statusOf(caller, ...call), call.join(" ")).toBe(403);
  }
});

test("N5: a best of 1:08.00 in the academy's pool gives 1:20.00 at 85%", async () => {
  const trial = { swimmerId: asha.swimmerId, event: "100 free", date: "2026-06-01" };
  await coach.post("/trials", { ...trial, timeMs: 68_000 });
  await coach.post("/trials", { ...trial, timeMs: 66_000, course: "25m" });
  const { id } = await write({ sessionId: sessionOn("08") });
  expect((await asha.get(`/plans/${id}`)).mine.targets).toMatchObject([{ targetMs: 80_000 }]);
  expect((await coach.get(`/plans/${id}/squad`)).swimmers).toMatchObject([
    { name: "Asha", targets: [{ targetMs: 80_000 }] },
    { name: "Kabir", targets: [] },
  ]);
});

test("the squad flags injuries that are not cleared", async () => {
  const injury = { swimmerId: asha.swimmerId, date: "2026-06-01", severity: "minor" };
  await coach.post("/injuries", { ...injury, bodyPart: "Shoulder", status: "active" });
  await coach.post("/injuries", { ...injury, bodyPart: "Knee", status: "cleared" });
  const { id } = await write({ sessionId: sessionOn("01") });
  expect((await coach.get(`/plans/${id}/squad`)).swimmers).toMatchObject([
    { injuries: [{ bodyPart: "Shoulder" }] },
  ]);
});

test("metres are logged once, go with an undo and outlive the plan", async () => {
  const { id } = await write({ sessionId: sessionOn("01") });
  const path = `/plans/${id}/completions`;
  const done = { swimmerId: asha.swimmerId, logDurationS: 1200 };
  await Promise.all([asha.post(path, { ...done, note: "Hard" }), asha.post(path, done)]);
  expect(await asha.post(path, done)).toMatchObject({ note: "Hard", logged: true });
  expect((await coach.get(`/plans/${id}/squad`)).swimmers).toMatchObject([
    { completion: { note: "Hard", logged: true } },
  ]);
  expect(await loggedMetres()).toBe(800);
  await asha.delete(`${path}?swimmerId=${asha.swimmerId}`);
  expect(await loggedMetres()).toBe(0);
  await asha.post(path, done);
  await coach.delete(`/plans/${id}`);
  expect(await loggedMetres()).toBe(800);
});

test("logged metres move a weekly goal, and can be logged again once deleted", async () => {
  const { swimmerId } = asha;
  const terms = { metric: "weeklyDistance", baseline: 0, target: 4000, deadline: "2026-07-01" };
  const goal = await coach.post("/goals", { swimmerId, ...terms });
  const { id } = await write({ sessionId: sessionOn("01") });
  const markDone = () => asha.post(`/plans/${id}/completions`, { swimmerId, logDurationS: 1200 });
  await markDone();
  expect((await asha.get(`/goals/${goal.id}`)).current).toBe(800);
  await asha.delete(`/activities/${(await asha.get("/activities")).items[0].id}`);
  expect((await asha.get(`/plans/${id}`)).mine.completion.logged).toBe(false);
  await markDone();
  expect(await loggedMetres()).toBe(800);
});

test("a plan cannot be marked done ahead of its date", async () => {
  const { id } = await write({ sessionId: sessionOn("03") });
  expect(
    await statusOf(asha, "POST", `/plans/${id}/completions`, { swimmerId: asha.swimmerId }),
  ).toBe(409);
});

test("copying last week follows a time change, skips a cancelled session and repeats nothing", async () => {
  await write({ sessionId: sessionOn("01") });
  await write({ sessionId: sessionOn("03") });
  await write({ date: "2026-06-06", assignees: { batchIds: [juniors.id] } });
  await academy.admin.patch(`/batches/${seniors.id}`, {
    start: "06:00",
    end: "07:30",
    effectiveOn: "2026-06-08",
  });
  await coach.patch(`/sessions/${sessionOn("10")}`, { status: "cancelled" });
  const copy = (week) => coach.post("/plan-copies", { week });
  expect(await copy("2026-06-10")).toEqual({ copied: 2, alreadyPlanned: 0, noSession: 1 });
  expect(await copy("2026-06-08")).toEqual({ copied: 0, alreadyPlanned: 2, noSession: 1 });
  expect(await list(coach, "from=2026-06-08")).toMatchObject([
    { sessionId: sessionOn("08"), session: { start: "06:00" } },
    { date: "2026-06-13", assignees: { batchIds: [juniors.id] } },
  ]);
  const first = await coach.get("/plans?limit=3");
  expect([...first.items, ...(await list(coach, `cursor=${first.next}`))]).toEqual(
    await list(coach),
  );
});

test("templates are made once, edited, paged by title and deleted", async () => {
  const id = crypto.randomUUID();
  await coach.post("/plan-templates", { ...content, id });
  await coach.post("/plan-templates", { ...content, id });
  await coach.post("/plan-templates", { ...content, title: "Kick" });
  await coach.patch(`/plan-templates/${id}`, { title: "Aerobic" });
  const { items, next } = await coach.get("/plan-templates?limit=1");
  expect(items).toEqual([{ ...content, id, title: "Aerobic", distanceM: 800 }]);
  await coach.delete(`/plan-templates/${id}`);
  expect(await coach.get(`/plan-templates?cursor=${next}`)).toMatchObject({
    items: [{ title: "Kick" }],
    next: null,
  });
});

test("a plan with no date, or with zero reps, is refused", async () => {
  expect((await coach.send("POST", "/plans", content)).body.error.fields).toHaveProperty("date");
  const sets = [{ ...content.sets[0], reps: 0 }];
  expect(await statusOf(coach, "POST", "/plans", { ...content, sets, date: "2026-06-01" })).toBe(
    400,
  );
});

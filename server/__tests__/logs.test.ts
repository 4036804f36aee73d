import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { openWatchFile, readWatchFile } from "@shared/formats/watch";
import { startServer } from "./harness";

const server = await startServer();
const academy = await server.academy();
const { admin } = academy;
const batch = await academy.batch();
const TODAY = "2026-06-01";

async function swimmerWithLogin() {
  const swimmer = await academy.swimmer(batch);
  return { swimmerId: swimmer.id, own: await academy.login(swimmer) };
}
const statusOf = async (caller, ...request) => (await caller.send(...request)).status;
const swim = { date: TODAY, kind: "swim", distanceM: 2000, durationS: 3000 };
const build = { month: "2026-06", heightCm: 160, weightKg: 50 };
const strain = { bodyPart: "Right shoulder", date: TODAY, severity: "minor" };

describe("activities", () => {
  it("logs, corrects, pages and deletes", async () => {
    const { swimmerId, own } = await swimmerWithLogin();
    const first = await own.post("/activities", { ...swim, swimmerId, strokes: 900 });
    const older = await admin.post("/activities", { ...swim, swimmerId, date: "2026-05-30" });
    expect(first).toMatchObject({ ...swim, source: "manual", strokes: 900, laps: [] });
    const fixed = await own.patch(`/activities/${first.id}`, { distanceM: 2500 });
    expect(fixed).toEqual({ ...first, distanceM: 2500 });

    const page = await own.get("/activities?limit=1");
    expect(page.items).toEqual([fixed]);
    expect((await own.get(`/activities?limit=1&cursor=${page.next}`)).items).toEqual([older]);
    expect((await own.get("/activities?to=2026-05-31")).items).toEqual([older]);
    await own.delete(`/activities/${older.id}`);
    expect((await admin.get(`/activities?swimmerId=${swimmerId}`)).items).toEqual([fixed]);
  });

  it.each([
    { date: "2026-06-02" },
    { distanceM: 0 },
    { distanceM: -50 },
    { distanceM: 1e9 },
    { durationS: 0 },
    { kind: "run" },
  ])("refuses %o, new or as an edit", async (change) => {
    const { swimmerId, own } = await swimmerWithLogin();
    const saved = await own.post("/activities", { ...swim, swimmerId });
    expect(await statusOf(own, "POST", "/activities", { ...swim, swimmerId, ...change })).toBe(400);
    expect(await statusOf(own, "PATCH", `/activities/${saved.id}`, change)).toBe(400);
    expect((await own.get("/activities")).items).toEqual([saved]);
  });

  it("counts swum metres by the week from Monday", async () => {
    const { swimmerId, own } = await swimmerWithLogin();
    for (const change of [
      {},
      { date: "2026-05-31" },
      { kind: "dryland" },
      { date: "2025-01-01" },
    ]) {
      await own.post("/activities", { ...swim, swimmerId, ...change });
    }
    const { weeks } = await own.get(`/activities/weeks?swimmerId=${swimmerId}`);
    expect(weeks.filter(({ sessions }) => sessions > 0)).toEqual([
      { monday: "2026-05-25", distanceM: 2000, durationS: 3000, sessions: 1 },
      { monday: TODAY, distanceM: 2000, durationS: 6000, sessions: 2 },
    ]);
  });
});

describe("N3 watch import", () => {
  const rows = ["1,50,40,32", "2,50,40.25,32", "3,0,30,0", "4,100,100,68"];
  const csv = ["date,lap,distanceM,durationS,strokes", ...rows.map((row) => `${TODAY},${row}`)];
  const [{ laps }] = readWatchFile(openWatchFile(Buffer.from(csv.join("\n")))).workouts;
  const bodyFor = (swimmerId, change = {}, dateTyped = false) => ({
    swimmerId,
    dateTyped,
    swims: [{ date: TODAY, laps, ...change }],
  });

  it("saves the accepted laps once, however often the file comes", async () => {
    const { swimmerId, own } = await swimmerWithLogin();
    const answers = await Promise.all(
      [own, admin].map((who) => who.post("/activities/imports", bodyFor(swimmerId))),
    );
    expect(answers.map(({ repeated }) => repeated).sort()).toEqual([0, 1]);
    const { items } = await own.get("/activities");
    expect(items).toMatchObject([
      { source: "watch", distanceM: 200, durationS: 180, strokes: 132 },
    ]);
    expect(items[0].laps.map(({ durationS }) => durationS)).toEqual([40, 40.25, 100]);
    expect(await statusOf(own, "PATCH", `/activities/${items[0].id}`, { distanceM: 5 })).toBe(409);
  });

  it("knows an undated file again under another date", async () => {
    const { swimmerId, own } = await swimmerWithLogin();
    await own.post("/activities/imports", bodyFor(swimmerId, {}, true));
    const send = (dateTyped) =>
      own.post("/activities/imports", bodyFor(swimmerId, { date: "2026-05-30" }, dateTyped));
    expect((await send(true)).added).toEqual([]);
    expect((await send(false)).added).toHaveLength(1);
  });

  it("replaces only the named swim, and only the swimmer's own of that day", async () => {
    const { swimmerId, own } = await swimmerWithLogin();
    const other = await swimmerWithLogin();
    const typed = await own.post("/activities", { ...swim, swimmerId });
    const dryland = await own.post("/activities", { ...swim, swimmerId, kind: "dryland" });
    const foreign = await admin.post("/activities", { ...swim, swimmerId: other.swimmerId });
    const replacing = ({ id }) =>
      statusOf(own, "POST", "/activities/imports", bodyFor(swimmerId, { replaces: [id] }));
    expect(await replacing(foreign)).toBe(403);
    expect(await replacing(dryland)).toBe(400);
    expect(await replacing(typed)).toBeLessThan(300);
    const left = (await own.get("/activities")).items.map(
      ({ kind, source }) => `${kind} ${source}`,
    );
    expect(left.sort()).toEqual(["dryland manual", "swim watch"]);
    expect(await other.own.get(`/activities/${foreign.id}`)).toEqual(foreign);
  });

  it.each([
    { date: "2026-06-02" },
    { laps: [] },
    { laps: [{ n: 1, distanceM: 0, durationS: 30 }] },
    { laps: [{ n: 1, distanceM: 1e300, durationS: 30 }] },
  ])("refuses %j", async (change) => {
    const { swimmerId, own } = await swimmerWithLogin();
    expect(await statusOf(own, "POST", "/activities/imports", bodyFor(swimmerId, change))).toBe(
      400,
    );
  });
});

describe("N2 health", () => {
  it("gives BMI, and lets a month be edited but not entered twice", async () => {
    const { swimmerId, own } = await swimmerWithLogin();
    const blood = { restingHr: 61, vitD_ngml: 24.5, b12_pgml: 410, hb_gdl: 12.9 };
    const body = { ...build, ...blood, swimmerId, id: randomUUID() };
    const june = await own.post("/health-metrics", body);
    expect(june).toEqual({ ...body, bmi: 19.5 });
    expect(await own.post("/health-metrics", body)).toEqual(june);
    expect(await statusOf(admin, "POST", "/health-metrics", { ...build, swimmerId })).toBe(409);

    await own.patch(`/health-metrics/${june.id}`, { weightKg: 48, hb_gdl: null });
    expect(await own.get(`/health-metrics/${june.id}`)).toEqual({
      ...june,
      weightKg: 48,
      bmi: 18.8,
      hb_gdl: null,
    });
    const may = await own.post("/health-metrics", { ...build, swimmerId, month: "2026-05" });
    expect(await statusOf(own, "PATCH", `/health-metrics/${may.id}`, { month: "2026-06" })).toBe(
      409,
    );
  });

  it.each([
    ["month", { month: "2026-07" }],
    ["heightCm", { heightCm: 1.6 }],
    ["heightCm", { heightCm: 0 }],
    ["weightKg", { weightKg: 500 }],
    ["weightKg", { heightCm: 50, weightKg: 160 }],
    ["restingHr", { restingHr: 61.5 }],
    ["hb_gdl", { hb_gdl: 130 }],
  ])("refuses at %s: %o", async (field, change) => {
    const { swimmerId, own } = await swimmerWithLogin();
    const created = await own.send("POST", "/health-metrics", { ...build, swimmerId, ...change });
    const { id } = await own.post("/health-metrics", { ...build, swimmerId });
    for (const { status, body } of [
      created,
      await own.send("PATCH", `/health-metrics/${id}`, change),
    ]) {
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    }
  });
});

describe("injuries", () => {
  it("lets staff change any, and a swimmer only their own entries", async () => {
    const { swimmerId, own } = await swimmerWithLogin();
    const mine = await own.post("/injuries", { ...strain, swimmerId, notes: "Paddles" });
    const coachs = await admin.post("/injuries", { ...strain, swimmerId });
    expect([mine.status, mine.enteredBySwimmer, coachs.enteredBySwimmer]).toEqual([
      "active",
      true,
      false,
    ]);
    expect(await statusOf(own, "PATCH", `/injuries/${coachs.id}`, { status: "cleared" })).toBe(403);
    expect(await statusOf(own, "DELETE", `/injuries/${coachs.id}`)).toBe(403);
    expect(await admin.patch(`/injuries/${mine.id}`, { status: "cleared" })).toEqual({
      ...mine,
      status: "cleared",
    });
    expect((await own.get("/injuries?status=active")).items).toEqual([coachs]);
    await own.delete(`/injuries/${mine.id}`);
    expect((await own.get("/injuries")).items).toEqual([coachs]);
  });
});

describe("P1", () => {
  it.each([
    ["/activities", swim],
    ["/health-metrics", build],
    ["/injuries", strain],
  ])("%s stay with their swimmer and academy", async (path, details) => {
    const { swimmerId, own } = await swimmerWithLogin();
    const { id } = await own.post(path, { ...details, swimmerId });
    const neighbour = await swimmerWithLogin();
    for (const stranger of [neighbour.own, (await server.academy()).admin]) {
      expect((await stranger.get(path)).items).toEqual([]);
      expect(await statusOf(stranger, "GET", `${path}?swimmerId=${swimmerId}`)).toBe(403);
      expect(await statusOf(stranger, "POST", path, { ...details, swimmerId })).toBe(403);
      expect(await statusOf(stranger, "PATCH", `${path}/${id}`, {})).toBe(403);
      expect(await statusOf(stranger, "DELETE", `${path}/${id}`)).toBe(403);
    }
    const reused = { ...details, id, swimmerId: neighbour.swimmerId };
    expect(await statusOf(neighbour.own, "POST", path, reused)).toBe(403);
  });
});

it("G1 moves goals with every add, edit, import and delete", async () => {
  const { swimmerId, own } = await swimmerWithLogin();
  const aim = (metric, baseline, target) =>
    admin.post("/goals", { swimmerId, metric, baseline, target, deadline: "2026-06-30" });
  const goals = [await aim("weeklyDistance", 1000, 5000), await aim("weight", 52, 48)];
  const currents = () =>
    Promise.all(goals.map(async ({ id }) => (await own.get(`/goals/${id}`)).current));

  const typed = await own.post("/activities", { ...swim, swimmerId });
  const june = await own.post("/health-metrics", { ...build, swimmerId });
  expect(await currents()).toEqual([2000, 50]);
  await own.patch(`/activities/${typed.id}`, { distanceM: 3000 });
  await own.patch(`/health-metrics/${june.id}`, { weightKg: 49 });
  expect(await currents()).toEqual([3000, 49]);
  const laps = [{ n: 1, distanceM: 1500, durationS: 1800 }];
  const { added } = await own.post("/activities/imports", {
    swimmerId,
    swims: [{ date: TODAY, laps, replaces: [typed.id] }],
  });
  expect(await currents()).toEqual([1500, 49]);
  await own.delete(`/activities/${added[0].id}`);
  await own.delete(`/health-metrics/${june.id}`);
  expect(await currents()).toEqual([1000, 52]);
});

import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import sharp from "sharp";
import { expect, test } from "vitest";
import { readWorkout } from "@shared/formats/workout/read";
import { seedDemo } from "../demo/seed";
import { PERSONAL_TABLES } from "../services/deletion";
import { startServer } from "./harness";

const server = await startServer();
const db = server.platform.database.unscoped;
const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
  .png()
  .toBuffer();

/** Every row of every table, as text, so that a new table cannot be overlooked. */
async function rowsMentioning(...texts) {
  const found = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    const hits = rows
      .map((row) => JSON.stringify(row))
      .filter((row) => texts.some((text) => row.includes(text)));
    if (hits.length) found[name] = hits.sort();
  }
  return found;
}

async function freshCode({ email }) {
  await server.nobody.post("/auth/otp/request", { email });
  return { code: server.codeFor(email) };
}

async function addPhoto(admin, swimmer) {
  const { url } = (await admin.upload("/media", picture, "photo.png")).body;
  await admin.patch(`/swimmers/${swimmer.id}`, { photoUrl: url });
  return url;
}

async function family() {
  const academy = await server.academy();
  const batch = await academy.batch();
  const swimmer = await academy.swimmer(batch, { medicalNotes: "Asthma" });
  return { academy, admin: academy.admin, batch, swimmer, login: await academy.login(swimmer) };
}

const keyed = () => ({ "Idempotency-Key": randomUUID() });
const goal = { metric: "eventTime", event: "50 free", baseline: 40_000, target: 35_000 };
const swim = { date: "2026-06-01", kind: "swim", distanceM: 3000, durationS: 3600 };
const dates = { startsOn: "2026-05-01", deadline: "2026-08-01" };
const race = {
  meet: "City Open",
  level: "district",
  medal: "none",
  event: "50 free",
  date: "2026-05-20",
};

// A new table about swimmers fails here until someone decides what deletion does with it.
test("M7: every table that names a swimmer is erased, partly erased or kept on purpose", async () => {
  const partlyErased = ["goals", "injuries", "results"];
  const kept = [
    ...["attendance", "marks", "enrolments", "planSwimmers"],
    ...["feeAssignments", "invoices", "members", "invites"],
  ];
  const named = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === "swimmerId"))
    .map(({ name }) => name);
  expect(named.sort()).toEqual([...PERSONAL_TABLES, ...partlyErased, ...kept].sort());
});

test("M7: what the swimmer entered goes without trace, and the academy's records stay", async () => {
  const { academy, admin, batch, swimmer, login } = await family();
  const sibling = await academy.swimmer(batch, { name: "Vikram Sample" });
  const add = (caller, path, body, swimmerId = swimmer.id) =>
    caller.post(path, { id: randomUUID(), swimmerId, ...body }, keyed());
  const weightGoal = { ...dates, metric: "weight", baseline: 40, target: 42 };
  const injury = { bodyPart: "Knee", date: race.date, severity: "minor" };
  const gone = [
    await add(login, "/injuries", injury),
    await add(admin, "/health-metrics", { month: "2026-05", heightCm: 150, weightKg: 42 }),
    await add(login, "/activities", swim),
    await add(login, "/goals", { ...goal, ...dates }),
    await add(admin, "/goals", weightGoal),
    await add(login, "/competitions", { ...race, timeMs: 34_000 }),
  ];
  const confirmed = await add(login, "/competitions", { ...race, timeMs: 39_000 });
  await admin.post(`/competitions/${confirmed.id}/confirm`);
  const kept = [
    confirmed,
    await add(admin, "/injuries", injury),
    await add(admin, "/goals", { ...goal, ...dates }),
    await add(admin, "/trials", { event: "50 free", date: race.date, timeMs: 38_000 }),
  ];
  await add(admin, "/goals", weightGoal, sibling.id);
  await add(admin, "/activities", swim, sibling.id);
  const photoUrl = await addPhoto(admin, swimmer);
  await addPhoto(admin, sibling);
  const siblings = await rowsMentioning(sibling.id);

  await login.post("/me/deletion", await freshCode(login));

  const left = await rowsMentioning(...gone.map(({ id }) => id), photoUrl.split("/").at(-1));
  // A receipt keeps the id as its key, so that a replay cannot bring the record back.
  expect(Object.keys(left)).toEqual(["writeReceipts"]);
  for (const receipt of left.writeReceipts) expect(JSON.parse(receipt).answer).toBeNull();
  for (const { id } of kept)
    expect(Object.keys(await rowsMentioning(id))).not.toEqual(["writeReceipts"]);
  expect(await login.get(`/swimmers/${swimmer.id}`)).toMatchObject({
    photoUrl: null,
    medicalNotes: "Asthma",
    active: true,
  });
  expect(await rowsMentioning(sibling.id)).toEqual(siblings);
});

test("M7: five meals and two invoices become none and two", async () => {
  const { admin, swimmer, login } = await family();
  const swimmerId = swimmer.id;
  const plan = await admin.post("/fee-plans", {
    name: "Juniors",
    amountPaise: 250_000,
    period: "monthly",
  });
  await admin.post("/fee-assignments", { swimmerId, feePlanId: plan.id, startsOn: "2026-05-01" });
  const [food] = (await login.get("/foods")).items;
  const meal = {
    swimmerId,
    date: swim.date,
    slot: "lunch",
    items: [{ foodId: food.id, grams: 90 }],
  };
  for (let n = 0; n < 5; n++) await login.post("/meals", meal);
  const counts = () =>
    Promise.all(["/meals", "/invoices"].map(async (path) => (await login.get(path)).items.length));
  expect(await counts()).toEqual([5, 2]);
  await login.post("/me/deletion", await freshCode(login));
  expect(await counts()).toEqual([0, 2]);
});

test("M7: a coach's goal no longer counts the erased swims", async () => {
  const { admin, swimmer, login } = await family();
  const swimmerId = swimmer.id;
  const terms = { ...dates, swimmerId, metric: "weeklyDistance", baseline: 1000, target: 2500 };
  const { id } = await admin.post("/goals", terms);
  await login.post("/activities", { ...swim, swimmerId });
  expect((await admin.get(`/goals/${id}`)).status).toBe("achieved");
  await login.post("/me/deletion", await freshCode(login));
  expect((await admin.get(`/goals/${id}`)).status).toBe("active");
  expect((await admin.get("/notifications")).items).toEqual([]);
});

test("M7: a plan's completion goes with its note, and the plan stays", async () => {
  const { admin, swimmer, login } = await family();
  const plan = await admin.post("/plans", {
    title: "Pace",
    type: "swim",
    date: swim.date,
    sets: readWorkout("8x100 free").rows,
    assignees: { swimmerIds: [swimmer.id] },
  });
  const done = { swimmerId: swimmer.id, note: "Felt dizzy", logDurationS: 1800 };
  const key = keyed();
  await login.post(`/plans/${plan.id}/completions`, done, key);
  await login.post("/me/deletion", await freshCode(login));
  expect(await login.post(`/plans/${plan.id}/completions`, done, key)).toEqual({ ok: true });
  expect(await rowsMentioning("Felt dizzy")).toEqual({});
  expect((await login.get("/activities")).items).toEqual([]);
  expect((await login.get(`/plans/${plan.id}`)).doneCount).toBe(0);
});

test("M7: a write replayed after the deletion does not bring its record back", async () => {
  const { swimmer, login } = await family();
  const body = { id: randomUUID(), swimmerId: swimmer.id, ...goal, ...dates };
  await login.post("/goals", body);
  await login.post("/me/deletion", await freshCode(login));
  expect(await login.post("/goals", body)).toEqual({ ok: true });
  expect((await login.get("/goals")).items).toEqual([]);
});

test.each([
  ["/me/deletion", "login"],
  ["/academy/deletion", "admin"],
])("%s refuses a used, foreign, stale or much-guessed code", async (path, role) => {
  const people = await family();
  const caller = people[role];
  await addPhoto(people.admin, people.swimmer);
  const before = await rowsMentioning(people.swimmer.id);
  const refuses = async (body) => expect((await caller.send("POST", path, body)).status).toBe(400);

  await refuses({ code: server.codeFor(caller.email) });
  await refuses(await freshCode({ email: `other-${caller.email}` }));
  const stale = await freshCode(caller);
  server.setTime(server.platform.clock() + 11 * 60_000);
  await refuses(stale);
  const { code } = await freshCode(caller);
  for (let n = 0; n < 5; n++) await refuses({ code: code === "000000" ? "111111" : "000000" });
  await refuses({ code });

  expect(await rowsMentioning(people.swimmer.id)).toEqual(before);
});

test("M8: no row of a deleted academy is left, its tokens end, and others are unchanged", async () => {
  const size = { swimmers: 4, batches: 1, days: 14 };
  const doomed = await seedDemo(server.platform, size, "doomed.example.com");
  const other = await seedDemo(server.platform, size, "other.example.com");
  const admin = await server.signIn(doomed.admin.email);
  const coach = await server.signIn(doomed.coaches[0].email);
  await addPhoto(admin, doomed.swimmers[0]);
  const others = await rowsMentioning(other.admin.academyId);

  await admin.post("/academy/deletion", await freshCode(admin), keyed());

  expect(await rowsMentioning(doomed.admin.academyId)).toEqual({});
  expect((await rowsMentioning("doomed.example.com")).logins).toBeUndefined();
  expect(await rowsMentioning(other.admin.academyId)).toEqual(others);
  for (const caller of [admin, coach]) {
    expect((await caller.send("GET", "/academy")).status).toBe(401);
    const { refreshToken } = caller;
    expect((await caller.send("POST", "/auth/refresh", { refreshToken })).status).toBe(401);
  }
  expect((await server.signIn(admin.email)).memberships).toEqual([]);
});

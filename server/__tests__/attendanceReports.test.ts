import { afterAll, expect, test } from "vitest";
import { startServer } from "./harness";
import { JUNE, registerScene } from "./registerScene";

const server = await startServer();
afterAll(server.close);

const STATUS = { P: "present", L: "late", A: "absent" };

/** One letter a session, from the first; a dash leaves it unmarked. */
async function take({ send }, sessions, swimmer, letters) {
  for (const [n, letter] of [...letters].entries()) {
    if (letter !== "-") await send(sessions[n], swimmer, STATUS[letter]);
  }
}

test("S4 sessions never opened are not taken, and count for nobody", async () => {
  const scene = await registerScene(server, ["Asha"]);
  const { admin, sessions, swimmers, summary } = scene;
  server.setTime("2026-06-11", "06:00");
  await take(scene, sessions, swimmers[0], "PP-PPLP-PP");
  expect(await summary(`swimmerId=${swimmers[0].id}`)).toMatchObject({
    held: 8,
    late: 1,
    pct: 100,
  });
  const { items } = await admin.get(`/attendance/not-taken?${JUNE}`);
  expect(items.map(({ date }) => date)).toEqual(["2026-06-08", "2026-06-03"]);
});

test("A1 only sessions within the enrolment count, and unmarked is absent", async () => {
  const scene = await registerScene(server, ["Asha"]);
  const { academy, batch, sessions, swimmers, summary } = scene;
  server.setTime("2026-06-20");
  await take(scene, sessions, swimmers[0], "P".repeat(20));
  const joiner = await academy.swimmer(batch, { joinedOn: "2026-06-17" });
  await take(scene, sessions.slice(16), joiner, "PP-P");
  expect(await summary(`swimmerId=${joiner.id}`)).toMatchObject({ held: 4, absent: 1, pct: 75 });
  expect(await summary()).toMatchObject({ held: 24, present: 23 });
});

test("S5 a transfer keeps the old batch's history", async () => {
  const scene = await registerScene(server, ["Asha"]);
  const { admin, batch, sessions, swimmers, dailyBatch, sessionsOf, summary } = scene;
  const other = await dailyBatch({ name: "Squad" });
  server.setTime("2026-06-15");
  await take(scene, sessions, swimmers[0], "PPAPPPAPPP");
  await take(scene, (await sessionsOf(other)).slice(10), swimmers[0], "PPPPP");
  expect(await summary(`batchId=${other.id}`)).toMatchObject({ held: 0, extra: 5 });

  await admin.patch(`/swimmers/${swimmers[0].id}`, {
    batchId: other.id,
    effectiveOn: "2026-06-11",
  });
  expect(await summary(`swimmerId=${swimmers[0].id}`)).toMatchObject({ pct: 86.7, extra: 0 });
  expect(await summary(`batchId=${batch.id}`)).toMatchObject({ held: 10, pct: 80 });
  expect(await summary(`batchId=${other.id}`)).toMatchObject({ held: 5, pct: 100, extra: 0 });
});

test("A2 and A3 groups pool their counts, and a guest stays outside them", async () => {
  const scene = await registerScene(server, ["Asha"]);
  const { academy, admin, sessions, swimmers, dailyBatch, sessionsOf, summary } = scene;
  const squad = await dailyBatch({ name: "Squad" });
  const kabir = await academy.swimmer(squad);
  const squadSessions = await sessionsOf(squad);
  expect((await admin.get("/dashboard")).attendanceTodayPct).toBe(0);
  server.setTime("2026-06-30");
  await take(scene, sessions, swimmers[0], "PPPPPPPPPA");
  await take(scene, squadSessions, kabir, "AP".repeat(15));
  await take(scene, squadSessions, swimmers[0], "P");

  const { total, batches, days } = await admin.get(`/attendance/breakdown?${JUNE}`);
  expect(total).toMatchObject({ held: 40, pct: 60, extra: 1 });
  expect(batches).toMatchObject([
    { sessions: 10, pct: 90 },
    { name: "Squad", pct: 50 },
  ]);
  expect(days.slice(0, 2)).toMatchObject([{ date: "2026-06-01", pct: 50 }, { pct: 100 }]);
  expect(await summary(`swimmerId=${swimmers[0].id}`)).toMatchObject({ pct: 90, extra: 1 });
  expect((await admin.get("/dashboard")).attendanceTodayPct).toBe(100);
});

test("a swimmer's marks are all found as backdated moves make them a guest and a member", async () => {
  const scene = await registerScene(server, ["Asha"]);
  const { admin, sessions, swimmers, dailyBatch, sessionsOf, summary } = scene;
  const [{ id, batchId }] = swimmers;
  const squad = await dailyBatch({ name: "Squad" });
  server.setTime("2026-06-10");
  await take(scene, sessions, swimmers[0], "PPP");
  await take(scene, await sessionsOf(squad), swimmers[0], "P");

  for (const [to, counts] of [
    [batchId, { present: 3, extra: 1 }],
    [squad.id, { present: 1, extra: 3 }],
    [batchId, { present: 3, extra: 1 }],
  ]) {
    await admin.patch(`/swimmers/${id}`, { batchId: to, effectiveOn: "2026-06-01" });
    expect(await summary(`swimmerId=${id}`)).toMatchObject(counts);
    expect((await admin.get(`/attendance?swimmerId=${id}`)).items).toHaveLength(4);
  }
});

test("a swimmer's login sees its own calendar and figures, and nobody else's", async () => {
  const scene = await registerScene(server);
  const [asha, kabir] = scene.swimmers;
  server.setTime("2026-06-03");
  await take(scene, scene.sessions, asha, "PL");
  await take(scene, scene.sessions, kabir, "PPP");
  const login = await scene.academy.login(asha);

  const own = await login.get(`/attendance/calendar?month=2026-06&swimmerId=${asha.id}`);
  expect(own.sessions.map(({ status }) => status)).toEqual([null, "late", "present"]);
  expect(await login.get(`/attendance/summary?${JUNE}`)).toEqual(own.summary);
  const { items } = await login.get(`/attendance?sessionId=${scene.sessions[0].id}`);
  expect(items.map(({ swimmerId }) => swimmerId)).toEqual([asha.id]);
  expect((await login.send("GET", `/attendance?swimmerId=${kabir.id}`)).status).toBe(403);
});

test("swimmers under 75% or absent three times running are at risk", async () => {
  const scene = await registerScene(server, ["Exactly", "Low", "Running", "Left"]);
  const { admin, sessions, swimmers } = scene;
  server.setTime("2026-06-12");
  const records = ["AAAPPPPPPPPL", "PAPAPAPAPPPP", "PPPPPPPPPA-A", "AAAAAAAAAAAA"];
  for (const [n, letters] of records.entries()) await take(scene, sessions, swimmers[n], letters);
  await admin.delete(`/swimmers/${swimmers[3].id}`);
  expect((await admin.get("/attendance/at-risk")).items).toMatchObject([
    { name: "Low", pct: 66.7, absentRunning: 0, guardianContact: "+919000000001" },
    { name: "Running", pct: 75, absentRunning: 3 },
  ]);
});

test("the month's register opens in a spreadsheet with names kept as text", async () => {
  const scene = await registerScene(server, ["=1+1", "आशा, राव"]);
  server.setTime("2026-06-03");
  await take(scene, scene.sessions, scene.swimmers[1], "PLA");
  const { text } = await scene.admin.send("GET", "/attendance/register.csv?month=2026-06");
  const [header, first, second] = text.split("\r\n");
  expect(header).toMatch(/^\uFEFFBatch,Code,Name,Mon 1,.*,Tue 30,Held,/);
  expect(first).toContain(`"'=1+1",A,A,A,`);
  expect(second).toMatch(/^Morning Juniors,10002,"आशा, राव",P,L,A,+3,1,1,1,0,66.7$/);
});

test("an attendance goal follows the marks of the whole session", async () => {
  const { admin, sessions, swimmers, send } = await registerScene(server);
  const terms = { metric: "attendancePct", baseline: 50, target: 90, deadline: "2026-06-30" };
  const { id } = await admin.post("/goals", { ...terms, swimmerId: swimmers[0].id });
  await send(sessions[0], swimmers[0], "present");
  expect((await admin.get(`/goals/${id}`)).current).toBe(100);
  server.setTime("2026-06-02");
  await send(sessions[1], swimmers[1], "present");
  expect((await admin.get(`/goals/${id}`)).current).toBe(50);
});

test.each(["from=2026-06-02&to=2026-06-01", "from=1990-01-01&to=2026-06-01", "from=June&to=x", ""])(
  "the period %j is refused",
  async (query) => {
    const { admin } = await server.academy();
    expect((await admin.send("GET", `/attendance/summary?${query}`)).status).toBe(400);
  },
);

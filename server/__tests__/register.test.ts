import { afterAll, expect, test } from "vitest";
import { unpackRegister } from "@shared/formats/poolside";
import { registerScene } from "./registerScene";
import { startServer } from "./harness";

const server = await startServer();
afterAll(server.close);

async function firstDay() {
  const scene = await registerScene(server);
  const [asha, kabir] = scene.swimmers;
  return { ...scene, asha, kabir, session: scene.sessions[0], coach: await scene.academy.coach() };
}

test("a register shows the roster, its flags, and who marked whom, how and when", async () => {
  const { admin, coach, session, asha, kabir, mark, register } = await firstDay();
  await admin.patch(`/swimmers/${kabir.id}`, { medicalNotes: "Asthma" });
  const injury = { swimmerId: kabir.id, date: "2026-06-01", severity: "minor", notes: "" };
  await admin.post("/injuries", { ...injury, bodyPart: "Shoulder", status: "active" });
  await admin.post("/injuries", { ...injury, bodyPart: "Knee", status: "cleared" });
  await coach.post("/attendance", mark(session, asha, "late", "05:45", { id: undefined }));

  const read = await register(session);
  expect(read.session).toMatchObject({ batchName: "Morning Juniors", status: "held" });
  expect(read.rows).toMatchObject([
    {
      name: "Asha",
      mark: {
        status: "late",
        method: "tap",
        markedByName: "Leela Nair",
        markedAt: "2026-06-01T05:45:00.000+05:30",
      },
    },
    { name: "Kabir", medicalNotes: "Asthma", injuries: ["Shoulder"], mark: null },
    { name: "Meera", guest: false, injuries: [] },
  ]);
  const { items } = await admin.get(`/attendance?sessionId=${session.id}`);
  expect(items).toMatchObject([{ swimmerId: asha.id, status: "late", markedBy: coach.uid }]);
});

test("A5 a stamp from the future is capped, and a replay changes nothing", async () => {
  const { admin, coach, session, asha, mark, statuses } = await firstDay();
  server.setTime("2026-06-01", "05:40");
  const ahead = mark(session, asha, "absent", "07:40");
  await admin.post("/attendance", ahead);
  server.setTime("2026-06-01", "05:41");
  await coach.post("/attendance", mark(session, asha, "present", "05:41"));
  server.setTime("2026-06-01", "05:42");
  await admin.post("/attendance", ahead);

  expect((await statuses(session))[0]).toBe("present");
  const history = await admin.get(
    `/attendance/history?sessionId=${session.id}&swimmerId=${asha.id}`,
  );
  expect(history.items).toMatchObject([
    { status: "present", inForce: true },
    { status: "absent", inForce: false },
  ]);
});

test("A5 a coach whose offline mark lost is told, once", async () => {
  const { coach, session, asha, mark, send } = await firstDay();
  await send(session, asha, "absent", "05:50");
  const offline = mark(session, asha, "present", "05:35");
  await coach.post("/attendance", [offline]);
  const { lost } = await coach.post("/attendance", [offline]);

  expect(lost).toMatchObject([{ swimmerName: "Asha", status: "absent", by: "Ravi Menon" }]);
  expect((await coach.get("/notifications")).items).toMatchObject([
    { topic: "attendance", topicId: session.id },
  ]);
});

test("A6 a scan leaves a late swimmer late", async () => {
  const { session, asha, send, statuses } = await firstDay();
  await send(session, asha, "late", "05:45");
  expect((await send(session, asha, "present", "05:50", { method: "qr" })).lost).toEqual([]);
  expect((await statuses(session))[0]).toBe("late");
});

test("A15 marking the rest only fills gaps", async () => {
  const { coach, session, asha, swimmers, mark, send, statuses } = await firstDay();
  await send(session, asha, "absent", "05:40");
  await coach.post(
    "/attendance",
    swimmers.map((one) => mark(session, one, "present", "06:00", { fill: true })),
  );
  expect(await statuses(session)).toEqual(["absent", "present", "present"]);
});

test.each(["cleared", "undone"])("A14 a stray tap that is %s leaves nobody absent", async (how) => {
  const { session, asha, send, register, summary } = await firstDay();
  const { items } = await send(session, asha, "present");
  expect((await summary()).absent).toBe(2);
  await send(session, asha, "cleared", "05:36", how === "undone" ? { undoes: items[0].id } : {});
  expect((await register(session)).session.status).toBe("planned");
  expect(await summary()).toMatchObject({ held: 0, absent: 0, pct: null });
});

test("A14 a session started by hand stays held with no mark left", async () => {
  const { admin, session, asha, send, register } = await firstDay();
  await admin.patch(`/sessions/${session.id}`, { status: "held" });
  await send(session, asha, "present");
  await send(session, asha, "cleared", "05:36");
  expect((await register(session)).session.status).toBe("held");
});

test("A4 cancelling blocks marks, and keeps those made without counting them", async () => {
  const { admin, session, asha, kabir, mark, statuses, summary } = await firstDay();
  const [saved, offline] = [asha, kabir].map((one) => mark(session, one, "present"));
  await admin.post("/attendance", saved);
  await admin.patch(`/sessions/${session.id}`, { status: "cancelled" });

  expect((await admin.send("POST", "/attendance", offline)).status).toBe(409);
  expect((await admin.send("POST", "/attendance", saved)).ok).toBe(true);
  expect(await statuses(session)).toEqual(["present", undefined, undefined]);
  expect((await summary()).held).toBe(0);

  await admin.patch(`/sessions/${session.id}`, { status: "planned" });
  await admin.post("/attendance", offline);
  expect(await summary()).toMatchObject({ held: 3, present: 2 });
});

test("A13 a session whose only import was undone while cancelled is restored as planned", async () => {
  const { admin, session, asha } = await firstDay();
  const csv = `swimmerCode,timestamp\n${asha.code},2026-06-01 05:25\n`;
  const { body } = await admin.upload("/attendance/imports", csv);
  await admin.patch(`/sessions/${session.id}`, { status: "cancelled" });
  await admin.delete(`/attendance/imports/${body.id}`);
  expect((await admin.patch(`/sessions/${session.id}`, { status: "planned" })).status).toBe(
    "planned",
  );
});

test("a substitute's phone keeps the session that they cover", async () => {
  const { admin, coach, sessions } = await firstDay();
  await admin.patch(`/sessions/${sessions[8].id}`, { substituteUid: coach.uid });
  const kept = (await coach.get("/attendance/poolside")).sessions;
  expect(kept.at(-1)).toMatchObject({ id: sessions[8].id, coachUid: coach.uid });
});

test("bad marks are refused whole", async () => {
  const { academy, admin, coach, sessions, session, asha, kabir, mark, statuses } =
    await firstDay();
  const good = mark(session, asha, "present");
  const coachs = mark(session, kabir, "late");
  await coach.post("/attendance", coachs);
  const refusals = [
    [400, []],
    [400, { ...good, status: "here" }],
    [400, { ...good, markedAt: "yesterday" }],
    [400, [good, mark(sessions[1], kabir, "present")]],
    [409, mark(sessions[1], asha, "present")],
    [403, { ...good, id: coachs.id }],
    [403, [good, mark(session, kabir, "cleared", "06:00", { undoes: coachs.id })]],
  ];
  for (const [status, body] of refusals) {
    expect((await admin.send("POST", "/attendance", body)).status).toBe(status);
  }
  expect((await (await academy.login(asha)).send("POST", "/attendance", good)).status).toBe(403);
  expect(await statuses(session)).toEqual([undefined, "late", undefined]);
  const { body } = await admin.send("POST", "/attendance", { ...good, status: "here" });
  expect(body.error.message).toContain("present, late, absent or cleared");
});

test("a phone keeps its coach's three weeks, and two days of everyone else's", async () => {
  const { academy, admin, coach, sessions, asha, dailyBatch, send, register } = await firstDay();
  const guest = await academy.swimmer(await dailyBatch({ coachUid: coach.uid }), { name: "Aarav" });
  server.setTime("2026-06-10");
  await send(sessions[9], asha, "late");
  await send(sessions[9], guest, "present");

  const pack = await admin.get("/attendance/poolside");
  const dates = (uid) =>
    pack.sessions.filter(({ coachUid }) => coachUid === uid).map(({ date }) => date);
  expect([dates(admin.uid)[0], dates(admin.uid).at(-1)]).toEqual(["2026-06-03", "2026-06-24"]);
  expect(dates(coach.uid)).toEqual(["2026-06-10", "2026-06-11"]);
  expect(pack.rosters).toHaveLength(2);
  const read = await register(sessions[9]);
  const rows = read.rows.map((row) => ({ ...row, mark: row.mark && { ...row.mark, id: "" } }));
  expect(rows.at(-1)).toMatchObject({ name: "Aarav", guest: true });
  expect(unpackRegister(pack, sessions[9].id)).toEqual({ ...read, rows });
});

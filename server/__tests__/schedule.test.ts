import { beforeEach, describe, expect, it } from "vitest";
import { startServer } from "./harness";

const server = await startServer();
let academy, admin;
beforeEach(async () => {
  server.setTime("2026-06-01");
  academy = await server.academy();
  admin = academy.admin;
});

const sessionsOf = async (batch, from = "2024-01-01", to = "2030-01-01", caller = admin) =>
  (await caller.get(`/sessions?batchId=${batch.id}&from=${from}&to=${to}&limit=500`)).items;
const on = async (batch, day) => (await sessionsOf(batch, day, day))[0];
const planned = async (batch) => (await sessionsOf(batch)).filter((s) => s.status === "planned");
const edit = (batch, body) => admin.patch(`/batches/${batch.id}`, body);
const change = async (batch, day, body) =>
  admin.patch(`/sessions/${(await on(batch, day)).id}`, body);
const close = (from, to, more = {}) =>
  admin.post("/closures", { from, to, reason: "Gala", ...more });
const titles = async (login) =>
  (await login.get("/notifications")).items.map(({ title }) => title).sort();

describe("generation", () => {
  it("S1: makes 24 sessions once, keeps cancelled ones, and catches up after downtime", async () => {
    const batch = await academy.batch();
    await change(batch, "2026-06-03", { status: "cancelled" });
    await server.runJobs();
    expect(await sessionsOf(batch)).toHaveLength(24);
    server.setTime("2026-06-15");
    await server.runJobs();
    expect(await sessionsOf(batch)).toHaveLength(30);
    expect((await on(batch, "2026-06-03")).status).toBe("cancelled");
  });

  it("S2: gives 11 sessions a week from three slots", async () => {
    const weekdays = [1, 2, 3, 4, 5];
    const moreSlots = [
      { weekdays, start: "17:00", end: "18:30" },
      { weekdays: [6], start: "07:00", end: "09:00" },
    ];
    expect(
      await sessionsOf(await academy.batch({ weekdays, moreSlots }), "2026-06-01", "2026-06-07"),
    ).toHaveLength(11);
  });

  it.each([
    [{ end: "05:00" }, "end"],
    [{ weekdays: [] }, "weekdays"],
    [{ startsOn: "2024-05-01" }, "startsOn"],
    [{ endsOn: "2026-05-31" }, "endsOn"],
    [{ moreSlots: [{ weekdays: [1], start: "05:30", end: "06:00" }] }, "moreSlots.0.start"],
  ])("refuses %j at its field", async (bad, field) => {
    await expect(academy.batch(bad)).rejects.toThrow(`"fields":{"${field}"`);
    const batch = await academy.batch();
    const { status, body } = await admin.send("PATCH", `/batches/${batch.id}`, bad);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });
});

describe("edits", () => {
  it("S3: applies from a date, keeps ids, and counts first without saving", async () => {
    const batch = await academy.batch();
    const { id } = await on(batch, "2026-06-08");
    const body = { start: "06:00", effectiveOn: "2026-06-08" };
    expect(await admin.post(`/batches/${batch.id}/preview`, body)).toEqual({
      changed: 21,
      added: 0,
      cancelled: 0,
      warnings: [],
    });
    expect((await on(batch, "2026-06-08")).start).toBe("05:30");
    expect((await edit(batch, body)).start).toBe("06:00");
    expect((await on(batch, "2026-06-01")).start).toBe("05:30");
    expect(await on(batch, "2026-06-08")).toMatchObject({ id, start: "06:00" });
  });

  it("S3: leaves held and moved sessions, and cancels dropped ones until their slot returns", async () => {
    const batch = await academy.batch();
    const held = await change(batch, "2026-06-01", { status: "held" });
    const moved = await change(batch, "2026-06-03", { date: "2026-06-04" });
    const { id } = await on(batch, "2026-06-05");
    await edit(batch, { weekdays: [1, 3], start: "06:00" });
    expect(await sessionsOf(batch, "2026-06-01", "2026-06-05")).toMatchObject([
      held,
      moved,
      { id, status: "cancelled" },
    ]);
    await edit(batch, { weekdays: [1, 3, 5] });
    expect(await on(batch, "2026-06-05")).toMatchObject({ id, status: "planned", start: "06:00" });
  });

  it("follows the first and last day, moved either way", async () => {
    const batch = await academy.batch({ endsOn: "2026-06-07" });
    const counts = [];
    for (const body of [
      { startsOn: "2026-05-25" },
      { endsOn: "2026-06-14" },
      { startsOn: "2026-06-08" },
      { endsOn: "2026-06-08" },
      { endsOn: null },
    ]) {
      await edit(batch, body);
      counts.push((await planned(batch)).length);
    }
    expect(counts).toEqual([6, 9, 3, 1, 21]);
  });

  it("archives a batch with its extra sessions, and reopens it", async () => {
    const batch = await academy.batch({ startsOn: "2026-05-25" });
    await admin.post("/sessions", {
      batchId: batch.id,
      date: "2026-06-06",
      start: "07:00",
      end: "08:00",
    });
    await admin.delete(`/batches/${batch.id}`);
    expect(await planned(batch)).toHaveLength(3);
    expect((await admin.get("/batches")).items).toEqual([]);
    await edit(batch, { archived: false });
    expect(await planned(batch)).toHaveLength(27);
  });
});

describe("one session", () => {
  it("S4: is not held by time passing, nor started before its day", async () => {
    const batch = await academy.batch({ startsOn: "2026-05-25" });
    expect((await on(batch, "2026-05-25")).status).toBe("planned");
    await expect(change(batch, "2026-06-03", { status: "held" })).rejects.toThrow("409");
  });

  it("is held again when restored, if it was held", async () => {
    const batch = await academy.batch();
    await change(batch, "2026-06-01", { status: "held" });
    await change(batch, "2026-06-01", { status: "cancelled" });
    expect((await change(batch, "2026-06-01", { status: "planned" })).status).toBe("held");
  });

  it("A14: stays held without marks once started by hand, until the start is undone", async () => {
    const batch = await academy.batch();
    const swimmerId = (await academy.swimmer(batch)).id;
    const sessionId = (await on(batch, "2026-06-01")).id;
    const mark = (status, time) =>
      admin.post("/attendance", {
        sessionId,
        swimmerId,
        status,
        method: "tap",
        markedAt: `2026-06-01T${time}:00+05:30`,
      });
    await mark("present", "05:35");
    expect(await change(batch, "2026-06-01", { status: "held" })).toMatchObject({
      attended: 1,
      headcount: 1,
    });
    await expect(change(batch, "2026-06-01", { status: "planned" })).rejects.toThrow("409");
    await mark("cleared", "05:36");
    expect((await on(batch, "2026-06-01")).status).toBe("held");
    expect((await change(batch, "2026-06-01", { status: "planned" })).status).toBe("planned");
  });

  it("moves attendance goals when it is started, cancelled and restored", async () => {
    const batch = await academy.batch();
    const swimmerId = (await academy.swimmer(batch)).id;
    const goal = await admin.post("/goals", {
      swimmerId,
      metric: "attendancePct",
      baseline: 70,
      target: 90,
      deadline: "2026-06-30",
    });
    const figures = [];
    for (const status of ["held", "cancelled", "planned"]) {
      await change(batch, "2026-06-01", { status });
      figures.push((await admin.get(`/goals/${goal.id}`)).current);
    }
    expect(figures).toEqual([0, 70, 0]);
  });

  it("takes the timetable's new time when restored", async () => {
    const batch = await academy.batch();
    await change(batch, "2026-06-03", { status: "cancelled", reason: "Storm" });
    await edit(batch, { start: "06:00" });
    expect(await change(batch, "2026-06-03", { status: "planned" })).toMatchObject({
      start: "06:00",
      cancelReason: "",
    });
  });

  it("takes a substitute who is a coach, and cannot be moved onto a twin", async () => {
    const batch = await academy.batch();
    const parent = await academy.login(await academy.swimmer(batch));
    const substituteUid = (await academy.coach("Leela Nair")).uid;
    expect((await change(batch, "2026-06-03", { substituteUid })).coachName).toBe("Leela Nair");
    await expect(change(batch, "2026-06-03", { substituteUid: parent.uid })).rejects.toThrow("400");
    await expect(change(batch, "2026-06-03", { date: "2026-06-05" })).rejects.toThrow("409");
  });
});

describe("closures", () => {
  it("S6: restores only what it cancelled and no other closure covers", async () => {
    const batch = await academy.batch();
    const other = await academy.batch();
    await change(batch, "2026-06-08", { status: "cancelled" });
    const first = await close("2026-06-08", "2026-06-12", { batchIds: [batch.id] });
    await close("2026-06-12", "2026-06-12", { reason: "Repairs" });
    expect((await on(other, "2026-06-10")).status).toBe("planned");
    await admin.delete(`/closures/${first.id}`);
    expect(await sessionsOf(batch, "2026-06-08", "2026-06-12")).toMatchObject([
      { cancelledBy: "hand" },
      { status: "planned" },
      { cancelledBy: "closure", cancelReason: "Repairs" },
    ]);
  });

  it("S6: cancels sessions generated later", async () => {
    const batch = await academy.batch();
    await close("2026-08-03", "2026-08-03");
    server.setTime("2026-06-20");
    await server.runJobs();
    expect((await on(batch, "2026-08-03")).status).toBe("cancelled");
  });
});

describe("swimmers", () => {
  it("S5: moves many from a date, leaving earlier rosters", async () => {
    const [a, b] = [await academy.batch(), await academy.batch()];
    const swimmerIds = [(await academy.swimmer(a)).id, (await academy.swimmer(a)).id];
    await admin.post("/enrolments", {
      swimmerIds,
      fromBatchId: a.id,
      toBatchId: b.id,
      effectiveOn: "2026-06-05",
    });
    const headcounts = async (batch) =>
      (await sessionsOf(batch, "2026-06-03", "2026-06-05")).map((s) => s.headcount);
    expect([await headcounts(a), await headcounts(b)]).toEqual([
      [2, 0],
      [0, 2],
    ]);
    expect((await admin.get(`/batches/${a.id}`)).placesTaken).toBe(2);
    expect((await admin.get(`/enrolments?batchId=${a.id}`)).items).toMatchObject([
      { to: "2026-06-04" },
      { to: "2026-06-04" },
    ]);
    expect(
      (await admin.send("POST", "/enrolments", { swimmerIds, fromBatchId: b.id })).status,
    ).toBe(409);
  });

  it("S7: names a full batch and clashes, and refuses neither", async () => {
    const a = await academy.batch({ name: "A" });
    const b = await academy.batch({ name: "B", start: "06:30", end: "08:00", capacity: 1 });
    await academy.swimmer(b);
    const joining = {
      swimmerIds: [(await academy.swimmer(a, { name: "Meera" })).id],
      toBatchId: b.id,
    };
    expect((await admin.post("/enrolments/preview", joining)).warnings).toEqual([
      { kind: "full", batchName: "B", taken: 2, capacity: 1 },
      { kind: "swimmer", name: "Meera", batchName: "A", date: "2026-06-01" },
    ]);
    await admin.post("/enrolments", joining);
    const extra = { batchId: b.id, date: "2026-06-03", start: "05:00", end: "06:00" };
    expect((await admin.post("/sessions/preview", extra)).warnings).toMatchObject([
      { kind: "coach", name: "Ravi Menon", batchName: "A" },
      { kind: "swimmer", name: "Meera", batchName: "A" },
    ]);
    const after = await admin.post(`/batches/${b.id}/preview`, { start: "07:00", capacity: 2 });
    expect(after.warnings).toEqual([]);
  });

  it("shows a login its own sessions, with no headcount", async () => {
    const [own, other] = [await academy.batch(), await academy.batch()];
    const parent = await academy.login(await academy.swimmer(own));
    expect((await parent.get("/sessions?from=2026-06-01&to=2026-06-01")).items).toMatchObject([
      { batchId: own.id, headcount: null },
    ]);
    expect(
      (await parent.send("GET", `/sessions/${(await on(other, "2026-06-01")).id}`)).status,
    ).toBe(403);
  });

  it("notifies once per closure, edit, cancellation and move, and only those concerned", async () => {
    const batch = await academy.batch({ name: "A" });
    const parent = await academy.login(await academy.swimmer(batch));
    const bystander = await academy.login(await academy.swimmer(await academy.batch()));
    await close("2026-06-08", "2026-06-21", { batchIds: [batch.id] });
    await edit(batch, { start: "06:00" });
    await edit(batch, { capacity: 12 });
    await change(batch, "2026-06-03", { status: "cancelled", reason: "Storm" });
    await change(batch, "2026-06-05", { date: "2026-06-06" });
    expect(await titles(parent)).toEqual([
      "A: session cancelled",
      "A: session moved",
      "A: timetable changed",
      "Pool closed",
    ]);
    expect(await titles(bystander)).toEqual([]);
  });
});

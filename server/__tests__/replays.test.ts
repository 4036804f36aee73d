import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { startServer } from "./harness";

const server = await startServer();
afterAll(server.close);
beforeEach(() => server.setTime("2026-06-01"));

const keyed = (key = randomUUID()) => ({ "Idempotency-Key": key });
const receiptsOf = ({ academyId }) =>
  server.platform.database.unscoped
    .selectFrom("writeReceipts")
    .selectAll()
    .where("academyId", "=", academyId)
    .execute();

test("P5: the answers kept for replays show no invite code or medical note", async () => {
  const { admin, batch, swimmer } = await server.academy();
  const asha = await swimmer(await batch(), { id: randomUUID(), medicalNotes: "Has asthma" });
  const reissued = await admin.post(`/swimmers/${asha.id}/invite`, {}, keyed());
  const coach = await admin.post("/invites", { role: "coach" }, keyed());
  const receipts = await receiptsOf(admin);
  expect(receipts).toHaveLength(3);
  for (const secret of [asha.inviteCode, reissued.code, coach.code, "Has asthma"])
    expect(JSON.stringify(receipts)).not.toContain(secret);
});

test("an answer is kept for a week, and its write stays applied once for half a year", async () => {
  const { admin } = await server.academy();
  const pump = { id: randomUUID(), name: "Pump", location: "Plant room" };
  const first = await admin.post("/equipment", pump);
  await admin.delete(`/equipment/${pump.id}`);
  async function replayOn(day) {
    server.setTime(day);
    await server.runJobs();
    return admin.post("/equipment", pump);
  }
  expect(await replayOn("2026-06-08")).toEqual(first);
  expect(await replayOn("2026-06-09")).toEqual({ ok: true });
  expect(await receiptsOf(admin)).toMatchObject([{ answer: null }]);
  expect(await replayOn("2026-11-28")).toEqual({ ok: true });
  expect((await admin.get("/equipment")).items).toEqual([]);
  server.setTime("2026-12-31");
  await server.runJobs();
  expect(await receiptsOf(admin)).toEqual([]);
});

test("a key belongs to one request", async () => {
  const { admin } = await server.academy();
  await admin.patch("/academy", { city: "Pune" }, keyed("a"));
  expect((await admin.send("PATCH", "/me", { name: "Ravi" }, keyed("a"))).status).toBe(409);
});

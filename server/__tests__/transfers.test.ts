import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { eachDay } from "@shared/rules/calendar";
import { startServer } from "./harness";

const server = await startServer();
afterAll(server.close);

const JOINED = "2026-05-28";
const DAYS = eachDay(JOINED, "2026-06-06");
const academy = await server.academy();
const { admin } = academy;
const batches = {};
for (const name of ["A", "B", "C", "Dryland"])
  batches[name] = await academy.batch({ name, weekdays: [0, 1, 2, 3, 4, 5, 6], startsOn: JOINED });

const register = () => academy.swimmer(batches.A, { joinedOn: JOINED });
const move = ({ id }, name, effectiveOn) =>
  admin.patch(`/swimmers/${id}`, { batchId: batches[name].id, effectiveOn });

/** For each day, the batches whose roster has the swimmer. */
async function placesOf({ id }) {
  const { items } = await admin.get(`/sessions?swimmerId=${id}&to=${DAYS.at(-1)}`);
  const on = (day) => items.filter(({ date }) => date === day).map(({ batchName }) => batchName);
  return DAYS.map((day) => on(day).sort().join());
}

test("S5: after any transfers, in any order of dates, each day has the batch last given for it", async () => {
  const transfer = fc.tuple(fc.constantFrom("A", "B", "C"), fc.constantFrom(...DAYS));
  await fc.assert(
    fc.asyncProperty(fc.array(transfer, { maxLength: 6 }), async (transfers) => {
      const swimmer = await register();
      const expected = DAYS.map(() => "A");
      for (const [name, day] of transfers) {
        await move(swimmer, name, day);
        if (name !== expected.at(-1)) expected.fill(name, DAYS.indexOf(day));
      }
      expect(await placesOf(swimmer)).toEqual(expected);
    }),
    { numRuns: 60 },
  );
});

test("A3: backdated transfers turn marks into visits and back, and lose none", async () => {
  const past = `from=${JOINED}&to=2026-06-01`;
  const { items } = await admin.get(`/sessions?${past}`);
  const sessions = items.filter(({ batchName }) => batchName === "A" || batchName === "B");
  const { id: swimmerId } = await register();
  const mark = { swimmerId, status: "present", method: "tap", markedAt: "2026-06-01T06:00:00Z" };
  for (const { id } of sessions) await admin.post("/attendance", { ...mark, sessionId: id });
  for (const [name, day, present] of [
    ["B", "2026-05-30", 5],
    ["C", "2026-05-29", 1],
    ["B", JOINED, 5],
    ["C", JOINED, 0],
  ] as const) {
    await move({ id: swimmerId }, name, day);
    const counts = { present, extra: 10 - present };
    expect(await admin.get(`/attendance/summary?${past}`)).toMatchObject(counts);
    expect(await admin.get(`/attendance/summary?${past}&swimmerId=${swimmerId}`)).toMatchObject(
      counts,
    );
    expect((await admin.get(`/attendance?swimmerId=${swimmerId}`)).items).toHaveLength(10);
  }
});

test("S5: bringing a transfer forward leaves a second batch that ends the same day alone", async () => {
  const swimmer = await register();
  const dryland = (change) => admin.post("/enrolments", { swimmerIds: [swimmer.id], ...change });
  await dryland({ toBatchId: batches.Dryland.id, effectiveOn: JOINED });
  await dryland({ fromBatchId: batches.Dryland.id, effectiveOn: "2026-06-05" });
  await move(swimmer, "B", "2026-06-05");
  await move(swimmer, "C", "2026-06-03");
  expect((await placesOf(swimmer)).slice(5)).toEqual([
    "A,Dryland",
    "C,Dryland",
    "C,Dryland",
    "C",
    "C",
  ]);
});

test("nobody is registered in or moved to an archived batch", async () => {
  const camp = await academy.batch({ name: "Camp" });
  await admin.delete(`/batches/${camp.id}`);
  await expect(academy.swimmer(camp)).rejects.toThrow("409");
  const { id } = await register();
  await expect(admin.patch(`/swimmers/${id}`, { batchId: camp.id })).rejects.toThrow("409");
});

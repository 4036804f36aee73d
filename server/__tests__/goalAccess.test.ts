import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { openPool, RACE, server, TIME_GOAL } from "./goalScene";

const expectDenied = async (calls) => {
  for (const call of calls) await expect(call(), String(call)).rejects.toThrow(/403/);
};

/** Every way to reach one swimmer's goal, trial and race. */
const reachesFor = (who, { swimmerId, batchId, goal, trial, race }) => [
  ...["/goals", "/trials", "/competitions", "/medals", "/results/bests"].flatMap((path) => [
    () => who.get(`${path}?swimmerId=${swimmerId}`),
    () => who.get(`${path}?batchId=${batchId}`),
  ]),
  ...[`/goals/${goal.id}`, `/trials/${trial.id}`, `/competitions/${race.id}`].flatMap((path) => [
    () => who.get(path),
    () => who.patch(path, {}),
    () => who.delete(path),
  ]),
  () => who.get(`/goals/board?batchId=${batchId}`),
  () => who.get(`/goals/baselines?metric=weight&swimmerId=${swimmerId}`),
  () => who.get(`/results/compare?event=50 free&swimmerIds=${swimmerId}`),
  () => who.get(`/results/ranking?event=50 free&batchId=${batchId}`),
  () => who.post(`/competitions/${race.id}/confirm`),
  () => who.post("/goals", { ...TIME_GOAL, swimmerId }),
  () => who.post("/trials", { ...RACE, swimmerId, timeMs: 30_000 }),
  () => who.post("/competitions", { ...RACE, swimmerId, timeMs: 30_000 }),
];

async function recordsOf(pool, swimmerId) {
  return {
    swimmerId,
    batchId: pool.batchId,
    goal: await pool.setGoal({ swimmerId }),
    trial: await pool.trial(31_000, { swimmerId }),
    race: await pool.race(30_900, { swimmerId, medal: "gold" }),
  };
}

async function expectNothingListed(who) {
  for (const path of ["/goals", "/trials", "/competitions"])
    expect((await who.get(path)).items).toEqual([]);
  expect(await who.get("/medals")).toEqual({ gold: 0, silver: 0, bronze: 0 });
}

test("P1: a swimmer reaches nothing of another swimmer's", async () => {
  const pool = await openPool();
  const theirs = await recordsOf(pool, pool.otherId);
  const { swimmer, setGoal, race } = pool;
  await expectDenied([
    ...reachesFor(swimmer, theirs),
    () => setGoal({ id: theirs.goal.id }, swimmer),
    () => race(30_000, { id: theirs.race.id }, swimmer),
  ]);
  await expectNothingListed(swimmer);
});

test("P1: another academy reaches nothing, and an unknown id looks the same", async () => {
  const pool = await openPool();
  const theirs = await recordsOf(pool, pool.swimmerId);
  const stranger = (await server.academy()).admin;
  await expectDenied(reachesFor(stranger, theirs));
  await expectNothingListed(stranger);
  expect(await stranger.get("/goals/board")).toMatchObject({ items: [], open: 0 });

  const unknown = { id: randomUUID() };
  const nobody = { swimmerId: unknown.id, batchId: unknown.id };
  await expectDenied(
    reachesFor(pool.coach, { ...nobody, goal: unknown, trial: unknown, race: unknown }),
  );
});

test("P1: a swimmer reads what the coach wrote but cannot change it", async () => {
  const pool = await openPool();
  const { swimmer, swimmerId, setGoal } = pool;
  const { goal, trial, race } = await recordsOf(pool, swimmerId);
  for (const path of [`/goals/${goal.id}`, `/trials/${trial.id}`, `/competitions/${race.id}`]) {
    expect((await swimmer.get(path)).swimmerId).toBe(swimmerId);
    await expectDenied([() => swimmer.patch(path, {}), () => swimmer.delete(path)]);
  }
  await expectDenied([
    () => swimmer.post("/trials", { ...RACE, swimmerId, timeMs: 29_000 }),
    () => swimmer.post("/trials/batch", { ...RACE, times: [{ swimmerId, timeMs: 29_000 }] }),
    () => swimmer.get("/goals/board"),
    () => setGoal({ metric: "weight", baseline: 50, target: 48 }, swimmer),
  ]);
});

test("P1: a swimmer's own result counts for the coach's goal once it is confirmed", async () => {
  const { coach, swimmer, batchId, setGoal, race, read } = await openPool();
  const coachs = await setGoal();
  const own = await setGoal({}, swimmer);
  const result = await race(29_000, { confirmed: true }, swimmer);
  const ranking = () => coach.get(`/results/ranking?event=50 free&batchId=${batchId}`);
  expect(result).toMatchObject({ selfRecorded: true, confirmed: false });
  expect(await read(own)).toMatchObject({ selfSet: true, status: "achieved" });
  expect(await read(coachs)).toMatchObject({ nearMisses: [{ reason: "unconfirmed" }] });
  expect((await ranking()).ranking).toEqual([]);

  const path = `/competitions/${result.id}`;
  await expectDenied([() => swimmer.post(`${path}/confirm`)]);
  await swimmer.patch(path, { timeMs: 29_500 });
  await coach.post(`${path}/confirm`);
  expect(await read(coachs)).toMatchObject({ current: 29_500, status: "achieved" });
  expect((await ranking()).ranking).toMatchObject([{ bestMs: 29_500 }]);
  await expectDenied([() => swimmer.patch(path, { timeMs: 25_000 })]);
});

test("P1: a medal that a swimmer entered joins the batch's tally once it is confirmed", async () => {
  const { coach, swimmer, batchId, race } = await openPool();
  const { id } = await race(31_000, { medal: "gold" }, swimmer);
  const golds = async (caller, query = "") => (await caller.get(`/medals${query}`)).gold;
  expect([await golds(swimmer), await golds(coach, `?batchId=${batchId}`)]).toEqual([1, 0]);
  await coach.post(`/competitions/${id}/confirm`);
  expect(await golds(coach, `?batchId=${batchId}`)).toBe(1);
});

import { describe, expect, test } from "vitest";
import { openPool, server } from "./goalScene";

const ATTENDANCE = { metric: "attendancePct", baseline: 92, target: 90 };

test("G5: weekly distance is the best week's swim metres", async () => {
  const { swimmer, swimmerId, setGoal, read } = await openPool();
  const goal = await setGoal({ metric: "weeklyDistance", baseline: 3000, target: 9000 });
  const log = (date, distanceM, kind = "swim") =>
    swimmer.post("/activities", { swimmerId, date, kind, distanceM, durationS: 5400 });
  const sunday = await log("2026-06-07", 6000);
  await log("2026-06-08", 5000);
  await log("2026-06-09", 5000, "dryland");
  expect(await read(goal)).toMatchObject({ current: 6000, thisWeekM: 5000, progressPct: 50 });

  await swimmer.patch(`/activities/${sunday.id}`, { date: "2026-06-09" });
  expect(await read(goal)).toMatchObject({ current: 11_000, status: "achieved" });
  await swimmer.delete(`/activities/${sunday.id}`);
  const laps = [{ n: 1, distanceM: 400, durationS: 420 }];
  await swimmer.post("/activities/imports", { swimmerId, swims: [{ date: "2026-06-10", laps }] });
  expect(await read(goal)).toMatchObject({ current: 5400, status: "active" });
});

test("G7: weight is the latest reading, and a lower target is reached from above", async () => {
  const { coach, swimmerId, setGoal, read } = await openPool();
  const goal = await setGoal({ metric: "weight", baseline: 70, target: 65 });
  const weigh = (month, weightKg) =>
    coach.post("/health-metrics", { swimmerId, month, heightCm: 170, weightKg });
  await weigh("2026-05", 64);
  expect(await read(goal)).toMatchObject({ current: 70, status: "active" });
  const june = await weigh("2026-06", 68);
  expect(await read(goal)).toMatchObject({ current: 68, status: "active", progressPct: 40 });
  await coach.patch(`/health-metrics/${june.id}`, { weightKg: 65 });
  expect((await read(goal)).status).toBe("achieved");
  await coach.delete(`/health-metrics/${june.id}`);
  expect(await read(goal)).toMatchObject({ current: 70, status: "active" });
});

describe("an attendance goal", () => {
  test("G6, G8: can fall back, also when only someone else was marked", async () => {
    const { otherId, setGoal, mark, sessionsUpTo, read } = await openPool();
    const goal = await setGoal(ATTENDANCE);
    const [first, second] = await sessionsUpTo("2026-06-10");
    await mark(first.id, "late");
    expect(await read(goal)).toMatchObject({ current: 100, status: "achieved", resultCount: 1 });
    await mark(second.id, "present", otherId);
    expect(await read(goal)).toMatchObject({ current: 50, status: "active", standing: "behind" });
    server.setTime("2026-07-01");
    expect((await read(goal)).status).toBe("missed");
  });

  test("G6: is announced once, after its deadline", async () => {
    const { swimmer, setGoal, mark, sessionsUpTo } = await openPool();
    await setGoal({ ...ATTENDANCE, deadline: "2026-06-10" });
    await mark((await sessionsUpTo("2026-06-01"))[0].id, "present");
    const announced = async () => {
      await server.runJobs();
      return (await swimmer.get("/notifications")).items.filter(({ topic }) => topic === "goal");
    };
    expect(await announced()).toHaveLength(0);
    server.setTime("2026-06-11", "00:00");
    expect(await announced()).toHaveLength(1);
    expect(await announced()).toHaveLength(1);
  });

  test("G6: extended with a new target, it is announced again", async () => {
    const { coach, swimmer, setGoal, mark, sessionsUpTo } = await openPool();
    await mark((await sessionsUpTo("2026-06-01"))[0].id, "present");
    const { id } = await setGoal({ ...ATTENDANCE, deadline: "2026-06-09" });
    await coach.patch(`/goals/${id}`, { target: 99, deadline: "2026-06-12" });
    server.setTime("2026-06-13");
    await server.runJobs();
    expect((await swimmer.get("/notifications")).items).toHaveLength(2);
  });

  test("G1: follows a cancelled session and a backdated transfer", async () => {
    const { academy, coach, swimmerId, setGoal, mark, sessionsUpTo, read } = await openPool();
    const goal = await setGoal(ATTENDANCE);
    const [first, second, third] = await sessionsUpTo("2026-06-10");
    await mark(first.id, "present");
    for (const { id } of [second, third]) await mark(id, "absent");
    await coach.patch(`/sessions/${second.id}`, { status: "cancelled", reason: "Storm" });
    expect(await read(goal)).toMatchObject({ current: 50, resultCount: 2 });

    const batchId = (await academy.batch({ name: "Evening" })).id;
    await coach.patch(`/swimmers/${swimmerId}`, { batchId, effectiveOn: third.date });
    expect(await read(goal)).toMatchObject({ current: 100, resultCount: 1 });
  });

  test("G1: follows a terminal import and its undoing", async () => {
    const { coach, setGoal, importPunch, read } = await openPool();
    const goal = await setGoal(ATTENDANCE);
    const imported = await importPunch("2026-06-03");
    expect(await read(goal)).toMatchObject({ current: 100, resultCount: 1 });
    await coach.delete(`/attendance/imports/${imported.id}`);
    expect(await read(goal)).toMatchObject({ current: 92, resultCount: 0, status: "active" });
  });
});

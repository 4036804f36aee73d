import { describe, expect, test } from "vitest";
import { openPool, server, TIME_GOAL } from "./goalScene";

describe("a time goal", () => {
  test("G1: follows the best time through adds, edits and deletes", async () => {
    const { coach, setGoal, trial, race, read } = await openPool();
    const goal = await setGoal();
    await trial(30_400);
    const fastest = await trial(29_800);
    await trial(31_000);
    expect(await read(goal)).toMatchObject({ current: 29_800, status: "achieved" });

    await coach.delete(`/trials/${fastest.id}`);
    expect(await read(goal)).toMatchObject({ current: 30_400, status: "active" });
    const raced = await race(30_100);
    expect(await read(goal)).toMatchObject({ current: 30_100, status: "active" });
    await coach.patch(`/competitions/${raced.id}`, { timeMs: 30_000 });
    expect(await read(goal)).toMatchObject({ current: 30_000, status: "achieved" });
    await coach.patch(`/competitions/${raced.id}`, { event: "50 back" });
    expect(await read(goal)).toMatchObject({ current: 30_400, status: "active" });
  });

  test("G2: counts a result by its date, not its arrival", async () => {
    const { setGoal, trial, read } = await openPool();
    const goal = await setGoal();
    server.setTime("2026-06-30", "23:59");
    expect((await read(goal)).status).toBe("active");
    server.setTime("2026-07-01", "00:00");
    expect((await read(goal)).status).toBe("missed");

    await trial(29_700, { date: "2026-05-31" });
    await trial(29_750, { date: "2026-07-01" });
    expect(await read(goal)).toMatchObject({
      status: "missed",
      nearMisses: [{ reason: "beforeStart" }, { reason: "afterDeadline" }],
    });
    await trial(29_800, { date: "2026-06-30" });
    expect(await read(goal)).toMatchObject({ current: 29_800, status: "achieved" });
  });

  test("G2: refuses a result dated in the future", async () => {
    const { coach, trial } = await openPool();
    await expect(trial(29_800, { date: "2026-06-11" })).rejects.toThrow(/400/);
    const { id } = await trial(29_800);
    await expect(coach.patch(`/trials/${id}`, { date: "2026-06-11" })).rejects.toThrow(/400/);
  });

  test("G3: starts at its baseline, today, in the academy's pool", async () => {
    const { setGoal } = await openPool();
    expect(await setGoal({ startsOn: undefined })).toMatchObject({
      current: 32_000,
      status: "active",
      progressPct: 0,
      startsOn: "2026-06-10",
      course: "50m",
    });
  });

  test.each([
    { target: 32_000 },
    { target: 0 },
    { target: -1e308 },
    { baseline: 1e308 },
    { event: undefined },
    { deadline: "2026-05-31" },
    { metric: "weeklyDistance", baseline: 5000, target: 4000 },
    { metric: "weight", baseline: 60, target: 60 },
    { metric: "attendancePct", baseline: 80, target: 101 },
  ])("G3: refuses the terms %j", async (terms) => {
    const { setGoal } = await openPool();
    await expect(setGoal(terms)).rejects.toThrow(/400/);
  });

  test("G2: a goal needs no start, even when its deadline has passed", async () => {
    const { setGoal } = await openPool();
    expect((await setGoal({ startsOn: undefined })).startsOn).toBe("2026-06-10");
    expect(await setGoal({ startsOn: undefined, deadline: "2026-06-09" })).toMatchObject({
      startsOn: "2026-06-09",
      status: "missed",
    });
  });

  test("G4: ignores the other pool and disqualified swims, and says so", async () => {
    const { setGoal, trial, race, read } = await openPool();
    const goal = await setGoal();
    await trial(29_800, { course: "25m" });
    await race(29_900, { disqualified: true });
    expect(await read(goal)).toMatchObject({
      current: 32_000,
      status: "active",
      nearMisses: [{ reason: "otherCourse" }, { reason: "disqualified" }],
    });
  });

  test("G8: is on track while progress keeps up with time, on the board too", async () => {
    const { coach, batchId, setGoal, trial, read } = await openPool();
    const goal = await setGoal();
    const board = () => coach.get(`/goals/board?batchId=${batchId}`);
    expect(await board()).toMatchObject({ open: 1, goalsOnTrack: 0, counts: { behind: 0 } });

    await trial(31_000);
    expect(await read(goal)).toMatchObject({ progressPct: 50, standing: "onTrack" });
    expect(await board()).toMatchObject({ goalsOnTrack: 1, counts: { onTrack: 1 } });
    expect((await coach.get(`/dashboard?batchId=${batchId}`)).goalsOnTrack).toBe(1);
    server.setTime("2026-06-16", "06:00");
    expect(await board()).toMatchObject({ goalsOnTrack: 0, counts: { behind: 1 } });
    await trial(29_000);
    server.setTime("2026-07-01", "06:00");
    expect(await board()).toMatchObject({ open: 0, goalsOnTrack: 0, counts: { achieved: 1 } });
  });

  test("can be extended, retargeted and deleted", async () => {
    const { coach, setGoal, trial, read } = await openPool();
    const goal = await setGoal({ deadline: "2026-06-04" });
    await trial(29_800);
    const edit = (changes) => coach.patch(`/goals/${goal.id}`, changes);
    expect((await edit({})).status).toBe("missed");
    expect((await edit({ deadline: "2026-06-20" })).status).toBe("achieved");
    expect((await edit({ target: 29_000 })).status).toBe("active");
    await expect(edit({ target: 33_000 })).rejects.toThrow(/400/);
    await coach.delete(`/goals/${goal.id}`);
    await expect(read(goal)).rejects.toThrow(/403/);
    expect((await coach.get("/notifications")).items).toEqual([]);
  });

  test("is news for the first swim of a day that meets it, and not for a faster one", async () => {
    const { setGoal, trial } = await openPool();
    await setGoal();
    expect((await trial(30_400)).achievedGoals).toHaveLength(0);
    expect((await trial(29_800)).achievedGoals).toHaveLength(1);
    expect(await trial(29_500)).toMatchObject({ personalBest: true, achievedGoals: [] });
  });

  test("is announced once to the swimmer and the coach", async () => {
    const { coach, swimmer, setGoal, trial } = await openPool();
    const goal = await setGoal();
    const first = await trial(29_800);
    expect(first).toMatchObject({ personalBest: true, achievedGoals: [{ id: goal.id }] });
    expect(await trial(29_800, { id: first.id })).toEqual(first);
    await coach.delete(`/trials/${first.id}`);
    await trial(29_500);
    for (const member of [coach, swimmer]) {
      const { items } = await member.get("/notifications");
      expect(items.filter(({ topic }) => topic === "goal")).toMatchObject([
        { topicId: goal.id, body: expect.stringContaining("29.80") },
      ]);
    }
  });
});

describe("a batch", () => {
  test("gets goals from each swimmer's own baseline, moved by one trial", async () => {
    const { coach, batchId, swimmerId, otherId, trial } = await openPool();
    await trial(32_000, { date: "2026-05-01" });
    await trial(40_000, { date: "2026-05-01", swimmerId: otherId });
    const race = `batchId=${batchId}&event=50 free`;
    const baselines = await coach.get(`/goals/baselines?metric=eventTime&${race}`);
    expect(baselines.items.map(({ baseline }) => baseline)).toEqual([32_000, 40_000]);

    const swimmers = baselines.items.map((one) => ({ ...one, target: one.baseline - 1000 }));
    await coach.post("/goals/batch", { ...TIME_GOAL, swimmers });
    const times = [
      { swimmerId, timeMs: 31_500 },
      { swimmerId: otherId, timeMs: 38_000 },
    ];
    await coach.post("/trials/batch", { event: "50 free", date: "2026-06-09", times });
    expect(await coach.get("/goals/board?group=achieved")).toMatchObject({
      items: [{ swimmerId: otherId, current: 38_000 }],
      counts: { achieved: 1, onTrack: 1 },
    });
    expect((await coach.get(`/results/ranking?${race}`)).ranking).toMatchObject([
      { swimmerId, rank: 1, bestMs: 31_500 },
      { swimmerId: otherId, rank: 2, improvementPct: 5 },
    ]);
    const both = [swimmerId, otherId].join(",");
    const compared = await coach.get(`/results/compare?event=50 free&swimmerIds=${both}`);
    expect(compared.swims.map(({ timeMs }) => timeMs)).toEqual([40_000, 32_000, 38_000, 31_500]);
  });

  test("saves all of its goals or none", async () => {
    const { coach, swimmerId, otherId } = await openPool();
    const swimmers = [
      { swimmerId, baseline: 32_000, target: 30_000 },
      { swimmerId: otherId, baseline: 32_000, target: 34_000 },
    ];
    await expect(coach.post("/goals/batch", { ...TIME_GOAL, swimmers })).rejects.toThrow(/400/);
    expect((await coach.get("/goals")).items).toEqual([]);
  });

  test("pages through its trials and its board without a gap", async () => {
    const { coach, setGoal, trial } = await openPool();
    for (const timeMs of [31_000, 31_100, 31_200]) await Promise.all([trial(timeMs), setGoal()]);
    for (const path of ["/trials", "/goals", "/goals/board"]) {
      const first = await coach.get(`${path}?limit=2`);
      const rest = await coach.get(`${path}?limit=2&cursor=${encodeURIComponent(first.next)}`);
      expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(3);
      expect(rest.next).toBeNull();
    }
  });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "@shared/rules/calendar";
import { contextFor } from "../services/context";
import { decideRows } from "../services/goals/recompute";
import { openPool, server } from "./goalScene";

const TERMS = [
  { metric: "eventTime" },
  { metric: "weeklyDistance", baseline: 1000, target: 4000 },
  { metric: "attendancePct", baseline: 50, target: 75 },
  { metric: "weight", baseline: 60, target: 55 },
];
const dayOf = (n) => addDays("2026-06-01", n % 10);
const swim = (n) => ({ date: dayOf(n), course: n % 5 ? "50m" : "25m", disqualified: n % 7 === 0 });
const timeOf = (n) => 29_000 + n * 30;

/** Each kind of write that bears on a goal, varied by a number. */
async function writesOf(pool) {
  const { academy, coach, swimmer, swimmerId, otherId, batchId } = pool;
  const { admin } = academy;
  const sessions = await pool.sessionsUpTo("2026-06-10");
  const session = (n) => sessions[n % sessions.length];
  const evening = await academy.batch({ name: "Evening", start: "17:00", end: "18:00" });
  const onOne = (path, act) => async (n) => {
    const { items } = await admin.get(path);
    if (items.length > 0) await act(`${path}/${items[n % items.length].id}`, n);
  };
  const edit = (path, changes) => onOne(path, (one, n) => admin.patch(one, changes(n)));
  const remove = (path) => onOne(path, (one) => admin.delete(one));
  return {
    ownGoal: (n) => pool.setGoal({ startsOn: dayOf(n) }, swimmer),
    editGoal: edit("/goals", (n) => ({ startsOn: dayOf(n % 4), deadline: dayOf(4 + (n % 6)) })),
    trial: (n) => pool.trial(timeOf(n), swim(n)),
    editTrial: edit("/trials", (n) => ({ ...swim(n), timeMs: timeOf(n) })),
    deleteTrial: remove("/trials"),
    race: (n) => pool.race(timeOf(n), swim(n), n % 2 ? swimmer : coach),
    editRace: edit("/competitions", swim),
    confirmRace: onOne("/competitions", (one) => coach.post(`${one}/confirm`)),
    deleteRace: remove("/competitions"),
    activity: (n) =>
      swimmer.post("/activities", {
        swimmerId,
        date: dayOf(n),
        kind: "swim",
        distanceM: 500 + n * 25,
        durationS: 3600,
      }),
    editActivity: edit("/activities", (n) => ({
      date: dayOf(n),
      kind: n % 3 ? "swim" : "dryland",
    })),
    deleteActivity: remove("/activities"),
    weigh: (n) =>
      coach.post("/health-metrics", {
        swimmerId,
        month: n % 4 ? "2026-06" : "2026-05",
        heightCm: 165,
        weightKg: 50 + (n % 12),
      }),
    editWeight: edit("/health-metrics", (n) => ({ weightKg: 50 + (n % 12) })),
    deleteWeight: remove("/health-metrics"),
    mark: (n) => pool.mark(session(n).id, ["present", "absent", "cleared"][n % 3]),
    markOther: (n) => pool.mark(session(n).id, n % 3 ? "present" : "cleared", otherId),
    punch: (n) => pool.importPunch(session(n).date),
    undoImport: remove("/attendance/imports"),
    setStatus: (n) =>
      coach.patch(`/sessions/${session(n).id}`, {
        status: ["cancelled", "planned", "held"][n % 3],
        reason: "Storm",
      }),
    moveSession: (n) => coach.patch(`/sessions/${session(n).id}`, { date: dayOf(n * 3 + 1) }),
    close: (n) => admin.post("/closures", { from: dayOf(n), to: dayOf(n), reason: "Repairs" }),
    reopen: remove("/closures"),
    transfer: (n) =>
      coach.patch(`/swimmers/${swimmerId}`, {
        batchId: n % 2 ? evening.id : batchId,
        effectiveOn: dayOf(n),
      }),
  };
}

// A write may conflict with the state that the earlier ones left; it must then change nothing.
const allowConflict = (error) => expect(error.message).toMatch(/: 409 /);

test("G1: after any order of writes, each stored goal equals a recomputation", async () => {
  const kinds = Object.keys(await writesOf(await openPool()));
  const step = fc.tuple(fc.constantFrom(...kinds), fc.nat(99));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (steps) => {
      const pool = await openPool();
      const writes = await writesOf(pool);
      for (const terms of TERMS) await pool.setGoal(terms);
      await pool.setGoal({ ...TERMS[2], deadline: "2026-06-04" });
      const ctx = contextFor(server.platform, pool.academy.id);
      for (const [kind, n] of steps) {
        await writes[kind](n).catch(allowConflict);
        for (const goal of await ctx.db.selectFrom("goals").selectAll().execute())
          expect(await decideRows(ctx, goal.metric, [goal]), `after ${kind}`).toEqual([goal]);
      }
    }),
    { seed: 20260610, numRuns: 10, endOnFailure: true },
  );
}, 120_000);

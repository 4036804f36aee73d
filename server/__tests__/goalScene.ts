import { toIso } from "@shared/rules/calendar";
import { startServer } from "./harness";

export const TIME_GOAL = {
  metric: "eventTime",
  event: "50 free",
  baseline: 32_000,
  target: 30_000,
  startsOn: "2026-06-01",
  deadline: "2026-06-30",
};
export const RACE = {
  event: "50 free",
  date: "2026-06-05",
  meet: "District Meet",
  level: "district",
  medal: "none",
};

export const server = await startServer();

/** Moves the clock on, so that a later mark wins. */
function tick() {
  server.setTime(server.platform.clock() + 1000);
  return server.platform.clock();
}

/** An academy on 10 June 2026 with a coach, a batch that began on 1 June, and two swimmers. */
export async function openPool() {
  server.setTime("2026-06-01", "04:00");
  const academy = await server.academy();
  const coach = await academy.coach();
  const batch = await academy.batch({ coachUid: coach.uid });
  const asha = await academy.swimmer(batch);
  const other = await academy.swimmer(batch, { name: "Kabir Sample" });
  const swimmer = await academy.login(asha);
  server.setTime("2026-06-10");
  const swimmerId = asha.id;
  return {
    academy,
    coach,
    swimmer,
    swimmerId,
    otherId: other.id,
    batchId: batch.id,
    setGoal: (terms = {}, by = coach) => by.post("/goals", { ...TIME_GOAL, swimmerId, ...terms }),
    trial: (timeMs, more = {}) => coach.post("/trials", { ...RACE, swimmerId, timeMs, ...more }),
    race: (timeMs, more = {}, by = coach) =>
      by.post("/competitions", { ...RACE, swimmerId, timeMs, ...more }),
    mark: (sessionId, status, who = swimmerId) =>
      coach.post("/attendance", {
        sessionId,
        swimmerId: who,
        status,
        method: "tap",
        markedAt: toIso(tick()),
      }),
    /** Mondays, Wednesdays and Fridays from 1 June to `to`. */
    sessionsUpTo: async (to) =>
      (await coach.get(`/sessions?batchId=${batch.id}&from=2026-06-01&to=${to}`)).items,
    importPunch: async (date) => {
      const file = `swimmerCode,timestamp\n${asha.code},${date} 05:28:00\n`;
      tick();
      return (await coach.upload("/attendance/imports", file)).body;
    },
    read: (goal) => coach.get(`/goals/${goal.id}`),
  };
}

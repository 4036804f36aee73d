import { randomUUID } from "node:crypto";
import { instantOf, toIso } from "@shared/rules/calendar";

export const JUNE = "from=2026-06-01&to=2026-06-30";

/** An academy with one batch that meets daily at 05:30 from 1 June 2026, and some swimmers in it. */
export async function registerScene(server, names = ["Asha", "Kabir", "Meera"]) {
  server.setTime("2026-06-01", "05:00");
  const academy = await server.academy();
  const { admin } = academy;
  const dailyBatch = (more = {}) => academy.batch({ weekdays: [0, 1, 2, 3, 4, 5, 6], ...more });
  const sessionsOf = async ({ id }) => (await admin.get(`/sessions?${JUNE}&batchId=${id}`)).items;
  const batch = await dailyBatch();
  const swimmers = [];
  for (const name of names) swimmers.push(await academy.swimmer(batch, { name }));
  const sessions = await sessionsOf(batch);
  server.setTime("2026-06-01", "12:00");

  const mark = (session, swimmer, status, time = "05:35", more = {}) => ({
    id: randomUUID(),
    sessionId: session.id,
    swimmerId: swimmer.id,
    status,
    method: "tap",
    markedAt: toIso(instantOf(session.date, time)),
    ...more,
  });
  const register = (session) => admin.get(`/sessions/${session.id}/register`);
  return {
    academy,
    admin,
    batch,
    swimmers,
    sessions,
    dailyBatch,
    sessionsOf,
    mark,
    register,
    send: (...details) => admin.post("/attendance", mark(...details)),
    statuses: async (session) => (await register(session)).rows.map((row) => row.mark?.status),
    summary: (filter = "") => admin.get(`/attendance/summary?${JUNE}&${filter}`),
  };
}

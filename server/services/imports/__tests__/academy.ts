import { textFile } from "@shared/formats/__tests__/files";
import { instantOf, toIso } from "@shared/rules/calendar";

export const IMPORTS = "/attendance/imports";
export const mondayLog = (...rows) =>
  textFile("swimmerCode,timestamp", ...rows.map((row) => row.replace(" ", ",2026-06-01 ")));

/** Monday and Wednesday 05:30–07:00 from 1 June 2026, with swimmers on terminal ids 101 to 104. */
export async function terminalAcademy(server) {
  const academy = await server.academy();
  const { admin } = academy;
  const since = "2026-06-01";
  const batch = await academy.batch({ weekdays: [1, 3], startsOn: since });
  const swimmers = {};
  for (const terminalId of ["101", "102", "103", "104"]) {
    swimmers[terminalId] = await academy.swimmer(batch, {
      name: `Swimmer ${terminalId}`,
      terminalId,
      joinedOn: since,
    });
  }
  const sessions = async () => (await admin.get("/sessions?from=2026-06-01&to=2026-06-03")).items;
  const [monday, wednesday] = await sessions();

  return {
    ...academy,
    juniors: batch,
    swimmers,
    monday,
    wednesday,
    sessions,
    statuses: async () => (await sessions()).map(({ status }) => status),
    async add(bytes, query = "") {
      const { ok, body, text } = await admin.upload(`${IMPORTS}?${query}`, bytes);
      if (!ok) throw new Error(text);
      return body;
    },
    undo: ({ id }) => admin.delete(`${IMPORTS}/${id}`),
    tap: (number, status, time, more = {}) =>
      admin.post("/attendance", {
        sessionId: monday.id,
        swimmerId: swimmers[number].id,
        status,
        method: "tap",
        markedAt: toIso(instantOf(monday.date, time)),
        ...more,
      }),
    /** The marks in force, by terminal id. */
    async marks(session = monday) {
      const { items } = await admin.get(`/attendance?sessionId=${session.id}`);
      const numberOf = (id) => Object.keys(swimmers).find((number) => swimmers[number].id === id);
      return Object.fromEntries(items.map((mark) => [numberOf(mark.swimmerId), mark.status]));
    },
  };
}

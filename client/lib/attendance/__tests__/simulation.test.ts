import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { startServer } from "@server/__tests__/harness";
import { registerScene } from "@server/__tests__/registerScene";
import { markInForce } from "@shared/rules/attendance";
import { clockTimeOf, HOUR_MS, instantOf, MINUTE_MS } from "@shared/rules/calendar";
import { openPhone } from "./phone";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 25);
const RUNS_PER_ACADEMY = 25;
const NAMES = ["Asha", "Kabir", "Meera", "Zoya"];

const step = fc.record({
  action: fc.constantFrom(
    ...["tap", "tap", "tap", "set", "scan", "rest", "undo"],
    ...["network", "network", "skew", "restart", "refresh", "sync", "import", "undoImport"],
    "serverRestart",
  ),
  phone: fc.nat(2),
  swimmer: fc.nat(NAMES.length - 1),
  status: fc.constantFrom("present", "late", "absent", "cleared"),
  network: fc.constantFrom("fine", "offline", "losesAnswers", "5xx", "serverDies"),
  skewMs: fc.constantFrom(0, -2 * HOUR_MS, 2 * HOUR_MS, -40_000, 400 * 24 * HOUR_MS),
  afterMs: fc.constantFrom(0, 1, 900, 20_000, MINUTE_MS),
  punchMinute: fc.nat(50),
});
const schedules = fc.sample(fc.array(step, { minLength: 25, maxLength: 50 }), RUNS);

async function play(server, scene, coaches, session, steps) {
  const { admin, swimmers } = scene;
  const opening = instantOf(session.date, "05:00");
  let now = instantOf(session.date, "05:25");
  server.setTime(now);
  const arrivedAt = new Map();
  const arrive = (marks) => marks.forEach(({ id }) => arrivedAt.has(id) || arrivedAt.set(id, now));
  const phones = await Promise.all(
    coaches.map((one) => openPhone(server, one, session.id, arrive)),
  );
  const imports = [];

  for (const { action, status, afterMs, ...chosen } of steps) {
    server.setTime((now += afterMs));
    const phone = phones[chosen.phone];
    const { id, code } = swimmers[chosen.swimmer];
    const actions = {
      tap: () => phone.marker.tap(id),
      async set() {
        await phone.marker.set(id, status);
        expect(phone.statuses()[chosen.swimmer] ?? "cleared").toBe(status);
      },
      scan: () => phone.marker.scan(id),
      rest: () => phone.marker.markRest(status === "absent" ? status : "present"),
      undo: phone.marker.undo,
      network: () => (phone.network = chosen.network),
      skew: () => (phone.skewMs = chosen.skewMs),
      restart: phone.restart,
      serverRestart: server.restart,
      refresh: phone.refresh,
      sync: phone.sync,
      async import() {
        const at = opening + chosen.punchMinute * MINUTE_MS;
        if (at > now || imports.some((file) => file.id === id && file.at === at)) return;
        const csv = `swimmerCode,timestamp\n${code},${session.date} ${clockTimeOf(at)}:00\n`;
        const { ok, body } = await admin.upload("/attendance/imports", csv);
        expect(ok).toBe(true);
        imports.push({ id, at, importId: body.id });
      },
      async undoImport() {
        const [file] = imports.splice(chosen.swimmer, 1);
        if (file) await admin.delete(`/attendance/imports/${file.importId}`);
      },
    };
    await actions[action]();
  }

  for (const phone of phones) {
    phone.network = "fine";
    await phone.sync();
    expect(phone.unsent()).toEqual([]);
  }
  const made = phones.flatMap((phone) => phone.made);
  const stored = await server.platform.database.unscoped
    .selectFrom("marks")
    .select("id")
    .where("academyId", "=", admin.academyId)
    .where("sessionId", "=", session.id)
    .execute();
  expect(stored.map(({ id }) => id).sort()).toEqual(made.map(({ id }) => id).sort());

  const expected = swimmers.map(({ id }) => {
    const history = made
      .filter(({ swimmerId }) => swimmerId === id)
      .map((mark) => {
        const stampedAt = Date.parse(mark.markedAt);
        return { ...mark, stampedAt, markedAt: Math.min(stampedAt, arrivedAt.get(mark.id)) };
      });
    const markedAt = Math.min(...imports.filter((file) => file.id === id).map(({ at }) => at));
    const status = markedAt > instantOf(session.date, "05:40") ? "late" : "present";
    if (markedAt < Infinity) history.push({ id: "punch", method: "biometric", status, markedAt });
    return markInForce(history)?.status;
  });
  for (const phone of phones) {
    await phone.refresh();
    expect(phone.statuses()).toEqual(expected);
  }
  const counted = (status) => expected.filter((one) => one === status).length;
  expect(
    await admin.get(`/attendance/summary?from=${session.date}&to=${session.date}`),
  ).toMatchObject({
    held: expected.some(Boolean) ? NAMES.length : 0,
    present: counted("present"),
    late: counted("late"),
  });
}

const firstRuns = schedules.map((_, n) => n).filter((n) => n % RUNS_PER_ACADEMY === 0);

test.each(firstRuns)(
  "no mark is lost or doubled, and three phones agree: from schedule %i",
  async (first) => {
    // A server of its own, since one would soon reach its limit of uploads a minute.
    const server = await startServer({ inMemory: false });
    onTestFinished(server.close);
    const scene = await registerScene(server, NAMES);
    const coaches = [scene.admin, await scene.academy.coach(), await scene.academy.coach("Imran")];
    for (const [n, steps] of schedules.slice(first, first + RUNS_PER_ACADEMY).entries()) {
      await play(server, scene, coaches, scene.sessions[n], steps);
    }
  },
);

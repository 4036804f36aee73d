import { afterAll, expect, test } from "vitest";
import { startServer } from "@server/__tests__/harness";
import { registerScene } from "@server/__tests__/registerScene";
import { HOUR_MS, instantOf } from "@shared/rules/calendar";
import { sessionsAtHand } from "../sessions";
import { openPhone } from "./phone";

const server = await startServer();
afterAll(server.close);

async function poolside() {
  const scene = await registerScene(server);
  const [session] = scene.sessions;
  const phone = await openPhone(server, await scene.academy.coach(), session.id);
  async function settled() {
    phone.network = "fine";
    await phone.sync();
    await phone.refresh();
    return phone.statuses();
  }
  return { ...scene, session, phone, settled, asha: scene.swimmers[0] };
}

test("taps that come before the first is stored still cycle", async () => {
  const { phone, asha, settled } = await poolside();
  await Promise.all([1, 2, 3].map(() => phone.marker.tap(asha.id)));
  expect((await settled())[0]).toBe("absent");
});

test("undo steps back through taps and 'the rest', offline as on the server", async () => {
  const { phone, asha, swimmers, settled } = await poolside();
  await phone.marker.set(swimmers[1].id, "absent");
  await phone.marker.markRest("present");
  await phone.marker.tap(asha.id);
  expect(await settled()).toEqual(["late", "absent", "present"]);

  phone.network = "offline";
  await phone.marker.undo();
  expect(phone.statuses()).toEqual(["present", "absent", "present"]);
  await phone.marker.undo();
  expect(phone.statuses()).toEqual([undefined, "absent", undefined]);
  expect(await settled()).toEqual([undefined, "absent", undefined]);
});

test("undoing 'the rest' spares a mark that another coach made meanwhile", async () => {
  const { phone, session, asha, send, settled } = await poolside();
  await phone.marker.markRest("present");
  await send(session, asha, "present", "05:40");
  await phone.marker.undo();
  expect(await settled()).toEqual(["present", undefined, undefined]);
});

test("a tap beats the mark on screen even when the phone's clock was put back", async () => {
  const { phone, session, asha, send, settled } = await poolside();
  await send(session, asha, "present", "11:59");
  await phone.refresh();
  phone.network = "offline";
  phone.skewMs = -3 * HOUR_MS;
  await phone.marker.tap(asha.id);
  await phone.marker.set(asha.id, "cleared");
  await phone.restart();
  await phone.marker.set(asha.id, "late");
  expect((await settled())[0]).toBe("late");
});

test.each([
  ["05:10", ["own"]],
  ["07:25", ["own"]],
  ["07:45", ["other", "tomorrow"]],
  ["12:00", ["tomorrow"]],
])("at %s Home offers %j", (time, expected) => {
  const at = (id, date, start, end, more = {}) => ({
    id,
    date,
    start,
    end,
    coachUid: "me",
    status: "planned",
    ...more,
  });
  const sessions = [
    at("own", "2026-06-01", "05:30", "07:00"),
    at("other", "2026-06-01", "05:30", "08:00", { coachUid: "them" }),
    at("off", "2026-06-01", "17:00", "18:00", { status: "cancelled" }),
    at("tomorrow", "2026-06-02", "05:30", "07:00"),
  ];
  const offered = sessionsAtHand(sessions, "me", instantOf("2026-06-01", time));
  expect(offered.map(({ id }) => id)).toEqual(expected);
});

import { randomUUID } from "node:crypto";
import { expect, it, onTestFinished } from "vitest";
import { startServer } from "@server/__tests__/harness";
import { HOUR_MS } from "@shared/rules/calendar";
import { createAuth } from "../api/auth";
import { createHttp } from "../api/http";
import { createLocks } from "../ports";
import { memoryStorage } from "./memoryStorage";
import { outboxRig } from "./outboxRig";
import { startStandIn } from "./standIn";

const server = await startServer();

/** A coach's phone with trials waiting in its outbox, and an access token that has run out. */
async function phoneWith(count) {
  const academy = await server.academy();
  const swimmer = await academy.swimmer(await academy.batch());
  const coach = await academy.coach();
  const { url, switches, close } = await startStandIn(server.app);
  onTestFinished(close);
  let tokens = null;
  const accounts = [];
  const storage = memoryStorage();
  const auth = createAuth({
    http: createHttp({ baseURL: url, onServerTime() {} }),
    tokenStore: { load: async () => tokens, save: async (saved) => void (tokens = saved) },
    storage,
    exclusively: createLocks(),
    onAccount: (account) => accounts.push(account?.member.uid ?? null),
  });
  await auth.adopt(coach);
  const rig = await outboxRig({ storage, send: (request) => auth.send(request, coach.uid) });
  rig.online = false;
  for (let n = 0; n < count; n++) {
    const trial = { swimmerId: swimmer.id, event: "50 free", date: "2026-06-01", timeMs: 40_000 };
    const body = { ...trial, id: randomUUID() };
    await rig.outbox.enqueue({ method: "POST", path: "/trials", label: String(n), body });
  }
  rig.online = true;
  server.setTime(server.platform.clock() + HOUR_MS);
  const stored = async () => (await academy.admin.get(`/trials?swimmerId=${swimmer.id}`)).items;
  return { academy, coach, auth, rig, switches, accounts, stored };
}

it.each(["/auth/refresh", "/trials"])(
  "P7: when answers from %s are lost, 25 writes wait and then arrive once",
  async (lost) => {
    const { auth, rig, switches, accounts, stored } = await phoneWith(25);
    if (lost === "/trials") await auth.refresh();
    switches.refuse = ({ url }) => void (switches.loseAnswers = url === lost);
    await rig.outbox.flush();
    expect(rig.labels("pending")).toHaveLength(25);

    Object.assign(switches, { refuse() {}, loseAnswers: false });
    await rig.outbox.syncNow();
    expect([rig.labels("pending"), rig.labels("failed")]).toEqual([[], []]);
    expect(await stored()).toHaveLength(25);
    expect(accounts).not.toContain(null);
  },
);

it("P7: a removed coach is signed out, and their writes neither arrive nor fail", async () => {
  const { academy, coach, rig, accounts, stored } = await phoneWith(2);
  await academy.admin.delete(`/members/${coach.uid}`);
  await rig.outbox.flush();
  expect(accounts).toEqual([coach.uid, null]);
  expect(rig.labels("pending")).toHaveLength(2);
  expect(await stored()).toEqual([]);
});

import express from "express";
import { expect, it, onTestFinished } from "vitest";
import { SERVER_TIME_HEADER } from "@shared/contract/auth";
import { createAuth } from "../api/auth";
import { createHttp } from "../api/http";
import { createLocks } from "../ports";
import { memoryStorage } from "./memoryStorage";
import { outboxRig } from "./outboxRig";
import { startStandIn } from "./standIn";

const NOTE = { method: "POST", url: "/notes", body: {} };
const note = (label) => ({ method: "POST", path: "/notes", label, body: { label } });

/** A browser's client against a server whose cookie and token expiry the test sets by hand. */
async function browser() {
  const server = { cookie: "a", tokenAge: 0, notes: [] };
  const answer = () => ({
    accessToken: `${server.cookie}.${server.tokenAge}`,
    member: { uid: server.cookie },
  });
  const app = express()
    .post("/wifi-login", (_, response) => response.send("<h1>Log in to the Wi-Fi</h1>"))
    .use(express.json(), (_, response, next) => next(void response.set(SERVER_TIME_HEADER, "1")))
    .post("/auth/refresh", (_, response) =>
      server.cookie ? response.json(answer()) : response.sendStatus(401),
    )
    .post("/auth/sign-out", (_, response) => response.json({ ok: !(server.cookie = null) }))
    .post("/notes", (request, response) => {
      const [uid, age] = request.get("Authorization").slice("Bearer ".length).split(".");
      if (Number(age) < server.tokenAge) return response.sendStatus(401);
      response.json(server.notes.push(`${uid}:${request.body.label}`));
    });
  const standIn = await startStandIn(app);
  onTestFinished(standIn.close);

  const storage = memoryStorage();
  const accounts = [];
  const start = () =>
    createAuth({
      http: createHttp({ baseURL: standIn.url, onServerTime() {} }),
      tokenStore: { load: async () => null, save: async () => {} },
      storage,
      exclusively: createLocks(),
      onAccount: (account) => accounts.push(account?.member.uid ?? null),
    });
  const auth = start();
  await auth.adopt(answer());
  async function queue(uid, count) {
    const rig = await outboxRig({ uid, storage, send: (request) => auth.send(request, uid) });
    rig.online = false;
    for (let n = 0; n < count; n++) await rig.outbox.enqueue(note(String(n)));
    rig.online = true;
    await rig.outbox.flush();
    return rig;
  }
  const signInAs = (uid) => ((server.cookie = uid), auth.adopt(answer()));
  return { ...standIn, server, auth, accounts, start, queue, signInAs };
}

it("shares one refresh among requests that meet a 401 together", async () => {
  const { auth, server, requests, switches } = await browser();
  server.tokenAge++;
  switches.latencyMs = 5;
  await Promise.all([1, 2, 3].map(() => auth.send(NOTE, "a")));
  expect(requests.filter((request) => request.includes("refresh"))).toHaveLength(1);
  expect(server.notes).toHaveLength(3);
});

it("P7: a refresh that gets no answer leaves the user signed in with 25 pending", async () => {
  const { server, switches, accounts, queue } = await browser();
  server.tokenAge++;
  switches.refuse = ({ url }) => void (switches.loseAnswers = url === "/auth/refresh");
  const rig = await queue("a", 25);
  expect([accounts, rig.labels("pending").length]).toEqual([["a"], 25]);
});

it("P7: a refused refresh signs out and fails nothing", async () => {
  const { server, accounts, queue } = await browser();
  Object.assign(server, { tokenAge: 1, cookie: null });
  const rig = await queue("a", 2);
  expect([accounts, rig.labels("pending").length]).toEqual([["a", null], 2]);
});

it("P8: A leaves 3, B sees and sends none, A returns and 3 sync", async () => {
  const { auth, server, switches, queue, signInAs } = await browser();
  switches.offline = true;
  (await queue("a", 3)).outbox.close();
  await auth.signOut();
  switches.offline = false;

  await signInAs("b");
  expect([(await queue("b", 0)).outbox.all(), server.notes]).toEqual([[], []]);
  await signInAs("a");
  await queue("a", 0);
  expect(server.notes).toEqual(["a:0", "a:1", "a:2"]);
});

it("P2: adopts a refresh that comes back as another member, and sends nothing as them", async () => {
  const { server, accounts, queue } = await browser();
  Object.assign(server, { tokenAge: 1, cookie: "b" });
  const rig = await queue("a", 1);
  expect([accounts, server.notes, rig.labels("pending")]).toEqual([["a", "b"], [], ["0"]]);
});

it("P8: the cookie does not undo a sign-out made offline", async () => {
  const { auth, server, switches, start } = await browser();
  switches.offline = true;
  await auth.signOut();
  await expect(auth.settleSignOut()).rejects.toMatchObject({ failure: { kind: "offline" } });
  switches.offline = false;

  const restarted = start();
  await expect(restarted.refresh()).rejects.toMatchObject({ failure: { kind: "signedOut" } });
  await restarted.settleSignOut();
  expect(server.cookie).toBeNull();
});

it("does not let a slow refresh undo a sign-out", async () => {
  const { auth, switches, accounts } = await browser();
  switches.refuse = () => void auth.signOut();
  await auth.refresh();
  expect(accounts).toEqual(["a"]);
});

it("takes a Wi-Fi login page for no connection", async () => {
  const { auth } = await browser();
  await expect(auth.send({ ...NOTE, url: "/wifi-login" })).rejects.toMatchObject({
    failure: { kind: "offline" },
  });
});

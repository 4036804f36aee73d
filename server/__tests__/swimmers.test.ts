import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { newEmail, startServer } from "./harness";

const server = await startServer();
async function setUp() {
  const academy = await server.academy();
  return { ...academy, juniors: await academy.batch() };
}

test("A12: codes run from 10001, skip terminal ids, and no number means two swimmers", async () => {
  const { swimmer, juniors } = await setUp();
  expect((await swimmer(juniors, { terminalId: "0010002" })).code).toBe("10001");
  expect((await swimmer(juniors)).code).toBe("10003");
  await expect(swimmer(juniors, { terminalId: "10003" })).rejects.toThrow("409");
});

test("a replayed create or edit is acknowledged and not applied again", async () => {
  const { admin, swimmer, juniors } = await setUp();
  const id = randomUUID();
  expect(await swimmer(juniors, { id })).toEqual(await swimmer(juniors, { id }));
  const rename = (name, key) =>
    admin.patch(`/swimmers/${id}`, { name }, { "Idempotency-Key": key });
  await rename("First", "a");
  await rename("Second", "b");
  await rename("First", "a");
  expect((await admin.get("/swimmers")).items.map(({ name }) => name)).toEqual(["Second"]);
});

test("the list pages by name, searches text as text and hides those who left", async () => {
  const { admin, swimmer, juniors } = await setUp();
  for (const name of ["meera", "Zoya", "Asha 100%"]) await swimmer(juniors, { name });
  await admin.delete(`/swimmers/${(await swimmer(juniors, { name: "Bala" })).id}`);
  const first = await admin.get("/swimmers?limit=2");
  const second = await admin.get(`/swimmers?limit=2&cursor=${first.next}`);
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    "Asha 100%",
    "meera",
    "Zoya",
  ]);
  expect(second.next).toBeNull();
  expect((await admin.get("/swimmers?search=%25")).items).toHaveLength(1);
  expect((await admin.get("/dashboard")).activeSwimmers).toBe(3);
});

test("a swimmer cannot take a ticket's id, and with it the ticket's photos", async () => {
  const { admin, swimmer, juniors } = await setUp();
  const pump = await admin.post("/equipment", { name: "Pump", location: "Plant room" });
  const ticket = await admin.post("/tickets", {
    equipmentId: pump.id,
    issue: "Leak",
    priority: "high",
  });
  await expect(swimmer(juniors, { id: ticket.id })).rejects.toThrow("403");
});

test("P2: siblings on one email are separate memberships", async () => {
  const { swimmer, juniors, login } = await setUp();
  const [email, a, b] = [newEmail(), await swimmer(juniors), await swimmer(juniors)];
  const asA = await login(a, email);
  const asB = await login(b, email);
  expect((await asA.send("GET", `/swimmers/${b.id}`)).status).toBe(403);
  const switched = server.caller(await asA.post("/auth/switch", { uid: asB.uid }));
  expect((await switched.get(`/swimmers/${b.id}`)).code).toBe(b.code);
});

test("P6: a photo is checked by content, loses its metadata and follows its record", async () => {
  const { admin, swimmer, juniors, login } = await setUp();
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: "blue" } });
  const tagged = await picture
    .withExif({ IFD3: { GPSLatitudeRef: "N" } })
    .jpeg()
    .toBuffer();
  expect((await admin.upload("/media", '<svg width="8" height="8"/>', "a.jpg")).status).toBe(400);
  const { url } = (await admin.upload("/media", tagged, "a.jpg")).body;
  const own = await login(await swimmer(juniors, { photoUrl: url }));
  expect((await sharp(await own.get(url)).metadata()).exif).toBeUndefined();
  expect((await server.nobody.send("GET", url)).status).toBe(401);
  expect((await (await login(await swimmer(juniors))).send("GET", url)).status).toBe(403);
  const other = await setUp();
  await expect(other.swimmer(other.juniors, { photoUrl: url })).rejects.toThrow("403");
});

test("P1: only the admin deactivates or reactivates, since that stops and starts billing", async () => {
  const { admin, coach, swimmer, juniors } = await setUp();
  const [leela, path] = [await coach(), `/swimmers/${(await swimmer(juniors)).id}`];
  await expect(leela.delete(path)).rejects.toThrow("403");
  await expect(leela.patch(path, { active: false })).rejects.toThrow("403");
  expect((await leela.patch(path, { active: true, name: "Asha Rao" })).name).toBe("Asha Rao");
  await admin.delete(path);
  await expect(leela.patch(path, { active: true })).rejects.toThrow("403");
});

test("P5: a removed coach cannot get back in with a swimmer's code that they saw", async () => {
  const { admin, coach, swimmer, juniors } = await setUp();
  const [leela, asha, kabir] = [await coach(), await swimmer(juniors), await swimmer(juniors)];
  const { code } = await leela.post(`/swimmers/${asha.id}/invite`);
  await admin.delete(`/members/${leela.uid}`);
  const again = await server.signIn(leela.email);
  await expect(again.post("/invites/redeem", { code })).rejects.toThrow("400");
  expect((await again.post("/invites/redeem", { code: kabir.inviteCode })).role).toBe("swimmer");
});

test("a login made after a swimmer's name was corrected has the corrected name", async () => {
  const { admin, swimmer, juniors } = await setUp();
  const { id, inviteCode: code } = await swimmer(juniors, { name: "Ahsa" });
  await admin.patch(`/swimmers/${id}`, { name: "Asha" });
  const parent = await server.signIn();
  expect((await parent.post("/invites/redeem", { code })).member.name).toBe("Asha");
});

test("a substitute has the session's register until they are removed", async () => {
  const { admin, coach } = await setUp();
  const leela = await coach();
  const [{ id }] = (await admin.get("/sessions?from=2026-06-05")).items;
  const coachOnPhoneOf = async (caller) =>
    (await caller.get("/attendance/poolside")).sessions.find((kept) => kept.id === id)?.coachUid;
  await admin.patch(`/sessions/${id}`, { substituteUid: leela.uid });
  expect((await admin.get(`/sessions/${id}/register`)).session.coachUid).toBe(leela.uid);
  expect([await coachOnPhoneOf(leela), await coachOnPhoneOf(admin)]).toEqual([
    leela.uid,
    undefined,
  ]);
  await admin.delete(`/members/${leela.uid}`);
  expect(await coachOnPhoneOf(admin)).toBe(admin.uid);
});

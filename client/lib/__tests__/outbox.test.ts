import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { ApiError, failureOfAnswer } from "../api/failure";
import { blockedWrites } from "../outbox/write";
import { memoryStorage } from "./memoryStorage";
import { outboxRig } from "./outboxRig";

const [asha, session] = [randomUUID(), randomUUID()];
const create = (label, body = {}) => ({
  method: "POST",
  path: "/things",
  label,
  body: { label, ...body },
});
const edit = (label, targetId) => ({
  ...create(label),
  method: "PATCH",
  path: "/things/:id",
  targetId,
});
const mark = (label, body = {}) => ({ ...create(label, { session, ...body }), mergeKey: session });
const labelsOf = (request) =>
  [request.body]
    .flat()
    .map((body) => body.label)
    .join("+");
const answerWith = (status) =>
  new ApiError(failureOfAnswer(status, { code: "no", message: "Because." }));

/** Queues the writes offline, then reconnects. `statuses` maps a label to the server's answer. */
async function replay(writes, statuses = {}, ports = {}) {
  const requests = [];
  const rig = await outboxRig({
    async send(request) {
      requests.push(request);
      const status = labelsOf(request)
        .split("+")
        .map((label) => statuses[label])
        .find(Boolean);
      if (status) throw answerWith(status);
      return { echo: request.body };
    },
    ...ports,
  });
  rig.online = false;
  for (const write of writes) await rig.outbox.enqueue(write);
  rig.online = true;
  await rig.outbox.flush();
  return { rig, requests, sent: () => requests.map(labelsOf) };
}

describe("replay", () => {
  it("sends one session's marks as one array, with no Idempotency-Key", async () => {
    const { sent, requests } = await replay([mark("a"), create("trial"), mark("b"), mark("c")]);
    expect(sent()).toEqual(["a+b+c", "trial"]);
    expect(requests.map((request) => !!request.idempotencyKey)).toEqual([false, true]);
  });

  it("does not move a mark ahead of a write that it depends on", async () => {
    const { sent } = await replay([
      mark("a"),
      create("register", { id: asha }),
      mark("b", { asha }),
    ]);
    expect(sent()).toEqual(["a", "register", "b"]);
  });

  it("fails only the refused mark of a group", async () => {
    const { rig } = await replay([mark("a"), mark("b"), mark("c")], { b: 403 });
    expect([rig.labels("sent"), rig.labels("failed")]).toEqual([["a", "c"], ["b"]]);
  });

  it.each([401, 408, 429, 500, 503])("P7: a %i stays queued", async (status) => {
    const { rig } = await replay([create("a"), create("b")], { a: status });
    expect(rig.labels("pending")).toEqual(["a", "b"]);
  });

  it.each([400, 404, 409, 413])("P7: a %i fails the item with its reason", async (status) => {
    const { rig } = await replay([create("a"), create("b")], { a: status });
    expect(rig.outbox.all()).toMatchObject([
      { state: "failed", failure: { message: "Because." } },
      { state: "sent" },
    ]);
  });

  it("holds what depends on a refused create until that is retried", async () => {
    const statuses = { register: 409 };
    const writes = [create("register", { id: asha }), mark("hers", { asha }), mark("other")];
    const { rig } = await replay(writes, statuses);
    expect(rig.labels("sent")).toEqual(["other"]);
    expect([...blockedWrites(rig.outbox.all()).values()]).toMatchObject([{ label: "register" }]);

    delete statuses.register;
    await rig.outbox.retry([rig.outbox.all()[0].id]);
    expect(rig.labels("sent")).toEqual(["register", "hers", "other"]);
  });

  it("lets a swimmer's marks pass a refused edit, and holds later edits", async () => {
    const writes = [edit("rename", asha), edit("again", asha), mark("hers", { asha })];
    const { rig } = await replay(writes, { rename: 400 });
    expect([rig.labels("pending"), rig.labels("sent")]).toEqual([["again"], ["hers"]]);
  });

  it("backs off, and lets others pass a write that keeps failing", async () => {
    const writes = [create("bad", { id: asha }), create("needs", { asha }), create("free")];
    const { rig, sent } = await replay(writes, { bad: 500 });
    await rig.advance(999);
    expect(sent()).toEqual(["bad"]);
    await rig.advance(1);
    await rig.advance(1999);
    expect(sent()).toEqual(["bad", "bad"]);
    await rig.advance(1);
    expect(sent()).toEqual(["bad", "bad", "bad", "free"]);
    expect(rig.labels("pending")).toEqual(["bad", "needs"]);
  });

  it("sends each write once when two tabs share the storage", async () => {
    const { rig, sent } = await replay([]);
    const otherTab = await outboxRig({ ...rig.ports, isOnline: () => true });
    await Promise.all([rig.outbox.enqueue(create("a")), otherTab.outbox.enqueue(create("b"))]);
    await Promise.all([rig.outbox.flush(), otherTab.outbox.flush()]);
    expect(sent().sort()).toEqual(["a", "b"]);
  });
});

describe("a form's write", () => {
  it("gets the record", async () => {
    const { rig } = await replay([]);
    expect(await rig.outbox.submit(create("a"))).toEqual({
      status: "saved",
      answer: { echo: { label: "a" } },
    });
  });

  it("gets the refusal, and leaves nothing behind", async () => {
    const { rig } = await replay([], { a: 400 });
    await expect(rig.outbox.submit(create("a"))).rejects.toMatchObject({
      failure: { status: 400 },
    });
    expect(rig.ports.storage.entries.size).toBe(0);
  });

  it("is queued when offline, and when the answer is slow", async () => {
    let asked;
    const asking = new Promise((resolve) => (asked = resolve));
    const rig = await outboxRig({ send: () => new Promise(() => asked()) });
    rig.online = false;
    expect(await rig.outbox.submit(create("a"))).toEqual({ status: "queued" });
    rig.online = true;
    const slow = rig.outbox.submit(create("b"));
    await asking;
    await rig.advance(4000);
    expect(await slow).toEqual({ status: "queued" });
    expect(rig.labels("pending")).toEqual(["a", "b"]);
  });
});

describe("storage", () => {
  it("gives up cached reads for a write, then says that it is full", async () => {
    const storage = memoryStorage(1000);
    await storage.setItem("reads", "x".repeat(900));
    const rig = await outboxRig({ storage, makeRoom: () => storage.removeItem("reads") });
    rig.online = false;
    await rig.outbox.enqueue(create("fits"));
    await expect(rig.outbox.enqueue(create("x".repeat(900)))).rejects.toMatchObject({
      failure: { kind: "storageFull" },
    });
    expect(rig.labels("pending")).toEqual(["fits"]);
  });

  it("empties the queue of a store that has not one character to spare", async () => {
    const storage = memoryStorage(1000);
    const rig = await outboxRig({ storage });
    rig.online = false;
    for (const label of ["a", "b"]) await rig.outbox.enqueue(create(label));
    await storage.setItem(
      "other",
      "x".repeat(1000 - [...storage.entries.values()].join("").length),
    );
    rig.online = true;
    await rig.outbox.syncNow();
    expect(rig.events.map(({ type }) => type)).toEqual(["sent", "sent"]);
    expect(rig.labels("pending")).toEqual([]);
  });

  it("leaves alone an entry that it cannot read", async () => {
    const storage = memoryStorage();
    await storage.setItem("outbox/coach/newer", JSON.stringify({ format: 2, write: {} }));
    await storage.setItem("outbox/coach/damaged", "{");
    const { sent } = await replay([create("a")], {}, { storage });
    expect([sent(), storage.entries.size]).toEqual([["a"], 3]);
  });

  it("forgets sent writes after a week", async () => {
    const { rig } = await replay([create("a")]);
    await rig.advance(8 * 86_400_000);
    await rig.outbox.flush();
    expect(rig.ports.storage.entries.size).toBe(0);
  });
});

describe("photos", () => {
  const photos = (upload) => ({ photos: { isWaiting: async (url) => url !== "old", upload } });

  it.each([503, 507])("keeps a photo for as long as the server answers %i", async (status) => {
    const upload = () => Promise.reject(answerWith(status));
    const { rig } = await replay([create("a", { photoUrl: "face" })], {}, photos(upload));
    for (let n = 0; n < 10; n += 1) await rig.outbox.syncNow();
    expect(rig.outbox.all()).toMatchObject([{ state: "pending", photos: ["face"] }]);
  });

  it("go first, and a refused one is left out", async () => {
    const upload = async (url) => (url === "bad" ? Promise.reject(answerWith(400)) : `up-${url}`);
    const writes = [
      create("a", { photoUrl: "face" }),
      create("b", { photoUrls: ["old", "bad", "pump"] }),
    ];
    const { rig, requests } = await replay(writes, {}, photos(upload));
    expect(requests.map((request) => request.body)).toEqual([
      { label: "a", photoUrl: "up-face" },
      { label: "b", photoUrls: ["old", "up-pump"] },
    ]);
    expect(rig.events.filter(({ type }) => type === "photoDropped")).toHaveLength(1);
  });

  it("wait for a connection, however long", async () => {
    const upload = () => Promise.reject(new ApiError({ kind: "offline" }));
    const { rig } = await replay([create("a", { photoUrl: "face" })], {}, photos(upload));
    for (let tries = 0; tries < 10; tries++) await rig.advance(60_000);
    expect(rig.outbox.all()).toMatchObject([{ state: "pending", photos: ["face"] }]);
  });
});

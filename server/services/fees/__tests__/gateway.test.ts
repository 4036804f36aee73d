import { createHmac, createSecretKey } from "node:crypto";
import { afterAll, afterEach, expect, test } from "vitest";
import { STAND_IN_KEYS } from "@server/demo/gatewayStandIn";
import { unseal } from "@server/services/seal";
import { billedAcademy, gateway, runJobsOn, server } from "./rig";

afterAll(server.close);
afterEach(() => void (gateway.trouble = undefined));

async function online(keys: object = STAND_IN_KEYS) {
  const billed = await billedAcademy();
  const { admin, path } = billed;
  const { webhookPath } = await admin.put("/gateway", keys);
  async function deliver(event, secret = STAND_IN_KEYS.webhookSecret) {
    const body = JSON.stringify(event, null, 1);
    const signature = createHmac("sha256", secret).update(body).digest("hex");
    const headers = { "Content-Type": "application/json", "X-Razorpay-Signature": signature };
    return (await server.nobody.send("POST", webhookPath, body, headers)).status;
  }
  const link = async () => (await admin.post(`${path}/payment-link`)).url;
  return { ...billed, deliver, link, current: () => admin.get(path) };
}
const storedKeys = (academyId) =>
  server.platform.database.unscoped
    .selectFrom("gatewayAccounts")
    .selectAll()
    .where("academyId", "=", academyId)
    .execute();

test("with no keys, asking for a link says how to set them", async () => {
  const { admin, path } = await billedAcademy();
  expect(await admin.send("POST", `${path}/payment-link`)).toMatchObject({
    status: 409,
    body: { error: { code: "gateway_off", message: expect.stringContaining("Razorpay keys") } },
  });
});

test("keys are stored encrypted and never sent back", async () => {
  const { academy, admin } = await online();
  expect(await admin.get("/gateway")).toEqual({
    enabled: true,
    webhookPath: `/gateway/webhooks/${academy.id}`,
  });
  const [{ sealedKeys }] = await storedKeys(academy.id);
  expect(sealedKeys).not.toContain(STAND_IN_KEYS.keySecret);
  const open = (academyId, secret = server.platform.secret) =>
    unseal({ academyId, platform: { ...server.platform, secret } }, sealedKeys);
  expect(JSON.parse(open(academy.id))).toEqual(STAND_IN_KEYS);
  expect(open("another academy")).toBeNull();
  expect(open(academy.id, createSecretKey("another secret", "utf8"))).toBeNull();
});

test("M4: the same webhook twice gives one receipt", async () => {
  const { academy, swimmer, path, deliver, current, strays } = await online();
  const { url } = await (await academy.login(swimmer)).post(`${path}/payment-link`);
  const event = gateway.pay(url);
  expect(await Promise.all([deliver(event), deliver(event)])).toEqual([200, 200]);
  expect(await current()).toMatchObject({
    status: "paid",
    method: "gateway",
    receiptNo: "R00001",
    gatewayRef: gateway.links.get(url).payments[0].payment_id,
  });
  expect(await strays()).toEqual([]);
});

test("M4: a forged webhook, another academy's, or one with no secret set pays nothing", async () => {
  const ours = await online();
  const unsigned = await online({ ...STAND_IN_KEYS, webhookSecret: undefined });
  const event = gateway.pay(await ours.link());
  expect(await ours.deliver(event, "a guess")).toBe(401);
  expect(await unsigned.deliver(gateway.pay(await unsigned.link()), "")).toBe(401);
  expect(await (await online()).deliver(event)).toBe(200);
  expect(await ours.deliver({ ...event, event: "payment_link.expired" })).toBe(200);
  expect([(await ours.current()).status, (await unsigned.current()).status]).toEqual([
    "due",
    "due",
  ]);
});

test("M4: the wrong amount pays nothing and is shown to the admin", async () => {
  const { link, deliver, current, strays } = await online();
  await deliver(gateway.pay(await link(), 100));
  expect((await current()).status).toBe("due");
  expect(await strays()).toMatchObject([{ reason: "wrongAmount", amountPaise: 100 }]);
});

test("with no webhook, the payer's return or the recurring job finds the payment", async () => {
  const [returning, absent] = [await online(), await online()];
  const late = gateway.pay(await returning.link());
  gateway.pay(await absent.link());
  expect((await returning.admin.post(`${returning.path}/payment-check`)).status).toBe("paid");
  await server.runJobs();
  expect((await absent.current()).status).toBe("paid");
  await returning.deliver(late);
  expect(await returning.strays()).toEqual([]);
});

test("an invoice keeps one live link, and gets a new one when that runs out", async () => {
  const { link } = await online();
  const before = gateway.links.size;
  const [url, ...others] = await Promise.all([link(), link(), link()]);
  expect(others).toEqual([url, url]);
  expect(
    [...gateway.links.values()].slice(before).filter(({ status }) => status === "created"),
  ).toHaveLength(1);
  server.setTime("2026-06-30", "18:00");
  expect(await link()).not.toBe(url);
  expect(gateway.links.get(url).status).toBe("cancelled");
});

test.each([
  ["payments", { method: "cash" }],
  ["void", { reason: "Waived" }],
])("the link is cancelled after %s", async (action, body) => {
  const { admin, path, link } = await online();
  const url = await link();
  await admin.post(`${path}/${action}`, body);
  expect(gateway.links.get(url).status).toBe("cancelled");
  expect((await admin.send("POST", `${path}/payment-link`)).status).toBe(409);
});

test("M4: a link paid after cash, before it could be cancelled, is a possible double payment", async () => {
  const { admin, path, link, current, strays } = await online();
  const url = await link();
  gateway.trouble = 503;
  await admin.post(`${path}/payments`, { method: "cash" });
  gateway.trouble = undefined;
  gateway.pay(url);
  await server.runJobs();
  expect(await current()).toMatchObject({ method: "cash", receiptNo: "R00001" });
  expect(await strays()).toMatchObject([{ reason: "alreadyPaid", method: "gateway" }]);
});

test.each([
  [429, 429],
  [401, 409],
  [500, 502],
  ["silence", 502],
])("a gateway answering %s gives %i, and a later try works", async (trouble, status) => {
  const { admin, path, link } = await online();
  gateway.trouble = trouble as never;
  expect((await admin.send("POST", `${path}/payment-link`)).status).toBe(status);
  gateway.trouble = undefined;
  expect(gateway.links.get(await link())).toMatchObject({ status: "created", amount: 250_000 });
});

test("turning off cancels open links, keeps money already paid, then erases the keys", async () => {
  const { academy, admin, link, current, enrol } = await online();
  const { url: unpaid } = await admin.post(`${(await enrol()).path}/payment-link`);
  gateway.pay(await link());
  expect((await admin.delete("/gateway")).enabled).toBe(false);
  await runJobsOn("2026-06-02");
  expect(gateway.links.get(unpaid).status).toBe("cancelled");
  expect((await current()).status).toBe("paid");
  expect(await storedKeys(academy.id)).toEqual([]);
});

test("one link that the gateway cannot describe does not hold up the others", async () => {
  const { admin, link, enrol } = await online();
  gateway.links.get(await link()).status = null as never;
  server.setTime("2026-06-01", "13:00");
  const { path } = await enrol();
  gateway.pay((await admin.post(`${path}/payment-link`)).url);
  await runJobsOn("2026-06-01", "14:00");
  await runJobsOn("2026-06-01", "14:15");
  expect((await admin.get(path)).status).toBe("paid");
});

import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { billedAcademy, server } from "./rig";

afterAll(server.close);
const cash = { method: "cash" };

test("M3: payments made at once get receipt numbers in sequence, for each academy", async () => {
  const other = await billedAcademy();
  await other.admin.post(`${other.path}/payments`, cash);
  const { admin, path, enrol } = await billedAcademy();
  const paths = [path, (await enrol()).path, (await enrol()).path];
  const paid = await Promise.all(paths.map((one) => admin.post(`${one}/payments`, cash)));
  expect(paid.map(({ receiptNo }) => receiptNo).sort()).toEqual(["R00001", "R00002", "R00003"]);
});

test("M3, M4: one invoice paid twice gives one receipt and a 409, and the money stays on record", async () => {
  const { admin, path, strays } = await billedAcademy();
  const bodies = [
    { ...cash, id: randomUUID() },
    { ...cash, id: randomUUID() },
  ];
  const payBoth = async () =>
    (await Promise.all(bodies.map((body) => admin.send("POST", `${path}/payments`, body)))).map(
      ({ status }) => status,
    );
  const first = await payBoth();
  expect([...first].sort()).toEqual([200, 409]);
  expect(await payBoth()).toEqual(first);
  expect((await admin.get(path)).receiptNo).toBe("R00001");
  const [stray, ...more] = await strays();
  expect([stray, more]).toMatchObject([{ reason: "alreadyPaid", amountPaise: 250_000 }, []]);
  expect((await admin.get("/notifications")).items).toMatchObject([
    { title: "Possible double payment" },
  ]);

  await admin.patch(`/stray-payments/${stray.id}`, { resolution: "Refunded" });
  expect(await strays()).toEqual([]);
  expect((await admin.get(`/stray-payments?invoiceId=${stray.invoiceId}`)).items).toMatchObject([
    { resolution: "Refunded" },
  ]);
});

test("M3: an offline payment keeps its own date, unless that is in the future", async () => {
  const { admin, path, enrol } = await billedAcademy();
  const second = await enrol();
  server.setTime("2026-06-05");
  const paidAt = "2026-06-02T05:15:00.000+05:30";
  expect(
    await admin.post(`${path}/payments`, { method: "upi", reference: "UTR 77", paidAt }),
  ).toMatchObject({ status: "paid", method: "upi", reference: "UTR 77", paidAt });
  const pay = (when) => admin.send("POST", `${second.path}/payments`, { ...cash, paidAt: when });
  expect((await pay("0001-01-01T00:00:00Z")).status).toBe(400);
  expect((await pay("2030-01-01T00:00:00Z")).body.paidAt).toBe("2026-06-05T12:00:00.000+05:30");
});

test("M5: a void needs a reason, is final and keeps its number; the reissue takes the next", async () => {
  const { admin, path, invoice, strays } = await billedAcademy();
  const status = async (action, body?) =>
    (await admin.send("POST", `${path}/${action}`, body)).status;
  await admin.post(`${path}/payments`, cash);
  expect(await status("reissue")).toBe(409);
  expect(await status("void", { reason: " " })).toBe(400);
  const voided = await admin.post(`${path}/void`, { reason: "Wrong swimmer", reissue: true });
  expect(voided).toMatchObject({
    status: "void",
    receiptNo: "R00001",
    voidReason: "Wrong swimmer",
  });
  expect([
    await status("void", { reason: "Again" }),
    await status("reissue"),
    await status("payments", cash),
  ]).toEqual([409, 409, 409]);
  expect(await strays()).toMatchObject([{ reason: "void" }]);

  const again = `/invoices/${voided.reissuedAs}`;
  expect(await admin.get(again)).toEqual({ ...invoice, id: voided.reissuedAs });
  expect((await admin.post(`${again}/payments`, cash)).receiptNo).toBe("R00002");
});

test("P1: coaches only read, and a swimmer's login sees only its own invoices", async () => {
  const { academy, admin, path, swimmer, invoice, enrol } = await billedAcademy();
  const other = await enrol();
  const [coach, login, stranger] = [
    await academy.coach(),
    await academy.login(swimmer),
    (await server.academy()).admin,
  ];
  expect((await coach.get("/invoices")).items).toHaveLength(2);
  expect((await login.get("/invoices")).items).toEqual([invoice]);
  expect((await login.get("/fee-assignments")).items).toMatchObject([{ swimmerId: swimmer.id }]);
  const refused = [
    await coach.send("POST", `${path}/payments`, cash),
    await login.send("POST", `${path}/payments`, cash),
    await login.send("GET", other.path),
    await login.send("POST", `${other.path}/payment-link`),
    await login.send("GET", "/invoices.csv"),
    await stranger.send("GET", path),
    await stranger.send("GET", `/fee-assignments?feePlanId=${invoice.feePlanId}`),
  ];
  expect(refused.map(({ status }) => status)).toEqual(refused.map(() => 403));
  expect((await admin.send("POST", `${path}/payments`, { method: "gateway" })).status).toBe(400);
});

test("the CSV holds rupees and Indian scripts, and no formula", async () => {
  const { admin, enrol } = await billedAcademy();
  const { path } = await enrol({ name: "அனிதா" });
  await admin.post(`${path}/payments`, { method: "bank", reference: "=1+1" });
  const { text } = await admin.send("GET", "/invoices.csv");
  expect(text.trim().split("\r\n")).toHaveLength(3);
  expect(text).toContain(
    `அனிதா,10002,Juniors,2026-06-01,2026-06-30,2026-06-08,2500,paid,R00001,2026-06-01,bank,"'=1+1",`,
  );
});

test("M3: a payment repeated under one Idempotency-Key, with no id, is one payment", async () => {
  const { admin, path, strays } = await billedAcademy();
  const pay = async (key) =>
    (await admin.send("POST", `${path}/payments`, { method: "cash" }, { "Idempotency-Key": key }))
      .status;
  expect(await Promise.all([pay("first"), pay("first")])).toEqual([200, 200]);
  expect([await pay("second"), await pay("second")]).toEqual([409, 409]);
  expect(await strays()).toHaveLength(1);
});

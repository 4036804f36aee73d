import { afterAll, expect, test } from "vitest";
import { eachDay } from "@shared/rules/calendar";
import { billedAcademy, runJobsOn, server } from "./rig";

afterAll(server.close);
const starts = (invoices) => invoices.map(({ periodStart }) => periodStart);

test("M1: one invoice a period, catching up after downtime", async () => {
  const { invoices } = await billedAcademy("2026-01-31");
  await runJobsOn("2026-03-31");
  await Promise.all([server.runJobs(), server.runJobs()]);
  expect(starts(await invoices())).toEqual(["2026-01-31", "2026-02-28", "2026-03-31"]);
});

test("M1: a new price applies only to periods that begin later, even with the job behind", async () => {
  const { admin, plan, invoices } = await billedAcademy();
  server.setTime("2026-07-02");
  await admin.patch(`/fee-plans/${plan.id}`, { amountPaise: 300_000 });
  await runJobsOn("2026-08-01");
  expect((await invoices()).map(({ amountPaise }) => amountPaise)).toEqual([
    250_000, 250_000, 300_000,
  ]);
  expect((await admin.send("PATCH", `/fee-plans/${plan.id}`, { period: "yearly" })).status).toBe(
    409,
  );
});

test("M2: due 10 June is overdue from midnight on 11 June, with no job run", async () => {
  const { academy, admin, batch, invoice, invoices } = await billedAcademy("2026-06-03");
  const overdue = async (query = "") => (await admin.get(`/dashboard?${query}`)).feesOverduePaise;
  expect(invoice.dueDate).toBe("2026-06-10");
  server.setTime("2026-06-10", "23:59");
  expect(await invoices("status=due")).toMatchObject([{ status: "due" }]);
  expect(await overdue()).toBe(0);
  server.setTime("2026-06-11", "00:00");
  expect(await invoices("status=due")).toEqual([]);
  expect(await invoices("status=overdue")).toMatchObject([{ status: "overdue" }]);
  expect(await overdue(`batchId=${batch.id}`)).toBe(250_000);
  expect(await overdue(`batchId=${(await academy.batch({ name: "Other" })).id}`)).toBe(0);
});

test("M2: reminders go on 7, 11 and 17 June, once each and only while unpaid", async () => {
  const { academy, admin, swimmer, enrol } = await billedAcademy("2026-06-03");
  const payer = await enrol({ name: "Bala" });
  const logins = [await academy.login(swimmer), await academy.login(payer.swimmer)];
  for (const day of eachDay("2026-06-04", "2026-06-19")) {
    await runJobsOn(day);
    await runJobsOn(day, "18:00");
    if (day === "2026-06-09") await admin.post(`${payer.path}/payments`, { method: "upi" });
  }
  const days = async (login) =>
    (await login.get("/notifications")).items.map(({ at, title }) => `${at.slice(8, 10)} ${title}`);
  expect(await days(logins[0])).toEqual(["17 Fee overdue", "11 Fee overdue", "07 Fee due soon"]);
  expect(await days(logins[1])).toEqual([]);
});

test.each([
  ["paid", "payments", { method: "cash" }],
  ["voided", "void", { reason: "Waived", reissue: false }],
])("M2: the reminders of an invoice go once it is %s, and no others", async (_, action, body) => {
  const { academy, admin, swimmer, path, invoices } = await billedAcademy();
  const login = await academy.login(swimmer);
  const remindedOf = async () =>
    (await login.get("/notifications")).items.map(({ topicId }) => topicId);
  for (const day of ["06-05", "06-09", "06-15", "07-09"]) await runJobsOn(`2026-${day}`);
  const [june, july] = (await invoices()).map(({ id }) => id);
  expect(await remindedOf()).toEqual([july, june, june, june]);

  await admin.post(`${path}/${action}`, body);
  await server.runJobs();
  expect(await remindedOf()).toEqual([july]);
});

test("M2: a reissued invoice is still owed, so its latest reminder replaces the old ones", async () => {
  const { academy, admin, swimmer, path } = await billedAcademy();
  for (const day of ["06-05", "06-09", "06-15"]) await runJobsOn(`2026-${day}`);
  const { reissuedAs } = await admin.post(`${path}/void`, { reason: "Mistake", reissue: true });
  await server.runJobs();
  expect((await (await academy.login(swimmer)).get("/notifications")).items).toMatchObject([
    { title: "Fee overdue", topicId: reissuedAs },
  ]);
});

test("after downtime only the latest reminder goes", async () => {
  const { academy, swimmer } = await billedAcademy();
  await runJobsOn("2026-06-25");
  expect((await (await academy.login(swimmer)).get("/notifications")).items).toMatchObject([
    { body: "₹2,500 for Juniors (1 Jun 2026 – 30 Jun 2026) was due on 8 Jun 2026." },
  ]);
});

test.each([true, false])(
  "M6: leaving keeps the debt, and the time away is not billed (job ran: %s)",
  async (jobRan) => {
    const { admin, swimmer, invoices } = await billedAcademy();
    server.setTime("2026-06-15");
    await admin.delete(`/swimmers/${swimmer.id}`);
    if (jobRan) await runJobsOn("2026-07-01");
    expect(await invoices()).toMatchObject([{ periodStart: "2026-06-01", status: "overdue" }]);
    server.setTime("2026-08-20");
    await admin.patch(`/swimmers/${swimmer.id}`, { active: true });
    await runJobsOn("2026-09-01");
    expect(starts(await invoices())).toEqual(["2026-06-01", "2026-09-01"]);
  },
);

test("assigning a batch skips those already billed, and invoices past periods at once", async () => {
  const { academy, admin, batch, plan, invoices } = await billedAcademy();
  const newcomer = await academy.swimmer(batch, { name: "Bala" });
  const body = { feePlanId: plan.id, batchId: batch.id, startsOn: "2026-04-10" };
  expect(await admin.post("/fee-assignments/batch", body)).toEqual({ assigned: 1, skipped: 1 });
  expect(starts(await invoices(`swimmerId=${newcomer.id}`))).toEqual(["2026-04-10", "2026-05-10"]);
  expect(await invoices("search=BAL")).toHaveLength(2);
  expect((await admin.get("/fee-plans")).items).toMatchObject([{ swimmers: 2 }]);
  expect(
    (await admin.send("POST", "/fee-assignments/batch", { ...body, startsOn: "1999-01-01" }))
      .status,
  ).toBe(400);
});

test("an ended plan bills no more, and cannot be restarted over a period already invoiced", async () => {
  const { admin, plan, swimmer, assignment, invoices } = await billedAcademy();
  const assign = async (startsOn) =>
    (
      await admin.send("POST", "/fee-assignments", {
        swimmerId: swimmer.id,
        feePlanId: plan.id,
        startsOn,
      })
    ).status;
  await admin.delete(`/fee-assignments/${assignment.id}`);
  expect(await assign("2026-06-30")).toBe(409);
  expect(await assign("2026-07-01")).toBe(200);
  await admin.delete(`/fee-plans/${plan.id}`);
  await runJobsOn("2026-09-01");
  expect(starts(await invoices())).toEqual(["2026-06-01"]);
  expect(await assign("2026-10-01")).toBe(409);
});

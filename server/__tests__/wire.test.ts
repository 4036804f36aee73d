import { afterAll, expect, test } from "vitest";
import { seedDemo } from "../demo/seed";
import { routes } from "../routes";
import { startServer } from "./harness";

const server = await startServer();
afterAll(server.close);

// Early on the 1st in India it is still the last month in UTC.
test.each([
  ["2026-07-01", "00:00"],
  ["2028-02-29", "23:59"],
])("each record needs only its required fields, on %s at %s", async (today, time) => {
  server.setTime(today, time);
  const academy = await server.academy();
  const { admin } = academy;
  const batch = await academy.batch({ weekdays: [0, 1, 2, 3, 4, 5, 6] });
  const { id: swimmerId, joinedOn } = await academy.swimmer(batch);
  expect([batch.startsOn, joinedOn]).toEqual([today, today]);
  async function create(path, body, answer = {}) {
    const made = await admin.post(path, body);
    expect(made, path).toMatchObject({ ...body, ...answer });
    expect(await admin.get(`${path}/${made.id}`), path).toMatchObject({ ...body, ...answer });
    return made;
  }

  const day = `from=${today}&to=${today}`;
  const [session] = (await admin.get(`/sessions?${day}`)).items;
  expect(session).toMatchObject({ date: today, start: "05:30", end: "07:00", status: "planned" });
  const mark = { sessionId: session.id, swimmerId, status: "late", method: "tap" };
  await admin.post("/attendance", {
    ...mark,
    markedAt: new Date(server.platform.clock()).toISOString(),
  });
  expect((await admin.get(`/attendance?sessionId=${session.id}`)).items).toMatchObject([mark]);
  const counts = { held: 1, present: 0, late: 1, absent: 0, pct: 100 };
  expect(await admin.get(`/attendance/summary?${day}`)).toMatchObject(counts);

  const swim = { swimmerId, event: "50 free", date: today };
  await create("/trials", { ...swim, timeMs: 31_000 }, { course: "50m" });
  await create("/competitions", {
    ...swim,
    timeMs: 31_500,
    meet: "Open",
    level: "club",
    medal: "none",
  });
  await create(
    "/goals",
    {
      swimmerId,
      metric: "eventTime",
      event: "50 free",
      baseline: 32_000,
      target: 31_000,
      deadline: today,
    },
    { current: 31_000, status: "achieved", progressPct: 100 },
  );
  await create("/activities", {
    swimmerId,
    date: today,
    kind: "dryland",
    distanceM: 0,
    durationS: 900,
  });
  const month = today.slice(0, 7);
  await create("/health-metrics", { swimmerId, month, heightCm: 160, weightKg: 50 }, { bmi: 19.5 });

  const per100g = {
    kcal: 90,
    proteinG: 10,
    carbsG: 8,
    fatG: 2,
    ironMg: 1,
    calciumMg: 4,
    vitC_mg: 2,
  };
  const food = await create("/foods", { name: "Sundal", per100g });
  const items = [{ foodId: food.id, grams: 250 }];
  await create("/meals", { swimmerId, date: today, slot: "snack", items });
  const totals = await admin.get(`/meals/totals?swimmerId=${swimmerId}&date=${today}`);
  expect(totals).toMatchObject({ proteinG: 25, vitC_mg: 5 });

  const plan = await create("/fee-plans", {
    name: "Juniors",
    amountPaise: 250_000,
    period: "yearly",
  });
  await create("/fee-assignments", { swimmerId, feePlanId: plan.id, startsOn: today });
  const [invoice] = (await admin.get("/invoices?status=due")).items;
  expect(invoice).toMatchObject({ swimmerId, feePlanId: plan.id, periodStart: today });
  const paid = await admin.post(`/invoices/${invoice.id}/payments`, { method: "cash" });
  expect(paid).toMatchObject({ status: "paid", receiptNo: "R00001" });
  expect(paid.paidAt).toBe(`${today}T${time}:00.000+05:30`);

  const pump = await create("/equipment", { name: "Pump", location: "Plant room" });
  await create(
    "/tickets",
    { equipmentId: pump.id, issue: "Leak", priority: "med" },
    { status: "open" },
  );
  expect(await admin.get("/dashboard")).toMatchObject({
    activeSwimmers: 1,
    attendanceTodayPct: 100,
    feesOverduePaise: 0,
    goalsOnTrack: 1,
    openTickets: 1,
  });
});

test("every list gives the same items in small pages as in one", async () => {
  server.setTime("2026-06-01");
  const demo = await seedDemo(server.platform, { swimmers: 6, batches: 2, days: 21 });
  const admin = await server.signIn(demo.admin.email);
  const needs = {
    "/enrolments": `batchId=${demo.batches[0].id}`,
    "/attendance": `swimmerId=${demo.swimmers[0].id}`,
    "/attendance/not-taken": `from=${demo.firstDay}&to=${demo.today}`,
  };
  const lists = routes.map(({ endpoint }) => endpoint).filter(({ query }) => query?.shape.cursor);
  for (const { path } of lists) {
    const read = (paging) => admin.get(`${path}?${needs[path] ?? ""}&${paging}`);
    const { items, next: more } = await read("limit=500");
    const limit = Math.ceil(items.length / 5) || 1;
    const paged = [];
    for (let cursor = ""; cursor !== null && paged.length <= items.length;) {
      const page = await read(`limit=${limit}${cursor && `&cursor=${cursor}`}`);
      expect(page.items.length, path).toBeLessThanOrEqual(limit);
      paged.push(...page.items);
      cursor = page.next;
    }
    expect(more ? paged.slice(0, items.length) : paged, path).toEqual(items);
  }
});

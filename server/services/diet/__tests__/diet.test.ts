import { afterAll, expect, test } from "vitest";
import { STARTER_FOODS } from "@shared/foods/starterFoods";
import { startServer } from "@server/__tests__/harness";

const server = await startServer();
afterAll(server.close);

const per100g = {
  kcal: 200,
  proteinG: 10,
  carbsG: 30,
  fatG: 4,
  ironMg: 1.5,
  calciumMg: 80,
  vitC_mg: 2,
};

async function kitchen() {
  const academy = await server.academy();
  const batch = await academy.batch();
  const swimmer = await academy.swimmer(batch);
  const login = await academy.login(swimmer);
  const food = await academy.admin.post("/foods", { name: "Ragi mudde", per100g });
  const meal = {
    swimmerId: swimmer.id,
    date: "2026-06-01",
    slot: "lunch",
    items: [{ foodId: food.id, grams: 250 }],
  };
  const totals = (date = meal.date) =>
    login.get(`/meals/totals?swimmerId=${swimmer.id}&date=${date}`);
  return { academy, admin: academy.admin, batch, login, food, meal, totals };
}

test("N4: 25 g of protein stays 25 g after the food is edited or deleted, and the meal corrected", async () => {
  const { admin, login, food, meal, totals } = await kitchen();
  const { id } = await login.post("/meals", meal);
  const expected = {
    date: meal.date,
    kcal: 500,
    proteinG: 25,
    carbsG: 75,
    fatG: 10,
    ironMg: 3.8,
    calciumMg: 200,
    vitC_mg: 5,
  };
  expect(await totals()).toEqual(expected);
  await admin.patch(`/foods/${food.id}`, { per100g: { ...per100g, proteinG: 20 } });
  await admin.delete(`/foods/${food.id}`);
  await login.patch(`/meals/${id}`, { slot: "dinner", items: meal.items });
  expect(await totals()).toEqual(expected);
  await login.post("/meals", meal);
  expect((await totals()).proteinG).toBe(75);
  await login.delete(`/meals/${id}`);
  expect((await totals()).proteinG).toBe(50);
});

test("the trend has the days with a meal, and a day with none totals zero", async () => {
  const { login, meal, totals } = await kitchen();
  for (const date of ["2026-06-01", "2026-05-30", "2026-05-30", "2026-05-01"])
    await login.post("/meals", { ...meal, date });
  const { days } = await login.get(
    `/meals/trend?swimmerId=${meal.swimmerId}&from=2026-05-20&to=2026-06-01`,
  );
  expect(days).toMatchObject([
    { date: "2026-05-30", kcal: 1000 },
    { date: "2026-06-01", kcal: 500 },
  ]);
  expect((await totals("2026-05-31")).kcal).toBe(0);
  expect((await login.get("/meals?date=2026-05-30")).items).toHaveLength(2);
});

test("the list pages through the starter table and the academy's own foods", async () => {
  await kitchen();
  const { login, food, meal } = await kitchen();
  const first = await login.get("/foods");
  const rest = await login.get(`/foods?cursor=${first.next}`);
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(
    STARTER_FOODS.length + 1,
  );
  expect((await login.get("/foods?own=true")).items).toEqual([food]);
  const [roti] = (await login.get("/foods?search=chapati")).items;
  expect(
    (await login.post("/meals", { ...meal, items: [{ foodId: roti.id, grams: 80 }] })).items,
  ).toMatchObject([{ name: "Roti", per100g: roti.per100g }]);
});

test("P1: another swimmer's meals and another academy's food are denied", async () => {
  const { academy, admin, batch, login, meal } = await kitchen();
  const other = await academy.swimmer(batch);
  const theirs = await admin.post("/meals", { ...meal, swimmerId: other.id });
  const refused = [
    await login.send("GET", `/meals?swimmerId=${other.id}`),
    await login.send("GET", `/meals/totals?swimmerId=${other.id}&date=${meal.date}`),
    await login.send("DELETE", `/meals/${theirs.id}`),
    await login.send("POST", "/meals", { ...meal, id: theirs.id }),
    await login.send("POST", "/meals", { ...meal, items: (await kitchen()).meal.items }),
    await login.send("POST", "/foods", { name: "Mine", per100g }),
  ];
  expect(refused.map(({ status }) => status)).toEqual(refused.map(() => 403));
  expect((await login.get("/meals")).items).toEqual([]);
});

test("a future day, no food or an impossible weight is refused", async () => {
  const { login, food, meal } = await kitchen();
  const weighing = (grams) => ({ items: [{ foodId: food.id, grams }] });
  for (const wrong of [{ date: "2026-06-02" }, { items: [] }, weighing(0), weighing(1e9)]) {
    expect((await login.send("POST", "/meals", { ...meal, ...wrong })).status).toBe(400);
  }
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { food, foodDetails } from "../../contract/diet";
import { STARTER_FOODS } from "../../foods/starterFoods";
import { findFoods, totalsOf, withFigures } from "../nutrition";

const NONE = totalsOf([]);
const protein = (proteinG: number, grams: number) => ({ grams, per100g: { ...NONE, proteinG } });

test("250 g of a food with 10 g of protein gives 25 g", () => {
  expect(totalsOf([protein(10, 250)])).toEqual({ ...NONE, proteinG: 25 });
});

test("N4: only the total is rounded, and a half goes up", () => {
  expect(totalsOf(Array(10).fill(protein(0.4, 10))).proteinG).toBe(0.4);
  expect(totalsOf([protein(2.3, 50)]).proteinG).toBe(1.2);
});

test("totals equal the sum in whole numbers, in any order", () => {
  const helping = fc.tuple(fc.nat(10_000), fc.integer({ min: 1, max: 5000 }));
  fc.assert(
    fc.property(fc.array(helping, { maxLength: 40 }), (helpings) => {
      const items = helpings.map(([hundredths, grams]) => protein(hundredths / 100, grams));
      const exact = helpings.reduce((sum, [hundredths, grams]) => sum + hundredths * grams, 0);
      expect(totalsOf(items).proteinG).toBe(Math.floor((exact + 500) / 1000) / 10);
      expect(totalsOf([...items].reverse())).toEqual(totalsOf(items));
    }),
  );
});

test("N4: a food already in a meal keeps the figures it was logged with", () => {
  const now = STARTER_FOODS[0]!;
  const had = [{ foodId: now.id, name: "As it was", ...protein(10, 250) }];
  expect(withFigures([{ foodId: now.id, grams: 100 }], [now], had)).toEqual([
    { ...had[0], grams: 100 },
  ]);
});

test("foods are found by their everyday names, in any word order", () => {
  const names = (search: string) => findFoods(STARTER_FOODS, search).map(({ name }) => name);
  expect(names("CHAPATI")).toEqual(["Roti"]);
  expect(names("chicken biryani")).toEqual(["Biryani, chicken"]);
  expect(names("dahi")).toEqual(["Curd", "Curd, low fat"]);
});

test("each starter food is distinct, and its energy fits its macronutrients", () => {
  expect(new Set(STARTER_FOODS.map(({ id }) => id)).size).toBe(STARTER_FOODS.length);
  expect(new Set(STARTER_FOODS.map(({ name }) => name)).size).toBe(STARTER_FOODS.length);
  for (const starter of STARTER_FOODS) {
    const { kcal, proteinG, carbsG, fatG } = foodDetails.parse(food.parse(starter)).per100g;
    const energy = 4 * (proteinG + carbsG) + 9 * fatG;
    expect(Math.abs(energy - kcal), starter.name).toBeLessThan(8 + kcal * 0.15);
  }
});

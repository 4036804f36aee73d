import { z } from "zod";
import { LIMITS } from "../limits";
import { daysBetween } from "../rules/calendar";
import { endpoint } from "./endpoint";
import { clientId, day, done, flag, id, pageOf, pageQuery, requiredText } from "./fields";

export const nutrients = z.object({
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
  ironMg: z.number(),
  calciumMg: z.number(),
  vitC_mg: z.number(),
});
export type Nutrients = z.infer<typeof nutrients>;
export type Nutrient = keyof Nutrients;

const upTo = (max: number): z.ZodNumber => {
  const message = `Enter 0 to ${max}.`;
  return z.number(message).min(0, message).max(max, message);
};
const gramsMessage = `Enter more than 0 and at most ${LIMITS.itemGrams} g.`;
const grams = z.number(gramsMessage).positive(gramsMessage).max(LIMITS.itemGrams, gramsMessage);

export const food = z.object({
  id,
  name: z.string(),
  /** Other names to find it by. */
  alsoCalled: z.string(),
  per100g: nutrients,
  /** A household measure, such as "katori", and what one weighs. */
  portionName: z.string().nullable(),
  portionGrams: z.number().nullable(),
  /** Set on the starter table's foods; null on the academy's own. */
  usdaCode: z.string().nullable(),
});
export type Food = z.infer<typeof food>;

export const foodDetails = z.object({
  name: requiredText("Enter the food's name."),
  per100g: z.object({
    kcal: upTo(1000),
    proteinG: upTo(100),
    carbsG: upTo(100),
    fatG: upTo(100),
    ironMg: upTo(1000).default(0),
    calciumMg: upTo(40_000).default(0),
    vitC_mg: upTo(40_000).default(0),
  }),
  portionName: requiredText("Name the portion.", 40).nullish(),
  portionGrams: grams.nullish(),
});

export const foodsApi = {
  list: endpoint({
    method: "GET",
    path: "/foods",
    summary: "The starter table and the academy's own foods, by name",
    query: pageQuery.extend({
      search: z.string().max(LIMITS.nameLength).optional(),
      own: flag.optional(),
    }),
    response: pageOf(food),
  }),
  create: endpoint({
    method: "POST",
    path: "/foods",
    summary: "Add a food of the academy's own",
    body: foodDetails.extend({ id: clientId }),
    response: food,
  }),
  get: endpoint({
    method: "GET",
    path: "/foods/:id",
    summary: "One of the academy's foods",
    response: food,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/foods/:id",
    summary: "Edit one of the academy's foods; logged meals keep their figures",
    body: foodDetails.partial(),
    response: food,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/foods/:id",
    summary: "Take one of the academy's foods off the list",
    response: done,
  }),
};

export const mealSlot = z.enum(["breakfast", "lunch", "snack", "dinner"], "Choose the meal.");
export type MealSlot = z.infer<typeof mealSlot>;

const helping = z.object({ foodId: id, grams });
export type Helping = z.infer<typeof helping>;

/** A helping, with its food as it was when logged. */
const mealItem = helping.extend({ name: z.string(), per100g: nutrients });
export type MealItem = z.infer<typeof mealItem>;

export const meal = z.object({
  id,
  swimmerId: id,
  date: day,
  slot: mealSlot,
  items: z.array(mealItem),
});
export type Meal = z.infer<typeof meal>;

export const mealDetails = z.object({
  date: day,
  slot: mealSlot,
  items: z
    .array(helping, "Add at least one food.")
    .min(1, "Add at least one food.")
    .max(LIMITS.mealItems, `A meal holds ${LIMITS.mealItems} foods at most.`),
});

const dayTotals = nutrients.extend({ date: day });
export type DayTotals = z.infer<typeof dayTotals>;

export const mealsApi = {
  list: endpoint({
    method: "GET",
    path: "/meals",
    summary: "Meals, the latest day first",
    query: pageQuery.extend({
      swimmerId: id.optional(),
      date: day.optional(),
      from: day.optional(),
      to: day.optional(),
    }),
    response: pageOf(meal),
  }),
  totals: endpoint({
    method: "GET",
    path: "/meals/totals",
    summary: "A swimmer's nutrient totals for one day",
    query: z.object({ swimmerId: id, date: day }),
    response: dayTotals,
  }),
  trend: endpoint({
    method: "GET",
    path: "/meals/trend",
    summary: "A swimmer's totals for each day with a meal, oldest first",
    query: z
      .object({ swimmerId: id, from: day, to: day })
      .refine(({ from, to }) => from <= to && daysBetween(from, to) < LIMITS.dietTrendDays, {
        path: ["to"],
        message: "Choose a range of a year at most.",
      }),
    response: z.object({ days: z.array(dayTotals) }),
  }),
  create: endpoint({
    method: "POST",
    path: "/meals",
    summary: "Log a meal",
    body: mealDetails.extend({ id: clientId, swimmerId: id }),
    response: meal,
  }),
  get: endpoint({ method: "GET", path: "/meals/:id", summary: "One meal", response: meal }),
  update: endpoint({
    method: "PATCH",
    path: "/meals/:id",
    summary: "Correct a meal; foods already in it keep their figures",
    body: mealDetails.partial(),
    response: meal,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/meals/:id",
    summary: "Delete a meal",
    response: done,
  }),
};

import { randomUUID } from "node:crypto";
import type { DayTotals, Helping, Meal, MealItem, mealsApi } from "@shared/contract/diet";
import type { BodyOf, QueryOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import type { Day } from "@shared/rules/calendar";
import { totalsOf, withFigures } from "@shared/rules/nutrition";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import { invalid } from "../../errors";
import { type Context, type MemberContext, swimmerInView } from "../context";
import { requireFoods } from "./foods";

export const presentMeal = ({ academyId, ...meal }: Row<"meals">): Meal => meal;

export function listMeals(
  ctx: MemberContext,
  query: QueryOf<typeof mealsApi.list>,
): Promise<Page<Meal>> {
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  const { date, from = date, to = date } = query;
  let meals = ctx.db.selectFrom("meals").selectAll();
  if (swimmerId) meals = meals.where("swimmerId", "=", swimmerId);
  if (from) meals = meals.where("date", ">=", from);
  if (to) meals = meals.where("date", "<=", to);
  return paginate(meals, query, { by: ["date", "id"], direction: "desc" }, presentMeal);
}

export async function dailyTotals(
  { db }: Context,
  { swimmerId, from, to }: QueryOf<typeof mealsApi.trend>,
): Promise<DayTotals[]> {
  const meals = await db
    .selectFrom("meals")
    .select(["date", "items"])
    .where("swimmerId", "=", swimmerId)
    .where("date", ">=", from)
    .where("date", "<=", to)
    .orderBy("date")
    .execute();
  const eaten = new Map<Day, MealItem[]>();
  for (const { date, items } of meals) eaten.set(date, [...(eaten.get(date) ?? []), ...items]);
  return [...eaten].map(([date, items]) => ({ date, ...totalsOf(items) }));
}

export async function totalsOn(ctx: Context, swimmerId: string, date: Day): Promise<DayTotals> {
  const [totals] = await dailyTotals(ctx, { swimmerId, from: date, to: date });
  return totals ?? { date, ...totalsOf([]) };
}

async function itemsEaten(
  ctx: Context,
  date: Day,
  helpings: Helping[],
  had?: MealItem[],
): Promise<MealItem[]> {
  if (date > ctx.today) throw invalid("Choose today or an earlier day.", "date");
  return withFigures(
    helpings,
    await requireFoods(
      ctx,
      helpings.map(({ foodId }) => foodId),
    ),
    had,
  );
}

export async function createMeal(
  ctx: Context,
  { id = randomUUID(), ...meal }: BodyOf<typeof mealsApi.create>,
): Promise<Meal> {
  const items = await itemsEaten(ctx, meal.date, meal.items);
  await ctx.db
    .insertInto("meals")
    .values({ ...meal, id, items: JSON.stringify(items) })
    .execute();
  return { ...meal, id, items };
}

export async function updateMeal(
  ctx: Context,
  meal: Row<"meals">,
  changes: BodyOf<typeof mealsApi.update>,
): Promise<Meal> {
  const { date = meal.date, slot = meal.slot, items: helpings = meal.items } = changes;
  const items = await itemsEaten(ctx, date, helpings, meal.items);
  await ctx.db
    .updateTable("meals")
    .set({ date, slot, items: JSON.stringify(items) })
    .where("id", "=", meal.id)
    .execute();
  return presentMeal({ ...meal, date, slot, items });
}

export async function deleteMeal({ db }: Context, id: string): Promise<Done> {
  await db.deleteFrom("meals").where("id", "=", id).execute();
  return DONE;
}

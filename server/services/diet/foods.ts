import { randomUUID } from "node:crypto";
import type { Food, foodsApi } from "@shared/contract/diet";
import type { BodyOf, QueryOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import { STARTER_FOODS } from "@shared/foods/starterFoods";
import { LIMITS } from "@shared/limits";
import { findFoods } from "@shared/rules/nutrition";
import type { Row } from "../../db/queries";
import { conflict, denied, invalid } from "../../errors";
import type { Context } from "../context";

export const presentFood = ({ academyId, deleted, ...food }: Row<"foods">): Food => ({
  ...food,
  alsoCalled: "",
  usdaCode: null,
});

const ownFoods = async ({ db }: Context): Promise<Food[]> =>
  (await db.selectFrom("foods").selectAll().where("deleted", "=", false).execute()).map(
    presentFood,
  );

/** Half the list is not in the database, and both halves are small, so it is paged in memory. */
export async function listFoods(
  ctx: Context,
  query: QueryOf<typeof foodsApi.list>,
): Promise<Page<Food>> {
  const { own, search, cursor = "0", limit } = query;
  if (!/^\d{1,6}$/.test(cursor)) throw invalid("That cursor is not from this list.", "cursor");
  const foods = findFoods(
    [...(own === false ? [] : await ownFoods(ctx)), ...(own ? [] : STARTER_FOODS)],
    search,
  );
  const end = Number(cursor) + limit;
  return { items: foods.slice(Number(cursor), end), next: end < foods.length ? String(end) : null };
}

/** Deleted ones too. Any other academy's id, or an unknown one, is denied. */
export async function requireFoods({ db }: Context, ids: string[]): Promise<Food[]> {
  const own = await db.selectFrom("foods").selectAll().where("id", "in", ids).execute();
  const foods = [...STARTER_FOODS, ...own.map(presentFood)];
  if (!ids.every((id) => foods.some((food) => food.id === id))) throw denied();
  return foods;
}

export async function createFood(
  ctx: Context,
  { id = randomUUID(), per100g, ...details }: BodyOf<typeof foodsApi.create>,
): Promise<Food> {
  if (STARTER_FOODS.some((food) => food.id === id)) throw denied();
  if ((await ownFoods(ctx)).length >= LIMITS.ownFoods) {
    throw conflict(`An academy can have ${LIMITS.ownFoods} foods of its own. Delete one first.`);
  }
  const row = { ...details, id, per100g: JSON.stringify(per100g), deleted: false };
  return presentFood(
    await ctx.db.insertInto("foods").values(row).returningAll().executeTakeFirstOrThrow(),
  );
}

export async function updateFood(
  { db }: Context,
  food: Row<"foods">,
  { per100g = food.per100g, ...changes }: BodyOf<typeof foodsApi.update>,
): Promise<Food> {
  await db
    .updateTable("foods")
    .set({ ...changes, per100g: JSON.stringify(per100g) })
    .where("id", "=", food.id)
    .execute();
  return presentFood({ ...food, ...changes, per100g });
}

export async function deleteFood({ db }: Context, id: string): Promise<Done> {
  await db.updateTable("foods").set({ deleted: true }).where("id", "=", id).execute();
  return DONE;
}

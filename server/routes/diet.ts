import { foodsApi, mealsApi } from "@shared/contract/diet";
import { createFood, deleteFood, listFoods, presentFood, updateFood } from "../services/diet/foods";
import {
  createMeal,
  dailyTotals,
  deleteMeal,
  listMeals,
  presentMeal,
  totalsOn,
  updateMeal,
} from "../services/diet/meals";
import { EVERYONE, route, type Route, STAFF } from "./route";

const ownFood = { roles: STAFF, record: "foods" as const };
const meal = { roles: EVERYONE, record: "meals" as const };

export const dietRoutes: Route[] = [
  route(foodsApi.list, { roles: EVERYONE }, ({ ctx, query }) => listFoods(ctx, query)),
  route(foodsApi.create, { roles: STAFF }, ({ ctx, body }) => createFood(ctx, body)),
  route(foodsApi.get, { ...ownFood, roles: EVERYONE }, ({ record }) => presentFood(record)),
  route(foodsApi.update, ownFood, ({ ctx, record, body }) => updateFood(ctx, record, body)),
  route(foodsApi.remove, ownFood, ({ ctx, record }) => deleteFood(ctx, record.id)),

  route(mealsApi.list, { roles: EVERYONE }, ({ ctx, query }) => listMeals(ctx, query)),
  route(mealsApi.totals, { roles: EVERYONE }, ({ ctx, query }) =>
    totalsOn(ctx, query.swimmerId, query.date),
  ),
  route(mealsApi.trend, { roles: EVERYONE }, async ({ ctx, query }) => ({
    days: await dailyTotals(ctx, query),
  })),
  route(mealsApi.create, { roles: EVERYONE }, ({ ctx, body }) => createMeal(ctx, body)),
  route(mealsApi.get, meal, ({ record }) => presentMeal(record)),
  route(mealsApi.update, meal, ({ ctx, record, body }) => updateMeal(ctx, record, body)),
  route(mealsApi.remove, meal, ({ ctx, record }) => deleteMeal(ctx, record.id)),
];

import { type DayTotals, type Food, foodsApi, type Meal, mealsApi } from "@shared/contract/diet";
import { STARTER_FOODS } from "@shared/foods/starterFoods";
import { addDays, type Day, weekRange } from "@shared/rules/calendar";
import { withFigures } from "@shared/rules/nutrition";
import type { Overlaid } from "@/lib/outbox/overlay";
import { type ApiList, useApiList, useApiQuery } from "./useApi";
import { useOverlay } from "./usePending";

const TREND_DAYS = 28;
const OWN_FOOD = { alsoCalled: "", usdaCode: null, portionName: null, portionGrams: null };

export const useOwnFoods = (): ApiList<Overlaid<Food>> =>
  useOverlay(useApiList(foodsApi.list, { query: { own: true } }, { all: true }), {
    create: foodsApi.create,
    draft: (body) => ({ ...OWN_FOOD, ...body }),
    update: foodsApi.update,
    remove: foodsApi.remove,
  });

/** The starter table ships with the app, so a first meal can be logged offline. */
export const useFoods = (): Food[] => [...useOwnFoods().items, ...STARTER_FOODS];

export function useMealsOfWeek(swimmerId: string, date: Day): ApiList<Overlaid<Meal>> {
  const foods = useFoods();
  const query = { swimmerId, ...weekRange(date) };
  return useOverlay(useApiList(mealsApi.list, { query }, { all: true }), {
    create: mealsApi.create,
    draft: (body) =>
      body.swimmerId === swimmerId && body.date >= query.from && body.date <= query.to
        ? { ...body, items: withFigures(body.items, foods) }
        : null,
    update: mealsApi.update,
    edit: (meal, body) => ({
      ...meal,
      ...body,
      items: withFigures(body.items ?? meal.items, foods, meal.items),
    }),
    remove: mealsApi.remove,
  });
}

/** The four weeks that end with the one holding `date`. */
export function useDietTrend(swimmerId: string, date: Day): DayTotals[] {
  const { to } = weekRange(date);
  const query = { swimmerId, from: addDays(to, 1 - TREND_DAYS), to };
  return useApiQuery(mealsApi.trend, { query }, { keepPrevious: true }).data?.days ?? [];
}

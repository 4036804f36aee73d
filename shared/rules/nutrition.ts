import {
  type Food,
  type Helping,
  type MealItem,
  type Nutrient,
  type Nutrients,
  nutrients,
} from "../contract/diet";
import { foldName } from "./people";

export const NUTRIENTS: readonly Nutrient[] = nutrients.keyof().options;

/** Twelve digits drop the error of binary fractions, so that a true half rounds up. */
const toTenths = (value: number): number => Math.round(Number((value * 10).toPrecision(12))) / 10;

/** Σ grams ÷ 100 × per100g. Only the sum is rounded, to one decimal. */
export function totalsOf(items: readonly Pick<MealItem, "grams" | "per100g">[]): Nutrients {
  const total = (nutrient: Nutrient): number =>
    toTenths(items.reduce((sum, { grams, per100g }) => sum + grams * per100g[nutrient], 0) / 100);
  return Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, total(nutrient)])) as Nutrients;
}

/**
 * Gives each helping its food's name and figures. A food that the meal already `had` keeps the
 * ones it was logged with; one that is nowhere to be found is left out.
 */
export const withFigures = (
  helpings: readonly Helping[],
  foods: readonly Food[],
  had: readonly MealItem[] = [],
): MealItem[] =>
  helpings.flatMap(({ foodId, grams }) => {
    const food =
      had.find((item) => item.foodId === foodId) ?? foods.find(({ id }) => id === foodId);
    return food ? [{ foodId, grams, name: food.name, per100g: food.per100g }] : [];
  });

/** The foods with every typed word in one of their names, in alphabetical order. */
export function findFoods(foods: readonly Food[], search = ""): Food[] {
  const words = foldName(search).split(" ");
  return foods
    .filter(({ name, alsoCalled }) => {
      const names = foldName(`${name} ${alsoCalled}`);
      return words.every((word) => names.includes(word));
    })
    .sort((a, b) => a.name.localeCompare(b.name, "en") || a.id.localeCompare(b.id, "en"));
}

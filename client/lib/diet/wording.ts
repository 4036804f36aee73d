import { t } from "i18next";
import type { Food, Nutrient } from "@shared/contract/diet";
import { formatNumber } from "@shared/rules/numbers";
import { totalsOf } from "@shared/rules/nutrition";

export function unitOf(nutrient: Nutrient): string {
  if (nutrient === "kcal") return t("fees:unit.kcal");
  return t(nutrient.endsWith("G") ? "fees:unit.g" : "fees:unit.mg");
}

export const formatNutrient = (nutrient: Nutrient, amount: number): string =>
  `${formatNumber(amount, nutrient === "kcal" ? 0 : 1)} ${unitOf(nutrient)}`;

export const energyOf = (items: Parameters<typeof totalsOf>[0]): string =>
  formatNutrient("kcal", totalsOf(items).kcal);

export const usualGrams = (food: Food): number => food.portionGrams ?? 100;

/** 1 idli, 49 kcal */
export function foodSummary(food: Food): string {
  const energy = energyOf([{ grams: usualGrams(food), per100g: food.per100g }]);
  return food.portionName && food.portionGrams
    ? t("fees:foods.perPortion", { portion: food.portionName, energy })
    : t("fees:foods.perHundred", { energy });
}

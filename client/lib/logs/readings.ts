import { t } from "i18next";
import { formatNumber } from "@shared/rules/numbers";

export const OPTIONAL_READINGS = ["restingHr", "vitD_ngml", "b12_pgml", "hb_gdl"] as const;
export const READINGS = ["weightKg", "heightCm", "bmi", ...OPTIONAL_READINGS] as const;
export type Reading = (typeof READINGS)[number];

export const readingName = (reading: Reading): string => t(`logs:readings.${reading}.name`);
export const readingUnit = (reading: Exclude<Reading, "bmi">): string =>
  t(`logs:readings.${reading}.unit`);

export const formatReading = (reading: Reading, value: number): string =>
  reading === "bmi" ? value.toFixed(1) : `${formatNumber(value, 2)} ${readingUnit(reading)}`;

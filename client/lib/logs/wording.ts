import { t } from "i18next";
import type { Activity } from "@shared/contract/activities";
import { type Effort, formatDuration, paceOf, strokeRateOf, totalOf } from "@shared/rules/activity";
import { formatNumber } from "@shared/rules/numbers";

export const effortsOf = (activity: Activity): Effort[] =>
  activity.laps.length > 0 ? activity.laps : [activity];

export function trainingTime(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? t("logs:unit.minutes", { minutes })
    : t("logs:unit.hours", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function paceText(laps: readonly Effort[]): string | undefined {
  const pace = paceOf(totalOf(laps));
  return pace === null ? undefined : t("logs:unit.pace", { time: formatDuration(pace) });
}

export function strokeRateText(laps: readonly Effort[]): string | undefined {
  const rate = strokeRateOf(laps);
  return rate === null ? undefined : t("logs:unit.strokeRate", { rate: formatNumber(rate, 1) });
}

export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

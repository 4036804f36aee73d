import { t } from "i18next";
import type { SessionLabel } from "@shared/contract/imports";
import {
  clockTimeOf,
  formatClockTime,
  formatDay,
  weekdayName,
  weekdayOf,
  type Day,
} from "@shared/rules/calendar";

/** Mon 1 Jun 2026, 5:30 am */
export const sessionWhen = ({ date, start }: SessionLabel): string =>
  `${weekdayName(weekdayOf(date))} ${formatDay(date)}, ${formatClockTime(start)}`;

export const timeOfDay = (instant: string): string =>
  formatClockTime(clockTimeOf(Date.parse(instant)));

export function daysCovered({ from, to }: { from: Day | null; to: Day | null }): string {
  if (!from || !to) return t("imports:terminal.noSessions");
  return from === to
    ? formatDay(from)
    : t("imports:terminal.range", { from: formatDay(from), to: formatDay(to) });
}

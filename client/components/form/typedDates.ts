import { dayFromParts, type ClockTime, type Day } from "@shared/rules/calendar";

/** Adds the slashes of DD/MM/YYYY, which a number pad lacks. */
export const maskDay = (typed: string): string =>
  typed.replace(/^(\d\d)(\d+)$/, "$1/$2").replace(/^(\d\d?\/\d\d)(\d+)$/, "$1/$2");

/** Reads day first, or YYYY-MM-DD. */
export function readDay(typed: string): Day | null {
  const text = typed.trim().replace(/^(\d{4})-(\d\d)-(\d\d)$/, "$3/$2/$1");
  const parts = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/.exec(text);
  return parts && dayFromParts(Number(parts[3]), Number(parts[2]), Number(parts[1]));
}

export const writeDay = (day: Day): string => day.replace(/^(\d{4})-(\d\d)-(\d\d)$/, "$3/$2/$1");

export const clockTimeFrom = (hours: number, minutes: number): ClockTime =>
  [hours, minutes].map((part) => String(part).padStart(2, "0")).join(":");

/** Reads 5:30 pm, 17:30 or 1730. */
export function readClockTime(typed: string): ClockTime | null {
  const parts = /^(\d\d??)(?:[:.]?([0-5]\d))?\s*(?:([ap])m?)?$/.exec(typed.trim().toLowerCase());
  if (!parts) return null;
  const [, hour, minutes = "0", half] = parts;
  if (Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour);
  return clockTimeFrom(hours, Number(minutes));
}

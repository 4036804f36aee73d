/**
 * The one owner of dates. Every date, week and deadline is in India Standard Time, a fixed
 * +05:30, whatever zone the machine is in. Named zones are unreliable on Hermes, so none is used.
 */
import { addMonths as addLocalMonths } from "date-fns/addMonths";

/** `YYYY-MM-DD`. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** `HH:mm`. */
export type ClockTime = string;
export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const IST_OFFSET_MS = 330 * MINUTE_MS;

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const WEEKDAY_NAMES = "Sun Mon Tue Wed Thu Fri Sat".split(" ");

const utcMidnight = (day: Day): number => Date.parse(`${day}T00:00:00Z`);
const wallClock = (instant: number): string => new Date(instant + IST_OFFSET_MS).toISOString();
const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const dayOf = (instant: number): Day => wallClock(instant).slice(0, 10);
export const clockTimeOf = (instant: number): ClockTime => wallClock(instant).slice(11, 16);
export const toIso = (instant: number): string => wallClock(instant).replace("Z", "+05:30");
export const toIsoOrNull = (instant: number | null): string | null =>
  instant === null ? null : toIso(instant);

export const minutesOf = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
export const instantOf = (day: Day, time: ClockTime = "00:00"): number =>
  utcMidnight(day) + minutesOf(time) * MINUTE_MS - IST_OFFSET_MS;

/** The date with these parts (January is 1), or null when there is no such day. */
export function dayFromParts(year: number, month: number, date: number): Day | null {
  const day = `${String(year).padStart(4, "0")}-${twoDigits(month)}-${twoDigits(date)}`;
  return new Date(utcMidnight(day)).getUTCDate() === date ? day : null;
}

/** Noon on that date in the machine's own zone, for libraries that work with local dates. */
export const toLocalDate = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
export const fromLocalDate = (date: Date): Day =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export const addDays = (day: Day, days: number): Day => dayOf(instantOf(day) + days * DAY_MS);
/** Lands on the month's last day when it is shorter: 31 January + 1 is 28 February. */
export const addMonths = (day: Day, months: number): Day =>
  fromLocalDate(addLocalMonths(toLocalDate(day), months));
export const daysBetween = (from: Day, to: Day): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
export const eachDay = (from: Day, to: Day): Day[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, n) => addDays(from, n));
export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);
/** Orders dates and times as written. `localeCompare` would first load a collation table. */
export const inTimeOrder = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(utcMidnight(day)).getUTCDay();
export const mondayOf = (day: Day): Day => addDays(day, -((weekdayOf(day) + 6) % 7));
export const weekRange = (day: Day): DayRange => ({
  from: mondayOf(day),
  to: addDays(mondayOf(day), 6),
});
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const monthRange = (month: Month): DayRange => ({
  from: `${month}-01`,
  to: addDays(addMonths(`${month}-01`, 1), -1),
});

export function ageOn(dob: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(dob.slice(0, 4));
  return day.slice(5) < dob.slice(5) ? years - 1 : years;
}

const monthName = (day: Day | Month): string => MONTH_NAMES[Number(day.slice(5, 7)) - 1] ?? "";
export const weekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday] ?? "";
/** 6 Jan */
export const formatDayMonth = (day: Day): string => `${Number(day.slice(8))} ${monthName(day)}`;
/** 6 Jan 2027 */
export const formatDay = (day: Day): string => `${formatDayMonth(day)} ${day.slice(0, 4)}`;
/** Wed 6 Jan */
export const formatWeekday = (day: Day): string =>
  `${weekdayName(weekdayOf(day))} ${formatDayMonth(day)}`;
/** Jan 2027 */
export const formatMonth = (month: Month): string => `${monthName(month)} ${month.slice(0, 4)}`;
/** 5:30 am */
export function formatClockTime(time: ClockTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? "am" : "pm"}`;
}
/** 6 Jan 2027, 5:30 am */
export const formatInstant = (instant: number): string =>
  `${formatDay(dayOf(instant))}, ${formatClockTime(clockTimeOf(instant))}`;

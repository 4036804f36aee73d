import {
  addDays,
  DAY_MS,
  dayFromParts,
  dayOf,
  HOUR_MS,
  instantOf,
  MINUTE_MS,
  type Day,
} from "../rules/calendar";
import { FileProblem } from "./problems";

export type DateOrder = "dmy" | "mdy";

/** A date under each order. The two differ only for the likes of 01/06/2026. */
export type DateReading = Record<DateOrder, Day | null>;

export interface Stamp {
  date: DateReading;
  /** Milliseconds after the date's midnight in India, or null when no time is written. */
  time: number | null;
}

const LONGEST_STAMP = 64;
const LONGEST_LIST = 400;
const INDIA_MINUTES = 330;
const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;
const SPREADSHEET_DAY_ZERO = "1899-12-30";

/** A database gives a bare time the first date that it knows. */
const DAY_ZERO = /^(?:[\d/.-]{4,6}(?:1899|1900)|(?:1899|1900)[\d/.-]{4,6})[\sT]+/;
/** As in 05:25:in(TD). */
const DIRECTION = /:(?:in|out)?\([^()]*\)/gi;

const SUFFIX = String.raw`\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|ist)?(?:\s*([+-]\d{1,2})(?::?(\d\d))?(?![-/.\d]))?`;
const TIME_FORMS = [
  String.raw`(?:^|[^\d])(\d{1,2}):(\d\d?)(?::(\d\d?)(?:[.,]\d+)?)?${SUFFIX}`,
  // Windows set to some Indian languages writes 05.25.00.
  String.raw`(?:^|\s)(\d{1,2})\.(\d\d)(?:\.(\d\d))?${SUFFIX}$`,
  String.raw`(?:^|[\sT])(\d\d)(\d\d)(\d\d)${SUFFIX}$`,
].map((form) => new RegExp(form, "i"));

const fullYear = (year: string): number =>
  year.length > 2 ? Number(year) : Number(year) + (Number(year) < 50 ? 2000 : 1900);

function dayFrom(year: string, month: number, date: string): Day | null {
  const wellFormed = /^((?!1900)(19|2[01])\d\d|\d\d)$/.test(year) && /^\d\d?$/.test(date);
  return wellFormed ? dayFromParts(fullYear(year), month, Number(date)) : null;
}

const certain = (day: Day | null): DateReading | null => (day ? { dmy: day, mdy: day } : null);
const monthNamed = (word: string): number =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;

function readDate(text: string): DateReading | null {
  const parts = text
    .toLowerCase()
    .replace(WEEKDAY, "")
    .replace(/(\d)(st|nd|rd|th)\b/, "$1")
    .replace(/^\s*((?:19|20)\d\d)(0\d|1[0-2])(\d\d)\s*$/, "$1-$2-$3")
    .replace(/^\s*(\d\d?)(\d\d)((?:19|20)\d\d)\s*$/, "$1-$2-$3")
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3 || text.includes(":")) return null;
  const [first = "", second = "", third = ""] = parts;
  if (first.length === 4 && !monthNamed(first)) {
    return certain(dayFrom(first, monthNamed(second) || Number(second), third));
  }
  if (monthNamed(first)) return certain(dayFrom(third, monthNamed(first), second));
  if (monthNamed(second)) return certain(dayFrom(third, monthNamed(second), first));
  const dmy = dayFrom(third, Number(second), first);
  const mdy = dayFrom(third, Number(first), second);
  return dmy || mdy ? { dmy, mdy } : null;
}

function timeFrom(match: RegExpExecArray): number | null {
  const [, hourText, minutes, seconds = "0", half, zone, zoneHours, zoneMinutes = "0"] = match;
  let hour = Number(hourText);
  const afternoon = half?.toLowerCase() === "p";
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  if (half && hour > 12 && !afternoon) return null;
  if (half) hour = (hour % 12) + (afternoon ? 12 : 0);

  let offset = !zone || zone.toLowerCase() === "ist" ? INDIA_MINUTES : 0;
  if (zoneHours) {
    const size = Math.abs(Number(zoneHours)) * 60 + Number(zoneMinutes);
    // "05:25-07:05" is a span of time, and no zone has such minutes.
    if (size > 14 * 60 || size % 15 !== 0) return null;
    offset = zoneHours.startsWith("-") ? -size : size;
  }
  const minute = Number(minutes) + INDIA_MINUTES - offset;
  return hour * HOUR_MS + minute * MINUTE_MS + Number(seconds) * 1000;
}

/** The decimals of a spreadsheet's day number. */
function timeInFraction(fraction: string): number | null {
  const exact = Number(`0.${fraction}`) * DAY_MS;
  const step = fraction.length > 5 ? 1000 : MINUTE_MS;
  const time = Math.round(exact / step) * step;
  // Fewer than four decimals cannot hold the minute, unless they happen to be exact.
  return fraction.length > 3 || Math.abs(time - exact) < 1 ? time : null;
}

function readTime(cell: string): number | null {
  const fraction = /^0[.,](\d{3,})$/.exec(cell)?.[1];
  if (fraction) return timeInFraction(fraction);
  const text = cell.replace(/^(\d{3}|\d{5})$/, "0$1").replace(/^(\d\d)(\d\d)$/, "$1:$2");
  for (const form of TIME_FORMS) {
    const match = form.exec(text);
    if (match?.[0] === text) return timeFrom(match);
  }
  return null;
}

/** A cell that holds only times of day, one or a list, in milliseconds after midnight. */
export function readTimes(cell: string): number[] {
  if (!cell || cell.length > LONGEST_LIST) return [];
  const text = cell.replace(/^'/, "").replace(DAY_ZERO, "");
  const only = text.length > LONGEST_STAMP ? null : readTime(text);
  if (only !== null) return [only];
  const items = text.replace(DIRECTION, " ").split(/[,;]|\s(?=\d)/);
  const times = items
    .filter((item) => item.trim())
    .map((item) => (item.includes(":") ? readTime(item.trim()) : null));
  return times.every((time) => time !== null) ? times : [];
}

/** A spreadsheet's day number, such as 46174.2257, or Unix time in seconds or milliseconds. */
function readCount(text: string): Stamp | null {
  if (/^1\d{9}(\d{3})?$/.test(text)) {
    const instant = Number(text.slice(0, 10)) * 1000;
    const day = dayOf(instant);
    return { date: { dmy: day, mdy: day }, time: instant - instantOf(day) };
  }
  const [, days, fraction] = /^([2-6]\d{4})(?:[.,](\d+))?$/.exec(text) ?? [];
  if (!days) return null;
  const day = addDays(SPREADSHEET_DAY_ZERO, Number(days));
  const date = { dmy: day, mdy: day };
  return { date, time: fraction ? timeInFraction(fraction) : null };
}

/** Reads the dates and times of one file. It remembers dates, since a log repeats few of them. */
export function stampReader(): (cell: string) => Stamp | null {
  const dates = new Map<string, DateReading | null>();
  const dateIn = (text: string): DateReading | null => {
    if (!dates.has(text)) dates.set(text, readDate(text));
    return dates.get(text) ?? null;
  };
  return (cell) => {
    if (cell.length > LONGEST_STAMP) return null;
    const text = cell.replace(/^'?(\d{8})(\d{6})$/, "$1 $2");
    for (const form of TIME_FORMS) {
      const match = form.exec(text);
      const date =
        match &&
        dateIn(`${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`);
      if (!date) continue;
      const time = timeFrom(match);
      return time === null ? null : { date, time };
    }
    const counted = readCount(text);
    const date = counted ? null : dateIn(text);
    return counted ?? (date && { date, time: null });
  };
}

/** The date in India, which a time written with another zone can move. */
export function dayIn(stamp: Stamp | null, order: DateOrder): Day | null {
  const day = stamp?.date[order];
  return day ? dayOf(instantOf(day) + (stamp.time ?? 0)) : null;
}

export interface OrderVerdict {
  order: DateOrder;
  /** Nothing in the file settles the order, and the other one would give other dates. */
  open: boolean;
}

/** Any date that can be read only one way decides for the whole file; otherwise day first. */
export function decideDateOrder(
  rows: Iterable<{ line: number; date: DateReading }>,
  chosen?: DateOrder,
): OrderVerdict {
  const needs: Partial<Record<DateOrder, number>> = {};
  let differs = false;
  for (const { line, date } of rows) {
    if (date.dmy === date.mdy) continue;
    differs = true;
    if (!date.mdy) needs.dmy ??= line;
    if (!date.dmy) needs.mdy ??= line;
  }
  if (chosen) return { order: chosen, open: differs };
  if (needs.dmy && needs.mdy) {
    throw new FileProblem(
      "mixed_dates",
      `The dates are written both day first (line ${needs.dmy}) and month first (line ${needs.mdy}). A spreadsheet may have changed them: use the original file, or choose one order.`,
    );
  }
  return { order: needs.mdy ? "mdy" : "dmy", open: differs && !needs.dmy && !needs.mdy };
}

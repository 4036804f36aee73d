import { addDays, type Day, mondayOf } from "./calendar";

export interface Effort {
  distanceM: number;
  durationS: number;
  strokes: number | null;
}

const WEEKS_SHOWN = 12;

export function totalOf(laps: readonly Effort[]): Effort {
  // Laps hold two decimals, so their sum in hundredths is exact.
  const sum = (figure: keyof Effort): number =>
    laps.reduce((total, lap) => total + Math.round((lap[figure] ?? 0) * 100), 0) / 100;
  return {
    distanceM: sum("distanceM"),
    durationS: sum("durationS"),
    strokes: laps.some(({ strokes }) => strokes !== null) ? sum("strokes") : null,
  };
}

/** An activity's own totals are whole numbers; its laps keep the fractions. */
export function wholeTotalOf(laps: readonly Effort[]): Effort {
  const { distanceM, durationS, strokes } = totalOf(laps);
  return { distanceM: Math.round(distanceM), durationS: Math.round(durationS), strokes };
}

/** Seconds for 100 m. */
export const paceOf = ({ distanceM, durationS }: Effort): number | null =>
  distanceM > 0 ? (durationS * 100) / distanceM : null;

/** Strokes a minute, over the laps in which strokes were counted. */
export function strokeRateOf(laps: readonly Effort[]): number | null {
  const { strokes, durationS } = totalOf(laps.filter((lap) => lap.strokes !== null));
  return strokes === null || durationS === 0 ? null : (strokes * 60) / durationS;
}

interface DatedLaps {
  date: Day;
  laps: readonly Effort[];
}

const timingsOf = ({ laps }: DatedLaps): string =>
  laps.map(({ durationS, strokes }) => `${durationS}/${strokes}`).join();

/**
 * What makes a watch swim the same one again. Distances are left out, and so is the date of a
 * file that has none, because the user may answer differently the second time.
 */
export const swimKey = (swim: DatedLaps, dateTyped: boolean): string =>
  `${dateTyped ? "" : swim.date} ${timingsOf(swim)}`;

export const recentMondays = (today: Day): Day[] =>
  Array.from({ length: WEEKS_SHOWN }, (_, n) =>
    addDays(mondayOf(today), 7 * (n + 1 - WEEKS_SHOWN)),
  );

/** 0:44.2, 30:05, 1:23:19 */
export function formatDuration(seconds: number): string {
  const tenths = Math.round(seconds * 10);
  const two = (value: number): string => String(Math.floor(value) % 60).padStart(2, "0");
  const hours = Math.floor(tenths / 36_000);
  const lead = hours ? `${hours}:${two(tenths / 600)}` : String(Math.floor(tenths / 600));
  return `${lead}:${two(tenths / 10)}${tenths % 10 ? `.${tenths % 10}` : ""}`;
}

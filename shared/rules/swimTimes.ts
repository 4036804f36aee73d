export const STROKES = ["free", "back", "breast", "fly", "im"] as const;
export type Stroke = (typeof STROKES)[number];

/** The distances usually raced in each stroke, in metres. Forms offer these. */
export const RACE_DISTANCES: Record<Stroke, readonly number[]> = {
  free: [25, 50, 100, 200, 400, 800, 1500],
  back: [25, 50, 100, 200],
  breast: [25, 50, 100, 200],
  fly: [25, 50, 100, 200],
  im: [100, 200, 400],
};

/** A distance and a stroke, written `50 free`. */
export type SwimEvent = string;
interface EventParts {
  distanceM: number;
  stroke: Stroke;
}

const LONGEST_EVENT_M = 5000;

export const eventOf = (distanceM: number, stroke: Stroke): SwimEvent => `${distanceM} ${stroke}`;

/** Reads `50 free`, also as `50m Free`; null unless it is whole lengths of a known stroke. */
export function parseEvent(typed: string): EventParts | null {
  const [, metres, name] = /^([1-9]\d{1,3}) ?m? ([a-z]+)$/.exec(typed.trim().toLowerCase()) ?? [];
  const stroke = STROKES.find((known) => known === name);
  const distanceM = Number(metres);
  return stroke && distanceM % 25 === 0 && distanceM <= LONGEST_EVENT_M
    ? { distanceM, stroke }
    : null;
}

/** 50 free, 200 IM */
export const formatEvent = (event: SwimEvent): string => event.replace(/ im$/, " IM");

/** Programme order: by stroke, then by distance. */
export function compareEvents(a: SwimEvent, b: SwimEvent): number {
  const place = (event: SwimEvent): number => {
    const parts = parseEvent(event);
    return parts ? STROKES.indexOf(parts.stroke) * 2 * LONGEST_EVENT_M + parts.distanceM : 0;
  };
  return place(a) - place(b);
}

/** A time is above zero and under this. */
export const SWIM_TIME_LIMIT_MS = 60 * 60_000;
export const SWIM_TIME_DIGITS = 6;

/** Quicker than the world's best over any distance. */
const UNSWUM_MS_PER_METRE = 340;

/** A time that nobody has swum, most likely typed with digits missing: `33` is 0.33 s. */
export const isTooFast = (event: SwimEvent, timeMs: number): boolean =>
  timeMs < (parseEvent(event)?.distanceM ?? 0) * UNSWUM_MS_PER_METRE;

/** Digits fill `mm:ss.hh` from the right: `10520` is `01:05.20`. */
export function fillSwimTime(digits: string): string {
  const full = digits.padStart(SWIM_TIME_DIGITS, "0");
  return `${full.slice(0, -4)}:${full.slice(-4, -2)}.${full.slice(-2)}`;
}

/**
 * Milliseconds for `mm:ss.hh`, `ss.h` or bare digits; null when it is not a valid time.
 * Each part is read as an integer, since 32.01 × 1000 is not 32010 in floating point.
 */
export function parseSwimTime(typed: string): number | null {
  const text = typed.trim();
  const parts = /^(?:(\d{1,2}):(?=\d\d))?(\d{1,2})(?:[.,](\d{1,2}))?$/.exec(
    /^\d+$/.test(text) ? fillSwimTime(text) : text,
  );
  if (!parts) return null;
  const [, minutes = "0", seconds = "0", fraction = ""] = parts;
  const ms = Number(minutes) * 60_000 + Number(seconds) * 1000 + Number(fraction.padEnd(3, "0"));
  return Number(seconds) < 60 && ms > 0 && ms < SWIM_TIME_LIMIT_MS ? ms : null;
}

/** 29.80, 1:05.20. Thousandths are dropped, as on a scoreboard. */
export function formatSwimTime(ms: number): string {
  const minutes = Math.floor(ms / 60_000);
  const seconds = String(Math.floor((ms % 60_000) / 1000));
  const hundredths = String(Math.floor((ms % 1000) / 10)).padStart(2, "0");
  return minutes
    ? `${minutes}:${seconds.padStart(2, "0")}.${hundredths}`
    : `${seconds}.${hundredths}`;
}

/** The size of a difference between two times: 0.42 s, 1:02.50. */
export const formatTimeGap = (ms: number): string =>
  formatSwimTime(Math.abs(ms)) + (Math.abs(ms) < 60_000 ? " s" : "");

const MINUTES = "(?:minutes?|mins?)";
const SECONDS = "(?:seconds?|secs?|s|[\"”″]|'')";
const MARK = "['’′]";

/** A time that cannot be taken for a count: `1:40`, `:20`, `1'30"`, `45s`, `2 min`. */
export const CLEAR_TIME = [
  `\\d{0,2}:[0-5]\\d(?: ?(?:${MINUTES}|${SECONDS}))?`,
  `\\d{1,2}${MARK}[0-5]\\d${SECONDS}?`,
  `\\d{1,2} ?${MINUTES} ?[0-5]?\\d ?${SECONDS}`,
  `\\d{1,3}(?:\\.[0-5]\\d|\\.\\d)? ?${MINUTES}`,
  `\\d{1,5} ?${SECONDS}`,
  `\\d{1,2}${MARK}`,
].join("|");

/** After `@` or `rest`, also `1.40` and bare seconds. A bare 2 could be minutes, and 130 be 1:30. */
export const ANY_TIME = `${CLEAR_TIME}|\\d{1,2}\\.[0-5]\\d|[1-9]\\d|[5-9]|120`;

/** The seconds in a time that matched one of the patterns above. */
export function readSeconds(time: string): number {
  if (/^\d+\.\d(?!\d)/.test(time)) return Math.round(parseFloat(time) * 60);
  const [first = 0, second] = (time.match(/\d+/g) ?? []).map(Number);
  if (second !== undefined) return first * 60 + second;
  return /^\d+ ?(?:m|['’′]$)/i.test(time) ? first * 60 : first;
}

/** 1:40, 0:45 */
export const formatClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** 20s, 1:30, 10 min */
export function formatSeconds(seconds: number): string {
  if (seconds <= 60 || (seconds >= 6000 && seconds % 60 > 0)) return `${seconds}s`;
  return seconds % 60 === 0 ? `${seconds / 60} min` : formatClock(seconds);
}

const TYPED_TIME = new RegExp(`^(?:${ANY_TIME}|\\d{1,4})$`, "i");

/** A time in a field of its own, where any bare number is seconds; NaN when it is not one. */
export const readTypedSeconds = (typed: string): number =>
  TYPED_TIME.test(typed.trim()) ? readSeconds(typed.trim()) : NaN;

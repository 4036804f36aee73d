import { addDays, type Day, daysBetween, inTimeOrder } from "@shared/rules/calendar";

export const SECTIONS = 3;
const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 20];

/** The lowest tick and the step of a round axis that holds every value, and ends by `ceiling`. */
export function valueAxis(values: number[], ceiling = Infinity): { floor: number; step: number } {
  const low = Math.min(...values);
  const high = Math.min(ceiling, Math.max(...values));
  const span = high - low || Math.abs(high) / 10 || SECTIONS;
  const unit = 10 ** Math.floor(Math.log10(span / SECTIONS));
  const axes = ROUND_STEPS.map((round) => round * unit).map((step) => ({
    step,
    floor: Math.floor(low / step) * step,
  }));
  const fits = axes.find(
    ({ floor, step }) => floor + step * SECTIONS >= Math.max(high, floor + span),
  );
  const { floor, step } = fits ?? { floor: low, step: span };
  if (floor + step * SECTIONS <= ceiling) return { floor, step };
  const capped = Math.min(step, ceiling / SECTIONS);
  return { floor: ceiling - capped * SECTIONS, step: capped };
}

/** The axis with its ticks written out, widened until no two of them read the same. */
export function labelledAxis(
  values: number[],
  format: (value: number) => string,
  ceiling = Infinity,
): { floor: number; step: number; ticks: string[] } {
  const { floor, step } = valueAxis(values, ceiling);
  const ticks = Array.from({ length: SECTIONS + 1 }, (_, n) => format(floor + n * step));
  if (new Set(ticks).size === ticks.length || step * SECTIONS >= ceiling)
    return { floor, step, ticks };
  return labelledAxis(
    [Math.max(0, floor - step / 2), floor + step * (SECTIONS + 0.5)],
    format,
    ceiling,
  );
}

/** The ends of a span of days, and its middle where that is true to its place and says something new. */
export function labelledDays(first: Day, span: number, format: (day: Day) => string): Day[] {
  if (span === 0) return [first];
  const last = addDays(first, span);
  const middle = addDays(first, Math.round(span / 2));
  const centred = span % 2 === 0 || span > 14;
  const isNew = ![first, last].map(format).includes(format(middle));
  return centred && isNew ? [first, middle, last] : [first, last];
}

/** A little beyond the values, but not under zero, so that a line touches neither edge. */
export function withMargin(values: number[]): number[] {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const margin = (high - low || low) / 20;
  return [Math.max(0, low - margin), high + margin];
}

/** A series on every day of the axis. Days between its own lie on the line, and are not `own`. */
export function alongDays(
  points: readonly { day: Day; value: number }[],
  days: Day[],
): { value: number; own: boolean }[] {
  const sorted = [...points].sort((a, b) => inTimeOrder(a.day, b.day));
  let passed = 0;
  return days.map((day) => {
    while ((sorted[passed + 1]?.day ?? "9") <= day) passed += 1;
    const from = sorted[passed] ?? { day, value: 0 };
    const to = sorted[passed + 1];
    if (!to || day <= from.day) return { value: from.value, own: day === from.day };
    const share = daysBetween(from.day, day) / daysBetween(from.day, to.day);
    return { value: from.value + (to.value - from.value) * share, own: false };
  });
}

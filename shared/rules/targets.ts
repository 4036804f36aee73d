import type { Target } from "../contract/plans";
import type { WorkoutRow } from "../contract/workout";
import { eventOf, type SwimEvent } from "./swimTimes";
import { flattenRows } from "./workout";

type Effort = Pick<Target, "event" | "effortPct">;

/** What a row is paced by. Kick, pull and drill are not raced, so no best stands behind them. */
export function effortOf(row: WorkoutRow): Effort | null {
  if (row.kind !== "swim" || row.mode || !row.effortPct) return null;
  if (!row.stroke || row.stroke === "choice") return null;
  return { event: eventOf(row.distanceM, row.stroke), effortPct: row.effortPct };
}

export const effortKey = ({ event, effortPct }: Effort): string => `${event} ${effortPct}`;

/** The different efforts of a workout, in the order they are first swum. */
export function effortsOf(rows: WorkoutRow[]): Effort[] {
  const efforts = flattenRows(rows).flatMap(({ row }) => effortOf(row) ?? []);
  return [...new Map(efforts.map((effort) => [effortKey(effort), effort])).values()];
}

/** Best ÷ effort, to the nearest hundredth of a second. An event with no best gets no target. */
export function targetsFor(
  efforts: Effort[],
  bestOf: (event: SwimEvent) => number | undefined,
): Target[] {
  return efforts.flatMap((effort) => {
    const bestMs = bestOf(effort.event);
    if (bestMs === undefined) return [];
    return { ...effort, bestMs, targetMs: Math.round((bestMs * 10) / effort.effortPct) * 10 };
  });
}

export const findTarget = (targets: Target[], effort: Effort): Target | undefined =>
  targets.find((target) => effortKey(target) === effortKey(effort));

import type { BestTime, ResultFilter } from "@shared/contract/results";
import { compareEvents } from "@shared/rules/swimTimes";
import type { Context } from "../context";
import { among } from "../../db/queries";
import type { ResultRow } from "../../db/schema/goals";

export type CountedSwim = Omit<BestTime, "swims">;
type Narrowing = Pick<ResultFilter, "course"> & { events?: readonly string[]; from?: string };

export const raceKey = ({
  swimmerId,
  event,
  course,
}: Pick<ResultRow, "swimmerId" | "event" | "course">): string => `${swimmerId} ${event} ${course}`;

/** Confirmed, legal swims from trials and competitions alike, oldest first. */
export async function countedSwims(
  ctx: Context,
  swimmerIds: readonly string[],
  { events, course, from = "" }: Narrowing,
): Promise<CountedSwim[]> {
  if (swimmerIds.length === 0) return [];
  let swims = ctx.db
    .selectFrom("results")
    .select(["id", "swimmerId", "event", "course", "date", "timeMs"])
    .where(among(ctx.db, "swimmerId", swimmerIds))
    .where("confirmed", "=", true)
    .where("disqualified", "=", false)
    .where("date", ">=", from);
  if (events) swims = swims.where("event", "in", [...new Set(events)]);
  if (course) swims = swims.where("course", "=", course);
  // Within a day the slower swim comes first, as a heat does before its final.
  return swims.orderBy("date").orderBy("timeMs", "desc").orderBy("id").execute();
}

/** The fastest of each swimmer's event and course, by `raceKey`. Of equal times the earlier wins. */
export function fastestOf(swims: readonly CountedSwim[]): Map<string, BestTime> {
  const bests = new Map<string, BestTime>();
  for (const swim of swims) {
    const best = bests.get(raceKey(swim));
    const faster = best && best.timeMs <= swim.timeMs ? best : swim;
    bests.set(raceKey(swim), { ...faster, swims: (best?.swims ?? 0) + 1 });
  }
  return bests;
}

export async function bestTimes(
  ctx: Context,
  swimmerIds: readonly string[],
  narrowing: Narrowing = {},
): Promise<BestTime[]> {
  const bests = fastestOf(await countedSwims(ctx, swimmerIds, narrowing));
  return [...bests.values()].sort(
    (a, b) => compareEvents(a.event, b.event) || a.course.localeCompare(b.course),
  );
}

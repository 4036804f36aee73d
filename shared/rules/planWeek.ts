import type { Plan } from "../contract/plans";
import type { ClockTime } from "./calendar";

type CountedPlan = Pick<Plan, "session" | "assignees" | "distanceM">;

/** The batches that swim a plan as a whole. A cancelled session's batch does not. */
function batchesOfPlan({ session, assignees }: CountedPlan): string[] {
  const ofSession = session && !session.cancelled ? [session.batchId] : [];
  return [...new Set([...ofSession, ...assignees.batchIds])];
}

export function plannedMetresByBatch(plans: CountedPlan[]): Map<string, number> {
  const metres = new Map<string, number>();
  for (const plan of plans) {
    for (const batchId of batchesOfPlan(plan)) {
      metres.set(batchId, (metres.get(batchId) ?? 0) + plan.distanceM);
    }
  }
  return metres;
}

/**
 * The session that stands in `source`'s place a week later. Both lists are one batch's sessions
 * on one day, by start. When the times changed, sessions pair up in order, if their counts agree.
 */
export function counterpartOf<Slot extends { start: ClockTime }>(
  source: Slot,
  thatDay: Slot[],
  weekLater: Slot[],
): Slot | undefined {
  const sameTime = (a: Slot, b: Slot): boolean => a.start === b.start;
  const unmatched = (slots: Slot[], others: Slot[]): Slot[] =>
    slots.filter((slot) => !others.some((other) => sameTime(slot, other)));
  const [before, after] = [unmatched(thatDay, weekLater), unmatched(weekLater, thatDay)];
  return (
    weekLater.find((slot) => sameTime(slot, source)) ??
    (before.length === after.length ? after[before.indexOf(source)] : undefined)
  );
}

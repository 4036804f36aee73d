import type { Completion } from "@shared/contract/plans";
import { toIso } from "@shared/rules/calendar";
import { loadAcademy } from "../academy";
import type { Context } from "../context";
import { bestTimes } from "../results/bests";

export async function findCompletions(
  { db }: Context,
  planIds: string[],
  swimmerId?: string,
): Promise<Completion[]> {
  const all = db
    .selectFrom("planCompletions as done")
    .leftJoin("activities", "activities.id", "done.activityId")
    .select([
      "done.planId",
      "done.swimmerId",
      "done.doneAt",
      "done.note",
      "activities.id as loggedId",
    ])
    .where("done.planId", "in", planIds);
  const rows = await (swimmerId ? all.where("done.swimmerId", "=", swimmerId) : all).execute();
  return rows.map(({ loggedId, doneAt, ...row }) => ({
    ...row,
    doneAt: toIso(doneAt),
    logged: loggedId !== null,
  }));
}

/** Looks up each swimmer's best for an event, in the academy's own pool length. */
export async function poolBests(
  ctx: Context,
  swimmerIds: string[],
): Promise<(swimmerId: string) => (event: string) => number | undefined> {
  const bests = new Map<string, number>();
  if (swimmerIds.length > 0) {
    const { course } = await loadAcademy(ctx);
    for (const best of await bestTimes(ctx, swimmerIds, { course })) {
      bests.set(`${best.swimmerId} ${best.event}`, best.timeMs);
    }
  }
  return (swimmerId) => (event) => bests.get(`${swimmerId} ${event}`);
}

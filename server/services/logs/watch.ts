import { randomUUID } from "node:crypto";
import type { activitiesApi, Activity, WatchImport } from "@shared/contract/activities";
import type { ResponseOf } from "@shared/contract/endpoint";
import { swimKey, wholeTotalOf } from "@shared/rules/activity";
import { inChunks, insertAll } from "../../db/queries";
import { denied, invalid } from "../../errors";
import type { Context } from "../context";
import { recomputeGoals } from "../goals/recompute";
import { requirePast } from "./checks";

export async function importWatchSwims(
  ctx: Context,
  { swimmerId, dateTyped, swims }: WatchImport,
): Promise<ResponseOf<typeof activitiesApi.importWatch>> {
  const everyDay = ctx.db
    .selectFrom("activities")
    .select(["id", "date", "kind", "laps"])
    .where("swimmerId", "=", swimmerId);
  const dates = swims.map(({ date }) => date);
  const logged = await (dateTyped ? everyDay : everyDay.where("date", "in", dates)).execute();
  const loggedById = new Map(logged.map((activity) => [activity.id, activity]));
  const known = new Set(logged.map((activity) => swimKey(activity, dateTyped)));
  const keysInFile = new Set(swims.map((swim) => swimKey(swim, dateTyped)));
  const added: Activity[] = [];
  const replaced = new Set<string>();

  for (const { id = randomUUID(), replaces, ...swim } of swims) {
    requirePast(ctx, swim.date);
    const key = swimKey(swim, dateTyped);
    if (known.has(key)) continue;
    known.add(key);
    for (const oldId of replaces) {
      const old = loggedById.get(oldId);
      if (!old) throw denied();
      if (
        old.date !== swim.date ||
        old.kind !== "swim" ||
        keysInFile.has(swimKey(old, dateTyped))
      ) {
        throw invalid("A watch swim can only replace another swim of the same day.");
      }
      replaced.add(oldId);
    }
    added.push({
      id,
      swimmerId,
      kind: "swim",
      source: "watch",
      ...swim,
      ...wholeTotalOf(swim.laps),
    });
  }

  for (const ids of inChunks([...replaced])) {
    await ctx.db.deleteFrom("activities").where("id", "in", ids).execute();
  }
  await insertAll(
    ctx.db,
    "activities",
    added.map((swim) => ({ ...swim, laps: JSON.stringify(swim.laps) })),
  );
  await recomputeGoals(ctx, "weeklyDistance", [swimmerId]);
  return { added, repeated: swims.length - added.length, replaced: replaced.size };
}

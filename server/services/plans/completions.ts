import type { BodyOf } from "@shared/contract/endpoint";
import { DONE, type Done } from "@shared/contract/fields";
import type { Completion, plansApi } from "@shared/contract/plans";
import { formatWeekday, instantOf, toIso } from "@shared/rules/calendar";
import { conflict, invalid } from "../../errors";
import type { MemberContext } from "../context";
import { deleteActivity, logActivity } from "../logs/activities";
import { getPlan } from "./read";

export async function completePlan(
  ctx: MemberContext,
  planId: string,
  body: BodyOf<typeof plansApi.complete>,
): Promise<Completion> {
  const { db, now } = ctx;
  const { swimmerId, logDurationS: durationS } = body;
  const { date, type, distanceM, mine } = await getPlan(ctx, planId, swimmerId);
  if (date > ctx.today) throw conflict(`This plan can be marked done from ${formatWeekday(date)}.`);
  if (durationS && (type !== "swim" || distanceM === 0))
    throw invalid("This plan has no metres to log.", "logDurationS");

  const earlier = mine?.completion;
  const stamp = earlier?.doneAt ?? body.doneAt;
  const doneAt = Math.max(instantOf(date), Math.min(now, stamp ? Date.parse(stamp) : now));
  const note = body.note ?? earlier?.note ?? "";
  const swim = { swimmerId, date, distanceM, kind: "swim" } as const;
  const activityId =
    durationS && !earlier?.logged ? (await logActivity(ctx, { ...swim, durationS })).id : undefined;
  await db
    .insertInto("planCompletions")
    .values({ planId, swimmerId, doneAt, note, activityId })
    .onConflict((clash) =>
      clash.columns(["academyId", "planId", "swimmerId"]).doUpdateSet({ doneAt, note, activityId }),
    )
    .execute();
  return {
    planId,
    swimmerId,
    doneAt: toIso(doneAt),
    note,
    logged: !!activityId || !!earlier?.logged,
  };
}

export async function undoCompletion(
  ctx: MemberContext,
  planId: string,
  swimmerId: string,
): Promise<Done> {
  await getPlan(ctx, planId, swimmerId);
  const undone = await ctx.db
    .deleteFrom("planCompletions")
    .where((eb) => eb.and({ planId, swimmerId }))
    .returning("activityId")
    .executeTakeFirst();
  const activity =
    undone?.activityId &&
    (await ctx.db
      .selectFrom("activities")
      .selectAll()
      .where("id", "=", undone.activityId)
      .executeTakeFirst());
  return activity ? deleteActivity(ctx, activity) : DONE;
}

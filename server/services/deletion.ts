import { DONE, type Done } from "@shared/contract/fields";
import { goalMetric } from "@shared/contract/goals";
import { denied } from "../errors";
import { eraseAnswers } from "../middleware/idempotency";
import type { Context, MemberContext } from "./context";
import { recomputeGoals } from "./goals/recompute";
import { attachPhotos } from "./media";

/** Erased whoever entered them. */
export const PERSONAL_TABLES = ["meals", "activities", "healthMetrics", "planCompletions"] as const;

async function eraseGoals({ db }: Context, swimmerId: string): Promise<void> {
  const theirs = db.selectFrom("goals").select("id").where("swimmerId", "=", swimmerId);
  // An announcement quotes its figure, which may come from a record that is now gone.
  await db.deleteFrom("notifications").where("topicId", "in", theirs).execute();
  await db
    .deleteFrom("goals")
    .where("swimmerId", "=", swimmerId)
    .where((eb) => eb("metric", "=", "weight").or("selfRecorded", "=", true))
    .execute();
}

/** What the academy must keep stays: fees, attendance, its results and staff's safety notes. */
export async function erasePersonalData(ctx: MemberContext): Promise<Done> {
  const { db } = ctx;
  const { swimmerId } = ctx.member;
  if (!swimmerId) throw denied();

  for (const table of PERSONAL_TABLES)
    await db.deleteFrom(table).where("swimmerId", "=", swimmerId).execute();
  await db
    .deleteFrom("injuries")
    .where((eb) => eb.and({ swimmerId, enteredBySwimmer: true }))
    .execute();
  // Staff's confirmation makes a swimmer's own result one of the academy's.
  await db
    .deleteFrom("results")
    .where((eb) => eb.and({ swimmerId, selfRecorded: true, confirmed: false }))
    .execute();
  await db.updateTable("swimmers").set({ photoUrl: null }).where("id", "=", swimmerId).execute();
  await attachPhotos(ctx, swimmerId, []);
  await eraseGoals(ctx, swimmerId);
  await eraseAnswers(ctx, swimmerId);
  for (const metric of goalMetric.options) await recomputeGoals(ctx, metric, [swimmerId]);
  return DONE;
}

import { randomUUID } from "node:crypto";
import type { BodyOf } from "@shared/contract/endpoint";
import { DONE, type Done } from "@shared/contract/fields";
import type { Assignees, Plan, plansApi, PlanTemplate } from "@shared/contract/plans";
import { workoutMetres } from "@shared/rules/workout";
import { insertAll, type NewRow } from "../../db/queries";
import { invalid } from "../../errors";
import type { MemberContext } from "../context";
import { getPlan } from "./read";

type Content = Pick<PlanTemplate, "title" | "type" | "sets">;
type ContentColumns = Pick<NewRow<"plans">, keyof Content | "distanceM">;

export const contentColumns = ({ title, type, sets }: Content): ContentColumns => ({
  title,
  type,
  sets: JSON.stringify(sets),
  distanceM: workoutMetres(sets),
});

function placeColumns({
  date,
  sessionId,
}: {
  date?: string;
  sessionId?: string | null;
}): Pick<NewRow<"plans">, "date" | "sessionId"> {
  if (sessionId) return { date: null, sessionId };
  if (!date) throw invalid("Choose a date or a session.", "date");
  return { date, sessionId: null };
}

export async function assign(
  { db }: MemberContext,
  planId: string,
  { batchIds, swimmerIds }: Assignees,
): Promise<void> {
  await db.deleteFrom("planBatches").where("planId", "=", planId).execute();
  await db.deleteFrom("planSwimmers").where("planId", "=", planId).execute();
  const batches = [...new Set(batchIds)].map((batchId) => ({ planId, batchId }));
  const swimmers = [...new Set(swimmerIds)].map((swimmerId) => ({ planId, swimmerId }));
  await insertAll(db, "planBatches", batches);
  await insertAll(db, "planSwimmers", swimmers);
}

export async function createPlan(
  ctx: MemberContext,
  body: BodyOf<typeof plansApi.create>,
): Promise<Plan> {
  const id = body.id ?? randomUUID();
  await ctx.db
    .insertInto("plans")
    .values({ ...contentColumns(body), ...placeColumns(body), id, createdBy: ctx.member.uid })
    .execute();
  if (body.assignees) await assign(ctx, id, body.assignees);
  return getPlan(ctx, id);
}

export async function updatePlan(
  ctx: MemberContext,
  id: string,
  changes: BodyOf<typeof plansApi.update>,
): Promise<Plan> {
  const before = await getPlan(ctx, id);
  if (
    before.sessionId &&
    changes.sessionId === undefined &&
    (changes.date ?? before.date) !== before.date
  ) {
    throw invalid("This plan follows its session. Choose another session, or none.", "date");
  }
  const after = { ...before, ...changes };
  const columns = { ...contentColumns(after), ...placeColumns(after) };
  await ctx.db.updateTable("plans").set(columns).where("id", "=", id).execute();
  if (changes.assignees) await assign(ctx, id, changes.assignees);
  return getPlan(ctx, id);
}

export async function deletePlan({ db }: MemberContext, id: string): Promise<Done> {
  await db.deleteFrom("plans").where("id", "=", id).execute();
  return DONE;
}

import { randomUUID } from "node:crypto";
import type { BodyOf, QueryOf, ResponseOf } from "@shared/contract/endpoint";
import type { FeeAssignment, feeAssignmentsApi as api } from "@shared/contract/fees";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import { LIMITS } from "@shared/limits";
import { addMonths, type Day } from "@shared/rules/calendar";
import { paginate } from "../../db/paginate";
import { insertAll } from "../../db/queries";
import { conflict, invalid } from "../../errors";
import { type Context, type MemberContext, swimmerInView } from "../context";
import { inBatch } from "../swimmers";
import { billSwimmers } from "./billing";

interface Terms {
  feePlanId: string;
  startsOn: Day;
}

const named = ({ db }: Context) =>
  db
    .selectFrom("feeAssignments")
    .innerJoin("feePlans", "feePlans.id", "feeAssignments.feePlanId")
    .innerJoin("swimmers", "swimmers.id", "feeAssignments.swimmerId")
    .select(["feeAssignments.id", "swimmerId", "feePlanId", "startsOn", "nextInvoiceOn"])
    .select(["feePlans.name as planName", "amountPaise", "period", "swimmers.name as swimmerName"]);

export const loadAssignment = (ctx: Context, id: string): Promise<FeeAssignment> =>
  named(ctx).where("feeAssignments.id", "=", id).executeTakeFirstOrThrow();

export function listAssignments(
  ctx: MemberContext,
  query: QueryOf<typeof api.list>,
): Promise<Page<FeeAssignment>> {
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  let running = named(ctx)
    .select("foldedName")
    .where("nextInvoiceOn", "is not", null)
    .where("active", "=", true);
  if (swimmerId) running = running.where("swimmerId", "=", swimmerId);
  if (query.feePlanId) running = running.where("feePlanId", "=", query.feePlanId);
  return paginate(
    running,
    query,
    { by: ["foldedName", "feeAssignments.id"] },
    ({ foldedName, ...assignment }) => assignment,
  );
}

/** Active swimmers who are not on the plan and hold no invoice of it for the start or later. */
async function assignable({ db, today }: Context, { feePlanId, startsOn }: Terms) {
  const { feeYearsBack: back, feeYearsAhead: ahead } = LIMITS;
  if (startsOn < addMonths(today, -12 * back) || startsOn > addMonths(today, 12 * ahead)) {
    throw invalid(`Start within the last ${back} years or the next ${ahead}.`, "startsOn");
  }
  const plan = await db
    .selectFrom("feePlans")
    .select("deleted")
    .where("id", "=", feePlanId)
    .executeTakeFirstOrThrow();
  if (plan.deleted) throw conflict("That fee plan has been deleted.");
  const onPlan = db
    .selectFrom("feeAssignments")
    .select("swimmerId")
    .where("feePlanId", "=", feePlanId)
    .where("nextInvoiceOn", "is not", null);
  const invoiced = db
    .selectFrom("invoices")
    .select("swimmerId")
    .where("feePlanId", "=", feePlanId)
    .where("periodEnd", ">=", startsOn)
    .where("state", "!=", "void");
  const rows = await db
    .selectFrom("swimmers")
    .select("id")
    .where("active", "=", true)
    .where("id", "not in", onPlan)
    .where("id", "not in", invoiced)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

async function assign(
  ctx: Context,
  terms: Terms,
  who: { id: string; swimmerId: string }[],
): Promise<void> {
  const position = { periodsDone: 0, nextInvoiceOn: terms.startsOn };
  await insertAll(
    ctx.db,
    "feeAssignments",
    who.map((one) => ({ ...one, ...terms, ...position })),
  );
  await billSwimmers(ctx);
}

export async function assignSwimmer(
  ctx: Context,
  { id = randomUUID(), swimmerId, ...terms }: BodyOf<typeof api.create>,
): Promise<FeeAssignment> {
  if (!(await assignable(ctx, terms)).has(swimmerId)) {
    throw conflict("The swimmer has left, or this plan already bills them for those dates.");
  }
  await assign(ctx, terms, [{ id, swimmerId }]);
  return loadAssignment(ctx, id);
}

export async function assignGroup(
  ctx: Context,
  { swimmerIds, batchId, ...terms }: BodyOf<typeof api.createMany>,
): Promise<ResponseOf<typeof api.createMany>> {
  const batch = batchId
    ? await ctx.db
        .selectFrom("swimmers")
        .select("id")
        .where("active", "=", true)
        .where(inBatch(ctx, batchId))
        .execute()
    : [];
  const wanted = [...new Set([...swimmerIds, ...batch.map(({ id }) => id)])];
  const free = await assignable(ctx, terms);
  const who = wanted
    .filter((id) => free.has(id))
    .map((swimmerId) => ({ id: randomUUID(), swimmerId }));
  await assign(ctx, terms, who);
  return { assigned: who.length, skipped: wanted.length - who.length };
}

/** Periods that have begun are still invoiced. */
export async function stopBilling(
  ctx: Context,
  which: { id: string } | { feePlanId: string },
): Promise<Done> {
  await billSwimmers(ctx);
  await ctx.db
    .updateTable("feeAssignments")
    .set({ nextInvoiceOn: null })
    .where((eb) => eb.and(which))
    .execute();
  return DONE;
}

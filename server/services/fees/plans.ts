import { randomUUID } from "node:crypto";
import type { BodyOf } from "@shared/contract/endpoint";
import type { FeePlan, feePlansApi } from "@shared/contract/fees";
import { DONE, type Done, type Page, type PageQuery } from "@shared/contract/fields";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import { conflict } from "../../errors";
import type { Context } from "../context";
import { stopBilling } from "./assignments";
import { billSwimmers } from "./billing";

const withCounts = ({ db }: Context) =>
  db
    .selectFrom("feePlans")
    .select(["id", "academyId", "name", "amountPaise", "period"])
    .select((eb) =>
      eb
        .selectFrom("feeAssignments")
        .innerJoin("swimmers", "swimmers.id", "feeAssignments.swimmerId")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .whereRef("feePlanId", "=", "feePlans.id")
        .where("nextInvoiceOn", "is not", null)
        .where("active", "=", true)
        .$asScalar()
        .$notNull()
        .as("swimmers"),
    );

export const loadFeePlan = (ctx: Context, id: string): Promise<FeePlan> =>
  withCounts(ctx).where("id", "=", id).executeTakeFirstOrThrow();

export const listFeePlans = (ctx: Context, page: PageQuery): Promise<Page<FeePlan>> =>
  paginate(
    withCounts(ctx).where("deleted", "=", false),
    page,
    { by: ["name", "id"] },
    (row) => row,
  );

export async function createFeePlan(
  ctx: Context,
  { id = randomUUID(), ...details }: BodyOf<typeof feePlansApi.create>,
): Promise<FeePlan> {
  await ctx.db
    .insertInto("feePlans")
    .values({ ...details, id, deleted: false })
    .execute();
  return loadFeePlan(ctx, id);
}

export async function updateFeePlan(
  ctx: Context,
  plan: Row<"feePlans">,
  { period = plan.period, ...changes }: BodyOf<typeof feePlansApi.update>,
): Promise<FeePlan> {
  const { db } = ctx;
  const inUse = db
    .selectFrom("feeAssignments")
    .select("id")
    .where("feePlanId", "=", plan.id)
    .where("nextInvoiceOn", "is not", null);
  if (period !== plan.period && (await inUse.limit(1).executeTakeFirst())) {
    throw conflict("Swimmers are on this plan, so its period is fixed. Add a new plan for them.");
  }
  // Periods that have already begun are billed at the old price.
  await billSwimmers(ctx);
  await db
    .updateTable("feePlans")
    .set({ ...changes, period })
    .where("id", "=", plan.id)
    .execute();
  return loadFeePlan(ctx, plan.id);
}

export async function deleteFeePlan(ctx: Context, id: string): Promise<Done> {
  await stopBilling(ctx, { feePlanId: id });
  await ctx.db.updateTable("feePlans").set({ deleted: true }).where("id", "=", id).execute();
  return DONE;
}

import { randomUUID } from "node:crypto";
import type { QueryOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import {
  type healthApi,
  type HealthMetric,
  MONTH_TAKEN,
  type NewHealthMetric,
  newHealthMetric,
} from "@shared/contract/health";
import { bmiOf } from "@shared/rules/health";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import { HttpError } from "../../errors";
import { type Context, type MemberContext, swimmerInView } from "../context";
import { recomputeGoals } from "../goals/recompute";
import { edited, requirePast } from "./checks";

type Stored = Omit<Row<"healthMetrics">, "academyId">;

export const presentHealth = (row: Stored): HealthMetric => ({
  id: row.id,
  swimmerId: row.swimmerId,
  month: row.month,
  heightCm: row.heightCm,
  weightKg: row.weightKg,
  bmi: bmiOf(row.heightCm, row.weightKg),
  restingHr: row.restingHr,
  vitD_ngml: row.vitaminD,
  b12_pgml: row.b12,
  hb_gdl: row.haemoglobin,
});

async function checkedRow(ctx: Context, body: NewHealthMetric): Promise<Stored> {
  const {
    id = randomUUID(),
    restingHr = null,
    vitD_ngml: vitaminD = null,
    b12_pgml: b12 = null,
    hb_gdl: haemoglobin = null,
    ...required
  } = body;
  requirePast(ctx, body.month, "month");
  const sameMonth = await ctx.db
    .selectFrom("healthMetrics")
    .select("id")
    .where("swimmerId", "=", body.swimmerId)
    .where("month", "=", body.month)
    .executeTakeFirst();
  if (sameMonth && sameMonth.id !== id) {
    throw new HttpError(409, "month_taken", MONTH_TAKEN, { month: MONTH_TAKEN });
  }
  return { ...required, id, restingHr, vitaminD, b12, haemoglobin };
}

export function listHealth(
  ctx: MemberContext,
  query: QueryOf<typeof healthApi.list>,
): Promise<Page<HealthMetric>> {
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  let found = ctx.db.selectFrom("healthMetrics").selectAll();
  if (swimmerId) found = found.where("swimmerId", "=", swimmerId);
  return paginate(found, query, { by: ["month", "id"], direction: "desc" }, presentHealth);
}

export async function recordHealth(ctx: Context, body: NewHealthMetric): Promise<HealthMetric> {
  const row = await checkedRow(ctx, body);
  await ctx.db.insertInto("healthMetrics").values(row).execute();
  await recomputeGoals(ctx, "weight", [row.swimmerId]);
  return presentHealth(row);
}

export async function updateHealth(
  ctx: Context,
  before: Stored,
  changes: Partial<NewHealthMetric>,
): Promise<HealthMetric> {
  const row = await checkedRow(ctx, edited(newHealthMetric, presentHealth(before), changes));
  await ctx.db.updateTable("healthMetrics").set(row).where("id", "=", row.id).execute();
  await recomputeGoals(ctx, "weight", [row.swimmerId]);
  return presentHealth(row);
}

export async function deleteHealth(ctx: Context, row: Stored): Promise<Done> {
  await ctx.db.deleteFrom("healthMetrics").where("id", "=", row.id).execute();
  await recomputeGoals(ctx, "weight", [row.swimmerId]);
  return DONE;
}

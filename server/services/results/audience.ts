import { sql, type Expression, type SelectQueryBuilder } from "kysely";
import { among } from "../../db/queries";
import type { AcademyTables } from "../../db/schema";
import { denied } from "../../errors";
import { type Context, type MemberContext, type QueryContext, swimmerInView } from "../context";
import { inBatch } from "../swimmers";

export interface Whose {
  swimmerId?: string;
  batchId?: string;
}
type SwimmerIds = SelectQueryBuilder<AcademyTables, "swimmers", { id: string }>;

function swimmersOf(ctx: QueryContext, { swimmerId, batchId }: Whose): SwimmerIds {
  let swimmers = ctx.db.selectFrom("swimmers").select("id");
  if (swimmerId) swimmers = swimmers.where("id", "=", swimmerId);
  return batchId ? swimmers.where(inBatch(ctx, batchId)) : swimmers;
}

/** The swimmers that a filter names, as a subquery. A swimmer's login only ever gets itself. */
export function audienceOf(ctx: MemberContext, { swimmerId, batchId }: Whose): SwimmerIds {
  if (batchId && ctx.member.role === "swimmer") throw denied();
  return swimmersOf(ctx, { swimmerId: swimmerInView(ctx, swimmerId), batchId });
}

/** The same as a condition on `swimmerId`, which is none at all for the whole academy. */
export function inAudience(ctx: MemberContext, whose: Whose): Expression<boolean> {
  const narrowed = whose.batchId || swimmerInView(ctx, whose.swimmerId);
  return narrowed ? sql`"swimmerId" in ${audienceOf(ctx, whose)}` : sql`true`;
}

/** The condition that `swimmerId` is active. Academy-wide, those who left are the shorter list. */
export const ofActiveSwimmer = (ctx: QueryContext, batchId?: string): Expression<boolean> =>
  batchId
    ? sql`"swimmerId" in ${activeSwimmersOf(ctx, batchId)}`
    : sql`"swimmerId" not in ${swimmersOf(ctx, {}).where("active", "=", false)}`;

export const activeSwimmersOf = (ctx: QueryContext, batchId?: string): SwimmerIds =>
  swimmersOf(ctx, { batchId }).where("active", "=", true);

export async function swimmerNames(
  ctx: Context,
  ids: readonly string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom("swimmers")
    .select(["id", "name"])
    .where(among(ctx.db, "id", ids))
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

interface Authored {
  id: string;
  swimmerId: string;
  createdBy: string;
}

/** Leaves out what its author has sent before. An id that is someone else's record is refused. */
export function unsent<Row extends Authored>(
  wanted: readonly Row[],
  stored: readonly Authored[],
): Row[] {
  const known = new Map(stored.map((row) => [row.id, row]));
  return wanted.filter((row) => {
    const earlier = known.get(row.id);
    if (earlier && (earlier.swimmerId !== row.swimmerId || earlier.createdBy !== row.createdBy))
      throw denied();
    known.set(row.id, row);
    return !earlier;
  });
}

export function onlyOne<Item>([item]: readonly Item[]): Item {
  if (item === undefined) throw new Error("Expected one record.");
  return item;
}

import type { Academy, academyApi } from "@shared/contract/academy";
import type { BodyOf } from "@shared/contract/endpoint";
import { toIso } from "@shared/rules/calendar";
import type { Context } from "./context";

export async function loadAcademy({ db }: Context): Promise<Academy> {
  const { createdAt, ...academy } = await db
    .selectFrom("academies")
    .select([
      "academyId as id",
      "name",
      "city",
      "course",
      "lateAfterMinutes",
      "invoiceDueDays",
      "ownerUid",
      "createdAt",
    ])
    .executeTakeFirstOrThrow();
  return { ...academy, createdAt: toIso(createdAt) };
}

export async function updateAcademy(
  ctx: Context,
  changes: BodyOf<typeof academyApi.update>,
): Promise<Academy> {
  if (Object.keys(changes).length) await ctx.db.updateTable("academies").set(changes).execute();
  return loadAcademy(ctx);
}

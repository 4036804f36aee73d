import { randomUUID } from "node:crypto";
import type { QueryOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import {
  type injuriesApi,
  type Injury,
  type NewInjury,
  newInjury,
} from "@shared/contract/injuries";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import { denied } from "../../errors";
import { type MemberContext, swimmerInView } from "../context";
import { edited, requirePast } from "./checks";

export const presentInjury = ({ academyId: _, ...injury }: Row<"injuries">): Injury => injury;

/** What staff entered is there for safety, so only staff clear or delete it. */
function requireMayChange(ctx: MemberContext, row: Row<"injuries">): void {
  if (ctx.member.role === "swimmer" && !row.enteredBySwimmer) throw denied();
}

export function listInjuries(
  ctx: MemberContext,
  query: QueryOf<typeof injuriesApi.list>,
): Promise<Page<Injury>> {
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  let found = ctx.db.selectFrom("injuries").selectAll();
  if (swimmerId) found = found.where("swimmerId", "=", swimmerId);
  if (query.status) found = found.where("status", "=", query.status);
  return paginate(found, query, { by: ["date", "id"], direction: "desc" }, presentInjury);
}

export async function recordInjury(ctx: MemberContext, body: NewInjury): Promise<Injury> {
  requirePast(ctx, body.date);
  const injury = {
    ...body,
    id: body.id ?? randomUUID(),
    enteredBySwimmer: ctx.member.role === "swimmer",
  };
  await ctx.db.insertInto("injuries").values(injury).execute();
  return injury;
}

export async function updateInjury(
  ctx: MemberContext,
  row: Row<"injuries">,
  changes: Partial<NewInjury>,
): Promise<Injury> {
  requireMayChange(ctx, row);
  const after = edited(newInjury, row, changes);
  requirePast(ctx, after.date);
  await ctx.db.updateTable("injuries").set(after).where("id", "=", row.id).execute();
  return presentInjury({ ...row, ...after });
}

export async function deleteInjury(ctx: MemberContext, row: Row<"injuries">): Promise<Done> {
  requireMayChange(ctx, row);
  await ctx.db.deleteFrom("injuries").where("id", "=", row.id).execute();
  return DONE;
}

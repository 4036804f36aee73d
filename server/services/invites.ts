import { randomInt, randomUUID } from "node:crypto";
import { DONE, type Done, type Page, type PageQuery } from "@shared/contract/fields";
import type { IssuedInvite, OpenInvite } from "@shared/contract/members";
import { LIMITS } from "@shared/limits";
import { DAY_MS, toIso } from "@shared/rules/calendar";
import { paginate } from "../db/paginate";
import type { Context, MemberContext } from "./context";
import { digest } from "./digest";

// No 0/O or 1/I/L, which people mistake for each other.
const ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

/** A coach's invite, or with `swimmerId` that swimmer's, which ends their earlier one. */
export async function issueInvite(
  ctx: MemberContext,
  name: string,
  swimmerId: string | null = null,
): Promise<IssuedInvite> {
  if (swimmerId) await ctx.db.deleteFrom("invites").where("swimmerId", "=", swimmerId).execute();
  const id = randomUUID();
  const code = Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  const expiresAt = ctx.now + LIMITS.inviteDays * DAY_MS;
  await ctx.db
    .insertInto("invites")
    .values({
      id,
      codeHash: digest(ctx.platform, "invite", code),
      role: swimmerId ? "swimmer" : "coach",
      swimmerId,
      name,
      issuedBy: ctx.member.uid,
      expiresAt,
    })
    .execute();
  return { id, code, expiresAt: toIso(expiresAt) };
}

export function listCoachInvites({ db, now }: Context, page: PageQuery): Promise<Page<OpenInvite>> {
  const open = db
    .selectFrom("invites")
    .select(["id", "name", "expiresAt"])
    .where("role", "=", "coach")
    .where("usedBy", "is", null)
    .where("expiresAt", ">", now);
  return paginate(open, page, { by: ["expiresAt", "id"] }, (row) => ({
    ...row,
    expiresAt: toIso(row.expiresAt),
  }));
}

export async function revokeInvite({ db }: Context, id: string): Promise<Done> {
  await db.deleteFrom("invites").where("id", "=", id).execute();
  return DONE;
}

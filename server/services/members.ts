import type { QueryOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import type { Member, membersApi } from "@shared/contract/members";
import { paginate } from "../db/paginate";
import type { Row } from "../db/queries";
import { conflict } from "../errors";
import type { Context, MemberContext } from "./context";

export function listMembers(
  { db }: Context,
  query: QueryOf<typeof membersApi.list>,
): Promise<Page<Member>> {
  const members = db
    .selectFrom("members")
    .select(["id", "academyId", "role", "swimmerId", "name", "email", "status"])
    .where("status", "=", "active")
    .where("swimmerId", query.swimmerId ? "=" : "is", query.swimmerId ?? null);
  return paginate(members, query, { by: ["name", "id"] }, ({ id, ...member }) => ({
    uid: id,
    ...member,
  }));
}

export async function renameSelf({ db, member }: MemberContext, name: string): Promise<Member> {
  await db.updateTable("members").set({ name }).where("id", "=", member.uid).execute();
  return { ...member, name };
}

export async function removeMember({ db, today }: Context, member: Row<"members">): Promise<Done> {
  if (member.role === "admin") throw conflict("The academy's last admin cannot be removed.");
  await db.updateTable("members").set({ status: "removed" }).where("id", "=", member.id).execute();
  // They saw these codes, each of which opens a child's records.
  await db.deleteFrom("invites").where("issuedBy", "=", member.id).execute();
  // A session that they were to cover is its own coach's again.
  await db
    .updateTable("sessions")
    .set({ substituteUid: null })
    .where("substituteUid", "=", member.id)
    .where("date", ">=", today)
    .where("status", "!=", "held")
    .execute();
  return DONE;
}

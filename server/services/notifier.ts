import { randomUUID } from "node:crypto";
import { DONE, type Done, type Page, type PageQuery } from "@shared/contract/fields";
import type { AppNotification } from "@shared/contract/notifications";
import { toIso } from "@shared/rules/calendar";
import { paginate } from "../db/paginate";
import { preparedRows } from "../db/prepared";
import type { NewRow } from "../db/queries";
import type { Context, MemberContext } from "./context";

interface Notifier {
  /** To members by uid, or to a swimmer's logins by the swimmer's id. Each `id` reaches a user once. */
  schedule(
    userIds: string | string[],
    title: string,
    body: string,
    at: number,
    about?: Partial<Pick<AppNotification, "id" | "topic" | "topicId">>,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
}

const addNotifications = preparedRows(
  ["id", "userId", "title", "body", "at", "read", "topic", "topicId"],
  (db, rows: NewRow<"notifications">[]) =>
    db
      .insertInto("notifications")
      .values(rows)
      .onConflict((clash) => clash.doNothing()),
);

export const notifierFor = (ctx: Context): Notifier => ({
  async schedule(
    userIds,
    title,
    body,
    at,
    { id = randomUUID(), topic = null, topicId = null } = {},
  ) {
    const rows = [userIds]
      .flat()
      .map((userId) => ({ id, userId, title, body, at, read: false, topic, topicId }));
    await addNotifications(ctx, rows);
  },
  async cancel(id) {
    await ctx.db.deleteFrom("notifications").where("id", "=", id).execute();
  },
});

const addressesOf = ({ member }: MemberContext): string[] =>
  member.swimmerId ? [member.uid, member.swimmerId] : [member.uid];

export function listNotifications(
  ctx: MemberContext,
  page: PageQuery,
): Promise<Page<AppNotification>> {
  const due = ctx.db
    .selectFrom("notifications")
    .select(["id", "title", "body", "at", "read", "topic", "topicId"])
    .where("userId", "in", addressesOf(ctx))
    .where("at", "<=", ctx.now);
  return paginate(due, page, { by: ["at", "id"], direction: "desc" }, (row) => ({
    ...row,
    at: toIso(row.at),
  }));
}

export async function markNotificationsRead(ctx: MemberContext, upTo: string): Promise<Done> {
  await ctx.db
    .updateTable("notifications")
    .set({ read: true })
    .where("userId", "in", addressesOf(ctx))
    .where("at", "<=", Math.min(Date.parse(upTo), ctx.now))
    .execute();
  return DONE;
}

import { randomUUID } from "node:crypto";
import type { Closure, NewClosure } from "@shared/contract/closures";
import { DONE, type Done, type Page, type PageQuery } from "@shared/contract/fields";
import { type DayRange, formatWeekday } from "@shared/rules/calendar";
import { closureOver, DROPPED, standingUnder } from "@shared/rules/schedule";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import type { Context } from "../context";
import { announceClosure } from "./announce";
import { bookingsFrom } from "./clashes";
import { CLOSURE_FIELDS, closuresFrom, storeSessions } from "./generate";

const datesOf = ({ from, to }: DayRange): string =>
  [...new Set([from, to])].map(formatWeekday).join(" to ");

export const listClosures = (ctx: Context, page: PageQuery): Promise<Page<Closure>> =>
  paginate(
    ctx.db.selectFrom("closures").select([...CLOSURE_FIELDS, "firstDay"]),
    page,
    { by: ["firstDay", "id"], direction: "desc" },
    ({ firstDay, ...closure }) => closure,
  );

export async function createClosure(ctx: Context, form: NewClosure): Promise<Closure> {
  const { id = randomUUID(), from, to, reason } = form;
  const closure = { id, from, to, reason, batchIds: [...new Set(form.batchIds)] };
  await ctx.db
    .insertInto("closures")
    .values({ id, firstDay: from, lastDay: to, reason, batchIds: JSON.stringify(closure.batchIds) })
    .execute();
  await ctx.db
    .updateTable("sessions")
    .set(standingUnder(closure))
    .where("status", "=", "planned")
    .where((eb) => eb.between("date", from, to))
    .$if(closure.batchIds.length > 0, (query) => query.where("batchId", "in", closure.batchIds))
    .execute();
  await announceClosure(ctx, closure, "Pool closed", `No sessions ${datesOf(closure)}. ${reason}`);
  return closure;
}

export async function removeClosure(ctx: Context, row: Row<"closures">): Promise<Done> {
  const closure = { ...row, from: row.firstDay, to: row.lastDay };
  const others = (await closuresFrom(ctx, row.firstDay)).filter(({ id }) => id !== row.id);
  const cancelled = await ctx.db
    .selectFrom("sessions")
    .selectAll()
    .where("closureId", "=", row.id)
    .orderBy("pinned", "desc")
    .execute();
  const startOf = ({
    batchId,
    date,
    start,
  }: {
    batchId: string;
    date: string;
    start: string;
  }): string => batchId + date + start;
  const taken = new Set((await bookingsFrom(ctx, closure.from, closure.to)).map(startOf));
  await storeSessions(
    ctx,
    cancelled.map((session) => {
      const standing = standingUnder(closureOver(others, session.batchId, session.date));
      if (standing.status === "cancelled") return { ...session, ...standing };
      // A session put in its place during the closure stands, and this one does not double it.
      if (taken.has(startOf(session))) return { ...session, ...DROPPED };
      taken.add(startOf(session));
      return { ...session, ...standing };
    }),
  );
  await ctx.db.deleteFrom("closures").where("id", "=", row.id).execute();
  await announceClosure(
    ctx,
    closure,
    "Closure called off",
    `${row.reason} no longer closes the pool ${datesOf(closure)}. See your schedule.`,
  );
  return DONE;
}

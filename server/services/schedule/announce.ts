import type { Closure } from "@shared/contract/closures";
import { laterDay } from "@shared/rules/calendar";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";
import { inChunks } from "../../db/queries";
import { notifierFor } from "../notifier";

/** Tells each swimmer expected at any of these sessions, once. Past sessions are not news. */
export async function announce(
  ctx: Context,
  sessionIds: string[],
  title: string,
  body: string,
): Promise<void> {
  const swimmerIds = new Set<string>();
  for (const chunk of inChunks(sessionIds)) {
    const expected = await ctx.db
      .selectFrom("sessions")
      .innerJoin("enrolments", "enrolments.batchId", "sessions.batchId")
      .select("enrolments.swimmerId")
      .distinct()
      .where("sessions.id", "in", chunk)
      .where("sessions.date", ">=", ctx.today)
      .where(({ ref }) => enrolledOn(ref("sessions.date")))
      .execute();
    for (const { swimmerId } of expected) swimmerIds.add(swimmerId);
  }
  await notifierFor(ctx).schedule([...swimmerIds], title, body, ctx.now, { topic: "schedule" });
}

/** Goes by enrolment, since a closure may lie beyond the sessions generated so far. */
export async function announceClosure(
  ctx: Context,
  { from, to, batchIds }: Closure,
  title: string,
  body: string,
): Promise<void> {
  if (to < ctx.today) return;
  const enrolled = await ctx.db
    .selectFrom("enrolments")
    .select("swimmerId")
    .distinct()
    .where("firstDay", "<=", to)
    .where((eb) => eb("lastDay", "is", null).or("lastDay", ">=", laterDay(from, ctx.today)))
    .$if(batchIds.length > 0, (query) => query.where("batchId", "in", batchIds))
    .execute();
  await notifierFor(ctx).schedule(
    enrolled.map(({ swimmerId }) => swimmerId),
    title,
    body,
    ctx.now,
    { topic: "schedule" },
  );
}

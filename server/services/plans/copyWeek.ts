import { randomUUID } from "node:crypto";
import type { BodyOf, ResponseOf } from "@shared/contract/endpoint";
import type { Plan, plansApi } from "@shared/contract/plans";
import { addDays, weekRange } from "@shared/rules/calendar";
import { counterpartOf } from "@shared/rules/planWeek";
import type { MemberContext } from "../context";
import { findPlans } from "./read";
import { assign, contentColumns } from "./write";

type Outcome = ResponseOf<typeof plansApi.copyWeek>;

export async function copyLastWeek(
  ctx: MemberContext,
  { week, batchId }: BodyOf<typeof plansApi.copyWeek>,
): Promise<Outcome> {
  const { db, member } = ctx;
  const [before, after] = [weekRange(addDays(week, -7)), weekRange(week)];
  const sources = await findPlans(ctx, { ...before, batchId });
  const sessions = await db
    .selectFrom("sessions")
    .select(["id", "batchId", "date", "start", "status"])
    .where((eb) => eb.between("date", before.from, after.to))
    .orderBy("start")
    .execute();
  const existing = await findPlans(ctx, after);
  const planned = new Set(existing.map(({ sessionId }) => sessionId));
  const copies = existing.length
    ? await db
        .selectFrom("plans")
        .select("copiedFromId")
        .where(
          "id",
          "in",
          existing.map(({ id }) => id),
        )
        .execute()
    : [];
  const copied = new Set(copies.map(({ copiedFromId }) => copiedFromId));

  function sessionAWeekLater({ sessionId, session, date }: Plan): string | undefined {
    const on = (day: string): typeof sessions =>
      sessions.filter((each) => each.date === day && each.batchId === session?.batchId);
    const source = on(date).find(({ id }) => id === sessionId);
    const running = (day: string): typeof sessions =>
      on(day).filter((each) => each === source || each.status !== "cancelled");
    return source && counterpartOf(source, running(date), running(addDays(date, 7)))?.id;
  }

  const outcome: Outcome = { copied: 0, alreadyPlanned: 0, noSession: 0 };
  for (const plan of sources) {
    const sessionId = plan.sessionId ? sessionAWeekLater(plan) : null;
    if (copied.has(plan.id) || (sessionId && planned.has(sessionId))) outcome.alreadyPlanned += 1;
    else if (sessionId === undefined) outcome.noSession += 1;
    else {
      const id = randomUUID();
      const place = { sessionId, date: sessionId ? null : addDays(plan.date, 7) };
      const origin = { createdBy: member.uid, copiedFromId: plan.id };
      await db
        .insertInto("plans")
        .values({ ...contentColumns(plan), ...place, ...origin, id })
        .execute();
      await assign(ctx, id, plan.assignees);
      outcome.copied += 1;
    }
  }
  return outcome;
}

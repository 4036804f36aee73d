import type { Dashboard } from "@shared/contract/dashboard";
import { addDays, mondayOf } from "@shared/rules/calendar";
import { summarise } from "./attendance/counts";
import type { Context } from "./context";
import { countGoalsOnTrack } from "./goals/board";
import { overduePaise } from "./fees/invoices";
import { countOpenTickets } from "./maintenance/tickets";
import { inBatch } from "./swimmers";

const TRAINING_WEEKS = 6;

function activeSwimmers(ctx: Context, batchId?: string) {
  const active = ctx.db.selectFrom("swimmers").where("active", "=", true);
  return batchId ? active.where(inBatch(ctx, batchId)) : active;
}

async function countActiveSwimmers(ctx: Context, batchId?: string): Promise<number> {
  const { count } = await activeSwimmers(ctx, batchId)
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

async function recentTraining(ctx: Context, batchId?: string): Promise<Dashboard["training"]> {
  const first = addDays(mondayOf(ctx.today), -7 * (TRAINING_WEEKS - 1));
  let swims = ctx.db
    .selectFrom("activities")
    .select((eb) => ["date" as const, eb.fn.sum<number>("distanceM").as("metres")])
    .where("kind", "=", "swim")
    .where("date", ">=", first)
    .groupBy("date");
  if (batchId)
    swims = swims.where("swimmerId", "in", activeSwimmers(ctx, batchId).select("swimmers.id"));
  const days = await swims.execute();
  return Array.from({ length: TRAINING_WEEKS }, (_, n) => {
    const week = addDays(first, 7 * n);
    const metres = days
      .filter(({ date }) => mondayOf(date) === week)
      .reduce((sum, day) => sum + day.metres, 0);
    return { week, distanceM: Math.round(metres) };
  });
}

export async function loadDashboard(ctx: Context, batchId?: string): Promise<Dashboard> {
  return {
    activeSwimmers: await countActiveSwimmers(ctx, batchId),

    attendanceTodayPct:
      (await summarise(ctx, { from: ctx.today, to: ctx.today, batchId })).pct ?? 0,

    feesOverduePaise: await overduePaise(ctx, batchId),

    goalsOnTrack: await countGoalsOnTrack(ctx, batchId),

    openTickets: await countOpenTickets(ctx, batchId),

    training: await recentTraining(ctx, batchId),
  };
}

import type { Dashboard } from "@shared/contract/dashboard";
import { addDays, mondayOf, type Day } from "@shared/rules/calendar";
import { preparedByBatch } from "../db/prepared";
import { summarise } from "./attendance/counts";
import type { BatchToday, Context } from "./context";
import { countGoalsOnTrack } from "./goals/board";
import { sumOverduePaise } from "./fees/invoices";
import { countOpenTickets } from "./maintenance/tickets";
import { activeSwimmersOf } from "./results/audience";

const TRAINING_WEEKS = 6;

const countActiveSwimmers = preparedByBatch((db, { today, batchId }: BatchToday) =>
  activeSwimmersOf({ db, today }, batchId)
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as("total")),
);

const metresByDay = preparedByBatch(
  (db, { today, batchId, first }: BatchToday & { first: Day }) => {
    const swims = db
      .selectFrom("activities")
      .select((eb) => ["date" as const, eb.fn.sum<number>("distanceM").as("metres")])
      .where("kind", "=", "swim")
      .where("date", ">=", first)
      .groupBy("date");
    return batchId
      ? swims.where("swimmerId", "in", activeSwimmersOf({ db, today }, batchId))
      : swims;
  },
);

async function recentTraining(ctx: Context, scope: BatchToday): Promise<Dashboard["training"]> {
  const first = addDays(mondayOf(ctx.today), -7 * (TRAINING_WEEKS - 1));
  const days = await metresByDay(ctx, { ...scope, first });
  return Array.from({ length: TRAINING_WEEKS }, (_, n) => {
    const week = addDays(first, 7 * n);
    const nextWeek = addDays(week, 7);
    const metres = days
      .filter(({ date }) => week <= date && date < nextWeek)
      .reduce((sum, day) => sum + day.metres, 0);
    return { week, distanceM: Math.round(metres) };
  });
}

const totalOf = ([row]: { total: number | null }[]): number => row?.total ?? 0;

export async function loadDashboard(ctx: Context, batchId?: string): Promise<Dashboard> {
  const { today } = ctx;
  const scope = { today, batchId };
  return {
    activeSwimmers: totalOf(await countActiveSwimmers(ctx, scope)),
    attendanceTodayPct: (await summarise(ctx, { from: today, to: today, batchId })).pct ?? 0,
    feesOverduePaise: totalOf(await sumOverduePaise(ctx, scope)),
    goalsOnTrack: totalOf(await countGoalsOnTrack(ctx, scope)),
    openTickets: totalOf(await countOpenTickets(ctx, scope)),
    training: await recentTraining(ctx, scope),
  };
}

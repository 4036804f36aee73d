import { isAchievedForGood } from "@shared/rules/goalStanding";
import { formatFigure } from "@shared/rules/goalTerms";
import { formatEvent } from "@shared/rules/swimTimes";
import type { Context } from "../context";
import type { GoalRow } from "../../db/schema/goals";
import { notifierFor } from "../notifier";

function wording({ metric, event, current, target }: GoalRow, name: string): string {
  const figure = formatFigure(metric, current);
  const deed = {
    eventTime: `swam ${formatEvent(event ?? "")} in ${figure}`,
    weeklyDistance: `swam ${figure} in a week`,
    attendancePct: `attended ${figure} of sessions`,
    weight: `reached ${figure}`,
  }[metric];
  return `${name} ${deed}. The target was ${formatFigure(metric, target)}.`;
}

/** Half an import can meet an attendance goal that the whole misses. The job tells those later. */
async function withWholeRecords({ db }: Context, rows: GoalRow[]): Promise<GoalRow[]> {
  if (!rows.some(({ metric }) => metric === "attendancePct")) return rows;
  const unfinished = await db
    .selectFrom("imports")
    .select(["firstDay", "lastDay"])
    .where("status", "!=", "saved")
    .execute();
  const isWaiting = ({ startsOn, deadline }: GoalRow): boolean =>
    unfinished.some(
      ({ firstDay, lastDay }) => (firstDay ?? "") <= deadline && startsOn <= (lastDay ?? ""),
    );
  return rows.filter((row) => row.metric !== "attendancePct" || !isWaiting(row));
}

/** Tells the swimmer's logins, the goal's author and the batch's coach, once for each target. */
export async function announceGoals(ctx: Context, rows: readonly GoalRow[]): Promise<void> {
  const { db } = ctx;
  const due = await withWholeRecords(
    ctx,
    rows.filter((row) => isAchievedForGood(row, ctx.today) && row.announcedTarget !== row.target),
  );
  if (due.length === 0) return;
  const swimmerIds = due.map(({ swimmerId }) => swimmerId);
  const swimmers = await db
    .selectFrom("swimmers")
    .innerJoin("batches", "batches.id", "swimmers.batchId")
    .select(["swimmers.id", "swimmers.name", "batches.coachUid"])
    .where("swimmers.id", "in", swimmerIds)
    .execute();
  const byId = new Map(swimmers.map((swimmer) => [swimmer.id, swimmer]));

  const notifier = notifierFor(ctx);
  for (const row of due) {
    const { name = "", coachUid = row.createdBy } = byId.get(row.swimmerId) ?? {};
    const users = new Set([row.swimmerId, coachUid, ...(row.selfRecorded ? [] : [row.createdBy])]);
    const about = { topic: "goal", topicId: row.id } as const;
    await notifier.schedule([...users], "Goal achieved", wording(row, name), ctx.now, about);
  }
  await db
    .updateTable("goals")
    .set(({ ref }) => ({ announcedTarget: ref("target") }))
    .where(
      "id",
      "in",
      due.map(({ id }) => id),
    )
    .execute();
}

/** A recurring job: an attendance goal becomes final when its deadline passes, with no write. */
export async function announceEndedGoals(ctx: Context): Promise<void> {
  const ended = await ctx.db
    .selectFrom("goals")
    .selectAll()
    .where("metric", "=", "attendancePct")
    .where("deadline", "<", ctx.today)
    .where("achievedOn", "is not", null)
    .where((eb) => eb("announcedTarget", "is", null).or("announcedTarget", "!=", eb.ref("target")))
    .execute();
  await announceGoals(ctx, ended);
}

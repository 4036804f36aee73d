import type { QueryOf } from "@shared/contract/endpoint";
import type { GoalBoard, goalsApi } from "@shared/contract/goals";
import { addDays } from "@shared/rules/calendar";
import { boardGrouper } from "@shared/rules/goalStanding";
import type { BatchToday, Context } from "../context";
import { preparedByBatch } from "../../db/prepared";
import { among } from "../../db/queries";
import { invalid } from "../../errors";
import { ofActiveSwimmer } from "../results/audience";
import { presentGoals } from "./rows";

const ENDED_GOALS_STAY_DAYS = 30;

/** The dashboard's figure. `onTrackUntil` never lies past the deadline, so one comparison does. */
export const countGoalsOnTrack = preparedByBatch((db, { today, batchId }: BatchToday) =>
  db
    .selectFrom("goals")
    .select(({ fn }) => fn.countAll<number>().as("total"))
    .where("onTrackUntil", ">=", today)
    .where(ofActiveSwimmer({ db, today }, batchId)),
);

export async function readBoard(
  ctx: Context,
  { batchId, group, cursor = "0", limit }: QueryOf<typeof goalsApi.board>,
): Promise<GoalBoard> {
  const { db, today } = ctx;
  if (!/^\d{1,9}$/.test(cursor)) throw invalid("Start again from the first page.", "cursor");
  const facts = await db
    .selectFrom("goals")
    .select(["id", "metric", "startsOn", "deadline", "achievedOn", "lastResultOn", "onTrackUntil"])
    .where(ofActiveSwimmer(ctx, batchId))
    .where("deadline", ">=", addDays(today, -ENDED_GOALS_STAY_DAYS))
    .orderBy("deadline")
    .orderBy("id")
    .execute();

  const groupsOf = boardGrouper(today);
  const counts = { achieved: 0, onTrack: 0, behind: 0, dueSoon: 0, quiet: 0, missed: 0 };
  for (const goal of facts) for (const one of groupsOf(goal)) counts[one] += 1;
  const open = facts.filter(({ deadline }) => deadline >= today);
  const ended = facts.filter(({ deadline }) => deadline < today).reverse();
  const listed = [...open, ...ended].filter((goal) => !group || groupsOf(goal).includes(group));

  const end = Number(cursor) + limit;
  const ids = listed.slice(Number(cursor), end).map(({ id }) => id);
  const rows = await db
    .selectFrom("goals")
    .selectAll()
    .where(among(db, "id", ids))
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return {
    items: await presentGoals(
      ctx,
      ids.flatMap((id) => byId.get(id) ?? []),
    ),
    next: end < listed.length ? String(end) : null,
    counts,
    open: open.length,
    goalsOnTrack: open.filter(({ onTrackUntil }) => (onTrackUntil ?? "") >= today).length,
  };
}

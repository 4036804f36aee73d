import type { QueryOf } from "@shared/contract/endpoint";
import type { Page } from "@shared/contract/fields";
import type { Goal, GoalPage, goalsApi } from "@shared/contract/goals";
import { goalPoints, nearMisses, nearMissRange } from "@shared/rules/goals";
import type { MemberContext } from "../context";
import type { GoalRow } from "../../db/schema/goals";
import { paginate } from "../../db/paginate";
import { inAudience, onlyOne } from "../results/audience";
import { loadRecords } from "./records";
import { presentGoals } from "./rows";

export async function listGoals(
  ctx: MemberContext,
  query: QueryOf<typeof goalsApi.list>,
): Promise<Page<Goal>> {
  const goals = ctx.db.selectFrom("goals").selectAll().where(inAudience(ctx, query));
  const { items, next } = await paginate(
    goals,
    query,
    { by: ["deadline", "id"], direction: "desc" },
    (row) => row,
  );
  return { items: await presentGoals(ctx, items), next };
}

export async function readGoalPage(ctx: MemberContext, row: GoalRow): Promise<GoalPage> {
  const goal = onlyOne(await presentGoals(ctx, [row]));
  const loaded = await loadRecords(ctx, goal.metric, [goal.swimmerId], nearMissRange(goal));
  const records = loaded.get(goal.swimmerId) ?? {};
  return { ...goal, points: goalPoints(goal, records), nearMisses: nearMisses(goal, records) };
}

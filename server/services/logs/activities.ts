import { randomUUID } from "node:crypto";
import {
  type activitiesApi,
  type Activity,
  type ActivityWeek,
  type NewActivity,
  newActivity,
} from "@shared/contract/activities";
import type { QueryOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import { recentMondays } from "@shared/rules/activity";
import { mondayOf } from "@shared/rules/calendar";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import { conflict } from "../../errors";
import { type Context, type MemberContext, swimmerInView } from "../context";
import { recomputeGoals } from "../goals/recompute";
import { edited, requirePast } from "./checks";

export const presentActivity = ({ academyId: _, ...activity }: Row<"activities">): Activity =>
  activity;

export function listActivities(
  ctx: MemberContext,
  query: QueryOf<typeof activitiesApi.list>,
): Promise<Page<Activity>> {
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  let found = ctx.db.selectFrom("activities").selectAll();
  if (swimmerId) found = found.where("swimmerId", "=", swimmerId);
  if (query.from) found = found.where("date", ">=", query.from);
  if (query.to) found = found.where("date", "<=", query.to);
  return paginate(found, query, { by: ["date", "id"], direction: "desc" }, presentActivity);
}

export async function recentWeeks(ctx: Context, swimmerId: string): Promise<ActivityWeek[]> {
  const mondays = recentMondays(ctx.today);
  const weeks = mondays.map((monday) => ({ monday, distanceM: 0, durationS: 0, sessions: 0 }));
  const rows = await ctx.db
    .selectFrom("activities")
    .select(["date", "kind", "distanceM", "durationS"])
    .where("swimmerId", "=", swimmerId)
    .where("date", ">=", mondays[0] ?? ctx.today)
    .execute();
  for (const { date, kind, distanceM, durationS } of rows) {
    const week = weeks[mondays.indexOf(mondayOf(date))];
    if (!week) continue;
    week.sessions += 1;
    week.durationS += durationS;
    if (kind === "swim") week.distanceM += distanceM;
  }
  return weeks;
}

export async function logActivity(ctx: Context, body: NewActivity): Promise<Activity> {
  requirePast(ctx, body.date);
  const row = {
    ...body,
    id: body.id ?? randomUUID(),
    strokes: body.strokes ?? null,
    source: "manual" as const,
  };
  await ctx.db
    .insertInto("activities")
    .values({ ...row, laps: "[]" })
    .execute();
  await recomputeGoals(ctx, "weeklyDistance", [row.swimmerId]);
  return { ...row, laps: [] };
}

export async function updateActivity(
  ctx: Context,
  row: Row<"activities">,
  changes: Partial<NewActivity>,
): Promise<Activity> {
  if (row.source === "watch") {
    throw conflict("A watch swim can't be edited. Delete it, then import or type it again.");
  }
  const after = edited(newActivity, row, changes);
  requirePast(ctx, after.date);
  await ctx.db.updateTable("activities").set(after).where("id", "=", row.id).execute();
  await recomputeGoals(ctx, "weeklyDistance", [row.swimmerId]);
  return presentActivity({ ...row, ...after });
}

export async function deleteActivity(ctx: Context, row: Row<"activities">): Promise<Done> {
  await ctx.db.deleteFrom("activities").where("id", "=", row.id).execute();
  await recomputeGoals(ctx, "weeklyDistance", [row.swimmerId]);
  return DONE;
}

import type { GoalMetric } from "@shared/contract/goals";
import { type DayRange, monthOf } from "@shared/rules/calendar";
import type { GoalRecords } from "@shared/rules/goals";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";

function bySwimmer<Row extends { swimmerId: string }>(
  rows: readonly Row[],
  asRecords: (own: Row[]) => GoalRecords,
): Map<string, GoalRecords> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.swimmerId);
    if (group) group.push(row);
    else groups.set(row.swimmerId, [row]);
  }
  return new Map([...groups].map(([swimmerId, own]) => [swimmerId, asRecords(own)]));
}

/** The records behind one metric, for many swimmers in one query. */
export async function loadRecords(
  { db }: Context,
  metric: GoalMetric,
  swimmerIds: readonly string[],
  { from, to }: DayRange,
): Promise<Map<string, GoalRecords>> {
  if (swimmerIds.length === 0) return new Map();
  const ids = [...new Set(swimmerIds)];
  switch (metric) {
    case "eventTime": {
      const rows = await db
        .selectFrom("results")
        .select([
          "id",
          "swimmerId",
          "date",
          "event",
          "course",
          "timeMs",
          "disqualified",
          "confirmed",
          "meet",
        ])
        .where("swimmerId", "in", ids)
        .where("date", ">=", from)
        .where("date", "<=", to)
        .execute();
      return bySwimmer(rows, (swims) => ({ swims }));
    }
    case "weeklyDistance": {
      const rows = await db
        .selectFrom("activities")
        .select(["swimmerId", "date", "distanceM"])
        .where("swimmerId", "in", ids)
        .where("kind", "=", "swim")
        .where("date", ">=", from)
        .where("date", "<=", to)
        .execute();
      return bySwimmer(rows, (distances) => ({ distances }));
    }
    case "attendancePct": {
      const rows = await db
        .selectFrom("enrolments")
        .innerJoin("sessions", "sessions.batchId", "enrolments.batchId")
        .leftJoin("attendance", (join) =>
          join
            .onRef("attendance.sessionId", "=", "sessions.id")
            .onRef("attendance.swimmerId", "=", "enrolments.swimmerId"),
        )
        .select(["enrolments.swimmerId", "sessions.date", "attendance.status"])
        .where("enrolments.swimmerId", "in", ids)
        .where("sessions.status", "=", "held")
        .where("sessions.date", ">=", from)
        .where("sessions.date", "<=", to)
        .where((eb) => enrolledOn(eb.ref("sessions.date")))
        .execute();
      return bySwimmer(rows, (own) => ({
        sessions: own.map(({ date, status }) => ({
          date,
          attended: status === "present" || status === "late",
        })),
      }));
    }
    case "weight": {
      const rows = await db
        .selectFrom("healthMetrics")
        .select(["swimmerId", "month", "weightKg"])
        .where("swimmerId", "in", ids)
        .where("month", ">=", monthOf(from))
        .where("month", "<=", monthOf(to))
        .execute();
      return bySwimmer(rows, (weights) => ({ weights }));
    }
  }
}

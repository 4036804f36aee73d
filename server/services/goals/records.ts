import { sql } from "kysely";
import type { GoalMetric } from "@shared/contract/goals";
import { type DayRange, monthOf } from "@shared/rules/calendar";
import type { GoalRecords } from "@shared/rules/goals";
import { prepared } from "../../db/prepared";
import { among } from "../../db/queries";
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

const CAME = sql`case when attendance.status <> 'absent' then 'y' else 'n' end`;

// Every register runs this, and one text a spell is far quicker to read than one row a session.
const heldInSpells = prepared((db, { ids, from, to }: DayRange & { ids: string[] }) =>
  db
    .selectFrom("enrolments")
    .select((eb) => [
      "swimmerId" as const,
      eb
        .selectFrom("sessions")
        .leftJoin("attendance", (join) =>
          join
            .onRef("attendance.sessionId", "=", "sessions.id")
            .onRef("attendance.swimmerId", "=", "enrolments.swimmerId"),
        )
        .select(sql<string>`string_agg(${CAME} || sessions.date, ',')`.as("held"))
        .whereRef("sessions.batchId", "=", "enrolments.batchId")
        .where("sessions.status", "=", "held")
        .where("sessions.date", ">=", from)
        .where("sessions.date", "<=", to)
        .where(enrolledOn(sql.ref("sessions.date")))
        .as("held"),
    ])
    .where(among(db, "swimmerId", ids)),
);

/** The records behind one metric, for many swimmers in one query. */
export async function loadRecords(
  ctx: Context,
  metric: GoalMetric,
  swimmerIds: readonly string[],
  { from, to }: DayRange,
): Promise<Map<string, GoalRecords>> {
  if (swimmerIds.length === 0) return new Map();
  const { db } = ctx;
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
        .where(among(db, "swimmerId", ids))
        .where("date", ">=", from)
        .where("date", "<=", to)
        .execute();
      return bySwimmer(rows, (swims) => ({ swims }));
    }
    case "weeklyDistance": {
      const rows = await db
        .selectFrom("activities")
        .select(["swimmerId", "date", "distanceM"])
        .where(among(db, "swimmerId", ids))
        .where("kind", "=", "swim")
        .where("date", ">=", from)
        .where("date", "<=", to)
        .execute();
      return bySwimmer(rows, (distances) => ({ distances }));
    }
    case "attendancePct": {
      const spells = await heldInSpells(ctx, { ids, from, to });
      return bySwimmer(spells, (own) => ({
        sessions: own
          .flatMap(({ held }) => held?.split(",") ?? [])
          .map((session) => ({ date: session.slice(1), attended: session[0] === "y" })),
      }));
    }
    case "weight": {
      const rows = await db
        .selectFrom("healthMetrics")
        .select(["swimmerId", "month", "weightKg"])
        .where(among(db, "swimmerId", ids))
        .where("month", ">=", monthOf(from))
        .where("month", "<=", monthOf(to))
        .execute();
      return bySwimmer(rows, (weights) => ({ weights }));
    }
  }
}

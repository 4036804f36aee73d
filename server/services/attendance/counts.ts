import type { SelectQueryBuilder } from "kysely";
import type { CalendarEntry, Summary } from "@shared/contract/attendance";
import { countsOf, type Tally } from "@shared/rules/attendance";
import type { Day, DayRange } from "@shared/rules/calendar";
import { preparedByBatch } from "../../db/prepared";
import type { AcademyTables } from "../../db/schema";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";
import { headcountsIn } from "./rosters";
import { IS_GUEST } from "./guests";

export type Scope = DayRange & { batchId?: string };
type SessionTally = Tally & { batchId: string; date: Day; extra: number };

export function heldSessions(
  { db }: Pick<Context, "db">,
  { from, to, batchId }: Scope,
): SelectQueryBuilder<AcademyTables, "sessions", object> {
  const held = db
    .selectFrom("sessions")
    .where("sessions.date", ">=", from)
    .where("sessions.date", "<=", to)
    .where("sessions.status", "=", "held");
  return batchId ? held.where("sessions.batchId", "=", batchId) : held;
}

const turnoutsIn = preparedByBatch((db, scope: Scope) =>
  heldSessions({ db }, scope)
    .leftJoin("turnouts", "turnouts.sessionId", "sessions.id")
    .select(["batchId", "date", "present", "late", "extra"]),
);

/** One tally for each held session. It reads stored totals, and no marks. */
export async function sessionTallies(ctx: Context, scope: Scope): Promise<SessionTally[]> {
  const sessions = await turnoutsIn(ctx, scope);
  if (sessions.length === 0) return [];
  const headcountOf = await headcountsIn(ctx, scope);
  return sessions.map((session) => ({
    batchId: session.batchId,
    date: session.date,
    held: headcountOf(session),
    present: session.present ?? 0,
    late: session.late ?? 0,
    extra: session.extra ?? 0,
  }));
}

export const summaryOf = (tallies: (Tally & { extra: number })[]): Summary => ({
  ...countsOf(tallies),
  extra: tallies.reduce((sum, { extra }) => sum + extra, 0),
});

/** The held sessions that a swimmer was enrolled for or came to as a guest, newest first. */
export async function swimmerSessions(
  ctx: Context,
  swimmerId: string,
  scope: Scope,
): Promise<CalendarEntry[]> {
  const { db } = ctx;
  const marked = heldSessions(ctx, scope)
    .innerJoin("batches", "batches.id", "sessions.batchId")
    .leftJoin("attendance", (join) =>
      join
        .onRef("attendance.sessionId", "=", "sessions.id")
        .on("attendance.swimmerId", "=", swimmerId),
    )
    .select([
      "sessions.id",
      "batches.name as batchName",
      "date",
      "sessions.start",
      "attendance.status",
      "guest",
    ]);
  const spells = db.selectFrom("enrolments").where("enrolments.swimmerId", "=", swimmerId);
  const own = await marked
    .where("sessions.batchId", "in", spells.select("enrolments.batchId"))
    .where((eb) =>
      eb.exists(
        spells
          .select("enrolments.id")
          .where("enrolments.batchId", "=", eb.ref("sessions.batchId"))
          .where(enrolledOn(eb.ref("sessions.date"))),
      ),
    )
    .execute();
  const visits = db
    .selectFrom("attendance")
    .select("sessionId")
    .where("swimmerId", "=", swimmerId)
    .where(IS_GUEST)
    .where("status", "!=", "absent");
  const extra = await marked.where("sessions.id", "in", visits).execute();
  return [...own, ...extra]
    .map((entry) => ({ ...entry, guest: !!entry.guest }))
    .sort((a, b) => (b.date + b.start).localeCompare(a.date + a.start));
}

export const tallyOf = ({
  status,
  guest,
}: Pick<CalendarEntry, "status" | "guest">): Tally & { extra: number } => ({
  held: Number(!guest),
  present: Number(!guest && status === "present"),
  late: Number(!guest && status === "late"),
  extra: Number(guest),
});

export async function summarise(ctx: Context, scope: Scope, swimmerId?: string): Promise<Summary> {
  return summaryOf(
    swimmerId
      ? (await swimmerSessions(ctx, swimmerId, scope)).map(tallyOf)
      : await sessionTallies(ctx, scope),
  );
}

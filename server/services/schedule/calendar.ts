import type { QueryOf } from "@shared/contract/endpoint";
import type { Page } from "@shared/contract/fields";
import type { Session, sessionsApi } from "@shared/contract/sessions";
import { paginate } from "../../db/paginate";
import { denied, invalid } from "../../errors";
import { type MemberContext, swimmerInView } from "../context";
import { enrolledOn } from "../enrolments";

const DROPPED_REASON = "The timetable changed.";

/** With a swimmer, only the sessions whose roster they are on. */
function selectSessions({ db }: MemberContext, swimmerId?: string) {
  const sessions = db
    .selectFrom("sessions")
    .innerJoin("batches", "batches.id", "sessions.batchId")
    .innerJoin("members", (join) =>
      join.on((eb) =>
        eb("members.id", "=", eb.fn.coalesce("sessions.substituteUid", "sessions.coachUid")),
      ),
    )
    .leftJoin("turnouts", "turnouts.sessionId", "sessions.id")
    .leftJoin("closures", "closures.id", "sessions.closureId")
    .select((eb) => [
      "sessions.id",
      "sessions.batchId",
      "batches.name as batchName",
      "date",
      "start",
      "end",
      "sessions.status",
      "members.id as coachUid",
      "members.name as coachName",
      "substituteUid",
      "note",
      "cancelledBy",
      eb.fn.coalesce("closures.reason", "cancelReason").as("cancelReason"),
      "slotDate",
      eb
        .selectFrom("enrolments")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("enrolments.batchId", "=", "sessions.batchId")
        .where(enrolledOn(eb.ref("sessions.date")))
        .as("headcount"),
      eb.fn.coalesce(eb("present", "+", eb.ref("late")), eb.lit(0)).as("attended"),
      eb
        .selectFrom("plans")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("plans.sessionId", "=", "sessions.id")
        .as("plans"),
    ]);
  if (!swimmerId) return sessions;
  return sessions.where((eb) =>
    eb.exists(
      eb
        .selectFrom("enrolments")
        .select("enrolments.id")
        .where("enrolments.swimmerId", "=", swimmerId)
        .whereRef("enrolments.batchId", "=", "sessions.batchId")
        .where(enrolledOn(eb.ref("sessions.date"))),
    ),
  );
}

type Selected = Awaited<ReturnType<ReturnType<typeof selectSessions>["execute"]>>[number];

const presenterFor =
  ({ member }: MemberContext) =>
  ({ slotDate, plans, ...row }: Selected): Session => ({
    ...row,
    extra: slotDate === null,
    hasPlan: !!plans,
    cancelReason: row.cancelledBy === "edit" ? DROPPED_REASON : row.cancelReason,
    ...(member.swimmerId && { headcount: null, attended: null }),
  });

export function listSessions(
  ctx: MemberContext,
  query: QueryOf<typeof sessionsApi.list>,
): Promise<Page<Session>> {
  const { from, to, batchId } = query;
  if (from && to && to < from) throw invalid("The last day can't be before the first.", "to");
  let sessions = selectSessions(ctx, swimmerInView(ctx, query.swimmerId));
  if (from) sessions = sessions.where("date", ">=", from);
  if (to) sessions = sessions.where("date", "<=", to);
  if (batchId) sessions = sessions.where("sessions.batchId", "=", batchId);
  return paginate(sessions, query, { by: ["date", "start", "sessions.id"] }, presenterFor(ctx));
}

export async function loadSession(ctx: MemberContext, id: string): Promise<Session> {
  const row = await selectSessions(ctx, swimmerInView(ctx))
    .where("sessions.id", "=", id)
    .executeTakeFirstOrThrow(denied);
  return presenterFor(ctx)(row);
}

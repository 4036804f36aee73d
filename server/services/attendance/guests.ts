import { sql, type Expression } from "kysely";
import { among } from "../../db/queries";
import type { AcademyDb } from "../../db/schema";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";
import { recountSessions } from "./turnouts";

/** Written as the index of guests is, or the index would not be used. */
export const IS_GUEST = sql<boolean>`guest`;

export async function batchesOf({ db }: Context, swimmerId: string): Promise<string[]> {
  const spells = await db
    .selectFrom("enrolments")
    .select("batchId")
    .where("swimmerId", "=", swimmerId)
    .execute();
  return spells.map(({ batchId }) => batchId);
}

/**
 * Finds a swimmer's rows of `attendance`: those in their batches, and their visits to others.
 * An index by swimmer would make each register write a page of it for every swimmer.
 */
export function marksOf(db: AcademyDb, swimmerId: string, batchIds: string[]): Expression<boolean> {
  const sessions = db
    .selectFrom("sessions")
    .select("sessions.id")
    .where(among(db, "sessions.batchId", batchIds))
    .unionAll(
      db
        .selectFrom("attendance")
        .select("sessionId as id")
        .where("swimmerId", "=", swimmerId)
        .where(IS_GUEST),
    );
  return sql`attendance."swimmerId" = ${swimmerId} and attendance."sessionId" in ${sessions}`;
}

/** A backdated joining or transfer turns guests into members of the roster, and the reverse. */
export async function reviewGuests(
  ctx: Context,
  formerBatches: Map<string, string[]>,
): Promise<void> {
  const sessionIds = new Set<string>();
  for (const [swimmerId, batchIds] of formerBatches) {
    const turned = await ctx.db
      .updateTable("attendance")
      .set((eb) => ({ guest: eb.not(eb.ref("guest")) }))
      .where(marksOf(ctx.db, swimmerId, batchIds))
      .where((eb) =>
        eb(
          "guest",
          "=",
          eb
            .exists(
              eb
                .selectFrom("sessions")
                .innerJoin("enrolments", "enrolments.batchId", "sessions.batchId")
                .select("sessions.id")
                .whereRef("sessions.id", "=", "attendance.sessionId")
                .whereRef("enrolments.swimmerId", "=", "attendance.swimmerId")
                .where((inner) => enrolledOn(inner.ref("sessions.date"))),
            )
            .$castTo<boolean>(),
        ),
      )
      .returning("sessionId")
      .execute();
    for (const { sessionId } of turned) sessionIds.add(sessionId);
  }
  await recountSessions(ctx, [...sessionIds]);
}

import { sql } from "kysely";
import type { CalendarEntry } from "@shared/contract/attendance";
import type { Day } from "@shared/rules/calendar";
import type { Context } from "../context";
import { heldSessions, type Scope } from "./counts";
import { rostersIn } from "./rosters";

export type Place = Pick<CalendarEntry, "status" | "guest">;

/** Visits each swimmer's place in each held session, oldest session first. */
export async function eachPlace(
  ctx: Context,
  scope: Scope,
  visit: (swimmerId: string, place: Place, session: { batchId: string; date: Day }) => void,
): Promise<void> {
  const rosterOf = await rostersIn(ctx, scope);
  // One text a session is several times quicker to read than one row a mark.
  const sessions = await heldSessions(ctx, scope)
    .select((eb) => [
      "batchId" as const,
      "date" as const,
      eb
        .selectFrom("attendance")
        .select(
          sql<string>`string_agg(substr(attendance.status, 1, 1) || "swimmerId", ',')`.as("marks"),
        )
        .whereRef("sessionId", "=", "sessions.id")
        .where("attendance.status", "!=", "absent")
        .as("came"),
    ])
    .orderBy("date")
    .orderBy("start")
    .execute();
  for (const session of sessions) {
    const came = new Map<string, "present" | "late">();
    for (const mark of session.came?.split(",") ?? [])
      came.set(mark.slice(1), mark[0] === "l" ? "late" : "present");
    for (const swimmerId of rosterOf(session)) {
      visit(swimmerId, { status: came.get(swimmerId) ?? "absent", guest: false }, session);
      came.delete(swimmerId);
    }
    for (const [swimmerId, status] of came) visit(swimmerId, { status, guest: true }, session);
  }
}

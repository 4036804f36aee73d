import { attended } from "@shared/rules/attendance";
import { inChunks, prepared, type NewRow, type Row } from "../../db/queries";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";

export type MarkedSession = Pick<Row<"sessions">, "id" | "batchId" | "date" | "status"> & {
  heldByMarks: boolean | null;
};

export const findSession = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom("sessions")
    .leftJoin("turnouts", "turnouts.sessionId", "sessions.id")
    .select(["id", "batchId", "date", "status", "heldByMarks"])
    .where("id", "=", id),
);

const countMarks = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom("attendance")
    .select((eb) => ["status" as const, "guest" as const, eb.fn.countAll<number>().as("count")])
    .where("sessionId", "=", id)
    .groupBy(["status", "guest"]),
);

const saveTurnout = prepared((db, row: NewRow<"turnouts">) => {
  const { sessionId, present, late, extra, heldByMarks } = row;
  const totals = { present, late, extra, heldByMarks };
  return db
    .insertInto("turnouts")
    .values({ sessionId, ...totals })
    .onConflict((clash) => clash.columns(["academyId", "sessionId"]).doUpdateSet(totals));
});

const saveStatus = prepared((db, { id, status }: Pick<MarkedSession, "id" | "status">) =>
  db.updateTable("sessions").set({ status }).where("id", "=", id),
);

/** Totals a session's marks in force, and holds or releases it. Tells whether its status changed. */
export async function recount(ctx: Context, session: MarkedSession): Promise<boolean> {
  const { id } = session;
  const groups = await countMarks(ctx, { id });
  const totals = { present: 0, late: 0, extra: 0 };
  for (const { status, guest, count } of groups) {
    if (attended(status)) totals[guest ? "extra" : (status as "present" | "late")] += count;
  }

  const marked = groups.length > 0;
  let { status } = session;
  if (status === "planned" && marked) status = "held";
  if (status === "held" && !marked && session.heldByMarks) status = "planned";
  const heldByMarks =
    status !== "planned" && (session.status === "planned" || !!session.heldByMarks);
  await saveTurnout(ctx, { sessionId: id, ...totals, heldByMarks });
  if (status !== session.status) await saveStatus(ctx, { id, status });
  return status !== session.status;
}

export async function recountSession(ctx: Context, id: string): Promise<void> {
  for (const session of await findSession(ctx, { id })) await recount(ctx, session);
}

/** A backdated joining or transfer turns guests into members of the roster, and the reverse. */
export async function reviewGuests(ctx: Context, swimmerIds: readonly string[]): Promise<void> {
  const sessionIds = new Set<string>();
  for (const some of inChunks(swimmerIds)) {
    const turned = await ctx.db
      .updateTable("attendance")
      .set((eb) => ({ guest: eb.not(eb.ref("guest")) }))
      .where("swimmerId", "in", some)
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
  for (const id of sessionIds) await recountSession(ctx, id);
}

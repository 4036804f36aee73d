import { randomUUID } from "node:crypto";
import type { Closure } from "@shared/contract/closures";
import { addDays, type Day, type DayRange } from "@shared/rules/calendar";
import { horizonOf, reconcile, type Reconciled, type Scheduled } from "@shared/rules/schedule";
import { inChunks, type Row } from "../../db/queries";
import type { Context } from "../context";

export type BatchRow = Omit<Row<"batches">, "academyId">;
export type SessionRow = Omit<Row<"sessions">, "academyId">;

export const newSession = (batchId: string, terms: Scheduled): SessionRow => ({
  ...terms,
  id: randomUUID(),
  batchId,
  substituteUid: null,
  note: "",
  cancelReason: "",
  wasHeld: false,
});

export const CLOSURE_FIELDS = [
  "id",
  "firstDay as from",
  "lastDay as to",
  "reason",
  "batchIds",
] as const;

export const closuresFrom = ({ db }: Context, day: Day): Promise<Closure[]> =>
  db.selectFrom("closures").select(CLOSURE_FIELDS).where("lastDay", ">=", day).execute();

/** What the timetable would do to a batch's stored sessions over some days. */
export async function planSessions(
  ctx: Context,
  batch: BatchRow,
  range: DayRange,
): Promise<Reconciled<SessionRow>> {
  const sessions = await ctx.db
    .selectFrom("sessions")
    .selectAll()
    .where("batchId", "=", batch.id)
    .where((eb) => eb("date", ">=", range.from).or("slotDate", ">=", range.from))
    .orderBy("id")
    .execute();
  const closures = await closuresFrom(ctx, range.from);
  return reconcile<SessionRow>(batch, sessions, closures, range);
}

/** Inserts new sessions, and stores what the timetable decides about existing ones. */
export async function storeSessions({ db }: Context, rows: SessionRow[]): Promise<void> {
  for (const chunk of inChunks(rows)) {
    await db
      .insertInto("sessions")
      .values(chunk)
      .onConflict((clash) =>
        clash.columns(["academyId", "id"]).doUpdateSet(({ ref }) => ({
          start: ref("excluded.start"),
          end: ref("excluded.end"),
          slotStart: ref("excluded.slotStart"),
          coachUid: ref("excluded.coachUid"),
          status: ref("excluded.status"),
          cancelledBy: ref("excluded.cancelledBy"),
          closureId: ref("excluded.closureId"),
        })),
      )
      .execute();
  }
}

export const applyPlan = (
  ctx: Context,
  batchId: string,
  { added, updated }: Reconciled<SessionRow>,
): Promise<void> =>
  storeSessions(ctx, [
    ...added.map((terms) => newSession(batchId, terms)),
    ...updated.map(({ after }) => after),
  ]);

/** Generates the sessions of every day that has come within the horizon since the last run. */
export async function rollSessionsOn(ctx: Context): Promise<void> {
  const to = horizonOf(ctx.today);
  const behind = await ctx.db
    .selectFrom("batches")
    .selectAll()
    .where("generatedThrough", "<", to)
    .execute();
  for (const batch of behind) {
    const from = addDays(batch.generatedThrough, 1);
    await applyPlan(ctx, batch.id, await planSessions(ctx, batch, { from, to }));
    await ctx.db
      .updateTable("batches")
      .set({ generatedThrough: to })
      .where("id", "=", batch.id)
      .execute();
  }
}

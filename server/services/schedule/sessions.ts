import { END_AFTER_START, type Warning } from "@shared/contract/batches";
import type { ExtraSession, Session, SessionEdit } from "@shared/contract/sessions";
import { formatClockTime, formatWeekday } from "@shared/rules/calendar";
import { periodOn, reconcile, standingUnder, type Timing } from "@shared/rules/schedule";
import { conflict, invalid } from "../../errors";
import { recountSessions } from "../attendance/turnouts";
import type { Context, MemberContext } from "../context";
import { rosterIds } from "../enrolments";
import { recomputeGoals } from "../goals/recompute";
import { announce } from "./announce";
import { requireRecent } from "./batches";
import { loadSession } from "./calendar";
import { bookingsFrom, clashesOf } from "./clashes";
import { requireCoach } from "./coaches";
import { type BatchRow, newSession, type SessionRow } from "./generate";

const when = ({ date, start }: Timing): string =>
  `${formatWeekday(date)}, ${formatClockTime(start)}`;

const batchRow = ({ db }: Context, id: string): Promise<BatchRow> =>
  db.selectFrom("batches").selectAll().where("id", "=", id).executeTakeFirstOrThrow();

async function requireFreeStart(
  { db }: Context,
  { id, batchId, date, start }: SessionRow,
): Promise<void> {
  const twin = await db
    .selectFrom("sessions")
    .select("id")
    .where((eb) => eb.and({ batchId, date, start }))
    .where("id", "!=", id)
    .where("status", "!=", "cancelled")
    .executeTakeFirst();
  if (twin) throw conflict("This batch already has a session at that time.");
}

async function requireUnmarked({ db }: Context, sessionId: string): Promise<void> {
  const mark = await db
    .selectFrom("attendance")
    .select("swimmerId")
    .where("sessionId", "=", sessionId)
    .executeTakeFirst();
  if (mark) throw conflict("Swimmers are marked. Clear their marks, or cancel the session.");
}

export async function addExtraSession(ctx: MemberContext, form: ExtraSession): Promise<Session> {
  const { batchId, date, start, end, substituteUid = null, note = "" } = form;
  const batch = await batchRow(ctx, batchId);
  if (batch.archivedOn) throw conflict("Reopen the batch before adding a session to it.");
  requireRecent(ctx, date, "date");
  if (substituteUid) await requireCoach(ctx, substituteUid, "substituteUid");
  const { coachUid } = periodOn(batch.timetable, date);
  const terms = { date, start, end, coachUid, slotDate: null, slotStart: null, pinned: true };
  const made = newSession(batchId, { ...terms, ...standingUnder(undefined) });
  const session = { ...made, id: form.id ?? made.id, substituteUid, note };
  await requireFreeStart(ctx, session);
  await ctx.db.insertInto("sessions").values(session).execute();
  await announce(
    ctx,
    [session.id],
    `${batch.name}: extra session`,
    `${when(session)}. ${note}`.trim(),
  );
  return loadSession(ctx, session.id);
}

export async function previewSession(
  ctx: Context,
  form: ExtraSession,
): Promise<{ warnings: Warning[] }> {
  const batch = await batchRow(ctx, form.batchId);
  const coachUid = form.substituteUid ?? periodOn(batch.timetable, form.date).coachUid;
  const wanted = { ...form, id: form.id ?? "", batchName: batch.name, coachUid };
  return {
    warnings: await clashesOf(
      ctx,
      batch.id,
      [wanted],
      await bookingsFrom(ctx, form.date, form.date),
    ),
  };
}

/** A restored session catches up with edits made meanwhile, and is pinned if its slot has gone. */
async function restored(
  { db }: Context,
  batch: BatchRow,
  cancelled: SessionRow,
): Promise<SessionRow> {
  const session = { ...cancelled, ...standingUnder(undefined), cancelReason: "", wasHeld: false };
  if (cancelled.wasHeld) return { ...session, status: "held" };
  const { id, batchId, slotDate } = session;
  if (!slotDate) return session;
  const siblings = await db
    .selectFrom("sessions")
    .selectAll()
    .where((eb) => eb.and({ batchId, slotDate }))
    .where("id", "!=", id)
    .execute();
  const { updated } = reconcile<SessionRow>(batch, [session, ...siblings], [], {
    from: slotDate,
    to: slotDate,
  });
  const after = updated.find(({ before }) => before.id === id)?.after ?? session;
  return after.status === "cancelled" ? { ...session, pinned: true } : after;
}

function moved(ctx: Context, session: SessionRow, edit: SessionEdit): SessionRow {
  const { date = session.date, start = session.start, end = session.end } = edit;
  if (date === session.date && start === session.start && end === session.end) return session;
  if (session.status !== "planned") throw conflict(`A ${session.status} session can't be moved.`);
  if (end <= start) throw invalid(END_AFTER_START.error, "end");
  requireRecent(ctx, date, "date");
  return { ...session, date, start, end, pinned: true };
}

function withStatus(
  ctx: Context,
  session: SessionRow,
  { status, reason }: SessionEdit,
): SessionRow {
  if (status === "held") {
    if (session.date > ctx.today) throw conflict("A session can't be started before its day.");
    return { ...session, status };
  }
  if (status !== "cancelled") return session;
  return {
    ...session,
    status,
    cancelledBy: "hand",
    closureId: null,
    cancelReason: reason ?? session.cancelReason,
    wasHeld: session.wasHeld || session.status === "held",
  };
}

function newsOf(before: SessionRow, after: SessionRow): [title: string, body: string] | null {
  if (after.status === "cancelled") {
    return before.status === "cancelled"
      ? null
      : ["session cancelled", `${when(before)} is off. ${after.cancelReason}`.trim()];
  }
  if (before.status === "cancelled") return ["session back on", `${when(after)} goes ahead.`];
  if (when(before) !== when(after))
    return ["session moved", `${when(before)} is now ${when(after)}.`];
  return before.end === after.end
    ? null
    : ["session changed", `${when(after)} now ends at ${formatClockTime(after.end)}.`];
}

export async function updateSession(
  ctx: MemberContext,
  before: SessionRow,
  edit: SessionEdit,
): Promise<Session> {
  const { status, substituteUid = before.substituteUid, note = before.note } = edit;
  if (status === "planned" && before.status === "held") await requireUnmarked(ctx, before.id);
  if (edit.substituteUid) await requireCoach(ctx, edit.substituteUid, "substituteUid");
  const batch = await batchRow(ctx, before.batchId);
  const restoring = before.status === "cancelled" && !!status && status !== "cancelled";
  const unstarted = status === "planned" ? { ...before, status } : before;
  const standing = restoring ? await restored(ctx, batch, before) : unstarted;
  const after = { ...withStatus(ctx, moved(ctx, standing, edit), edit), substituteUid, note };
  if (after.status !== "cancelled") await requireFreeStart(ctx, after);

  const news = newsOf(before, after);
  const tell = async (): Promise<void> => {
    if (news) await announce(ctx, [before.id], `${batch.name}: ${news[0]}`, news[1]);
  };
  // A session moved to a later day concerns that day's roster; any other change, the roster it had.
  const movesLater = after.date > before.date;
  if (!movesLater) await tell();
  const { id, ...columns } = after;
  await ctx.db.updateTable("sessions").set(columns).where("id", "=", id).execute();
  if (movesLater) await tell();
  if (status === "held") {
    // Started by hand, it stays held even if every mark is cleared.
    await ctx.db
      .updateTable("turnouts")
      .set({ heldByMarks: false })
      .where("sessionId", "=", id)
      .execute();
  }
  // Its marks may have gone while it was cancelled, with an import that was undone.
  if (restoring) await recountSessions(ctx, [id]);

  if ((before.status === "held") !== (after.status === "held")) {
    const roster = await rosterIds(ctx, after.batchId, after.date);
    await recomputeGoals(ctx, "attendancePct", roster, after.date);
  }
  return loadSession(ctx, id);
}

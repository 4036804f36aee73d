import { randomUUID } from "node:crypto";
import type { MarksAnswer, NewMark } from "@shared/contract/attendance";
import { attended, markInForce, oldestFirst } from "@shared/rules/attendance";
import { formatWeekday, toIso } from "@shared/rules/calendar";
import { timeOrdered } from "@shared/rules/ids";
import { preparedRows } from "../../db/prepared";
import type { Row } from "../../db/queries";
import { conflict, denied } from "../../errors";
import type { MemberContext } from "../context";
import { notifierFor } from "../notifier";
import { PUNCH_ID, type StoredMark } from "./history";
import { settleAttendance } from "./settle";
import { findSessions, type MarkedSession } from "./turnouts";

type MarkRow = Omit<Row<"marks">, "academyId">;
interface Loss {
  own: StoredMark;
  stands: StoredMark;
}

const NAMED_IN_NOTICE = 5;

const addNewMarks = preparedRows(
  [
    "id",
    "sessionId",
    "swimmerId",
    "status",
    "method",
    "fill",
    "undoes",
    "markedAt",
    "stampedAt",
    "markedBy",
  ],
  (db, rows: MarkRow[]) =>
    db
      .insertInto("marks")
      .values(rows)
      .onConflict((clash) => clash.doNothing())
      .returning("id"),
);

function toRow({ member, now }: MemberContext, mark: NewMark): MarkRow {
  const { sessionId, swimmerId, status, method, fill = false, undoes = null } = mark;
  const stampedAt = Math.max(0, Date.parse(mark.markedAt));
  return {
    id: mark.id ?? timeOrdered(randomUUID(), now),
    sessionId,
    swimmerId,
    status,
    method,
    fill,
    undoes,
    stampedAt,
    markedAt: Math.min(stampedAt, now),
    markedBy: member.uid,
  };
}

function requireOpen({ today }: MemberContext, { status, date }: MarkedSession): void {
  if (status === "cancelled") {
    throw conflict("This session is cancelled. Restore it, then retry.", "session_cancelled");
  }
  if (date > today) throw conflict("This session's day has not come yet.", "session_ahead");
}

/** Whether the caller's last word on a swimmer, sent just now, gave way to someone else's. */
function lossIn(history: StoredMark[], sent: ReadonlySet<string>, uid: string): Loss | null {
  if (history.length === 1) return null;
  const undone = new Set(history.map(({ undoes }) => undoes));
  const live = history.filter(({ id, undoes }) => !undoes && !undone.has(id)).sort(oldestFirst);
  const isOwn = ({ markedBy, id }: StoredMark): boolean => markedBy === uid && id !== PUNCH_ID;
  const own = live.findLast(isOwn);
  const stands = markInForce(live) ?? live.at(-1);
  if (!own || !stands || !sent.has(own.id) || isOwn(stands)) return null;
  const agrees = own.method === "qr" ? attended(stands.status) : stands.status === own.status;
  return agrees ? null : { own, stands };
}

/** Leaves a notification too, since the marks may sync while nobody is looking at the phone. */
async function reportLosses(
  ctx: MemberContext,
  session: MarkedSession,
  losses: Loss[],
): Promise<MarksAnswer["lost"]> {
  if (losses.length === 0) return [];
  const namesOf = async (
    table: "swimmers" | "members",
    ids: string[],
  ): Promise<Map<string, string>> => {
    const rows = await ctx.db
      .selectFrom(table)
      .select(["id", "name"])
      .where("id", "in", ids)
      .execute();
    return new Map(rows.map(({ id, name }) => [id, name]));
  };
  const swimmers = await namesOf(
    "swimmers",
    losses.map(({ own }) => own.swimmerId),
  );
  const members = await namesOf(
    "members",
    losses.map(({ stands }) => stands.markedBy),
  );
  const lost = losses.map(({ stands: { swimmerId, status, method, markedBy } }) => ({
    swimmerId,
    swimmerName: swimmers.get(swimmerId) ?? "",
    status,
    by: method === "biometric" ? "the terminal" : (members.get(markedBy) ?? ""),
  }));
  const lines = lost
    .slice(0, NAMED_IN_NOTICE)
    .map(({ swimmerName, status, by }) => `${swimmerName} stays ${status}, as marked by ${by}.`);
  const what = lost.length === 1 ? "Your mark" : `${lost.length} of your marks`;
  await notifierFor(ctx).schedule(
    ctx.member.uid,
    `${what} for ${formatWeekday(session.date)} gave way`,
    lines.join(" "),
    ctx.now,
    {
      id: `lost ${losses[0]?.own.id}`,
      topic: "attendance",
      topicId: session.id,
    },
  );
  return lost;
}

/** Adds one session's marks to its history, each id once, and settles the swimmers they name. */
export async function saveMarks(ctx: MemberContext, marks: NewMark[]): Promise<MarksAnswer> {
  const { uid } = ctx.member;
  const [session] = await findSessions(ctx, { sessionIds: [marks[0]?.sessionId ?? ""] });
  if (!session) throw denied();
  const rows = marks.map((mark) => toRow(ctx, mark));
  // A repeat of marks that are already saved is acknowledged even after a cancellation.
  if ((await addNewMarks(ctx, rows)).length > 0) requireOpen(ctx, session);

  const swimmerIds = new Set(rows.map(({ swimmerId }) => swimmerId));
  const histories = await settleAttendance(ctx, session, swimmerIds);
  const historyOf = (swimmerId: string): StoredMark[] => histories.get(swimmerId) ?? [];
  for (const { id, swimmerId, undoes } of rows) {
    const makerOf = (wanted: string | null): string | undefined =>
      historyOf(swimmerId).find((mark) => mark.id === wanted)?.markedBy;
    // The id is another record's, or the mark to withdraw is another coach's.
    if (makerOf(id) !== uid || (makerOf(undoes) ?? uid) !== uid) throw denied();
  }

  const sent = new Set(rows.map(({ id }) => id));
  const settled = [...swimmerIds].map(historyOf);
  const items = settled
    .flatMap((history) => markInForce(history) ?? [])
    .map(({ id, swimmerId, status, method, fill, markedAt, markedBy }) => ({
      id,
      sessionId: session.id,
      swimmerId,
      status,
      method,
      fill,
      markedBy,
      markedAt: toIso(markedAt),
    }));
  const losses = settled.flatMap((history) => lossIn(history, sent, uid) ?? []);
  return { items, lost: await reportLosses(ctx, session, losses) };
}

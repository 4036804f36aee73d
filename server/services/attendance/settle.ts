import { attended, markInForce } from "@shared/rules/attendance";
import { earlierDay, laterDay } from "@shared/rules/calendar";
import { groupBy } from "@shared/rules/schedule";
import { prepared, preparedRows } from "../../db/prepared";
import type { Row } from "../../db/queries";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";
import { recomputeGoals } from "../goals/recompute";
import { loadHistories, preparedAt, someSwimmers, type Histories, type Places } from "./history";
import { findSessions, recount, type MarkedSession } from "./turnouts";

type InForceRow = Omit<Row<"attendance">, "academyId">;
export type Pair = Pick<InForceRow, "sessionId" | "swimmerId">;

const DECIDED = ["id", "status", "method", "fill", "markedAt", "markedBy", "guest"] as const;

const inForceAt = preparedAt((db, there) =>
  db
    .selectFrom("attendance")
    .select(["sessionId", "swimmerId", ...DECIDED])
    .where(there),
);
const rosterOn = prepared((db, { batchId, date }: Pick<MarkedSession, "batchId" | "date">) =>
  db
    .selectFrom("enrolments")
    .select("swimmerId")
    .where("batchId", "=", batchId)
    .where(enrolledOn(date)),
);
const saveInForce = preparedRows(["sessionId", "swimmerId", ...DECIDED], (db, rows: InForceRow[]) =>
  db
    .insertInto("attendance")
    .values(rows)
    .onConflict((clash) =>
      clash
        .columns(["academyId", "sessionId", "swimmerId"])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(DECIDED.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    ),
);
const removeInForce = prepared((db, of: { sessionId: string; swimmerIds: string[] }) =>
  db.deleteFrom("attendance").where(someSwimmers(db, of)),
);

interface Unsettled {
  session: MarkedSession;
  roster: string[];
  swimmerIds: Iterable<string>;
}

export interface Settled {
  /** By session. */
  histories: Map<string, Histories>;
  /** The marks in force that were made, altered or removed. */
  changed: number;
}

function rowInForce(
  pair: Pair,
  histories: Histories | undefined,
  roster: Set<string>,
): InForceRow | null {
  const { sessionId, swimmerId } = pair;
  const mark = markInForce(histories?.get(swimmerId) ?? []);
  if (!mark) return null;
  const { id, status, method, fill, markedAt, markedBy } = mark;
  const guest = !roster.has(swimmerId);
  return { sessionId, swimmerId, id, status, method, fill, markedAt, markedBy, guest };
}

/** Turns marks and punches into the marks in force, the sessions' totals and status, and goals. */
async function settle(ctx: Context, registers: Unsettled[], places: Places): Promise<Settled> {
  const histories = await loadHistories(ctx, places);
  const stored = groupBy(await inForceAt(ctx, places), (row) => row.sessionId);
  const saved: InForceRow[] = [];
  // The swimmers whose percentage may have moved.
  const affected = new Set<string>();
  let removed = 0;
  for (const { session, roster, swimmerIds } of registers) {
    const sessionId = session.id;
    const before = new Map(stored.get(sessionId)?.map((row) => [row.swimmerId, row]));
    const enrolled = new Set(roster);
    const unmarked: string[] = [];
    for (const swimmerId of swimmerIds) {
      const row = rowInForce({ sessionId, swimmerId }, histories.get(sessionId), enrolled);
      const old = before.get(swimmerId);
      if (DECIDED.every((column) => row?.[column] === old?.[column])) continue;
      if (attended(row?.status) !== attended(old?.status)) affected.add(swimmerId);
      if (row) saved.push(row);
      else unmarked.push(swimmerId);
    }
    if (unmarked.length > 0) await removeInForce(ctx, { sessionId, swimmerIds: unmarked });
    removed += unmarked.length;
  }
  await saveInForce(ctx, saved);

  const sessions = registers.map(({ session }) => session);
  const turned = await recount(ctx, sessions);
  for (const { session, roster } of registers) {
    if (turned.has(session.id)) for (const swimmerId of roster) affected.add(swimmerId);
  }
  const dates = sessions.map(({ date }) => date);
  const [since, until] = [dates.reduce(earlierDay, ctx.today), dates.reduce(laterDay, "")];
  await recomputeGoals(ctx, "attendancePct", [...affected], since, until);
  return { histories, changed: saved.length + removed };
}

/** Settles some swimmers of one session, and gives their histories. */
export async function settleAttendance(
  ctx: Context,
  session: MarkedSession,
  swimmerIds: ReadonlySet<string>,
): Promise<Histories> {
  const roster = (await rosterOn(ctx, session)).map(({ swimmerId }) => swimmerId);
  const places = { sessionId: session.id, swimmerIds: [...swimmerIds] };
  const { histories } = await settle(ctx, [{ session, roster, swimmerIds }], places);
  return histories.get(session.id) ?? new Map();
}

/** Settles many sessions in one pass, cancelled ones included. */
export async function settleSessions(
  ctx: Context,
  bySession: Map<string, { swimmerId: string }[]>,
  rosterOf: (session: MarkedSession) => string[],
): Promise<Settled> {
  const places = { sessionIds: [...bySession.keys()] };
  const registers = (await findSessions(ctx, places)).map((session) => ({
    session,
    roster: rosterOf(session),
    swimmerIds: bySession.get(session.id)?.map(({ swimmerId }) => swimmerId) ?? [],
  }));
  return settle(ctx, registers, places);
}

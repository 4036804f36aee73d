import { attended, markInForce } from "@shared/rules/attendance";
import { earlierDay } from "@shared/rules/calendar";
import { prepared, preparedRows, type Row } from "../../db/queries";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";
import { recomputeGoals } from "../goals/recompute";
import { atPlaces, loadHistories, type Places, type StoredMark } from "./history";
import { findSession, recount, type MarkedSession } from "./turnouts";

type InForceRow = Omit<Row<"attendance">, "academyId">;
export type Pair = Pick<InForceRow, "sessionId" | "swimmerId">;

const DECIDED = ["id", "status", "method", "fill", "markedAt", "markedBy", "guest"] as const;

const inForceIn = prepared((db, places: Places) =>
  db
    .selectFrom("attendance")
    .select(["swimmerId", ...DECIDED])
    .where(atPlaces(db, places)),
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
const removeInForce = prepared((db, { sessionId, swimmerId }: Pair) =>
  db.deleteFrom("attendance").where("sessionId", "=", sessionId).where("swimmerId", "=", swimmerId),
);

interface Settled {
  histories: Map<string, StoredMark[]>;
  /** The marks in force that were made, altered or removed. */
  changed: number;
  /** The swimmers whose percentage may have moved. */
  affected: string[];
}

async function settle(
  ctx: Context,
  session: MarkedSession,
  swimmerIds: ReadonlySet<string>,
): Promise<Settled> {
  const sessionId = session.id;
  const places = { sessionId, swimmerIds: [...swimmerIds] };
  const histories = await loadHistories(ctx, places);
  const before = new Map((await inForceIn(ctx, places)).map((row) => [row.swimmerId, row]));
  const roster = new Set((await rosterOn(ctx, session)).map(({ swimmerId }) => swimmerId));

  const saved: InForceRow[] = [];
  const affected: string[] = [];
  let changed = 0;
  for (const swimmerId of swimmerIds) {
    const mark = markInForce(histories.get(swimmerId) ?? []);
    const row = mark && { ...mark, sessionId, guest: !roster.has(swimmerId) };
    const old = before.get(swimmerId);
    if (DECIDED.every((column) => row?.[column] === old?.[column])) continue;
    changed += 1;
    if (attended(row?.status) !== attended(old?.status)) affected.push(swimmerId);
    if (row) saved.push(row);
    else await removeInForce(ctx, { sessionId, swimmerId });
  }
  await saveInForce(ctx, saved);
  const statusChanged = await recount(ctx, session);
  return { histories, changed, affected: statusChanged ? [...roster] : affected };
}

/** Turns some swimmers' marks and punches into their marks in force, the session's status and goals. */
export async function settleAttendance(
  ctx: Context,
  session: MarkedSession,
  swimmerIds: ReadonlySet<string>,
): Promise<Settled> {
  const settled = await settle(ctx, session, swimmerIds);
  await recomputeGoals(ctx, "attendancePct", settled.affected, session.date);
  return settled;
}

/** The same for many sessions, cancelled ones included. Gives the number of marks that changed. */
export async function settleSessions(ctx: Context, pairs: Iterable<Pair>): Promise<number> {
  const bySession = new Map<string, Set<string>>();
  for (const { sessionId, swimmerId } of pairs) {
    bySession.set(sessionId, (bySession.get(sessionId) ?? new Set<string>()).add(swimmerId));
  }
  const affected = new Set<string>();
  let changed = 0;
  let since = ctx.today;
  for (const [id, swimmerIds] of bySession) {
    for (const session of await findSession(ctx, { id })) {
      const settled = await settle(ctx, session, swimmerIds);
      changed += settled.changed;
      settled.affected.forEach((swimmerId) => affected.add(swimmerId));
      since = earlierDay(since, session.date);
    }
  }
  await recomputeGoals(ctx, "attendancePct", [...affected], since);
  return changed;
}

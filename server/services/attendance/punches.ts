import { prepared, preparedRows } from "../../db/prepared";
import { among } from "../../db/queries";
import type { StoredPunch } from "../../db/schema/attendance";
import type { Context } from "../context";

/** A swimmer's earliest terminal punch for a session, as the mark that it makes. */
export interface DecidingPunch {
  swimmerId: string;
  punchedAt: number;
  status: "present" | "late";
  markedAt: number;
  markedBy: string;
}
/** By session, then by swimmer. */
export type PunchBook = Map<string, Map<string, DecidingPunch>>;

const punchesOf = prepared((db, { sessionIds }: { sessionIds: readonly string[] }) =>
  db
    .selectFrom("punches")
    .select(["sessionId", "deciding"])
    .where(among(db, "sessionId", sessionIds)),
);
const replacePunches = preparedRows(
  ["sessionId", "deciding"],
  (db, rows: { sessionId: string; deciding: string }[]) =>
    db
      .insertInto("punches")
      .values(rows)
      .onConflict((clash) =>
        clash
          .columns(["academyId", "sessionId"])
          .doUpdateSet(({ ref }) => ({ deciding: ref("excluded.deciding") })),
      ),
);
const removePunches = prepared((db, { sessionIds }: { sessionIds: string[] }) =>
  db.deleteFrom("punches").where(among(db, "sessionId", sessionIds)),
);

export async function loadPunches(ctx: Context, sessionIds: readonly string[]): Promise<PunchBook> {
  const book: PunchBook = new Map();
  for (const { sessionId, deciding } of await punchesOf(ctx, { sessionIds })) {
    const punches = new Map<string, DecidingPunch>();
    for (const [swimmerId, punchedAt, status, markedAt, markedBy] of deciding) {
      punches.set(swimmerId, { swimmerId, punchedAt, status, markedAt, markedBy });
    }
    book.set(sessionId, punches);
  }
  return book;
}

const toStored = (punch: DecidingPunch): StoredPunch => {
  const { swimmerId, punchedAt, status, markedAt, markedBy } = punch;
  return [swimmerId, punchedAt, status, markedAt, markedBy];
};

/** Stores what the book holds for these sessions. Settle them afterwards. */
export async function savePunches(
  ctx: Context,
  book: PunchBook,
  sessionIds: Iterable<string>,
): Promise<void> {
  const rows = [];
  const emptied = [];
  for (const sessionId of sessionIds) {
    const punches = [...(book.get(sessionId)?.values() ?? [])];
    if (punches.length === 0) emptied.push(sessionId);
    else rows.push({ sessionId, deciding: JSON.stringify(punches.map(toStored)) });
  }
  await replacePunches(ctx, rows);
  await removePunches(ctx, { sessionIds: emptied });
}

import { sql, type Expression } from "kysely";
import type { HistoryMark } from "@shared/rules/attendance";
import { among, prepared } from "../../db/queries";
import type { AcademyDb } from "../../db/schema";
import type { Context } from "../context";

export type StoredMark = HistoryMark & { swimmerId: string; markedBy: string; fill: boolean };

export interface Places {
  sessionId: string;
  swimmerIds: readonly string[];
}

export const atPlaces = (db: AcademyDb, { sessionId, swimmerIds }: Places): Expression<boolean> =>
  sql`"sessionId" = ${sessionId} and ${among(db, "swimmerId", swimmerIds)}`;

/** What makes a row of `punches` a mark. */
export const PUNCH = { id: "punch", method: "biometric", fill: false } as const;

const SHARED = ["swimmerId", "status", "markedAt", "markedBy"] as const;

const marksIn = prepared((db, places: Places) =>
  db
    .selectFrom("marks")
    .select([...SHARED, "id", "method", "fill", "stampedAt", "undoes"])
    .where(atPlaces(db, places)),
);
const punchesIn = prepared((db, places: Places) =>
  db.selectFrom("punches").select(SHARED).where(atPlaces(db, places)),
);

/** The marks and the punch of each of these swimmers, in no order. */
export async function loadHistories(
  ctx: Context,
  places: Places,
): Promise<Map<string, StoredMark[]>> {
  const histories = new Map<string, StoredMark[]>();
  function add(mark: StoredMark): void {
    const history = histories.get(mark.swimmerId);
    if (history) history.push(mark);
    else histories.set(mark.swimmerId, [mark]);
  }
  (await marksIn(ctx, places)).forEach(add);
  for (const punch of await punchesIn(ctx, places)) {
    add({ ...PUNCH, ...punch });
  }
  return histories;
}

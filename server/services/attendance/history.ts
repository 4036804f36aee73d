import { sql, type Compilable, type Expression } from "kysely";
import type { HistoryMark } from "@shared/rules/attendance";
import { prepared } from "../../db/prepared";
import { among } from "../../db/queries";
import type { AcademyDb } from "../../db/schema";
import type { Context } from "../context";
import { loadPunches, type DecidingPunch } from "./punches";

export type StoredMark = HistoryMark & { swimmerId: string; markedBy: string; fill: boolean };
/** Each swimmer's marks and punch in one session, in no order. */
export type Histories = Map<string, StoredMark[]>;

type SomeSwimmers = { sessionId: string; swimmerIds: readonly string[] };
type WholeSessions = { sessionIds: readonly string[] };
export type Places = SomeSwimmers | WholeSessions;

export const someSwimmers = (db: AcademyDb, of: SomeSwimmers): Expression<boolean> =>
  sql`"sessionId" = ${of.sessionId} and ${among(db, "swimmerId", of.swimmerIds)}`;

/** `prepared` for both kinds of places. */
export function preparedAt<R>(
  build: (db: AcademyDb, there: Expression<boolean>) => Compilable<R>,
): (ctx: Context, places: Places) => Promise<R[]> {
  const some = prepared((db, of: SomeSwimmers) => build(db, someSwimmers(db, of)));
  const whole = prepared((db, of: WholeSessions) =>
    build(db, among(db, "sessionId", of.sessionIds)),
  );
  return (ctx, places) => ("sessionIds" in places ? whole(ctx, places) : some(ctx, places));
}

export const PUNCH_ID = "punch";

export const markOfPunch = (punch: DecidingPunch): StoredMark => {
  const { swimmerId, status, markedAt, markedBy } = punch;
  return { id: PUNCH_ID, method: "biometric", fill: false, swimmerId, status, markedAt, markedBy };
};

const marksAt = preparedAt((db, there) =>
  db
    .selectFrom("marks")
    .select(["sessionId", "swimmerId", "status", "markedAt", "markedBy"])
    .select(["id", "method", "fill", "stampedAt", "undoes"])
    .where(there),
);

/** By session. Only the histories of the swimmers asked for are there. */
export async function loadHistories(ctx: Context, places: Places): Promise<Map<string, Histories>> {
  const sessionIds = "sessionIds" in places ? places.sessionIds : [places.sessionId];
  const sessions = new Map(sessionIds.map((id): [string, Histories] => [id, new Map()]));
  function add(sessionId: string, mark: StoredMark): void {
    const histories = sessions.get(sessionId);
    const history = histories?.get(mark.swimmerId);
    if (history) history.push(mark);
    else histories?.set(mark.swimmerId, [mark]);
  }
  for (const mark of await marksAt(ctx, places)) add(mark.sessionId, mark);
  for (const [sessionId, punches] of await loadPunches(ctx, sessionIds)) {
    for (const swimmerId of "swimmerIds" in places ? places.swimmerIds : punches.keys()) {
      const punch = punches.get(swimmerId);
      if (punch) add(sessionId, markOfPunch(punch));
    }
  }
  return sessions;
}

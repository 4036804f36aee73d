import { sql } from "kysely";
import type { HistoryMark } from "@shared/rules/attendance";
import { prepared } from "../../db/queries";
import type { Context } from "../context";

export type StoredMark = HistoryMark & { swimmerId: string; markedBy: string; fill: boolean };

/** A span of ids lets one prepared query serve a single swimmer and a whole roster alike. */
export interface Span {
  sessionId: string;
  first: string;
  last: string;
}

export function spanOf(sessionId: string, swimmerIds: Iterable<string>): Span {
  const sorted = [...swimmerIds].sort();
  return { sessionId, first: sorted[0] ?? "", last: sorted.at(-1) ?? "" };
}

export const withinSpan = ({ sessionId, first, last }: Span): ReturnType<typeof sql<boolean>> =>
  sql<boolean>`"sessionId" = ${sessionId} and "swimmerId" between ${first} and ${last}`;

/** What makes a row of `punches` a mark. */
export const PUNCH = { id: "punch", method: "biometric", fill: false } as const;

const SHARED = ["swimmerId", "status", "markedAt", "markedBy"] as const;

const marksIn = prepared((db, span: Span) =>
  db
    .selectFrom("marks")
    .select([...SHARED, "id", "method", "fill", "stampedAt", "undoes"])
    .where(withinSpan(span)),
);
const punchesIn = prepared((db, span: Span) =>
  db.selectFrom("punches").select(SHARED).where(withinSpan(span)),
);

/** The marks and the punch of each swimmer in the span, in no order. */
export async function loadHistories(ctx: Context, span: Span): Promise<Map<string, StoredMark[]>> {
  const histories = new Map<string, StoredMark[]>();
  function add(mark: StoredMark): void {
    const history = histories.get(mark.swimmerId);
    if (history) history.push(mark);
    else histories.set(mark.swimmerId, [mark]);
  }
  (await marksIn(ctx, span)).forEach(add);
  for (const punch of await punchesIn(ctx, span)) {
    add({ ...PUNCH, ...punch });
  }
  return histories;
}

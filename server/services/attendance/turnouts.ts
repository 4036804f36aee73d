import { sql } from "kysely";
import { prepared, preparedRows } from "../../db/prepared";
import { among, type NewRow, type Row } from "../../db/queries";
import type { Context } from "../context";

export type MarkedSession = Pick<Row<"sessions">, "id" | "batchId" | "date" | "status"> & {
  heldByMarks: boolean | null;
};
type Sessions = { sessionIds: readonly string[] };

const TOTALS = ["present", "late", "extra", "heldByMarks"] as const;
const NO_MARKS = { present: 0, late: 0, extra: 0 };

export const findSessions = prepared((db, { sessionIds }: Sessions) =>
  db
    .selectFrom("sessions")
    .leftJoin("turnouts", "turnouts.sessionId", "sessions.id")
    .select(["id", "batchId", "date", "status", "heldByMarks"])
    .where(among(db, "id", sessionIds)),
);

const countMarks = prepared((db, { sessionIds }: Sessions) =>
  db
    .selectFrom("attendance")
    .select([
      "sessionId",
      sql<number>`count(*) filter (where not guest and status = 'present')`.as("present"),
      sql<number>`count(*) filter (where not guest and status = 'late')`.as("late"),
      sql<number>`count(*) filter (where guest and status != 'absent')`.as("extra"),
    ])
    .where(among(db, "sessionId", sessionIds))
    .groupBy("sessionId"),
);

const saveTurnouts = preparedRows(["sessionId", ...TOTALS], (db, rows: NewRow<"turnouts">[]) =>
  db
    .insertInto("turnouts")
    .values(rows)
    .onConflict((clash) =>
      clash
        .columns(["academyId", "sessionId"])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(TOTALS.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    ),
);

const saveStatus = prepared(
  (db, { sessionIds, status }: Sessions & { status: "held" | "planned" }) =>
    db
      .updateTable("sessions")
      .set({ status })
      .where(among(db, "id", sessionIds)),
);

/** Totals the sessions' marks in force, and holds or releases them. Gives those that it did. */
export async function recount(ctx: Context, sessions: MarkedSession[]): Promise<Set<string>> {
  const counted = await countMarks(ctx, { sessionIds: sessions.map(({ id }) => id) });
  const totalsOf = new Map(counted.map((totals) => [totals.sessionId, totals]));
  const turning = { held: [] as string[], planned: [] as string[] };
  const turnouts = sessions.map(({ id, status, heldByMarks: wasHeldByMarks }) => {
    const totals = totalsOf.get(id);
    const holding = status === "planned" && !!totals;
    const releasing = status === "held" && !totals && !!wasHeldByMarks;
    if (holding) turning.held.push(id);
    if (releasing) turning.planned.push(id);
    const heldByMarks = status === "planned" ? holding : !!wasHeldByMarks && !releasing;
    const { present, late, extra } = totals ?? NO_MARKS;
    return { sessionId: id, present, late, extra, heldByMarks };
  });
  await saveTurnouts(ctx, turnouts);
  for (const status of ["held", "planned"] as const) {
    if (turning[status].length > 0) await saveStatus(ctx, { sessionIds: turning[status], status });
  }
  return new Set([...turning.held, ...turning.planned]);
}

export async function recountSessions(ctx: Context, sessionIds: string[]): Promise<void> {
  await recount(ctx, await findSessions(ctx, { sessionIds }));
}

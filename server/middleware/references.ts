import { LIMITS } from "@shared/limits";
import { prepared } from "../db/prepared";
import { among, type TableName } from "../db/queries";
import { denied, tooLarge } from "../errors";
import type { MemberContext } from "../services/context";
import { eachText } from "./input";

/** Wherever a request holds one of these keys, or its plural, it must name the caller's own row. */
const REFERENCES = new Map<string, TableName>([
  ["swimmerId", "swimmers"],
  ["batchId", "batches"],
  ["sessionId", "sessions"],
  ["feePlanId", "feePlans"],
  ["invoiceId", "invoices"],
  ["equipmentId", "equipment"],
  ["coachUid", "members"],
  ["substituteUid", "members"],
  ["fromBatchId", "batches"],
  ["toBatchId", "batches"],
]);

// Every table that an id can name has an `id`, so one of them stands for all in the types.
const queriesFor = (table: "swimmers") => ({
  find: prepared((db, { id }: { id: string }) =>
    db.selectFrom(table).selectAll().where("id", "=", id),
  ),
  count: prepared((db, { ids }: { ids: string[] }) =>
    db
      .selectFrom(table)
      .select(db.fn.countAll<number>().as("found"))
      .where(among(db, "id", ids)),
  ),
});
const queries = new Map<TableName, ReturnType<typeof queriesFor>>();

function queriesOf(table: TableName): ReturnType<typeof queriesFor> {
  const known = queries.get(table) ?? queriesFor(table as "swimmers");
  queries.set(table, known);
  return known;
}

function ownerOf(
  table: TableName,
  row: { id: string; swimmerId?: unknown; ownerId?: unknown },
): unknown {
  if (table === "swimmers") return row.id;
  return table === "media" ? row.ownerId : row.swimmerId;
}

/** The row, if it is this academy's and, for a swimmer's login, not another swimmer's. */
export async function loadRecord(
  ctx: MemberContext,
  table: TableName,
  id: string,
): Promise<object> {
  const [row] = id.includes("\0") ? [] : await queriesOf(table).find(ctx, { id });
  if (!row) throw denied();
  const owner = ownerOf(table, row);
  if (ctx.member.swimmerId && owner !== undefined && owner !== ctx.member.swimmerId) throw denied();
  return row;
}

export async function checkReferences(ctx: MemberContext, input: unknown): Promise<void> {
  const named = new Map<TableName, Set<string>>();
  eachText(input, (key, text) => {
    const table = REFERENCES.get(key.endsWith("s") ? key.slice(0, -1) : key);
    if (!table || !text) return;
    // A query string lists several ids with commas.
    for (const id of key.endsWith("s") ? text.split(",") : [text])
      named.set(table, (named.get(table) ?? new Set<string>()).add(id));
  });
  for (const [table, ids] of named) {
    if (ids.size > LIMITS.idsPerRequest)
      throw tooLarge(`A request may name ${LIMITS.idsPerRequest} records.`);
    if (ctx.member.swimmerId) {
      for (const id of ids) await loadRecord(ctx, table, id);
    } else {
      // Staff may name any of the academy's rows, so one query checks a whole squad.
      const [count] = await queriesOf(table).count(ctx, { ids: [...ids] });
      if (count?.found !== ids.size) throw denied();
    }
  }
}

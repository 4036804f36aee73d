import { randomUUID } from "node:crypto";
import { conflict } from "../../errors";
import type { Settled } from "../attendance/settle";
import type { MemberContext } from "../context";
import { linkSheets, storePunches } from "./ledger";
import type { Rematch } from "./rematch";
import { digestOf, type Sheet, type SheetName } from "./sheets";

/** Starts an import of these sheets, or takes up an interrupted one of the same. */
export async function beginImport(
  { db, now, member }: MemberContext,
  file: { fileName: string; rowCount: number },
  sheets: SheetName[],
): Promise<string> {
  const fingerprint = digestOf(sheets.map(({ id }) => id).join());
  const unfinished = await db
    .selectFrom("imports")
    .select("id")
    .where("fingerprint", "=", fingerprint)
    .where("status", "=", "saving")
    .executeTakeFirst();
  if (unfinished) return unfinished.id;
  const id = randomUUID();
  await db
    .insertInto("imports")
    .values({
      ...file,
      id,
      fingerprint,
      status: sheets.length > 0 ? "saving" : "saved",
      changed: 0,
      firstDay: sheets[0]?.day ?? null,
      lastDay: sheets.at(-1)?.day ?? null,
      daysTotal: sheets.length,
      daysDone: 0,
      createdAt: now,
      createdBy: member.uid,
    })
    .execute();
  return id;
}

/** Stores a few days of an import. `changed` is the count for the whole import so far. */
export async function saveRun(
  ctx: MemberContext,
  id: string,
  sheets: Sheet[],
  rematched: Rematch,
): Promise<Settled> {
  const before = await ctx.db
    .selectFrom("imports")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!before || before.status === "undoing")
    throw conflict("This import was undone while it was being saved.");
  const daysDone = before.daysDone + (await linkSheets(ctx, id, sheets));
  const settled = await storePunches(ctx, rematched);
  const changed = before.changed + settled.changed;
  await ctx.db
    .updateTable("imports")
    .set({ daysDone, changed, status: daysDone === before.daysTotal ? "saved" : "saving" })
    .where("id", "=", id)
    .execute();
  return { ...settled, changed };
}

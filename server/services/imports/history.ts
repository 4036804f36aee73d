import type { Page, PageQuery } from "@shared/contract/fields";
import type { TerminalImport } from "@shared/contract/imports";
import { toIso } from "@shared/rules/calendar";
import { paginate } from "../../db/paginate";
import { inTransaction, type Context, type MemberContext } from "../context";
import { inDayRuns, rematchDays, storePunches, unlinkSheets } from "./ledger";
import { giveWay } from "./pacing";
import { loadRoll } from "./records";
import { punchCount, punchesByDay } from "./sheets";

const DAYS_READ_AT_ONCE = 20;

export function listImports({ db }: Context, query: PageQuery): Promise<Page<TerminalImport>> {
  const imports = db
    .selectFrom("imports")
    .leftJoin("members", "members.id", "imports.createdBy")
    .selectAll("imports")
    .select("members.name as importedByName");
  return paginate(
    imports,
    query,
    { by: ["imports.createdAt", "imports.id"], direction: "desc" },
    (row) => ({
      id: row.id,
      fileName: row.fileName,
      status: row.status,
      progress: row.daysTotal === 0 ? 1 : row.daysDone / row.daysTotal,
      rows: row.rowCount,
      changed: row.changed,
      from: row.firstDay,
      to: row.lastDay,
      importedAt: toIso(row.createdAt),
      importedByName: row.importedByName ?? "",
    }),
  );
}

/** Takes back an import's next few days. Null once none is left and the import itself is gone. */
async function undoSomeDays(
  ctx: MemberContext,
  id: string,
  swimmerIds: Map<string, string>,
): Promise<number | null> {
  const next = await ctx.db
    .selectFrom("importSheets")
    .innerJoin("punchSheets", "punchSheets.id", "importSheets.sheetId")
    .select(["punchSheets.id", "punchSheets.day", "punches"])
    .where("importId", "=", id)
    .orderBy("importSheets.day")
    .limit(DAYS_READ_AT_ONCE)
    .execute();
  const [sheets] = inDayRuns(next, punchCount);
  if (!sheets) {
    await ctx.db.deleteFrom("imports").where("id", "=", id).execute();
    return null;
  }
  await ctx.db
    .updateTable("imports")
    .set((eb) => ({ status: "undoing", daysDone: eb("daysDone", "-", sheets.length) }))
    .where("id", "=", id)
    .execute();
  await unlinkSheets(ctx, id, sheets);
  const rematched = await rematchDays(ctx, swimmerIds, punchesByDay(sheets), "removed");
  return (await storePunches(ctx, rematched)).changed;
}

export async function undoImport(ctx: MemberContext, id: string): Promise<{ changed: number }> {
  const { swimmerIds } = await loadRoll(ctx);
  let changed = 0;
  for (;;) {
    const more = await inTransaction(ctx, (tx) => undoSomeDays(tx, id, swimmerIds));
    if (more === null) return { changed };
    changed += more;
    await giveWay();
  }
}

import { randomUUID } from "node:crypto";
import type { NewCompetition } from "@shared/contract/competitions";
import { DONE, type Done } from "@shared/contract/fields";
import type { ResultNews } from "@shared/contract/goals";
import type { NewTrial } from "@shared/contract/trials";
import { loadAcademy } from "../academy";
import type { MemberContext } from "../context";
import type { ResultRow } from "../../db/schema/goals";
import { denied, invalid } from "../../errors";
import { recomputeGoals } from "../goals/recompute";
import { onlyOne, unsent } from "./audience";
import { type PresentedResult, presentResults, presentWithNews } from "./present";

type Source = ResultRow["source"];
type Entry = NewTrial & Partial<NewCompetition>;
type Changes = Partial<Omit<Entry, "id" | "swimmerId">>;

function refuseFuture({ today }: MemberContext, date: string): void {
  if (date > today) throw invalid("A result cannot be dated in the future.", "date");
}

export async function createResults(
  ctx: MemberContext,
  source: Source,
  entries: readonly Entry[],
): Promise<(PresentedResult & ResultNews)[]> {
  const { db, member } = ctx;
  const swimmerIds = entries.map(({ swimmerId }) => swimmerId);
  const course = (await loadAcademy(ctx)).course;
  const selfRecorded = member.role === "swimmer";
  const wanted = entries.map((entry): ResultRow => {
    refuseFuture(ctx, entry.date);
    return {
      ...{ course, meet: null, level: null, rank: null, medal: "none", feedback: "" },
      ...entry,
      academyId: ctx.academyId,
      id: entry.id ?? randomUUID(),
      source,
      disqualified: entry.disqualified ?? false,
      confirmed: !selfRecorded,
      selfRecorded,
      createdBy: member.uid,
    };
  });

  const stored = await db
    .selectFrom("results")
    .selectAll()
    .where(
      "id",
      "in",
      wanted.map(({ id }) => id),
    )
    .execute();
  if (stored.some((row) => row.source !== source)) throw denied();
  const added = unsent(wanted, stored);
  if (added.length > 0) {
    await db.insertInto("results").values(added).execute();
    await recomputeGoals(ctx, "eventTime", swimmerIds);
  }
  return presentWithNews(ctx, [...stored, ...added]);
}

/** Once staff have confirmed a result, the swimmer can no longer change it. */
function requireUnconfirmed({ member }: MemberContext, row: ResultRow): void {
  if (member.role === "swimmer" && row.confirmed) throw denied();
}

async function change(
  ctx: MemberContext,
  row: ResultRow,
  changes: Partial<ResultRow>,
): Promise<PresentedResult> {
  const changed = { ...row, ...changes };
  await ctx.db.updateTable("results").set(changed).where("id", "=", row.id).execute();
  await recomputeGoals(ctx, "eventTime", [row.swimmerId]);
  return onlyOne(await presentResults(ctx, [changed]));
}

export function updateResult(
  ctx: MemberContext,
  row: ResultRow,
  changes: Changes,
): Promise<PresentedResult> {
  requireUnconfirmed(ctx, row);
  if (changes.date) refuseFuture(ctx, changes.date);
  return change(ctx, row, changes);
}

export const confirmResult = (ctx: MemberContext, row: ResultRow): Promise<PresentedResult> =>
  change(ctx, row, { confirmed: true });

export async function deleteResult(ctx: MemberContext, row: ResultRow): Promise<Done> {
  requireUnconfirmed(ctx, row);
  await ctx.db.deleteFrom("results").where("id", "=", row.id).execute();
  await recomputeGoals(ctx, "eventTime", [row.swimmerId]);
  return DONE;
}

import type { MedalTally } from "@shared/contract/competitions";
import type { QueryOf, ResponseOf } from "@shared/contract/endpoint";
import type { Page } from "@shared/contract/fields";
import type { BestTime, ResultFilter, resultsApi } from "@shared/contract/results";
import { rankSwimmers } from "@shared/rules/ranking";
import { loadAcademy } from "../academy";
import { type MemberContext, swimmerInView } from "../context";
import type { ResultRow } from "../../db/schema/goals";
import { denied, invalid } from "../../errors";
import { paginate } from "../../db/paginate";
import {
  activeSwimmersOf,
  audienceOf,
  inAudience,
  onlyOne,
  swimmerNames,
  type Whose,
} from "./audience";
import { bestTimes, countedSwims } from "./bests";
import { type PresentedResult, presentResults } from "./present";

type Source = ResultRow["source"];
type Api = typeof resultsApi;

/** Trials and races share a table, and each kind's routes reach only their own. */
export function ofSource(source: Source, row: ResultRow): ResultRow {
  if (row.source !== source) throw denied();
  return row;
}

export async function readResult(ctx: MemberContext, row: ResultRow): Promise<PresentedResult> {
  return onlyOne(await presentResults(ctx, [row]));
}

export async function listResults(
  ctx: MemberContext,
  source: Source,
  query: ResultFilter & { confirmed?: boolean },
): Promise<Page<PresentedResult>> {
  const { event, course, confirmed } = query;
  let results = ctx.db
    .selectFrom("results")
    .selectAll()
    .where("source", "=", source)
    .where(inAudience(ctx, query));
  if (event) results = results.where("event", "=", event);
  if (course) results = results.where("course", "=", course);
  if (confirmed !== undefined) results = results.where("confirmed", "=", confirmed);
  const { items, next } = await paginate(
    results,
    query,
    { by: ["date", "id"], direction: "desc" },
    (row) => row,
  );
  return { items: await presentResults(ctx, items), next };
}

export async function countMedals(ctx: MemberContext, whose: Whose): Promise<MedalTally> {
  const rows = await ctx.db
    .selectFrom("results")
    .select(({ fn }) => ["medal", fn.countAll<number>().as("count")])
    .where("source", "=", "competition")
    .where("disqualified", "=", false)
    .where(inAudience(ctx, whose))
    // A swimmer's own tally shows what they entered; a group's waits for staff to confirm it.
    .$if(!swimmerInView(ctx, whose.swimmerId), (all) => all.where("confirmed", "=", true))
    .groupBy("medal")
    .execute();
  const count = (medal: keyof MedalTally): number =>
    rows.find((row) => row.medal === medal)?.count ?? 0;
  return { gold: count("gold"), silver: count("silver"), bronze: count("bronze") };
}

export async function listBests(
  ctx: MemberContext,
  query: QueryOf<Api["bests"]>,
): Promise<BestTime[]> {
  const { swimmerId = ctx.member.swimmerId, batchId, event, course } = query;
  if (!swimmerId && !batchId) throw invalid("Choose a swimmer or a batch.", "swimmerId");
  const swimmers = await audienceOf(ctx, query).execute();
  return bestTimes(
    ctx,
    swimmers.map(({ id }) => id),
    { events: event ? [event] : undefined, course },
  );
}

export async function compareSwimmers(
  ctx: MemberContext,
  query: QueryOf<Api["compare"]> & { from?: string },
): Promise<ResponseOf<Api["compare"]>> {
  const { swimmerIds, event, course = (await loadAcademy(ctx)).course, from } = query;
  const names = await swimmerNames(ctx, swimmerIds);
  const swims = await countedSwims(ctx, swimmerIds, { events: [event], course, from });
  const ranking = rankSwimmers(
    swims.map((swim) => ({ ...swim, swimmerName: names.get(swim.swimmerId) ?? "" })),
  );
  return { ranking, swims };
}

export async function rankBatch(
  ctx: MemberContext,
  query: QueryOf<Api["ranking"]>,
): Promise<ResponseOf<Api["ranking"]>> {
  const swimmers = await activeSwimmersOf(ctx, query.batchId).execute();
  const { ranking } = await compareSwimmers(ctx, {
    ...query,
    swimmerIds: swimmers.map(({ id }) => id),
  });
  return { ranking, withoutTime: swimmers.length - ranking.length };
}

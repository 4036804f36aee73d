import type { QueryOf } from "@shared/contract/endpoint";
import type { BaselineSuggestion, goalsApi } from "@shared/contract/goals";
import { addDays, mondayOf } from "@shared/rules/calendar";
import { decideGoal } from "@shared/rules/goals";
import { roundFigure } from "@shared/rules/goalTerms";
import { loadAcademy } from "../academy";
import type { MemberContext } from "../context";
import { invalid } from "../../errors";
import { audienceOf, swimmerNames } from "../results/audience";
import { loadRecords } from "./records";

const RECENT_DAYS = 28;
const EVER = "1900-01-01";

/** A baseline is what a goal that ended today would show as its current figure. */
export async function suggestBaselines(
  ctx: MemberContext,
  query: QueryOf<typeof goalsApi.baselines>,
): Promise<BaselineSuggestion[]> {
  const { metric } = query;
  const { today } = ctx;
  if (!query.swimmerId && !query.batchId)
    throw invalid("Choose a swimmer or a batch.", "swimmerId");
  const timed = metric === "eventTime";
  if (timed && !query.event) throw invalid("Choose the event.", "event");
  const event = (timed && query.event) || null;
  const course = timed ? (query.course ?? (await loadAcademy(ctx)).course) : null;
  const recently = addDays(today, 1 - RECENT_DAYS);
  const startsOn = {
    eventTime: EVER,
    weight: EVER,
    weeklyDistance: mondayOf(recently),
    attendancePct: recently,
  }[metric];

  const audience = audienceOf(ctx, query).where("active", "=", true);
  const ids = (await audience.execute()).map(({ id }) => id);
  const records = await loadRecords(ctx, metric, ids, { from: startsOn, to: today });
  const underWay = await ctx.db
    .selectFrom("goals")
    .select(["swimmerId", "event", "course", "achievedOn"])
    .where("swimmerId", "in", audience)
    .where("metric", "=", metric)
    .where("deadline", ">=", today)
    .execute();
  const withGoal = new Set(
    underWay
      .filter((goal) => goal.event === event && goal.course === course)
      .filter(({ achievedOn }) => !achievedOn || metric === "attendancePct")
      .map(({ swimmerId }) => swimmerId),
  );

  const terms = {
    metric,
    event,
    course,
    startsOn,
    deadline: today,
    baseline: 0,
    target: 1,
    selfSet: false,
  };
  return [...(await swimmerNames(ctx, ids))]
    .map(([swimmerId, swimmerName]) => {
      const { current, currentOn: on } = decideGoal(terms, records.get(swimmerId) ?? {});
      const baseline = metric === "attendancePct" ? roundFigure(metric, current) : current;
      return {
        swimmerId,
        swimmerName,
        baseline: on ? baseline : null,
        on,
        hasGoal: withGoal.has(swimmerId),
      };
    })
    .sort((a, b) => a.swimmerName.localeCompare(b.swimmerName));
}

/** Which goals may be set, and the figures to suggest. The forms and the server both use these. */
import type { GoalMetric, GoalTerms } from "../contract/goals";
import { LIMITS } from "../limits";
import { daysBetween } from "./calendar";
import { formatNumber, formatPercent } from "./numbers";
import { formatSwimTime, SWIM_TIME_LIMIT_MS } from "./swimTimes";

type GoalProblems = Partial<Record<"event" | "baseline" | "target" | "deadline", string>>;

interface Scale {
  min: number;
  max: number;
  outside: string;
  /** Suggested figures are rounded to this. */
  step: number;
}

const SCALES: Record<GoalMetric, Scale> = {
  eventTime: {
    min: 1,
    max: SWIM_TIME_LIMIT_MS - 1,
    outside: "Enter a time above zero and under 60 minutes.",
    step: 10,
  },
  weeklyDistance: { min: 0, max: 300_000, outside: "Enter 0 to 3,00,000 metres.", step: 25 },
  attendancePct: { min: 0, max: 100, outside: "Enter 0 to 100 percent.", step: 1 },
  weight: { min: 5, max: 250, outside: "Enter 5 to 250 kg.", step: 0.1 },
};

function wrongDirection(metric: GoalMetric, baseline: number, target: number): string | false {
  switch (metric) {
    case "eventTime":
      return target >= baseline && "The target must be faster than the baseline.";
    case "weeklyDistance":
      return target <= baseline && "The target must be further than the baseline.";
    case "attendancePct":
      return target === 0 && "The target must be above zero.";
    case "weight":
      return target === baseline && "The target must differ from the baseline.";
  }
}

/** Each field's problem; empty when the goal may be set. */
export function goalProblems(
  terms: Omit<GoalTerms, "event" | "course" | "selfSet"> & { event?: string | null },
): GoalProblems {
  const { metric, baseline, target } = terms;
  const { min, max, outside } = SCALES[metric];
  const problems: GoalProblems = {};
  if (metric === "eventTime" && !terms.event) problems.event = "Choose the event.";

  if (baseline < min || baseline > max) problems.baseline = outside;
  const targetProblem =
    target < min || target > max ? outside : wrongDirection(metric, baseline, target);
  if (targetProblem) problems.target = targetProblem;

  const days = daysBetween(terms.startsOn, terms.deadline);
  if (days < 0) problems.deadline = "The deadline cannot be before the start.";
  if (days > LIMITS.goalYears * 366) {
    problems.deadline = `A goal can run for ${LIMITS.goalYears} years at most.`;
  }
  return problems;
}

export function roundFigure(metric: GoalMetric, value: number): number {
  const { step } = SCALES[metric];
  return Number((Math.round(value / step) * step).toFixed(1));
}

/** The target that is so many percent faster, or further, than the baseline. */
export const improvedBy = (metric: GoalMetric, baseline: number, percent: number): number =>
  roundFigure(metric, (baseline * (100 + (metric === "eventTime" ? -percent : percent))) / 100);

/** Metres stay exact, since a goal can be missed by one length. */
export function formatFigure(metric: GoalMetric, value: number): string {
  if (metric === "eventTime") return formatSwimTime(value);
  if (metric === "attendancePct") return formatPercent(value);
  return metric === "weight" ? `${formatNumber(value, 2)} kg` : `${formatNumber(value)} m`;
}

import { t } from "i18next";
import type { Competition } from "@shared/contract/competitions";
import type { Goal, ResultNews } from "@shared/contract/goals";
import type { Result } from "@shared/contract/results";
import { type Day, formatDay } from "@shared/rules/calendar";
import { isShareable } from "@shared/rules/goalStanding";
import { formatFigure } from "@shared/rules/goalTerms";
import { formatSwimTime, formatTimeGap } from "@shared/rules/swimTimes";
import { goalTitle, raceName } from "./wording";

interface Figure {
  label: string;
  value: string;
}

/** All that the record dialog and the share card show. It holds no birth date or code. */
export interface Milestone {
  icon: "target" | "zap" | "award";
  title: string;
  swimmerName: string;
  detail: string;
  date: Day;
  figures: [Figure, Figure];
  shareable: boolean;
  /** Set for a goal, whose dialog shows once on each phone. */
  key?: string;
}

export const goalMilestone = (goal: Goal, today: Day): Milestone => ({
  icon: "target",
  title: t("goals:milestone.goal"),
  swimmerName: goal.swimmerName,
  detail: goalTitle(goal),
  date: goal.metric === "attendancePct" ? goal.deadline : (goal.achievedOn ?? today),
  figures: [
    { label: t("goals:milestone.reached"), value: formatFigure(goal.metric, goal.current) },
    { label: t("goals:field.baseline"), value: formatFigure(goal.metric, goal.baseline) },
  ],
  shareable: isShareable(goal, today),
  key: `${goal.id}:${goal.target}`,
});

type Swim = Pick<Result, "swimmerName" | "event" | "course" | "date" | "timeMs">;

const swimMilestone = (swim: Swim, second: Figure): Omit<Milestone, "icon" | "title"> => ({
  swimmerName: swim.swimmerName,
  detail: raceName(swim),
  date: swim.date,
  figures: [{ label: t("goals:field.time"), value: formatSwimTime(swim.timeMs) }, second],
  shareable: true,
});

export const bestMilestone = (swim: Swim, previousBestMs?: number): Milestone => ({
  ...swimMilestone(
    swim,
    previousBestMs
      ? { label: t("goals:milestone.faster"), value: formatTimeGap(previousBestMs - swim.timeMs) }
      : { label: t("goals:field.date"), value: formatDay(swim.date) },
  ),
  icon: "zap",
  title: t("goals:milestone.best"),
});

export const wonMedal = ({ medal, disqualified }: Competition): boolean =>
  medal !== "none" && !disqualified;

export const medalMilestone = (race: Competition): Milestone => ({
  ...swimMilestone(race, { label: t("goals:field.level"), value: t(`goals:level.${race.level}`) }),
  icon: "award",
  title: t("goals:milestone.medal", { medal: t(`goals:medal.${race.medal}`) }),
  detail: `${raceName(race)}\n${race.meet}`,
});

/** What a saved result earned. A first swim of an event beats nothing, so it earns no dialog. */
export function milestonesOf(saved: (Result | Competition) & ResultNews, today: Day): Milestone[] {
  const { achievedGoals, personalBest, previousBestMs } = saved;
  const earned = achievedGoals.map((goal) => goalMilestone(goal, today));
  if ("medal" in saved && wonMedal(saved)) earned.push(medalMilestone(saved));
  if (earned.length === 0 && personalBest && previousBestMs && previousBestMs > saved.timeMs) {
    earned.push(bestMilestone(saved, previousBestMs));
  }
  return earned;
}

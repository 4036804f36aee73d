import { t } from "i18next";
import type { Course } from "@shared/contract/fields";
import type { Goal } from "@shared/contract/goals";
import type { Result } from "@shared/contract/results";
import { type Day, daysBetween, formatDay } from "@shared/rules/calendar";
import { isAchievedForGood } from "@shared/rules/goalStanding";
import { formatFigure } from "@shared/rules/goalTerms";
import { formatEvent, formatSwimTime, formatTimeGap } from "@shared/rules/swimTimes";
import { sessionsAttended } from "./preview";

/** 50 free · 25 m pool */
export const raceName = ({ event, course }: { event: string; course?: Course }): string =>
  [formatEvent(event), course && t(`goals:course.${course}`)].filter(Boolean).join(" · ");

/** Names a result in the list of changes that wait to sync. */
export const resultLabel = (
  source: Result["source"],
  { event, timeMs }: Pick<Result, "event" | "timeMs">,
): string =>
  t(`goals:${source}.label`, { event: formatEvent(event), time: formatSwimTime(timeMs) });

/** 50 free in 30.00 */
export const goalTitle = ({ metric, event, target }: Goal): string =>
  t(`goals:title.${metric}`, {
    event: formatEvent(event ?? ""),
    target: formatFigure(metric, target),
  });

const attendanceCount = (goal: Goal): string =>
  t("goals:left.sessions", { attended: sessionsAttended(goal), count: goal.resultCount });

/** 0.42 s to go, 19 days */
export function whatIsLeft(goal: Goal, today: Day): string {
  const { metric, achievedOn, startsOn, deadline } = goal;
  const distance = Math.abs(goal.target - goal.current);
  const gap = metric === "eventTime" ? formatTimeGap(distance) : formatFigure(metric, distance);
  const byCount = metric === "attendancePct" && goal.resultCount > 0;

  if (today < startsOn) return t("goals:left.starts", { date: formatDay(startsOn) });
  if (today > deadline && byCount) {
    return t("goals:left.ended", { left: attendanceCount(goal), date: formatDay(deadline) });
  }
  if (achievedOn && isAchievedForGood(goal, today)) {
    return t("goals:left.achieved", { date: formatDay(achievedOn) });
  }
  const noResult = goal.resultCount === 0 && t("goals:left.noResult");
  if (today > deadline) {
    const left = noResult || t("goals:left.short", { gap });
    return t("goals:left.ended", { left, date: formatDay(deadline) });
  }
  const left = noResult || (byCount ? attendanceCount(goal) : t("goals:left.toGo", { gap }));
  const count = daysBetween(today, deadline);
  return count === 0 ? t("goals:left.lastDay", { left }) : t("goals:left.days", { left, count });
}

/** Why a goal is on track or behind. Attendance is only ever above or below its target. */
export function paceOf(goal: Goal, today: Day): string | undefined {
  const { metric, standing, startsOn, deadline } = goal;
  if (metric === "attendancePct" || (standing !== "onTrack" && standing !== "behind"))
    return undefined;
  const gone = (daysBetween(startsOn, today) + 1) / (daysBetween(startsOn, deadline) + 1);
  return t("goals:page.share", {
    done: Math.floor(goal.progressPct),
    gone: Math.floor(gone * 100),
  });
}

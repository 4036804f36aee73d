/** How a decided goal stands on a given day. None of this is stored, so it turns at midnight. */
import type { BoardGroup, Goal, GoalOutcome, GoalStanding, GoalTerms } from "../contract/goals";
import { addDays, type Day } from "./calendar";
import { goalProgress } from "./goals";

type Decided = GoalTerms & GoalOutcome;
type BoardFacts = Pick<
  Decided,
  "metric" | "startsOn" | "deadline" | "achievedOn" | "lastResultOn" | "onTrackUntil"
>;

const DUE_SOON_DAYS = 7;
const QUIET_DAYS = 21;
/** Weight is read once a month and dated the 1st. */
const QUIET_WEIGHT_DAYS = 62;

function standingOn(goal: BoardFacts, today: Day): GoalStanding {
  if (goal.achievedOn) return "achieved";
  if (today > goal.deadline) return "missed";
  if (!goal.lastResultOn) return "waiting";
  return goal.onTrackUntil && goal.onTrackUntil >= today ? "onTrack" : "behind";
}

export function judgeGoal(
  goal: Decided,
  today: Day,
): Pick<Goal, "status" | "standing" | "progressPct"> {
  const standing = standingOn(goal, today);
  return {
    status: standing === "achieved" || standing === "missed" ? standing : "active",
    standing,
    progressPct: Math.round(goalProgress(goal) * 10_000) / 100,
  };
}

/** Attendance can still fall back until the deadline has passed. */
export const isAchievedForGood = (goal: BoardFacts, today: Day): boolean =>
  goal.achievedOn !== null && (goal.metric !== "attendancePct" || today > goal.deadline);

/** A card may go to social media, so it never carries a child's weight. */
export const isShareable = (goal: BoardFacts, today: Day): boolean =>
  goal.metric !== "weight" && isAchievedForGood(goal, today);

/** Gives the groups of the coach's board that a goal falls in on this day. */
export function boardGrouper(today: Day): (goal: BoardFacts) => BoardGroup[] {
  const soon = addDays(today, DUE_SOON_DAYS);
  const quietBefore = addDays(today, -QUIET_DAYS);
  const weightQuietBefore = addDays(today, -QUIET_WEIGHT_DAYS);
  return (goal) => {
    const standing = standingOn(goal, today);
    if (standing === "achieved" || standing === "missed") return [standing];
    const groups: BoardGroup[] = standing === "waiting" ? [] : [standing];
    const stale = goal.metric === "weight" ? weightQuietBefore : quietBefore;
    if (goal.deadline <= soon) groups.push("dueSoon");
    if (goal.startsOn <= today && (goal.lastResultOn ?? "") < stale) groups.push("quiet");
    return groups;
  };
}

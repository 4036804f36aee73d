import type { Goal } from "@shared/contract/goals";
import { type Day, mondayOf, monthOf } from "@shared/rules/calendar";
import { decideGoal, type GoalRecords } from "@shared/rules/goals";
import { judgeGoal } from "@shared/rules/goalStanding";

/** The phone does not hold a goal's records, but the ones that decide it follow from its figures. */
function withKnownRecords(goal: Goal, added: GoalRecords, today: Day): GoalRecords {
  const { current, currentOn: date, event, course, thisWeekM } = goal;
  const swims = [...(added.swims ?? [])];
  const distances = [...(added.distances ?? [])];
  const weights = [...(added.weights ?? [])];
  if (date && event && course) {
    const counted = { id: goal.id, disqualified: false, confirmed: true, meet: null };
    swims.unshift({ ...counted, date, event, course, timeMs: current });
  }
  if (date) {
    weights.unshift({ month: monthOf(date), weightKg: current });
    distances.push({ date, distanceM: current });
    if (thisWeekM && mondayOf(date) !== mondayOf(today)) {
      distances.push({ date: today, distanceM: thisWeekM });
    }
  }
  return { swims, distances, weights };
}

/** The goal as it will be once these records reach the server; null when they leave it as it is. */
export function previewGoal(goal: Goal, added: GoalRecords, today: Day): Goal | null {
  if (decideGoal(goal, added).resultCount === 0) return null;
  const decided = { ...goal, ...decideGoal(goal, withKnownRecords(goal, added, today)) };
  const addedThisWeek = (added.distances ?? [])
    .filter(({ date }) => date >= goal.startsOn && mondayOf(date) === mondayOf(today))
    .reduce((sum, { distanceM }) => sum + distanceM, 0);
  return {
    ...decided,
    ...judgeGoal(decided, today),
    thisWeekM: goal.thisWeekM === null ? null : goal.thisWeekM + addedThisWeek,
  };
}

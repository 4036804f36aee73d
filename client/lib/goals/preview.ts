import type { Goal, GoalTerms } from "@shared/contract/goals";
import { laterDay, mondayOf, monthOf, type Day } from "@shared/rules/calendar";
import { decideGoal, type GoalRecords } from "@shared/rules/goals";
import { judgeGoal } from "@shared/rules/goalStanding";

export const sessionsAttended = ({ current, resultCount }: Goal): number =>
  Math.round((current * resultCount) / 100);

/** What waiting marks do to one swimmer's session. `was` is null if it had not been held. */
export interface TurnoutChange {
  date: Day;
  was: boolean | null;
  attended: boolean;
}

type Waiting = Omit<GoalRecords, "sessions"> & { turnouts?: readonly TurnoutChange[] };

/** Only the two counts decide an attendance goal, so every session takes the latest date. */
function sessionsAfter(
  goal: Goal,
  changes: readonly TurnoutChange[] = [],
): GoalRecords["sessions"] {
  let held = goal.resultCount;
  let attended = sessionsAttended(goal);
  let date = goal.lastResultOn ?? goal.startsOn;
  for (const change of changes) {
    const counted = change.was !== null && change.date <= (goal.lastResultOn ?? "");
    held += Number(!counted);
    attended += Number(change.attended) - Number(counted && change.was);
    date = laterDay(date, change.date);
  }
  return Array.from({ length: held }, (_, n) => ({ date, attended: n < attended }));
}

/** The phone does not hold a goal's records, but the ones that decide it follow from its figures. */
function withKnownRecords(goal: Goal, added: Waiting, today: Day): GoalRecords {
  if (goal.metric === "attendancePct") return { sessions: sessionsAfter(goal, added.turnouts) };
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
export function previewGoal(goal: Goal, waiting: Waiting, today: Day): Goal | null {
  const turnouts = waiting.turnouts?.filter(
    ({ date }) => date >= goal.startsOn && date <= goal.deadline,
  );
  const added = { ...waiting, turnouts };
  if (decideGoal(goal, { ...added, sessions: turnouts }).resultCount === 0) return null;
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

/** The goal under edited terms, as far as the records behind its figures tell. */
export function reviseGoal(goal: Goal, changes: Partial<GoalTerms>, today: Day): Goal {
  const terms = { ...goal, ...changes };
  const decided = { ...terms, ...decideGoal(terms, withKnownRecords(goal, {}, today)) };
  return { ...decided, ...judgeGoal(decided, today) };
}

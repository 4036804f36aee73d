/** Decides a goal from its records. The server stores this answer; the phone previews it. */
import type { Course } from "../contract/fields";
import type { GoalOutcome, GoalPoint, GoalTerms, NearMiss } from "../contract/goals";
import {
  addDays,
  type Day,
  type DayRange,
  daysBetween,
  laterDay,
  mondayOf,
  type Month,
  monthOf,
} from "./calendar";

export interface TimedSwim {
  id: string;
  date: Day;
  event: string;
  course: Course;
  timeMs: number;
  disqualified: boolean;
  confirmed: boolean;
  meet: string | null;
}

/** One swimmer's records, in any order. Those outside a goal's dates are ignored. */
export interface GoalRecords {
  swims?: readonly TimedSwim[];
  /** Swim activities only. */
  distances?: readonly { date: Day; distanceM: number }[];
  /** Held sessions within the swimmer's enrolment. */
  sessions?: readonly { date: Day; attended: boolean }[];
  weights?: readonly { month: Month; weightKg: number }[];
}

type Aim = Pick<GoalTerms, "metric" | "baseline" | "target">;

const NEAR_MISS_DAYS = 30;
const NEAR_MISSES_SHOWN = 5;
/** Absorbs floating-point error in a ratio, so that exactly half way counts as half way. */
const SLACK = 1e-9;

const lowerIsBetter = (aim: Aim): boolean =>
  aim.metric === "eventTime" || (aim.metric === "weight" && aim.target < aim.baseline);

const reaches = (aim: Aim, value: number, mark: number): boolean =>
  lowerIsBetter(aim) ? value <= mark : value >= mark;

const within = (terms: GoalTerms, date: Day): boolean =>
  date >= terms.startsOn && date <= terms.deadline;

const oldestFirst = <T extends { date: Day }>(items: readonly T[]): T[] =>
  [...items].sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)));

function whyNotCounted(terms: GoalTerms, swim: TimedSwim): NearMiss["reason"] | null {
  if (swim.disqualified) return "disqualified";
  if (swim.course !== terms.course) return "otherCourse";
  if (swim.date < terms.startsOn) return "beforeStart";
  if (swim.date > terms.deadline) return "afterDeadline";
  return swim.confirmed || terms.selfSet ? null : "unconfirmed";
}

const swimPoint = ({ id, date, timeMs, meet }: TimedSwim): GoalPoint => ({
  date,
  value: timeMs,
  swim: { id, meet },
});

/** The figure after each record that counts, oldest first: one point a swim, week, day or month. */
export function goalPoints(terms: GoalTerms, records: GoalRecords): GoalPoint[] {
  const latest = new Map<string, GoalPoint>();
  const counted = <T extends { date: Day }>(items: readonly T[] = []): T[] =>
    oldestFirst(items.filter(({ date }) => within(terms, date)));

  switch (terms.metric) {
    case "eventTime":
      return counted(records.swims)
        .filter((swim) => swim.event === terms.event && !whyNotCounted(terms, swim))
        .map(swimPoint);
    case "weeklyDistance":
      for (const { date, distanceM } of counted(records.distances)) {
        const week = mondayOf(date);
        latest.set(week, { date, value: (latest.get(week)?.value ?? 0) + distanceM });
      }
      return [...latest.values()];
    case "attendancePct": {
      let attended = 0;
      counted(records.sessions).forEach((session, index) => {
        attended += Number(session.attended);
        latest.set(session.date, { date: session.date, value: (attended * 100) / (index + 1) });
      });
      return [...latest.values()];
    }
    case "weight":
      return counted(
        records.weights
          ?.filter(({ month }) => month >= monthOf(terms.startsOn))
          .map(({ month, weightKg }) => ({
            date: laterDay(`${month}-01`, terms.startsOn),
            value: weightKg,
          })),
      );
  }
}

/** From 0 to 1, and 1 when achieved. */
export function goalProgress(goal: Aim & Pick<GoalOutcome, "current" | "achievedOn">): number {
  if (goal.achievedOn) return 1;
  const from = goal.metric === "attendancePct" ? 0 : goal.baseline;
  return Math.min(1, Math.max(0, (goal.current - from) / (goal.target - from)));
}

function lastDayOnTrack(terms: GoalTerms, current: number): Day | null {
  if (terms.metric === "attendancePct") return null;
  const length = daysBetween(terms.startsOn, terms.deadline) + 1;
  const progress = goalProgress({ ...terms, current, achievedOn: null });
  const daysEarned = Math.floor(progress * length + SLACK);
  return daysEarned > 0 ? addDays(terms.startsOn, daysEarned - 1) : null;
}

export function decideGoal(terms: GoalTerms, records: GoalRecords): GoalOutcome {
  // A time or a week, once swum, stands. Attendance and weight are as they are now.
  const bestStands = terms.metric === "eventTime" || terms.metric === "weeklyDistance";
  const points = goalPoints(terms, records);
  let decisive: GoalPoint | undefined;
  let achievedOn: Day | null = null;
  for (const point of points) {
    if (!decisive || !bestStands || !reaches(terms, decisive.value, point.value)) decisive = point;
    achievedOn = reaches(terms, decisive.value, terms.target) ? (achievedOn ?? point.date) : null;
  }
  const current = decisive?.value ?? terms.baseline;
  return {
    current,
    currentOn: decisive?.date ?? null,
    lastResultOn: points.at(-1)?.date ?? null,
    resultCount:
      terms.metric === "attendancePct"
        ? (records.sessions ?? []).filter(({ date }) => within(terms, date)).length
        : points.length,
    achievedOn,
    onTrackUntil: achievedOn ? terms.deadline : lastDayOnTrack(terms, current),
  };
}

export const nearMissRange = (terms: GoalTerms): DayRange => ({
  from: addDays(terms.startsOn, -NEAR_MISS_DAYS),
  to: addDays(terms.deadline, NEAR_MISS_DAYS),
});

/** Swims close to the goal's dates that beat its current time but do not count, fastest first. */
export function nearMisses(
  goal: GoalTerms & Pick<GoalOutcome, "current">,
  records: GoalRecords,
): NearMiss[] {
  const { from, to } = nearMissRange(goal);
  return (records.swims ?? [])
    .filter(({ event, timeMs }) => event === goal.event && timeMs < goal.current)
    .filter(({ date }) => date >= from && date <= to)
    .flatMap((swim) => {
      const reason = whyNotCounted(goal, swim);
      return reason ? [{ ...swimPoint(swim), reason }] : [];
    })
    .sort((a, b) => a.value - b.value)
    .slice(0, NEAR_MISSES_SHOWN);
}

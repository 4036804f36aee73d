import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { clientId, course, day, done, id, pageOf, pageQuery } from "./fields";
import { swimEvent } from "./results";

export const goalMetric = z.enum(
  ["eventTime", "weeklyDistance", "attendancePct", "weight"],
  "Choose what to measure.",
);
export type GoalMetric = z.infer<typeof goalMetric>;

const goalStatus = z.enum(["active", "achieved", "missed"]);
/** `waiting` has no result yet, so it is neither on track nor behind. */
export const goalStanding = z.enum(["achieved", "onTrack", "behind", "waiting", "missed"]);
export type GoalStanding = z.infer<typeof goalStanding>;
export const boardGroup = z.enum(["achieved", "onTrack", "behind", "dueSoon", "quiet", "missed"]);
export type BoardGroup = z.infer<typeof boardGroup>;

/** What the coach decided. Figures are in milliseconds, metres, percent or kilograms. */
const goalTerms = z.object({
  metric: goalMetric,
  event: z.string().nullable(),
  course: course.nullable(),
  baseline: z.number(),
  target: z.number(),
  startsOn: day,
  deadline: day,
  /** The swimmer set it, not staff. */
  selfSet: z.boolean(),
});
export type GoalTerms = z.infer<typeof goalTerms>;

/** What the records make of those terms. It does not depend on today's date. */
const goalOutcome = z.object({
  current: z.number(),
  /** The date of the record that set `current`; null with no record yet. */
  currentOn: day.nullable(),
  lastResultOn: day.nullable(),
  /** The swims, weeks, held sessions or readings that counted. */
  resultCount: z.int(),
  /** The date since which the target has been met; null while it is not. */
  achievedOn: day.nullable(),
  /** The last day on which the goal is on track if no further result comes. */
  onTrackUntil: day.nullable(),
});
export type GoalOutcome = z.infer<typeof goalOutcome>;

export const goal = z.object({
  id,
  swimmerId: id,
  swimmerName: z.string(),
  ...goalTerms.shape,
  ...goalOutcome.shape,
  status: goalStatus,
  standing: goalStanding,
  progressPct: z.number(),
  /** Swim metres so far this week, for a weekly distance goal under way. */
  thisWeekM: z.number().nullable(),
});
export type Goal = z.infer<typeof goal>;

/** What a newly saved result brought about, for the record dialog. */
export const resultNews = z.object({
  /** The fastest of the swimmer's other counted swims of that event and course. */
  previousBestMs: z.int().nullable(),
  achievedGoals: z.array(goal),
});
export type ResultNews = z.infer<typeof resultNews>;

const goalPoint = z.object({
  date: day,
  value: z.number(),
  /** The swim behind the point, for a time goal. */
  swim: z.object({ id, meet: z.string().nullable() }).optional(),
});
export type GoalPoint = z.infer<typeof goalPoint>;

const nearMiss = goalPoint.extend({
  reason: z.enum(["disqualified", "otherCourse", "beforeStart", "afterDeadline", "unconfirmed"]),
});
export type NearMiss = z.infer<typeof nearMiss>;

export const goalPage = goal.extend({ points: z.array(goalPoint), nearMisses: z.array(nearMiss) });
export type GoalPage = z.infer<typeof goalPage>;

export const goalBoard = pageOf(goal).extend({
  counts: z.record(boardGroup, z.int()),
  /** Goals whose deadline has not passed. */
  open: z.int(),
  /** Of those, the ones achieved or on track: the dashboard's figure. */
  goalsOnTrack: z.int(),
});
export type GoalBoard = z.infer<typeof goalBoard>;

const goalFigures = z.object({
  baseline: z.number("Enter the baseline."),
  target: z.number("Enter the target."),
});
const goalDetails = goalFigures.extend({
  event: swimEvent.nullish(),
  /** The academy's pool when left out. */
  course: course.nullish(),
  /** When left out, today, or the deadline if that has passed. */
  startsOn: day.optional(),
  deadline: day,
});

export const newGoal = goalDetails.extend({ id: clientId, swimmerId: id, metric: goalMetric });
export type NewGoal = z.output<typeof newGoal>;

const perSwimmer = { id: true, swimmerId: true, baseline: true, target: true } as const;
export const batchGoal = newGoal.omit(perSwimmer).extend({
  swimmers: z
    .array(newGoal.pick(perSwimmer))
    .min(1, "Include at least one swimmer.")
    .max(LIMITS.swimmersPerSave, "Set fewer goals at once."),
});
export type BatchGoal = z.output<typeof batchGoal>;

export const baselineSuggestion = z.object({
  swimmerId: id,
  swimmerName: z.string(),
  /** Null when the swimmer has no record to go by. */
  baseline: z.number().nullable(),
  /** The date of the record it comes from. */
  on: day.nullable(),
  /** The swimmer already has such a goal under way. */
  hasGoal: z.boolean(),
});
export type BaselineSuggestion = z.infer<typeof baselineSuggestion>;

const whose = { swimmerId: id.optional(), batchId: id.optional() };

export const goalsApi = {
  list: endpoint({
    method: "GET",
    path: "/goals",
    summary: "Goals, latest deadline first",
    query: pageQuery.extend(whose),
    response: pageOf(goal),
  }),
  board: endpoint({
    method: "GET",
    path: "/goals/board",
    summary: "Open and recently ended goals, counted by group and listed by nearest deadline",
    query: pageQuery.extend({ batchId: id.optional(), group: boardGroup.optional() }),
    response: goalBoard,
  }),
  baselines: endpoint({
    method: "GET",
    path: "/goals/baselines",
    summary: "Baselines taken from the records of one swimmer or a batch",
    query: z.object({
      ...whose,
      metric: goalMetric,
      event: swimEvent.optional(),
      course: course.optional(),
    }),
    response: pageOf(baselineSuggestion),
  }),
  create: endpoint({
    method: "POST",
    path: "/goals",
    summary: "Set a goal",
    body: newGoal,
    response: goal,
  }),
  createMany: endpoint({
    method: "POST",
    path: "/goals/batch",
    summary: "Set one goal for many swimmers, each with their own figures, all or none",
    body: batchGoal,
    response: pageOf(goal),
  }),
  get: endpoint({
    method: "GET",
    path: "/goals/:id",
    summary: "One goal, with the results that counted and the near misses that did not",
    response: goalPage,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/goals/:id",
    summary: "Edit or extend a goal",
    body: goalDetails.partial(),
    response: goal,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/goals/:id",
    summary: "Delete a goal",
    response: done,
  }),
};

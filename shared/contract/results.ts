import { z } from "zod";
import { LIMITS } from "../limits";
import { eventOf, parseEvent, SWIM_TIME_LIMIT_MS } from "../rules/swimTimes";
import { endpoint } from "./endpoint";
import { course, day, id, pageOf, pageQuery } from "./fields";

const BAD_EVENT = "Choose an event, such as 50 free.";
export const swimEvent = z
  .string(BAD_EVENT)
  .max(20, { error: BAD_EVENT, abort: true })
  .refine((typed) => parseEvent(typed) !== null, BAD_EVENT)
  .overwrite((typed) => {
    const parts = parseEvent(typed);
    return parts ? eventOf(parts.distanceM, parts.stroke) : typed;
  });

const BAD_TIME = "Enter a time such as 1:05.20. Seconds and minutes stop at 59.";
const swimTime = z.int(BAD_TIME).positive(BAD_TIME).lt(SWIM_TIME_LIMIT_MS, BAD_TIME);

/** What a time trial and a competition result have in common. */
export const result = z.object({
  id,
  source: z.enum(["trial", "competition"]),
  swimmerId: id,
  swimmerName: z.string(),
  event: z.string(),
  course,
  date: day,
  timeMs: z.int(),
  disqualified: z.boolean(),
  /** False while a result that the swimmer recorded waits for staff. */
  confirmed: z.boolean(),
  /** The swimmer's fastest counted swim of this event and course. */
  personalBest: z.boolean(),
});
export type Result = z.infer<typeof result>;

export const resultDetails = z.object({
  event: swimEvent,
  /** The academy's pool when left out. */
  course: course.optional(),
  date: day,
  timeMs: swimTime,
  disqualified: z.boolean().optional(),
});

export const resultFilter = pageQuery.extend({
  swimmerId: id.optional(),
  batchId: id.optional(),
  event: swimEvent.optional(),
  course: course.optional(),
});
export type ResultFilter = z.output<typeof resultFilter>;

export const bestTime = result
  .pick({ id: true, swimmerId: true, event: true, course: true, date: true, timeMs: true })
  .extend({ swims: z.int() });
export type BestTime = z.infer<typeof bestTime>;

export const swimmerForm = z.object({
  swimmerId: id,
  swimmerName: z.string(),
  bestMs: z.int(),
  bestOn: day,
  firstMs: z.int(),
  latestMs: z.int(),
  /** How much faster the best swim is than the first; null with a single swim. */
  improvementPct: z.number().nullable(),
  swims: z.int(),
  /** Equal times share a rank. */
  rank: z.int(),
});
export type SwimmerForm = z.infer<typeof swimmerForm>;

const eventQuery = z.object({ event: swimEvent, course: course.optional() });

export const resultsApi = {
  bests: endpoint({
    method: "GET",
    path: "/results/bests",
    summary: "Personal bests per event and course, of one swimmer or a batch",
    query: resultFilter.omit({ cursor: true, limit: true }),
    response: pageOf(bestTime),
  }),
  compare: endpoint({
    method: "GET",
    path: "/results/compare",
    summary: "The counted swims of one event, for swimmers given as comma-separated ids",
    query: eventQuery.extend({
      swimmerIds: z
        .string("Choose a swimmer.")
        .transform((ids) => ids.split(","))
        .pipe(z.array(id).max(LIMITS.swimmersCompared, "Compare fewer swimmers at once.")),
    }),
    response: z.object({
      ranking: z.array(swimmerForm),
      swims: z.array(result.pick({ swimmerId: true, date: true, timeMs: true })),
    }),
  }),
  ranking: endpoint({
    method: "GET",
    path: "/results/ranking",
    summary: "A batch's ranking and improvement in one event, optionally since a date",
    query: eventQuery.extend({ batchId: id, from: day.optional() }),
    response: z.object({ ranking: z.array(swimmerForm), withoutTime: z.int() }),
  }),
};

import { z } from "zod";
import { LIMITS } from "../limits";
import { wholeTotalOf } from "../rules/activity";
import { endpoint } from "./endpoint";
import { clientId, day, done, id, pageOf, pageQuery } from "./fields";

export const ACTIVITY_KINDS = ["swim", "dryland"] as const;

const BAD_DISTANCE = "Enter whole metres, up to 100 km.";
const BAD_DURATION = "Enter how long it took, up to 24 hours.";
const BAD_STROKES = "Enter a whole number of strokes.";
const strokes = z.int(BAD_STROKES).min(0, BAD_STROKES).max(2_000_000, BAD_STROKES).nullable();

const lap = z.object({
  n: z.int().min(1).max(LIMITS.fileRows),
  distanceM: z.number().positive("A lap's distance must be more than 0."),
  durationS: z.number().positive("A lap's duration must be more than 0."),
  strokes: strokes.default(null),
});
export type Lap = z.output<typeof lap>;

const activityDetails = z.object({
  date: day,
  kind: z.enum(ACTIVITY_KINDS, "Choose swim or dryland."),
  distanceM: z.int(BAD_DISTANCE).min(0, BAD_DISTANCE).max(LIMITS.activityMetres, BAD_DISTANCE),
  durationS: z.int(BAD_DURATION).min(1, BAD_DURATION).max(LIMITS.activitySeconds, BAD_DURATION),
  strokes: strokes.optional(),
});

export const newActivity = activityDetails
  .extend({ id: clientId, swimmerId: id })
  .refine(({ kind, distanceM }) => kind === "dryland" || distanceM > 0, {
    path: ["distanceM"],
    error: "Enter the metres swum.",
  });
export type NewActivity = z.output<typeof newActivity>;

export const activity = z.object({
  id,
  swimmerId: id,
  date: day,
  kind: z.enum(ACTIVITY_KINDS),
  distanceM: z.int(),
  durationS: z.int(),
  strokes: z.int().nullable(),
  source: z.enum(["manual", "watch"]),
  laps: z.array(lap),
});
export type Activity = z.output<typeof activity>;

const totals = activityDetails.omit({ date: true, kind: true });
const TOO_MANY = "This file holds too many swims. Export a shorter period.";

export const watchImport = z.object({
  swimmerId: id,
  /** The file has no dates, so the swim's was typed. */
  dateTyped: z.boolean().default(false),
  swims: z
    .array(
      z.object({
        id: clientId,
        date: day,
        laps: z
          .array(lap)
          .min(1, "A swim needs at least one lap.")
          .refine(
            (laps) => totals.safeParse(wholeTotalOf(laps)).success,
            "One day's laps do not add up to a possible swim. Check the file.",
          ),
        /** Swims logged for the same day, which this one takes the place of. */
        replaces: z.array(id).max(LIMITS.pageSize).default([]),
      }),
    )
    .min(1, "This file holds no laps.")
    .max(LIMITS.watchSwims, TOO_MANY)
    .refine((swims) => swims.flatMap(({ laps }) => laps).length <= LIMITS.watchLaps, TOO_MANY),
});
export type WatchImport = z.output<typeof watchImport>;

const week = z.object({ monday: day, distanceM: z.int(), durationS: z.int(), sessions: z.int() });
export type ActivityWeek = z.infer<typeof week>;

export const activitiesApi = {
  list: endpoint({
    method: "GET",
    path: "/activities",
    summary: "Logged swims and dryland work, newest first",
    query: pageQuery.extend({ swimmerId: id.optional(), from: day.optional(), to: day.optional() }),
    response: pageOf(activity),
  }),
  weeks: endpoint({
    method: "GET",
    path: "/activities/weeks",
    summary: "A swimmer's last twelve weeks, oldest first: metres swum, and all time trained",
    query: z.object({ swimmerId: id }),
    response: z.object({ weeks: z.array(week) }),
  }),
  create: endpoint({
    method: "POST",
    path: "/activities",
    summary: "Log an activity",
    body: newActivity,
    response: activity,
  }),
  importWatch: endpoint({
    method: "POST",
    path: "/activities/imports",
    summary: "Save the swims read from a watch file; those already saved add nothing",
    body: watchImport,
    response: z.object({ added: z.array(activity), repeated: z.int(), replaced: z.int() }),
  }),
  get: endpoint({
    method: "GET",
    path: "/activities/:id",
    summary: "One activity",
    response: activity,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/activities/:id",
    summary: "Correct an activity that was typed in",
    body: activityDetails.partial(),
    response: activity,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/activities/:id",
    summary: "Delete an activity",
    response: done,
  }),
};

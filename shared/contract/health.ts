import { z } from "zod";
import { isPossibleBuild } from "../rules/health";
import { endpoint } from "./endpoint";
import { clientId, done, id, month, pageOf, pageQuery } from "./fields";

function reading(what: string, least: number, most: number, unit: string): z.ZodNumber {
  const message = `Enter ${what} from ${least} to ${most} ${unit}.`;
  return z.number(message).min(least, message).max(most, message);
}

const healthDetails = z.object({
  month,
  heightCm: reading("a height", 50, 250, "cm"),
  weightKg: reading("a weight", 5, 250, "kg"),
  restingHr: reading("a heart rate", 25, 200, "bpm").int("Enter whole beats.").nullish(),
  vitD_ngml: reading("a level", 1, 300, "ng/mL").nullish(),
  b12_pgml: reading("a level", 20, 5000, "pg/mL").nullish(),
  hb_gdl: reading("a level", 2, 25, "g/dL").nullish(),
});

export const newHealthMetric = healthDetails
  .extend({ id: clientId, swimmerId: id })
  .refine(({ heightCm, weightKg }) => isPossibleBuild(heightCm, weightKg), {
    path: ["weightKg"],
    error: "This weight doesn't fit this height. Check both.",
    when: ({ issues }) => issues.length === 0,
  });
export type NewHealthMetric = z.output<typeof newHealthMetric>;

export const healthMetric = healthDetails.extend({ id, swimmerId: id, bmi: z.number() });
export type HealthMetric = z.output<typeof healthMetric>;

export const MONTH_TAKEN = "This month already has a record. Edit that one instead.";

export const healthApi = {
  list: endpoint({
    method: "GET",
    path: "/health-metrics",
    summary: "Monthly health records, newest first",
    query: pageQuery.extend({ swimmerId: id.optional() }),
    response: pageOf(healthMetric),
  }),
  create: endpoint({
    method: "POST",
    path: "/health-metrics",
    summary: "Record a month's health; a swimmer has one record a month",
    body: newHealthMetric,
    response: healthMetric,
  }),
  get: endpoint({
    method: "GET",
    path: "/health-metrics/:id",
    summary: "One health record",
    response: healthMetric,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/health-metrics/:id",
    summary: "Correct a health record",
    body: healthDetails.partial(),
    response: healthMetric,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/health-metrics/:id",
    summary: "Delete a health record",
    response: done,
  }),
};

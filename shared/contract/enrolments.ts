import { z } from "zod";
import { LIMITS } from "../limits";
import { warnings } from "./batches";
import { endpoint } from "./endpoint";
import { day, done, id, pageOf, pageQuery } from "./fields";

const enrolment = z.object({
  id,
  swimmerId: id,
  swimmerName: z.string(),
  batchId: id,
  main: z.boolean(),
  from: day,
  /** The last day. */
  to: day.nullable(),
});
export type Enrolment = z.infer<typeof enrolment>;

const NOBODY = "Choose at least one swimmer.";

/** With both batches it is a move; with one, the swimmers join or leave a second batch. */
export const enrolmentChange = z
  .object({
    swimmerIds: z.array(id, NOBODY).min(1, NOBODY).max(LIMITS.swimmersPerSave),
    fromBatchId: id.optional(),
    toBatchId: id.optional(),
    effectiveOn: day.optional(),
  })
  .refine((change) => change.fromBatchId !== change.toBatchId, {
    path: ["toBatchId"],
    error: "Choose another batch.",
  });
export type EnrolmentChange = z.output<typeof enrolmentChange>;

export const enrolmentsApi = {
  list: endpoint({
    method: "GET",
    path: "/enrolments",
    summary: "A batch's current and coming enrolments, by name",
    query: pageQuery.extend({ batchId: id }),
    response: pageOf(enrolment),
  }),
  change: endpoint({
    method: "POST",
    path: "/enrolments",
    summary: "Move swimmers between batches, or add them to or take them out of one, from a date",
    body: enrolmentChange,
    response: done,
  }),
  preview: endpoint({
    method: "POST",
    path: "/enrolments/preview",
    summary: "The full batch and clashes that such a change would bring; saves nothing",
    body: enrolmentChange,
    response: warnings,
  }),
};

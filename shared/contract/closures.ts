import { z } from "zod";
import { LIMITS } from "../limits";
import { daysBetween } from "../rules/calendar";
import { endpoint } from "./endpoint";
import { clientId, day, done, id, pageOf, pageQuery, requiredText } from "./fields";

/** With no `batchIds`, it closes every batch, later ones too. */
const closure = z.object({ id, from: day, to: day, reason: z.string(), batchIds: z.array(id) });
export type Closure = z.infer<typeof closure>;

export const closureForm = z
  .object({
    id: clientId,
    from: day,
    to: day,
    reason: requiredText("Say why, for swimmers and parents."),
    batchIds: z.array(id).max(LIMITS.batchesPerClosure).optional(),
  })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "The last day can't be before the first.",
  })
  .refine(({ from, to }) => !(daysBetween(from, to) >= LIMITS.closureDays), {
    path: ["to"],
    error: "A closure lasts a year at most.",
  });
export type NewClosure = z.output<typeof closureForm>;

export const closuresApi = {
  list: endpoint({
    method: "GET",
    path: "/closures",
    summary: "Closures, latest first",
    query: pageQuery,
    response: pageOf(closure),
  }),
  create: endpoint({
    method: "POST",
    path: "/closures",
    summary: "Close the pool for some dates, cancelling the planned sessions in them",
    body: closureForm,
    response: closure,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/closures/:id",
    summary: "Remove a closure, restoring the sessions that it cancelled",
    response: done,
  }),
};

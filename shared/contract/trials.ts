import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { clientId, done, id, pageOf } from "./fields";
import { resultNews } from "./goals";
import { result, resultDetails, resultFilter } from "./results";

export const trial = result.extend({ coachUid: id });
export type Trial = z.infer<typeof trial>;

export const newTrial = resultDetails.extend({ id: clientId, swimmerId: id });
export type NewTrial = z.output<typeof newTrial>;

export const batchTrial = resultDetails.pick({ event: true, course: true, date: true }).extend({
  times: z
    .array(newTrial.omit({ event: true, course: true, date: true }))
    .min(1, "Enter at least one time.")
    .max(LIMITS.swimmersPerSave, "Save fewer times at once."),
});

export const trialsApi = {
  list: endpoint({
    method: "GET",
    path: "/trials",
    summary: "Time trials, newest first",
    query: resultFilter,
    response: pageOf(trial),
  }),
  create: endpoint({
    method: "POST",
    path: "/trials",
    summary: "Record a time trial",
    body: newTrial,
    response: trial.extend(resultNews.shape),
  }),
  createMany: endpoint({
    method: "POST",
    path: "/trials/batch",
    summary: "Record one event's trial for many swimmers, all or none",
    body: batchTrial,
    response: pageOf(trial.extend(resultNews.shape)),
  }),
  get: endpoint({ method: "GET", path: "/trials/:id", summary: "One time trial", response: trial }),
  update: endpoint({
    method: "PATCH",
    path: "/trials/:id",
    summary: "Correct a time trial",
    body: resultDetails.partial(),
    response: trial,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/trials/:id",
    summary: "Delete a time trial",
    response: done,
  }),
};

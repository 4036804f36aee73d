import { z } from "zod";
import { endpoint } from "./endpoint";
import { clientId, day, done, id, note, pageOf, pageQuery, requiredText } from "./fields";

export const SEVERITIES = ["minor", "moderate", "severe"] as const;
export const INJURY_STATUSES = ["active", "recovering", "cleared"] as const;

const status = z.enum(INJURY_STATUSES, "Choose how it stands.");

const injuryDetails = z.object({
  bodyPart: requiredText("Say where it hurts, such as right shoulder."),
  date: day,
  severity: z.enum(SEVERITIES, "Choose how bad it is."),
  status,
  notes: note,
});

export const newInjury = injuryDetails.extend({
  id: clientId,
  swimmerId: id,
  status: status.default("active"),
  notes: note.default(""),
});
export type NewInjury = z.output<typeof newInjury>;

export const injury = injuryDetails.extend({
  id,
  swimmerId: id,
  /** Entered on the swimmer's login, which cannot change what staff entered. */
  enteredBySwimmer: z.boolean(),
});
export type Injury = z.output<typeof injury>;

export const injuriesApi = {
  list: endpoint({
    method: "GET",
    path: "/injuries",
    summary: "Injuries, newest first",
    query: pageQuery.extend({ swimmerId: id.optional(), status: status.optional() }),
    response: pageOf(injury),
  }),
  create: endpoint({
    method: "POST",
    path: "/injuries",
    summary: "Record an injury",
    body: newInjury,
    response: injury,
  }),
  get: endpoint({ method: "GET", path: "/injuries/:id", summary: "One injury", response: injury }),
  update: endpoint({
    method: "PATCH",
    path: "/injuries/:id",
    summary: "Update an injury",
    body: injuryDetails.partial(),
    response: injury,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/injuries/:id",
    summary: "Delete an injury",
    response: done,
  }),
};

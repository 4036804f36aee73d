import { z } from "zod";
import { endpoint } from "./endpoint";
import { clientId, done, flag, id, note, pageOf, requiredText } from "./fields";
import { resultNews } from "./goals";
import { result, resultDetails, resultFilter } from "./results";

export const meetLevel = z.enum(
  ["club", "district", "state", "national", "international"],
  "Choose the meet's level.",
);
export type MeetLevel = z.infer<typeof meetLevel>;
export const medal = z.enum(["none", "gold", "silver", "bronze"], "Choose a medal, or none.");
export type Medal = z.infer<typeof medal>;

export const competition = result.extend({
  meet: z.string(),
  level: meetLevel,
  rank: z.int().nullable(),
  medal,
  feedback: z.string(),
  /** The swimmer entered it, not staff. */
  selfRecorded: z.boolean(),
});
export type Competition = z.infer<typeof competition>;

const BAD_RANK = "Enter a place from 1 to 9,999.";
const competitionDetails = resultDetails.extend({
  meet: requiredText("Enter the meet's name."),
  level: meetLevel,
  rank: z.int(BAD_RANK).min(1, BAD_RANK).max(9999, BAD_RANK).nullish(),
  medal,
  feedback: note.optional(),
});

export const newCompetition = competitionDetails.extend({ id: clientId, swimmerId: id });
export type NewCompetition = z.output<typeof newCompetition>;

export const medalTally = z.object({ gold: z.int(), silver: z.int(), bronze: z.int() });
export type MedalTally = z.infer<typeof medalTally>;

export const competitionsApi = {
  list: endpoint({
    method: "GET",
    path: "/competitions",
    summary: "Competition results, newest first",
    query: resultFilter.extend({ confirmed: flag.optional() }),
    response: pageOf(competition),
  }),
  medals: endpoint({
    method: "GET",
    path: "/medals",
    summary: "Medals won by a swimmer, a batch or the academy",
    query: resultFilter.pick({ swimmerId: true, batchId: true }),
    response: medalTally,
  }),
  create: endpoint({
    method: "POST",
    path: "/competitions",
    summary: "Record a competition result; a swimmer's own waits for staff to confirm it",
    body: newCompetition,
    response: competition.extend(resultNews.shape),
  }),
  get: endpoint({
    method: "GET",
    path: "/competitions/:id",
    summary: "One competition result",
    response: competition,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/competitions/:id",
    summary: "Correct a competition result",
    body: competitionDetails.partial(),
    response: competition,
  }),
  confirm: endpoint({
    method: "POST",
    path: "/competitions/:id/confirm",
    summary: "Confirm a result that the swimmer recorded",
    response: competition,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/competitions/:id",
    summary: "Delete a competition result",
    response: done,
  }),
};

import { z } from "zod";
import { END_AFTER_START, endsAfterStart, warnings } from "./batches";
import { endpoint } from "./endpoint";
import { clientId, clockTime, day, id, note, pageOf, pageQuery, requiredText } from "./fields";

const sessionStatus = z.enum(["planned", "held", "cancelled"]);

export const session = z.object({
  id,
  batchId: id,
  batchName: z.string(),
  date: day,
  start: clockTime,
  end: clockTime,
  status: sessionStatus,
  /** Who takes it: the substitute, if there is one. */
  coachUid: id,
  coachName: z.string(),
  substituteUid: id.nullable(),
  note: z.string(),
  cancelledBy: z.enum(["hand", "closure", "edit"]).nullable(),
  cancelReason: z.string(),
  extra: z.boolean(),
  hasPlan: z.boolean(),
  /** Swimmers enrolled that day, and those marked present or late. Null for a swimmer's login. */
  headcount: z.int().nullable(),
  attended: z.int().nullable(),
});
export type Session = z.infer<typeof session>;

const timing = z.object({ date: day, start: clockTime, end: clockTime });
export const moveForm = timing.refine(endsAfterStart, END_AFTER_START);
export const cancelForm = z.object({ reason: requiredText("Say why, for swimmers and parents.") });

const sessionEdit = timing
  .extend({ status: sessionStatus, substituteUid: id.nullable(), note, ...cancelForm.shape })
  .partial()
  .refine(endsAfterStart, END_AFTER_START);
export type SessionEdit = z.output<typeof sessionEdit>;

export const extraSessionForm = timing
  .extend({ id: clientId, batchId: id, substituteUid: id.nullish(), note: note.optional() })
  .refine(endsAfterStart, END_AFTER_START);
export type ExtraSession = z.output<typeof extraSessionForm>;

export const sessionsApi = {
  list: endpoint({
    method: "GET",
    path: "/sessions",
    summary: "Sessions by date and time; a swimmer's login gets its own",
    query: pageQuery.extend({
      from: day.optional(),
      to: day.optional(),
      batchId: id.optional(),
      swimmerId: id.optional(),
    }),
    response: pageOf(session),
  }),
  get: endpoint({
    method: "GET",
    path: "/sessions/:id",
    summary: "One session",
    response: session,
  }),
  create: endpoint({
    method: "POST",
    path: "/sessions",
    summary: "Add an extra session",
    body: extraSessionForm,
    response: session,
  }),
  preview: endpoint({
    method: "POST",
    path: "/sessions/preview",
    summary: "The clashes of a new session, or of the one with this `id`; saves nothing",
    body: extraSessionForm,
    response: warnings,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/sessions/:id",
    summary: "Start, cancel, restore or move a session, or set its substitute or note",
    body: sessionEdit,
    response: session,
  }),
};

import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { clientId, day, done, id, instant, note, pageOf, pageQuery, requiredText } from "./fields";
import { workout, workoutRows } from "./workout";

export const planType = z.enum(["swim", "dryland"], "Choose swim or dryland.");
export type PlanType = z.infer<typeof planType>;

const ids = z.array(id).max(LIMITS.planAssignees, `Choose ${LIMITS.planAssignees} at most.`);
const assignees = z.object({ swimmerIds: ids.default([]), batchIds: ids.default([]) });
export type Assignees = z.infer<typeof assignees>;

const target = z.object({
  event: z.string(),
  effortPct: z.int(),
  bestMs: z.int(),
  targetMs: z.int(),
});
export type Target = z.infer<typeof target>;

const completion = z.object({
  planId: id,
  swimmerId: id,
  doneAt: instant,
  note: z.string(),
  /** Whether the plan's metres are in the swimmer's activity log. */
  logged: z.boolean(),
});
export type Completion = z.infer<typeof completion>;

const swimmerShare = z.object({ targets: z.array(target), completion: completion.nullable() });

export const planTemplate = z.object({
  id,
  title: z.string(),
  type: planType,
  sets: workoutRows,
  distanceM: z.int(),
});
export type PlanTemplate = z.infer<typeof planTemplate>;

export const plan = planTemplate.extend({
  academyId: id,
  /** The session's date, for a plan attached to one. */
  date: day,
  sessionId: id.nullable(),
  session: z
    .object({
      batchId: id,
      batchName: z.string(),
      start: z.string(),
      end: z.string(),
      cancelled: z.boolean(),
    })
    .nullable(),
  /** A swimmer's login finds no other swimmer here. */
  assignees,
  createdBy: id,
  /** How many swimmers have marked it done; a swimmer's login counts only itself. */
  doneCount: z.int(),
  /** The swimmer's own part, for a swimmer's login or with `swimmerId`. */
  mine: swimmerShare.nullable(),
});
export type Plan = z.infer<typeof plan>;

const squadMember = swimmerShare.extend({
  swimmerId: id,
  name: z.string(),
  /** Injuries that are not cleared. */
  injuries: z.array(z.object({ bodyPart: z.string(), status: z.enum(["active", "recovering"]) })),
});
export type SquadMember = z.infer<typeof squadMember>;

const planContent = z.object({
  title: requiredText("Give the plan a title."),
  type: planType,
  sets: workout,
});

export const planDetails = planContent.extend({
  date: day.optional(),
  sessionId: id.nullish(),
  assignees: assignees.optional(),
});

export const completionForm = z.object({
  note: note.optional(),
  /** Also logs the plan's metres as an activity that took this long. */
  logDurationS: z
    .int("Enter 1 to 600 minutes.")
    .min(60, "Enter 1 to 600 minutes.")
    .max(36_000, "Enter 1 to 600 minutes.")
    .optional(),
});

export const plansApi = {
  list: endpoint({
    method: "GET",
    path: "/plans",
    summary: "Plans by date; a swimmer's login gets its own",
    query: pageQuery.extend({
      from: day.optional(),
      to: day.optional(),
      sessionId: id.optional(),
      batchId: id.optional(),
      swimmerId: id.optional(),
    }),
    response: pageOf(plan),
  }),
  get: endpoint({ method: "GET", path: "/plans/:id", summary: "One plan", response: plan }),
  create: endpoint({
    method: "POST",
    path: "/plans",
    summary: "Write a plan for a session, or for swimmers and batches on a date",
    body: planDetails.extend({ id: clientId }),
    response: plan,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/plans/:id",
    summary: "Edit a plan; `sessionId: null` takes it off its session",
    body: planDetails.partial(),
    response: plan,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/plans/:id",
    summary: "Delete a plan; metres already logged from it stay",
    response: done,
  }),
  copyWeek: endpoint({
    method: "POST",
    path: "/plan-copies",
    summary: "Copy the plans of the week before into the week of `week`",
    body: z.object({ week: day, batchId: id.optional() }),
    response: z.object({
      copied: z.int(),
      /** Left out because the week has that plan, or its session has one. */
      alreadyPlanned: z.int(),
      /** Left out because no session runs in its place. */
      noSession: z.int(),
    }),
  }),
  squad: endpoint({
    method: "GET",
    path: "/plans/:id/squad",
    summary: "Everyone a plan is for, with targets, injuries and completions",
    response: z.object({ swimmers: z.array(squadMember) }),
  }),
  complete: endpoint({
    method: "POST",
    path: "/plans/:id/completions",
    summary: "Mark a plan done, or change its note",
    body: completionForm.extend({ swimmerId: id, doneAt: instant.optional() }),
    response: completion,
  }),
  undoCompletion: endpoint({
    method: "DELETE",
    path: "/plans/:id/completions",
    summary: "Mark a plan not done, removing the metres logged from it",
    query: z.object({ swimmerId: id }),
    response: done,
  }),
};

export const planTemplatesApi = {
  list: endpoint({
    method: "GET",
    path: "/plan-templates",
    summary: "The academy's templates by title",
    query: pageQuery,
    response: pageOf(planTemplate),
  }),
  create: endpoint({
    method: "POST",
    path: "/plan-templates",
    summary: "Save a workout as a template",
    body: planContent.extend({ id: clientId }),
    response: planTemplate,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/plan-templates/:id",
    summary: "Edit a template; plans made from it stay as they are",
    body: planContent.partial(),
    response: planTemplate,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/plan-templates/:id",
    summary: "Delete a template",
    response: done,
  }),
};

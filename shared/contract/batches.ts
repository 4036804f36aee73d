import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { clientId, clockTime, day, flag, id, pageOf, pageQuery, requiredText } from "./fields";

export const END_AFTER_START = { path: ["end"], error: "End after the start." };
export const endsAfterStart = ({ start, end }: { start?: string; end?: string }): boolean =>
  !start || !end || start < end;

const NO_WEEKDAY = "Choose at least one day.";
const slotFields = z.object({
  weekdays: z
    .array(z.int(NO_WEEKDAY).min(0).max(6, "A weekday is 0 (Sunday) to 6."), NO_WEEKDAY)
    .min(1, NO_WEEKDAY)
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  start: clockTime,
  end: clockTime,
});
export type Slot = z.infer<typeof slotFields>;

/** A batch's coach and weekly slots from a date on. The first period also covers all earlier days. */
const period = z.object({ from: day, coachUid: id, slots: z.array(slotFields) });
export type Period = z.infer<typeof period>;

/** The coach and slots are those of the latest period of `timetable`. */
export const batch = slotFields.extend({
  id,
  academyId: id,
  name: z.string(),
  coachUid: id,
  coachName: z.string(),
  moreSlots: z.array(slotFields),
  timetable: z.array(period),
  capacity: z.int(),
  /** Swimmers enrolled today. */
  placesTaken: z.int(),
  startsOn: day,
  endsOn: day.nullable(),
  archived: z.boolean(),
});
export type Batch = z.infer<typeof batch>;

const CAPACITY = `Enter 1 to ${LIMITS.batchCapacity} places.`;
const batchFields = slotFields.extend({
  name: requiredText("Enter the batch's name."),
  coachUid: id,
  capacity: z.int(CAPACITY).min(1, CAPACITY).max(LIMITS.batchCapacity, CAPACITY),
  startsOn: day.optional(),
  endsOn: day.nullish(),
  moreSlots: z
    .array(slotFields.refine(endsAfterStart, END_AFTER_START))
    .max(LIMITS.batchSlots - 1, `A batch has at most ${LIMITS.batchSlots} slots.`)
    .optional(),
});

type Terms = Partial<z.output<typeof batchFields>>;

/** What is wrong across a batch's fields, by the field to mend. */
export function batchProblems(terms: Terms): Record<string, string> {
  const problems: Record<string, string> = {};
  if (!endsAfterStart(terms)) problems.end = END_AFTER_START.error;
  if (terms.startsOn && terms.endsOn && terms.endsOn < terms.startsOn) {
    problems.endsOn = "The last day can't be before the first.";
  }
  const slots = [terms, ...(terms.moreSlots ?? [])];
  terms.moreSlots?.forEach(({ weekdays, start }, index) => {
    const repeats = slots
      .slice(0, index + 1)
      .some((other) => other.start === start && other.weekdays?.some((d) => weekdays.includes(d)));
    if (repeats)
      problems[`moreSlots.${index}.start`] = "Another slot starts at this time that day.";
  });
  return problems;
}

function checkTerms(terms: Terms, context: z.RefinementCtx): void {
  for (const [field, message] of Object.entries(batchProblems(terms))) {
    context.addIssue({ code: "custom", path: field.split("."), message });
  }
}

export const batchForm = batchFields
  .extend({ id: clientId, effectiveOn: day.optional() })
  .superRefine(checkTerms);
export type NewBatch = z.output<typeof batchForm>;

const batchEdit = batchFields
  .partial()
  .extend({ effectiveOn: day.optional(), archived: z.boolean().optional() })
  .superRefine(checkTerms);
export type BatchEdit = z.output<typeof batchEdit>;

/** Something to name before saving. The API refuses none of these. */
export const warning = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("full"), batchName: z.string(), taken: z.int(), capacity: z.int() }),
  z.object({
    kind: z.enum(["coach", "swimmer"]),
    name: z.string(),
    /** The other place, and the first day of the clash. */
    batchName: z.string(),
    date: day,
  }),
]);
export type Warning = z.infer<typeof warning>;
export const warnings = z.object({ warnings: z.array(warning) });

const batchPreview = warnings.extend({ added: z.int(), changed: z.int(), cancelled: z.int() });
export type BatchPreview = z.infer<typeof batchPreview>;

export const batchesApi = {
  list: endpoint({
    method: "GET",
    path: "/batches",
    summary: "Batches by name; current ones unless `archived=true`",
    query: pageQuery.extend({ archived: flag.default(false) }),
    response: pageOf(batch),
  }),
  get: endpoint({ method: "GET", path: "/batches/:id", summary: "One batch", response: batch }),
  create: endpoint({
    method: "POST",
    path: "/batches",
    summary: "Create a batch and its sessions",
    body: batchForm,
    response: batch,
  }),
  previewCreate: endpoint({
    method: "POST",
    path: "/batches/preview",
    summary: "The sessions and clashes that a new batch would bring; saves nothing",
    body: batchForm,
    response: batchPreview,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/batches/:id",
    summary: "Edit a batch from `effectiveOn`, today by default",
    body: batchEdit,
    response: batch,
  }),
  previewUpdate: endpoint({
    method: "POST",
    path: "/batches/:id/preview",
    summary: "The sessions that an edit would change, and its clashes; saves nothing",
    body: batchEdit,
    response: batchPreview,
  }),
  archive: endpoint({
    method: "DELETE",
    path: "/batches/:id",
    summary: "Archive a batch, cancelling its sessions to come and keeping its history",
    response: batch,
  }),
};

import { t } from "i18next";
import { z } from "zod";
import { day, id } from "@shared/contract/fields";
import { planDetails, type PlanTemplate } from "@shared/contract/plans";
import { canSwitchView, draftIn, readDraft, type WorkoutDraft } from "./draft";

// The editor shows each fault at its own line or row, so this check needs no message.
const workout = z.custom<WorkoutDraft>((draft) => {
  const reading = readDraft(draft as WorkoutDraft);
  return canSwitchView(reading) && !reading.planFault;
});

export const workoutForm = planDetails.pick({ title: true, type: true }).extend({ workout });
export type WorkoutValues = z.input<typeof workoutForm>;

export const planForm = workoutForm
  .extend({
    date: day,
    audience: z.enum(["session", "assignees"]),
    sessionId: id.nullable(),
    batchIds: z.array(id),
    swimmerIds: z.array(id),
  })
  .refine(({ audience, sessionId }) => audience !== "session" || sessionId, {
    path: ["sessionId"],
    error: () => t("plans:editor.chooseSession"),
    when: () => true,
  })
  .refine(
    ({ audience, batchIds, swimmerIds }) =>
      audience === "session" || batchIds.length + swimmerIds.length > 0,
    { path: ["batchIds"], error: () => t("plans:editor.chooseAssignees"), when: () => true },
  );
export type PlanValues = z.input<typeof planForm>;

type Content = Pick<PlanTemplate, "title" | "type" | "sets">;

/** A new workout starts as text, ready for a paste; an existing one as rows. */
export const workoutValues = (source?: Content): WorkoutValues =>
  source
    ? { title: source.title, type: source.type, workout: draftIn("rows", source.sets) }
    : { title: "", type: "swim", workout: draftIn("text", []) };

export const contentOf = ({ title, type, workout }: WorkoutValues): Content => ({
  title,
  type,
  sets: readDraft(workout).rows,
});

export function planBodyOf(values: PlanValues): z.input<typeof planDetails> {
  const { date, audience, sessionId, batchIds, swimmerIds } = values;
  return audience === "session"
    ? { ...contentOf(values), date, sessionId, assignees: { batchIds: [], swimmerIds: [] } }
    : { ...contentOf(values), date, sessionId: null, assignees: { batchIds, swimmerIds } };
}

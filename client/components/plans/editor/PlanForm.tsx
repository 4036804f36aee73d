import { type ReactElement, useEffect } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { day } from "@shared/contract/fields";
import { plansApi } from "@shared/contract/plans";
import type { Day } from "@shared/rules/calendar";
import { FormScreen, useZodForm } from "@/components/form";
import { useSessionsOfWeek } from "@/hooks/sessions";
import { useSave } from "@/hooks/useWrite";
import { toast } from "@/lib/feedback";
import { readDraft } from "@/lib/plans/draft";
import { planBodyOf, planForm, type PlanValues } from "@/lib/plans/forms";
import { workoutSize } from "../wording";
import { AudienceFields } from "./AudienceFields";
import { TitleFields } from "./TitleFields";
import { WorkoutEditor } from "./WorkoutEditor";

interface Props {
  title: string;
  /** The plan to change; without it a new one is made. */
  planId?: string;
  initial: PlanValues;
  onSaved: (plan: { planId: string; date: Day }) => void;
}

export function PlanForm({ title, planId, initial, onSaved }: Props): ReactElement {
  const { t } = useTranslation("plans");
  const create = useSave(plansApi.create);
  const update = useSave(plansApi.update);
  const form = useZodForm(planForm, initial);
  const [date, audience, sessionId, type, workout] = useWatch({
    control: form.control,
    name: ["date", "audience", "sessionId", "type", "workout"],
  });

  const week = useSessionsOfWeek(day.safeParse(date).data);
  const sessions = (week ?? []).filter(
    (each) => each.date === date && (each.status !== "cancelled" || each.id === sessionId),
  );
  const session = audience === "session" ? sessions.find(({ id }) => id === sessionId) : undefined;
  const leftItsDate =
    sessionId !== null &&
    !sessions.some(({ id }) => id === sessionId) &&
    (!!week || date !== initial.date);
  useEffect(() => {
    if (leftItsDate) form.setValue("sessionId", null);
  }, [form, leftItsDate]);

  async function save(values: PlanValues): Promise<void> {
    const request = { body: planBodyOf(values), label: t("editor.label", { title: values.title }) };
    const { id } = await (planId ? update({ ...request, id: planId }) : create(request));
    toast(t("editor.saved"));
    onSaved({ planId: id, date: values.date });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        compact
        title={title}
        subtitle={workoutSize(t, { type, sets: readDraft(workout).rows }, session)}
        form={form}
        submitLabel={t("editor.save")}
        onSubmit={save}
      >
        <TitleFields />
        <AudienceFields sessions={sessions} />
        <WorkoutEditor session={session} />
      </FormScreen>
    </FormProvider>
  );
}

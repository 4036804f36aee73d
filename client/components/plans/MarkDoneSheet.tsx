import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { type Completion, completionForm, type Plan, plansApi } from "@shared/contract/plans";
import { toIso } from "@shared/rules/calendar";
import { formatMetres } from "@shared/rules/numbers";
import { workoutTotals } from "@shared/rules/workout";
import { CheckField, FormSheet, NumberField, TextField, useZodForm } from "@/components/form";
import { useSave } from "@/hooks/useWrite";
import { serverNow } from "@/lib/clock";
import { toast } from "@/lib/feedback";
import { wholeMinutes } from "./wording";

const doneForm = z.discriminatedUnion("log", [
  completionForm.required({ logDurationS: true }).extend({ log: z.literal(true) }),
  completionForm.extend({ log: z.literal(false), logDurationS: z.custom<number>().optional() }),
]);

interface Props {
  plan: Plan;
  swimmerId: string;
  completion: Completion | null;
  onClose: () => void;
}

export function MarkDoneSheet({ plan, swimmerId, completion, onClose }: Props): ReactElement {
  const { t } = useTranslation("plans");
  const complete = useSave(plansApi.complete);
  const canLog = plan.type === "swim" && plan.distanceM > 0 && !completion?.logged;
  const form = useZodForm(doneForm, {
    note: completion?.note ?? "",
    log: canLog && !completion,
    logDurationS: 60 * wholeMinutes(workoutTotals(plan.sets).durationS),
  });
  const { control } = form;
  const log = useWatch({ control, name: "log" });

  async function save(values: z.output<typeof doneForm>): Promise<void> {
    const logDurationS = values.log ? values.logDurationS : undefined;
    const body = { swimmerId, note: values.note, logDurationS, doneAt: toIso(serverNow()) };
    await complete({ id: plan.id, body, label: t("done.label", { title: plan.title }) });
    toast(t("done.saved"));
    onClose();
  }

  return (
    <FormSheet title={plan.title} form={form} onSubmit={save} onClose={onClose}>
      <TextField
        control={control}
        name="note"
        label={t("done.note")}
        placeholder={t("done.notePlaceholder")}
        multiline
        optional
      />
      {canLog && (
        <CheckField
          control={control}
          name="log"
          label={t("done.log", { metres: formatMetres(plan.distanceM) })}
        />
      )}
      {log && (
        <NumberField
          control={control}
          name="logDurationS"
          label={t("done.minutes")}
          unit={t("done.minutesUnit")}
          scale={60}
        />
      )}
    </FormSheet>
  );
}

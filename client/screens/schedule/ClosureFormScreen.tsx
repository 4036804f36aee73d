import { type ReactElement, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { closureForm, closuresApi, type NewClosure } from "@shared/contract/closures";
import { day } from "@shared/contract/fields";
import { DateField, FormScreen, TextField, useZodForm } from "@/components/form";
import { BatchField } from "@/components/schedule/fields";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";

export default function ClosureFormScreen({
  navigation,
}: ScreenProps<"ClosureForm">): ReactElement {
  const { t } = useTranslation("schedule");
  const today = useToday();
  const save = useSave(closuresApi.create);
  const form = useZodForm(closureForm, { from: today, to: today, reason: "", batchIds: [] });
  const { control } = form;

  // Most closures last a day, so the last day follows the first until it is set.
  const from = day.safeParse(useWatch({ control, name: "from" })).data;
  useEffect(() => {
    if (from && !form.getFieldState("to").isDirty) form.resetField("to", { defaultValue: from });
  }, [form, from]);

  async function submit(body: NewClosure): Promise<void> {
    const label = t("closures.saved", { reason: body.reason });
    toastSaved(await save({ body, label }), label);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("closures.new")}
      subtitle={t("closures.effect")}
      form={form}
      onSubmit={submit}
    >
      <TextField control={control} name="reason" label={t("field.reason")} hint={t("told")} />
      <DateField control={control} name="from" label={t("field.startsOn")} />
      <DateField control={control} name="to" label={t("field.endsOn")} />
      <BatchField
        control={control}
        name="batchIds"
        label={t("batches.title")}
        hint={t("closures.batchesHint")}
        optional
        multiple
      />
    </FormScreen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type ExtraSession, extraSessionForm, sessionsApi } from "@shared/contract/sessions";
import { DateField, FormScreen, TextField, useZodForm } from "@/components/form";
import { confirmChange } from "@/components/schedule/confirmChange";
import { BatchField, CoachField, HoursFields } from "@/components/schedule/fields";
import { whenOf } from "@/components/schedule/wording";
import { useOnlineCall, useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";

export default function ExtraSessionScreen({
  route,
  navigation,
}: ScreenProps<"ExtraSession">): ReactElement {
  const { t } = useTranslation("schedule");
  const today = useToday();
  const save = useSave(sessionsApi.create);
  const preview = useOnlineCall(sessionsApi.preview);
  const form = useZodForm(extraSessionForm, {
    date: route.params?.date ?? today,
    substituteUid: null,
  });
  const { control } = form;

  async function submit(body: ExtraSession): Promise<void> {
    if (!(await confirmChange(preview.mutateAsync({ body })))) return;
    toastSaved(
      await save({ body, label: `${t("extra.title")}: ${whenOf(body)}` }),
      t("extra.added"),
    );
    navigation.goBack();
  }

  return (
    <FormScreen title={t("extra.title")} subtitle={t("told")} form={form} onSubmit={submit}>
      <BatchField control={control} name="batchId" label={t("field.batch")} />
      <DateField control={control} name="date" label={t("field.date")} />
      <HoursFields control={control} start="start" end="end" />
      <CoachField
        control={control}
        name="substituteUid"
        label={t("field.coach")}
        noneLabel={t("field.usualCoach")}
      />
      <TextField
        control={control}
        name="note"
        label={t("field.note")}
        hint={t("field.noteHint")}
        optional
        multiline
      />
    </FormScreen>
  );
}

import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { batchTrial } from "@shared/contract/trials";
import { DateField, FormSheet, upToToday, useZodForm } from "@/components/form";
import { useToday } from "@/lib/clock";
import type { TrialDraft } from "@/lib/goals/trialDraft";
import { RaceField } from "./RacePicker";

interface Props {
  setup: Pick<TrialDraft, "event" | "course" | "date">;
  onChange: (setup: TrialDraft) => void;
  onClose: () => void;
}

const trialSetup = upToToday(batchTrial.omit({ times: true }).required());

export function TrialSetupSheet({ setup, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation(["goals", "common"]);
  const form = useZodForm(trialSetup, setup);
  const today = useToday();
  return (
    <FormSheet
      title={t("batchTrial.setup")}
      form={form}
      submitLabel={t("common:done")}
      onClose={onClose}
      onSubmit={(values) => {
        onChange(values);
        onClose();
      }}
    >
      <FormProvider {...form}>
        <RaceField inSheet />
      </FormProvider>
      <DateField control={form.control} name="date" label={t("field.date")} max={today} />
    </FormSheet>
  );
}

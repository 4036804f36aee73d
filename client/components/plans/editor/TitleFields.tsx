import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { planType } from "@shared/contract/plans";
import { ChoiceField, TextField } from "@/components/form";
import type { WorkoutValues } from "@/lib/plans/forms";
import { PLAN_ICONS } from "../wording";

export function TitleFields(): ReactElement {
  const { t } = useTranslation("plans");
  const { control } = useFormContext<WorkoutValues>();
  const types = planType.options.map((value) => ({
    value,
    label: t(`types.${value}`),
    icon: PLAN_ICONS[value],
  }));
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t("editor.title")}
        placeholder={t("editor.titlePlaceholder")}
      />
      <ChoiceField control={control} name="type" label={t("editor.type")} options={types} />
    </>
  );
}

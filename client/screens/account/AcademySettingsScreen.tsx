import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryState, Screen } from "@/components";
import { ChoiceField, FormScreen, NumberField, TextField, useZodForm } from "@/components/form";
import { useApiQuery } from "@/hooks/useApi";
import { usePendingWrites } from "@/hooks/usePending";
import { useSave } from "@/hooks/useWrite";
import { toast } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";
import { type Academy, academyApi, academySettings } from "@shared/contract/academy";
import { course } from "@shared/contract/fields";

function AcademyForm({
  academy,
  onSaved,
}: {
  academy: Academy;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const form = useZodForm(academySettings, academy);
  const { control } = form;
  const save = useSave(academyApi.update);
  return (
    <FormScreen
      title={t("academy.title")}
      form={form}
      onSubmit={async (body) => {
        await save({ body, label: t("academy.title") });
        toast(t("common:saved"));
        onSaved();
      }}
    >
      <TextField control={control} name="name" label={t("create.name.label")} />
      <TextField control={control} name="city" label={t("create.city.label")} />
      <ChoiceField
        control={control}
        name="course"
        label={t("create.course.label")}
        hint={t("academy.courseHint")}
        options={course.options.map((value) => ({ value, label: t(`course.${value}`) }))}
      />
      <NumberField
        control={control}
        name="lateAfterMinutes"
        label={t("academy.late")}
        hint={t("academy.lateHint")}
        unit={t("academy.minutes")}
      />
      <NumberField
        control={control}
        name="invoiceDueDays"
        label={t("academy.due")}
        hint={t("academy.dueHint")}
        unit={t("academy.days")}
      />
    </FormScreen>
  );
}

export default function AcademySettingsScreen({
  navigation,
}: ScreenProps<"AcademySettings">): ReactElement {
  const { t } = useTranslation("account");
  const query = useApiQuery(academyApi.get, {});
  const edits = usePendingWrites(academyApi.update, query.readAt);
  const unseen = edits.filter(({ state }) => state !== "failed").at(-1)?.body;
  if (query.data)
    return <AcademyForm academy={{ ...query.data, ...unseen }} onSaved={navigation.goBack} />;
  return (
    <Screen title={t("academy.title")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

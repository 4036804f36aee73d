import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  injuriesApi,
  type Injury,
  INJURY_STATUSES,
  newInjury,
  SEVERITIES,
} from "@shared/contract/injuries";
import { ChoiceField, DateField, TextField, upToToday, useZodForm } from "@/components/form";
import { Editing, RecordForm } from "@/components/logs/RecordForm";
import { useInjuries } from "@/hooks/logs";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import type { ScreenProps } from "@/navigation/routes";

function InjuryForm({ swimmerId, record }: { swimmerId: string; record?: Injury }): ReactElement {
  const { t } = useTranslation("logs");
  const today = useToday();
  const form = useZodForm(
    upToToday(newInjury),
    record ?? { swimmerId, bodyPart: "", date: today, status: "active", notes: "" },
  );
  const { control } = form;
  const create = useSave(injuriesApi.create);
  const update = useSave(injuriesApi.update);
  const remove = useSave(injuriesApi.remove);
  return (
    <RecordForm
      {...{ kind: "injury", swimmerId, form }}
      remove={record && ((label) => remove({ id: record.id, label }))}
      save={(body) => {
        const label = t("injury.label", { bodyPart: body.bodyPart });
        return record ? update({ id: record.id, body, label }) : create({ body, label });
      }}
    >
      <TextField
        control={control}
        name="bodyPart"
        label={t("injury.bodyPart")}
        placeholder={t("injury.bodyPartExample")}
      />
      <DateField control={control} name="date" label={t("date")} max={today} />
      <ChoiceField
        control={control}
        name="severity"
        label={t("injury.severity")}
        options={SEVERITIES.map((value) => ({ value, label: t(`injury.severities.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t("injury.status")}
        hint={t("injury.statusHint")}
        options={INJURY_STATUSES.map((value) => ({ value, label: t(`injury.statuses.${value}`) }))}
      />
      <TextField control={control} name="notes" label={t("injury.notes")} multiline optional />
    </RecordForm>
  );
}

export default function InjuryFormScreen({ route }: ScreenProps<"InjuryForm">): ReactElement {
  const { swimmerId, recordId } = route.params;
  return (
    <Editing kind="injury" list={useInjuries(swimmerId)} recordId={recordId}>
      {(record) => <InjuryForm swimmerId={swimmerId} record={record} />}
    </Editing>
  );
}

import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  activitiesApi,
  type Activity,
  ACTIVITY_KINDS,
  newActivity,
} from "@shared/contract/activities";
import { formatDay } from "@shared/rules/calendar";
import { Card, DeleteButton, Screen } from "@/components";
import {
  ChoiceField,
  DateField,
  FieldPair,
  NumberField,
  upToToday,
  useZodForm,
} from "@/components/form";
import { Editing, RecordForm } from "@/components/logs/RecordForm";
import { LapRows, SwimFigures } from "@/components/logs/SwimLaps";
import { PLAN_ICONS } from "@/components/plans/wording";
import { useActivities } from "@/hooks/logs";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import type { ScreenProps } from "@/navigation/routes";

/** Dryland work hides the swim's fields, so whatever they hold is dropped. */
const activityForm = z.preprocess(
  (values: z.input<typeof newActivity>) =>
    values.kind === "dryland" ? { ...values, distanceM: 0, strokes: null } : values,
  upToToday(newActivity),
);

function ActivityForm({
  swimmerId,
  record,
}: {
  swimmerId: string;
  record?: Activity;
}): ReactElement {
  const { t } = useTranslation("logs");
  const today = useToday();
  const form = useZodForm(activityForm, record ?? { swimmerId, date: today, kind: "swim" });
  const { control } = form;
  const swim = useWatch({ control, name: "kind" }) === "swim";
  const create = useSave(activitiesApi.create);
  const update = useSave(activitiesApi.update);
  const remove = useSave(activitiesApi.remove);
  const duration = (
    <NumberField
      control={control}
      name="durationS"
      label={t("activity.duration")}
      unit={t("unit.min")}
      scale={60}
      decimal
    />
  );
  return (
    <RecordForm
      {...{ kind: "activity", swimmerId, form }}
      remove={record && ((label) => remove({ id: record.id, label }))}
      save={(body) => {
        const label = t("activity.label", { day: formatDay(body.date) });
        return record ? update({ id: record.id, body, label }) : create({ body, label });
      }}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t("activity.kind")}
        options={ACTIVITY_KINDS.map((value) => ({
          value,
          icon: PLAN_ICONS[value],
          label: t(`activity.kinds.${value}`),
        }))}
      />
      <DateField control={control} name="date" label={t("date")} max={today} />
      {swim ? (
        <>
          <FieldPair>
            <NumberField
              control={control}
              name="distanceM"
              label={t("activity.distance")}
              unit={t("unit.m")}
            />
            {duration}
          </FieldPair>
          <NumberField control={control} name="strokes" label={t("activity.strokes")} optional />
        </>
      ) : (
        duration
      )}
    </RecordForm>
  );
}

function WatchSwim({ record: { id, date, laps } }: { record: Activity }): ReactElement {
  const { t } = useTranslation("logs");
  const remove = useSave(activitiesApi.remove);
  return (
    <Screen
      title={t("watch.swim")}
      subtitle={formatDay(date)}
      actions={
        <DeleteButton
          label={t("activity.delete")}
          message={t("deleteHint")}
          remove={(label) => remove({ id, label })}
        />
      }
    >
      <Card edge="water">
        <SwimFigures laps={laps} />
      </Card>
      <LapRows laps={laps} />
    </Screen>
  );
}

export default function ActivityFormScreen({ route }: ScreenProps<"ActivityForm">): ReactElement {
  const { swimmerId, recordId } = route.params;
  return (
    <Editing kind="activity" list={useActivities(swimmerId)} recordId={recordId}>
      {(record) =>
        record?.source === "watch" ? (
          <WatchSwim record={record} />
        ) : (
          <ActivityForm swimmerId={swimmerId} record={record} />
        )
      }
    </Editing>
  );
}

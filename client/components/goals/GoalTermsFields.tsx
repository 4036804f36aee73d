import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { GoalMetric } from "@shared/contract/goals";
import { addMonths, type Day } from "@shared/rules/calendar";
import type { IconName } from "@/components";
import { ChoiceField, DateField, FieldPair } from "@/components/form";

const METRIC_ICONS: Record<GoalMetric, IconName> = {
  eventTime: "clock",
  weeklyDistance: "activity",
  attendancePct: "check-square",
  weight: "heart",
};

export const usualDates = (today: Day): { startsOn: Day; deadline: Day } => ({
  startsOn: today,
  deadline: addMonths(today, 2),
});

export function MetricField({ metrics }: { metrics: readonly GoalMetric[] }): ReactElement {
  const { t } = useTranslation("goals");
  const { control } = useFormContext<{ metric: GoalMetric }>();
  const options = metrics.map((value) => ({
    value,
    label: t(`metric.${value}`),
    icon: METRIC_ICONS[value],
  }));
  return (
    <ChoiceField control={control} name="metric" label={t("field.metric")} options={options} />
  );
}

export function GoalDatesFields(): ReactElement {
  const { t } = useTranslation("goals");
  const { control } = useFormContext<{ startsOn: Day; deadline: Day }>();
  return (
    <FieldPair>
      <DateField control={control} name="startsOn" label={t("field.startsOn")} />
      <DateField control={control} name="deadline" label={t("field.deadline")} />
    </FieldPair>
  );
}

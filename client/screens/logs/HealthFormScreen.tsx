import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  healthApi,
  type HealthMetric,
  MONTH_TAKEN,
  newHealthMetric,
} from "@shared/contract/health";
import { addMonths, formatMonth, monthOf } from "@shared/rules/calendar";
import { bmiOf, isPossibleBuild } from "@shared/rules/health";
import { Card, Row, SectionLabel, Text } from "@/components";
import { FieldPair, NumberField, SelectField, useZodForm } from "@/components/form";
import { Editing, RecordForm } from "@/components/logs/RecordForm";
import { useHealthMetrics } from "@/hooks/logs";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import {
  formatReading,
  OPTIONAL_READINGS,
  type Reading,
  readingName,
  readingUnit,
} from "@/lib/logs/readings";
import type { ScreenProps } from "@/navigation/routes";

const MONTHS_OFFERED = 36;

interface Props {
  swimmerId: string;
  record?: HealthMetric;
  /** The months of the swimmer's other records. */
  taken: string[];
}

function HealthForm({ swimmerId, record, taken }: Props): ReactElement {
  const { t } = useTranslation("logs");
  const today = useToday();
  const form = useZodForm(
    newHealthMetric.refine(({ month }) => !taken.includes(month), {
      path: ["month"],
      error: MONTH_TAKEN,
    }),
    record ?? { swimmerId, month: monthOf(today) },
  );
  const { control } = form;
  const [heightCm, weightKg] = useWatch({ control, name: ["heightCm", "weightKg"] });
  const create = useSave(healthApi.create);
  const update = useSave(healthApi.update);
  const remove = useSave(healthApi.remove);
  const recent = Array.from({ length: MONTHS_OFFERED }, (_, n) => monthOf(addMonths(today, -n)));
  const months = [...new Set(record ? [...recent, record.month] : recent)];

  const field = (name: Exclude<Reading, "bmi">, optional?: boolean): ReactElement => (
    <NumberField
      key={name}
      {...{ control, name, optional }}
      label={readingName(name)}
      unit={readingUnit(name)}
      decimal={name !== "restingHr"}
    />
  );
  return (
    <RecordForm
      {...{ kind: "health", swimmerId, form }}
      remove={record && ((label) => remove({ id: record.id, label }))}
      save={(body) => {
        const label = t("health.label", { month: formatMonth(body.month) });
        return record ? update({ id: record.id, body, label }) : create({ body, label });
      }}
    >
      <SelectField
        control={control}
        name="month"
        label={t("health.month")}
        options={months.map((value) => ({
          value,
          label: formatMonth(value),
          hint: taken.includes(value) ? t("health.recorded") : undefined,
        }))}
      />
      <FieldPair>
        {field("heightCm")}
        {field("weightKg")}
      </FieldPair>
      <Card tint="water" testID="bmi">
        <Row justify="space-between">
          <Text variant="strong">{readingName("bmi")}</Text>
          <Text variant="figure" tone="water" aria-live="polite">
            {isPossibleBuild(heightCm, weightKg)
              ? formatReading("bmi", bmiOf(heightCm, weightKg))
              : "—"}
          </Text>
        </Row>
      </Card>
      <SectionLabel title={t("health.ifMeasured")} />
      {OPTIONAL_READINGS.map((name) => field(name, true))}
    </RecordForm>
  );
}

export default function HealthFormScreen({ route }: ScreenProps<"HealthForm">): ReactElement {
  const { swimmerId, recordId } = route.params;
  const list = useHealthMetrics(swimmerId);
  const taken = list.items
    .filter(({ id, sync }) => id !== recordId && sync !== "failed")
    .map(({ month }) => month);
  return (
    <Editing kind="health" list={list} recordId={recordId}>
      {(record) => <HealthForm {...{ swimmerId, record, taken }} />}
    </Editing>
  );
}

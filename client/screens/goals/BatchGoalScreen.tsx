import { t as translate } from "i18next";
import { useEffect, useState, type ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { id } from "@shared/contract/fields";
import { batchGoal } from "@shared/contract/goals";
import { goalProblems } from "@shared/rules/goalTerms";
import { FormScreen, NumberField, useZodForm } from "@/components/form";
import { BatchField } from "@/components/schedule/fields";
import { type BatchAim, BatchGoalReview } from "@/components/goals/BatchGoalReview";
import { GoalDatesFields, MetricField, usualDates } from "@/components/goals/GoalTermsFields";
import { RaceField, USUAL_EVENT } from "@/components/goals/RacePicker";
import { useToday } from "@/lib/clock";
import type { ScreenProps } from "@/navigation/routes";

const MOST_PERCENT_FASTER = 50;

const aimForm = batchGoal
  .omit({ swimmers: true })
  .required({ startsOn: true })
  .extend({ batchId: id, percent: z.number() })
  .superRefine((aim, context) => {
    const most = aim.metric === "eventTime" ? MOST_PERCENT_FASTER : 100;
    if (aim.percent <= 0 || aim.percent > most) {
      const message = translate("goals:batchGoal.percentRange", { most });
      context.addIssue({ code: "custom", path: ["percent"], message });
    }
    const { deadline } = goalProblems({ baseline: 0, target: 0, ...aim });
    if (deadline) context.addIssue({ code: "custom", path: ["deadline"], message: deadline });
  });

const USUAL_PERCENT = { eventTime: 2, weeklyDistance: 10, attendancePct: 90 };
type BatchMetric = keyof typeof USUAL_PERCENT;

export default function BatchGoalScreen({
  route,
  navigation,
}: ScreenProps<"BatchGoal">): ReactElement {
  const { t } = useTranslation("goals");
  const form = useZodForm(aimForm, {
    batchId: route.params?.batchId,
    metric: "eventTime",
    event: USUAL_EVENT,
    percent: USUAL_PERCENT.eventTime,
    ...usualDates(useToday()),
  });
  const { control, setValue } = form;
  const metric = useWatch({ control, name: "metric" }) as BatchMetric;
  useEffect(() => setValue("percent", USUAL_PERCENT[metric]), [metric, setValue]);
  const [aim, setAim] = useState<BatchAim>();
  if (aim)
    return (
      <BatchGoalReview aim={aim} onBack={() => setAim(undefined)} onSaved={navigation.goBack} />
    );
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t("batchGoal.title")}
        subtitle={t("batchGoal.hint")}
        form={form}
        submitLabel={t("batchGoal.review")}
        onSubmit={(values) =>
          setAim(metric === "eventTime" ? values : { ...values, event: null, course: null })
        }
      >
        <BatchField control={control} name="batchId" label={t("field.batch")} />
        <MetricField metrics={Object.keys(USUAL_PERCENT) as BatchMetric[]} />
        {metric === "eventTime" && <RaceField />}
        <NumberField
          control={control}
          name="percent"
          label={t(`batchGoal.percent.${metric}`)}

          unit="%"
          decimal
        />
        <GoalDatesFields />
      </FormScreen>
    </FormProvider>
  );
}

import { type ReactElement, useEffect, useRef } from "react";
import { type DefaultValues, FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type Goal, goalMetric, goalsApi, newGoal, type NewGoal } from "@shared/contract/goals";
import { type Day, formatDay } from "@shared/rules/calendar";
import { improvedBy, roundFigure } from "@shared/rules/goalTerms";
import { Chip, Row, Text, WhenLoaded } from "@/components";
import { FieldPair, FormScreen, useZodForm } from "@/components/form";
import { FigureField } from "@/components/goals/FigureField";
import { GoalDatesFields, MetricField, usualDates } from "@/components/goals/GoalTermsFields";
import { RaceField, USUAL_EVENT } from "@/components/goals/RacePicker";
import { SwimmerField } from "@/components/swimmers/SwimmerPicker";
import { useBaselines, useGoal } from "@/hooks/goals";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import { reportProblems } from "@/lib/goals/reportProblems";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

type Props = ScreenProps<"GoalForm"> & { source?: Goal };

const goalForm = newGoal.required({ startsOn: true }).superRefine(reportProblems);

const USUAL_GAINS = {
  eventTime: [1, 2, 5],
  weeklyDistance: [10, 20, 30],
  attendancePct: [],
  weight: [],
};

/** The goal after an achieved one starts from where that one ended. */
function nextAfter(goal: Goal, today: Day): DefaultValues<NewGoal> {
  const { swimmerId, metric, event, course } = goal;
  const baseline = roundFigure(metric, goal.current);
  const [gain] = USUAL_GAINS[metric];
  const target = gain && improvedBy(metric, baseline, gain);
  return { swimmerId, metric, event, course, baseline, target, ...usualDates(today) };
}

function GoalForm({ route, navigation, source }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const ownId = useMember().swimmerId;
  const editing = route.params?.goalId ? source : undefined;
  const givenId = ownId ?? source?.swimmerId ?? route.params?.swimmerId;
  const form = useZodForm(
    goalForm,
    editing ??
      (source
        ? nextAfter(source, today)
        : { swimmerId: givenId, metric: "eventTime", event: USUAL_EVENT, ...usualDates(today) }),
  );
  const { control, setValue } = form;
  const [swimmerId, metric, event, course, baseline, target] = useWatch({
    control,
    name: ["swimmerId", "metric", "event", "course", "baseline", "target"],
  });
  const race =
    metric === "eventTime" ? { event: event ?? undefined, course: course ?? undefined } : {};
  const [suggestion] = useBaselines({
    swimmerId: source ? undefined : swimmerId,
    metric,
    ...race,
  }).items;
  const suggested = suggestion?.baseline ?? null;

  // A suggestion replaces an earlier suggestion, never a figure that the coach typed.
  const offered = useRef<{ metric: string; baseline: number | null }>({ metric, baseline: null });
  useEffect(() => {
    const otherUnit = offered.current.metric !== metric;
    const typed = form.getValues("baseline") ?? null;
    if (otherUnit) setValue("target", null as never);
    if (otherUnit || typed === null || typed === offered.current.baseline) {
      setValue("baseline", suggested as never);
    }
    offered.current = { metric, baseline: suggested };
  }, [form, setValue, metric, suggested]);

  const create = useSave(goalsApi.create);
  const update = useSave(goalsApi.update);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(editing ? "goal.edit" : "goal.new")}
        subtitle={source?.swimmerName ?? (ownId ? undefined : suggestion?.swimmerName)}
        form={form}
        onSubmit={async (values) => {
          const body = metric === "eventTime" ? values : { ...values, event: null, course: null };
          const label = t("goal.label", { metric: t(`metric.${metric}`) });
          const saved = await (editing
            ? update({ id: editing.id, body, label })
            : create({ body, label }));
          toastSaved(saved, t("goal.saved"));
          navigation.goBack();
        }}
      >
        {!givenId && <SwimmerField control={control} name="swimmerId" label={t("field.swimmer")} />}
        {!source && (
          <MetricField metrics={goalMetric.options.filter((one) => !ownId || one !== "weight")} />
        )}
        {metric === "eventTime" && <RaceField />}
        <FieldPair key={metric}>
          <FigureField
            control={control}
            name="baseline"
            metric={metric}
            label={t("field.baseline")}
          />
          <FigureField control={control} name="target" metric={metric} label={t("field.target")} />
        </FieldPair>
        {suggestion && (
          <Text variant="meta">
            {suggestion.on
              ? t(`suggested.${metric}`, { date: formatDay(suggestion.on) })
              : t("suggested.none")}
            {suggestion.hasGoal && ` ${t("suggested.hasGoal")}`}
          </Text>
        )}
        {baseline > 0 && USUAL_GAINS[metric].length > 0 && (
          <Row wrap>
            {USUAL_GAINS[metric].map((percent) => {
              const figure = improvedBy(metric, baseline, percent);
              return (
                <Chip
                  key={percent}
                  label={t(metric === "eventTime" ? "goal.faster" : "goal.further", { percent })}
                  selected={figure === target}
                  onPress={() =>
                    setValue("target", figure, { shouldDirty: true, shouldValidate: true })
                  }
                />
              );
            })}
          </Row>
        )}
        <GoalDatesFields />
      </FormScreen>
    </FormProvider>
  );
}

export default function GoalFormScreen(props: Props): ReactElement {
  const { t } = useTranslation("goals");
  const sourceId = props.route.params?.goalId ?? props.route.params?.afterGoalId;
  const query = useGoal({ ...props.route.params, goalId: sourceId ?? "" });
  if (!sourceId) return <GoalForm {...props} />;
  return (
    <WhenLoaded title={t("goal.title")} query={query}>
      {(source) => <GoalForm {...props} source={source} />}
    </WhenLoaded>
  );
}

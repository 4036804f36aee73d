import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { day as dayField } from "@shared/contract/fields";
import { Button, EmptyState, QueryState, Row, Screen } from "@/components";
import { PlansByDay } from "@/components/plans/PlansByDay";
import { useCopyLastWeek } from "@/components/plans/useCopyLastWeek";
import { WeekMetresCard } from "@/components/plans/WeekMetresCard";
import { WeekStepper } from "@/components/plans/WeekStepper";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { usePlansOfWeek } from "@/hooks/plans";
import { useToday } from "@/lib/clock";
import type { ScreenProps } from "@/navigation/routes";

export default function PlansScreen({ route, navigation }: ScreenProps<"Plans">): ReactElement {
  const { t } = useTranslation("plans");
  const today = useToday();
  const day = dayField.safeParse(route.params?.date).data ?? today;
  const [batchId, setBatchId] = useState<string>();
  const week = usePlansOfWeek(day);
  const copyLastWeek = useCopyLastWeek(day, batchId);
  const plans = week.items.filter(
    ({ session, assignees }) =>
      !batchId || session?.batchId === batchId || assignees.batchIds.includes(batchId),
  );
  const write = {
    icon: "plus",
    label: t("editor.new"),
    onPress: () => navigation.navigate("PlanEditor", { date: day }),
  } as const;

  return (
    <Screen title={t("title")} subtitle={t("hint")} add={plans.length > 0 ? [write] : []}>
      <WeekStepper day={day} onChange={(date) => navigation.setParams({ date })} />
      <BatchFilter value={batchId} onChange={setBatchId} />
      <Row wrap>
        <Button {...copyLastWeek} small variant="secondary" />
        <Button
          small
          variant="secondary"
          icon="bookmark"
          label={t("templates.title")}
          onPress={() => navigation.navigate("PlanTemplates")}
        />
      </Row>
      <QueryState query={week}>
        {() =>
          plans.length === 0 ? (
            <EmptyState icon="clipboard" message={t("week.empty")} action={write} />
          ) : (
            <>
              <WeekMetresCard plans={plans} batchId={batchId} />
              <PlansByDay plans={plans} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

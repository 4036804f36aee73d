import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, ProgressBar, QueryState, Screen, Segmented } from "@/components";
import { PlansByDay } from "@/components/plans/PlansByDay";
import { WeekStepper } from "@/components/plans/WeekStepper";
import { UpcomingSessionsPanel } from "@/components/schedule/UpcomingSessionsPanel";
import { type ShownPlan, usePlansOfWeek } from "@/hooks/plans";
import { useToday } from "@/lib/clock";
import { useMember } from "@/lib/session";
import type { TabProps } from "@/navigation/routes";

function WeekProgress({ plans }: { plans: ShownPlan[] }): ReactElement | null {
  const { t } = useTranslation("plans");
  const done = plans.filter(({ mine }) => mine?.completion).length;
  const count = plans.filter(({ mine, session }) => mine?.completion || !session?.cancelled).length;
  const title = t("training.progress", { done, count });
  if (count === 0) return null;
  return (
    <Card title={title}>
      <ProgressBar label={title} percent={(100 * done) / count} />
    </Card>
  );
}

function OwnPlans(): ReactElement {
  const { t } = useTranslation("plans");
  const today = useToday();
  const [chosen, setChosen] = useState<string>();
  const week = usePlansOfWeek(chosen ?? today);
  return (
    <>
      <WeekStepper day={chosen ?? today} onChange={setChosen} />
      <QueryState query={week}>
        {(plans) =>
          plans.length === 0 ? (
            <EmptyState icon="clipboard" message={t("training.empty")} />
          ) : (
            <>
              <WeekProgress plans={plans} />
              <PlansByDay plans={plans} />
            </>
          )
        }
      </QueryState>
    </>
  );
}

export default function TrainingScreen({ route, navigation }: TabProps<"Training">): ReactElement {
  const { t } = useTranslation("plans");
  const { swimmerId } = useMember();
  const view = route.params?.view === "sessions" ? "sessions" : "plans";
  return (
    <Screen title={t("training.title")} subtitle={t("training.subtitle")}>
      <Segmented
        label={t("week.view")}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
        options={[
          { value: "plans", label: t("title") },
          { value: "sessions", label: t("training.sessions") },
        ]}
      />
      {view === "sessions" && swimmerId ? (
        <UpcomingSessionsPanel swimmerId={swimmerId} />
      ) : (
        <OwnPlans />
      )}
    </Screen>
  );
}

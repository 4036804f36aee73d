import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatWeekday } from "@shared/rules/calendar";
import { Banner, Button, QueryState, Screen } from "@/components";
import { CompletionBar } from "@/components/plans/CompletionBar";
import { InjuryBanner } from "@/components/plans/InjuryBanner";
import { PlanActions } from "@/components/plans/PlanActions";
import { SquadCompletions } from "@/components/plans/SquadCompletions";
import { SquadTargets } from "@/components/plans/SquadTargets";
import { TotalsCard } from "@/components/plans/TotalsCard";
import { audience, dotted, workoutSize } from "@/components/plans/wording";
import { WorkoutView } from "@/components/plans/WorkoutView";
import { SyncPill } from "@/components/sync/SyncPill";
import { useBatchNames } from "@/hooks/batches";
import { type ShownPlan, usePlan, useSquad } from "@/hooks/plans";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

function StaffContent({ plan }: { plan: ShownPlan }): ReactElement {
  const squad = useSquad(plan);
  return (
    <>
      <InjuryBanner squad={squad.data} />
      <WorkoutView rows={plan.sets} />
      <TotalsCard rows={plan.sets} session={plan.session} />
      {(squad.data || !plan.sync) && (
        <QueryState query={squad}>
          {(members) => (
            <>
              <SquadTargets rows={plan.sets} squad={members} />
              <SquadCompletions squad={members} />
            </>
          )}
        </QueryState>
      )}
    </>
  );
}

export default function PlanScreen({ route, navigation }: ScreenProps<"Plan">): ReactElement {
  const { t } = useTranslation("plans");
  const { swimmerId } = useMember();
  const batchNames = useBatchNames();
  const query = usePlan(route.params.planId, route.params.date);
  const plan = query.data;
  if (!plan) {
    return (
      <Screen title={t("plan")}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { sessionId } = plan;
  const deckButton = sessionId && (
    <Button
      icon="maximize-2"
      label={t("deck.title")}
      onPress={() => navigation.navigate("Deck", { sessionId })}
    />
  );
  return (
    <Screen
      title={plan.title}
      subtitle={`${dotted(formatWeekday(plan.date), audience(t, plan, batchNames))}\n${workoutSize(t, plan)}`}
      actions={<PlanActions plan={plan} />}
      footer={swimmerId ? <CompletionBar plan={plan} swimmerId={swimmerId} /> : deckButton}
    >
      <SyncPill sync={plan.sync} />
      {plan.session?.cancelled && <Banner tone="bad" message={t("card.cancelled")} />}
      {plan.mine ? (
        <WorkoutView rows={plan.sets} targets={plan.mine.targets} />
      ) : (
        <StaffContent plan={plan} />
      )}
    </Screen>
  );
}

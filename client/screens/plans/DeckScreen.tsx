import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryState, Screen, Text } from "@/components";
import { InjuryBanner } from "@/components/plans/InjuryBanner";
import { NoPlanYet } from "@/components/plans/NoPlanYet";
import { SquadTargets } from "@/components/plans/SquadTargets";
import { audience, workoutSize } from "@/components/plans/wording";
import { WorkoutView } from "@/components/plans/WorkoutView";
import { type ShownPlan, useSessionPlans, useSquad } from "@/hooks/plans";
import type { ScreenProps } from "@/navigation/routes";

function DeckPlan({ plan, first }: { plan: ShownPlan; first: boolean }): ReactElement {
  const { t } = useTranslation("plans");
  const squad = useSquad(plan).data ?? [];
  return (
    <>
      <Text variant="title" role="heading">
        {plan.title}
        <Text variant="heading" tone="neutral">{`\n${workoutSize(t, plan)}`}</Text>
      </Text>
      {first && <InjuryBanner squad={squad} />}
      <WorkoutView rows={plan.sets} large />
      <SquadTargets rows={plan.sets} squad={squad} large />
    </>
  );
}

export default function DeckScreen({ route, navigation }: ScreenProps<"Deck">): ReactElement {
  const { t } = useTranslation("plans");
  const { sessionId } = route.params;
  const plans = useSessionPlans(sessionId);
  const first = plans.data?.[0];
  const openRegister = (): void => navigation.navigate("Register", { sessionId }, { pop: true });
  return (
    <Screen
      compact
      title={t("deck.title")}
      subtitle={first?.session ? audience(t, first, new Map()) : undefined}
      actions={
        <Button
          variant="text"
          icon="check-square"
          label={t("deck.register")}
          onPress={openRegister}
        />
      }
    >
      <QueryState query={plans}>
        {(items) =>
          first ? (
            items.map((plan) => <DeckPlan key={plan.id} plan={plan} first={plan === first} />)
          ) : (
            <NoPlanYet sessionId={sessionId} />
          )
        }
      </QueryState>
    </Screen>
  );
}

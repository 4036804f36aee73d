import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, QueryState, Section } from "@/components";
import { type ShownPlan, useSessionPlans, useSquad } from "@/hooks/plans";
import { InjuryBanner } from "./InjuryBanner";
import { NoPlanYet } from "./NoPlanYet";
import { PlanCard } from "./PlanCard";

function Injuries({ plan }: { plan: ShownPlan }): ReactElement {
  return <InjuryBanner squad={useSquad(plan).data} />;
}

/** A session's plans for staff, with the way to the deck view, or the offer to write one. */
export function SessionPlanCard({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const plans = useSessionPlans(sessionId);
  const write = (): void => navigation.navigate("PlanEditor", { sessionId });
  const first = plans.data?.[0];
  return (
    <Section title={t("plan")} action={first && { label: t("session.another"), onPress: write }}>
      <QueryState query={plans}>
        {(items) =>
          first ? (
            <>
              {items.map((plan) => (
                <PlanCard key={plan.id} plan={plan} />
              ))}
              <Injuries plan={first} />
              <Button
                variant="secondary"
                icon="maximize-2"
                label={t("deck.title")}
                onPress={() => navigation.navigate("Deck", { sessionId })}
              />
            </>
          ) : (
            <Card>
              <NoPlanYet sessionId={sessionId} />
            </Card>
          )
        }
      </QueryState>
    </Section>
  );
}

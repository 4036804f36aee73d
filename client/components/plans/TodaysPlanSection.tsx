import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components";
import { useKeepPlansOffline, usePlansOfWeek } from "@/hooks/plans";
import { useToday } from "@/lib/clock";
import { PlanCard } from "./PlanCard";

/** Home opens first, so this also stores the nearby weeks. Staff reach plans by their sessions. */
export default function TodaysPlanSection(): ReactElement | null {
  const { t } = useTranslation("plans");
  useKeepPlansOffline();
  const today = useToday();
  const plans = usePlansOfWeek(today).items.filter(
    ({ date, mine, session }) => mine && date === today && !session?.cancelled,
  );
  if (plans.length === 0) return null;
  return (
    <Section title={t("training.today")}>
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </Section>
  );
}

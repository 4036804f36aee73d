import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatWeekday } from "@shared/rules/calendar";
import { Section } from "@/components";
import type { ShownPlan } from "@/hooks/plans";
import { useToday } from "@/lib/clock";
import { PlanCard } from "./PlanCard";
import { dotted } from "./wording";

/** Today and the days to come first, then the days gone. */
export function PlansByDay({ plans }: { plans: ShownPlan[] }): ReactElement[] {
  const { t } = useTranslation("plans");
  const today = useToday();
  const days = [...new Set(plans.map(({ date }) => date))];
  return [...days.filter((day) => day >= today), ...days.filter((day) => day < today)].map(
    (day) => (
      <Section key={day} title={dotted(day === today && t("week.today"), formatWeekday(day))}>
        {plans
          .filter(({ date }) => date === day)
          .map((plan) => (
            <PlanCard key={plan.id} plan={plan} />
          ))}
      </Section>
    ),
  );
}

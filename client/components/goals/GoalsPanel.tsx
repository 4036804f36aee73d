import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, QueryState, Section } from "@/components";
import { useGoals } from "@/hooks/goals";
import { useToday } from "@/lib/clock";
import { useMember } from "@/lib/session";
import { inTimeOrder } from "@shared/rules/calendar";
import { NewAchievements } from "./Celebration";
import { GoalCard } from "./GoalCard";

interface Props {
  swimmerId: string;
  /** Also lists the goals whose deadline has passed. */
  withPast?: boolean;
}

export default function GoalsPanel({ swimmerId, withPast = true }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const today = useToday();
  const own = useMember().role === "swimmer";
  const list = useGoals(swimmerId);
  const open = list.items
    .filter(({ deadline }) => deadline >= today)
    .sort((a, b) => inTimeOrder(a.deadline, b.deadline));
  const past = withPast ? list.items.filter(({ deadline }) => deadline < today) : [];
  const add = {
    label: t("goal.new"),
    onPress: () => navigation.navigate("GoalForm", { swimmerId }),
  };
  return (
    <>
      <Section title={t("goals")} action={open.length > 0 ? add : undefined}>
        <QueryState query={list}>
          {() =>
            open.length > 0 ? (
              open.map((goal) => <GoalCard key={goal.id} goal={goal} />)
            ) : (
              <Card>
                <EmptyState icon="target" message={t("goal.empty")} action={add} />
              </Card>
            )
          }
        </QueryState>
      </Section>
      {past.length > 0 && (
        <Section title={t("pastGoals")}>
          {past.map((goal) => (
            <GoalCard key={goal.id} goal={goal} />
          ))}
        </Section>
      )}
      {own && <NewAchievements goals={list.items} />}
    </>
  );
}

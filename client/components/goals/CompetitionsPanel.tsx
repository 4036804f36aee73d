import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, QueryState, Section, ShowMore } from "@/components";
import { useCompetitions } from "@/hooks/results";
import type { Milestone } from "@/lib/goals/milestones";
import { CompetitionCard } from "./CompetitionCard";
import { MedalTally } from "./MedalTally";
import { ResultsTrend } from "./ResultsTrend";
import { ShareSheet } from "./ShareSheet";

export default function CompetitionsPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const races = useCompetitions({ swimmerId });
  const [sharing, setSharing] = useState<Milestone>();
  const add = {
    label: t("competition.add"),
    onPress: () => navigation.navigate("CompetitionForm", { swimmerId }),
  };
  return (
    <>
      <MedalTally swimmerId={swimmerId} />
      <ResultsTrend results={races.items} />
      <Section title={t("competitions")} action={races.items.length > 0 ? add : undefined}>
        <QueryState query={races}>
          {(items) =>
            items.length === 0 ? (
              <Card>
                <EmptyState icon="award" message={t("competition.empty")} action={add} />
              </Card>
            ) : (
              items.map((race) => (
                <CompetitionCard key={race.id} race={race} onShare={setSharing} />
              ))
            )
          }
        </QueryState>
        <ShowMore list={races} />
      </Section>
      <ShareSheet milestone={sharing} onClose={() => setSharing(undefined)} />
    </>
  );
}

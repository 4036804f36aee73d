import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { addMonths } from "@shared/rules/calendar";
import { EmptyState, QueryState, Screen, Segmented, Text } from "@/components";

import { BatchChips, NoSwimmersYet, useUsualBatchId } from "@/components/goals/BatchChoice";
import { useBatches } from "@/hooks/batches";
import { RacePicker, useRace } from "@/components/goals/RacePicker";
import { RankingRows } from "@/components/goals/RankingRows";
import { useRanking } from "@/hooks/results";
import { useToday } from "@/lib/clock";
import type { ScreenProps } from "@/navigation/routes";

export default function BatchPerformanceScreen({
  route,
  navigation,
}: ScreenProps<"BatchPerformance">): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const [race, changeRace] = useRace();
  const [chosenId, setChosenId] = useState(route.params?.batchId);
  const [months, setMonths] = useState(12);
  const usualBatchId = useUsualBatchId();
  const batches = useBatches();
  const batchId = chosenId ?? usualBatchId ?? "";
  const query = useRanking({
    ...race,
    batchId,
    from: months ? addMonths(today, -months) : undefined,
  });
  const periods = [
    ...[3, 12].map((count) => ({ value: count, label: t("ranking.months", { count }) })),
    { value: 0, label: t("ranking.allTime") },
  ];
  const add = {
    label: t("batchTrial.title"),
    onPress: () => navigation.navigate("BatchTrial", { batchId }),
  };
  return (
    <Screen title={t("ranking.title")} subtitle={t("ranking.hint")}>
      <BatchChips value={batchId} onChange={setChosenId} />
      <RacePicker race={race} onChange={changeRace} />
      <Segmented
        label={t("ranking.period")}
        options={periods}
        value={months}
        onChange={setMonths}
      />
      {batchId ? (
        <QueryState query={query}>
          {({ ranking, withoutTime }) =>
            ranking.length === 0 ? (
              <EmptyState icon="clock" message={t("ranking.empty")} action={add} />
            ) : (
              <>
                <RankingRows ranking={ranking} />
                {withoutTime > 0 && (
                  <Text variant="meta">{t("ranking.withoutTime", { count: withoutTime })}</Text>
                )}
              </>
            )
          }
        </QueryState>
      ) : (
        <QueryState query={batches}>{() => <NoSwimmersYet />}</QueryState>
      )}
    </Screen>
  );
}

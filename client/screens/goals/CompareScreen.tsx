import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@shared/limits";
import { formatEvent, formatSwimTime } from "@shared/rules/swimTimes";
import { Card, Chip, EmptyState, QueryState, Row, Screen, Text, TrendChart } from "@/components";
import { toggled } from "@/components/form";
import { RacePicker, useRace } from "@/components/goals/RacePicker";
import { RankingRows } from "@/components/goals/RankingRows";
import { fastestEachDay } from "@/components/goals/ResultsTrend";
import { SwimmerPicker } from "@/components/swimmers/SwimmerPicker";
import { useComparison } from "@/hooks/results";
import { useAllSwimmers } from "@/hooks/swimmers";
import { raceName } from "@/lib/goals/wording";
import type { ScreenProps } from "@/navigation/routes";

export default function CompareScreen({ route }: ScreenProps<"Compare">): ReactElement {
  const { t } = useTranslation("goals");
  const [race, changeRace] = useRace();
  const [swimmerIds, setSwimmerIds] = useState(
    route.params?.swimmerId ? [route.params.swimmerId] : [],
  );
  const [picking, setPicking] = useState(false);
  const swimmers = useAllSwimmers().filter(({ id }) => swimmerIds.includes(id));
  const comparison = useComparison(race, swimmerIds);
  const toggle = (id: string): void => setSwimmerIds(toggled(swimmerIds, id));
  const add = { label: t("compare.add"), onPress: () => setPicking(true) };
  return (
    <Screen title={t("compare.title")} subtitle={t("compare.hint")}>
      <RacePicker race={race} onChange={changeRace} />
      {swimmerIds.length === 0 ? (
        <EmptyState icon="sliders" message={t("compare.empty")} action={add} />
      ) : (
        <>
          <Row wrap>
            {swimmers.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                selected
                icon="x"
                label={name}
                onPress={() => toggle(id)}
              />
            ))}
            {swimmerIds.length < LIMITS.swimmersCompared && <Chip icon="plus" {...add} />}
          </Row>
          <QueryState query={comparison}>
            {({ ranking, swims }) =>
              ranking.length === 0 ? (
                <EmptyState icon="clock" message={t("ranking.empty")} />
              ) : (
                <>
                  <Card title={raceName(race)} meta={t("lowerIsFaster")}>
                    <TrendChart
                      label={t("trendOf", { race: formatEvent(race.event) })}
                      formatValue={formatSwimTime}
                      series={ranking.map(({ swimmerId, swimmerName }) => ({
                        label: swimmerName,
                        points: fastestEachDay(
                          swims.filter((swim) => swim.swimmerId === swimmerId),
                        ),
                      }))}
                    />
                  </Card>
                  <RankingRows ranking={ranking} />
                  {ranking.length < swimmerIds.length && (
                    <Text variant="meta">
                      {t("ranking.withoutTime", { count: swimmerIds.length - ranking.length })}
                    </Text>
                  )}
                </>
              )
            }
          </QueryState>
        </>
      )}
      {picking && (
        <SwimmerPicker
          title={add.label}
          exclude={swimmerIds}
          onChoose={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SwimmerForm } from "@shared/contract/results";
import { formatPercent } from "@shared/rules/numbers";
import { formatSwimTime } from "@shared/rules/swimTimes";
import { ListRow, RowGroup, Text } from "@/components";
import { SPACE } from "@/constants";

export function RankingRows({ ranking }: { ranking: readonly SwimmerForm[] }): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  return (
    <RowGroup>
      {ranking.map(({ swimmerId, swimmerName, rank, bestMs, firstMs, swims, improvementPct }) => (
        <ListRow
          key={swimmerId}
          leading={
            <Text
              variant="cardTitle"
              tone={rank <= 3 ? "accent" : "neutral"}
              align="center"
              style={{ minWidth: SPACE.xl }}
            >
              {rank}
            </Text>
          }
          title={swimmerName}
          meta={
            improvementPct
              ? t("ranking.improved", {
                  gain: formatPercent(improvementPct),
                  first: formatSwimTime(firstMs),
                  count: swims,
                })
              : t("ranking.swims", { count: swims })
          }
          value={formatSwimTime(bestMs)}
          onPress={() => navigation.navigate("Swimmer", { swimmerId, tab: "trials" })}
        />
      ))}
    </RowGroup>
  );
}

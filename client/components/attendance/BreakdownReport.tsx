import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Card,
  EmptyState,
  ListRow,
  ProgressBar,
  RowGroup,
  Section,
  Text,
  TrendChart,
} from "@/components";
import type { Breakdown } from "@shared/contract/attendance";
import { countsOf, isLow, LOW_ATTENDANCE_PCT } from "@shared/rules/attendance";
import { type Day, mondayOf } from "@shared/rules/calendar";
import { formatPercent } from "@shared/rules/numbers";
import { CountTiles } from "./CountTiles";

const MOST_DAILY_POINTS = 31;

/** A point a day, or a point a week over a long period. */
function trendOf(days: Breakdown["days"]): { day: Day; value: number }[] {
  const pools = new Map<Day, Breakdown["days"]>();
  for (const counts of days) {
    const day = days.length > MOST_DAILY_POINTS ? mondayOf(counts.date) : counts.date;
    pools.set(day, [...(pools.get(day) ?? []), counts]);
  }
  return [...pools].map(([day, pool]) => ({ day, value: countsOf(pool).pct ?? 0 }));
}

interface Props {
  breakdown: Breakdown;
  onBatch: (batchId: string) => void;
}

export function BreakdownReport({ breakdown, onBatch }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const { total, batches, days } = breakdown;
  if (batches.length === 0) return <EmptyState icon="check-square" message={t("reports.empty")} />;
  return (
    <>
      <CountTiles summary={total} />
      {days.length > 1 && (
        <Card title={t("reports.trend")}>
          <TrendChart
            label={t("reports.trendLabel")}
            series={[{ label: t("title"), points: trendOf(days) }]}
            reference={{
              label: t("reports.riskLine", { percent: formatPercent(LOW_ATTENDANCE_PCT) }),
              value: LOW_ATTENDANCE_PCT,
            }}
            ceiling={100}
            formatValue={formatPercent}
          />
        </Card>
      )}
      <Section title={t("reports.byBatch")}>
        <RowGroup>
          {batches.map((batch) => (
            <ListRow
              key={batch.batchId}
              title={batch.name}
              meta={t("reports.batchLine", {
                count: batch.sessions,
                late: batch.late,
                absent: batch.absent,
              })}
              trailing={
                <Text variant="strong" align="right" style={styles.percent}>
                  {formatPercent(batch.pct)}
                </Text>
              }
              onPress={() => onBatch(batch.batchId)}
            >
              <ProgressBar
                label={batch.name}
                percent={batch.pct ?? 0}
                tone={isLow(batch) ? "bad" : "water"}
              />
            </ListRow>
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

// One width for every figure, so that the bars beside them share a scale.
const styles = StyleSheet.create({ percent: { minWidth: 56 } });

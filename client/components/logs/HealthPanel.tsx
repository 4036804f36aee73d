import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { HealthMetric } from "@shared/contract/health";
import { formatMonth, monthOf } from "@shared/rules/calendar";
import { Card, DetailRow, FilterChips, ListRow, TrendChart } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useHealthMetrics } from "@/hooks/logs";
import { formatReading, type Reading, readingName, READINGS } from "@/lib/logs/readings";
import { dotted } from "@/lib/logs/wording";
import { LogSection } from "./LogSection";

/** `records` come newest first. */
function Readings({ records }: { records: HealthMetric[] }): ReactElement {
  const { t } = useTranslation("logs");
  const [chosen, setChosen] = useState<Reading>("weightKg");
  const histories = READINGS.map((reading) => ({
    reading,
    points: records.flatMap(({ month, [reading]: value }) =>
      value ? [{ day: `${month}-01`, value }] : [],
    ),
  }));
  const newest = records[0]?.month;
  const trends = histories.filter(({ points }) => points.length > 1);
  const trend = trends.find(({ reading }) => reading === chosen) ?? trends[0];
  return (
    <>
      {trend && (
        <>
          <FilterChips
            label={t("health.trendOf")}
            options={trends.map(({ reading }) => ({ value: reading, label: readingName(reading) }))}
            value={trend.reading}
            onChange={setChosen}
          />
          <Card title={t("health.trend", { name: readingName(trend.reading) })}>
            <TrendChart
              label={t("health.trend", { name: readingName(trend.reading) })}
              series={[{ label: readingName(trend.reading), points: [...trend.points].reverse() }]}
              formatDay={(day) => formatMonth(monthOf(day))}
            />
          </Card>
        </>
      )}
      <Card title={t("health.latest")} meta={newest && formatMonth(newest)}>
        {histories.map(({ reading, points: [latest] }) => {
          if (!latest) return null;
          const month = monthOf(latest.day);
          const label = dotted(readingName(reading), month !== newest && formatMonth(month));
          return (
            <DetailRow key={reading} label={label} value={formatReading(reading, latest.value)} />
          );
        })}
      </Card>
    </>
  );
}

export default function HealthPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  const list = useHealthMetrics(swimmerId);
  const standing = list.items.filter(({ sync }) => sync !== "failed");
  return (
    <>
      {standing.length > 0 && <Readings records={standing} />}
      <LogSection
        title={t("health.list")}
        list={list}
        icon="heart"
        prompt={t("health.empty")}
        add={{
          label: t("health.new"),
          onPress: () => navigation.navigate("HealthForm", { swimmerId }),
        }}
      >
        {({ id, month, heightCm, weightKg, bmi, sync }) => (
          <ListRow
            key={id}
            title={formatMonth(month)}
            meta={dotted(formatReading("heightCm", heightCm), formatReading("weightKg", weightKg))}
            value={t("health.bmi", { bmi: formatReading("bmi", bmi) })}
            onPress={() => navigation.navigate("HealthForm", { swimmerId, recordId: id })}
          >
            {sync && <SyncPill sync={sync} />}
          </ListRow>
        )}
      </LogSection>
    </>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Result } from "@shared/contract/results";
import { compareEvents, formatSwimTime } from "@shared/rules/swimTimes";
import { Card, FilterChips, Section, TrendChart, type TrendSeries } from "@/components";
import { raceName } from "@/lib/goals/wording";

/** A chart takes one point a day, so a heat and a final become the faster of the two. */
export function fastestEachDay(
  swims: readonly Pick<Result, "date" | "timeMs">[],
): TrendSeries["points"] {
  const fastest = new Map<string, number>();
  for (const { date, timeMs } of swims)
    fastest.set(date, Math.min(timeMs, fastest.get(date) ?? timeMs));
  return [...fastest].map(([day, value]) => ({ day, value }));
}

/** Times over time, for each event that has been swum on more than one day. */
export function ResultsTrend({ results }: { results: readonly Result[] }): ReactElement | null {
  const { t } = useTranslation("goals");
  const [chosen, setChosen] = useState<string>();
  const legal = results
    .filter(({ disqualified }) => !disqualified)
    .sort((a, b) => compareEvents(a.event, b.event));
  const trends = [...new Set(legal.map(raceName))]
    .map((label) => ({
      label,
      points: fastestEachDay(legal.filter((swim) => raceName(swim) === label)),
    }))
    .filter(({ points }) => points.length > 1);
  const shown = trends.find(({ label }) => label === chosen) ?? trends[0];
  if (!shown) return null;
  return (
    <Section title={t("trend")}>
      {trends.length > 1 && (
        <FilterChips
          label={t("field.event")}
          options={trends.map(({ label }) => ({ label, value: label }))}
          value={shown.label}
          onChange={setChosen}
        />
      )}
      <Card title={shown.label} meta={t("lowerIsFaster")}>
        <TrendChart
          label={t("trendOf", { race: shown.label })}
          series={[shown]}
          formatValue={formatSwimTime}
        />
      </Card>
    </Section>
  );
}

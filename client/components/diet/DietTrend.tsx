import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Nutrient } from "@shared/contract/diet";
import type { Day } from "@shared/rules/calendar";
import { NUTRIENTS } from "@shared/rules/nutrition";
import { Card, FilterChips, Section, Text, TrendChart } from "@/components";
import { useDietTrend } from "@/hooks/diet";
import { unitOf } from "@/lib/diet/wording";

export function DietTrend({
  swimmerId,
  date,
}: {
  swimmerId: string;
  date: Day;
}): ReactElement | null {
  const { t } = useTranslation("fees");
  const days = useDietTrend(swimmerId, date);
  const [nutrient, setNutrient] = useState<Nutrient>("kcal");
  if (days.length < 2) return null;
  const label = t("diet.trendOf", { nutrient: t(`nutrient.${nutrient}`), unit: unitOf(nutrient) });
  const points = days.map((totals) => ({ day: totals.date, value: totals[nutrient] }));
  return (
    <Section title={t("diet.trend")}>
      <FilterChips
        label={t("diet.nutrientFilter")}
        options={NUTRIENTS.map((value) => ({ value, label: t(`nutrient.${value}`) }))}
        value={nutrient}
        onChange={setNutrient}
      />
      <Card>
        <Text variant="meta">{label}</Text>
        <TrendChart label={label} kind="bar" series={[{ label, points }]} />
      </Card>
    </Section>
  );
}

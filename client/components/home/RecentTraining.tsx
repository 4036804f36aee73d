import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, Row, Section, Stack, Text, TrendChart } from "@/components";
import type { Dashboard } from "@shared/contract/dashboard";
import { formatMetres } from "@shared/rules/numbers";

export function RecentTraining({ training }: Pick<Dashboard, "training">): ReactElement {
  const { t } = useTranslation("home");
  const points = training.map(({ week, distanceM }) => ({ day: week, value: distanceM }));
  const weeksAgo = (weeks: number): string => formatMetres(points.at(-1 - weeks)?.value ?? 0);
  return (
    <Section title={t("training.title")}>
      <Card>
        {points.some(({ value }) => value > 0) ? (
          <>
            <Stack gap="none">
              <Row wrap align="baseline">
                <Text variant="figure" tone="water">
                  {weeksAgo(0)}
                </Text>
                <Text variant="meta">{t("training.thisWeek")}</Text>
              </Row>
              <Text variant="meta">{t("training.lastWeek", { distance: weeksAgo(1) })}</Text>
            </Stack>
            <TrendChart
              kind="bar"
              label={t("training.chart")}
              series={[{ label: t("training.title"), points }]}
              formatValue={formatMetres}
            />
          </>
        ) : (
          <EmptyState icon="activity" tone="water" message={t("training.empty")} />
        )}
      </Card>
    </Section>
  );
}

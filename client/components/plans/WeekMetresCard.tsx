import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Plan } from "@shared/contract/plans";
import { plannedMetresByBatch } from "@shared/rules/planWeek";
import { Card } from "@/components";
import { useBatchNames } from "@/hooks/batches";
import { MetreBars } from "./MetreBars";

export function WeekMetresCard({
  plans,
  batchId,
}: {
  plans: Plan[];
  batchId?: string;
}): ReactElement | null {
  const { t } = useTranslation("plans");
  const planned = plannedMetresByBatch(plans);
  const bars = [...useBatchNames()]
    .filter(([id]) => !batchId || id === batchId)
    .map(([id, label]) => ({ label, metres: planned.get(id) ?? 0 }));
  const most = Math.max(0, ...bars.map(({ metres }) => metres));
  if (most === 0) return null;
  return (
    <Card title={t("week.metres")} testID="planned-metres">
      <MetreBars bars={bars} full={most} />
    </Card>
  );
}

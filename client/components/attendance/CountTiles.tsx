import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatGrid, StatTile } from "@/components";
import type { Summary } from "@shared/contract/attendance";
import { formatNumber, formatPercent } from "@shared/rules/numbers";
import { STATUS_LOOKS, STATUSES } from "./wording";

export function CountTiles({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation("attendance");
  return (
    <StatGrid>
      <StatTile
        icon="percent"
        tone="water"
        label={t("title")}
        hint={summary.extra > 0 ? t("withExtra", { count: summary.extra }) : undefined}
        value={formatPercent(summary.pct)}
      />
      {STATUSES.map((status) => (
        <StatTile
          key={status}
          {...STATUS_LOOKS[status]}
          label={t(`status.${status}`)}
          value={formatNumber(summary[status])}
        />
      ))}
    </StatGrid>
  );
}

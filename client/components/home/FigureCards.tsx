import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatGrid, StatTile } from "@/components";
import type { Dashboard } from "@shared/contract/dashboard";
import { formatNumber, formatPercent, formatRupees } from "@shared/rules/numbers";

interface Props {
  figures: Dashboard;
  batchId?: string;
}

export function FigureCards({ figures, batchId }: Props): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <StatGrid>
      <StatTile
        icon="users"
        tone="water"
        label={t("figures.swimmers")}
        value={formatNumber(figures.activeSwimmers)}
        onPress={() => navigation.navigate("Tabs", { screen: "Swimmers", params: { batchId } })}
      />
      <StatTile
        icon="check-circle"
        tone="good"
        label={t("figures.attendance")}
        value={formatPercent(figures.attendanceTodayPct)}
        onPress={() => navigation.navigate("AttendanceReports", { batchId })}
      />
      <StatTile
        icon="target"
        label={t("figures.goals")}
        value={formatNumber(figures.goalsOnTrack)}
        onPress={() => navigation.navigate("GoalsBoard", { batchId })}
      />
      <StatTile
        icon="tool"
        tone="neutral"
        label={t("figures.tickets")}
        value={formatNumber(figures.openTickets)}
        onPress={() => navigation.navigate("Tickets", { batchId })}
      />
      <StatTile
        icon="file-text"
        tone={figures.feesOverduePaise > 0 ? "bad" : "neutral"}
        label={t("figures.fees")}
        value={formatRupees(figures.feesOverduePaise)}
        onPress={() => navigation.navigate("Invoices", { status: "overdue", batchId })}
      />
    </StatGrid>
  );
}

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, PeriodStepper, QueryState, Screen, ScrollTabs, Segmented } from "@/components";
import { BreakdownReport } from "@/components/attendance/BreakdownReport";
import { AtRiskReport, NotTakenReport } from "@/components/attendance/FollowUpReports";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { useApiQuery } from "@/hooks/useApi";
import { useOnlineCall } from "@/hooks/useWrite";
import { PERIODS, type Period } from "@/lib/attendance/periods";
import { useToday } from "@/lib/clock";
import { shareFile } from "@/lib/device/files";
import { toastFailure } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";
import { attendanceApi } from "@shared/contract/attendance";
import { addDays, earlierDay, formatMonth, type Month, monthOf } from "@shared/rules/calendar";

const VIEWS = ["overview", "notTaken", "atRisk"] as const;

function ExportButton(query: { month: Month; batchId?: string }): ReactElement {
  const { t } = useTranslation("attendance");
  const download = useOnlineCall(attendanceApi.monthCsv);
  const share = async (): Promise<void> =>
    shareFile({
      name: `attendance-${query.month}.csv`,
      mimeType: "text/csv",
      content: await download.mutateAsync({ query }),
    });
  return (
    <Button
      variant="secondary"
      icon="download"
      label={t("reports.export", { month: formatMonth(query.month) })}
      busy={download.isPending}
      onPress={() => void share().catch(toastFailure)}
    />
  );
}

export default function AttendanceReportsScreen({
  route,
}: ScreenProps<"AttendanceReports">): ReactElement {
  const { t } = useTranslation("attendance");
  const today = useToday();
  const [batchId, setBatchId] = useState(route.params?.batchId);
  const [view, setView] = useState<(typeof VIEWS)[number]>("overview");
  const [period, setPeriod] = useState<Period>("month");
  const [day, setDay] = useState(today);
  const range = PERIODS[period].around(day);
  const query = { ...range, batchId };
  const breakdown = useApiQuery(
    attendanceApi.breakdown,
    { query },
    { enabled: view === "overview" },
  );
  const step = (by: number): void =>
    setDay(earlierDay(today, addDays(by < 0 ? range.from : range.to, by)));

  return (
    <Screen title={t("title")}>
      <ScrollTabs
        label={t("reports.view")}
        options={VIEWS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={view}
        onChange={setView}
      />
      <BatchFilter value={batchId} onChange={setBatchId} />
      {view !== "atRisk" && (
        <>
          <Segmented
            label={t("reports.period")}
            options={(Object.keys(PERIODS) as Period[]).map((value) => ({
              value,
              label: t(`periods.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
          <PeriodStepper
            label={PERIODS[period].name(range)}
            onStep={step}
            atEnd={range.to >= today}
          />
        </>
      )}
      {view === "overview" && (
        <>
          <QueryState query={breakdown}>
            {(data) => <BreakdownReport breakdown={data} onBatch={setBatchId} />}
          </QueryState>
          <ExportButton month={monthOf(day)} batchId={batchId} />
        </>
      )}
      {view === "notTaken" && <NotTakenReport {...query} />}
      {view === "atRisk" && <AtRiskReport batchId={batchId} />}
    </Screen>
  );
}

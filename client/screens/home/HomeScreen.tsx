import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { IconButton, ListRow, QueryState, RowGroup, Screen, Section } from "@/components";
import { CrashNotice } from "@/components/deferred";
import { FigureCards } from "@/components/home/FigureCards";
import { RecentTraining } from "@/components/home/RecentTraining";
import { SetupChecklist } from "@/components/home/SetupChecklist";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { useUnreadCount } from "@/hooks/notifications";
import { useApiQuery } from "@/hooks/useApi";
import { useToday } from "@/lib/clock";
import { useMember } from "@/lib/session";
import { placedFor } from "@/navigation/registry";
import { useAddActions } from "@/navigation/useLinks";
import { dashboardApi } from "@shared/contract/dashboard";
import { formatWeekday } from "@shared/rules/calendar";
import { HOME_SECTIONS } from "./sections";

/** Areas' sections of a lower order come before the dashboard's cards. */
const CARDS_ORDER = 50;

const drawn = (sections: typeof HOME_SECTIONS, batchId?: string): ReactElement[] =>
  sections.map(({ order, Component }) => (
    <ErrorBoundary key={order} FallbackComponent={CrashNotice}>
      <Component batchId={batchId} />
    </ErrorBoundary>
  ));

function StaffHome(): ReactElement {
  const { t } = useTranslation("home");
  const [batchId, setBatchId] = useState<string>();
  const dashboard = useApiQuery(dashboardApi.get, { query: { batchId } }, { poll: true });
  const sections = placedFor(useMember().role, HOME_SECTIONS);
  return (
    <>
      <BatchFilter value={batchId} onChange={setBatchId} />
      {!batchId && dashboard.data?.activeSwimmers === 0 && <SetupChecklist />}
      {drawn(
        sections.filter(({ order }) => order < CARDS_ORDER),
        batchId,
      )}
      <Section title={t("figures.title")}>
        <QueryState query={dashboard}>
          {(figures) => <FigureCards figures={figures} batchId={batchId} />}
        </QueryState>
      </Section>
      {dashboard.data && <RecentTraining training={dashboard.data.training} />}
      {drawn(
        sections.filter(({ order }) => order >= CARDS_ORDER),
        batchId,
      )}
    </>
  );
}

function SwimmerHome({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("swimmers");
  const navigation = useNavigation();
  return (
    <>
      {drawn(placedFor("swimmer", HOME_SECTIONS))}
      <RowGroup>
        <ListRow
          icon="user"
          title={t("profile.own")}
          meta={t("profile.ownHint")}
          onPress={() => navigation.navigate("Swimmer", { swimmerId })}
        />
        <ListRow
          icon="credit-card"
          title={t("card.title")}
          meta={t("card.hint")}
          onPress={() => navigation.navigate("IdCard", { swimmerId })}
        />
      </RowGroup>
    </>
  );
}

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const { name, academyName, swimmerId } = useMember();
  const date = formatWeekday(useToday());
  const unread = useUnreadCount();
  return (
    <Screen
      title={swimmerId ? name : t("dashboard")}
      subtitle={`${date} · ${academyName}`}
      actions={
        <>
          {!!swimmerId && (
            <IconButton
              icon="credit-card"
              label={t("showCard")}
              onPress={() => navigation.navigate("IdCard", { swimmerId })}
            />
          )}
          <IconButton
            icon="bell"
            dot={unread > 0}
            label={unread > 0 ? t("unread", { count: unread }) : t("notifications")}
            onPress={() => navigation.navigate("Notifications")}
          />
        </>
      }
      add={useAddActions("Home")}
    >
      {swimmerId ? <SwimmerHome swimmerId={swimmerId} /> : <StaffHome />}
    </Screen>
  );
}

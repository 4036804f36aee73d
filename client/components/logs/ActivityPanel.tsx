import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatWeekday } from "@shared/rules/calendar";
import { formatMetres, formatNumber } from "@shared/rules/numbers";
import { Card, ListRow, RowGroup, StatGrid, StatTile, TrendChart } from "@/components";
import { PLAN_ICONS } from "@/components/plans/wording";
import { SyncPill } from "@/components/sync/SyncPill";
import { useActivities, useActivityWeeks } from "@/hooks/logs";
import { dotted, effortsOf, paceText, trainingTime } from "@/lib/logs/wording";
import { LogSection } from "./LogSection";

function WeeklyVolume({ swimmerId }: { swimmerId: string }): ReactElement | null {
  const { t } = useTranslation("logs");
  const weeks = useActivityWeeks(swimmerId).data?.weeks ?? [];
  const thisWeek = weeks.at(-1);
  if (!thisWeek || weeks.every(({ sessions }) => sessions === 0)) return null;
  const title = t("activity.volume");
  const points = weeks.map(({ monday, distanceM }) => ({ day: monday, value: distanceM }));
  return (
    <>
      <StatGrid>
        <StatTile
          label={t("activity.swumThisWeek")}
          value={formatMetres(thisWeek.distanceM)}
          tone="water"
        />
        <StatTile
          label={t("activity.trainedThisWeek", { count: thisWeek.sessions })}
          value={trainingTime(thisWeek.durationS)}
        />
      </StatGrid>
      {points.some(({ value }) => value > 0) && (
        <Card title={title} meta={t("activity.volumeHint")}>
          <TrendChart
            kind="bar"
            label={title}
            series={[{ label: title, points }]}
            formatValue={(metres) => formatNumber(metres)}
          />
        </Card>
      )}
    </>
  );
}

export default function ActivityPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  return (
    <>
      <WeeklyVolume swimmerId={swimmerId} />
      <RowGroup>
        <ListRow
          icon="watch"
          tone="accent"
          title={t("watch.title")}
          meta={t("watch.hint")}
          onPress={() => navigation.navigate("WatchSync", { swimmerId })}
        />
      </RowGroup>
      <LogSection
        title={t("activity.list")}
        list={useActivities(swimmerId)}
        icon="droplet"
        prompt={t("activity.empty")}
        add={{
          label: t("activity.new"),
          onPress: () => navigation.navigate("ActivityForm", { swimmerId }),
        }}
      >
        {(activity) => (
          <ListRow
            key={activity.id}
            icon={activity.source === "watch" ? "watch" : PLAN_ICONS[activity.kind]}
            tone={activity.kind === "swim" ? "water" : "accent"}
            title={dotted(t(`activity.kinds.${activity.kind}`), formatWeekday(activity.date))}
            meta={dotted(
              trainingTime(activity.durationS),
              activity.kind === "swim" && paceText(effortsOf(activity)),
            )}
            value={activity.distanceM > 0 ? formatMetres(activity.distanceM) : undefined}
            onPress={() =>
              navigation.navigate("ActivityForm", { swimmerId, recordId: activity.id })
            }
          >
            {activity.sync && <SyncPill sync={activity.sync} />}
          </ListRow>
        )}
      </LogSection>
    </>
  );
}

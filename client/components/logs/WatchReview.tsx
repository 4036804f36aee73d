import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Activity, Lap } from "@shared/contract/activities";
import { totalOf } from "@shared/rules/activity";
import { type Day, formatDay } from "@shared/rules/calendar";
import { formatMetres } from "@shared/rules/numbers";
import { Card, ListRow } from "@/components";
import { ReviewSection } from "@/components/imports/ReviewSection";
import { dotted, paceText, trainingTime } from "@/lib/logs/wording";
import { LapRows, SwimFigures } from "./SwimLaps";

export function SwimsFound({ swims }: { swims: { date: Day; laps: Lap[] }[] }): ReactElement {
  const { t } = useTranslation("logs");
  const [first] = swims;
  if (first && swims.length === 1) {
    return (
      <>
        <Card title={formatDay(first.date)}>
          <SwimFigures laps={first.laps} />
        </Card>
        <LapRows laps={first.laps} />
      </>
    );
  }
  return (
    <ReviewSection title={t("watch.swims")} items={swims}>
      {({ date, laps }) => (
        <ListRow
          key={date}
          title={formatDay(date)}
          meta={dotted(t("unit.laps", { count: laps.length }), paceText(laps))}
          value={formatMetres(totalOf(laps).distanceM)}
        />
      )}
    </ReviewSection>
  );
}

interface Props {
  logged: Activity[];
  replacing: string[];
  onToggle: (id: string) => void;
}

export function SameDaySwims({ logged, replacing, onToggle }: Props): ReactElement {
  const { t } = useTranslation("logs");
  return (
    <ReviewSection title={t("watch.sameDay")} hint={t("watch.sameDayHint")} items={logged}>
      {({ id, date, distanceM, durationS, source }) => (
        <ListRow
          key={id}
          title={t("watch.replace", { metres: formatMetres(distanceM), day: formatDay(date) })}
          meta={dotted(t(`activity.sources.${source}`), trainingTime(durationS))}
          choice={{ role: "checkbox", checked: replacing.includes(id) }}
          onPress={() => onToggle(id)}
        />
      )}
    </ReviewSection>
  );
}

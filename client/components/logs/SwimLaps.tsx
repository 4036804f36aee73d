import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Lap } from "@shared/contract/activities";
import { formatDuration, totalOf } from "@shared/rules/activity";
import { formatMetres, formatNumber } from "@shared/rules/numbers";
import { DetailRow, ListRow } from "@/components";
import { ReviewSection } from "@/components/imports/ReviewSection";
import { dotted, paceText, strokeRateText } from "@/lib/logs/wording";

export function SwimFigures({ laps }: { laps: Lap[] }): ReactElement {
  const { t } = useTranslation("logs");
  const { distanceM, durationS, strokes } = totalOf(laps);
  const figures = [
    [t("activity.distance"), formatMetres(distanceM)],
    [t("activity.duration"), formatDuration(durationS)],
    [t("watch.pace"), paceText(laps)],
    [t("activity.strokes"), strokes === null ? undefined : formatNumber(strokes)],
    [t("watch.strokeRate"), strokeRateText(laps)],
  ] as const;
  return (
    <>
      {figures.map(
        ([label, value]) => value && <DetailRow key={label} label={label} value={value} />,
      )}
    </>
  );
}

export function LapRows({ laps }: { laps: Lap[] }): ReactElement {
  const { t } = useTranslation("logs");
  // Two sessions on one day each number their laps from 1.
  const keyed = laps.map((lap, key) => ({ ...lap, key }));
  return (
    <ReviewSection title={t("watch.laps")} items={keyed}>
      {(lap) => (
        <ListRow
          key={lap.key}
          title={dotted(t("watch.lap", { n: lap.n }), formatMetres(lap.distanceM))}
          meta={dotted(
            paceText([lap]),
            lap.strokes !== null && t("unit.strokes", { count: lap.strokes }),
          )}
          value={formatDuration(lap.durationS)}
        />
      )}
    </ReviewSection>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkoutRow } from "@shared/contract/workout";
import { formatMetres } from "@shared/rules/numbers";
import { workoutTotals } from "@shared/rules/workout";
import { Card, ProgressBar, Row, Stack, Text } from "@/components";
import { MetreBars } from "./MetreBars";
import { sessionMinutes, type SessionTimes, wholeMinutes } from "./wording";

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack gap="none" grow>
      <Text variant="figure">{value}</Text>
      <Text variant="meta">{label}</Text>
    </Stack>
  );
}

function Fit({ minutes, length }: { minutes: number; length: number }): ReactElement {
  const { t } = useTranslation("plans");
  const over = minutes > length;
  const label = t(over ? "totals.over" : "totals.fits", {
    count: Math.abs(length - minutes),
    length,
  });
  return (
    <Stack gap="xs">
      <ProgressBar
        label={label}
        percent={(100 * minutes) / length}
        tone={over ? "bad" : undefined}
      />
      <Text variant="meta" tone={over ? "bad" : "neutral"}>
        {label}
      </Text>
    </Stack>
  );
}

interface Props {
  rows: WorkoutRow[];
  session?: SessionTimes | null;
}

export function TotalsCard({ rows, session }: Props): ReactElement | null {
  const { t } = useTranslation("plans");
  const { distanceM, durationS, sets, byStroke, byIntensity } = workoutTotals(rows);
  if (sets === 0) return null;
  const minutes = wholeMinutes(durationS);
  const split = <Key,>(
    title: string,
    sums: Map<Key, number>,
    name: (key: Key) => string,
  ): ReactElement => (
    <Stack gap="sm" grow>
      <Text variant="section">{title}</Text>
      <MetreBars
        full={distanceM}
        bars={[...sums]
          .map(([key, metres]) => ({ label: name(key), metres }))
          .sort((a, b) => b.metres - a.metres)}
      />
    </Stack>
  );
  return (
    <Card testID="plan-totals">
      <Row gap="lg">
        {distanceM > 0 ? (
          <Figure label={t("totals.distance")} value={formatMetres(distanceM)} />
        ) : (
          <Figure label={t("totals.sets")} value={String(sets)} />
        )}
        <Figure label={t("totals.time")} value={t("totals.minutes", { count: minutes })} />
      </Row>
      {session && <Fit minutes={minutes} length={sessionMinutes(session)} />}
      {distanceM > 0 && (
        <Row gap="lg" align="flex-start">
          {split(t("totals.byStroke"), byStroke, (stroke) => t(`strokes.${stroke}`))}
          {split(t("totals.byIntensity"), byIntensity, (level) =>
            typeof level === "number" ? `${level}%` : t(`intensities.${level}`),
          )}
        </Row>
      )}
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Target } from "@shared/contract/plans";
import type { WorkoutRow } from "@shared/contract/workout";
import { formatSeconds } from "@shared/formats/workout/times";
import { formatMetres } from "@shared/rules/numbers";
import { formatEvent, formatSwimTime } from "@shared/rules/swimTimes";
import { effortOf, findTarget } from "@shared/rules/targets";
import { workoutMetres } from "@shared/rules/workout";
import { Icon, type IconName, Row, Stack, StatusPill, Text } from "@/components";
import type { Tone } from "@/constants";
import { setDetails, setName } from "./wording";

export interface LineLook {
  /** To be read from the pool deck. */
  large?: boolean;
  /** The reader's own targets. */
  targets?: Target[];
}

function OwnTarget({ row, targets }: { row: WorkoutRow; targets: Target[] }): ReactElement | null {
  const { t } = useTranslation("plans");
  const effort = effortOf(row);
  if (!effort) return null;
  const target = findTarget(targets, effort);
  if (!target)
    return <Text variant="meta">{t("row.noBest", { event: formatEvent(effort.event) })}</Text>;
  return (
    <Row wrap>
      <StatusPill
        icon="target"
        tone="water"
        label={t("row.target", { time: formatSwimTime(target.targetMs) })}
      />
      <Text variant="meta">{t("row.best", { time: formatSwimTime(target.bestMs) })}</Text>
    </Row>
  );
}

/** One row of a workout; for a round, its heading. */
export function WorkoutLine({ row, large, targets }: LineLook & { row: WorkoutRow }): ReactElement {
  const { t } = useTranslation("plans");
  const metres = workoutMetres([row]);
  const total = metres > 0 && !large && <Text variant="meta">{formatMetres(metres)}</Text>;
  const withIcon = (icon: IconName, words: string, tone: Tone = "neutral"): ReactElement => (
    <Row>
      <Icon name={icon} tone={tone} size={large ? 22 : 16} />
      <Text variant={large ? "heading" : tone === "water" ? "strong" : "body"} tone={tone} grow>
        {words}
      </Text>
      {total}
    </Row>
  );

  switch (row.kind) {
    case "section":
      return (
        <Text variant="section" tone="accent">
          {row.title}
        </Text>
      );
    case "round":
      return withIcon("repeat", t("row.rounds", { count: row.times }), "water");
    case "rest":
      return withIcon("pause", t("row.rest", { time: formatSeconds(row.restS) }));
    case "note":
      return withIcon("message-square", row.text);
  }
  const details = setDetails(t, row);
  return (
    <Stack gap="xs">
      <Row>
        <Text variant={large ? "display" : "strong"} grow>
          {setName(row)}
        </Text>
        {total}
      </Row>
      {!!details && (
        <Text variant={large ? "figure" : "meta"} tone={large ? "water" : "neutral"}>
          {details}
        </Text>
      )}
      {!!row.note && (
        <Text variant={large ? "heading" : "meta"} tone="neutral">
          {row.note}
        </Text>
      )}
      {targets && <OwnTarget row={row} targets={targets} />}
    </Stack>
  );
}

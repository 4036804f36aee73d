import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { SquadMember } from "@shared/contract/plans";
import type { WorkoutRow } from "@shared/contract/workout";
import { formatEvent, formatSwimTime } from "@shared/rules/swimTimes";
import { effortKey, effortsOf, findTarget } from "@shared/rules/targets";
import { Card, FilterChips, Row, Section, Text } from "@/components";

interface Props {
  rows: WorkoutRow[];
  squad: SquadMember[];
  large?: boolean;
}

/** Everyone's target for one set at a time, fastest first, which is also the order in a lane. */
export function SquadTargets({ rows, squad, large }: Props): ReactElement | null {
  const { t } = useTranslation("plans");
  const efforts = effortsOf(rows);
  const [chosen, setChosen] = useState("");
  const effort = efforts.find((each) => effortKey(each) === chosen) ?? efforts[0];
  if (!effort || squad.length === 0) return null;

  const paced = squad
    .flatMap(({ swimmerId, name, targets }) => {
      const target = findTarget(targets, effort);
      return target ? { swimmerId, name, ...target } : [];
    })
    .sort((a, b) => a.targetMs - b.targetMs);
  const unpaced = squad.filter(({ targets }) => !findTarget(targets, effort));
  return (
    <Section title={t("squad.targets")}>
      <FilterChips
        label={t("squad.effort")}
        value={effortKey(effort)}
        onChange={setChosen}
        options={efforts.map((each) => ({
          value: effortKey(each),
          label: `${formatEvent(each.event)} · ${each.effortPct}%`,
        }))}
      />
      <Card testID="squad-targets">
        {paced.map(({ swimmerId, name, bestMs, targetMs }) => (
          <Row key={swimmerId} gap="md">
            <Text variant={large ? "heading" : "body"} grow>
              {name}
            </Text>
            {!large && (
              <Text variant="meta">{t("row.best", { time: formatSwimTime(bestMs) })}</Text>
            )}
            <Text variant={large ? "figure" : "strong"} tone="water">
              {formatSwimTime(targetMs)}
            </Text>
          </Row>
        ))}
        {unpaced.length > 0 && (
          <Text variant="meta">
            {t("squad.noBest", {
              event: formatEvent(effort.event),
              names: unpaced.map(({ name }) => name).join(", "),
            })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

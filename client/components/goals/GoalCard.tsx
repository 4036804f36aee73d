import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Goal, GoalStanding } from "@shared/contract/goals";
import { isAchievedForGood } from "@shared/rules/goalStanding";
import { formatFigure } from "@shared/rules/goalTerms";
import { Card, type IconName, ProgressBar, Row, Stack, StatusPill, Text } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import type { Tone } from "@/constants";
import { useToday } from "@/lib/clock";
import { goalTitle, whatIsLeft } from "@/lib/goals/wording";
import type { Overlaid } from "@/lib/outbox/overlay";

export const STANDING_LOOK: Record<GoalStanding, { icon: IconName; tone: Tone }> = {
  achieved: { icon: "award", tone: "accent" },
  onTrack: { icon: "trending-up", tone: "good" },
  behind: { icon: "trending-down", tone: "late" },
  waiting: { icon: "clock", tone: "neutral" },
  missed: { icon: "x-circle", tone: "bad" },
};

function StandingPill({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const soFar = goal.standing === "achieved" && !isAchievedForGood(goal, today);
  const label = t(`standing.${soFar ? "achievedSoFar" : goal.standing}`);
  return <StatusPill {...STANDING_LOOK[goal.standing]} label={label} />;
}

export function GoalProgress({ goal }: { goal: Overlaid<Goal> }): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const { metric, resultCount, thisWeekM } = goal;
  // An attendance baseline is no progress, whatever share of the target it is.
  const percent = resultCount > 0 ? Math.floor(goal.progressPct) : 0;
  return (
    <Stack gap="sm">
      <Row justify="space-between" wrap>
        <Row align="baseline" wrap style={{ flexShrink: 1 }}>
          <Text variant="figure" tone={resultCount > 0 ? "text" : "neutral"}>
            {formatFigure(metric, goal.current)}
          </Text>
          <Text variant="meta">{t(`current.${resultCount > 0 ? metric : "none"}`)}</Text>
        </Row>
        <StandingPill goal={goal} />
      </Row>
      <Row>
        <Stack grow>
          <ProgressBar
            label={goalTitle(goal)}
            percent={percent}
            tone={goal.status === "missed" ? "neutral" : undefined}
          />
        </Stack>
        <Text variant="label">{percent}%</Text>
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="meta">{whatIsLeft(goal, today)}</Text>
        {thisWeekM !== null && (
          <Text variant="meta">{t("thisWeek", { distance: formatFigure(metric, thisWeekM) })}</Text>
        )}
        <SyncPill sync={goal.sync} />
      </Row>
    </Stack>
  );
}

interface Props {
  goal: Overlaid<Goal>;
  /** Leads with the swimmer's name, for lists of many swimmers. */
  named?: boolean;
  /** The batch whose board this card is on. */
  batchId?: string;
}

export function GoalCard({ goal, named, batchId }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const meta = [
    named && goalTitle(goal),
    goal.course && t(`course.${goal.course}`),
    goal.selfSet && t("selfSet"),
  ];
  return (
    <Card
      testID="goal-card"
      title={named ? goal.swimmerName : goalTitle(goal)}
      meta={meta.filter(Boolean).join(" · ")}
      edge={STANDING_LOOK[goal.standing].tone}
      onPress={() =>
        navigation.navigate("Goal", { goalId: goal.id, swimmerId: goal.swimmerId, batchId })
      }
    >
      <GoalProgress goal={goal} />
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { boardGroup, type BoardGroup, type GoalBoard } from "@shared/contract/goals";
import { formatNumber } from "@shared/rules/numbers";
import { Card, Icon, type IconName, ProgressBar, Row, Text, Touchable } from "@/components";
import { RADIUS, SPACE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { STANDING_LOOK } from "./GoalCard";

const GROUP_LOOK: Record<BoardGroup, { icon: IconName; tone: Tone }> = {
  ...STANDING_LOOK,
  dueSoon: { icon: "calendar", tone: "water" },
  quiet: STANDING_LOOK.waiting,
};

interface Props {
  board: GoalBoard;
  group: BoardGroup | undefined;
  onChoose: (group: BoardGroup | undefined) => void;
}

/** The headline count, and a tile for each group that narrows the list beneath. */
export function BoardSummary({ board, group, onChoose }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const colors = useColors();
  const { goalsOnTrack, open, counts } = board;
  const ended = counts.achieved + counts.onTrack + counts.missed - goalsOnTrack;
  return (
    <Card>
      <Row gap="md">
        <Text variant="display" style={styles.count}>
          {formatNumber(goalsOnTrack)}
        </Text>
        <Text tone="neutral" grow>
          {t("board.ofOpen", { count: open, open: formatNumber(open) })}
        </Text>
      </Row>
      <ProgressBar label={t("board.onTrackShare")} percent={open && (goalsOnTrack * 100) / open} />
      <Row wrap align="stretch">
        {boardGroup.options.map((one) => {
          const { icon, tone } = GROUP_LOOK[one];
          const chosen = one === group;
          return (
            <Touchable
              key={one}
              role="checkbox"
              aria-checked={chosen}
              onPress={() => onChoose(chosen ? undefined : one)}
              style={[
                styles.tile,
                chosen
                  ? { backgroundColor: colors.tint[tone], borderColor: colors[tone] }
                  : { borderColor: colors.hairline },
              ]}
            >
              <Row justify="space-between">
                <Text variant="cardTitle">{formatNumber(counts[one])}</Text>
                <Icon name={icon} size={16} tone={tone} />
              </Row>
              <Text variant="caption" tone="neutral">
                {t(`board.group.${one}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="meta">{t("board.overlap", { count: Math.max(0, ended) })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    padding: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

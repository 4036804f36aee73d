import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Swimmer } from "@shared/contract/swimmers";
import { fillSwimTime, formatSwimTime, isTooFast, parseSwimTime } from "@shared/rules/swimTimes";
import { Avatar, ListRow, Stack, StatusPill, Text } from "@/components";
import { useColors } from "@/hooks/useColors";

interface Props {
  swimmer: Swimmer;
  event: string;
  digits: string;
  bestMs: number | undefined;
  /** The number pad is typing into this row. */
  active: boolean;
  onChoose: (swimmerId: string) => void;
}

function Entry({ swimmer, event, digits, bestMs, active, onChoose }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const colors = useColors();
  const time = parseSwimTime(digits);

  function verdict(): ReactElement | null {
    if (active || !digits) return null;
    if (!time || isTooFast(event, time))
      return <StatusPill icon="alert-circle" tone="bad" label={t("batchTrial.check")} />;
    return bestMs && time < bestMs ? (
      <StatusPill icon="zap" tone="water" label={t("batchTrial.newBest")} />
    ) : null;
  }

  return (
    <View style={active && { backgroundColor: colors.tint.water }}>
      <ListRow
        leading={<Avatar name={swimmer.name} photoUrl={swimmer.photoUrl} />}
        title={swimmer.name}
        meta={bestMs ? t("batchTrial.best", { time: formatSwimTime(bestMs) }) : undefined}
        onPress={() => onChoose(swimmer.id)}
        trailing={
          <Stack gap="none" align="flex-end">
            <Text variant={digits ? "strong" : "body"} tone={digits ? "text" : "neutral"}>
              {time
                ? formatSwimTime(time)
                : digits
                  ? fillSwimTime(digits)
                  : t("batchTrial.untimed")}
            </Text>
            {verdict()}
          </Stack>
        }
      />
    </View>
  );
}

/** A digit then redraws one row, not the batch. */
export const TrialRow = memo(Entry);

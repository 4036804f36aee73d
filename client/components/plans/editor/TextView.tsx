import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { PlanType } from "@shared/contract/plans";
import type { WorkoutReading } from "@shared/formats/workout/read";
import { Banner, Input, Stack, Text } from "@/components";
import { SPACE, TYPE } from "@/constants";

const FEWEST_LINES = 8;
const MOST_LINES = 16;
const MOST_NAMED = 8;

interface Props {
  text: string;
  onChange: (text: string) => void;
  reading: WorkoutReading;
  type: PlanType;
}

export function TextView({
  text,
  onChange,
  reading: { fault, unread },
  type,
}: Props): ReactElement {
  const { t } = useTranslation("plans");
  const lines = Math.min(
    MOST_LINES,
    Math.max(FEWEST_LINES, text.split("\n", MOST_LINES).length + 1),
  );
  return (
    <Stack gap="sm">
      <Input
        label={t("editor.workout")}
        value={text}
        onChangeText={onChange}
        error={!!fault}
        placeholder={t(`editor.example.${type}`)}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.text, { height: lines * TYPE.body.lineHeight + SPACE.xxl }]}
      />
      {fault ? (
        <Text variant="meta" tone="bad" role="alert">
          {t("editor.onLine", fault)}
        </Text>
      ) : (
        <Text variant="meta">{t("editor.textHint")}</Text>
      )}
      {unread.length > 0 && (
        <Banner
          tone="accent"
          title={t("editor.unread", { count: unread.length })}
          message={[
            ...unread
              .slice(0, MOST_NAMED)
              .map(({ line, text }) => t("editor.onLine", { line, message: text })),
            t("editor.unreadHint"),
          ].join("\n")}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { lineHeight: TYPE.body.lineHeight } });

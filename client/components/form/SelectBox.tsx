import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface Props {
  label: string;
  /** What is chosen, in words. */
  summary: string;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet of choices. */
export function SelectBox({ label, summary, invalid, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const borderColor = invalid ? colors.bad : colors.outline;
  return (
    <Touchable
      aria-label={summary ? `${label}: ${summary}` : label}
      onPress={onPress}
      style={[styles.box, { borderColor, backgroundColor: colors.card }]}
    >
      <Text grow numberOfLines={2} tone={summary ? "text" : "neutral"}>
        {summary || t("form.choose")}
      </Text>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.input,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});

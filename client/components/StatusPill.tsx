import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconName } from "./Icon";
import { sharedStyle } from "./sharedStyle";
import { Row } from "./Stack";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function StatusPill({ icon, label, tone = "neutral" }: Props): ReactElement {
  const backgroundColor = useColors().tint[tone];
  // The outer row keeps the pill as wide as its words inside a column.
  return (
    <Row>
      <Row gap="xs" style={[styles.pill, sharedStyle({ backgroundColor })]}>
        <Icon name={icon} size={13} tone={tone} />
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
});

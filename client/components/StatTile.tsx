import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE, type Tone } from "@/constants";
import { Card } from "./Card";
import { IconTile, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

interface Props {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  hint?: string;
  onPress?: () => void;
}

export function StatTile({ label, value, icon, tone, hint, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row>
        {icon && <IconTile name={icon} tone={tone} size={28} />}
        <Text variant="meta" grow>
          {label}
        </Text>
      </Row>
      <Text variant={value.length > 9 ? "heading" : "figure"} tone={icon ? "text" : tone}>
        {value}
      </Text>
      {!!hint && <Text variant="meta">{hint}</Text>}
    </Card>
  );
}

/** Tiles two abreast; an odd last one takes the whole line. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="md" align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    gap: SPACE.sm,
    padding: SPACE.md,
  },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE, type Tone } from "@/constants";
import { useIsWide } from "@/hooks/useIsWide";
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
    <Card onPress={onPress} style={[styles.tile, useIsWide() && styles.wide]}>
      <Row>
        <Text
          variant={value.length > (icon ? 7 : 9) ? "heading" : "figure"}
          tone={icon ? "text" : tone}
          grow
        >
          {value}
        </Text>
        {icon && <IconTile name={icon} tone={tone} size={32} />}
      </Row>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      {!!hint && <Text variant="meta">{hint}</Text>}
    </Card>
  );
}

/** Tiles two abreast, or four on a wide screen; an odd last one takes the whole line. */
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
    gap: SPACE.xs,
    padding: SPACE.md,
  },
  wide: { flexBasis: 160 },
});

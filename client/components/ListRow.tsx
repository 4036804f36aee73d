import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE, SPACE, type Tone } from "@/constants";
import { IconButton, type Action } from "./Button";
import { Icon, IconTile, type IconName } from "./Icon";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  meta?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  /** In place of the chevron, such as a pill. */
  trailing?: ReactNode;
  /** An icon button of its own, beside the part that is pressed. */
  action?: Action & { icon: IconName };
  onPress?: () => void;
  /** Makes the row one choice of several. */
  choice?: { role: "radio" | "checkbox"; checked: boolean };
  /** Beneath the title and meta. */
  children?: ReactNode;
  testID?: string;
}

const CHOICE_ICONS = {
  radio: { on: "check-circle", off: "circle" },
  checkbox: { on: "check-square", off: "square" },
} as const;

export function ListRow(props: Props): ReactElement {
  const { title, meta, icon, tone, leading, value, trailing, action, onPress, choice } = props;
  const Frame = onPress ? Touchable : View;
  const pressable = onPress && {
    onPress: () => onPress(),
    ...(choice && { role: choice.role, "aria-checked": choice.checked }),
  };
  return (
    <Row gap="none" testID={props.testID} style={action && styles.withAction}>
      <Frame
        style={[styles.row, !!props.children && styles.roomy, action && styles.withAction]}
        {...pressable}
      >
        {leading ?? (icon && <IconTile name={icon} tone={tone} size={40} />)}
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {!!meta && <Text variant="meta">{meta}</Text>}
          {!!props.children && <View style={styles.extra}>{props.children}</View>}
        </Stack>
        {!!value && <Text variant="strong">{value}</Text>}
        {trailing}
        {choice && (
          <Icon
            name={CHOICE_ICONS[choice.role][choice.checked ? "on" : "off"]}
            tone={choice.checked ? "accent" : "neutral"}
          />
        )}
        {onPress && !trailing && !action && !choice && <Icon name="chevron-right" size={18} />}
      </Frame>
      {action && <IconButton tone="neutral" {...action} />}
    </Row>
  );
}

/** A name and its value, as on a receipt. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap="lg" align="flex-start" justify="space-between">
      <Text tone="neutral" style={styles.label}>
        {label}
      </Text>
      <Text align="right" grow selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  roomy: { paddingVertical: SPACE.md },
  withAction: { paddingRight: SPACE.xs },
  extra: { marginTop: SPACE.xs, gap: SPACE.xs },
  label: { maxWidth: "55%" },
  value: { minWidth: 0 },
});

import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { useIsWide } from "@/hooks/useIsWide";
import { haptics } from "@/lib/haptics";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

/** One of several options. `label` names the group for screen readers. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Shares its line equally with the chips beside it. */
  even?: boolean;
  role?: "button" | "radio" | "checkbox";
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected = false, icon, role = "button" } = props;
  const colors = useColors();
  const tone = selected ? "accent" : "text";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[
        styles.chip,
        props.even && styles.even,
        selected
          ? { backgroundColor: colors.tint.accent, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A line of chips that scrolls out to the screen's edges. A mouse cannot swipe, so there it wraps. */
export function FilterChips<Value>(props: ChoiceProps<Value>): ReactElement {
  const group = { role: "radiogroup", "aria-label": props.label } as const;
  const chips = props.options.map(({ value, label, icon }) => (
    <Chip
      key={String(value)}
      role="radio"
      label={label}
      icon={icon}
      selected={value === props.value}
      onPress={() => props.onChange(value)}
    />
  ));
  if (useIsWide())
    return (
      <Row wrap {...group}>
        {chips}
      </Row>
    );
  return (
    <ScrollView
      {...group}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: 280,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
  even: { flexGrow: 1, flexBasis: 60, paddingHorizontal: SPACE.xs },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  stripContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});

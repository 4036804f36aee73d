import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { RADIUS, SIZE, SPACE, TYPE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface InputProps extends Omit<ComponentProps<typeof TextInput>, "label"> {
  /** The name for screen readers; a field shows it above. */
  label: string;
  icon?: IconName;
  unit?: string;
  /** An icon button at the end. */
  trailing?: ReactNode;
}

const UNIT_LETTER_WIDTH = 9;

export function Input({ label, icon, unit, trailing, style, ...rest }: InputProps): ReactElement {
  const colors = useColors();
  const unitWidth = (unit?.length ?? 0) * UNIT_LETTER_WIDTH;
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={rest.error}
        placeholderTextColor={colors.neutral}
        outlineStyle={styles.outline}
        style={[
          { backgroundColor: colors.card, fontSize: TYPE.body.fontSize },
          rest.multiline ? styles.lines : styles.line,
          style,
        ]}
        contentStyle={{
          paddingLeft: icon ? SIZE.target : SPACE.md,
          paddingRight: trailing ? SIZE.target : SPACE.md + unitWidth,
        }}
        {...rest}
      />
      {icon && (
        <View style={[styles.end, styles.inert, { left: SPACE.md }]}>
          <Icon name={icon} />
        </View>
      )}
      {!!unit && (
        <View style={[styles.end, styles.inert, { right: SPACE.md }]}>
          <Text variant="meta">{unit}</Text>
        </View>
      )}
      {!!trailing && <View style={[styles.end, { right: 2 }]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  line: { height: SIZE.input },
  lines: { minHeight: SIZE.input * 2 },
  end: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  inert: { pointerEvents: "none" },
});

import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { RADIUS, SIZE, SPACE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** Something the user can do, shown as a button, an icon or a row. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  hint?: string;
  tone?: Tone;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: "primary" | "secondary" | "text";
  small?: boolean;
  busy?: boolean;
  /** Takes an equal share of a row. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  "aria-label"?: string;
}

const MODES = { primary: "contained", secondary: "outlined", text: "text" } as const;

/** Paper's own spinner is a progress bar with no name. */
const Spinner = ({ color, size }: { color: string; size: number }): ReactElement => (
  <ActivityIndicator aria-hidden color={color} style={{ width: size, height: size }} />
);

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, icon, variant = "primary", tone = "accent", small, busy, grow } = props;
  const colors = useColors();
  const compact = small || variant === "text";
  return (
    <View style={grow && styles.grow}>
      <PaperButton
        mode={MODES[variant]}
        icon={busy ? Spinner : icon}
        compact
        // Paper cuts a label to one line, and buttons that share a row have little room.
        maxFontSizeMultiplier={grow ? 1.2 : undefined}
        disabled={props.disabled || busy}
        accessibilityLabel={props["aria-label"] ?? label}
        onPress={() => onPress()}
        buttonColor={{ primary: colors[tone], secondary: colors.card, text: undefined }[variant]}
        textColor={variant === "primary" ? colors.onTone : colors[tone]}
        style={[styles.button, { borderColor: colors.hairline }]}
        contentStyle={[
          { minHeight: compact ? SIZE.target : SIZE.button },
          variant !== "text" && !grow && styles.padded,
        ]}
      >
        {label}
      </PaperButton>
    </View>
  );
}

export function IconButton(props: Action & { icon: IconName; dot?: boolean }): ReactElement {
  const { label, icon, tone, dot, disabled, onPress } = props;
  const colors = useColors();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.icon}>
      <Icon name={icon} size={22} tone={tone ?? "text"} />
      {dot && <View style={[styles.dot, { backgroundColor: colors.bad }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  button: { borderRadius: RADIUS.card },
  padded: { paddingHorizontal: SPACE.sm },
  icon: { width: SIZE.target, height: SIZE.target, alignItems: "center", justifyContent: "center" },
  dot: { position: "absolute", top: 8, right: 9, width: 9, height: 9, borderRadius: RADIUS.round },
});

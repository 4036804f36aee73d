import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, REWARD_GRADIENT, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";

interface Props {
  label: string;
  percent: number;
  /** A plain fill in place of the reward gradient. */
  tone?: Tone;
}

export function ProgressBar({ label, percent, tone }: Props): ReactElement {
  const colors = useColors();
  const filled = Math.min(100, Math.max(0, percent || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filled)}
      style={[styles.bar, { backgroundColor: colors.tint.neutral }]}
    >
      <LinearGradient
        colors={tone ? [colors[tone], colors[tone]] : REWARD_GRADIENT}
        start={[0, 0]}
        end={[1, 0]}
        style={[styles.bar, { width: `${filled}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.round } });

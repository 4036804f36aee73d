import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, Ref } from "react";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import Svg, { Path } from "react-native-svg";
import Feather from "@expo/vector-icons/Feather";
import { formatDay } from "@shared/rules/calendar";
import { DARK, RADIUS, REWARD_GRADIENT, SPACE, TYPE } from "@/constants";
import type { Milestone } from "@/lib/goals/milestones";

interface Props {
  milestone: Milestone;
  academyName: string;
  ref: Ref<View>;
}

const WAVES = [
  "M0 14 Q25 0 50 14 T100 14 T150 14 T200 14 V40 H0 Z",
  "M0 24 Q20 36 45 24 T95 24 T145 24 T200 22 V40 H0 Z",
];

const Line = ({ style, ...text }: TextProps): ReactElement => (
  <Text allowFontScaling={false} style={[{ color: DARK.text }, style, styles.line]} {...text} />
);

/** The picture that is shared. It is dark in either theme, so that it is the same for everyone. */
export function MilestoneCard({ milestone, academyName, ref }: Props): ReactElement {
  const { icon, title, swimmerName, detail, date, figures } = milestone;
  return (
    <View ref={ref} collapsable={false} testID="milestone-card" style={styles.card}>
      <View aria-hidden style={styles.water}>
        <Svg width="100%" height="100%" viewBox="0 0 200 40" preserveAspectRatio="none">
          {WAVES.map((wave) => (
            <Path key={wave} d={wave} fill={DARK.water} fillOpacity={0.14} />
          ))}
        </Svg>
      </View>
      <LinearGradient colors={REWARD_GRADIENT} style={styles.badge}>
        <Feather aria-hidden name={icon} size={30} color={DARK.onTone} />
      </LinearGradient>
      <Line style={[TYPE.section, styles.accent]}>{title}</Line>
      <Line style={[TYPE.display]}>{figures[0].value}</Line>
      <Line style={[TYPE.heading]}>{swimmerName}</Line>
      <Line style={[TYPE.body, styles.quiet]}>{detail}</Line>
      <Line style={[TYPE.meta, styles.foot]}>
        {academyName} · {formatDay(date)}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 320,
    maxWidth: "100%",
    alignSelf: "center",
    alignItems: "center",
    gap: SPACE.sm,
    paddingTop: SPACE.xxl,
    paddingBottom: SPACE.lg,
    backgroundColor: DARK.canvas,
  },
  water: { position: "absolute", left: 0, right: 0, bottom: 0, height: 84 },
  badge: {
    width: 64,
    height: 64,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
  line: {
    alignSelf: "stretch",
    fontVariant: ["proportional-nums"],
    textAlign: "center",
    paddingHorizontal: SPACE.lg,
  },
  accent: { color: DARK.accent },
  quiet: { color: DARK.neutral },
  foot: { marginTop: SPACE.xxl + SPACE.lg },
});

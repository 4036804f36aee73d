import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import type { ChoiceProps } from "./Chips";
import { Tab } from "./Tab";

/** Two to four views of the same thing. */
export function Segmented<Value>(props: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const track = colors.tint.neutral;
  return (
    <View
      role="tablist"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: track }]}
    >
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Tab
            key={String(value)}
            {...{ label, selected }}
            onPress={() => props.onChange(value)}
            style={[
              styles.segment,
              { borderColor: track, backgroundColor: selected ? colors.raised : track },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.card },
  segment: {
    flex: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 3,
  },
});

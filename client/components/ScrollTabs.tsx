import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import type { ChoiceProps } from "./Chips";
import { Tab } from "./Tab";

/** How much of the earlier tabs stays in view beside the chosen one. */
const LEAD_IN = 120;

export function ScrollTabs<Value>(props: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  useEffect(() => {
    strip.current?.scrollTo({ x: offsets.current.get(props.value) ?? 0 });
  }, [props.value]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderColor: colors.hairline }]}
      contentContainerStyle={styles.content}
    >
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Tab
            key={String(value)}
            {...{ label, selected }}
            onLayout={({ nativeEvent }) => {
              const x = nativeEvent.layout.x - LEAD_IN;
              offsets.current.set(value, x);
              if (selected) strip.current?.scrollTo({ x, animated: false });
            }}
            onPress={() => props.onChange(value)}
            style={[styles.tab, { borderColor: selected ? colors.accent : colors.canvas }]}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg, borderBottomWidth: 1 },
  content: { paddingHorizontal: SPACE.xs },
  tab: {
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 2,
  },
});

import { useCallback, useEffect, useRef, type ReactElement } from "react";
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
  const revealChosen = useCallback(
    (animated: boolean): void => {
      strip.current?.scrollTo({ x: (offsets.current.get(props.value) ?? 0) - LEAD_IN, animated });
    },
    [props.value],
  );
  useEffect(() => revealChosen(true), [revealChosen]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      onLayout={() => revealChosen(false)}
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
              offsets.current.set(value, nativeEvent.layout.x);
              if (selected) revealChosen(false);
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

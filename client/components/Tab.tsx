import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SIZE } from "@/constants";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends ComponentProps<typeof Touchable> {
  label: string;
  selected: boolean;
}

/** One tab of a strip or a segmented switch, which gives it its ground and edge. */
export function Tab({ label, selected, style, ...rest }: Props): ReactElement {
  return (
    <Touchable role="tab" aria-selected={selected} style={[styles.tab, style]} {...rest}>
      <Text variant="label" tone={selected ? "accent" : "neutral"} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tab: { minHeight: SIZE.target, justifyContent: "center" } });

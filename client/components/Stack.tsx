import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type Space } from "@/constants";

interface StackProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes an equal share of the spare room. */
  grow?: boolean;
}

export function Stack(props: StackProps): ReactElement {
  const { gap = "md", pad, align, justify, grow, style, ...rest } = props;
  const layout: ViewStyle = {
    gap: SPACE[gap],
    padding: pad && SPACE[pad],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Stack gap="sm" align="center" {...rest} style={[layout, style]} />;
}

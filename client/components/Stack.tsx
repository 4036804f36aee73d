import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type Space } from "@/constants";
import { sharedStyle } from "./sharedStyle";

interface StackProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes an equal share of the spare room. */
  grow?: boolean;
}

function laidOut(props: StackProps, direction?: ViewStyle): ReactElement {
  const { gap = "md", pad, align, justify, grow, style, ...rest } = props;
  const layout = sharedStyle({
    gap: SPACE[gap],
    padding: pad && SPACE[pad],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    ...direction,
  });
  return <View {...rest} style={[layout, style]} />;
}

export const Stack = (props: StackProps): ReactElement => laidOut(props);

export function Row({ wrap, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  const direction = { flexDirection: "row", flexWrap: wrap ? "wrap" : undefined } as const;
  return laidOut({ gap: "sm", align: "center", ...rest }, direction);
}

import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, dimmed while pressed. */
export function Touchable({ style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, (pressed || rest.disabled) && { opacity: 0.55 }]}
    />
  );
}

import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

interface Props {
  children: ReactElement;
}

function HiddenWhenCovered({ children }: Props): ReactElement {
  return <View style={[styles.fill, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/**
 * In a browser the navigators collapse a covered screen. A list then measures its rows as flat,
 * draws them all and loses its place. So they leave it laid out, and this hides it.
 */
export const COVERING = Platform.select({
  web: {
    presentation: "transparentModal" as const,
    detachInactiveScreens: false,
    screenLayout: ({ children }: Props): ReactElement => (
      <HiddenWhenCovered>{children}</HiddenWhenCovered>
    ),
  },
});

const HIDDEN: object = { visibility: "hidden", contentVisibility: "hidden" };
const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: HIDDEN });

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";

/** The bar beside the rows that a round repeats. */
export function RoundBracket({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.bracket, { borderColor: useColors().water }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bracket: { borderLeftWidth: 2, marginLeft: SPACE.xl - 1, marginBottom: SPACE.md },
});

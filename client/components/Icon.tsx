import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { SIZE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { sharedStyle } from "./sharedStyle";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | "text" | "onTone";
}

export function Icon({ name, size = 20, tone = "neutral" }: IconProps): ReactElement {
  const look = sharedStyle({ fontSize: size, color: useColors()[tone] });
  // The set's own component is three deep and looks its font up at each mount. `App` loads the font.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look]}>
      {String.fromCodePoint(Feather.glyphMap[name] as number)}
    </Text>
  );
}

export function IconTile(props: IconProps & { tone?: Tone }): ReactElement {
  const { name, size = SIZE.target, tone = "accent" } = props;
  const backgroundColor = useColors().tint[tone];
  return (
    <View
      style={sharedStyle({
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor,
      })}
    >
      <Icon name={name} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), fontWeight: "normal", userSelect: "none" },
});

import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SIZE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | "text" | "onTone";
}

export function Icon({ name, size = 20, tone = "neutral" }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={useColors()[tone]} />;
}

export function IconTile(props: IconProps & { tone?: Tone }): ReactElement {
  const { name, size = SIZE.target, tone = "accent" } = props;
  const backgroundColor = useColors().tint[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}

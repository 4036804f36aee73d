import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { usePhotoSource } from "@/hooks/usePhotoSource";
import { sharedStyle } from "./sharedStyle";
import { Text } from "./Text";

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}

function Photo({ url }: { url: string }): ReactElement | null {
  const source = usePhotoSource(url);
  if (!source) return null;
  return (
    <Image
      source={source}
      cachePolicy="memory"
      recyclingKey={url}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Avatar({ name, photoUrl, size = 40 }: Props): ReactElement {
  const backgroundColor = useColors().tint.water;
  return (
    <View
      aria-hidden
      style={[styles.circle, sharedStyle({ width: size, height: size, backgroundColor })]}
    >
      <Text variant={size < 56 ? "label" : "figure"} tone="water" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {!!photoUrl && <Photo url={photoUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    overflow: "hidden",
  },
});

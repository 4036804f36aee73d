import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { usePhotoSource } from "@/hooks/usePhotoSource";

export function TicketPhoto({ url, name }: { url: string; name: string }): ReactElement {
  return (
    <Image
      source={usePhotoSource(url)}
      cachePolicy="memory"
      contentFit="contain"
      accessibilityLabel={name}
      style={[styles.photo, { backgroundColor: useColors().tint.neutral }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});

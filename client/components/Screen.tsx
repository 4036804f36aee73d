import type { ReactElement, ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "@/constants";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { contentPadding, ScreenFrame, ScreenHeading, type FrameProps } from "./ScreenFrame";

interface Props extends FrameProps {
  /** False for content that fills the screen, such as the camera. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ scroll = true, children, ...frame }: Props): ReactElement {
  const refresh = usePullToRefresh();
  const style = [styles.content, contentPadding(frame)];
  return (
    <ScreenFrame {...frame}>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={style}
          refreshControl={refresh && <RefreshControl {...refresh} />}
        >
          <ScreenHeading {...frame} />
          {children}
        </ScrollView>
      ) : (
        <View style={[style, styles.fixed]}>
          <ScreenHeading {...frame} />
          {children}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
  fixed: { flex: 1 },
});

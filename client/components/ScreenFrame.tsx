import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { useSession } from "@/lib/session";
import { AddButton } from "./AddButton";
import { IconButton, type Action } from "./Button";
import { Row, Stack } from "./Stack";
import { SyncBadge } from "./sync/SyncBadge";
import { Text } from "./Text";

export interface FrameProps {
  title: string;
  /** The grey line under the title. */
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Puts the title in the top bar, to leave more room for rows. */
  compact?: boolean;
  /** Stays in view above the content. */
  pinned?: ReactNode;
  /** Stays in view beneath the content, above the keyboard. */
  footer?: ReactNode;
  add?: Action[];
  /** In place of going back a screen. */
  onBack?: () => void;
}

const COLUMN = { width: "100%", maxWidth: SIZE.content, alignSelf: "center" } as const;

function useBack({ onBack }: FrameProps): (() => void) | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const state = navigation.getState();
  const pushed = state?.type === "stack" && state.routes[0]?.key !== key;
  return onBack ?? (pushed ? navigation.goBack : undefined);
}

function Title({ title, subtitle, compact }: FrameProps): ReactElement {
  const numberOfLines = compact ? 1 : undefined;
  return (
    <Stack gap={compact ? "none" : "xs"} grow>
      <Text variant={compact ? "cardTitle" : "title"} role="heading" numberOfLines={numberOfLines}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant={compact ? "meta" : "body"} tone="neutral" numberOfLines={numberOfLines}>
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}

function Badge(): ReactElement | null {
  return useSession(({ status }) => status === "ready") ? <SyncBadge /> : null;
}

/** A first screen has no top bar. Its badge goes on the grey line, so the title keeps its room. */
function RootHeading({ title, subtitle, actions }: FrameProps): ReactElement {
  return (
    <Stack gap="xs" style={styles.rootHeading}>
      <Row align="flex-start">
        <Title title={title} />
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      </Row>
      <Row>
        <Text tone="neutral" grow>
          {subtitle}
        </Text>
        <View style={styles.badge}>
          <Badge />
        </View>
      </Row>
    </Stack>
  );
}

/** The large title that scrolls with the content. */
export function ScreenHeading(props: FrameProps): ReactElement | null {
  const back = useBack(props);
  if (props.compact) return null;
  if (!back) return <RootHeading {...props} />;
  return (
    <Row gap="md">
      {props.leading}
      <Title {...props} />
    </Row>
  );
}

/** Centres and pads scrolling content, so that the margins scroll too and its end clears the add button. */
export const contentPadding = ({ add, compact, pinned }: FrameProps): ViewStyle => ({
  ...COLUMN,
  paddingTop: compact && !pinned ? SPACE.md : 0,
  paddingHorizontal: SPACE.lg,
  paddingBottom: SPACE.xl + (add?.length ? SIZE.addButton + SPACE.sm : 0),
});

/** Everything around a screen's scrolling content: safe area, keyboard, bars and add button. */
export function ScreenFrame(props: FrameProps & { children: ReactNode }): ReactElement {
  const { compact, pinned, footer, add, children } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const back = useBack(props);
  const safeArea = { paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.fill, { backgroundColor: colors.canvas }]}
    >
      <View style={[styles.fill, safeArea]}>
        {(back || compact) && (
          <Row
            gap="xs"
            style={[styles.bar, compact && styles.barWithTitle, !back && styles.barWithoutBack]}
          >
            {back && <IconButton icon="arrow-left" label={t("back")} onPress={back} />}
            {compact ? <Title {...props} /> : <View style={styles.fill} />}
            <Row gap="none" style={styles.actions}>
              <Badge />
              {props.actions}
            </Row>
          </Row>
        )}
        {!!pinned && <Stack style={styles.pinned}>{pinned}</Stack>}
        <View style={styles.fill}>
          {children}
          {!!add?.length && (
            <View style={styles.overContent}>
              <View style={styles.overColumn}>
                <AddButton actions={add} />
              </View>
            </View>
          )}
        </View>
        {!!footer && (
          <Stack gap="sm" style={[styles.footer, { borderColor: colors.hairline }]}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overContent: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  overColumn: { ...COLUMN, flex: 1, pointerEvents: "box-none" },
  bar: { ...COLUMN, minHeight: SIZE.button, paddingLeft: SPACE.xs, paddingRight: SPACE.lg },
  barWithTitle: { paddingVertical: SPACE.sm },
  barWithoutBack: { paddingLeft: SPACE.lg },
  actions: { marginRight: -SPACE.sm, marginVertical: -6 },
  badge: { marginVertical: -SPACE.md },
  rootHeading: { paddingTop: SPACE.xl },
  pinned: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  footer: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1 },
});

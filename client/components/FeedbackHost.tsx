import { useEffect, useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOW, SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { useFeedback, type Toast } from "@/lib/feedback";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Overlay } from "./Overlay";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

const GLANCE_MS = 3000;
const READ_MS = 7000;
const dismissToast = (): void => useFeedback.setState({ toast: null });

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const top = useSafeAreaInsets().top + SPACE.sm;
  const { message, failed, undo } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.undo || toast.failed ? READ_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // Taps pass through to the header beneath, except on Undo.
  return (
    <View style={[styles.place, { top }]}>
      <Row
        role="alert"
        style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.hairline }]}
      >
        <Row gap="md" style={styles.words}>
          <Icon name={failed ? "alert-circle" : "check-circle"} tone={failed ? "bad" : "good"} />
          <Text variant="label">{message}</Text>
        </Row>
        {undo && (
          <Button
            variant="text"
            label={t("undo")}
            onPress={() => {
              dismissToast();
              undo();
            }}
          />
        )}
      </Row>
    </View>
  );
}

function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const question = useFeedback((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t("cancel"), destructive, answer } = question;
  return (
    <Overlay title={title} placement="center" onClose={() => answer(false)}>
      <Stack pad="xl">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="neutral">{message}</Text>
        <Stack gap="sm" style={styles.answers}>
          <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
          <Button
            label={confirmLabel}
            tone={destructive ? "bad" : "accent"}
            onPress={() => answer(true)}
          />
        </Stack>
      </Stack>
    </Overlay>
  );
}

/** Draws the toast and the question. The app has one host and each open sheet another. */
export function FeedbackHost(): ReactElement | null {
  const layer = useId();
  const onTop = useFeedback(({ layers }) => layers.at(-1) === layer);
  const toast = useFeedback((state) => state.toast);

  useEffect(() => {
    useFeedback.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      useFeedback.setState(({ layers }) => ({ layers: layers.filter((open) => open !== layer) }));
  }, [layer]);

  if (!onTop) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      <ConfirmDialog />
    </>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    zIndex: 2,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    minHeight: SIZE.input,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOW.floating,
    pointerEvents: "box-none",
  },
  words: { flexShrink: 1, paddingVertical: SPACE.sm, pointerEvents: "none" },
  answers: { marginTop: SPACE.sm },
});

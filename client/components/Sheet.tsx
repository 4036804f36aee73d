import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/constants";
import { useIsWide } from "@/hooks/useIsWide";
import { IconButton, type Action } from "./Button";
import { FeedbackHost } from "./FeedbackHost";
import { ListRow } from "./ListRow";
import { Overlay } from "./Overlay";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the title, such as a search bar. */
  header?: ReactNode;
  footer?: ReactNode;
  /** For list rows, which bring their own padding. */
  flush?: boolean;
  /** Keeps its height while a search narrows the content. */
  tall?: boolean;
  children: ReactNode;
}

function OpenSheet(props: SheetProps): ReactElement {
  const { title, onClose, header, footer, flush, tall, children } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <Overlay
      title={title}
      onClose={onClose}
      placement={useIsWide() ? "center" : "bottom"}
      above={<FeedbackHost />}
    >
      <Stack gap="sm" style={[styles.sheet, { paddingBottom }, tall && { height }]}>
        <Row style={styles.title}>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          <IconButton icon="x" tone="neutral" label={t("close")} onPress={onClose} />
        </Row>
        {!!header && <Stack style={styles.padded}>{header}</Stack>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={!flush && [styles.padded, styles.spaced]}
        >
          {children}
        </ScrollView>
        {!!footer && <Stack style={styles.padded}>{footer}</Stack>}
      </Stack>
    </Overlay>
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

/** A sheet of things to do, which closes when one is chosen. */
export function ActionSheet({
  actions,
  ...sheet
}: Pick<SheetProps, "visible" | "title" | "onClose"> & { actions: Action[] }): ReactElement {
  return (
    <Sheet flush {...sheet}>
      {actions.map(({ label, hint, icon, tone, disabled, onPress }) => (
        <ListRow
          key={label}
          title={label}
          meta={hint}
          icon={icon}
          tone={disabled ? "neutral" : tone}
          onPress={
            disabled
              ? undefined
              : () => {
                  sheet.onClose();
                  onPress();
                }
          }
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  title: { paddingTop: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  padded: { paddingHorizontal: SPACE.lg },
  spaced: { gap: SPACE.lg, paddingBottom: SPACE.sm },
});

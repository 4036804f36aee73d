import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { RADIUS, REWARD_GRADIENT } from "@/constants";
import { Button, type Action } from "./Button";
import { FeedbackHost } from "./FeedbackHost";
import { Icon, type IconName } from "./Icon";
import { Overlay } from "./Overlay";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  figures: { label: string; value: string }[];
  /** Usually Share. */
  action?: Action;
  onClose: () => void;
  children?: ReactNode;
}

/** Celebrates a personal best, a medal or a goal. It shows for as long as it is rendered. */
export function RecordDialog(props: Props): ReactElement {
  const { icon, title, message, figures, action, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Overlay title={title} placement="center" onClose={onClose} above={<FeedbackHost />}>
      <ScrollView>
        <Stack pad="xl" gap="lg">
          <Stack align="center" gap="sm">
            <LinearGradient colors={REWARD_GRADIENT} style={styles.tile}>
              <Icon name={icon} size={32} tone="onTone" />
            </LinearGradient>
            <Text variant="heading" role="heading" aria-level={2} align="center">
              {title}
            </Text>
            {!!message && (
              <Text tone="neutral" align="center">
                {message}
              </Text>
            )}
          </Stack>
          <Row align="flex-start">
            {figures.map(({ label, value }) => (
              <Stack key={label} gap="none" align="center" grow>
                <Text variant="figure" align="center">
                  {value}
                </Text>
                <Text variant="meta">{label}</Text>
              </Stack>
            ))}
          </Row>
          {children}
          {action && <Button {...action} />}
          <Button variant={action ? "text" : "primary"} label={t("done")} onPress={onClose} />
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.sheet,
    alignItems: "center",
    justifyContent: "center",
  },
});

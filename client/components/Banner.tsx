import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  message: string;
  title?: string;
  /** `water` is a hint, `accent` a warning and `bad` an error. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  accent: "alert-triangle",
  bad: "alert-circle",
  good: "check-circle",
};

export function Banner({ message, title, tone = "water", icon, action }: Props): ReactElement {
  const backgroundColor = useColors().tint[tone];
  return (
    <Row
      gap="md"
      role={tone === "bad" ? "alert" : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? "info"} tone={tone} />
      <Stack gap="none" grow>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="meta" tone="text">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="text" tone={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACE.md, borderRadius: RADIUS.card } });

import type { ReactElement } from "react";
import type { Tone } from "@/constants";
import { Button, type Action } from "./Button";
import { IconTile, type IconName } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: IconName;
  /** One line that says what to do next. */
  message: string;
  title?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" pad="xl">
      <IconTile name={icon} tone={tone} size={56} />
      {!!title && (
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
      )}
      <Text tone="neutral" align="center">
        {message}
      </Text>
      {action && <Button small icon="plus" {...action} />}
    </Stack>
  );
}

import type { ReactElement } from "react";
import { formatMetres } from "@shared/rules/numbers";
import { ProgressBar, Row, Stack, Text } from "@/components";

interface Props {
  bars: { label: string; metres: number }[];
  /** The metres of a full bar. */
  full: number;
}

export function MetreBars({ bars, full }: Props): ReactElement {
  return (
    <Stack>
      {bars.map(({ label, metres }, index) => (
        <Stack key={index} gap="xs">
          <Row>
            <Text variant="label" grow>
              {label}
            </Text>
            <Text variant="meta">{formatMetres(metres)}</Text>
          </Row>
          <ProgressBar label={label} percent={(100 * metres) / full} tone="water" />
        </Stack>
      ))}
    </Stack>
  );
}

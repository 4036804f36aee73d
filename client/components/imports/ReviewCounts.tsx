import type { ReactElement } from "react";
import { formatNumber } from "@shared/rules/numbers";
import { Card, Row, Stack, Text } from "@/components";
import type { Tone } from "@/constants";

interface Props {
  title: string;
  meta?: string;
  counts: { label: string; count: number; tone?: Tone }[];
}

/** The figures at the top of a review. */
export function ReviewCounts({ title, meta, counts }: Props): ReactElement {
  return (
    <Card title={title} meta={meta} edge="accent" testID="import-counts">
      <Row align="flex-start">
        {counts.map(({ label, count, tone }) => (
          <Stack key={label} gap="none" grow>
            <Text
              variant={count < 100_000 ? "figure" : "heading"}
              tone={count > 0 ? tone : "neutral"}
            >
              {formatNumber(count)}
            </Text>
            <Text variant="meta">{label}</Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

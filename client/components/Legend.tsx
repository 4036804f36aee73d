import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { Row } from "./Stack";
import { Text } from "./Text";

export interface LegendEntry {
  label: string;
  tone: Tone;
}

export function Dot({ tone, size }: { tone: Tone; size: number }): ReactElement {
  const backgroundColor = useColors()[tone];
  return (
    <View style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor }} />
  );
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  return (
    <Row wrap gap="xs" justify="center" style={{ columnGap: SPACE.lg }}>
      {entries.map(({ label, tone }, index) => (
        <Row key={index} gap="xs">
          <Dot tone={tone} size={8} />
          <Text variant="meta">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

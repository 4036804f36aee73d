import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants";
import { formatDayMonth, type Day } from "@shared/rules/calendar";
import { formatNumber } from "@shared/rules/numbers";
import { deferred } from "../deferred";
import { Legend } from "../Legend";
import { Stack } from "../Stack";

export interface TrendSeries {
  label: string;
  tone?: Tone;
  /** A line to measure the others against, not results of its own. */
  dashed?: boolean;
  points: readonly { day: Day; value: number }[];
}

interface Props {
  /** What the chart shows, for screen readers. */
  label: string;
  series: readonly TrendSeries[];
  /** Bars draw the first series, from zero. */
  kind?: "line" | "bar";
  /** A dashed line, such as a goal's target. */
  reference?: { label: string; value: number };
  /** The highest value that can occur, such as 100 for a percentage. */
  ceiling?: number;
  formatValue?: (value: number) => string;
  formatDay?: (day: Day) => string;
}

export interface PlotProps extends Required<Pick<Props, "kind" | "formatValue" | "formatDay">> {
  series: (TrendSeries & { tone: Tone })[];
  reference?: number;
  ceiling?: number;
  width: number;
}

const Plot = deferred<PlotProps>(() => import("./Plot"), null);
const TONES: Tone[] = ["water", "accent", "good", "late", "bad", "neutral"];
const HEIGHT = 184;

export function TrendChart(props: Props): ReactElement | null {
  const { label, kind = "line", reference, formatDay = formatDayMonth } = props;
  const { formatValue = (value) => formatNumber(value, 1) } = props;
  const [width, setWidth] = useState(0);
  const series = props.series
    .map((one, index) => ({ ...one, tone: one.tone ?? TONES[index % TONES.length] ?? "water" }))
    .filter(({ points }) => points.length > 0);
  if (series.length === 0) return null;

  const legend = [
    ...(props.series.length > 1 ? series : []),
    ...(reference ? [{ label: reference.label, tone: "neutral" as const }] : []),
  ];
  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height: HEIGHT, overflow: "hidden" }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Plot
            {...{ series, kind, width, formatValue, formatDay }}
            reference={reference?.value}
            ceiling={props.ceiling}
          />
        )}
      </View>
      {legend.length > 0 && <Legend entries={legend} />}
    </Stack>
  );
}

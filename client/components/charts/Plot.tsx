import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BarChart, LineChart } from "react-native-gifted-charts";
import { SPACE, TYPE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { daysBetween } from "@shared/rules/calendar";
import { Row } from "../Stack";
import { Text } from "../Text";
import { alongDays, labelledAxis, labelledDays, SECTIONS, withMargin } from "./scale";
import type { PlotProps } from "./TrendChart";

const PLOT_HEIGHT = 140;
const LETTER_WIDTH = 7;
const INSET = SPACE.sm;
const MOST_BAR_LABELS = 6;
const MOST_DOTS = 40;

export default function Plot(props: PlotProps): ReactElement {
  const { series, kind, reference, formatValue, formatDay } = props;
  const colors = useColors();
  const letterWidth = LETTER_WIDTH * useWindowDimensions().fontScale;
  const bars = kind === "bar";
  const points = series.flatMap((one) => one.points);
  const days = [...new Set(points.map(({ day }) => day))].sort();
  const first = days[0] ?? "";
  const span = daysBetween(first, days.at(-1) ?? first);

  const values = [
    ...points.map(({ value }) => value),
    ...(reference === undefined ? [] : [reference]),
  ];
  const { floor, step, ticks } = labelledAxis(
    bars ? [0, ...values] : withMargin(values),
    formatValue,
    props.ceiling,
  );
  const axisWidth = Math.max(...ticks.map(({ length }) => length)) * letterWidth + SPACE.sm;
  const width = props.width - axisWidth;
  // The library draws from zero, so it is given each value's height on the axis.
  const heightOf = (value: number): number => ((value - floor) / step / SECTIONS) * 100;

  const frame = {
    width,
    height: PLOT_HEIGHT,
    maxValue: 100,
    noOfSections: SECTIONS,
    yAxisLabelTexts: ticks,
    yAxisLabelWidth: axisWidth,
    yAxisTextStyle: { fontSize: TYPE.caption.fontSize, color: colors.neutral },
    yAxisThickness: 0,
    xAxisColor: colors.hairline,
    rulesColor: colors.hairline,
    rulesType: "solid",
    endSpacing: 0,
    disableScroll: true,
    showReferenceLine1: reference !== undefined,
    referenceLine1Position: heightOf(reference ?? floor),
    referenceLine1Config: {
      type: "dashed",
      color: colors.neutral,
      thickness: 1.5,
      dashWidth: 5,
      dashGap: 4,
    },
  };

  const slot = width / days.length;
  const barWidth = Math.min(28, slot * 0.6);
  const fewBars = bars && days.length <= MOST_BAR_LABELS;
  const crowded = fewBars && slot < 6 * letterWidth + SPACE.xs;
  const shift = fewBars ? (slot - barWidth) / 2 : 0;
  const gaps = days.map(
    (day, index) => (daysBetween(day, days[index + 1] ?? day) / (span || 1)) * (width - 2 * INSET),
  );
  const lines = series.map(({ points: own, tone, dashed }) => {
    const line = alongDays(own, days);
    return {
      color: colors[tone],
      dataPointsColor: colors[tone],
      dataPointsRadius: 3.5,
      thickness: dashed ? 1.5 : 2.5,
      strokeDashArray: dashed ? [5, 4] : undefined,
      startIndex: line.findIndex((point) => point.own),
      endIndex: line.map((point) => point.own).lastIndexOf(true),
      data: line.map((point, index) => ({
        value: heightOf(point.value),
        spacing: gaps[index] || INSET,
        hideDataPoint: !point.own || own.length > MOST_DOTS,
      })),
    };
  });

  return (
    <View style={styles.plot}>
      {bars ? (
        <BarChart
          {...frame}
          data={alongDays(series[0]?.points ?? [], days).map(({ value }) => ({
            value: heightOf(value),
          }))}
          frontColor={colors[series[0]?.tone ?? "water"]}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          disablePress
        />
      ) : (
        <LineChart
          // The library moves its dots when `dataSet` changes, but not its lines.
          key={JSON.stringify([width, lines])}
          {...frame}
          initialSpacing={span === 0 ? width / 2 : INSET}
          dataSet={lines}
        />
      )}
      <Row
        gap="none"
        justify={span === 0 ? "center" : "space-between"}
        style={[styles.days, { left: axisWidth - shift, right: shift }]}
      >
        {(fewBars ? days : labelledDays(first, span, formatDay)).map((day, index) => (
          <Text
            key={day}
            variant="caption"
            tone="neutral"
            align="center"
            style={fewBars && { width: slot + 2 * INSET, marginHorizontal: -INSET }}
          >
            {crowded && (days.length - index) % 2 === 0 ? "" : formatDay(day)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, pointerEvents: "none" },
  days: { position: "absolute", bottom: 0 },
});

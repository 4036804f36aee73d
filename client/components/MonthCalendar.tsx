import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import {
  addMonths,
  eachDay,
  formatDay,
  formatMonth,
  mondayOf,
  monthOf,
  monthRange,
  weekdayName,
  weekRange,
  type Day,
  type Month,
} from "@shared/rules/calendar";
import { Card } from "./Card";
import { Dot, Legend, type LegendEntry } from "./Legend";
import { PeriodStepper } from "./PeriodStepper";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface DayProps {
  today: Day;
  selected?: Day;
  onSelect?: (day: Day) => void;
  dots?: (day: Day) => readonly Tone[];
  /** Names each tone, beneath the grid and for screen readers. */
  legend?: readonly LegendEntry[];
}

interface Props extends DayProps {
  month: Month;
  onMonthChange: (month: Month) => void;
}

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const MOST_DOTS = 4;

function DayCell(props: DayProps & { day: Day }): ReactElement {
  const { day, today, selected, onSelect, dots, legend = [] } = props;
  const colors = useColors();
  const tones = dots?.(day) ?? [];
  const chosen = day === selected;
  const meanings = legend.filter(({ tone }) => tones.includes(tone)).map(({ label }) => label);
  const Frame = onSelect ? Touchable : View;
  return (
    <Frame
      accessible
      role={onSelect ? "button" : "img"}
      aria-label={[formatDay(day), ...meanings].join(", ")}
      style={styles.cell}
      {...(onSelect && { onPress: () => onSelect(day), "aria-pressed": chosen })}
    >
      <View
        style={[
          styles.date,
          { borderColor: chosen || day === today ? colors.accent : colors.card },
          chosen && { backgroundColor: colors.accent },
        ]}
      >
        <Text variant="label" tone={chosen ? "onTone" : "text"} maxFontSizeMultiplier={1.3}>
          {Number(day.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {tones.slice(0, MOST_DOTS).map((tone, index) => (
          <Dot key={index} tone={tone} size={5} />
        ))}
      </View>
    </Frame>
  );
}

/** Days from Monday in lines of seven. A null leaves its place blank. */
export function DayGrid({ days, ...rest }: DayProps & { days: (Day | null)[] }): ReactElement {
  return (
    <Row wrap gap="none">
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="caption" tone="neutral" align="center" style={styles.weekday}>
          {weekdayName(weekday)}
        </Text>
      ))}
      {days.map((day, index) =>
        day ? <DayCell key={day} day={day} {...rest} /> : <View key={index} style={styles.cell} />,
      )}
    </Row>
  );
}

export function MonthCalendar({ month, onMonthChange, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const { from, to } = monthRange(month);
  const days = eachDay(mondayOf(from), weekRange(to).to);
  return (
    <Card style={styles.card}>
      <PeriodStepper
        label={formatMonth(month)}
        previousLabel={t("previousMonth")}
        nextLabel={t("nextMonth")}
        onStep={(by) => onMonthChange(monthOf(addMonths(from, by)))}
      />
      <DayGrid days={days.map((day) => (monthOf(day) === month ? day : null))} {...rest} />
      {rest.legend && <Legend entries={rest.legend} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xs, paddingBottom: SPACE.md, gap: SPACE.xs },
  weekday: { width: "14.28%", paddingBottom: SPACE.xs },
  cell: { width: "14.28%", minHeight: SIZE.input, alignItems: "center", gap: 1 },
  date: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
  },
  dots: { flexDirection: "row", gap: 2 },
});

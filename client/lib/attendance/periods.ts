import {
  type Day,
  type DayRange,
  formatDay,
  formatDayMonth,
  formatMonth,
  formatWeekday,
  monthOf,
  monthRange,
  weekRange,
} from "@shared/rules/calendar";

const yearOf = (day: Day): string => day.slice(0, 4);

export const PERIODS = {
  day: { around: (day) => ({ from: day, to: day }), name: ({ from }) => formatWeekday(from) },
  week: { around: weekRange, name: ({ from, to }) => `${formatDayMonth(from)} – ${formatDay(to)}` },
  month: {
    around: (day) => monthRange(monthOf(day)),
    name: ({ from }) => formatMonth(monthOf(from)),
  },
  year: {
    around: (day) => ({ from: `${yearOf(day)}-01-01`, to: `${yearOf(day)}-12-31` }),
    name: ({ from }) => yearOf(from),
  },
} satisfies Record<string, { around(day: Day): DayRange; name(range: DayRange): string }>;
export type Period = keyof typeof PERIODS;

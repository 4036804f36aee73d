import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addDays, type Day, formatDayMonth, mondayOf, weekRange } from "@shared/rules/calendar";
import { PeriodStepper } from "@/components";
import { useToday } from "@/lib/clock";

interface Props {
  day: Day;
  onChange: (day: Day) => void;
}

export function WeekStepper({ day, onChange }: Props): ReactElement {
  const { t } = useTranslation("plans");
  const { from, to } = weekRange(day);
  const isThisWeek = from === mondayOf(useToday());
  return (
    <PeriodStepper
      label={isThisWeek ? t("week.this") : `${formatDayMonth(from)} – ${formatDayMonth(to)}`}
      previousLabel={t("week.previous")}
      nextLabel={t("week.next")}
      onStep={(by) => onChange(addDays(day, 7 * by))}
    />
  );
}

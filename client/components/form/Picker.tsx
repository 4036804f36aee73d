import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Calendar, enGB, registerTranslation, TimePicker } from "react-native-paper-dates";
import { today } from "@/lib/clock";
import { fromLocalDate, minutesOf, toLocalDate, type Day } from "@shared/rules/calendar";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { Stack } from "../Stack";
import { clockTimeFrom } from "./typedDates";

// British English has India's day-first dates.
const LOCALE = "en-GB";
registerTranslation(LOCALE, enGB);

export interface PickerProps {
  kind: "date" | "time";
  label: string;
  value: string | null;
  min?: Day;
  max?: Day;
  onPick: (value: string) => void;
  onClose: () => void;
}

const CALENDAR_HEIGHT = 440;

function DayChoice({ value, min, max, onPick }: PickerProps): ReactElement {
  const date = toLocalDate(value ?? today());
  return (
    <Stack style={{ height: CALENDAR_HEIGHT }}>
      <Calendar
        mode="single"
        locale={LOCALE}
        startWeekOnMonday
        date={date}
        // The default list of four centuries is too long to open at the chosen year.
        startYear={date.getFullYear() - 90}
        endYear={date.getFullYear() + 30}
        validRange={{
          startDate: min ? toLocalDate(min) : undefined,
          endDate: max ? toLocalDate(max) : undefined,
        }}
        onChange={({ date }) => date && onPick(fromLocalDate(date))}
      />
    </Stack>
  );
}

function TimeChoice({ value, onPick }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const start = minutesOf(value ?? "06:00");
  const [time, setTime] = useState({ hours: Math.floor(start / 60), minutes: start % 60 });
  const [focused, setFocused] = useState<"hours" | "minutes">("hours");
  return (
    <>
      <Stack align="center">
        <TimePicker
          {...time}
          locale={LOCALE}
          inputType="picker"
          use24HourClock={false}
          focused={focused}
          onFocusInput={setFocused}
          onChange={({ focused: next, ...changed }) => {
            setTime(changed);
            if (next) setFocused(next);
          }}
        />
      </Stack>
      <Button
        label={t("done")}
        onPress={() => onPick(clockTimeFrom(time.hours % 24, time.minutes))}
      />
    </>
  );
}

export default function Picker(props: PickerProps): ReactElement {
  const { kind, label, onClose } = props;
  // The calendar scrolls its own years, so it sits outside the sheet's scrolling part.
  return (
    <Sheet
      visible
      title={label}
      onClose={onClose}
      header={kind === "date" && <DayChoice {...props} />}
    >
      {kind === "time" && <TimeChoice {...props} />}
    </Sheet>
  );
}

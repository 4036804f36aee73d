import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from "react-native-paper-dates";
import { today } from "@/lib/clock";
import { fromLocalDate, minutesOf, toLocalDate, type Day } from "@shared/rules/calendar";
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

export default function Picker(props: PickerProps): ReactElement {
  const { kind, label, value, min, max, onPick, onClose } = props;
  const { t } = useTranslation();
  if (kind === "time") {
    const minutes = minutesOf(value ?? "06:00");
    return (
      <TimePickerModal
        visible
        label={label}
        locale={LOCALE}
        use24HourClock={false}
        hours={Math.floor(minutes / 60)}
        minutes={minutes % 60}
        confirmLabel={t("done")}
        cancelLabel={t("cancel")}
        onDismiss={onClose}
        onConfirm={(time) => onPick(clockTimeFrom(time.hours % 24, time.minutes))}
      />
    );
  }
  const pick = ({ date }: { date?: Date }): void => date && onPick(fromLocalDate(date));
  return (
    <DatePickerModal
      visible
      mode="single"
      label={label}
      locale={LOCALE}
      startWeekOnMonday
      inputEnabled={false}
      date={toLocalDate(value ?? today())}
      validRange={{
        startDate: min ? toLocalDate(min) : undefined,
        endDate: max ? toLocalDate(max) : undefined,
      }}
      saveLabel={t("done")}
      onDismiss={onClose}
      onChange={pick}
      onConfirm={pick}
    />
  );
}

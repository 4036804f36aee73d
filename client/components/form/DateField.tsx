import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatClockTime, type Day } from "@shared/rules/calendar";
import { IconButton } from "../Button";
import { deferred } from "../deferred";
import type { FieldProps } from "./Field";
import type { PickerProps } from "./Picker";
import { ParsedField } from "./TextField";
import { maskDay, readClockTime, readDay, writeDay } from "./typedDates";

const Picker = deferred<PickerProps>(() => import("./Picker"), null);

const KINDS = {
  date: { read: readDay, write: writeDay, icon: "calendar", open: "form.openCalendar" },
  time: { read: readClockTime, write: formatClockTime, icon: "clock", open: "form.openClock" },
} as const;

/** `min` and `max` bound the picker. The schema or the server checks a typed date. */
type DateProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  min?: Day;
  max?: Day;
};

function PickerField<Values extends FieldValues, Output>(
  props: DateProps<Values, Output> & Pick<PickerProps, "kind">,
): ReactElement {
  const { kind, min, max, ...rest } = props;
  const { read, write, icon, open } = KINDS[kind];
  const { t } = useTranslation();
  const { field } = useController({ control: rest.control, name: rest.name });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ParsedField
        {...rest}
        inputMode="numeric"
        placeholder={t(`form.${kind}Placeholder`)}
        mask={kind === "date" ? maskDay : undefined}
        parse={(typed) => read(typed) ?? (typed.trim() || null)}
        format={(value: string) => (read(value) ? write(value) : value)}
        trailing={
          <IconButton icon={icon} tone="accent" label={t(open)} onPress={() => setPicking(true)} />
        }
      />
      {picking && (
        <Picker
          {...{ kind, min, max }}
          label={rest.label}
          value={read(field.value ?? "")}
          onClose={() => setPicking(false)}
          onPick={(value) => {
            field.onChange(value);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}

/** Holds `YYYY-MM-DD`, picked or typed. A birth date is eight digits away. */
export function DateField<Values extends FieldValues, Output>(
  props: DateProps<Values, Output>,
): ReactElement {
  return <PickerField kind="date" {...props} />;
}

/** Holds `HH:mm`, picked or typed. */
export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return <PickerField kind="time" {...props} />;
}

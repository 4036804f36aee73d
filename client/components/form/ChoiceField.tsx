import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Chip, type Option } from "../Chips";
import { Row } from "../Stack";
import { Field, type FieldProps } from "./Field";

export interface OptionProps {
  options: readonly Option<string | number | boolean | null>[];
  /** The field holds an array. */
  multiple?: boolean;
}

export const toggled = <Value,>(chosen: readonly Value[], value: Value): Value[] =>
  chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];

export function ChoiceField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & OptionProps & { even?: boolean },
): ReactElement {
  const { control, name, options, multiple, even, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = multiple ? (field.value ?? []) : [field.value];
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Row wrap role={multiple ? "group" : "radiogroup"} aria-label={labels.label}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={String(value)}
            role={multiple ? "checkbox" : "radio"}
            label={label}
            icon={icon}
            even={even}
            selected={chosen.includes(value)}
            onPress={() => field.onChange(multiple ? toggled(chosen, value) : value)}
          />
        ))}
      </Row>
    </Field>
  );
}

import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { parseNumber } from "@shared/rules/numbers";
import { Input, type InputProps } from "../Input";
import { Field, type FieldProps } from "./Field";

type TypedFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, "value" | "onChangeText" | "error">;

interface Reading<Value> {
  /** Text that cannot be read must give a value that the schema refuses, such as NaN. */
  parse: (typed: string) => Value | string | null;
  format: (value: Value) => string;
  /** Rewrites the text as it is typed. */
  mask?: (typed: string) => string;
}

/** A field whose value is read from its text. What was typed stays until it can be read. */
export function ParsedField<Values extends FieldValues, Output, Value>(
  props: TypedFieldProps<Values, Output> & Reading<Value>,
): ReactElement {
  const { control, name, hint, optional, parse, format, mask, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { value, ref, onChange, onBlur } = field;
  const [typed, setTyped] = useState<{ text: string; value: unknown } | null>(null);
  const shown = value === null || value === undefined ? "" : format(value);
  return (
    <Field label={input.label} hint={hint} optional={optional} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={ref}
        error={fieldState.invalid}
        value={typed && Object.is(typed.value, value) ? typed.text : shown}
        onChangeText={(raw) => {
          const text = mask ? mask(raw) : raw;
          const read = parse(text);
          setTyped({ text, value: read });
          onChange(read);
        }}
        onBlur={() => {
          if (value !== null && !Number.isNaN(value)) setTyped(null);
          onBlur();
        }}
      />
    </Field>
  );
}

export function TextField<Values extends FieldValues, Output>(
  props: TypedFieldProps<Values, Output>,
): ReactElement {
  return <ParsedField {...props} parse={String} format={String} />;
}

interface NumberProps {
  /** Offers the decimal point. */
  decimal?: boolean;
  /** Stored units in each typed one: 100 for rupees held as paise. */
  scale?: number;
}

export function NumberField<Values extends FieldValues, Output>(
  props: TypedFieldProps<Values, Output> & NumberProps,
): ReactElement {
  const { decimal, scale = 1, ...field } = props;
  return (
    <ParsedField
      inputMode={decimal ? "decimal" : "numeric"}
      maxLength={14}
      {...field}
      // Fifteen digits drop the error of binary fractions: 19.99 × 100 is 1999.
      parse={(typed) =>
        typed.trim() ? Number((parseNumber(typed) * scale).toPrecision(15)) : null
      }
      format={(value: number) => String(value / scale)}
    />
  );
}

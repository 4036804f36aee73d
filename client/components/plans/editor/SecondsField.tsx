import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { formatClock, readTypedSeconds } from "@shared/formats/workout/times";
import { type FieldProps, ParsedField } from "@/components/form";

/** A rest or a send-off. A phone's number pad has no colon, so 1.40 also means 1:40. */
export function SecondsField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { placeholder?: string },
): ReactElement {
  return (
    <ParsedField
      {...props}
      inputMode="decimal"
      maxLength={10}
      parse={(typed) => (typed.trim() ? readTypedSeconds(typed) : null)}
      format={formatClock}
    />
  );
}

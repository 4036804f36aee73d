import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { GoalMetric } from "@shared/contract/goals";
import { formatSwimTime, parseSwimTime } from "@shared/rules/swimTimes";
import { type FieldProps, NumberField, ParsedField } from "@/components/form";

const UNITS = { weeklyDistance: "m", attendancePct: "%", weight: "kg" };

export function SwimTimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return (
    <ParsedField
      {...props}
      inputMode="decimal"
      placeholder="mm:ss.hh"
      maxLength={8}
      parse={(typed) => (typed.trim() ? (parseSwimTime(typed) ?? NaN) : null)}
      format={formatSwimTime}
    />
  );
}

/** A baseline or target, in the unit of its goal. */
export function FigureField<Values extends FieldValues, Output>({
  metric,
  ...field
}: FieldProps<Values, Output> & { metric: GoalMetric }): ReactElement {
  if (metric === "eventTime") return <SwimTimeField {...field} />;
  return <NumberField {...field} unit={UNITS[metric]} decimal={metric !== "weeklyDistance"} />;
}

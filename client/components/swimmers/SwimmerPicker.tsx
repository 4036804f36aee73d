import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Option } from "@/components";
import { OptionSheet, SelectField, type FieldProps } from "@/components/form";
import { useAllSwimmers } from "@/hooks/swimmers";

interface Choosing {
  multiple?: boolean;
  /** Swimmers to leave out. */
  exclude?: readonly string[];
}

function useChoices(exclude: readonly string[] = []): {
  options: Option<string>[];
  emptyMessage: string;
} {
  const { t } = useTranslation("swimmers");
  const options = useAllSwimmers()
    .filter(({ id }) => !exclude.includes(id))
    .map(({ id, name, batchName, code }) => ({
      value: id,
      label: name,
      hint: `${batchName} · ${code}`,
    }));
  return { options, emptyMessage: t("picker.empty") };
}

interface PickerProps extends Choosing {
  title: string;
  chosen?: readonly string[];
  /** Called for each tap, also on a swimmer already chosen. */
  onChoose: (swimmerId: string) => void;
  onClose: () => void;
}

/** A searchable sheet of active swimmers. It shows for as long as it is rendered. */
export function SwimmerPicker({
  exclude,
  chosen = [],
  onChoose,
  ...sheet
}: PickerProps): ReactElement {
  const choices = useChoices(exclude);
  return (
    <OptionSheet {...sheet} {...choices} chosen={chosen} onChoose={(id) => onChoose(String(id))} />
  );
}

/** Holds a swimmer's id, or with `multiple` an array of them. */
export function SwimmerField<Values extends FieldValues, Output>({
  exclude,
  ...field
}: FieldProps<Values, Output> & Choosing): ReactElement {
  return <SelectField {...field} {...useChoices(exclude)} />;
}

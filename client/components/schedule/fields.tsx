import type { ComponentProps, ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { membersApi } from "@shared/contract/members";
import { FieldPair, SelectField, TimeField } from "@/components/form";
import { useBatchOptions } from "@/hooks/batches";
import { useApiList } from "@/hooks/useApi";

type ChooserProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof SelectField<Values, Output>>,
  "options"
>;

export function BatchField<Values extends FieldValues, Output>({
  exclude,
  ...field
}: ChooserProps<Values, Output> & { exclude?: string }): ReactElement {
  const { t } = useTranslation("swimmers");
  const options = useBatchOptions().filter(({ value }) => value !== exclude);
  return <SelectField {...field} options={options} emptyMessage={t("form.noBatches")} />;
}

/** With `noneLabel`, the field may be left empty. */
export function CoachField<Values extends FieldValues, Output>({
  noneLabel,
  ...field
}: ChooserProps<Values, Output> & { noneLabel?: string }): ReactElement {
  const staff = useApiList(membersApi.list, {}, { all: true }).items;
  const options = staff.map(({ uid, name }) => ({ value: uid, label: name }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return <SelectField {...field} options={[...none, ...options]} />;
}

export function HoursFields<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
  start: FieldPath<Values>;
  end: FieldPath<Values>;
}): ReactElement {
  const { t } = useTranslation("schedule");
  return (
    <FieldPair>
      <TimeField control={props.control} name={props.start} label={t("field.start")} />
      <TimeField control={props.control} name={props.end} label={t("field.end")} />
    </FieldPair>
  );
}

import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { foldName } from "@shared/rules/people";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { ListRow } from "../ListRow";
import { ShowMore } from "../QueryState";
import { SearchBar } from "../SearchBar";
import { Sheet } from "../Sheet";
import { toggled, type OptionProps } from "./ChoiceField";
import { Field, type FieldProps } from "./Field";
import { SelectBox } from "./SelectBox";

interface OptionSheetProps extends OptionProps {
  title: string;
  chosen: readonly unknown[];
  onChoose: (value: OptionProps["options"][number]["value"]) => void;
  onClose: () => void;
  /** Says why there are no options at all. */
  emptyMessage?: string;
}

const SEARCH_FROM = 8;
const PAGE = 40;

/** A searchable list of options. It shows for as long as it is rendered. */
export function OptionSheet(props: OptionSheetProps): ReactElement {
  const { title, options, multiple, chosen, onChoose, onClose, emptyMessage } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [shown, setShown] = useState(PAGE);
  const searchable = options.length >= SEARCH_FROM;
  const wanted = foldName(search);
  const matches = options.filter(({ label, hint = "" }) =>
    foldName(`${label} ${hint}`).includes(wanted),
  );
  const loadMore = (): void => setShown(shown + PAGE);
  return (
    <Sheet
      visible
      flush
      title={title}
      tall={searchable}
      onClose={onClose}
      header={searchable && <SearchBar label={t("search")} value={search} onChange={setSearch} />}
      footer={multiple && <Button label={t("done")} onPress={onClose} />}
    >
      {matches.slice(0, shown).map(({ value, label, hint, icon }) => (
        <ListRow
          key={String(value)}
          title={label}
          meta={hint}
          icon={icon}
          choice={{ role: multiple ? "checkbox" : "radio", checked: chosen.includes(value) }}
          onPress={() => {
            onChoose(value);
            if (!multiple) onClose();
          }}
        />
      ))}
      <ShowMore list={{ hasMore: matches.length > shown, isLoadingMore: false, loadMore }} />
      {matches.length === 0 && (
        <EmptyState icon="search" message={(!search && emptyMessage) || t("noMatches")} />
      )}
    </Sheet>
  );
}

export function SelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & OptionProps & Pick<OptionSheetProps, "emptyMessage">,
): ReactElement {
  const { control, name, options, multiple, emptyMessage, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen: unknown[] = multiple ? (field.value ?? []) : [field.value];
  const names = options.filter(({ value }) => chosen.includes(value)).map(({ label }) => label);
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <SelectBox
        label={labels.label}
        summary={names.join(", ")}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...{ options, multiple, chosen, emptyMessage }}
          title={labels.label}
          onChoose={(value) => field.onChange(multiple ? toggled(chosen, value) : value)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

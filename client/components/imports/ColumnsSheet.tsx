import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Columns } from "@shared/formats/columns";
import { Banner, Button, ListRow, Loading, Sheet } from "@/components";
import type { PickedFile } from "@/lib/device/types";
import type { ColumnField, FileLayout } from "./layout";
import type { FileHead } from "./readers";
import { problemOf } from "./useImportFlow";

interface Props {
  file: PickedFile;
  layout: FileLayout;
  current: Columns | undefined;
  onChoose: (columns: Columns) => void;
  onClose: () => void;
}

/** Asks which column holds what, showing each column's first values. */
export function ColumnsSheet({ file, layout, current, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation("imports");
  const [head, setHead] = useState<FileHead>();
  const [failure, setFailure] = useState<string>();
  const [edited, setEdited] = useState(current);
  const [field, setField] = useState<ColumnField>();
  const { kind } = layout;

  useEffect(() => {
    Promise.all([import("./readers"), file.bytes()])
      .then(([{ readHead }, bytes]) => setHead(readHead(kind, bytes)))
      .catch((error: unknown) => setFailure(problemOf(error).message));
  }, [file, kind]);

  if (!head) {
    return (
      <Sheet visible title={t("columns.title")} onClose={onClose}>
        {failure ? <Banner tone="bad" message={failure} /> : <Loading />}
      </Sheet>
    );
  }

  const columns = edited ?? head.guess;
  const nameOf = (column: number): string =>
    head.headings[column] || t("columns.numbered", { number: column + 1 });
  const examplesOf = (column: number): string => head.examples[column]?.join(" · ") ?? "";

  if (field) {
    const option = (column: number | undefined): ReactElement => (
      <ListRow
        key={column ?? "none"}
        title={column === undefined ? t("columns.none") : nameOf(column)}
        meta={column === undefined ? undefined : examplesOf(column)}
        choice={{ role: "radio", checked: columns[field.role] === column }}
        onPress={() => {
          setEdited({ ...columns, [field.role]: column });
          setField(undefined);
        }}
      />
    );
    return (
      <Sheet visible flush title={field.label} onClose={() => setField(undefined)}>
        {head.headings.map((_, column) => option(column))}
        {!field.required && option(undefined)}
      </Sheet>
    );
  }

  const complete = layout.fields.every(
    ({ role, required }) => !required || columns[role] !== undefined,
  );
  const confirm = (): void => {
    onClose();
    onChoose(columns);
  };
  return (
    <Sheet
      visible
      flush
      title={t("columns.title")}
      onClose={onClose}
      footer={<Button label={t("columns.use")} disabled={!complete} onPress={confirm} />}
    >
      {layout.fields.map((entry) => {
        const column = columns[entry.role];
        const unset = t(entry.required ? "columns.needed" : "columns.none");
        const missing = column === undefined && entry.required;
        return (
          <ListRow
            key={entry.role}
            icon={missing ? "alert-circle" : column === undefined ? "minus" : "check"}
            tone={missing ? "bad" : column === undefined ? "neutral" : "good"}
            title={entry.label}
            meta={column === undefined ? unset : `${nameOf(column)}: ${examplesOf(column)}`}
            onPress={() => setField(entry)}
          />
        );
      })}
    </Sheet>
  );
}

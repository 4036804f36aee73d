import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  noteRow,
  restRow,
  roundTimes,
  sectionRow,
  type WorkoutRow,
} from "@shared/contract/workout";
import { readWorkout } from "@shared/formats/workout/read";
import { Chip, Row } from "@/components";
import { FormSheet, NumberField, TextField, useZodForm } from "@/components/form";
import { SecondsField } from "./SecondsField";
import { ExerciseSheet, type RowSheetProps, SwimSheet } from "./SetSheets";

const roundForm = z.object({ times: roundTimes });

function RoundSheet({ row, onSave, ...sheet }: RowSheetProps<"round">): ReactElement {
  const { t } = useTranslation("plans");
  const form = useZodForm(roundForm, { times: row?.times ?? 2 });
  return (
    <FormSheet
      {...sheet}
      form={form}
      onSubmit={({ times }) => onSave([{ kind: "round", times, sets: row?.sets ?? [] }])}
    >
      <NumberField control={form.control} name="times" label={t("fields.times")} />
    </FormSheet>
  );
}

function SectionSheet({ row, onSave, ...sheet }: RowSheetProps<"section">): ReactElement {
  const { t } = useTranslation("plans");
  const form = useZodForm(sectionRow, row ?? { kind: "section", title: "" });
  const usual = (["warmUp", "main", "coolDown"] as const).map((name) =>
    t(`fields.sections.${name}`),
  );
  return (
    <FormSheet {...sheet} form={form} onSubmit={(section) => onSave([section])}>
      <Row wrap>
        {usual.map((title) => (
          <Chip key={title} label={title} onPress={() => onSave([{ kind: "section", title }])} />
        ))}
      </Row>
      <TextField control={form.control} name="title" label={t("fields.section")} />
    </FormSheet>
  );
}

function RestSheet({ row, onSave, ...sheet }: RowSheetProps<"rest">): ReactElement {
  const { t } = useTranslation("plans");
  const form = useZodForm(restRow, row ?? { kind: "rest", restS: 60 });
  return (
    <FormSheet {...sheet} form={form} onSubmit={(rest) => onSave([rest])}>
      <SecondsField control={form.control} name="restS" label={t("fields.rest")} />
    </FormSheet>
  );
}

function NoteSheet({ row, onSave, ...sheet }: RowSheetProps<"note">): ReactElement {
  const { t } = useTranslation("plans");
  const form = useZodForm(noteRow, { kind: "note", text: row?.text ?? "" });
  // A line that was not understood gets another reading once it is corrected.
  function save(note: z.output<typeof noteRow>): void {
    const { rows, unread, fault } = readWorkout(note.text);
    onSave(row?.unread && !fault && unread.length === 0 && rows.length > 0 ? rows : [note]);
  }
  return (
    <FormSheet {...sheet} form={form} onSubmit={save}>
      <TextField
        control={form.control}
        name="text"
        label={t("fields.note")}
        hint={row?.unread && t("editor.unreadHint")}
      />
    </FormSheet>
  );
}

const SHEETS = {
  swim: SwimSheet,
  exercise: ExerciseSheet,
  round: RoundSheet,
  section: SectionSheet,
  rest: RestSheet,
  note: NoteSheet,
};

type Kind = WorkoutRow["kind"];
type Props = { kind: Kind } & Pick<RowSheetProps<Kind>, "row" | "onSave" | "onClose">;

/** The form for a new row of a kind, or for the given row of that kind. */
export function RowSheet({ kind, ...props }: Props): ReactElement {
  const { t } = useTranslation(["plans", "common"]);
  const Form = SHEETS[kind] as (props: RowSheetProps<Kind>) => ReactElement;
  const name = t(`kinds.${kind}`).toLowerCase();
  return (
    <Form
      {...props}
      title={t(props.row ? "editor.editKind" : "editor.addKind", { kind: name })}
      submitLabel={t("common:done")}
    />
  );
}

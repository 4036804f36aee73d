import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  EXERCISE_UNITS,
  exerciseSet,
  INTENSITIES,
  SET_STROKES,
  SWIM_MODES,
  swimSet,
  type WorkoutRow,
  type WorkoutSet,
} from "@shared/contract/workout";
import {
  ChoiceField,
  FieldPair,
  FormSheet,
  NumberField,
  TextField,
  useZodForm,
} from "@/components/form";
import { SecondsField } from "./SecondsField";

export interface RowSheetProps<Kind extends WorkoutRow["kind"]> {
  row?: Extract<WorkoutRow, { kind: Kind }>;
  title: string;
  submitLabel: string;
  onSave: (rows: WorkoutRow[]) => void;
  onClose: () => void;
}

/** A field left empty is absent from the row, as it is in a row read from text. */
const withoutBlanks = (set: WorkoutSet): WorkoutSet =>
  Object.fromEntries(Object.entries(set).filter(([, value]) => value !== undefined)) as WorkoutSet;

/** The chip for "none" holds null, which the form leaves out again when it is saved. */
const NONE_CHOSEN: object = { mode: null, intensity: null };

function PaceFields<Values extends WorkoutSet>(props: { control: Control<Values> }): ReactElement {
  const { t } = useTranslation("plans");
  const control = props.control as unknown as Control<WorkoutSet>;
  const intensities = INTENSITIES.map((value) => ({ value, label: t(`intensities.${value}`) }));
  return (
    <>
      <FieldPair>
        <SecondsField
          control={control}
          name="sendOffS"
          label={t("fields.sendOff")}
          placeholder={t("fields.sendOffExample")}
          optional
        />
        <SecondsField
          control={control}
          name="restS"
          label={t("fields.rest")}
          placeholder={t("fields.restExample")}
          optional
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="intensity"
        label={t("fields.intensity")}
        options={[...intensities, { value: null, label: t("intensities.unstated") }]}
      />
      <TextField control={control} name="note" label={t("fields.note")} optional />
    </>
  );
}

export function SwimSheet({ row, onSave, ...sheet }: RowSheetProps<"swim">): ReactElement {
  const { t } = useTranslation("plans");
  const form = useZodForm(swimSet, {
    ...NONE_CHOSEN,
    ...(row ?? { kind: "swim", reps: 4, distanceM: 100, stroke: "free" }),
  });
  const { control } = form;
  const modes = SWIM_MODES.map((value) => ({ value, label: t(`modes.${value}`) }));
  return (
    <FormSheet {...sheet} form={form} onSubmit={(set) => onSave([withoutBlanks(set)])}>
      <FieldPair>
        <NumberField control={control} name="reps" label={t("fields.reps")} unit="×" />
        <NumberField
          control={control}
          name="distanceM"
          label={t("fields.distance")}
          unit={t("fields.metres")}
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="stroke"
        label={t("fields.stroke")}
        options={SET_STROKES.map((value) => ({ value, label: t(`strokes.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="mode"
        label={t("fields.mode")}
        options={[{ value: null, label: t("types.swim") }, ...modes]}
      />
      <NumberField
        control={control}
        name="effortPct"
        label={t("fields.effort")}
        hint={t("fields.effortHint")}
        unit="%"
        optional
      />
      <PaceFields control={control} />
    </FormSheet>
  );
}

export function ExerciseSheet({ row, onSave, ...sheet }: RowSheetProps<"exercise">): ReactElement {
  const { t } = useTranslation("plans");
  const form = useZodForm(exerciseSet, {
    ...NONE_CHOSEN,
    ...(row ?? { kind: "exercise", exercise: "", reps: 3, amount: 12, unit: "reps" }),
  });
  const { control } = form;
  return (
    <FormSheet {...sheet} form={form} onSubmit={(set) => onSave([withoutBlanks(set)])}>
      <TextField control={control} name="exercise" label={t("fields.exercise")} />
      <FieldPair>
        <NumberField control={control} name="reps" label={t("fields.sets")} unit="×" />
        <NumberField control={control} name="amount" label={t("fields.amount")} />
      </FieldPair>
      <ChoiceField
        control={control}
        name="unit"
        label={t("fields.unit")}
        options={EXERCISE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
      />
      <PaceFields control={control} />
    </FormSheet>
  );
}

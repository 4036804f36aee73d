import { type ReactElement, useEffect, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { course as courses } from "@shared/contract/fields";
import { eventOf, parseEvent, RACE_DISTANCES, type Stroke, STROKES } from "@shared/rules/swimTimes";
import { Button, Chip, Row, Sheet } from "@/components";
import { type ChoiceProps } from "@/components/Chips";
import { Field, FieldError, SelectBox } from "@/components/form";
import { type Race, useAcademyCourse } from "@/hooks/results";
import { raceName } from "@/lib/goals/wording";

export const USUAL_EVENT = "50 free";

/** The race that a screen shows: the usual event in the academy's pool until another is chosen. */
export function useRace(): [Partial<Race> & { event: string }, (change: Partial<Race>) => void] {
  const [chosen, setChosen] = useState<Partial<Race>>({});
  const race = { event: USUAL_EVENT, course: useAcademyCourse(), ...chosen };
  return [race, (change) => setChosen({ ...chosen, ...change })];
}

interface Props {
  race: Partial<Race>;
  onChange: (change: Partial<Race>) => void;
}

function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

function RaceChips({ race, onChange }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const { distanceM = 50, stroke = "free" } = parseEvent(race.event ?? "") ?? {};
  const distances = [...new Set([...RACE_DISTANCES[stroke], distanceM])].sort((a, b) => a - b);
  const chooseStroke = (next: Stroke): void =>
    onChange({ event: eventOf(RACE_DISTANCES[next].includes(distanceM) ? distanceM : 100, next) });
  return (
    <>
      <ChipGroup
        label={t("field.stroke")}
        options={STROKES.map((value) => ({ value, label: t(`stroke.${value}`) }))}
        value={stroke}
        onChange={chooseStroke}
      />
      <ChipGroup
        label={t("field.distance")}
        options={distances.map((value) => ({ value, label: `${value} m` }))}
        value={distanceM}
        onChange={(next) => onChange({ event: eventOf(next, stroke) })}
      />
      <ChipGroup
        label={t("field.course")}
        options={courses.options.map((value) => ({ value, label: t(`course.${value}`) }))}
        value={race.course}
        onChange={(course) => onChange({ course })}
      />
    </>
  );
}

/** Names the race, and opens its stroke, distance and pool in a sheet. */
export function RacePicker({ race, onChange }: Props): ReactElement {
  const { t } = useTranslation(["goals", "common"]);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <SelectBox
        label={t("field.event")}
        summary={raceName({ event: USUAL_EVENT, ...race })}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t("field.event")}
        onClose={close}
        footer={<Button label={t("common:done")} onPress={close} />}
      >
        <RaceChips race={race} onChange={onChange} />
      </Sheet>
    </>
  );
}

/** The `event` and `course` of the surrounding form. The pool starts as the academy's own. */
export function RaceField({ inSheet }: { inSheet?: boolean }): ReactElement {
  const { t } = useTranslation("goals");
  const { control, setValue, formState } = useFormContext<Race>();
  const [event, course] = useWatch({ control, name: ["event", "course"] });
  const academyCourse = useAcademyCourse();
  useEffect(() => {
    if (!course && academyCourse) setValue("course", academyCourse);
  }, [course, academyCourse, setValue]);

  function change(next: Partial<Race>): void {
    if (next.event) setValue("event", next.event, { shouldDirty: true });
    if (next.course) setValue("course", next.course, { shouldValidate: true });
  }
  const error = (formState.errors.event ?? formState.errors.course)?.message;
  const picker = { race: { event, course }, onChange: change };
  return inSheet ? (
    <>
      <RaceChips {...picker} />
      <FieldError message={error} />
    </>
  ) : (
    <Field label={t("field.event")} error={error}>
      <RacePicker {...picker} />
    </Field>
  );
}

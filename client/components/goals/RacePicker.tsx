import { type ReactElement, useEffect, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { course as courses } from "@shared/contract/fields";
import { eventOf, parseEvent, RACE_DISTANCES, type Stroke, STROKES } from "@shared/rules/swimTimes";
import { FilterChips, Stack } from "@/components";
import { Field } from "@/components/form";
import { type Race, useAcademyCourse } from "@/hooks/results";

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

export function RacePicker({ race, onChange }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const { distanceM = 50, stroke = "free" } = parseEvent(race.event ?? "") ?? {};
  const distances = [...new Set([...RACE_DISTANCES[stroke], distanceM])].sort((a, b) => a - b);
  const chooseStroke = (next: Stroke): void =>
    onChange({ event: eventOf(RACE_DISTANCES[next].includes(distanceM) ? distanceM : 100, next) });
  return (
    <Stack gap="sm">
      <FilterChips
        label={t("field.stroke")}
        options={STROKES.map((value) => ({ value, label: t(`stroke.${value}`) }))}
        value={stroke}
        onChange={chooseStroke}
      />
      <FilterChips
        label={t("field.distance")}
        options={distances.map((value) => ({ value, label: `${value} m` }))}
        value={distanceM}
        onChange={(next) => onChange({ event: eventOf(next, stroke) })}
      />
      <FilterChips
        label={t("field.course")}
        options={courses.options.map((value) => ({ value, label: t(`course.${value}`) }))}
        value={race.course}
        onChange={(course) => onChange({ course })}
      />
    </Stack>
  );
}

/** The `event` and `course` of the surrounding form. The pool starts as the academy's own. */
export function RaceField(): ReactElement {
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
  const { errors } = formState;
  return (
    <Field label={t("field.event")} error={(errors.event ?? errors.course)?.message}>
      <RacePicker race={{ event, course }} onChange={change} />
    </Field>
  );
}

import { type ReactElement, useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { createAcademy } from "@/hooks/account";
import { newId } from "@/lib/device/ids";
import { useSession } from "@/lib/session";
import { newAcademyForm } from "@shared/contract/auth";
import { course } from "@shared/contract/fields";
import { TextField, useSubmit, useZodForm } from "../form";
import { OptionCards } from "./OptionCards";
import { Question } from "./Question";

const STEPS = ["name", "city", "course", "adminName"] as const;

export function CreateAcademy({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const staffName = useSession(({ member }) => (member?.swimmerId ? undefined : member?.name));
  // One id for every try, so that a lost answer cannot make a second academy.
  const [id] = useState(newId);
  const [index, setIndex] = useState(0);
  const form = useZodForm(newAcademyForm, {
    name: "",
    city: "",
    course: "50m",
    adminName: staffName ?? "",
  });
  const { submit, busy, problem } = useSubmit({
    form,
    onSubmit: (values) => createAcademy({ ...values, id }),
  });
  const step = STEPS[index] ?? "name";
  const last = index === STEPS.length - 1;

  async function next(): Promise<void> {
    if (!(await form.trigger(step))) return;
    if (last) submit();
    else setIndex(index + 1);
  }

  return (
    <Question
      title={t(`create.${step}.title`)}
      subtitle={t(`create.${step}.hint`)}
      progress={{ step: index + 1, steps: STEPS.length }}
      onBack={index === 0 ? onBack : () => setIndex(index - 1)}
      problem={last ? problem : null}
      next={{ label: last ? t("create.submit") : t("common:next"), busy, onPress: next }}
    >
      {step === "course" ? (
        <Controller
          control={form.control}
          name="course"
          render={({ field }) => (
            <OptionCards
              label={t("create.course.label")}
              value={field.value}
              onChange={field.onChange}
              options={course.options.map((value) => ({
                value,
                icon: value === "25m" ? "minimize-2" : "maximize-2",
                title: t(`course.${value}`),
                meta: t(`course.${value}Hint`),
              }))}
            />
          )}
        />
      ) : (
        <TextField
          key={step}
          control={form.control}
          name={step}
          label={t(`create.${step}.label`)}
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={next}
        />
      )}
    </Question>
  );
}

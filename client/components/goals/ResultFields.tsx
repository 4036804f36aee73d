import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Result } from "@shared/contract/results";
import { IconButton } from "@/components";
import { CheckField, DateField, FieldPair } from "@/components/form";
import { useToday } from "@/lib/clock";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { SwimTimeField } from "./FigureField";
import { RaceField } from "./RacePicker";

/** What a trial and a competition result both ask for. */
export function ResultFields(): ReactElement {
  const { t } = useTranslation("goals");
  const { control } = useFormContext<Result>();
  return (
    <>
      <RaceField />
      <FieldPair>
        <SwimTimeField
          control={control}
          name="timeMs"
          label={t("field.time")}
          hint={t("field.timeHint")}
        />
        <DateField control={control} name="date" label={t("field.date")} max={useToday()} />
      </FieldPair>
      <CheckField
        control={control}
        name="disqualified"
        label={t("disqualified")}
        hint={t("field.disqualifiedHint")}
      />
    </>
  );
}

interface DeleteProps {
  what: "goal" | "result";
  remove: (label: string) => Promise<unknown>;
}

/** Deletes the record that the screen shows, after asking, and leaves the screen. */
export function DeleteButton({ what, remove }: DeleteProps): ReactElement {
  const { t } = useTranslation(["goals", "common"]);
  const navigation = useNavigation();
  const label = t(`delete.${what}.action`);
  async function askAndRemove(): Promise<void> {
    const question = { title: t(`delete.${what}.title`), message: t(`delete.${what}.message`) };
    if (!(await confirm({ ...question, confirmLabel: t("common:delete"), destructive: true })))
      return;
    await remove(label);
    toast(t(`delete.${what}.done`));
    navigation.goBack();
  }
  return (
    <IconButton
      icon="trash-2"
      label={label}
      onPress={() => void askAndRemove().catch(toastFailure)}
    />
  );
}

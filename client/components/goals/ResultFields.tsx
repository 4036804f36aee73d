import type { ComponentProps, ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Result } from "@shared/contract/results";
import { DeleteButton } from "@/components";
import { CheckField, DateField, FieldPair } from "@/components/form";
import { useToday } from "@/lib/clock";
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

export function DeleteResult(
  props: Pick<ComponentProps<typeof DeleteButton>, "remove">,
): ReactElement {
  const { t } = useTranslation("goals");
  return <DeleteButton label={t("delete.result")} message={t("delete.resultHint")} {...props} />;
}

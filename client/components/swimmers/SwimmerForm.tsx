import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Banner, SectionLabel } from "@/components";
import {
  CheckField,
  ChoiceField,
  DateField,
  FormScreen,
  TextField,
  useZodForm,
} from "@/components/form";
import { PhotoField } from "@/components/PhotoField";
import { BatchField } from "@/components/schedule/fields";
import { useBatches } from "@/hooks/batches";
import { useToday } from "@/lib/clock";
import { day } from "@shared/contract/fields";
import { gender, registrationForm, type Swimmer } from "@shared/contract/swimmers";

const swimmerForm = registrationForm.omit({ id: true }).extend({ effectiveOn: day.optional() });
export type SwimmerValues = z.output<typeof swimmerForm>;

interface Props {
  /** The swimmer to edit; without one the form registers. */
  swimmer?: Swimmer;
  batchId?: string;
  onSubmit: (values: SwimmerValues) => Promise<void>;
}

export function SwimmerForm({ swimmer, batchId, onSubmit }: Props): ReactElement {
  const { t } = useTranslation("swimmers");
  const today = useToday();
  const form = useZodForm(
    swimmerForm.extend({ dob: day.refine((dob) => dob < today, t("form.futureBirth")) }),
    { batchId, joinedOn: today, effectiveOn: today, ...swimmer, guardianConsent: swimmer && true },
  );
  const { control } = form;
  const chosenBatch = useWatch({ control, name: "batchId" });
  const navigation = useNavigation();

  const batches = useBatches();
  const joining = batches.items.find(({ id }) => id === chosenBatch && id !== swimmer?.batchId);

  return (
    <FormScreen
      title={swimmer ? t("form.editTitle") : t("register")}
      subtitle={swimmer?.name ?? t("registerHint")}
      submitLabel={swimmer ? undefined : t("form.submit")}
      form={form}
      onSubmit={onSubmit}
    >
      {batches.data?.length === 0 && (
        <Banner
          tone="accent"
          message={t("form.batchFirst")}
          action={{ label: t("form.newBatch"), onPress: () => navigation.navigate("BatchForm") }}
        />
      )}
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField
            label={t("field.photo")}
            value={field.value ?? null}
            onChange={field.onChange}
          />
        )}
      />
      <TextField control={control} name="name" label={t("field.name")} autoCapitalize="words" />
      <DateField control={control} name="dob" label={t("field.dob")} max={today} />
      <ChoiceField
        control={control}
        name="gender"
        label={t("field.gender")}
        options={gender.options.map((value) => ({ value, label: t(`gender.${value}`) }))}
      />

      <SectionLabel title={t("form.academy")} />
      <BatchField control={control} name="batchId" label={t("field.batch")} />
      {joining && joining.placesTaken >= joining.capacity && (
        <Banner
          tone="accent"
          message={t("form.batchFull", { name: joining.name, count: joining.capacity })}
        />
      )}
      {swimmer && chosenBatch !== swimmer.batchId && (
        <DateField control={control} name="effectiveOn" label={t("field.effectiveOn")} />
      )}
      <DateField control={control} name="joinedOn" label={t("field.joinedOn")} />
      <TextField
        control={control}
        name="terminalId"
        label={t("field.terminalId")}
        hint={t("field.terminalHint")}
        inputMode="numeric"
        optional
      />

      <SectionLabel title={t("form.guardian")} />
      <TextField
        control={control}
        name="guardianName"
        label={t("field.guardianName")}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="guardianContact"
        label={t("field.guardianContact")}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="medicalNotes"
        label={t("field.medicalNotes")}
        hint={t("field.medicalHint")}
        multiline
        optional
      />
      {!swimmer && (
        <CheckField control={control} name="guardianConsent" label={t("field.consent")} />
      )}
    </FormScreen>
  );
}

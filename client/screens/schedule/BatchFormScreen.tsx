import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type Batch, batchesApi, batchForm, type NewBatch } from "@shared/contract/batches";
import { LIMITS } from "@shared/limits";
import { laterDay, weekdayName } from "@shared/rules/calendar";
import { Button, Card, IconButton, QueryState, Screen } from "@/components";
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  TextField,
  useZodForm,
} from "@/components/form";
import { confirmChange } from "@/components/schedule/confirmChange";
import { CoachField, HoursFields } from "@/components/schedule/fields";
import { WEEKDAYS } from "@/components/schedule/wording";
import { useBatch } from "@/hooks/batches";
import { useOnlineCall, useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: weekdayName(value) }));

function BatchForm({ batch }: { batch?: Batch }): ReactElement {
  const { t } = useTranslation("schedule");
  const navigation = useNavigation();
  const today = useToday();
  const { uid } = useMember();
  const create = useSave(batchesApi.create);
  const update = useSave(batchesApi.update);
  const previewCreate = useOnlineCall(batchesApi.previewCreate);
  const previewUpdate = useOnlineCall(batchesApi.previewUpdate);
  // The form shows the latest timetable, so an untouched date must not bring it forward.
  const latestChange = batch?.timetable.slice(1).at(-1)?.from ?? today;
  const form = useZodForm(
    batchForm,
    batch
      ? { ...batch, effectiveOn: laterDay(today, latestChange) }
      : { name: "", coachUid: uid, weekdays: [], moreSlots: [], startsOn: today },
  );
  const { control } = form;
  const more = useFieldArray({ control, name: "moreSlots" });
  const prefixes = ["" as const, ...more.fields.map((_, index) => `moreSlots.${index}.` as const)];

  async function submit(values: NewBatch): Promise<void> {
    const body = { ...values, endsOn: values.endsOn ?? null };
    const label = t("batch.saved", { name: body.name });
    const preview = batch
      ? previewUpdate.mutateAsync({ id: batch.id, body })
      : previewCreate.mutateAsync({ body });
    if (!(await confirmChange(preview, !!batch))) return;
    toastSaved(
      await (batch ? update({ id: batch.id, body, label }) : create({ body, label })),
      label,
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(batch ? "batch.edit" : "batch.new")}
      form={form}
      submitLabel={t("batch.save")}
      onSubmit={submit}
    >
      <TextField control={control} name="name" label={t("field.name")} />
      <CoachField control={control} name="coachUid" label={t("field.coach")} />
      <NumberField
        control={control}
        name="capacity"
        label={t("field.capacity")}
        unit={t("field.places")}
      />
      {prefixes.map((prefix, index) => (
        <Card
          key={more.fields[index - 1]?.id ?? "first"}
          testID="slot"
          title={t("batch.slot", { number: index + 1 })}
          trailing={
            index > 0 && (
              <IconButton
                icon="trash-2"
                label={t("batch.removeSlot", { number: index + 1 })}
                onPress={() => more.remove(index - 1)}
              />
            )
          }
        >
          <ChoiceField
            control={control}
            name={`${prefix}weekdays`}
            label={t("field.weekdays")}
            options={WEEKDAY_OPTIONS}
            multiple
            even
          />
          <HoursFields control={control} start={`${prefix}start`} end={`${prefix}end`} />
        </Card>
      ))}
      {prefixes.length < LIMITS.batchSlots && (
        <Button
          variant="secondary"
          icon="plus"
          label={t("batch.addSlot")}
          onPress={() => more.append({ weekdays: [], start: "", end: "" })}
        />
      )}
      <DateField control={control} name="startsOn" label={t("field.startsOn")} />
      <DateField
        control={control}
        name="endsOn"
        label={t("field.endsOn")}
        hint={t("field.endsOnHint")}
        optional
      />
      {batch && (
        <DateField
          control={control}
          name="effectiveOn"
          label={t("field.effectiveOn")}
          hint={t("field.effectiveOnHint")}
        />
      )}
    </FormScreen>
  );
}

export default function BatchFormScreen({ route }: ScreenProps<"BatchForm">): ReactElement {
  const { t } = useTranslation("schedule");
  const batchId = route.params?.batchId;
  const query = useBatch(batchId);
  if (!batchId || query.data) return <BatchForm batch={query.data} />;
  return (
    <Screen title={t("batch.edit")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

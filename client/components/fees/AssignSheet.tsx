import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { feeAssignmentsApi, groupAssignment } from "@shared/contract/fees";
import { DateField, FormSheet, SelectField, useZodForm } from "@/components/form";
import { SwimmerField } from "@/components/swimmers/SwimmerPicker";
import { useFeePlans } from "@/hooks/fees";
import { useBatchOptions } from "@/hooks/batches";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import { priceOf } from "@/lib/fees/wording";

interface Props {
  /** One of these two is given, and the sheet asks for the other. */
  feePlanId?: string;
  swimmerId?: string;
  onClose: () => void;
}

export function AssignSheet({ feePlanId, swimmerId, onClose }: Props): ReactElement {
  const { t } = useTranslation("fees");
  const plans = useFeePlans().items;
  const batches = useBatchOptions();
  const swimmerIds = swimmerId ? [swimmerId] : [];
  const form = useZodForm(groupAssignment, { feePlanId, swimmerIds, startsOn: useToday() });
  const { control } = form;
  const assign = useSave(feeAssignmentsApi.createMany);
  return (
    <FormSheet
      title={t(swimmerId ? "assign.title" : "assign.add")}
      submitLabel={t("assign.submit")}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        const plan = plans.find(({ id }) => id === body.feePlanId)?.name;
        const saved = await assign({ body, label: t("assign.label", { plan }) });
        const { assigned: count = 0, skipped = 0 } = saved.record ?? {};
        toastSaved(
          saved,
          skipped ? t("assign.doneSkipping", { count, skipped }) : t("assign.done", { count }),
        );
        onClose();
      }}
    >
      {swimmerId ? (
        <SelectField
          control={control}
          name="feePlanId"
          label={t("field.plan")}
          emptyMessage={t("assign.noPlans")}
          options={plans.map((plan) => ({ value: plan.id, label: plan.name, hint: priceOf(plan) }))}
        />
      ) : (
        <>
          <SelectField
            control={control}
            name="batchId"
            label={t("assign.batch")}
            hint={t("assign.batchHint")}
            options={[{ value: null, label: t("assign.noBatch") }, ...batches]}
          />
          <SwimmerField control={control} name="swimmerIds" label={t("assign.chosen")} multiple />
        </>
      )}
      <DateField
        control={control}
        name="startsOn"
        label={t("assign.startsOn")}
        hint={t("assign.startsOnHint")}
      />
    </FormSheet>
  );
}

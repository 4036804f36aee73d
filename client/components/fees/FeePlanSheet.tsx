import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { feePeriod, type FeePlan, feePlanDetails, feePlansApi } from "@shared/contract/fees";
import { ChoiceField, FormSheet, NumberField, TextField, useZodForm } from "@/components/form";
import { useSave } from "@/hooks/useWrite";
import { toastSaved } from "@/lib/feedback";

interface Props {
  plan?: FeePlan;
  onClose: () => void;
  onCreated?: (feePlanId: string) => void;
}

export function FeePlanSheet({ plan, onClose, onCreated }: Props): ReactElement {
  const { t } = useTranslation("fees");
  const form = useZodForm(feePlanDetails, plan ?? { name: "", period: "monthly" });
  const { control } = form;
  const create = useSave(feePlansApi.create);
  const update = useSave(feePlansApi.update);
  return (
    <FormSheet
      title={t(plan ? "plans.edit" : "plans.new")}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        const request = { body, label: t("plans.label", { name: body.name }) };
        const saved = await (plan ? update({ id: plan.id, ...request }) : create(request));
        toastSaved(saved, t("plans.saved"));
        onClose();
        onCreated?.(saved.id);
      }}
    >
      <TextField control={control} name="name" label={t("plans.name")} />
      <NumberField
        control={control}
        name="amountPaise"
        label={t("field.amount")}
        hint={plan && t("plans.priceHint")}
        unit="₹"
        scale={100}
        decimal
      />
      <ChoiceField
        control={control}
        name="period"
        label={t("plans.billed")}
        options={feePeriod.options.map((value) => ({ value, label: t(`period.${value}`) }))}
      />
    </FormSheet>
  );
}

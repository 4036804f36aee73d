import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Invoice, invoicesApi, manualMethod, newPayment } from "@shared/contract/fees";
import { day } from "@shared/contract/fields";
import { instantOf, toIso } from "@shared/rules/calendar";
import { formatRupees } from "@shared/rules/numbers";
import { Text } from "@/components";
import { ChoiceField, DateField, FormSheet, TextField, useZodForm } from "@/components/form";
import { useSave } from "@/hooks/useWrite";
import { serverNow, useToday } from "@/lib/clock";
import { newId } from "@/lib/device/ids";
import { toastSaved } from "@/lib/feedback";

export interface InvoiceSheetProps {
  invoice: Invoice;
  onClose: () => void;
}

export function PaymentSheet({ invoice, onClose }: InvoiceSheetProps): ReactElement {
  const { t } = useTranslation(["fees", "common"]);
  const today = useToday();
  // One id for the sheet: saving again after a refusal must not record the money twice.
  const [id] = useState(newId);
  const schema = newPayment
    .pick({ method: true, reference: true })
    .extend({ paidOn: day.refine((chosen) => chosen <= today, t("common:form.future")) });
  const form = useZodForm(schema, { method: "cash", paidOn: today });
  const { control } = form;
  const pay = useSave(invoicesApi.pay);
  const words = { amount: formatRupees(invoice.amountPaise), name: invoice.swimmerName };
  return (
    <FormSheet
      title={t("payment.record")}
      form={form}
      onClose={onClose}
      onSubmit={async ({ paidOn, ...how }) => {
        const paidAt = toIso(paidOn === today ? serverNow() : instantOf(paidOn, "12:00"));
        const body = { ...how, id, paidAt };
        const saved = await pay({ id: invoice.id, body, label: t("payment.label", words) });
        toastSaved(saved, t("payment.saved", { number: saved.record?.receiptNo }));
        onClose();
      }}
    >
      <Text tone="neutral">{t("payment.summary", words)}</Text>
      <ChoiceField
        control={control}
        name="method"
        label={t("field.method")}
        options={manualMethod.options.map((value) => ({ value, label: t(`method.${value}`) }))}
      />
      <TextField
        control={control}
        name="reference"
        label={t("field.reference")}
        hint={t("payment.referenceHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      <DateField control={control} name="paidOn" label={t("field.paidOn")} max={today} />
    </FormSheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invoicesApi, voiding } from "@shared/contract/fees";
import { Banner } from "@/components";
import { CheckField, FormSheet, TextField, useZodForm } from "@/components/form";
import { useSave } from "@/hooks/useWrite";
import { toastSaved } from "@/lib/feedback";
import type { InvoiceSheetProps } from "./PaymentSheet";

export function VoidSheet({ invoice, onClose }: InvoiceSheetProps): ReactElement {
  const { t } = useTranslation("fees");
  const form = useZodForm(voiding, { reason: "", reissue: invoice.status === "paid" });
  const save = useSave(invoicesApi.void);
  return (
    <FormSheet
      title={t("void.title")}
      submitLabel={t("void.title")}
      submitTone="bad"
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        const label = t("void.label", { name: invoice.swimmerName });
        toastSaved(await save({ id: invoice.id, body, label }), t("void.done"));
        onClose();
      }}
    >
      <Banner tone="accent" message={t("void.warning")} />
      <TextField control={form.control} name="reason" label={t("void.reason")} />
      <CheckField
        control={form.control}
        name="reissue"
        label={t("void.reissue")}
        hint={t("void.reissueHint")}
      />
    </FormSheet>
  );
}

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { academyApi } from "@shared/contract/academy";
import { type Invoice, invoicesApi } from "@shared/contract/fees";
import { isUnpaid } from "@shared/rules/fees";
import { Button, Stack } from "@/components";
import { useApiQuery } from "@/hooks/useApi";
import { useSave } from "@/hooks/useWrite";
import { printPdf } from "@/lib/device/files";
import { toastFailure, toastSaved } from "@/lib/feedback";
import { receiptHtml } from "@/lib/fees/receipt";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { PaymentLinkButton } from "./PaymentLinkButton";
import { PaymentSheet } from "./PaymentSheet";
import { VoidSheet } from "./VoidSheet";

export function InvoiceActions({ invoice }: { invoice: Overlaid<Invoice> }): ReactElement {
  const { t } = useTranslation("fees");
  const navigation = useNavigation();
  const { role, academyName } = useMember();
  const academy = useApiQuery(academyApi.get, {}).data ?? { name: academyName };
  const reissue = useSave(invoicesApi.reissue);
  const [sheet, setSheet] = useState<"payment" | "void">();
  const { id, status, receiptNo, reissuedAs, swimmerId, swimmerName: name } = invoice;
  const admin = role === "admin";
  const close = (): void => setSheet(undefined);
  return (
    <Stack>
      {admin && isUnpaid(status) && (
        <Button icon="check" label={t("payment.record")} onPress={() => setSheet("payment")} />
      )}
      {role !== "coach" && isUnpaid(status) && <PaymentLinkButton invoice={invoice} />}
      {!!receiptNo && (
        <Button
          variant={status === "paid" ? "primary" : "secondary"}
          icon="file-text"
          label={t("receipt.pdf")}
          onPress={() =>
            void printPdf(receiptHtml(invoice, academy), `${receiptNo}.pdf`).catch(toastFailure)
          }
        />
      )}
      {!!reissuedAs && (
        <Button
          variant="secondary"
          label={t("void.openReissue")}
          onPress={() => navigation.navigate("Invoice", { invoiceId: reissuedAs, swimmerId })}
        />
      )}
      {admin && status === "void" && !reissuedAs && !invoice.sync && (
        <Button
          variant="secondary"
          icon="rotate-ccw"
          label={t("void.reissue")}
          onPress={() =>
            void reissue({ id, label: t("void.reissueLabel", { name }) }).then(
              (saved) => toastSaved(saved, t("void.reissued")),
              toastFailure,
            )
          }
        />
      )}
      {admin && status !== "void" && (
        <Button
          variant="text"
          tone="bad"
          label={t("void.title")}
          onPress={() => setSheet("void")}
        />
      )}
      {sheet === "payment" && <PaymentSheet invoice={invoice} onClose={close} />}
      {sheet === "void" && <VoidSheet invoice={invoice} onClose={close} />}
    </Stack>
  );
}

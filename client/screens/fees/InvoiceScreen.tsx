import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatRupees } from "@shared/rules/numbers";
import { Banner, Card, DetailRow, QueryState, Screen, Text } from "@/components";
import { InvoiceActions } from "@/components/fees/InvoiceActions";
import { InvoicePills } from "@/components/fees/InvoiceRow";
import { InvoiceStrayPayments } from "@/components/fees/StrayPayments";
import { useInvoice } from "@/hooks/fees";
import { billingDetails, type Detail, paymentDetails, voidHeading } from "@/lib/fees/wording";
import type { ScreenProps } from "@/navigation/routes";

const rowsOf = (details: Detail[]): ReactElement[] =>
  details.map((detail) => <DetailRow key={detail.label} {...detail} />);

export default function InvoiceScreen({ route }: ScreenProps<"Invoice">): ReactElement {
  const { t } = useTranslation("fees");
  const { invoiceId, swimmerId } = route.params;
  const query = useInvoice(invoiceId, swimmerId);
  return (
    <Screen title={t("invoice.title")} subtitle={query.data?.swimmerName}>
      <QueryState query={query}>
        {(invoice) => (
          <>
            <Card>
              <Text variant="display">{formatRupees(invoice.amountPaise)}</Text>
              <InvoicePills invoice={invoice} />
            </Card>
            {!!invoice.voidReason && (
              <Banner
                tone="neutral"
                icon="slash"
                title={voidHeading(invoice)}
                message={invoice.voidReason}
              />
            )}
            {invoice.status === "paid" && !invoice.receiptNo && invoice.sync && (
              <Banner message={t("invoice.receiptPending")} />
            )}
            <InvoiceStrayPayments invoiceId={invoiceId} />
            <Card>{rowsOf(billingDetails(invoice))}</Card>
            {!!invoice.method && <Card>{rowsOf(paymentDetails(invoice))}</Card>}
            <InvoiceActions invoice={invoice} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Invoice } from "@shared/contract/fees";
import { formatDay } from "@shared/rules/calendar";
import { formatPeriod, isUnpaid } from "@shared/rules/fees";
import { formatRupees } from "@shared/rules/numbers";
import { ListRow, Row, StatusPill, Text } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import type { Overlaid } from "@/lib/outbox/overlay";

export const STATUS_LOOKS = {
  due: { icon: "clock", tone: "water" },
  overdue: { icon: "alert-circle", tone: "bad" },
  paid: { icon: "check-circle", tone: "good" },
  void: { icon: "slash", tone: "neutral" },
} as const;

export function InvoicePills({ invoice }: { invoice: Overlaid<Invoice> }): ReactElement {
  const { t } = useTranslation("fees");
  const { status, dueDate, receiptNo, sync } = invoice;
  const note = isUnpaid(status)
    ? t(status === "due" ? "list.payBy" : "list.wasDue", { date: formatDay(dueDate) })
    : receiptNo;
  return (
    <Row wrap>
      <StatusPill {...STATUS_LOOKS[status]} label={t(`status.${status}`)} />
      <SyncPill sync={sync} />
      {!!note && <Text variant="meta">{note}</Text>}
    </Row>
  );
}

interface Props {
  invoice: Overlaid<Invoice>;
  /** In a list of many swimmers' invoices. */
  named?: boolean;
}

export function InvoiceRow({ invoice, named }: Props): ReactElement {
  const navigation = useNavigation();
  const { id: invoiceId, swimmerId, swimmerName, planName } = invoice;
  return (
    <ListRow
      title={named ? swimmerName : planName}
      meta={named ? `${planName} · ${formatDay(invoice.periodStart)}` : formatPeriod(invoice)}
      value={formatRupees(invoice.amountPaise)}
      onPress={() => navigation.navigate("Invoice", { invoiceId, swimmerId })}
    >
      <InvoicePills invoice={invoice} />
    </ListRow>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Invoice } from "@shared/contract/fees";
import { formatRupees } from "@shared/rules/numbers";
import { ListRow, RowGroup, Text } from "@/components";
import { STATUS_LOOKS } from "./InvoiceRow";

export function OwedSummary({ invoices }: { invoices: readonly Invoice[] }): ReactElement {
  const { t } = useTranslation("fees");
  return (
    <RowGroup>
      {(["overdue", "due"] as const).map((status) => {
        const owed = invoices.filter((invoice) => invoice.status === status);
        return (
          <ListRow
            key={status}
            {...STATUS_LOOKS[status]}
            title={t(`status.${status}`)}
            meta={t("list.count", { count: owed.length })}
            trailing={
              <Text variant="heading">
                {formatRupees(owed.reduce((sum, { amountPaise }) => sum + amountPaise, 0))}
              </Text>
            }
          />
        );
      })}
    </RowGroup>
  );
}

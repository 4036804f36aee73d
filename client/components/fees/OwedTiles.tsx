import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Invoice } from "@shared/contract/fees";
import { formatRupees } from "@shared/rules/numbers";
import { StatGrid, StatTile } from "@/components";
import { STATUS_LOOKS } from "./InvoiceRow";

export function OwedTiles({ invoices }: { invoices: readonly Invoice[] }): ReactElement {
  const { t } = useTranslation("fees");
  return (
    <StatGrid>
      {(["overdue", "due"] as const).map((status) => {
        const owed = invoices.filter((invoice) => invoice.status === status);
        return (
          <StatTile
            key={status}
            {...STATUS_LOOKS[status]}
            label={t(`status.${status}`)}
            value={formatRupees(owed.reduce((sum, { amountPaise }) => sum + amountPaise, 0))}
            hint={t("list.count", { count: owed.length })}
          />
        );
      })}
    </StatGrid>
  );
}

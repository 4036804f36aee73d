import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, QueryState, RowGroup, Section } from "@/components";
import { useInvoices } from "@/hooks/fees";
import { useMember } from "@/lib/session";
import { Assignments } from "./Assignments";
import { InvoiceRow } from "./InvoiceRow";
import { OwedSummary } from "./OwedSummary";

export default function FeesPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("fees");
  const staff = useMember().role !== "swimmer";
  const list = useInvoices({ swimmerId }, { all: true });
  return (
    <>
      {list.items.length > 0 && <OwedSummary invoices={list.items} />}
      <Assignments swimmerId={swimmerId} />
      <Section title={t("list.invoices")}>
        <QueryState query={list}>
          {(invoices) =>
            invoices.length > 0 ? (
              <RowGroup>
                {invoices.map((invoice) => (
                  <InvoiceRow key={invoice.id} invoice={invoice} />
                ))}
              </RowGroup>
            ) : (
              <Card>
                <EmptyState icon="file-text" message={t(staff ? "list.empty" : "list.emptyOwn")} />
              </Card>
            )
          }
        </QueryState>
      </Section>
    </>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { InvoiceStatus } from "@shared/contract/fees";
import { LIMITS } from "@shared/limits";
import { isUnpaid } from "@shared/rules/fees";
import { foldName } from "@shared/rules/people";
import { Button, FilterChips, IconButton, ListScreen, SearchBar } from "@/components";
import { InvoiceRow } from "@/components/fees/InvoiceRow";
import { OwedSummary } from "@/components/fees/OwedSummary";
import { OpenStrayPayments } from "@/components/fees/StrayPayments";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { useInvoices, useUnpaidInvoices } from "@/hooks/fees";
import { useInvoicesExport } from "@/hooks/invoicesExport";
import { useOnline } from "@/hooks/useOnline";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

const STATUSES: InvoiceStatus[] = ["overdue", "due", "paid", "void"];

function ExportButton(): ReactElement {
  const { t } = useTranslation("fees");
  const { share, busy } = useInvoicesExport();
  return <IconButton icon="download" label={t("list.export")} disabled={busy} onPress={share} />;
}

export default function InvoicesScreen(props: ScreenProps<"Invoices">): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation("fees");
  const { role } = useMember();
  const online = useOnline();
  const [typed, setTyped] = useState("");
  const search = foldName(typed).slice(0, LIMITS.nameLength) || undefined;
  const batchId = route.params?.batchId;
  const status = STATUSES.find((known) => known === route.params?.status);

  // What is unpaid is all on the device, so it can be filtered and searched offline.
  const unpaid = useUnpaidInvoices();
  const local = status ? isUnpaid(status) : !online && !!(search ?? batchId);
  const paged = useInvoices(
    { status, batchId, search },
    { enabled: !local, keepPrevious: !!search },
  );
  const list = local ? unpaid : paged;
  const inBatch = (invoice: { batchId: string }): boolean =>
    !batchId || invoice.batchId === batchId;
  const items = list.data?.filter(
    (invoice) =>
      inBatch(invoice) &&
      (!status || invoice.status === status || !!invoice.sync) &&
      foldName(invoice.swimmerName).includes(search ?? ""),
  );

  const staff = role !== "swimmer";
  const filtered = !!(status ?? batchId ?? search);
  const nothingYet = !filtered && !typed && items?.length === 0;
  const plans = { label: t("plans.title"), onPress: () => navigation.navigate("FeePlans") };
  return (
    <ListScreen
      title={t("title")}
      subtitle={t("hint")}
      actions={
        <>
          {role === "admin" && !nothingYet && <ExportButton />}
          {staff && <Button variant="text" {...plans} />}
        </>
      }
      query={list}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} named={staff} />}
      header={
        !nothingYet && (
          <>
            {staff && (
              <BatchFilter
                value={batchId}
                onChange={(id) => navigation.setParams({ batchId: id })}
              />
            )}
            {unpaid.data && <OwedSummary invoices={unpaid.data.filter(inBatch)} />}
            <OpenStrayPayments />
            {staff && <SearchBar label={t("list.search")} value={typed} onChange={setTyped} />}
            <FilterChips
              label={t("list.filter")}
              options={[undefined, ...STATUSES].map((value) => ({
                value,
                label: t(`status.${value ?? "all"}`),
              }))}
              value={status}
              onChange={(chosen) => navigation.setParams({ status: chosen })}
            />
          </>
        )
      }
      empty={{
        icon: "file-text",
        message: t(filtered ? "list.noneHere" : staff ? "list.empty" : "list.emptyOwn"),
        action:
          role === "admin" && !filtered
            ? { ...plans, label: t("list.setUp"), icon: "tag" }
            : undefined,
      }}
    />
  );
}

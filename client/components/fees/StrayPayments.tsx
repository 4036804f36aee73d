import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { resolving, type StrayPayment, strayPaymentsApi } from "@shared/contract/fees";
import { formatRupees } from "@shared/rules/numbers";
import { Button, Card, ListRow, RowGroup, Section, Text } from "@/components";
import { FormSheet, TextField, useZodForm } from "@/components/form";
import { SyncPill } from "@/components/sync/SyncPill";
import { useStrayPayments } from "@/hooks/fees";
import { useSave } from "@/hooks/useWrite";
import { dateOf } from "@/lib/fees/wording";

function ResolveSheet(props: { payment: StrayPayment; onClose: () => void }): ReactElement {
  const { payment, onClose } = props;
  const { t } = useTranslation("fees");
  const form = useZodForm(resolving, { resolution: "" });
  const resolve = useSave(strayPaymentsApi.resolve);
  const label = t("stray.label", { name: payment.swimmerName });
  return (
    <FormSheet
      title={t("stray.resolve")}
      form={form}
      onClose={onClose}
      onSubmit={(body) => resolve({ id: payment.id, body, label }).then(onClose)}
    >
      <TextField
        control={form.control}
        name="resolution"
        label={t("stray.resolution")}
        hint={t("stray.resolutionHint")}
      />
    </FormSheet>
  );
}

/** The money that arrived for one invoice and could not pay it. */
export function InvoiceStrayPayments({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const { t } = useTranslation("fees");
  const payments = useStrayPayments(invoiceId);
  const [settling, setSettling] = useState<StrayPayment>();
  if (payments.length === 0) return null;
  return (
    <Section title={t("stray.title")}>
      {payments.map((payment) => {
        const { id, amountPaise, method, paidAt, reference, reason, resolution, sync } = payment;
        return (
          <Card
            key={id}
            edge={resolution ? undefined : "accent"}
            title={formatRupees(amountPaise)}
            meta={[t(`method.${method}`), dateOf(paidAt), reference].filter(Boolean).join(" · ")}
            trailing={<SyncPill sync={sync} />}
          >
            <Text>{resolution ? t("stray.settled", { resolution }) : t(`stray.${reason}`)}</Text>
            {!resolution && (
              <Button
                small
                variant="secondary"
                label={t("stray.resolve")}
                onPress={() => setSettling(payment)}
              />
            )}
          </Card>
        );
      })}
      {settling && <ResolveSheet payment={settling} onClose={() => setSettling(undefined)} />}
    </Section>
  );
}

/** Every such payment that the admin has yet to settle. */
export function OpenStrayPayments(): ReactElement | null {
  const { t } = useTranslation("fees");
  const navigation = useNavigation();
  const payments = useStrayPayments().filter(({ resolution }) => !resolution);
  if (payments.length === 0) return null;
  return (
    <Section title={t("stray.title")}>
      <RowGroup>
        {payments.map(({ id, invoiceId, swimmerName, amountPaise, reason }) => (
          <ListRow
            key={id}
            icon="alert-triangle"
            tone="accent"
            title={swimmerName}
            meta={`${formatRupees(amountPaise)} · ${t(`stray.${reason}`)}`}
            onPress={() => navigation.navigate("Invoice", { invoiceId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

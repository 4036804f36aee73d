import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Screen, Text } from "@/components";
import { ConfirmDeletion } from "@/components/account/ConfirmDeletion";
import { useDeletion } from "@/hooks/deletion";
import { useInvoicesExport } from "@/hooks/invoicesExport";
import { toast } from "@/lib/feedback";
import { useMember } from "@/lib/session";

export default function DeleteAcademyScreen(): ReactElement {
  const { t } = useTranslation("account");
  const { academyName } = useMember();
  const invoices = useInvoicesExport();
  const erase = useDeletion("academy");
  const title = t("deletion.academy.title");

  async function confirm(code: string): Promise<void> {
    await erase(code);
    toast(t("deletion.academy.done", { academyName }));
  }

  return (
    <Screen
      title={title}
      subtitle={academyName}
      footer={<ConfirmDeletion title={title} onConfirm={confirm} />}
    >
      <Banner tone="accent" message={t("deletion.academy.warning")} />
      <Card title={t("deletion.academy.invoices")}>
        <Text tone="neutral">{t("deletion.academy.invoicesHint")}</Text>
        <Button
          variant="secondary"
          icon="download"
          label={t("deletion.academy.export")}
          busy={invoices.busy}
          onPress={invoices.share}
        />
      </Card>
      <Card title={t("deletion.goes")}>
        <Text tone="neutral">{t("deletion.academy.everything")}</Text>
      </Card>
    </Screen>
  );
}

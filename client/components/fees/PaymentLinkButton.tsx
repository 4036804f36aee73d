import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Invoice } from "@shared/contract/fees";
import { gatewayApi } from "@shared/contract/gateway";
import { formatDay } from "@shared/rules/calendar";
import { formatPeriod } from "@shared/rules/fees";
import { formatRupees } from "@shared/rules/numbers";
import { Banner, Button } from "@/components";
import { useGateway, usePaymentCheck } from "@/hooks/gateway";
import { useOnlineCall } from "@/hooks/useWrite";
import { failureOf } from "@/lib/api/failure";
import { shareText } from "@/lib/device/files";
import { openLink } from "@/lib/device/links";
import { toast, toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";

/** An admin sends an unpaid invoice's link, and the swimmer's login opens it. */
export function PaymentLinkButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation("fees");
  const navigation = useNavigation();
  const { role, academyName } = useMember();
  const enabled = useGateway().data?.enabled;
  const link = useOnlineCall(gatewayApi.link);
  const check = usePaymentCheck(invoice.id, enabled === true);
  const amount = formatRupees(invoice.amountPaise);
  const paying = role === "swimmer";

  async function send(url: string): Promise<void> {
    const message = t("link.message", {
      academy: academyName,
      amount,
      date: formatDay(invoice.dueDate),
      name: invoice.swimmerName,
      plan: invoice.planName,
      period: formatPeriod(invoice),
      url,
    });
    if ((await shareText(message)) === "copied") toast(t("link.copied"));
  }

  async function press(): Promise<void> {
    try {
      const { url } = await link.mutateAsync({ id: invoice.id });
      await (paying ? openLink(url).then(check) : send(url));
    } catch (error) {
      toastFailure(failureOf(error).kind === "server" ? t("link.noAnswer") : error);
    }
  }

  if (enabled === false) {
    const setUp = { label: t("link.setUp"), onPress: () => navigation.navigate("Gateway") };
    return paying ? (
      <Banner message={t("link.offOwn")} />
    ) : (
      <Banner message={t("link.off")} action={setUp} />
    );
  }
  return (
    <Button
      variant={paying ? "primary" : "secondary"}
      icon={paying ? "credit-card" : "send"}
      label={paying ? t("link.pay", { amount }) : t("link.send")}
      busy={link.isPending}
      onPress={() => void press()}
    />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { gatewayApi, gatewayKeys } from "@shared/contract/gateway";
import { Banner, Button, Card, QueryState, Text } from "@/components";
import { FormScreen, TextField, useZodForm } from "@/components/form";
import { useGateway } from "@/hooks/gateway";
import { useOnlineCall } from "@/hooks/useWrite";
import { onceConfirmed, toast } from "@/lib/feedback";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;
const SECRET = { ...AS_TYPED, secureTextEntry: true, autoComplete: "new-password" } as const;

export default function GatewayScreen(): ReactElement {
  const { t } = useTranslation("fees");
  const gateway = useGateway();
  const form = useZodForm(gatewayKeys, { keyId: "", keySecret: "", webhookSecret: "" });
  const { control } = form;
  // Never queued, since the outbox would keep the secrets on the device.
  const setKeys = useOnlineCall(gatewayApi.setKeys);
  const turnOff = useOnlineCall(gatewayApi.turnOff);
  const question = {
    title: t("gateway.turnOffTitle"),
    message: t("gateway.turnOffMessage"),
    confirmLabel: t("gateway.turnOff"),
  };
  return (
    <FormScreen
      title={t("gateway.title")}
      submitLabel={t("gateway.submit")}
      form={form}
      onSubmit={async (body) => {
        await setKeys.mutateAsync({ body });
        form.reset();
        toast(t("gateway.saved"));
      }}
    >
      <QueryState query={gateway}>
        {({ enabled, webhookPath }) => (
          <>
            <Banner
              tone={enabled ? "good" : "water"}
              message={t(enabled ? "gateway.on" : "gateway.off")}
            />
            <TextField
              control={control}
              name="keyId"
              label={t("gateway.keyId")}
              hint={t("gateway.keyIdHint")}
              {...AS_TYPED}
            />
            <TextField
              control={control}
              name="keySecret"
              label={t("gateway.keySecret")}
              {...SECRET}
            />
            <TextField
              control={control}
              name="webhookSecret"
              label={t("gateway.webhookSecret")}
              hint={t("gateway.webhookHint")}
              optional
              {...SECRET}
            />
            <Card title={t("gateway.webhook")} meta={t("gateway.webhookHelp")}>
              <Text variant="label" selectable>
                {webhookPath}
              </Text>
            </Card>
            {enabled && (
              <Button
                variant="text"
                tone="bad"
                label={t("gateway.turnOff")}
                onPress={() => void onceConfirmed(question, () => turnOff.mutateAsync({}))}
              />
            )}
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}

import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Banner, Button, Icon, Row, Stack, Text } from "@/components";
import { CodeStep } from "@/components/account/CodeStep";
import { TextField, useSubmit, useZodForm } from "@/components/form";
import { ScreenFrame } from "@/components/ScreenFrame";
import { RADIUS, SIZE, SPACE } from "@/constants";
import { requestCode } from "@/hooks/account";
import { useOnline } from "@/hooks/useOnline";
import { authApi } from "@shared/contract/auth";

const PROMISES = [
  ["check-square", "register"],
  ["target", "goals"],
  ["credit-card", "fees"],
] as const;

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const online = useOnline();
  const [sent, setSent] = useState<{ email: string; delivery: "email" | "terminal" } | null>(null);
  const form = useZodForm(authApi.requestCode.body, { email: "" });
  const { submit, busy, problem } = useSubmit({
    form,
    onSubmit: async ({ email }) => setSent({ email, ...(await requestCode(email)) }),
  });
  if (sent) return <CodeStep {...sent} onBack={() => setSent(null)} />;

  const notice = online ? !form.formState.errors.email && problem : t("failure.offline");
  return (
    <ScreenFrame title={t("common:appName")}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Stack>
          <Image
            source={require("../../../assets/icon.png")}
            accessibilityLabel=""
            style={styles.mark}
          />
          <Text variant="display" role="heading">
            {t("common:appName")}
          </Text>
          <Stack gap="sm">
            {PROMISES.map(([icon, promise]) => (
              <Row key={promise} gap="md">
                <Icon name={icon} size={18} tone="accent" />
                <Text tone="neutral">{t(`signIn.promises.${promise}`)}</Text>
              </Row>
            ))}
          </Stack>
        </Stack>
        <Stack gap="lg">
          <TextField
            control={form.control}
            name="email"
            label={t("signIn.email")}
            hint={t("signIn.emailHint")}
            icon="mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submit}
          />
          {!!notice && <Banner tone="bad" message={notice} />}
          <Button label={t("signIn.send")} busy={busy} onPress={submit} />
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: "100%",
    maxWidth: SIZE.dialog + 2 * SPACE.xl,
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACE.xxl,
    padding: SPACE.xl,
  },
  mark: { width: 72, height: 72, borderRadius: RADIUS.sheet, marginBottom: SPACE.sm },
});

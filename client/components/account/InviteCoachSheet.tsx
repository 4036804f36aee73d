import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnlineCall } from "@/hooks/useWrite";
import { shareText } from "@/lib/device/files";
import { toast, toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import { coachInviteForm, invitesApi } from "@shared/contract/members";
import { dayOf, formatDay } from "@shared/rules/calendar";
import { Button } from "../Button";
import { Card } from "../Card";
import { FormSheet, TextField, useZodForm } from "../form";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

export function InviteCoachSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("account");
  const { academyName } = useMember();
  const form = useZodForm(coachInviteForm, { role: "coach" });
  const { data: invite, mutateAsync } = useOnlineCall(invitesApi.create);

  if (!invite) {
    return (
      <FormSheet
        title={t("coaches.invite")}
        form={form}
        submitLabel={t("coaches.createCode")}
        onSubmit={(body) => mutateAsync({ body })}
        onClose={onClose}
      >
        <TextField
          control={form.control}
          name="name"
          label={t("coaches.name")}
          hint={t("coaches.nameHint")}
          autoCapitalize="words"
          optional
        />
      </FormSheet>
    );
  }

  const day = formatDay(dayOf(Date.parse(invite.expiresAt)));
  const share = (): Promise<void> =>
    shareText(t("coaches.shareText", { academyName, code: invite.code, day })).then(
      (how) => void (how === "copied" && toast(t("coaches.copied"))),
      toastFailure,
    );
  return (
    <Sheet
      visible
      title={t("join.code")}
      onClose={onClose}
      footer={<Button icon="share-2" label={t("coaches.share")} onPress={share} />}
    >
      <Card tint="accent">
        <Text variant="display" align="center" selectable testID="invite-code">
          {invite.code}
        </Text>
      </Card>
      <Text tone="neutral">{t("coaches.codeHint", { day })}</Text>
    </Sheet>
  );
}

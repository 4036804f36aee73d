import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconButton, Row, Stack, Text } from "@/components";
import { shareText } from "@/lib/device/files";
import { toast, toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import { LIMITS } from "@shared/limits";

export function InviteCard({ name, code }: { name: string; code: string }): ReactElement {
  const { t } = useTranslation("swimmers");
  const { academyName: academy } = useMember();

  async function share(): Promise<void> {
    const outcome = await shareText(t("login.message", { academy, name, code }));
    if (outcome === "copied") toast(t("login.copied"));
  }

  return (
    <Card edge="accent">
      <Row>
        <Stack gap="xs" grow>
          <Text variant="section">{t("login.inviteCode")}</Text>
          <Text variant="figure" selectable testID="invite-code" style={{ letterSpacing: 3 }}>
            {code}
          </Text>
          <Text variant="meta">{t("login.shownOnce", { count: LIMITS.inviteDays })}</Text>
        </Stack>
        <IconButton
          icon="share-2"
          tone="accent"
          label={t("login.share")}
          onPress={() => void share().catch(toastFailure)}
        />
      </Row>
    </Card>
  );
}

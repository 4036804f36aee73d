import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { Button, Sheet, Text } from "@/components";
import { shareView } from "@/lib/device/capture";
import { toastFailure } from "@/lib/feedback";
import type { Milestone } from "@/lib/goals/milestones";
import { useMember } from "@/lib/session";
import { MilestoneCard } from "./MilestoneCard";

interface Props {
  milestone: Milestone | undefined;
  onClose: () => void;
}

/** Shows the card as others will see it, before it goes to the system's share sheet. */
export function ShareSheet({ milestone, onClose }: Props): ReactElement | null {
  const { t } = useTranslation("goals");
  const { academyName } = useMember();
  const card = useRef<View>(null);
  if (!milestone) return null;

  const share = (): Promise<void> =>
    shareView(card, `milestone-${milestone.date}.png`).then(onClose, () =>
      toastFailure(t("share.failed")),
    );
  return (
    <Sheet
      visible
      title={t("share.title")}
      onClose={onClose}
      footer={<Button icon="share-2" label={t("share.send")} onPress={share} />}
    >
      <MilestoneCard ref={card} milestone={milestone} academyName={academyName} />
      <Text variant="meta" align="center">
        {t("share.hint")}
      </Text>
    </Sheet>
  );
}

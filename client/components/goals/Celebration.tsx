import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Goal } from "@shared/contract/goals";
import { addDays } from "@shared/rules/calendar";
import { isAchievedForGood } from "@shared/rules/goalStanding";
import { RecordDialog } from "@/components";
import { useToday } from "@/lib/clock";
import { markCelebrated, useCelebrated } from "@/lib/goals/celebrated";
import { goalMilestone, type Milestone } from "@/lib/goals/milestones";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { ShareSheet } from "./ShareSheet";

const NEWS_DAYS = 14;

function MilestoneDialog(props: { milestone: Milestone; onDone?: () => void }): ReactElement {
  const { milestone, onDone } = props;
  const { t } = useTranslation();
  const { uid } = useMember();
  const [sharing, setSharing] = useState(false);
  const close = (): void => {
    if (milestone.key) markCelebrated(uid + milestone.key);
    setSharing(false);
    onDone?.();
  };
  if (sharing) return <ShareSheet milestone={milestone} onClose={close} />;
  return (
    <RecordDialog
      icon={milestone.icon}
      title={milestone.title}
      message={`${milestone.swimmerName}\n${milestone.detail}`}
      figures={milestone.figures}
      action={
        milestone.shareable
          ? { label: t("share"), icon: "share-2", onPress: () => setSharing(true) }
          : undefined
      }
      onClose={close}
    />
  );
}

interface Celebration {
  /** Shows each milestone in turn, and resolves when the last is closed. */
  celebrate: (milestones: Milestone[]) => Promise<void>;
  dialog: ReactElement | null;
}

export function useCelebration(): Celebration {
  const [shown, setShown] = useState<{ milestone: Milestone; onDone: () => void } | null>(null);
  async function celebrate(milestones: Milestone[]): Promise<void> {
    for (const milestone of milestones) {
      await new Promise<void>((onDone) => setShown({ milestone, onDone }));
    }
    setShown(null);
  }
  return { celebrate, dialog: shown && <MilestoneDialog {...shown} /> };
}

/** Greets a swimmer with each goal achieved lately that this phone has not yet shown them. */
export function NewAchievements({ goals }: { goals: Overlaid<Goal>[] }): ReactElement | null {
  const today = useToday();
  const { uid } = useMember();
  const { keys } = useCelebrated();
  const focused = useIsFocused();
  const milestone = goals
    .filter((goal) => !goal.sync && isAchievedForGood(goal, today))
    .map((goal) => goalMilestone(goal, today))
    .find(
      ({ key, date }) => keys && !keys.includes(uid + key) && date >= addDays(today, -NEWS_DAYS),
    );
  return focused && milestone ? <MilestoneDialog milestone={milestone} /> : null;
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Competition, competitionsApi } from "@shared/contract/competitions";
import { formatDay } from "@shared/rules/calendar";
import { formatSwimTime } from "@shared/rules/swimTimes";
import { Button, Card, IconButton, Row, StatusPill, Text } from "@/components";
import { useSave } from "@/hooks/useWrite";
import { toastFailure, toastSaved } from "@/lib/feedback";
import { medalMilestone, type Milestone, wonMedal } from "@/lib/goals/milestones";
import { raceName } from "@/lib/goals/wording";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { ResultPills } from "./ResultPills";

interface Props {
  race: Overlaid<Competition>;
  /** Leads with the swimmer's name, for lists of many swimmers. */
  named?: boolean;
  onShare: (milestone: Milestone) => void;
}

export function CompetitionCard({ race, named, onShare }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const staff = useMember().role !== "swimmer";
  const confirmResult = useSave(competitionsApi.confirm);
  const medal = wonMedal(race);
  const name = `${race.meet}, ${raceName(race)}`;
  const place = race.rank && t("competition.place", { rank: race.rank });
  const confirm = (): Promise<void> =>
    confirmResult({ id: race.id, label: t("competition.confirmNamed", { name }) }).then(
      (saved) => toastSaved(saved, t("competition.confirmed")),
      toastFailure,
    );
  return (
    <Card
      title={named ? race.swimmerName : race.meet}
      meta={[named && race.meet, t(`level.${race.level}`), formatDay(race.date)]
        .filter(Boolean)
        .join(" · ")}
      edge={medal ? "accent" : "water"}
      trailing={<Text variant="heading">{formatSwimTime(race.timeMs)}</Text>}
    >
      <Text>{[raceName(race), place].filter(Boolean).join(" · ")}</Text>
      {!!race.feedback && <Text variant="meta">{race.feedback}</Text>}
      <Row gap="none">
        <Row wrap gap="xs" grow>
          {medal && <StatusPill icon="award" tone="accent" label={t(`medal.${race.medal}`)} />}
          <ResultPills result={race} />
        </Row>
        {medal && !race.sync && (
          <IconButton
            icon="share-2"
            tone="neutral"
            label={t("share.named", { name })}
            onPress={() => onShare(medalMilestone(race))}
          />
        )}
        {(staff || !race.confirmed) && !race.sync && (
          <IconButton
            icon="edit-2"
            tone="neutral"
            label={t("competition.editNamed", { name })}
            onPress={() => navigation.navigate("CompetitionForm", { competitionId: race.id })}
          />
        )}
      </Row>
      {staff && !race.confirmed && (
        <Button
          small
          variant="secondary"
          icon="check"
          label={t("competition.confirm")}
          onPress={confirm}
        />
      )}
    </Card>
  );
}

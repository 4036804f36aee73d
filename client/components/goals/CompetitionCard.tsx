import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Competition, competitionsApi } from "@shared/contract/competitions";
import { formatDay } from "@shared/rules/calendar";
import { formatSwimTime } from "@shared/rules/swimTimes";
import { Button, Card, Icon, IconButton, Row, Stack, StatusPill, Text } from "@/components";
import { SPACE } from "@/constants";
import { useSave } from "@/hooks/useWrite";
import { toastFailure, toastSaved } from "@/lib/feedback";
import { medalMilestone, type Milestone, wonMedal } from "@/lib/goals/milestones";
import { raceName } from "@/lib/goals/wording";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { hasPills, ResultPills } from "./ResultPills";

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
      meta={named ? race.meet : undefined}
      edge={medal ? "accent" : "water"}
      trailing={<Text variant="heading">{formatSwimTime(race.timeMs)}</Text>}
    >
      <Row gap="none" style={{ marginRight: -SPACE.md }}>
        <Stack gap="none" grow>
          <Text>{raceName(race)}</Text>
          <Text variant="meta">
            {[place, t(`level.${race.level}`), formatDay(race.date)].filter(Boolean).join(" · ")}
          </Text>
        </Stack>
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
            onPress={() =>
              navigation.navigate("CompetitionForm", {
                competitionId: race.id,
                swimmerId: race.swimmerId,
              })
            }
          />
        )}
      </Row>
      {(medal || hasPills(race)) && (
        <ResultPills result={race}>
          {medal && <StatusPill icon="award" tone="accent" label={t(`medal.${race.medal}`)} />}
        </ResultPills>
      )}
      {!!race.feedback && (
        <Row align="flex-start">
          <Icon name="message-circle" size={16} />
          <Text variant="meta" tone="text" grow>
            {race.feedback}
          </Text>
        </Row>
      )}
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

import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { goalsApi, type Goal, type GoalPage } from "@shared/contract/goals";
import { addDays, formatDay, laterDay } from "@shared/rules/calendar";
import { isAchievedForGood, isShareable } from "@shared/rules/goalStanding";
import { formatFigure } from "@shared/rules/goalTerms";
import {
  ActionSheet,
  Avatar,
  Button,
  Card,
  DeleteButton,
  IconButton,
  ListRow,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
  WhenLoaded,
} from "@/components";
import { GoalProgress, STANDING_LOOK } from "@/components/goals/GoalCard";
import { GoalEvidence } from "@/components/goals/GoalEvidence";

import { ShareSheet } from "@/components/goals/ShareSheet";
import { useGoal } from "@/hooks/goals";
import { type ApiQuery } from "@/hooks/useApi";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastFailure, toastSaved } from "@/lib/feedback";
import { goalMilestone } from "@/lib/goals/milestones";
import { goalTitle, paceOf } from "@/lib/goals/wording";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

const EXTENSION_WEEKS = [1, 2, 4, 8];

/** Where the goal starts from and where it leads. */
function GoalSpan({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation("goals");
  const ends = [
    { end: "baseline", when: t("page.from", { date: formatDay(goal.startsOn) }), align: "left" },
    { end: "target", when: t("page.by", { date: formatDay(goal.deadline) }), align: "right" },
  ] as const;
  return (
    <Row align="flex-start">
      {ends.map(({ end, when, align }) => (
        <Stack key={end} gap="none" grow>
          <Text variant="label" align={align}>
            {t(`field.${end}`)} {formatFigure(goal.metric, goal[end])}
          </Text>
          <Text variant="meta" align={align}>
            {when}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** Shares its line with the next while both labels fit. */
const PageButton = (props: ComponentProps<typeof Button>): ReactElement => (
  <Stack style={{ flexGrow: 1 }}>
    <Button {...props} />
  </Stack>
);

type ViewProps = ScreenProps<"Goal"> & { goal: Overlaid<Goal>; page: ApiQuery<GoalPage> };

function GoalView({ route, navigation, goal, page }: ViewProps): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const staff = useMember().role !== "swimmer";
  const [sheet, setSheet] = useState<"extend" | "share">();
  const update = useSave(goalsApi.update);
  const remove = useSave(goalsApi.remove);
  const { id, metric, swimmerId } = goal;
  const changeable = staff || goal.selfSet;
  const achieved = !goal.sync && isAchievedForGood(goal, today);
  const pace = paceOf(goal, today);
  const closeSheet = (): void => setSheet(undefined);

  const extensions = EXTENSION_WEEKS.map((count) => {
    const deadline = addDays(laterDay(goal.deadline, today), count * 7);
    return {
      icon: "calendar" as const,
      label: t("page.weeksMore", { count }),
      hint: formatDay(deadline),
      onPress: () =>
        update({
          id,
          body: { deadline },
          label: t("page.extendNamed", { name: goalTitle(goal) }),
        }).then(
          (saved) => toastSaved(saved, t("page.extended", { date: formatDay(deadline) })),
          toastFailure,
        ),
    };
  });

  return (
    <Screen
      title={goalTitle(goal)}
      subtitle={[
        staff && goal.swimmerName,
        goal.course && t(`course.${goal.course}`),
        goal.selfSet && t("selfSet"),
      ]
        .filter(Boolean)
        .join(" · ")}
      actions={
        changeable && (
          <>
            <IconButton
              icon="edit-2"
              label={t("goal.edit")}
              onPress={() => navigation.navigate("GoalForm", route.params)}
            />
            <DeleteButton
              label={t("delete.goal")}
              message={t("delete.goalHint")}
              remove={(label) => remove({ id, label })}
            />
          </>
        )
      }
    >
      <Card edge={STANDING_LOOK[goal.standing].tone}>
        <GoalProgress goal={goal} />
        <Divider />
        <GoalSpan goal={goal} />
        {!!pace && <Text variant="meta">{pace}</Text>}
      </Card>
      {(achieved || changeable) && (
        <Row wrap>
          {achieved && isShareable(goal, today) && (
            <PageButton
              variant="secondary"
              icon="share-2"
              label={t("share.action")}
              onPress={() => setSheet("share")}
            />
          )}
          {achieved && (staff || metric !== "weight") && (
            <PageButton
              label={t("page.next")}
              onPress={() => navigation.navigate("GoalForm", { afterGoalId: id })}
            />
          )}
          {!achieved && (
            <PageButton
              variant="secondary"
              icon="calendar"
              label={t("page.extend")}
              onPress={() => setSheet("extend")}
            />
          )}
          {!achieved && staff && goal.event && goal.status === "active" && (
            <PageButton
              icon="clock"
              label={t("trial.new")}
              onPress={() =>
                navigation.navigate("TrialForm", {
                  swimmerId,
                  event: goal.event ?? undefined,
                  course: goal.course ?? undefined,
                })
              }
            />
          )}
        </Row>
      )}
      <QueryState query={page}>{(read) => <GoalEvidence goal={read} />}</QueryState>
      {staff && (
        <RowGroup>
          <ListRow
            leading={<Avatar name={goal.swimmerName} />}
            title={goal.swimmerName}
            meta={t("page.records")}
            onPress={() => navigation.navigate("Swimmer", { swimmerId })}
          />
        </RowGroup>
      )}
      <ActionSheet
        visible={sheet === "extend"}
        title={t("page.extend")}
        actions={extensions}
        onClose={closeSheet}
      />
      <ShareSheet
        milestone={sheet === "share" ? goalMilestone(goal, today) : undefined}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export default function GoalScreen(props: ScreenProps<"Goal">): ReactElement {
  const { t } = useTranslation("goals");
  const query = useGoal(props.route.params);
  return (
    <WhenLoaded title={t("goal.title")} query={query}>
      {(goal) => <GoalView {...props} goal={goal} page={query.page} />}
    </WhenLoaded>
  );
}

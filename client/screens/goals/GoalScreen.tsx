import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GoalPage, goalsApi } from "@shared/contract/goals";
import { addDays, formatDay, laterDay } from "@shared/rules/calendar";
import { isAchievedForGood, isShareable } from "@shared/rules/goalStanding";
import { formatFigure } from "@shared/rules/goalTerms";
import {
  ActionSheet,
  Button,
  Card,
  DeleteButton,
  DetailRow,
  IconButton,
  Row,
  Screen,
  WhenLoaded,
} from "@/components";
import { GoalProgress, STANDING_LOOK, StandingPill } from "@/components/goals/GoalCard";
import { GoalEvidence } from "@/components/goals/GoalEvidence";

import { ShareSheet } from "@/components/goals/ShareSheet";
import { useGoal } from "@/hooks/goals";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastFailure, toastSaved } from "@/lib/feedback";
import { goalMilestone } from "@/lib/goals/milestones";
import { goalTitle } from "@/lib/goals/wording";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

const EXTENSION_WEEKS = [1, 2, 4, 8];

function GoalView({
  navigation,
  goal,
}: ScreenProps<"Goal"> & { goal: Overlaid<GoalPage> }): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const staff = useMember().role !== "swimmer";
  const [sheet, setSheet] = useState<"extend" | "share">();
  const update = useSave(goalsApi.update);
  const remove = useSave(goalsApi.remove);
  const { id, metric, swimmerId } = goal;
  const changeable = staff || goal.selfSet;
  const achieved = !goal.sync && isAchievedForGood(goal, today);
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
              onPress={() => navigation.navigate("GoalForm", { goalId: id })}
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
        <StandingPill goal={goal} />
        <GoalProgress goal={goal} />
      </Card>
      {(achieved || changeable) && (
        <Row>
          {achieved && isShareable(goal, today) && (
            <Button
              grow
              variant="secondary"
              icon="share-2"
              label={t("share.action")}
              onPress={() => setSheet("share")}
            />
          )}
          {achieved && (staff || metric !== "weight") && (
            <Button
              grow
              label={t("page.next")}
              onPress={() => navigation.navigate("GoalForm", { afterGoalId: id })}
            />
          )}
          {!achieved && (
            <Button
              grow
              variant="secondary"
              icon="calendar"
              label={t("page.extend")}
              onPress={() => setSheet("extend")}
            />
          )}
          {!achieved && staff && goal.event && goal.status === "active" && (
            <Button
              grow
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
      <GoalEvidence goal={goal} />
      <Card>
        <DetailRow label={t("field.baseline")} value={formatFigure(metric, goal.baseline)} />
        <DetailRow label={t("field.target")} value={formatFigure(metric, goal.target)} />
        <DetailRow label={t("field.startsOn")} value={formatDay(goal.startsOn)} />
        <DetailRow label={t("field.deadline")} value={formatDay(goal.deadline)} />
      </Card>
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
  return (
    <WhenLoaded title={t("goal.title")} query={useGoal(props.route.params.goalId)}>
      {(goal) => <GoalView {...props} goal={goal} />}
    </WhenLoaded>
  );
}

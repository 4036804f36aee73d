import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { BoardGroup } from "@shared/contract/goals";
import { Banner, ListScreen, SectionLabel } from "@/components";
import { BoardSummary } from "@/components/goals/BoardSummary";
import { GoalCard } from "@/components/goals/GoalCard";
import { ResultLinks } from "@/components/goals/ResultLinks";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { useGoalBoard } from "@/hooks/goals";
import { useCompetitions } from "@/hooks/results";
import type { ScreenProps, TabProps } from "@/navigation/routes";
import { useAddActions } from "@/navigation/useLinks";

/** The staff's Progress tab, and the list behind the dashboard's "goals on track". */
export default function GoalsBoardScreen({
  route,
}: ScreenProps<"GoalsBoard"> | TabProps<"Progress">): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const [batchId, setBatchId] = useState(route.params?.batchId);
  const [group, setGroup] = useState<BoardGroup>();
  const { summary, goals } = useGoalBoard(batchId, group);
  const unconfirmed = useCompetitions({ batchId, confirmed: false }).items.length;
  const counted = !!summary && summary.open + summary.counts.achieved + summary.counts.missed > 0;
  const isTab = route.name === "Progress";
  const add = { label: t("goal.new"), onPress: () => navigation.navigate("GoalForm") };
  return (
    <ListScreen
      title={t(isTab ? "progress" : "goals")}
      subtitle={t("board.subtitle")}
      add={useAddActions("Progress")}
      layout="cards"
      query={goals}
      items={goals.data}
      keyOf={({ id }) => id}
      renderItem={(goal) => <GoalCard goal={goal} batchId={batchId} named />}
      empty={
        group
          ? { icon: "filter", message: t("board.emptyGroup") }
          : { icon: "target", message: t("goal.empty"), action: add }
      }
      header={
        <>
          {isTab && <ResultLinks batchId={batchId} />}
          <BatchFilter
            value={batchId}
            onChange={(chosen) => {
              setBatchId(chosen);
              setGroup(undefined);
            }}
          />
          {summary && counted && <BoardSummary board={summary} group={group} onChoose={setGroup} />}

          {unconfirmed > 0 && (
            <Banner
              icon="help-circle"
              message={t("board.unconfirmed", { count: unconfirmed })}
              action={{
                label: t("board.review"),
                onPress: () =>
                  navigation.navigate("Competitions", { batchId, show: "unconfirmed" }),
              }}
            />
          )}
          {goals.items.length > 0 && (
            <SectionLabel title={group ? t(`board.group.${group}`) : t("board.byDeadline")} />
          )}
        </>
      }
    />
  );
}

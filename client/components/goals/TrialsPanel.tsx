import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDay, type Day } from "@shared/rules/calendar";
import { formatEvent, formatSwimTime } from "@shared/rules/swimTimes";
import { Card, EmptyState, ListRow, QueryState, RowGroup, Section, ShowMore } from "@/components";
import { useBestTimes, useTrials, type Race } from "@/hooks/results";
import { useSwimmer } from "@/hooks/swimmers";
import { bestMilestone, type Milestone } from "@/lib/goals/milestones";
import { raceName } from "@/lib/goals/wording";
import { useMember } from "@/lib/session";
import { hasPills, ResultPills } from "./ResultPills";
import { ResultsTrend } from "./ResultsTrend";
import { ShareSheet } from "./ShareSheet";

export default function TrialsPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const staff = useMember().role !== "swimmer";
  const trials = useTrials(swimmerId);
  const bests = useBestTimes({ swimmerId }).items;
  const swimmerName = useSwimmer(swimmerId).data?.name ?? "";
  const [sharing, setSharing] = useState<Milestone>();
  const swimLines = ({
    event,
    course,
    date,
  }: Race & { date: Day }): { title: string; meta: string } => ({
    title: formatEvent(event),
    meta: `${t(`course.${course}`)} · ${formatDay(date)}`,
  });
  const add = {
    label: t("trial.new"),
    onPress: () => navigation.navigate("TrialForm", { swimmerId }),
  };
  const compare = {
    label: t("compare.title"),
    onPress: () => navigation.navigate("Compare", { swimmerId }),
  };
  return (
    <>
      {bests.length > 0 && (
        <Section title={t("personalBests")} action={staff ? compare : undefined}>
          <RowGroup>
            {bests.map((best) => (
              <ListRow
                key={best.id}
                {...swimLines(best)}
                value={formatSwimTime(best.timeMs)}
                action={{
                  icon: "share-2",
                  label: t("share.named", { name: raceName(best) }),
                  onPress: () => setSharing(bestMilestone({ ...best, swimmerName })),
                }}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <ResultsTrend results={trials.items} />
      <Section title={t("trials")} action={staff && trials.items.length > 0 ? add : undefined}>
        <QueryState query={trials}>
          {(items) =>
            items.length === 0 ? (
              <Card>
                <EmptyState
                  icon="clock"
                  message={t(staff ? "trial.empty" : "trial.emptyOwn")}
                  action={staff ? add : undefined}
                />
              </Card>
            ) : (
              <RowGroup>
                {items.map((trial) => (
                  <ListRow
                    key={trial.id}
                    {...swimLines(trial)}
                    value={formatSwimTime(trial.timeMs)}
                    onPress={
                      staff && !trial.sync
                        ? () => navigation.navigate("TrialForm", { trialId: trial.id, swimmerId })
                        : undefined
                    }
                  >
                    {hasPills(trial) && <ResultPills result={trial} />}
                  </ListRow>
                ))}
              </RowGroup>
            )
          }
        </QueryState>
        <ShowMore list={trials} />
      </Section>
      <ShareSheet milestone={sharing} onClose={() => setSharing(undefined)} />
    </>
  );
}

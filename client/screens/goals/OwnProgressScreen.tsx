import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen, Segmented } from "@/components";
import CompetitionsPanel from "@/components/goals/CompetitionsPanel";
import GoalsPanel from "@/components/goals/GoalsPanel";
import TrialsPanel from "@/components/goals/TrialsPanel";
import { useMember } from "@/lib/session";
import { useAddActions } from "@/navigation/useLinks";

const VIEWS = { goals: GoalsPanel, times: TrialsPanel, races: CompetitionsPanel };
type ViewName = keyof typeof VIEWS;

export default function OwnProgressScreen(): ReactElement {
  const { t } = useTranslation("goals");
  const { swimmerId } = useMember();
  const [view, setView] = useState<ViewName>("goals");
  const Panel = VIEWS[view];
  const options = (Object.keys(VIEWS) as ViewName[]).map((value) => ({
    value,
    label: t(`own.${value}`),
  }));
  return (
    <Screen title={t("progress")} subtitle={t("own.subtitle")} add={useAddActions("Progress")}>
      <Segmented label={t("progress")} options={options} value={view} onChange={setView} />
      {!!swimmerId && <Panel swimmerId={swimmerId} />}
    </Screen>
  );
}

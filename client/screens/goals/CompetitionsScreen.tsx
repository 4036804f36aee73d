import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen, Segmented } from "@/components";
import { CompetitionCard } from "@/components/goals/CompetitionCard";
import { MedalTally } from "@/components/goals/MedalTally";
import { ShareSheet } from "@/components/goals/ShareSheet";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { useCompetitions } from "@/hooks/results";
import type { Milestone } from "@/lib/goals/milestones";
import type { ScreenProps } from "@/navigation/routes";

export default function CompetitionsScreen({
  route,
  navigation,
}: ScreenProps<"Competitions">): ReactElement {
  const { t } = useTranslation("goals");
  const [batchId, setBatchId] = useState(route.params?.batchId);
  const [toConfirm, setToConfirm] = useState(route.params?.show === "unconfirmed");
  const [sharing, setSharing] = useState<Milestone>();
  const races = useCompetitions({ batchId, confirmed: toConfirm ? false : undefined });
  const add = {
    label: t("competition.add"),
    onPress: () => navigation.navigate("CompetitionForm"),
  };
  const views = [
    { value: false, label: t("competition.all") },
    { value: true, label: t("competition.toConfirm") },
  ];
  return (
    <ListScreen
      title={t("competitions")}
      subtitle={t("competition.subtitle")}
      add={[add]}
      layout="cards"
      query={races}
      items={races.data}
      keyOf={({ id }) => id}
      renderItem={(race) => <CompetitionCard race={race} named onShare={setSharing} />}
      empty={
        toConfirm
          ? { icon: "check-circle", message: t("competition.noneToConfirm") }
          : { icon: "award", message: t("competition.empty"), action: add }
      }
      header={
        <>
          <BatchFilter value={batchId} onChange={setBatchId} />
          <MedalTally batchId={batchId} />
          <Segmented
            label={t("competitions")}
            options={views}
            value={toConfirm}
            onChange={setToConfirm}
          />
          <ShareSheet milestone={sharing} onClose={() => setSharing(undefined)} />
        </>
      }
    />
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen, Segmented } from "@/components";
import { useMember } from "@/lib/session";
import { PANELS, placedFor } from "@/navigation/registry";
import { useAddActions } from "@/navigation/useLinks";

const VIEWS = ["activity", "diet", "health", "injuries"] as const;

export default function LogScreen(): ReactElement {
  const { t } = useTranslation("logs");
  const { role, swimmerId } = useMember();
  const [view, setView] = useState<(typeof VIEWS)[number]>("activity");
  const options = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));
  const panels = placedFor(role, PANELS).filter(({ tab }) => tab === view);
  return (
    <Screen title={t("title")} subtitle={t("subtitle")} add={useAddActions("Log")}>
      <Segmented label={t("title")} options={options} value={view} onChange={setView} />
      {!!swimmerId &&
        panels.map(({ Component, key }) => <Component key={key} swimmerId={swimmerId} />)}
    </Screen>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen, Segmented } from "@/components";
import { useMember } from "@/lib/session";
import { LOG_VIEWS, type LogView } from "@/navigation/manifest";
import { PANELS, placedFor } from "@/navigation/registry";
import { useAddActions } from "@/navigation/useLinks";

export default function LogScreen(): ReactElement {
  const { t } = useTranslation("logs");
  const { role, swimmerId } = useMember();
  const [view, setView] = useState<LogView>("activity");
  const options = LOG_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));
  const panels = placedFor(role, PANELS).filter(({ tab }) => tab === view);
  const add = useAddActions("Log", ({ logView = view }) => setView(logView));
  return (
    <Screen title={t("title")} subtitle={t("subtitle")} add={add}>
      <Segmented label={t("title")} options={options} value={view} onChange={setView} />
      {!!swimmerId &&
        panels.map(({ Component, key }) => <Component key={key} swimmerId={swimmerId} />)}
    </Screen>
  );
}

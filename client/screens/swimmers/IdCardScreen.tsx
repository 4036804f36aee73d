import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, WhenLoaded } from "@/components";
import { IdCardExport } from "@/components/swimmers/IdCardExport";
import { useSwimmer } from "@/hooks/swimmers";
import type { ScreenProps } from "@/navigation/routes";

export default function IdCardScreen({ route }: ScreenProps<"IdCard">): ReactElement {
  const { t } = useTranslation("swimmers");
  return (
    <WhenLoaded query={useSwimmer(route.params.swimmerId)} title={t("card.title")}>
      {(swimmer) => (
        <Screen title={t("card.title")} subtitle={t("card.hint")}>
          <IdCardExport swimmer={swimmer} />
        </Screen>
      )}
    </WhenLoaded>
  );
}

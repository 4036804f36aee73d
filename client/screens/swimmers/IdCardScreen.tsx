import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components";
import { IdCardExport } from "@/components/swimmers/IdCardExport";
import { SwimmerGate } from "@/components/swimmers/SwimmerGate";
import type { ScreenProps } from "@/navigation/routes";

export default function IdCardScreen({ route }: ScreenProps<"IdCard">): ReactElement {
  const { t } = useTranslation("swimmers");
  return (
    <SwimmerGate swimmerId={route.params.swimmerId} title={t("card.title")}>
      {(swimmer) => (
        <Screen title={t("card.title")} subtitle={t("card.hint")}>
          <IdCardExport swimmer={swimmer} />
        </Screen>
      )}
    </SwimmerGate>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components";
import DietPanel from "@/components/diet/DietPanel";
import type { ScreenProps } from "@/navigation/routes";

export default function DietScreen({ route }: ScreenProps<"Diet">): ReactElement {
  const { t } = useTranslation("fees");
  return (
    <Screen title={t("diet.title")}>
      <DietPanel swimmerId={route.params.swimmerId} />
    </Screen>
  );
}

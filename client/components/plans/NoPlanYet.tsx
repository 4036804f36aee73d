import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components";

export function NoPlanYet({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate("PlanEditor", { sessionId });
  return (
    <EmptyState
      icon="clipboard"
      message={t("deck.empty")}
      action={{ icon: "plus", label: t("editor.new"), onPress }}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Icon, Text, Touchable, type IconName } from "@/components";
import { SPACE } from "@/constants";

/** The ways from the board to the results behind it. */
export function ResultLinks({ batchId }: { batchId?: string }): ReactElement {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const link = (icon: IconName, label: string, open: () => void): ReactElement => (
    <Touchable onPress={open} style={styles.link}>
      <Icon name={icon} tone="accent" />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <Card style={styles.card}>
      {link("bar-chart-2", t("ranking.short"), () =>
        navigation.navigate("BatchPerformance", { batchId }),
      )}
      {link("sliders", t("compare.title"), () => navigation.navigate("Compare"))}
      {link("award", t("competition.short"), () =>
        navigation.navigate("Competitions", { batchId }),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 0, gap: 0 },
  link: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.sm },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row, Stack, Text } from "@/components";
import { RADIUS } from "@/constants";
import { useColors } from "@/hooks/useColors";
import type { Headcount } from "@/lib/attendance/sessions";
import { STATUS_LOOKS, STATUSES } from "./wording";

/** How many are in the water, over a bar that fills as the register is taken. */
export function HeadcountBar({ count }: { count: Headcount }): ReactElement {
  const { t } = useTranslation("attendance");
  const colors = useColors();
  return (
    <Stack gap="sm">
      <Row align="baseline">
        <Text variant="cardTitle" aria-live="polite" numberOfLines={1} style={styles.figure}>
          {t("headcount.here", { ...count })}
        </Text>
        <Text variant="meta" align="right" numberOfLines={1} grow>
          {t(count.unmarked > 0 ? "headcount.left" : "headcount.done", { ...count })}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.tint.neutral }]}>
        {STATUSES.map((status) => (
          <View
            key={status}
            style={{ flexGrow: count[status], backgroundColor: colors[STATUS_LOOKS[status].tone] }}
          />
        ))}
        <View style={{ flexGrow: count.unmarked }} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 0 },
  bar: { flexDirection: "row", height: 8, borderRadius: RADIUS.round, overflow: "hidden" },
});

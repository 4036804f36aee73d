import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { medalTally } from "@shared/contract/competitions";
import { Card, Icon, Row, Stack, Text } from "@/components";
import { MEDAL_COLORS, RADIUS, SPACE } from "@/constants";
import { useMedals } from "@/hooks/results";

export function MedalTally(whose: { swimmerId?: string; batchId?: string }): ReactElement | null {
  const { t } = useTranslation("goals");
  const { data } = useMedals(whose);
  if (!data || data.gold + data.silver + data.bronze === 0) return null;
  return (
    <Card>
      <Row>
        {medalTally.keyof().options.map((medal) => (
          <Stack key={medal} gap="xs" align="center" grow>
            <Row>
              <View style={[styles.disc, { backgroundColor: MEDAL_COLORS[medal] }]}>
                <Icon name="award" size={18} tone="onTone" />
              </View>
              <Text variant="figure">{data[medal]}</Text>
            </Row>
            <Text variant="meta">{t(`medal.${medal}`)}</Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: { padding: SPACE.sm, borderRadius: RADIUS.round },
});

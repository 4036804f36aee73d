import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { medalTally } from "@shared/contract/competitions";
import { Card, Row, Stack, Text } from "@/components";
import { useMedals } from "@/hooks/results";

export function MedalTally(whose: { swimmerId?: string; batchId?: string }): ReactElement | null {
  const { t } = useTranslation("goals");
  const { data } = useMedals(whose);
  if (!data || data.gold + data.silver + data.bronze === 0) return null;
  return (
    <Card>
      <Row>
        {medalTally.keyof().options.map((medal) => (
          <Stack key={medal} gap="none" align="center" grow>
            <Text variant="figure" tone={data[medal] ? "accent" : "neutral"}>
              {data[medal]}
            </Text>
            <Text variant="meta">{t(`medal.${medal}`)}</Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

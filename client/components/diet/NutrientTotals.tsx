import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Nutrient, Nutrients } from "@shared/contract/diet";
import { Card, Row, Stack, Text } from "@/components";
import { formatNutrient } from "@/lib/diet/wording";

const LINES: Nutrient[][] = [
  ["proteinG", "carbsG", "fatG"],
  ["ironMg", "calciumMg", "vitC_mg"],
];

export function NutrientTotals({ totals }: { totals: Nutrients }): ReactElement {
  const { t } = useTranslation("fees");
  return (
    <Card testID="nutrient-totals">
      <Stack gap="lg">
        <Stack gap="none">
          <Text variant="meta">{t("diet.totals")}</Text>
          <Text variant="figure">{formatNutrient("kcal", totals.kcal)}</Text>
        </Stack>
        {LINES.map((line) => (
          <Row key={line[0]} align="flex-start">
            {line.map((nutrient) => (
              <Stack key={nutrient} gap="none" grow>
                <Text variant="meta">{t(`nutrient.${nutrient}`)}</Text>
                <Text variant="strong">{formatNutrient(nutrient, totals[nutrient])}</Text>
              </Stack>
            ))}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

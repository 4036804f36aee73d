import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Batch } from "@shared/contract/batches";
import { ProgressBar, Row, Stack, StatusPill, Text } from "@/components";

export function PlacesBar({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation("schedule");
  const { placesTaken: taken, capacity } = batch;
  const label = t("batch.places", { taken, capacity });
  return (
    <Stack gap="sm">
      <Row>
        <Text variant="meta" grow>
          {label}
        </Text>
        {taken >= capacity && (
          <StatusPill icon="alert-circle" tone="accent" label={t("batch.full")} />
        )}
      </Row>
      <ProgressBar label={label} tone="water" percent={Math.min(100, (100 * taken) / capacity)} />
    </Stack>
  );
}

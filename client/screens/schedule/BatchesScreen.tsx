import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListScreen, Segmented, Stack, Text } from "@/components";
import { PlacesBar } from "@/components/schedule/PlacesBar";
import { hoursOf, weekdaysOf } from "@/components/schedule/wording";
import { SyncPill } from "@/components/sync/SyncPill";
import { useBatches } from "@/hooks/batches";
import type { ScreenProps } from "@/navigation/routes";

export default function BatchesScreen({ navigation }: ScreenProps<"Batches">): ReactElement {
  const { t } = useTranslation("schedule");
  const [shelf, setShelf] = useState<"current" | "archived">("current");
  const list = useBatches(shelf === "archived");
  const create = { label: t("batch.new"), onPress: () => navigation.navigate("BatchForm") };
  return (
    <ListScreen
      title={t("batches.title")}
      subtitle={t("batches.hint")}
      add={[create]}
      layout="cards"
      query={list}
      items={list.data}
      keyOf={({ id }) => id}
      header={
        <Segmented
          label={t("batches.title")}
          value={shelf}
          onChange={setShelf}
          options={[
            { value: "current", label: t("batches.current") },
            { value: "archived", label: t("batches.archived") },
          ]}
        />
      }
      empty={
        shelf === "archived"
          ? { icon: "archive", message: t("batches.noneArchived") }
          : { icon: "layers", message: t("batches.empty"), action: create }
      }
      renderItem={(batch) => (
        <Card
          edge="accent"
          title={batch.name}
          meta={batch.coachName}
          trailing={<SyncPill sync={batch.sync} />}
          onPress={() => navigation.navigate("Batch", { batchId: batch.id })}
        >
          <Stack gap="xs">
            {[batch, ...batch.moreSlots].map((slot, index) => (
              <Text key={index} variant="label">{`${weekdaysOf(slot)} · ${hoursOf(slot)}`}</Text>
            ))}
          </Stack>
          <PlacesBar batch={batch} />
        </Card>
      )}
    />
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Equipment } from "@shared/contract/maintenance";
import { formatDay } from "@shared/rules/calendar";
import { ListRow, ListScreen } from "@/components";
import { EquipmentSheet } from "@/components/maintenance/EquipmentSheet";
import { SyncPill } from "@/components/sync/SyncPill";
import { useEquipment } from "@/hooks/maintenance";
import { useMember } from "@/lib/session";

export default function EquipmentScreen(): ReactElement {
  const { t } = useTranslation("upkeep");
  const isAdmin = useMember().role === "admin";
  const list = useEquipment();
  const [editing, setEditing] = useState<{ equipment?: Equipment }>();
  const add = { label: t("equipment.add"), onPress: () => setEditing({}) };
  return (
    <>
      <ListScreen
        title={t("equipment.title")}
        subtitle={t("equipment.hint")}
        add={isAdmin && list.items.length > 0 ? [add] : []}
        query={list}
        items={list.data}
        keyOf={({ id }) => id}
        empty={
          isAdmin
            ? { icon: "box", message: t("equipment.empty"), action: add }
            : { icon: "box", message: t("equipment.emptyForCoach") }
        }
        renderItem={(equipment) => {
          const { name, location, purchasedAt, sync } = equipment;
          return (
            <ListRow
              icon="box"
              tone="water"
              title={name}
              meta={
                purchasedAt
                  ? t("equipment.meta", { location, date: formatDay(purchasedAt) })
                  : location
              }
              onPress={isAdmin ? () => setEditing({ equipment }) : undefined}
            >
              {sync && <SyncPill sync={sync} />}
            </ListRow>
          );
        }}
      />
      {editing && <EquipmentSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Equipment, equipmentApi, equipmentDetails } from "@shared/contract/maintenance";
import { Button } from "@/components";
import { DateField, FormSheet, TextField, useZodForm } from "@/components/form";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { onceConfirmed, toastSaved } from "@/lib/feedback";

interface Props {
  equipment?: Equipment;
  onAdded?: (equipmentId: string) => void;
  onClose: () => void;
}

export function EquipmentSheet({ equipment, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation("upkeep");
  const form = useZodForm(equipmentDetails, equipment ?? { name: "", location: "" });
  const { control } = form;
  const create = useSave(equipmentApi.create);
  const update = useSave(equipmentApi.update);
  const remove = useSave(equipmentApi.remove);
  const deletion = { title: `${t("equipment.delete")}?`, message: t("equipment.deleteMessage") };
  const deleteButton = equipment && (
    <Button
      variant="text"
      tone="bad"
      label={t("equipment.delete")}
      onPress={() =>
        onceConfirmed(deletion, async () => {
          toastSaved(
            await remove({ id: equipment.id, label: t("equipment.delete") }),
            t("equipment.deleted"),
          );
          onClose();
        })
      }
    />
  );
  return (
    <FormSheet
      title={t(equipment ? "equipment.edit" : "equipment.add")}
      form={form}
      onClose={onClose}
      footer={deleteButton}
      onSubmit={async (body) => {
        const label = t("equipment.change", { name: body.name });
        const saved = await (equipment
          ? update({ id: equipment.id, body, label })
          : create({ body, label }));
        toastSaved(saved, t("equipment.saved"));
        if (!equipment) onAdded?.(saved.id);
        onClose();
      }}
    >
      <TextField control={control} name="name" label={t("equipment.name")} />
      <TextField control={control} name="location" label={t("equipment.location")} />
      <DateField
        control={control}
        name="purchasedAt"
        label={t("equipment.purchased")}
        max={useToday()}
        optional
      />
    </FormSheet>
  );
}

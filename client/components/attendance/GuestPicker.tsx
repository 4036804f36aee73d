import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "@/components/form";
import type { LiveRegister } from "@/hooks/register";
import { useAllSwimmers } from "@/hooks/swimmers";
import type { Marker } from "@/lib/attendance/marker";
import { toast, toastFailure } from "@/lib/feedback";

interface Props {
  register: LiveRegister;
  marker: Marker;
  onClose: () => void;
}

export default function GuestPicker({ register, marker, onClose }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const batchNames = new Map(useAllSwimmers().map(({ id, batchName }) => [id, batchName]));
  const listed = new Set(
    register.rows.flatMap(({ id, guest, mark }) => (guest && !mark ? [] : id)),
  );
  const options = register.swimmers
    .filter(({ id }) => !listed.has(id))
    .map(({ id, name, code }) => ({
      value: id,
      label: name,
      hint: [batchNames.get(id), code].filter(Boolean).join(" · "),
    }));

  // The new row is at the end, most likely out of view.
  function add(id: string): void {
    const name = options.find(({ value }) => value === id)?.label;
    marker.set(id, "present").then(() => toast(t("register.guestAdded", { name })), toastFailure);
  }

  return (
    <OptionSheet
      title={t("register.addGuest")}
      options={options}
      chosen={[]}
      emptyMessage={t("register.noGuests")}
      onChoose={(id) => add(String(id))}
      onClose={onClose}
    />
  );
}

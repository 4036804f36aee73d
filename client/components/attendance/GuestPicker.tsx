import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "@/components/form";
import type { LiveRegister } from "@/hooks/register";

interface Props {
  register: LiveRegister;
  onChoose: (swimmerId: string) => void;
  onClose: () => void;
}

export default function GuestPicker({ register, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const listed = new Set(register.rows.map(({ id }) => id));
  const options = register.swimmers
    .filter(({ id }) => !listed.has(id))
    .map(({ id, name, code }) => ({ value: id, label: name, hint: code }));
  return (
    <OptionSheet
      title={t("register.addGuest")}
      options={options}
      chosen={[]}
      emptyMessage={t("register.noGuests")}
      onChoose={(id) => onChoose(String(id))}
      onClose={onClose}
    />
  );
}

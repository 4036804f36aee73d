import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { onceConfirmed, toastSaved } from "@/lib/feedback";
import { IconButton } from "./Button";

interface Props {
  /** Such as "Delete goal". It also names the change while that waits to sync. */
  label: string;
  /** What goes with the record, or what stays. */
  message: string;
  remove: (label: string) => Promise<{ status: "saved" | "queued" }>;
}

/** Deletes the record that the screen shows, after asking, and leaves the screen. */
export function DeleteButton({ label, message, remove }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = (): Promise<void> =>
    onceConfirmed({ title: `${label}?`, message }, async () => {
      toastSaved(await remove(label), t("deleted"));
      navigation.goBack();
    });
  return <IconButton icon="trash-2" label={label} onPress={ask} />;
}

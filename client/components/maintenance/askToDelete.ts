import { t } from "i18next";
import { confirm, toast, toastFailure } from "@/lib/feedback";

/** Asks, then runs `remove`, and shows how it went. */
export async function askToDelete(
  what: "ticket" | "equipment",
  remove: (label: string) => Promise<void>,
): Promise<void> {
  const title = t(`upkeep:${what}.delete`);
  const question = { title, message: t(`upkeep:${what}.deleteMessage`), confirmLabel: t("delete") };
  if (!(await confirm({ ...question, destructive: true }))) return;
  await remove(title).then(() => toast(t(`upkeep:${what}.deleted`)), toastFailure);
}

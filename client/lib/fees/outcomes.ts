import { t } from "i18next";
import { confirm, toast, toastFailure } from "../feedback";

/** Says that a write went through, or that it waits for a connection. */
export const announce = (saved: { status: "saved" | "queued" }, done: string): void =>
  toast(saved.status === "saved" ? done : t("fees:queued"));

/** Asks first, then acts, and shows a refusal. */
export async function onceConfirmed(
  question: { title: string; message: string; confirmLabel?: string },
  act: () => Promise<unknown>,
): Promise<void> {
  if (await confirm({ confirmLabel: t("delete"), destructive: true, ...question })) {
    await act().catch(toastFailure);
  }
}

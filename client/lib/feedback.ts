import { t } from "i18next";
import { create } from "zustand";
import { failureMessage } from "./api/failure";
import { haptics } from "./haptics";

export interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => void;
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  toast: Toast | null;
  question: (Question & { answer: (yes: boolean) => void }) | null;
  /** The open sheets, lowest first. Feedback is drawn in the top one, or it would be covered. */
  layers: string[];
}

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null, layers: [] }));

export function toast(message: string, options?: Pick<Toast, "undo">): void {
  haptics.success();
  useFeedback.setState({ toast: { message, ...options } });
}

/** Says that a write went through, or that it waits for a connection. */
export const toastSaved = ({ status }: { status: "saved" | "queued" }, message: string): void =>
  toast(status === "saved" ? message : t("queued"));

/** Shows a message, or why a call failed. */
export function toastFailure(cause: unknown): void {
  haptics.failure();
  const message = typeof cause === "string" ? cause : failureMessage(cause);
  useFeedback.setState({ toast: { message, failed: true } });
}

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(yes);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

/** Asks first, then acts, and shows a refusal. */
export async function onceConfirmed(
  question: Pick<Question, "title" | "message"> & Partial<Question>,
  act: () => Promise<unknown>,
): Promise<void> {
  if (await confirm({ confirmLabel: t("delete"), destructive: true, ...question })) {
    await act().catch(toastFailure);
  }
}

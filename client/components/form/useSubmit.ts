import { t } from "i18next";
import { useRef, useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import type { Tone } from "@/constants";
import { failureMessage, fieldErrors } from "@/lib/api/failure";
import { confirm } from "@/lib/feedback";
import { haptics } from "@/lib/haptics";

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Whatever it throws is shown, and the form keeps its values. */
  onSubmit: (values: Output) => unknown;
  submitLabel?: string;
  submitTone?: Tone;
}

interface Submission {
  submit: () => void;
  busy: boolean;
  /** Why the last try failed. */
  problem: string | null;
}

export function useSubmit<Values extends FieldValues, Output>(
  props: FormProps<Values, Output>,
): Submission {
  const { form, onSubmit } = props;
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // A double tap lands before the button is drawn disabled.
  const running = useRef(false);

  const fail = (message: string): void => {
    haptics.failure();
    setProblem(message);
  };

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await form.handleSubmit(onSubmit, () => fail(t("form.checkFields")))();
    } catch (error) {
      for (const [name, message] of Object.entries(fieldErrors(error))) {
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      }
      fail(failureMessage(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { submit: () => void submit(), busy, problem };
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t("form.discardTitle"),
    message: t("form.discardMessage"),
    confirmLabel: t("form.discard"),
    cancelLabel: t("form.keepEditing"),
    destructive: true,
  });

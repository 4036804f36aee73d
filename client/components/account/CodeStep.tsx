import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { TYPE } from "@/constants";
import { requestCode, verifyCode } from "@/hooks/account";
import { toast, toastFailure } from "@/lib/feedback";
import { signInCode } from "@shared/contract/auth";
import { LIMITS } from "@shared/limits";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ParsedField, useSubmit, useZodForm } from "../form";
import { Question } from "./Question";

const CODE_LENGTH = 6;
const codeForm = z.object({ code: signInCode });

export const CODE_STYLE = { fontSize: TYPE.heading.fontSize, textAlign: "center" } as const;

interface Props {
  email: string;
  delivery: "email" | "terminal";
  onBack: () => void;
}

export function CodeStep({ email, delivery, onBack }: Props): ReactElement {
  const { t } = useTranslation("account");
  const form = useZodForm(codeForm, { code: "" });
  const { submit, busy, problem } = useSubmit({
    form,
    onSubmit: ({ code }) => verifyCode(email, code),
  });
  const [resending, setResending] = useState(false);

  async function resend(): Promise<void> {
    setResending(true);
    form.reset();
    await requestCode(email).then(() => toast(t("signIn.resent")), toastFailure);
    setResending(false);
  }

  return (
    <Question
      title={t("signIn.codeTitle")}
      subtitle={t(`signIn.codeBy.${delivery}`, { email, minutes: LIMITS.codeMinutes })}
      onBack={onBack}
      problem={problem}
      next={{ label: t("signIn.verify"), busy, onPress: submit }}
    >
      {delivery === "terminal" && <Banner icon="terminal" message={t("signIn.terminal")} />}
      <ParsedField
        control={form.control}
        name="code"
        label={t("signIn.code")}
        parse={String}
        format={String}
        mask={(typed) => typed.replace(/\D/g, "").slice(0, CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={CODE_STYLE}
        onSubmitEditing={submit}
      />
      <Button variant="text" label={t("signIn.resend")} busy={resending} onPress={resend} />
    </Question>
  );
}

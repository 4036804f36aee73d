import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { requestCode, verifyCode } from "@/hooks/account";
import { toast, toastFailure } from "@/lib/feedback";
import { signInCode } from "@shared/contract/auth";
import { LIMITS } from "@shared/limits";
import { Button } from "../Button";
import { useSubmit, useZodForm } from "../form";
import { CodeField, type Delivery } from "./CodeField";
import { Question } from "./Question";

const codeForm = z.object({ code: signInCode });

interface Props {
  email: string;
  delivery: Delivery;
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
      <CodeField control={form.control} delivery={delivery} onSubmitEditing={submit} />
      <Button variant="text" label={t("signIn.resend")} busy={resending} onPress={resend} />
    </Question>
  );
}

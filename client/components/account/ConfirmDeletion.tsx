import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { requestCode } from "@/hooks/account";
import { toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import { deletionForm } from "@shared/contract/deletion";
import { LIMITS } from "@shared/limits";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { useSubmit, useZodForm } from "../form";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { CodeField, type Delivery } from "./CodeField";

interface Props {
  title: string;
  onConfirm: (code: string) => Promise<void>;
}

function CodeSheet(props: Props & { delivery: Delivery; onClose: () => void }): ReactElement {
  const { title, delivery, onConfirm, onClose } = props;
  const { t } = useTranslation("account");
  const { email } = useMember();
  const form = useZodForm(deletionForm, { code: "" });
  const { submit, busy, problem } = useSubmit({ form, onSubmit: ({ code }) => onConfirm(code) });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button tone="bad" label={t("deletion.confirm")} busy={busy} onPress={submit} />}
    >
      <Text tone="neutral">
        {t(`signIn.codeBy.${delivery}`, { email, minutes: LIMITS.codeMinutes })}
      </Text>
      <CodeField control={form.control} delivery={delivery} />
      {!!problem && !form.formState.errors.code && <Banner tone="bad" message={problem} />}
    </Sheet>
  );
}

/** Emails the member a fresh code, then asks for it. */
export function ConfirmDeletion(props: Props): ReactElement {
  const { t } = useTranslation("account");
  const { email } = useMember();
  const [sending, setSending] = useState(false);
  const [delivery, setDelivery] = useState<Delivery | null>(null);

  async function send(): Promise<void> {
    setSending(true);
    await requestCode(email).then((sent) => setDelivery(sent.delivery), toastFailure);
    setSending(false);
  }

  return (
    <>
      <Button tone="bad" icon="mail" label={t("deletion.sendCode")} busy={sending} onPress={send} />
      {delivery && <CodeSheet {...props} delivery={delivery} onClose={() => setDelivery(null)} />}
    </>
  );
}

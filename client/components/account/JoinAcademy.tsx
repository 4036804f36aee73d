import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { redeemInvite } from "@/hooks/account";
import { redeemForm } from "@shared/contract/auth";
import { ParsedField, TextField, useSubmit, useZodForm } from "../form";
import { CODE_STYLE } from "./CodeField";
import { Question } from "./Question";

export function JoinAcademy({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation("account");
  const form = useZodForm(redeemForm, { code: "" });
  const { submit, busy, problem } = useSubmit({ form, onSubmit: redeemInvite });
  return (
    <Question
      title={t("join.title")}
      subtitle={t("join.hint")}
      onBack={onBack}
      problem={problem}
      next={{ label: t("join.submit"), busy, onPress: submit }}
    >
      <ParsedField
        control={form.control}
        name="code"
        label={t("join.code")}
        parse={String}
        format={String}
        mask={(typed) => typed.toUpperCase()}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        style={CODE_STYLE}
        onSubmitEditing={submit}
      />
      <TextField
        control={form.control}
        name="name"
        label={t("create.adminName.label")}
        hint={t("join.nameHint")}
        optional
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Question>
  );
}

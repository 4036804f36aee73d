import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TYPE } from "@/constants";
import { Banner } from "../Banner";
import { ParsedField } from "../form";

const CODE_LENGTH = 6;

export const CODE_STYLE = { fontSize: TYPE.heading.fontSize, textAlign: "center" } as const;

export type Delivery = "email" | "terminal";

interface Props {
  control: Control<{ code: string }>;
  delivery: Delivery;
  onSubmitEditing?: () => void;
}

/** The six digits sent by email. */
export function CodeField({ delivery, ...field }: Props): ReactElement {
  const { t } = useTranslation("account");
  return (
    <>
      {delivery === "terminal" && <Banner icon="terminal" message={t("signIn.terminal")} />}
      <ParsedField
        {...field}
        name="code"
        label={t("signIn.code")}
        parse={String}
        format={String}
        mask={(typed) => typed.replace(/\D/g, "").slice(0, CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={CODE_STYLE}
      />
    </>
  );
}

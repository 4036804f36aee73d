import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

interface Labelled {
  label: string;
  hint?: string;
  /** Says so beside the label. The schema decides what is required. */
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues, Output> extends Labelled {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="meta" tone="bad" role="alert">
      {message}
    </Text>
  );
}

/** A label above a control, and its hint or error beneath. */
export function Field(props: Labelled & { error?: string; children: ReactNode }): ReactElement {
  const { label, hint, optional, error, children } = props;
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row>
        <Text variant="label">{label}</Text>
        {optional && <Text variant="meta">{t("form.optional")}</Text>}
      </Row>
      {children}
      <FieldError message={error} />
      {!error && !!hint && <Text variant="meta">{hint}</Text>}
    </Stack>
  );
}

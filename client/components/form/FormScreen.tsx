import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Screen } from "../Screen";
import { Sheet } from "../Sheet";
import { useDiscardGuard } from "./useDiscardGuard";
import { confirmDiscard, useSubmit, type FormProps } from "./useSubmit";

function useSaveBar<Values extends FieldValues, Output>(
  props: FormProps<Values, Output> & { footer?: ReactNode },
): { footer: ReactElement; unsaved: boolean } {
  const { t } = useTranslation();
  const { submit, busy, problem } = useSubmit(props);
  const { dirtyFields } = useFormState({ control: props.form.control });
  return {
    unsaved: !busy && Object.keys(dirtyFields).length > 0,
    footer: (
      <>
        {!!problem && <Banner tone="bad" message={problem} />}
        <Button
          label={props.submitLabel ?? t("save")}
          tone={props.submitTone}
          busy={busy}
          onPress={submit}
        />
        {props.footer}
      </>
    ),
  };
}

export function FormScreen<Values extends FieldValues, Output>(
  props: FormProps<Values, Output> & ComponentProps<typeof Screen>,
): ReactElement {
  const { footer, unsaved } = useSaveBar(props);
  useDiscardGuard(unsaved);
  return <Screen {...props} footer={footer} />;
}

interface FormSheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A short form over the screen. It shows for as long as it is rendered. */
export function FormSheet<Values extends FieldValues, Output>(
  props: FormProps<Values, Output> & FormSheetProps,
): ReactElement {
  const { footer, unsaved } = useSaveBar(props);
  async function close(): Promise<void> {
    if (!unsaved || (await confirmDiscard())) props.onClose();
  }
  return (
    <Sheet visible title={props.title} footer={footer} onClose={() => void close()}>
      {props.children}
    </Sheet>
  );
}

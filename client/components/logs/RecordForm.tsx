import { useNavigation } from "@react-navigation/native";
import { useState, type ComponentProps, type ReactElement, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DeleteButton, EmptyState, Screen, WhenLoaded } from "@/components";
import { FormScreen } from "@/components/form";
import { useSwimmer } from "@/hooks/swimmers";
import type { ApiList } from "@/hooks/useApi";
import { toastSaved } from "@/lib/feedback";
import { useMember } from "@/lib/session";

type Kind = "activity" | "health" | "injury";

interface EditingProps<Item> {
  kind: Kind;
  list: ApiList<Item>;
  recordId: string | undefined;
  children: (record?: Item) => ReactElement;
}

/** Takes the record from its list, so that it opens offline and before it has synced. */
export function Editing<Item extends { id: string }>(props: EditingProps<Item>): ReactElement {
  const { kind, list, recordId, children } = props;
  const { t } = useTranslation("logs");
  const found = list.items.find(({ id }) => id === recordId);
  // Once open, it stays as it was opened, even when deleting takes it off the list.
  const [record, setRecord] = useState(found);
  if (found && !record) setRecord(found);
  if (!recordId || record) return children(record);
  return (
    <WhenLoaded title={t(`${kind}.edit`)} query={list}>
      {() => (
        <Screen title={t(`${kind}.edit`)}>
          <EmptyState icon="search" message={t("missing")} />
        </Screen>
      )}
    </WhenLoaded>
  );
}

interface Props<Values extends FieldValues, Output> {
  kind: Kind;
  swimmerId: string;
  form: UseFormReturn<Values, unknown, Output>;
  save: (body: Output) => Promise<{ status: "saved" | "queued" }>;
  /** Given for a record that exists. */
  remove?: ComponentProps<typeof DeleteButton>["remove"];
  children: ReactNode;
}

export function RecordForm<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { kind, swimmerId, form, save, remove, children } = props;
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  const name = useSwimmer(swimmerId).data?.name;
  return (
    <FormScreen
      title={t(remove ? `${kind}.edit` : `${kind}.new`)}
      subtitle={useMember().role === "swimmer" ? undefined : name}
      form={form}
      actions={
        remove && (
          <DeleteButton label={t(`${kind}.delete`)} message={t("deleteHint")} remove={remove} />
        )
      }
      onSubmit={async (body) => {
        toastSaved(await save(body), t("saved"));
        navigation.goBack();
      }}
    >
      {children}
    </FormScreen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, Screen } from "@/components";
import { FormScreen } from "@/components/form";
import { WhenLoaded } from "@/components/goals/WhenLoaded";
import { useSwimmer } from "@/hooks/swimmers";
import type { ApiList } from "@/hooks/useApi";
import { confirm, toast, toastFailure } from "@/lib/feedback";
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

interface DeleteProps {
  kind: Kind;
  remove: (label: string) => Promise<unknown>;
}

export function DeleteRecord({ kind, remove }: DeleteProps): ReactElement {
  const { t } = useTranslation(["logs", "common"]);
  const navigation = useNavigation();
  const label = t(`${kind}.delete`);
  async function removeIfSure(): Promise<void> {
    const question = { title: `${label}?`, message: t("deleteHint"), destructive: true };
    if (!(await confirm({ ...question, confirmLabel: t("common:delete") }))) return;
    await remove(label);
    toast(t("deleted"));
    navigation.goBack();
  }
  return (
    <IconButton
      icon="trash-2"
      label={label}
      onPress={() => void removeIfSure().catch(toastFailure)}
    />
  );
}

interface Props<Values extends FieldValues, Output> {
  kind: Kind;
  swimmerId: string;
  form: UseFormReturn<Values, unknown, Output>;
  save: (body: Output) => Promise<{ status: "saved" | "queued" }>;
  /** Given for a record that exists. */
  remove?: DeleteProps["remove"];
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
      actions={remove && <DeleteRecord kind={kind} remove={remove} />}
      onSubmit={async (body) => {
        toast(t((await save(body)).status));
        navigation.goBack();
      }}
    >
      {children}
    </FormScreen>
  );
}

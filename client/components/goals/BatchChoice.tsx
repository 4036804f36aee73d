import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, FilterChips } from "@/components";
import { useBatches, useBatchOptions } from "@/hooks/batches";
import { useMember } from "@/lib/session";

/** The batch that a screen opens on: one that this member coaches, if there is any. */
export function useUsualBatchId(): string | undefined {
  const { uid } = useMember();
  const { items } = useBatches();
  return (items.find(({ coachUid }) => coachUid === uid) ?? items[0])?.id;
}

interface Props {
  value: string | undefined;
  onChange: (batchId: string | undefined) => void;
}

/** One batch of all. The one chosen at first leads, so that it is in view. */
export function BatchChips(choice: Props): ReactElement | null {
  const { t } = useTranslation("goals");
  const [first, setFirst] = useState(choice.value);
  if (!first && choice.value) setFirst(choice.value);
  const batches = useBatchOptions().sort(
    (a, b) => Number(b.value === first) - Number(a.value === first),
  );
  if (batches.length === 0) return null;
  return <FilterChips label={t("field.batch")} options={batches} {...choice} />;
}

export function NoSwimmersYet({ batchId }: { batchId?: string }): ReactElement {
  const { t } = useTranslation(["goals", "swimmers"]);
  const navigation = useNavigation();
  const register = {
    label: t("swimmers:register"),
    onPress: () => navigation.navigate("SwimmerForm", { batchId }),
  };
  return <EmptyState icon="users" message={t("noSwimmers")} action={register} />;
}

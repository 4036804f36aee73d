import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips, type Option } from "@/components";
import { useAllSwimmers } from "@/hooks/swimmers";

/** The batches that have swimmers, read from the swimmer list that the phone keeps for offline use. */
export function useBatchOptions(): Option<string>[] {
  const names = new Map(useAllSwimmers().map(({ batchId, batchName }) => [batchId, batchName]));
  return [...names]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

interface Props {
  value: string | undefined;
  onChange: (batchId: string | undefined) => void;
  /** Offers every batch at once. */
  withAll?: boolean;
}

export function BatchChips({ withAll, ...choice }: Props): ReactElement | null {
  const { t } = useTranslation("goals");
  const batches = useBatchOptions();
  const all = withAll ? [{ value: undefined, label: t("allBatches") }] : [];
  if (batches.length === 0) return null;
  return (
    <FilterChips<string | undefined>
      label={t("field.batch")}
      options={[...all, ...batches]}
      {...choice}
    />
  );
}

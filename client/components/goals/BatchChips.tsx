import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips } from "@/components";
import { useBatchOptions } from "@/hooks/batches";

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

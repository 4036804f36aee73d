import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips } from "@/components";
import { useBatchNames } from "@/hooks/batches";

interface Props {
  value: string | undefined;
  onChange: (batchId: string | undefined) => void;
}

export function BatchFilter(choice: Props): ReactElement | null {
  const { t } = useTranslation("home");
  const batches = [...useBatchNames()].map(([value, label]) => ({ value, label }));
  if (batches.length === 0) return null;
  const options = [{ value: undefined, label: t("allBatches") }, ...batches];
  return <FilterChips label={t("batchFilter")} options={options} {...choice} />;
}

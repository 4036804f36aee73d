import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { batchesApi } from "@shared/contract/batches";
import { closuresApi } from "@shared/contract/closures";
import { enrolmentsApi } from "@shared/contract/enrolments";
import { Banner } from "@/components";
import { SYNC_LOOKS } from "@/components/sync/SyncPill";
import { useWrites } from "@/hooks/usePending";
import { isWriteTo } from "@/lib/outbox/overlay";

/** Only the server works out the sessions and rosters that follow from these. */
const RESHAPING = [
  batchesApi.create,
  batchesApi.update,
  closuresApi.create,
  closuresApi.remove,
  enrolmentsApi.change,
];

export function WaitingChanges(): ReactElement | null {
  const { t } = useTranslation("schedule");
  const labels = useWrites()
    .filter(({ state }) => state === "pending")
    .filter((write) => RESHAPING.some((endpoint) => isWriteTo(write, endpoint)))
    .map(({ label }) => label);
  if (labels.length === 0) return null;
  return (
    <Banner
      {...SYNC_LOOKS.pending}
      title={t("waiting")}
      message={[...new Set(labels)].join("\n")}
    />
  );
}

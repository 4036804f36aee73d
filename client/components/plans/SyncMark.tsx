import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "@/components";
import type { SyncState } from "@/lib/outbox/overlay";

export function SyncMark({ sync }: { sync?: SyncState }): ReactElement | null {
  const { t } = useTranslation("plans");
  if (sync === "failed")
    return <StatusPill icon="alert-circle" tone="bad" label={t("card.notSaved")} />;
  return sync ? <StatusPill icon="upload-cloud" label={t("card.pending")} /> : null;
}

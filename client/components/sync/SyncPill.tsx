import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SyncState } from "@/lib/outbox/overlay";
import { StatusPill } from "../StatusPill";

export const SYNC_LOOKS = {
  pending: { icon: "upload-cloud", tone: "water" },
  failed: { icon: "alert-circle", tone: "bad" },
} as const;

/** Marks a row whose last change has not reached the server. */
export function SyncPill({ sync }: { sync?: SyncState | null }): ReactElement | null {
  const { t } = useTranslation("account");
  return sync ? <StatusPill {...SYNC_LOOKS[sync]} label={t(`sync.${sync}`)} /> : null;
}

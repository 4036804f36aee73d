import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useSwimmer } from "@/hooks/swimmers";

/** What a coach should see before anything else about a swimmer. */
export default function NoticesPanel({ swimmerId }: { swimmerId: string }): ReactElement | null {
  const { t } = useTranslation("swimmers");
  const swimmer = useSwimmer(swimmerId).data;
  if (!swimmer) return null;
  return (
    <>
      {swimmer.sync && <SyncPill sync={swimmer.sync} />}
      {!swimmer.active && (
        <Banner
          tone="neutral"
          icon="archive"
          title={t("inactive")}
          message={t("profile.inactiveNotice")}
        />
      )}
      {!!swimmer.medicalNotes && (
        <Banner
          tone="accent"
          icon="heart"
          title={t("field.medicalNotes")}
          message={swimmer.medicalNotes}
        />
      )}
    </>
  );
}

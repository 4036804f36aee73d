import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Result } from "@shared/contract/results";
import { Row, StatusPill } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import type { Overlaid } from "@/lib/outbox/overlay";

export const hasPills = (result: Overlaid<Result>): boolean =>
  result.personalBest || result.disqualified || !result.confirmed || !!result.sync;

interface Props {
  result: Overlaid<Result>;
  /** Pills that come first. */
  children?: ReactNode;
}

export function ResultPills({ result, children }: Props): ReactElement {
  const { t } = useTranslation("goals");
  return (
    <Row wrap gap="xs">
      {children}
      {result.personalBest && <StatusPill icon="zap" tone="water" label={t("milestone.best")} />}
      {result.disqualified && <StatusPill icon="slash" tone="bad" label={t("disqualified")} />}
      {!result.confirmed && <StatusPill icon="help-circle" label={t("competition.unconfirmed")} />}
      <SyncPill sync={result.sync} />
    </Row>
  );
}

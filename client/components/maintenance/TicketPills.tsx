import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ticket } from "@shared/contract/maintenance";
import { Row, StatusPill } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import type { Overlaid } from "@/lib/outbox/overlay";

const STATUS = {
  open: { icon: "circle", tone: "accent" },
  in_progress: { icon: "tool", tone: "water" },
  done: { icon: "check-circle", tone: "good" },
} as const;
const PRIORITY = {
  low: { icon: "arrow-down", tone: "neutral" },
  med: { icon: "minus", tone: "late" },
  high: { icon: "arrow-up", tone: "bad" },
} as const;

export function TicketPills({ ticket }: { ticket: Overlaid<Ticket> }): ReactElement {
  const { t } = useTranslation("upkeep");
  const { status, priority, sync } = ticket;
  return (
    <Row wrap>
      <StatusPill {...STATUS[status]} label={t(`status.${status}`)} />
      <StatusPill
        {...PRIORITY[priority]}
        label={t("ticket.priorityPill", { priority: t(`priority.${priority}`) })}
      />
      <SyncPill sync={sync} />
    </Row>
  );
}

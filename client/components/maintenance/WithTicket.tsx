import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ticket } from "@shared/contract/maintenance";
import { EmptyState, QueryState, Screen } from "@/components";
import { useTickets } from "@/hooks/maintenance";
import type { Overlaid } from "@/lib/outbox/overlay";

interface Props {
  ticketId: string;
  children: (ticket: Overlaid<Ticket>) => ReactElement;
}

/** Stands in for a whole screen until its ticket is there. */
export function WithTicket({ ticketId, children }: Props): ReactElement {
  const { t } = useTranslation("upkeep");
  const tickets = useTickets();
  const ticket = tickets.items.find(({ id }) => id === ticketId);
  if (ticket) return children(ticket);
  return (
    <Screen title={t("ticket.title")}>
      <QueryState query={tickets}>
        {() => <EmptyState icon="tool" message={t("ticket.gone")} />}
      </QueryState>
    </Screen>
  );
}

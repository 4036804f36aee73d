import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ticket } from "@shared/contract/maintenance";
import { EmptyState, Screen, WhenLoaded } from "@/components";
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
  const gone = (
    <Screen title={t("ticket.title")}>
      <EmptyState icon="tool" message={t("ticket.gone")} />
    </Screen>
  );
  return (
    <WhenLoaded title={t("ticket.title")} query={tickets}>
      {() => (ticket ? children(ticket) : gone)}
    </WhenLoaded>
  );
}

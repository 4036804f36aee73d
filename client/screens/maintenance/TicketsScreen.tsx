import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ticketPriority } from "@shared/contract/maintenance";
import { formatRupees } from "@shared/rules/numbers";
import { Card, ListRow, ListScreen, RowGroup, Segmented, Text } from "@/components";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { TicketPills } from "@/components/maintenance/TicketPills";
import { useEquipment, useTickets } from "@/hooks/maintenance";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

const URGENCY = ticketPriority.options;

export default function TicketsScreen({ route, navigation }: ScreenProps<"Tickets">): ReactElement {
  const { t } = useTranslation("upkeep");
  const isAdmin = useMember().role === "admin";
  const [batchId, setBatchId] = useState(route.params?.batchId);
  const [showDone, setShowDone] = useState(false);
  const tickets = useTickets();
  const equipment = useEquipment();
  const names = new Map(
    equipment.items.map(({ id, name, location }) => [id, `${name} · ${location}`]),
  );
  const shown = tickets.items.filter(
    (ticket) =>
      (ticket.status === "done") === showDone &&
      (!batchId || (ticket.batchId ?? batchId) === batchId),
  );
  if (!showDone) shown.sort((a, b) => URGENCY.indexOf(b.priority) - URGENCY.indexOf(a.priority));
  const add = {
    label: t("ticket.new"),
    onPress: () => navigation.navigate("TicketForm", { batchId }),
  };
  const views = [
    { value: false, label: t("tickets.open") },
    { value: true, label: t("status.done") },
  ];
  return (
    <ListScreen
      title={t("title")}
      subtitle={t("hint")}
      add={isAdmin && shown.length > 0 ? [add] : []}
      layout="cards"
      query={tickets}
      items={shown}
      keyOf={({ id }) => id}
      empty={{
        icon: "tool",
        message: t(showDone ? "tickets.noneDone" : "tickets.noneOpen"),
        action: isAdmin ? add : undefined,
      }}
      header={
        <>
          <RowGroup>
            <ListRow
              icon="box"
              tone="water"
              title={t("equipment.title")}
              meta={equipment.data && t("equipment.count", { count: equipment.data.length })}
              onPress={() => navigation.navigate("Equipment")}
            />
          </RowGroup>
          <BatchFilter value={batchId} onChange={setBatchId} />
          <Segmented
            label={t("tickets.title")}
            options={views}
            value={showDone}
            onChange={setShowDone}
          />
        </>
      }
      renderItem={(ticket) => (
        <Card
          title={ticket.issue}
          meta={names.get(ticket.equipmentId)}
          trailing={
            ticket.costPaise !== null && (
              <Text variant="strong">{formatRupees(ticket.costPaise)}</Text>
            )
          }
          onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
        >
          <TicketPills ticket={ticket} />
        </Card>
      )}
    />
  );
}

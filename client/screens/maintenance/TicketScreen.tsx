import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Ticket, ticketsApi } from "@shared/contract/maintenance";
import { formatInstant } from "@shared/rules/calendar";
import { formatRupees } from "@shared/rules/numbers";
import { Button, Card, DeleteButton, DetailRow, IconButton, Screen } from "@/components";
import { TicketPhoto } from "@/components/maintenance/TicketPhoto";
import { TicketPills } from "@/components/maintenance/TicketPills";
import { WithTicket } from "@/components/maintenance/WithTicket";
import { useEquipment } from "@/hooks/maintenance";
import { useBatchNames } from "@/hooks/batches";
import { useEnqueue, useSave } from "@/hooks/useWrite";
import { toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

const NEXT_STATUSES = {
  open: ["done", "in_progress"],
  in_progress: ["done"],
  done: ["open"],
} as const;

function StatusButtons({ ticket }: { ticket: Ticket }): ReactElement[] {
  const { t } = useTranslation("upkeep");
  const update = useEnqueue(ticketsApi.update);
  const label = t("ticket.change", { issue: ticket.issue });
  return NEXT_STATUSES[ticket.status].map((status) => (
    <Button
      key={status}
      variant={status === "done" ? "primary" : "secondary"}
      label={t(`moveTo.${status}`)}
      onPress={() => void update({ id: ticket.id, body: { status }, label }).catch(toastFailure)}
    />
  ));
}

export default function TicketScreen({ route, navigation }: ScreenProps<"Ticket">): ReactElement {
  const { t } = useTranslation("upkeep");
  const { ticketId } = route.params;
  const isAdmin = useMember().role === "admin";
  const allEquipment = useEquipment().items;
  const batchNames = useBatchNames();
  const remove = useSave(ticketsApi.remove);
  const actions = (
    <>
      <IconButton
        icon="edit-2"
        label={t("ticket.edit")}
        onPress={() => navigation.navigate("TicketForm", { ticketId })}
      />
      <DeleteButton
        label={t("ticket.delete")}
        message={t("ticket.deleteMessage")}
        remove={(label) => remove({ id: ticketId, label })}
      />
    </>
  );
  return (
    <WithTicket ticketId={ticketId}>
      {(ticket) => {
        const { batchId, costPaise } = ticket;
        const equipment = allEquipment.find(({ id }) => id === ticket.equipmentId);
        return (
          <Screen
            title={equipment?.name ?? t("ticket.title")}
            subtitle={equipment?.location}
            actions={isAdmin && actions}
            footer={isAdmin && <StatusButtons ticket={ticket} />}
          >
            <Card title={ticket.issue}>
              <TicketPills ticket={ticket} />
              <DetailRow
                label={t("ticket.raised")}
                value={formatInstant(Date.parse(ticket.createdAt))}
              />
              <DetailRow
                label={t("ticket.batch")}
                value={batchId ? (batchNames.get(batchId) ?? "") : t("ticket.allBatches")}
              />
              <DetailRow
                label={t("ticket.cost")}
                value={costPaise === null ? t("ticket.noCost") : formatRupees(costPaise)}
              />
            </Card>
            {ticket.photoUrls.map((url, index) => (
              <TicketPhoto key={url} url={url} name={t("ticket.photo", { number: index + 1 })} />
            ))}
          </Screen>
        );
      }}
    </WithTicket>
  );
}

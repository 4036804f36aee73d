import { t } from "i18next";
import { ADMIN, type Area, STAFF } from "../manifest";

export type UpkeepParams = {
  Tickets: { batchId?: string } | undefined;
  Ticket: { ticketId: string };
  TicketForm: { ticketId?: string; batchId?: string } | undefined;
  Equipment: undefined;
};

export const upkeep: Area<UpkeepParams> = {
  screens: {
    Tickets: {
      path: "tickets",
      roles: STAFF,
      load: () => import("@/screens/maintenance/TicketsScreen"),
    },
    Ticket: {
      path: "tickets/:ticketId",
      roles: STAFF,
      load: () => import("@/screens/maintenance/TicketScreen"),
    },
    TicketForm: {
      path: "ticket-form",
      roles: ADMIN,
      load: () => import("@/screens/maintenance/TicketFormScreen"),
    },
    Equipment: {
      path: "equipment",
      roles: STAFF,
      load: () => import("@/screens/maintenance/EquipmentScreen"),
    },
  },
  moreRows: [
    {
      group: "academy",
      order: 50,
      roles: STAFF,
      icon: "tool",
      title: () => t("upkeep:title"),
      hint: () => t("upkeep:hint"),
      open: (navigation) => navigation.navigate("Tickets"),
    },
  ],
};

import { equipmentApi, ticketsApi } from "@shared/contract/maintenance";
import {
  addEquipment,
  deleteEquipment,
  listEquipment,
  updateEquipment,
} from "../services/maintenance/equipment";
import {
  deleteTicket,
  listTickets,
  presentTicket,
  raiseTicket,
  updateTicket,
} from "../services/maintenance/tickets";
import { ADMIN, route, STAFF, type Route } from "./route";

const equipment = { roles: ADMIN, record: "equipment" } as const;
const ticket = { roles: ADMIN, record: "tickets" } as const;

export const maintenanceRoutes: Route[] = [
  route(equipmentApi.list, { roles: STAFF }, ({ ctx, query }) => listEquipment(ctx, query)),
  route(equipmentApi.get, { ...equipment, roles: STAFF }, ({ record }) => record),
  route(equipmentApi.create, { roles: ADMIN }, ({ ctx, body }) => addEquipment(ctx, body)),
  route(equipmentApi.update, equipment, ({ ctx, record, body }) =>
    updateEquipment(ctx, record, body),
  ),
  route(equipmentApi.remove, equipment, ({ ctx, record }) => deleteEquipment(ctx, record.id)),

  route(ticketsApi.list, { roles: STAFF }, ({ ctx, query }) => listTickets(ctx, query)),
  route(ticketsApi.get, { ...ticket, roles: STAFF }, ({ record }) => presentTicket(record)),
  route(ticketsApi.create, { roles: ADMIN }, ({ ctx, body }) => raiseTicket(ctx, body)),
  route(ticketsApi.update, ticket, ({ ctx, record, body }) => updateTicket(ctx, record, body)),
  route(ticketsApi.remove, ticket, ({ ctx, record }) => deleteTicket(ctx, record.id)),
];

import { z } from "zod";
import { LIMITS } from "../limits";
import { dayOf } from "../rules/calendar";
import { endpoint } from "./endpoint";
import {
  clientId,
  day,
  done,
  id,
  instant,
  pageOf,
  pageQuery,
  photoUrl,
  requiredText,
} from "./fields";

export const equipment = z.object({
  id,
  academyId: id,
  name: z.string(),
  location: z.string(),
  purchasedAt: day.nullable(),
});
export type Equipment = z.infer<typeof equipment>;

const dayOfInstant = instant.transform((text) => dayOf(Date.parse(text))).pipe(day);

export const equipmentDetails = z.object({
  name: requiredText("Name the equipment."),
  location: requiredText("Say where it is kept."),
  purchasedAt: z.union([day, dayOfInstant], "Choose a date.").nullish(),
});

export const ticketPriority = z.enum(["low", "med", "high"], "Choose a priority.");
export const ticketStatus = z.enum(["open", "in_progress", "done"], "Choose a status.");

export const ticket = z.object({
  id,
  equipmentId: id,
  /** A ticket that names no batch counts for every batch. */
  batchId: id.nullable(),
  issue: z.string(),
  priority: ticketPriority,
  status: ticketStatus,
  costPaise: z.int().nullable(),
  photoUrls: z.array(z.string()),
  createdAt: instant,
});
export type Ticket = z.infer<typeof ticket>;

const BAD_COST = "Enter a cost from ₹0 to ₹1,00,00,000.";

export const ticketDetails = z.object({
  equipmentId: id,
  issue: requiredText("Say what is wrong.", LIMITS.noteLength),
  priority: ticketPriority,
  status: ticketStatus.optional(),
  batchId: id.nullish(),
  costPaise: z.int(BAD_COST).min(0, BAD_COST).max(LIMITS.ticketCostPaise, BAD_COST).nullish(),
  photoUrls: z
    .array(photoUrl)
    .max(LIMITS.photosPerTicket, `Add ${LIMITS.photosPerTicket} photos at most.`)
    .optional(),
});

export const equipmentApi = {
  list: endpoint({
    method: "GET",
    path: "/equipment",
    summary: "The academy's equipment by name",
    query: pageQuery,
    response: pageOf(equipment),
  }),
  get: endpoint({
    method: "GET",
    path: "/equipment/:id",
    summary: "One piece of equipment",
    response: equipment,
  }),
  create: endpoint({
    method: "POST",
    path: "/equipment",
    summary: "Add equipment",
    body: equipmentDetails.extend({ id: clientId }),
    response: equipment,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/equipment/:id",
    summary: "Edit equipment",
    body: equipmentDetails.partial(),
    response: equipment,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/equipment/:id",
    summary: "Delete equipment that has no tickets",
    response: done,
  }),
};

export const ticketsApi = {
  list: endpoint({
    method: "GET",
    path: "/tickets",
    summary: "Maintenance tickets, newest first",
    query: pageQuery.extend({
      status: ticketStatus.optional(),
      equipmentId: id.optional(),
      batchId: id.optional(),
    }),
    response: pageOf(ticket),
  }),
  get: endpoint({ method: "GET", path: "/tickets/:id", summary: "One ticket", response: ticket }),
  create: endpoint({
    method: "POST",
    path: "/tickets",
    summary: "Raise a ticket, open unless it says otherwise",
    body: ticketDetails.extend({ id: clientId }),
    response: ticket,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/tickets/:id",
    summary: "Edit a ticket or change its status",
    body: ticketDetails.partial(),
    response: ticket,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/tickets/:id",
    summary: "Delete a ticket and its photos",
    response: done,
  }),
};

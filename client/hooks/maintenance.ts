import {
  type Equipment,
  equipmentApi,
  type Ticket,
  ticketsApi,
} from "@shared/contract/maintenance";
import { toIso } from "@shared/rules/calendar";
import { serverNow } from "@/lib/clock";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { type ApiList, useApiList } from "./useApi";
import { useOverlay } from "./usePending";

export function useEquipment(): ApiList<Overlaid<Equipment>> {
  const { academyId } = useMember();
  return useOverlay(useApiList(equipmentApi.list, {}, { all: true }), {
    create: equipmentApi.create,
    draft: (body) => ({ ...body, academyId, purchasedAt: body.purchasedAt ?? null }),
    update: equipmentApi.update,
    remove: equipmentApi.remove,
  });
}

/** Every ticket in one read, so that each filter and each ticket opens offline. */
export function useTickets(): ApiList<Overlaid<Ticket>> {
  return useOverlay(useApiList(ticketsApi.list, {}, { all: true }), {
    create: ticketsApi.create,
    draft: ({ status = "open", batchId = null, costPaise = null, photoUrls = [], ...body }) => ({
      ...body,
      status,
      batchId,
      costPaise,
      photoUrls,
      createdAt: toIso(serverNow()),
    }),
    update: ticketsApi.update,
    remove: ticketsApi.remove,
  });
}

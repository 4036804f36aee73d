import {
  type FeeAssignment,
  feeAssignmentsApi,
  type FeePlan,
  feePlansApi,
  type Invoice,
  invoicesApi,
  type StrayPayment,
  strayPaymentsApi,
} from "@shared/contract/fees";
import type { RequestOf } from "@shared/contract/endpoint";
import { useToday } from "@/lib/clock";
import { invoicesAsTheyStand } from "@/lib/fees/pending";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { type ApiList, type ApiQuery, type ReadSettings, useApiList, useApiQuery } from "./useApi";
import { useOverlay, useWrites } from "./usePending";

type InvoiceFilter = RequestOf<typeof invoicesApi.list>["query"];

export function useInvoices(
  query: InvoiceFilter,
  settings?: ReadSettings & { all?: boolean },
): ApiList<Overlaid<Invoice>> {
  const list = useApiList(invoicesApi.list, { query }, settings);
  const items = invoicesAsTheyStand(list.items, useWrites(list.readAt), useToday());
  return { ...list, items, data: list.data && items };
}

/** Kept whole on the device, so that a payment can be recorded with no signal. */
export const useUnpaidInvoices = (settings?: ReadSettings): ApiList<Overlaid<Invoice>> =>
  useInvoices({ status: "unpaid", limit: 500 }, { all: true, ...settings });

/** One invoice. Until that is fetched, and so offline too, its row in a stored list stands in. */
export function useInvoice(id: string, swimmerId?: string): ApiQuery<Overlaid<Invoice>> {
  const query = useApiQuery(invoicesApi.get, { id }, { poll: true });
  const writes = useWrites(query.readAt);
  const today = useToday();
  const stored = [
    useUnpaidInvoices({ enabled: false }),
    useInvoices({ swimmerId }, { enabled: false }),
    useInvoices({}, { enabled: false }),
  ]
    .sort((a, b) => b.readAt - a.readAt)
    .flatMap(({ items }) => items);
  const data = query.data
    ? invoicesAsTheyStand([query.data], writes, today)[0]
    : stored.find((invoice) => invoice.id === id);
  return { ...query, data };
}

/** Only admins get any. */
export function useStrayPayments(invoiceId?: string): Overlaid<StrayPayment>[] {
  const enabled = useMember().role === "admin";
  const list = useApiList(strayPaymentsApi.list, { query: { invoiceId } }, { all: true, enabled });
  return useOverlay(list, { update: strayPaymentsApi.resolve }).items;
}

export function useFeePlans(): ApiList<Overlaid<FeePlan>> {
  const { academyId } = useMember();
  return useOverlay(useApiList(feePlansApi.list, {}, { all: true }), {
    create: feePlansApi.create,
    draft: (body) => ({ ...body, academyId, swimmers: 0 }),
    update: feePlansApi.update,
    remove: feePlansApi.remove,
  });
}

export const useFeeAssignments = (query: {
  swimmerId?: string;
  feePlanId?: string;
}): ApiList<Overlaid<FeeAssignment>> =>
  useOverlay(useApiList(feeAssignmentsApi.list, { query }), { remove: feeAssignmentsApi.end });

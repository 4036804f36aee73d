import { type Invoice, invoicesApi } from "@shared/contract/fees";
import type { Day } from "@shared/rules/calendar";
import { isUnpaid, unpaidStatus } from "@shared/rules/fees";
import { type Overlaid, overlay } from "../outbox/overlay";
import type { Write } from "../outbox/write";

/** Stored invoices as of `today`, with this device's waiting payments and voids laid over them. */
export function invoicesAsTheyStand(
  invoices: readonly Invoice[],
  writes: readonly Write[],
  today: Day,
): Overlaid<Invoice>[] {
  // A list read last night may have gone overdue since.
  const aged = invoices.map((invoice) =>
    invoice.status === "due"
      ? { ...invoice, status: unpaidStatus(invoice.dueDate, today) }
      : invoice,
  );
  const paid = overlay(aged, writes, {
    update: invoicesApi.pay,
    edit: (invoice, { method, reference = null, paidAt = null }) =>
      isUnpaid(invoice.status)
        ? { ...invoice, status: "paid" as const, method, reference, paidAt }
        : invoice,
  });
  const voided = overlay(paid, writes, {
    update: invoicesApi.void,
    edit: (invoice, { reason }) => ({ ...invoice, status: "void" as const, voidReason: reason }),
  });
  return overlay(voided, writes, { update: invoicesApi.reissue });
}

import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { clientId, day, done, id, instant, pageOf, pageQuery, requiredText } from "./fields";

export const feePeriod = z.enum(["monthly", "quarterly", "yearly"], "Choose how often to bill.");
export type FeePeriod = z.infer<typeof feePeriod>;

export const feePlan = z.object({
  id,
  academyId: id,
  name: z.string(),
  amountPaise: z.int(),
  period: feePeriod,
  /** How many active swimmers it bills. */
  swimmers: z.int(),
});
export type FeePlan = z.infer<typeof feePlan>;

export const feePlanDetails = z.object({
  name: requiredText("Give the plan a name."),
  amountPaise: z
    .int("Enter an amount, with two decimals at most.")
    .min(100, "Enter at least ₹1.")
    .max(LIMITS.feePaise, "Enter ₹10,00,000 at most."),
  period: feePeriod,
});
const newFeePlan = feePlanDetails.extend({ id: clientId });

export const feePlansApi = {
  list: endpoint({
    method: "GET",
    path: "/fee-plans",
    summary: "Fee plans by name",
    query: pageQuery,
    response: pageOf(feePlan),
  }),
  create: endpoint({
    method: "POST",
    path: "/fee-plans",
    summary: "Add a fee plan",
    body: newFeePlan,
    response: feePlan,
  }),
  get: endpoint({
    method: "GET",
    path: "/fee-plans/:id",
    summary: "One fee plan",
    response: feePlan,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/fee-plans/:id",
    summary: "Edit a fee plan; a new price applies to later invoices only",
    body: feePlanDetails.partial(),
    response: feePlan,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/fee-plans/:id",
    summary: "Stop billing a plan and take it off the list, keeping its invoices",
    response: done,
  }),
};

export const feeAssignment = z.object({
  id,
  swimmerId: id,
  swimmerName: z.string(),
  feePlanId: id,
  planName: z.string(),
  amountPaise: z.int(),
  period: feePeriod,
  startsOn: day,
  /** The start of the next period; null once billing has stopped. */
  nextInvoiceOn: day.nullable(),
});
export type FeeAssignment = z.infer<typeof feeAssignment>;

const assignmentTerms = z.object({ feePlanId: id, startsOn: day });
export const groupAssignment = assignmentTerms
  .extend({ swimmerIds: z.array(id).max(LIMITS.idsPerRequest).default([]), batchId: id.optional() })
  .refine(({ swimmerIds, batchId }) => swimmerIds.length > 0 || !!batchId, {
    path: ["swimmerIds"],
    message: "Choose swimmers or a batch.",
  });

export const feeAssignmentsApi = {
  list: endpoint({
    method: "GET",
    path: "/fee-assignments",
    summary: "The plans that active swimmers are on, by swimmer's name",
    query: pageQuery.extend({ swimmerId: id.optional(), feePlanId: id.optional() }),
    response: pageOf(feeAssignment),
  }),
  create: endpoint({
    method: "POST",
    path: "/fee-assignments",
    summary: "Put a swimmer on a plan, and invoice the periods that have begun",
    body: assignmentTerms.extend({ id: clientId, swimmerId: id }),
    response: feeAssignment,
  }),
  createMany: endpoint({
    method: "POST",
    path: "/fee-assignments/batch",
    summary: "Put swimmers or a batch on a plan, skipping those it already bills",
    body: groupAssignment,
    response: z.object({ assigned: z.int(), skipped: z.int() }),
  }),
  get: endpoint({
    method: "GET",
    path: "/fee-assignments/:id",
    summary: "One assignment",
    response: feeAssignment,
  }),
  end: endpoint({
    method: "DELETE",
    path: "/fee-assignments/:id",
    summary: "Take a swimmer off a plan, keeping their invoices",
    response: done,
  }),
};

export const invoiceStatus = z.enum(["due", "overdue", "paid", "void"]);
export type InvoiceStatus = z.infer<typeof invoiceStatus>;

export const manualMethod = z.enum(["cash", "upi", "bank"], "Choose how it was paid.");
const paymentMethod = z.enum([...manualMethod.options, "gateway"]);
export type PaymentMethod = z.infer<typeof paymentMethod>;

export const invoice = z.object({
  id,
  swimmerId: id,
  swimmerName: z.string(),
  swimmerCode: z.string(),
  /** The swimmer's main batch. */
  batchId: id,
  feePlanId: id,
  planName: z.string(),
  periodStart: day,
  periodEnd: day,
  dueDate: day,
  amountPaise: z.int(),
  status: invoiceStatus,
  paidAt: instant.nullable(),
  method: paymentMethod.nullable(),
  reference: z.string().nullable(),
  gatewayRef: z.string().nullable(),
  receiptNo: z.string().nullable(),
  voidedAt: instant.nullable(),
  voidReason: z.string().nullable(),
  /** The invoice that was issued in this void one's place. */
  reissuedAs: id.nullable(),
});
export type Invoice = z.infer<typeof invoice>;

export const newPayment = z.object({
  id: clientId,
  method: manualMethod,
  reference: z.string().trim().max(LIMITS.nameLength, "Keep the reference shorter.").nullish(),
  paidAt: instant.optional(),
});
export type NewPayment = z.output<typeof newPayment>;

export const voiding = z.object({
  reason: requiredText("Say why it is void.", 300),
  reissue: z.boolean().default(false),
});

export const invoicesApi = {
  list: endpoint({
    method: "GET",
    path: "/invoices",
    summary: "Invoices, the latest due first; `unpaid` is due and overdue together",
    query: pageQuery.extend({
      status: z.enum([...invoiceStatus.options, "unpaid"]).optional(),
      swimmerId: id.optional(),
      batchId: id.optional(),
      search: z.string().max(LIMITS.nameLength).optional(),
    }),
    response: pageOf(invoice),
  }),
  csv: endpoint({
    method: "GET",
    path: "/invoices.csv",
    summary: "Every invoice, for a spreadsheet",
    response: "text/csv",
  }),
  get: endpoint({
    method: "GET",
    path: "/invoices/:id",
    summary: "One invoice",
    response: invoice,
  }),
  pay: endpoint({
    method: "POST",
    path: "/invoices/:id/payments",
    summary: "Record a payment; for a paid or void invoice it is kept for review, with a 409",
    body: newPayment,
    response: invoice,
  }),
  void: endpoint({
    method: "POST",
    path: "/invoices/:id/void",
    summary: "Void an invoice for good; `reissue` bills the same period again",
    body: voiding,
    response: invoice,
  }),
  reissue: endpoint({
    method: "POST",
    path: "/invoices/:id/reissue",
    summary: "Bill a void invoice's period again, once; answers with the new invoice",
    response: invoice,
  }),
};

export const strayReason = z.enum(["alreadyPaid", "void", "wrongAmount"]);
export type StrayReason = z.infer<typeof strayReason>;

/** Money that arrived and could not pay its invoice. */
export const strayPayment = z.object({
  id,
  invoiceId: id,
  swimmerName: z.string(),
  amountPaise: z.int(),
  method: paymentMethod,
  reference: z.string().nullable(),
  paidAt: instant,
  reason: strayReason,
  /** What the admin did about it. */
  resolution: z.string().nullable(),
});
export type StrayPayment = z.infer<typeof strayPayment>;

export const resolving = z.object({ resolution: requiredText("Say what was done.", 300) });

export const strayPaymentsApi = {
  list: endpoint({
    method: "GET",
    path: "/stray-payments",
    summary: "Possible double payments: the unresolved ones, or all those of one invoice",
    query: pageQuery.extend({ invoiceId: id.optional() }),
    response: pageOf(strayPayment),
  }),
  resolve: endpoint({
    method: "PATCH",
    path: "/stray-payments/:id",
    summary: "Note what was done about a possible double payment",
    body: resolving,
    response: strayPayment,
  }),
};

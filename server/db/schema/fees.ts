import type { FeePeriod, PaymentMethod, StrayReason } from "@shared/contract/fees";
import { academyTable, type Owned, type Schema } from "../columns";

export interface FeesTables {
  feePlans: Owned & {
    id: string;
    name: string;
    amountPaise: number;
    period: FeePeriod;
    deleted: boolean;
  };
  feeAssignments: Owned & {
    id: string;
    swimmerId: string;
    feePlanId: string;
    startsOn: string;
    /** Those invoiced, and those passed over while the swimmer was away. */
    periodsDone: number;
    /** Null once billing has stopped. */
    nextInvoiceOn: string | null;
  };
  invoices: Owned & {
    id: string;
    swimmerId: string;
    feePlanId: string;
    planName: string;
    periodStart: string;
    periodEnd: string;
    dueDate: string;
    amountPaise: number;
    state: "unpaid" | "paid" | "void";
    remindersSent: number;
    paymentId: string | null;
    receiptNumber: number | null;
    voidedAt: number | null;
    voidReason: string | null;
    reissuedAs: string | null;
  };
  /** All money received. One with a `strayReason` paid no invoice and waits for the admin. */
  payments: Owned & {
    id: string;
    invoiceId: string;
    amountPaise: number;
    method: PaymentMethod;
    reference: string | null;
    gatewayRef: string | null;
    paidAt: number;
    strayReason: StrayReason | null;
    resolution: string | null;
  };
  /** `id` is the gateway's. A link is `open` until the gateway says that it cannot be paid. */
  paymentLinks: Owned & {
    id: string;
    invoiceId: string;
    url: string;
    expiresAt: number;
    open: boolean;
    /** It is no longer handed out, and is to be cancelled. */
    withdrawn: boolean;
    checkedAt: number;
  };
  /** When turned off, the keys stay only until the last link is closed. */
  gatewayAccounts: Owned & { sealedKeys: string; enabled: boolean };
}

export async function createFeesTables(schema: Schema): Promise<void> {
  const billed = { swimmerId: "swimmers", feePlanId: "feePlans" };
  await academyTable(schema, "feePlans", {
    columns: { id: "text", name: "text", amountPaise: "int", period: "text", deleted: "bool" },
  });
  await academyTable(schema, "feeAssignments", {
    columns: {
      id: "text",
      swimmerId: "text",
      feePlanId: "text",
      startsOn: "text",
      periodsDone: "int",
      nextInvoiceOn: "text?",
    },
    references: billed,
    indexes: [["nextInvoiceOn"], ["swimmerId"], ["feePlanId"]],
  });
  await academyTable(schema, "invoices", {
    columns: {
      id: "text",
      swimmerId: "text",
      feePlanId: "text",
      planName: "text",
      periodStart: "text",
      periodEnd: "text",
      dueDate: "text",
      amountPaise: "int",
      state: "text",
      remindersSent: "int",
      paymentId: "text?",
      receiptNumber: "int?",
      voidedAt: "int?",
      voidReason: "text?",
      reissuedAs: "text?",
    },
    references: billed,
    indexes: [
      ["dueDate", "id", "swimmerId"],
      ["state", "dueDate", "id"],
      ["swimmerId", "dueDate", "id"],
      ["feePlanId", "periodEnd"],
    ],
    unique: [["receiptNumber"]],
  });
  await academyTable(schema, "payments", {
    columns: {
      id: "text",
      invoiceId: "text",
      amountPaise: "int",
      method: "text",
      reference: "text?",
      gatewayRef: "text?",
      paidAt: "int",
      strayReason: "text?",
      resolution: "text?",
    },
    references: { invoiceId: "invoices" },
    indexes: [["invoiceId"], ["strayReason"]],
    unique: [["gatewayRef"]],
  });
  await academyTable(schema, "paymentLinks", {
    columns: {
      id: "text",
      invoiceId: "text",
      url: "text",
      expiresAt: "int",
      open: "bool",
      withdrawn: "bool",
      checkedAt: "int",
    },
    references: { invoiceId: "invoices" },
    indexes: [["invoiceId"], ["open", "checkedAt"]],
  });
  await academyTable(schema, "gatewayAccounts", {
    columns: { sealedKeys: "text", enabled: "bool" },
    key: [],
  });
}

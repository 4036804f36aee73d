import type { BodyOf } from "@shared/contract/endpoint";
import type { Invoice, invoicesApi, NewPayment } from "@shared/contract/fees";
import { conflict } from "../../errors";
import { type Context, inTransaction } from "../context";
import { voidInvoice } from "./invoices";
import { checkInvoiceLinks } from "./links";
import { receiveByHand } from "./payments";

export async function recordPayment(
  ctx: Context,
  id: string,
  payment: NewPayment,
): Promise<Invoice> {
  const stray = await inTransaction(ctx, (tx) => receiveByHand(tx, id, payment));
  // Refused only after the commit, so that the money stays on record.
  if (stray) {
    const state = stray === "void" ? "void" : "already paid";
    throw conflict(
      `This invoice is ${state}. The payment is kept as a possible double payment.`,
      "double_payment",
    );
  }
  return checkInvoiceLinks(ctx, id);
}

export async function voidAndCancelLink(
  ctx: Context,
  id: string,
  body: BodyOf<typeof invoicesApi.void>,
): Promise<Invoice> {
  await inTransaction(ctx, (tx) => voidInvoice(tx, id, body));
  return checkInvoiceLinks(ctx, id);
}

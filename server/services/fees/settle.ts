import { createHash } from "node:crypto";
import type { BodyOf } from "@shared/contract/endpoint";
import type { Invoice, invoicesApi, NewPayment } from "@shared/contract/fees";
import { conflict } from "../../errors";
import { type Context, inTransaction, type MemberContext } from "../context";
import { voidInvoice } from "./invoices";
import { checkInvoiceLinks } from "./links";
import { receiveByHand } from "./payments";

/** A refused payment is saved yet leaves no receipt, so only its id tells a repeat from new money. */
const idFromKey = ({ member }: MemberContext, key: string): string =>
  createHash("sha256")
    .update(`${member.uid} ${key}`)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

export async function recordPayment(
  ctx: MemberContext,
  id: string,
  form: NewPayment,
  idempotencyKey?: string,
): Promise<Invoice> {
  const payment = idempotencyKey ? { id: idFromKey(ctx, idempotencyKey), ...form } : form;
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

import { randomUUID } from "node:crypto";
import type { InferResult } from "kysely";
import type { Invoice } from "@shared/contract/fees";
import type { PaymentLink } from "@shared/contract/gateway";
import { LIMITS } from "@shared/limits";
import { DAY_MS, toIso } from "@shared/rules/calendar";
import { formatPeriod, isUnpaid } from "@shared/rules/fees";
import { conflict, HttpError, tooMany } from "../../errors";
import { GatewayError, type PaymentGateway } from "../../gateway/paymentGateway";
import { type Context, inTransaction } from "../context";
import { eraseUnneededKeys, loadAccount } from "./gatewayAccount";
import { loadInvoice } from "./invoices";
import { receiveFromGateway } from "./payments";

const openLinks = ({ db }: Context) =>
  db
    .selectFrom("paymentLinks")
    .innerJoin("invoices", "invoices.id", "paymentLinks.invoiceId")
    .select(["paymentLinks.id", "url", "expiresAt", "withdrawn", "state"])
    .where("open", "=", true);
type OpenLink = InferResult<ReturnType<typeof openLinks>>[number];

function nullIfRefused(error: unknown): null {
  if (error instanceof GatewayError && error.kind === "refused") return null;
  throw error;
}

async function checkLink(ctx: Context, gateway: PaymentGateway, link: OpenLink): Promise<void> {
  const unwanted = link.withdrawn || link.state !== "unpaid";
  // Cancelling is refused once a link is paid, and then its money has to be fetched.
  const cancelled = unwanted ? await gateway.cancelLink(link.id).catch(nullIfRefused) : null;
  const latest = cancelled ?? (await gateway.fetchLink(link.id).catch(nullIfRefused));
  await inTransaction(ctx, async (tx) => {
    for (const capture of latest?.captures ?? []) await receiveFromGateway(tx, capture);
    // One that these keys cannot see is given up when it expires.
    const open = latest?.open ?? link.expiresAt > ctx.now;
    await tx.db
      .updateTable("paymentLinks")
      .set({ open, checkedAt: ctx.now })
      .where("id", "=", link.id)
      .where("open", "=", true)
      .execute();
  });
}

/** Stops when the gateway fails: the links stay open, and the recurring job tries again. */
async function checkLinks(ctx: Context, links: OpenLink[]): Promise<void> {
  const account = links.length > 0 && (await loadAccount(ctx));
  if (!account) return;
  for (const link of links) {
    try {
      await checkLink(ctx, account.gateway, link);
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      ctx.platform.log.warn(
        { academyId: ctx.academyId, kind: error.kind },
        "payment gateway failed",
      );
      // It goes to the back of the queue, in case the fault is this link's alone.
      await inTransaction(ctx, ({ db }) =>
        db
          .updateTable("paymentLinks")
          .set({ checkedAt: ctx.now })
          .where("id", "=", link.id)
          .execute(),
      );
      return;
    }
  }
}

/** Takes in what was paid through the invoice's links, and cancels those no longer wanted. */
export async function checkInvoiceLinks(ctx: Context, invoiceId: string): Promise<Invoice> {
  await checkLinks(ctx, await openLinks(ctx).where("invoiceId", "=", invoiceId).execute());
  return loadInvoice(ctx, invoiceId);
}

export async function pollLinks(ctx: Context): Promise<void> {
  await checkLinks(
    ctx,
    await openLinks(ctx).orderBy("checkedAt").limit(LIMITS.paymentLinksPolled).execute(),
  );
  await inTransaction(ctx, eraseUnneededKeys);
}

function explainFailure(error: unknown): never {
  if (!(error instanceof GatewayError)) throw error;
  if (error.kind === "busy") throw tooMany("The payment gateway is busy. Try again in a minute.");
  throw error.kind === "unreachable"
    ? new HttpError(502, "gateway_unreachable", "The payment gateway did not answer. Try again.")
    : conflict(
        "The payment gateway refused. The academy's admin should check its keys.",
        "gateway_refused",
      );
}

/** The link to hand out, which has at least a day to run. */
const liveLink = (ctx: Context, invoiceId: string): Promise<OpenLink | undefined> =>
  openLinks(ctx)
    .where("invoiceId", "=", invoiceId)
    .where("withdrawn", "=", false)
    .where("expiresAt", ">", ctx.now + DAY_MS)
    .executeTakeFirst();

async function addLink(ctx: Context, gateway: PaymentGateway, invoice: Invoice): Promise<void> {
  const { id: invoiceId, amountPaise, planName, swimmerCode } = invoice;
  const expiresAt = ctx.now + LIMITS.paymentLinkDays * DAY_MS;
  const description = `${planName}, ${formatPeriod(invoice)}, swimmer ${swimmerCode}`;
  const { id, url } = await gateway
    .createLink({ referenceId: randomUUID(), amountPaise, description, expiresAt })
    .catch(explainFailure);
  await inTransaction(ctx, async (tx) => {
    // Another request may have made one meanwhile, and handed it out.
    const kept = (await liveLink(tx, invoiceId))?.id ?? id;
    const link = { id, invoiceId, url, expiresAt, checkedAt: ctx.now };
    await tx.db
      .insertInto("paymentLinks")
      .values({ ...link, open: true, withdrawn: false })
      .execute();
    await tx.db
      .updateTable("paymentLinks")
      .set({ withdrawn: true })
      .where("invoiceId", "=", invoiceId)
      .where("id", "!=", kept)
      .execute();
  });
  await checkLinks(
    ctx,
    await openLinks(ctx)
      .where("invoiceId", "=", invoiceId)
      .where((eb) => eb("withdrawn", "=", true).or("state", "!=", "unpaid"))
      .execute(),
  );
}

export async function paymentLinkFor(ctx: Context, invoiceId: string): Promise<PaymentLink> {
  const account = await loadAccount(ctx);
  if (!account?.enabled) {
    throw conflict(
      "Online payments are off. An admin can add the academy's Razorpay keys under More, Online payments.",
      "gateway_off",
    );
  }
  const invoice = await checkInvoiceLinks(ctx, invoiceId);
  if (isUnpaid(invoice.status) && !(await liveLink(ctx, invoiceId)))
    await addLink(ctx, account.gateway, invoice);
  const link = await liveLink(ctx, invoiceId);
  if (link?.state !== "unpaid") throw conflict("This invoice is already paid or void.");
  return { url: link.url, expiresAt: toIso(link.expiresAt) };
}

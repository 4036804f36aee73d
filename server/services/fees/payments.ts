import { randomUUID } from "node:crypto";
import type { InferResult } from "kysely";
import type { QueryOf } from "@shared/contract/endpoint";
import type {
  NewPayment,
  StrayPayment,
  strayPaymentsApi,
  StrayReason,
} from "@shared/contract/fees";
import type { Page } from "@shared/contract/fields";
import { LIMITS } from "@shared/limits";
import { addMonths, instantOf, toIso } from "@shared/rules/calendar";
import { formatRupees } from "@shared/rules/numbers";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import { conflict, invalid } from "../../errors";
import type { Capture } from "../../gateway/paymentGateway";
import type { Context } from "../context";
import { notifierFor } from "../notifier";
import { invoiceRow } from "./invoices";
import { withdrawReminders } from "./reminders";

type Money = Omit<Row<"payments">, "academyId" | "invoiceId" | "strayReason" | "resolution">;

function strayReasonOf(invoice: Row<"invoices">, money: Money): StrayReason | null {
  if (invoice.state !== "unpaid") return invoice.state === "paid" ? "alreadyPaid" : "void";
  return money.amountPaise === invoice.amountPaise ? null : "wrongAmount";
}

async function alertAdmins(ctx: Context, invoice: Row<"invoices">, money: Money): Promise<void> {
  const admins = await ctx.db
    .selectFrom("members")
    .select("id")
    .where("role", "=", "admin")
    .execute();
  await notifierFor(ctx).schedule(
    admins.map(({ id }) => id),
    "Possible double payment",
    `${formatRupees(money.amountPaise)} arrived for ${invoice.planName} and could not pay its invoice. Check it under Fees.`,
    ctx.now,
    { topic: "invoice", topicId: invoice.id },
  );
}

/** Keeps the money on record whatever happens; answers why it paid nothing, if so. */
async function receive(
  ctx: Context,
  invoice: Row<"invoices">,
  money: Money,
): Promise<StrayReason | null> {
  const { db } = ctx;
  const strayReason = strayReasonOf(invoice, money);
  // A phone's clock, or the gateway's, may run ahead.
  const paidAt = Math.min(money.paidAt, ctx.now);
  await db
    .insertInto("payments")
    .values({ ...money, paidAt, invoiceId: invoice.id, strayReason, resolution: null })
    .execute();
  if (strayReason) {
    await alertAdmins(ctx, invoice, money);
    return strayReason;
  }
  // The academy's transactions take turns and no invoice is deleted, so numbers have no gaps.
  const { last } = await db
    .selectFrom("invoices")
    .select(({ fn }) => fn.max<number | null>("receiptNumber").as("last"))
    .executeTakeFirstOrThrow();
  await db
    .updateTable("invoices")
    .set({ state: "paid", paymentId: money.id, receiptNumber: (last ?? 0) + 1 })
    .where("id", "=", invoice.id)
    .execute();
  await withdrawReminders(ctx, invoice);
  return null;
}

/** Each payment id is applied once, and a repeat has the first outcome. */
export async function receiveByHand(
  ctx: Context,
  invoiceId: string,
  { id = randomUUID(), method, reference, paidAt: when }: NewPayment,
): Promise<StrayReason | null> {
  const known = await ctx.db
    .selectFrom("payments")
    .select("strayReason")
    .where((eb) => eb.and({ id, invoiceId }))
    .executeTakeFirst();
  if (known) return known.strayReason;
  const paidAt = when ? Date.parse(when) : ctx.now;
  if (paidAt < instantOf(addMonths(ctx.today, -12 * LIMITS.feeYearsBack))) {
    throw invalid(`Give a date within the last ${LIMITS.feeYearsBack} years.`, "paidAt");
  }
  const invoice = await invoiceRow(ctx, invoiceId);
  const { amountPaise } = invoice;
  return receive(ctx, invoice, {
    id,
    method,
    amountPaise,
    paidAt,
    reference: reference || null,
    gatewayRef: null,
  });
}

/** Each of the gateway's payments is applied once. A link that this app did not make is ignored. */
export async function receiveFromGateway(ctx: Context, capture: Capture): Promise<void> {
  const { linkId, paymentId: gatewayRef, amountPaise, paidAt = ctx.now } = capture;
  const link = await ctx.db
    .updateTable("paymentLinks")
    .set({ open: false })
    .where("id", "=", linkId)
    .returning("invoiceId")
    .executeTakeFirst();
  const known = ctx.db.selectFrom("payments").select("id").where("gatewayRef", "=", gatewayRef);
  if (!link || (await known.executeTakeFirst())) return;
  await receive(ctx, await invoiceRow(ctx, link.invoiceId), {
    id: randomUUID(),
    method: "gateway",
    reference: null,
    gatewayRef,
    amountPaise,
    paidAt,
  });
}

const strays = ({ db }: Context) =>
  db
    .selectFrom("payments")
    .innerJoin("invoices", "invoices.id", "payments.invoiceId")
    .innerJoin("swimmers", "swimmers.id", "invoices.swimmerId")
    .select(["payments.id", "invoiceId", "name as swimmerName", "payments.amountPaise", "method"])
    .select(["reference", "gatewayRef", "paidAt", "strayReason as reason", "resolution"])
    .where("strayReason", "is not", null)
    .$narrowType<{ reason: StrayReason }>();

const presentStray = ({
  gatewayRef,
  ...row
}: InferResult<ReturnType<typeof strays>>[number]): StrayPayment => ({
  ...row,
  reference: gatewayRef ?? row.reference,
  paidAt: toIso(row.paidAt),
});

export function listStrayPayments(
  ctx: Context,
  query: QueryOf<typeof strayPaymentsApi.list>,
): Promise<Page<StrayPayment>> {
  const wanted = query.invoiceId
    ? strays(ctx).where("invoiceId", "=", query.invoiceId)
    : strays(ctx).where("resolution", "is", null);
  return paginate(wanted, query, { by: ["paidAt", "payments.id"] }, presentStray);
}

export async function resolveStrayPayment(
  ctx: Context,
  id: string,
  resolution: string,
): Promise<StrayPayment> {
  const stray = await strays(ctx).where("payments.id", "=", id).executeTakeFirst();
  if (!stray) throw conflict("That payment paid its invoice, so there is nothing to settle.");
  await ctx.db.updateTable("payments").set({ resolution }).where("id", "=", id).execute();
  return presentStray({ ...stray, resolution });
}

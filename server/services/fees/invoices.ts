import { randomUUID } from "node:crypto";
import { sql, type InferResult } from "kysely";
import type { BodyOf, QueryOf } from "@shared/contract/endpoint";
import type { Invoice, invoicesApi } from "@shared/contract/fees";
import type { Page } from "@shared/contract/fields";
import { toIsoOrNull } from "@shared/rules/calendar";
import { formatReceiptNo, unpaidStatus } from "@shared/rules/fees";
import { paginate } from "../../db/paginate";
import { preparedByBatch } from "../../db/prepared";
import type { Row } from "../../db/queries";
import { conflict } from "../../errors";
import { type BatchToday, type Context, type MemberContext, swimmerInView } from "../context";
import { nameContains } from "../swimmers";
import { UNPAID } from "./billing";
import { withdrawReminders } from "./reminders";

const described = ({ db }: Context) =>
  db
    .selectFrom("invoices")
    .innerJoin("swimmers", "swimmers.id", "invoices.swimmerId")
    .leftJoin("payments", "payments.id", "invoices.paymentId")
    .select(["invoices.id", "swimmerId", "name as swimmerName", "code as swimmerCode", "batchId"])
    .select([
      "feePlanId",
      "planName",
      "periodStart",
      "periodEnd",
      "dueDate",
      "invoices.amountPaise",
    ])
    .select(["state", "receiptNumber", "voidedAt", "voidReason", "reissuedAs"])
    .select(["paidAt", "method", "reference", "gatewayRef"]);
type Described = InferResult<ReturnType<typeof described>>[number];

const present = ({ today }: Context, { state, receiptNumber, ...row }: Described): Invoice => ({
  ...row,
  status: state === "unpaid" ? unpaidStatus(row.dueDate, today) : state,
  receiptNo: receiptNumber === null ? null : formatReceiptNo(receiptNumber),
  paidAt: toIsoOrNull(row.paidAt),
  voidedAt: toIsoOrNull(row.voidedAt),
});

export const invoiceRow = ({ db }: Context, id: string): Promise<Row<"invoices">> =>
  db.selectFrom("invoices").selectAll().where("id", "=", id).executeTakeFirstOrThrow();

export const loadInvoice = async (ctx: Context, id: string): Promise<Invoice> =>
  present(ctx, await described(ctx).where("invoices.id", "=", id).executeTakeFirstOrThrow());

export function listInvoices(
  ctx: MemberContext,
  query: QueryOf<typeof invoicesApi.list>,
): Promise<Page<Invoice>> {
  const { status, batchId, search } = query;
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  let invoices = described(ctx);
  if (swimmerId) invoices = invoices.where("swimmerId", "=", swimmerId);
  if (batchId) invoices = invoices.where("batchId", "=", batchId);
  if (search) {
    const named = ctx.db.selectFrom("swimmers").select("id").where(nameContains(search));
    // As an expression, it lets the list be read in order and not sorted from every match.
    invoices = invoices.where(sql<boolean>`("swimmerId" || '') in ${named}`);
  }
  if (status === "due" || status === "overdue") {
    invoices = invoices
      .where("state", "=", "unpaid")
      .where("dueDate", status === "due" ? ">=" : "<", ctx.today);
  } else if (status) invoices = invoices.where("state", "=", status);
  return paginate(invoices, query, { by: ["dueDate", "invoices.id"], direction: "desc" }, (row) =>
    present(ctx, row),
  );
}

/** A debt counts under the swimmer's main batch alone, so the batches add up to the whole. */
export const sumOverduePaise = preparedByBatch((db, { today, batchId }: BatchToday) => {
  const overdue = db
    .selectFrom("invoices")
    .select(({ fn }) => fn.sum<number | null>("amountPaise").as("total"))
    .where("state", "=", "unpaid")
    .where("dueDate", "<", today);
  if (!batchId) return overdue;
  const ofBatch = db.selectFrom("swimmers").select("id").where("batchId", "=", batchId);
  return overdue.where("swimmerId", "in", ofBatch);
});

/** The same debt again: its amount and due date carry over, and the latest reminder goes anew. */
export async function reissueInvoice(ctx: Context, voided: Row<"invoices">): Promise<Invoice> {
  if (voided.state !== "void") throw conflict("Only a void invoice can be reissued.");
  const overlapping = await ctx.db
    .selectFrom("invoices")
    .select("id")
    .where((eb) => eb.and({ swimmerId: voided.swimmerId, feePlanId: voided.feePlanId }))
    .where("state", "!=", "void")
    .where("periodStart", "<=", voided.periodEnd)
    .where("periodEnd", ">=", voided.periodStart)
    .executeTakeFirst();
  if (voided.reissuedAs || overlapping)
    throw conflict("This period has been invoiced again already.");
  const id = randomUUID();
  await ctx.db
    .insertInto("invoices")
    .values({ ...voided, ...UNPAID, id })
    .execute();
  await ctx.db
    .updateTable("invoices")
    .set({ reissuedAs: id })
    .where("id", "=", voided.id)
    .execute();
  return loadInvoice(ctx, id);
}

export async function voidInvoice(
  ctx: Context,
  id: string,
  { reason, reissue }: BodyOf<typeof invoicesApi.void>,
): Promise<void> {
  const voided = await ctx.db
    .updateTable("invoices")
    .set({ state: "void", voidedAt: ctx.now, voidReason: reason })
    .where("id", "=", id)
    .where("state", "!=", "void")
    .returningAll()
    .executeTakeFirst();
  if (!voided) throw conflict("This invoice is already void.");
  await withdrawReminders(ctx, voided);
  if (reissue) await reissueInvoice(ctx, voided);
}

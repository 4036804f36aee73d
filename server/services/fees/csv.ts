import { setImmediate as giveWay } from "node:timers/promises";
import type { Invoice } from "@shared/contract/fees";
import { type CsvCell, csvLines, toSpreadsheetCsv } from "@shared/formats/csvExport";
import { LIMITS } from "@shared/limits";
import { dayOf } from "@shared/rules/calendar";
import type { MemberContext } from "../context";
import { listInvoices } from "./invoices";

const COLUMNS: Record<string, (invoice: Invoice) => CsvCell> = {
  Swimmer: ({ swimmerName }) => swimmerName,
  Code: ({ swimmerCode }) => swimmerCode,
  Plan: ({ planName }) => planName,
  From: ({ periodStart }) => periodStart,
  To: ({ periodEnd }) => periodEnd,
  Due: ({ dueDate }) => dueDate,
  "Amount (INR)": ({ amountPaise }) => amountPaise / 100,
  Status: ({ status }) => status,
  Receipt: ({ receiptNo }) => receiptNo,
  "Paid on": ({ paidAt }) => paidAt && dayOf(Date.parse(paidAt)),
  Method: ({ method }) => method,
  Reference: ({ gatewayRef, reference }) => gatewayRef ?? reference,
  "Void reason": ({ voidReason }) => voidReason,
};

export async function invoicesCsv(ctx: MemberContext): Promise<Uint8Array> {
  const parts = [Buffer.from(toSpreadsheetCsv([Object.keys(COLUMNS)]))];
  let cursor: string | undefined;
  do {
    const { items, next } = await listInvoices(ctx, { cursor, limit: LIMITS.maxPageSize });
    const rows = items.map((invoice) => Object.values(COLUMNS).map((cell) => cell(invoice)));
    parts.push(Buffer.from(csvLines(rows)));
    cursor = next ?? undefined;
    await giveWay();
  } while (cursor);
  return Buffer.concat(parts);
}

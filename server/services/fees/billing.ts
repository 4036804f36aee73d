import { randomUUID } from "node:crypto";
import { addDays, type Day } from "@shared/rules/calendar";
import { periodsBegun } from "@shared/rules/fees";
import { inChunks, insertAll, type NewRow, type Row } from "../../db/queries";
import { loadAcademy } from "../academy";
import type { Context } from "../context";
import { sendReminders } from "./reminders";

type Spell = Pick<Row<"enrolments">, "swimmerId" | "firstDay" | "lastDay">;

export const UNPAID = {
  state: "unpaid",
  paymentId: null,
  receiptNumber: null,
  voidedAt: null,
  voidReason: null,
  reissuedAs: null,
  remindersSent: 0,
} as const;

/** The swimmer has left by this day, or it lies between their leaving and their return. */
function isAway(day: Day, leftOn: Day | null, spells: Spell[]): boolean {
  if (leftOn && day >= leftOn) return true;
  const begun = spells.filter(({ firstDay }) => firstDay <= day);
  const returned = begun.length > 0 && begun.length < spells.length;
  return returned && begun.every(({ lastDay }) => lastDay !== null && lastDay < day);
}

/** Makes an invoice for each period that has begun, however long ago, then sends reminders. */
export async function billSwimmers(ctx: Context): Promise<void> {
  const { db, today } = ctx;
  const { invoiceDueDays } = await loadAcademy(ctx);
  const due = await db
    .selectFrom("feeAssignments")
    .innerJoin("feePlans", "feePlans.id", "feeAssignments.feePlanId")
    .innerJoin("swimmers", "swimmers.id", "feeAssignments.swimmerId")
    .select(["feeAssignments.id", "swimmerId", "feePlanId", "startsOn", "periodsDone"])
    .select(["feePlans.name as planName", "amountPaise", "period", "leftOn"])
    .where("nextInvoiceOn", "<=", today)
    .execute();

  for (const assignments of inChunks(due)) {
    const spells = await db
      .selectFrom("enrolments")
      .select(["swimmerId", "firstDay", "lastDay"])
      .where(
        "swimmerId",
        "in",
        assignments.map(({ swimmerId }) => swimmerId),
      )
      .execute();
    const invoices: NewRow<"invoices">[] = [];
    // Assignments that began together move on together, in one statement.
    const moves = new Map<string, { ids: string[]; periodsDone: number; nextInvoiceOn: Day }>();
    for (const { id, startsOn, period, periodsDone: before, leftOn, ...billed } of assignments) {
      const theirs = spells.filter(({ swimmerId }) => swimmerId === billed.swimmerId);
      const periods = periodsBegun(startsOn, period, before, today);
      for (const { from, to } of periods.filter(({ from }) => !isAway(from, leftOn, theirs))) {
        const dates = { periodStart: from, periodEnd: to, dueDate: addDays(from, invoiceDueDays) };
        invoices.push({ ...billed, ...dates, ...UNPAID, id: randomUUID() });
      }
      const periodsDone = before + periods.length;
      const nextInvoiceOn = addDays(periods.at(-1)?.to ?? today, 1);
      const key = `${periodsDone} ${nextInvoiceOn}`;
      const move = moves.get(key) ?? { ids: [], periodsDone, nextInvoiceOn };
      move.ids.push(id);
      moves.set(key, move);
    }
    await insertAll(db, "invoices", invoices);
    for (const { ids, ...position } of moves.values()) {
      await db.updateTable("feeAssignments").set(position).where("id", "in", ids).execute();
    }
  }
  await sendReminders(ctx);
}

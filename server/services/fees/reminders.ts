import { addDays, formatDay } from "@shared/rules/calendar";
import { formatPeriod, REMINDER_DAYS, remindersDue, unpaidStatus } from "@shared/rules/fees";
import { formatRupees } from "@shared/rules/numbers";
import { inChunks, type Row } from "../../db/queries";
import type { Context } from "../context";
import { notifierFor } from "../notifier";

const reminderId = (invoiceId: string, count: number): string => `invoice:${invoiceId}:${count}`;

/** A reminder left in the inbox would ask for a fee that is no longer owed. */
export async function withdrawReminders(
  ctx: Context,
  { id, remindersSent }: Row<"invoices">,
): Promise<void> {
  for (let count = 1; count <= remindersSent; count += 1)
    await notifierFor(ctx).cancel(reminderId(id, count));
}

/** After downtime only the latest reminder goes, so that nobody gets three at once. */
export async function sendReminders(ctx: Context): Promise<void> {
  const { db, today, now } = ctx;
  const unpaid = await db
    .selectFrom("invoices")
    .selectAll()
    .where("state", "=", "unpaid")
    .where("dueDate", "<=", addDays(today, -REMINDER_DAYS[0]))
    .where("remindersSent", "<", REMINDER_DAYS.length)
    .execute();
  const notifier = notifierFor(ctx);

  for (let count = 1; count <= REMINDER_DAYS.length; count += 1) {
    const reminded = unpaid.filter(
      ({ dueDate, remindersSent }) =>
        remindersSent < count && remindersDue(dueDate, today) === count,
    );
    for (const invoice of reminded) {
      const { id, swimmerId, planName, amountPaise, dueDate } = invoice;
      const overdue = unpaidStatus(dueDate, today) === "overdue";
      const fee = `${formatRupees(amountPaise)} for ${planName} (${formatPeriod(invoice)})`;
      await notifier.schedule(
        swimmerId,
        overdue ? "Fee overdue" : "Fee due soon",
        `${fee} ${overdue ? "was" : "is"} due on ${formatDay(dueDate)}.`,
        now,
        { id: reminderId(id, count), topic: "invoice", topicId: id },
      );
    }
    for (const ids of inChunks(reminded.map(({ id }) => id))) {
      await db
        .updateTable("invoices")
        .set({ remindersSent: count })
        .where("id", "in", ids)
        .execute();
    }
  }
}

import type { FeePeriod, InvoiceStatus } from "../contract/fees";
import { addDays, addMonths, type Day, type DayRange, daysBetween, formatDay } from "./calendar";

const MONTHS: Record<FeePeriod, number> = { monthly: 1, quarterly: 3, yearly: 12 };

/** The first period is number 0. Each counts from the start, so a short month shifts no later one. */
export const billingPeriod = (startsOn: Day, period: FeePeriod, number: number): DayRange => ({
  from: addMonths(startsOn, MONTHS[period] * number),
  to: addDays(addMonths(startsOn, MONTHS[period] * (number + 1)), -1),
});

/** The periods after the first `done` that have begun by `today`. */
export function periodsBegun(
  startsOn: Day,
  period: FeePeriod,
  done: number,
  today: Day,
): DayRange[] {
  const begun: DayRange[] = [];
  for (;;) {
    const next = billingPeriod(startsOn, period, done + begun.length);
    if (next.from > today) return begun;
    begun.push(next);
  }
}

export const unpaidStatus = (dueDate: Day, today: Day): InvoiceStatus =>
  today > dueDate ? "overdue" : "due";

export const isUnpaid = (status: InvoiceStatus): boolean =>
  status === "due" || status === "overdue";

/** The days on which reminders go, counted from the due date. */
export const REMINDER_DAYS = [-3, 1, 7] as const;

/** How many of an invoice's reminders have fallen due. */
export const remindersDue = (dueDate: Day, today: Day): number =>
  REMINDER_DAYS.filter((offset) => offset <= daysBetween(dueDate, today)).length;

export const formatReceiptNo = (sequence: number): string =>
  `R${String(sequence).padStart(5, "0")}`;

/** 1 Jun 2026 – 30 Jun 2026 */
export const formatPeriod = (billed: { periodStart: Day; periodEnd: Day }): string =>
  `${formatDay(billed.periodStart)} – ${formatDay(billed.periodEnd)}`;

import { t } from "i18next";
import type { FeePlan, Invoice } from "@shared/contract/fees";
import { dayOf, formatDay } from "@shared/rules/calendar";
import { formatPeriod } from "@shared/rules/fees";
import { formatRupees } from "@shared/rules/numbers";

export interface Detail {
  label: string;
  value: string;
}

export const dateOf = (instant: string): string => formatDay(dayOf(Date.parse(instant)));

export const priceOf = (plan: Pick<FeePlan, "amountPaise" | "period">): string =>
  t(`fees:per.${plan.period}`, { amount: formatRupees(plan.amountPaise) });

const filled = (details: [string, string | null][]): Detail[] =>
  details.flatMap(([label, value]) => (value ? [{ label, value }] : []));

export const billingDetails = (invoice: Invoice): Detail[] =>
  filled([
    [t("fees:field.swimmer"), invoice.swimmerName],
    [t("fees:field.code"), invoice.swimmerCode],
    [t("fees:field.plan"), invoice.planName],
    [t("fees:field.period"), formatPeriod(invoice)],
  ]);

export const paymentDetails = (invoice: Invoice): Detail[] =>
  filled([
    [t("fees:field.receiptNo"), invoice.receiptNo],
    [t("fees:field.paidOn"), invoice.paidAt && dateOf(invoice.paidAt)],
    [t("fees:field.method"), invoice.method && t(`fees:method.${invoice.method}`)],
    [t("fees:field.reference"), invoice.gatewayRef ?? invoice.reference],
  ]);

export const voidHeading = ({ voidedAt }: Invoice): string =>
  voidedAt ? t("fees:invoice.voidedOn", { date: dateOf(voidedAt) }) : t("fees:status.void");

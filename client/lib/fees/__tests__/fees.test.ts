import { expect, test } from "vitest";
import { invoicesApi } from "@shared/contract/fees";
import "@/locales";
import { invoicesAsTheyStand } from "../pending";
import { receiptHtml } from "../receipt";

const due: any = {
  id: "invoice",
  swimmerName: "अनन्या शर्मा",
  swimmerCode: "10001",
  planName: "Juniors",
  periodStart: "2026-06-01",
  periodEnd: "2026-06-30",
  dueDate: "2026-06-08",
  amountPaise: 12_500_050,
  status: "due",
  receiptNo: null,
};
const paid = {
  ...due,
  status: "paid",
  receiptNo: "R00042",
  method: "upi",
  paidAt: "2026-05-31T23:45:00Z",
};
const academy = { name: "Marina Dolphins" };

test("a receipt names the academy, swimmer, period, amount, number and Indian date", () => {
  const html = receiptHtml(paid, academy);
  for (const part of [
    "Marina Dolphins",
    "अनन्या शर्मा",
    "1 Jun 2026 – 30 Jun 2026",
    "₹1,25,000.50",
    "R00042",
    "<td>1 Jun 2026</td>",
  ]) {
    expect(html).toContain(part);
  }
  expect(html).not.toContain("VOID");
});

test("M5: a void receipt is stamped and keeps its number, and users' text stays text", () => {
  const markup = "<img src=x>";
  const html = receiptHtml(
    {
      ...paid,
      status: "void",
      swimmerName: markup,
      planName: markup,
      reference: markup,
      voidReason: markup,
    },
    { name: markup, city: markup },
  );
  expect(html).toMatch(/VOID[^]*R00042/);
  expect(html).not.toContain("<img");
  expect(html.match(/&#60;img src=x&#62;/g)).toHaveLength(6);
});

test("a stored invoice goes overdue by itself, and a waiting payment shows with no number yet", () => {
  const payment: any = {
    ...invoicesApi.pay,
    targetId: due.id,
    body: { method: "cash" },
    state: "pending",
  };
  const on9June = (writes) => invoicesAsTheyStand([due], writes, "2026-06-09");
  expect(on9June([])).toMatchObject([{ status: "overdue" }]);
  expect(on9June([payment])).toMatchObject([{ status: "paid", receiptNo: null, sync: "pending" }]);
  expect(on9June([{ ...payment, state: "failed" }])).toMatchObject([
    { status: "overdue", sync: "failed" },
  ]);
});

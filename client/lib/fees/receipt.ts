import { t } from "i18next";
import type { Invoice } from "@shared/contract/fees";
import { formatRupees } from "@shared/rules/numbers";
import { LIGHT } from "@/constants/colors";
import { RECEIPT_TYPE } from "@/constants/print";
import { billingDetails, type Detail, paymentDetails, voidHeading } from "./wording";

const text = (value: string): string =>
  value.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

// System fonts only: every phone has ₹ and the Indian scripts, which the app's own font lacks.
// Printers drop backgrounds, so the page is made of text and lines.
const STYLE = `
  @page { margin: 18mm }
  body { max-width: 170mm; margin: 0 auto; padding: 16px; color: ${LIGHT.text};
    font: ${RECEIPT_TYPE.body}/1.6 system-ui, sans-serif; overflow-wrap: anywhere }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 24px;
    padding-bottom: 16px; border-bottom: 3px solid ${LIGHT.accent} }
  h1 { margin: 0; font-size: ${RECEIPT_TYPE.heading}; line-height: 1.4 }
  h2 { margin: 0; font-size: inherit; color: ${LIGHT.accent}; white-space: nowrap;
    letter-spacing: 1px; text-transform: uppercase }
  p { margin: 0 }
  section { display: flex; justify-content: space-between; align-items: center; margin: 28px 0 }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 8px 0; border-top: 1px solid ${LIGHT.hairline}; vertical-align: top }
  th { width: 35%; font-weight: 400; text-align: left }
  td { font-weight: 600; text-align: right }
  th, footer, .quiet { color: ${LIGHT.neutral} }
  footer { margin-top: 28px; font-size: ${RECEIPT_TYPE.small} }
  .amount, .stamp { font-size: ${RECEIPT_TYPE.figure}; font-weight: 700; line-height: 1.3 }
  .stamp { margin-right: 12px; padding: 0 20px; border: 4px solid; border-radius: 8px;
    letter-spacing: 4px; white-space: nowrap; transform: rotate(-10deg) }
  .void { color: ${LIGHT.bad} }`;

const row = ({ label, value }: Detail): string =>
  `<tr><th>${text(label)}</th><td>${text(value)}</td></tr>`;

export function receiptHtml(invoice: Invoice, academy: { name: string; city?: string }): string {
  const isVoid = invoice.status === "void";
  const rows = [
    ...billingDetails(invoice),
    ...paymentDetails(invoice),
    ...(isVoid ? [{ label: voidHeading(invoice), value: invoice.voidReason ?? "" }] : []),
  ];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text(`${t("fees:receipt.title")} ${invoice.receiptNo}`)}</title>
<style>${STYLE}</style>
</head>
<body>
<header>
  <div><h1>${text(academy.name)}</h1><p class="quiet">${text(academy.city ?? "")}</p></div>
  <h2>${text(t("fees:receipt.title"))}</h2>
</header>
<section>
  <div>
    <p class="quiet">${text(t("fees:receipt.received"))}</p>
    <p class="amount">${formatRupees(invoice.amountPaise)}</p>
  </div>
  ${isVoid ? `<p class="stamp void">${text(t("fees:receipt.stamp"))}</p>` : ""}
</section>
<table>${rows.map(row).join("")}</table>
<footer>${text(t("fees:receipt.footer"))}</footer>
</body>
</html>`;
}

/** Figures as India writes them. Hermes's `Intl` differs by phone, so none is used. */

/** 1,25,000.5: at most `decimals` places, without trailing zeros. */
export function formatNumber(value: number, decimals = 0): string {
  const [whole = "0", places = ""] = Math.abs(value).toFixed(decimals).split(".");
  const fraction = places.replace(/0+$/, "");
  const digits = whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ",") + (fraction && `.${fraction}`);
  return value < 0 && digits !== "0" ? `-${digits}` : digits;
}

/** ₹1,25,000, with paise only when there are some: ₹99.50. */
export function formatRupees(paise: number): string {
  const size = Math.abs(paise);
  const fraction = size % 100 ? `.${String(size % 100).padStart(2, "0")}` : "";
  return `${paise < 0 ? "-" : ""}₹${formatNumber(Math.floor(size / 100))}${fraction}`;
}

/** 2,400 m, and 12.5 km from ten kilometres up. */
export const formatMetres = (metres: number): string =>
  metres < 10_000 ? `${formatNumber(metres)} m` : `${formatNumber(metres / 1000, 1)} km`;

/** 86.7%, or a dash when there is nothing to count. */
export const formatPercent = (percent: number | null): string =>
  percent === null ? "—" : `${formatNumber(percent, 1)}%`;

/** A typed number, which may be grouped in thousands or lakhs; NaN when it is not one. */
export function parseNumber(typed: string): number {
  const text = typed.trim();
  // "48,5" is refused rather than read as 485.
  return /^-?(\d*|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?$/.test(text) && /\d/.test(text)
    ? Number(text.replaceAll(",", ""))
    : NaN;
}

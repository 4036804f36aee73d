/** A ten-digit Indian mobile as `+919876543210`, however it was typed; null when it is not one. */
export function normaliseMobile(typed: string): string | null {
  const digits = /^(?:\+?91|0091|0)?([6-9]\d{9})$/.exec(typed.replace(/[\s().'-]/g, ""))?.[1];
  return digits ? `+91${digits}` : null;
}

/** +91 98765 43210 */
export const formatMobile = (mobile: string): string =>
  `${mobile.slice(0, 3)} ${mobile.slice(3, 8)} ${mobile.slice(8)}`;

/** Terminals pad ids with zeros and spreadsheets add an apostrophe: `'00000101` is `101`. */
export function normaliseSwimmerNumber(typed: string): string | null {
  return /^'?0*([1-9]\d{0,14})$/.exec(typed.trim())?.[1] ?? null;
}

/** The form of a name used to search, sort and spot repeats. */
export const foldName = (name: string): string =>
  name.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();

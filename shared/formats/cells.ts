import { normaliseSwimmerNumber } from "../rules/people";

/** What people and exports write where they have nothing to say. */
export const isEmpty = (cell: string): boolean => /^(-*|n\/?a|nil|null|none)$/i.test(cell);

/** A number that only names something, without the `.0` or grouping that a spreadsheet gave it. */
export const withoutNumberFormat = (cell: string): string =>
  /^\d{1,3}(,\d{2,3})*,\d{3}$/.test(cell) ? cell.replaceAll(",", "") : cell.replace(/[.,]00?$/, "");

export const readSwimmerNumber = (cell: string): string | null =>
  normaliseSwimmerNumber(withoutNumberFormat(cell));

const NUMBER_BESIDE_NAME = /^(\d+)\s*[-:(]\s*\D{2,}$|^\D{2,}\((\d+)\)$/;

/** A terminal's report may write the person as `101 : Asha` or `Asha (101)`. */
export const readPersonNumber = (cell: string): string | null =>
  readSwimmerNumber(cell.replace(NUMBER_BESIDE_NAME, "$1$2"));

/**
 * `1,500` is fifteen hundred and `40,5` forty and a half. Files with semicolons between columns
 * come from places where the comma is the decimal mark, so there `40,500` is forty and a half too.
 */
export function readNumber(cell: string, delimiter: string): number | null {
  const text = cell.replace(/^'|\s/g, "");
  const grouped = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/.test(text);
  const groupedByDots = /^-?[1-9]\d{0,2}(\.\d{3})+,\d+$/.test(text);
  const plain =
    grouped && (delimiter !== ";" || text.includes("."))
      ? text.replaceAll(",", "")
      : (groupedByDots ? text.replaceAll(".", "") : text).replace(",", ".");
  return /^[-+]?(\d{1,12}(\.\d*)?|\.\d+)(e[-+]?0?\d)?$/i.test(plain) ? Number(plain) : null;
}

/** Seconds, from `44.2`, `0:44.2`, `30:05` or `1:23:19`. */
export function readDuration(cell: string, delimiter: string): number | null {
  const clock = /^'?(?:(\d{1,2}):(?=[0-5]\d:))?(\d{1,3}):([0-5]\d(?:[.,]\d+)?)$/.exec(cell);
  if (!clock) return readNumber(cell.replace(/\s?s(ecs?)?$/i, ""), delimiter);
  const [, hours = "0", minutes = "0", seconds = "0"] = clock;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds.replace(",", "."));
}

import type { FileReading, UnknownId } from "@shared/contract/imports";
import { groupRejects, LINES_SHOWN, type RejectedRow } from "@shared/formats/problems";
import { LIMITS } from "@shared/limits";

/** Merges the rows that the reader and the academy's records turned down. */
export function rejectionsOf(
  lists: RejectedRow[][],
  brief: boolean,
): Pick<FileReading, "rejected" | "rejectedCount" | "rejectGroups"> {
  const rows = ([] as RejectedRow[]).concat(...lists).sort((a, b) => a.line - b.line);
  return {
    rejected: brief ? [] : rows,
    rejectedCount: rows.length,
    rejectGroups: groupRejects(rows),
  };
}

/** Those with most punches first, since they are the likeliest to be swimmers. */
export const unknownIdsOf = (
  lines: Map<string, number[]>,
  names: Map<string, string>,
): UnknownId[] =>
  [...lines]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, LIMITS.importListed)
    .map(([number, found]) => ({
      number,
      name: names.get(number) ?? "",
      count: found.length,
      lines: found.slice(0, LINES_SHOWN),
    }));

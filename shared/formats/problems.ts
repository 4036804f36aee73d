import { LIMITS } from "../limits";

type FileProblemCode = "unreadable_file" | "file_too_large" | "columns_needed" | "mixed_dates";

/** The whole file cannot be read. The message tells the user what to do about it. */
export class FileProblem extends Error {
  constructor(
    readonly code: FileProblemCode,
    message: string,
  ) {
    super(message);
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes <= LIMITS.fileBytes) return;
  throw new FileProblem(
    "file_too_large",
    `The file is larger than ${LIMITS.fileBytes / 2 ** 20} MB. Export a shorter period, or split the file.`,
  );
}

/** One row that was left out. `line` counts from 1, as a text editor does. */
export interface RejectedRow {
  line: number;
  reason: string;
}

export interface RejectGroup {
  reason: string;
  count: number;
  /** The first few lines. */
  lines: number[];
}

export const LINES_SHOWN = 20;

/** The commonest reason comes first. */
export function groupRejects(rows: RejectedRow[]): RejectGroup[] {
  const groups = new Map<string, RejectGroup>();
  for (const { line, reason } of rows) {
    const group = groups.get(reason) ?? { reason, count: 0, lines: [] };
    groups.set(reason, group);
    if (group.count++ < LINES_SHOWN) group.lines.push(line);
  }
  return [...groups.values()].sort((a, b) => b.count - a.count);
}

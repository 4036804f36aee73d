/** Load this with `import()` only, which keeps the CSV parser out of the start-up bundle. */
import type { Columns } from "@shared/formats/columns";
import { findListColumns, openSwimmerList } from "@shared/formats/swimmerList";
import { sampleOf } from "@shared/formats/table";
import { openTerminalFile } from "@shared/formats/terminal";
import { findTerminalColumns } from "@shared/formats/terminalColumns";
import { findWatchColumns, openWatchFile } from "@shared/formats/watch";

export { layoutKey } from "@shared/formats/table";
export { findWatchColumns, openWatchFile, readWatchFile } from "@shared/formats/watch";

const READERS = {
  terminal: { open: openTerminalFile, guess: findTerminalColumns },
  swimmers: { open: openSwimmerList, guess: findListColumns },
  watch: { open: openWatchFile, guess: findWatchColumns },
};
export type FileKind = keyof typeof READERS;

export interface FileHead {
  headings: string[];
  /** The first values of each column. */
  examples: string[][];
  guess: Columns;
}

/** The first rows are enough, and a phone would be slow over a whole log. */
const HEAD_BYTES = 256 * 1024;
const EXAMPLES = 3;
const EXAMPLE_LENGTH = 30;

export function readHead(kind: FileKind, bytes: Uint8Array): FileHead {
  const table = READERS[kind].open(bytes.subarray(0, HEAD_BYTES));
  const examples = table.headings.map((_, column) =>
    sampleOf(table, column)
      .slice(0, EXAMPLES)
      .map((value) => value.slice(0, EXAMPLE_LENGTH)),
  );
  return { headings: table.headings, examples, guess: READERS[kind].guess(table) };
}

import { LIMITS } from "../limits";
import { isEmpty, readPersonNumber } from "./cells";
import { cellAt, columnsNamed, requireColumns, type Columns } from "./columns";
import { readTimes, stampReader, type DateReading } from "./dates";
import type { RejectedRow } from "./problems";
import { tooManyRows } from "./records";
import { openTable, ROWS_BETWEEN_PAUSES, type Pause, type Table } from "./table";
import { NUMBERED_PUNCH, TERMINAL_VOCABULARY, type TerminalRole } from "./terminalColumns";
import { withGroupColumn } from "./terminalGroups";
import { withJoinedColumns } from "./terminalParts";

export interface WrittenPunch {
  line: number;
  /** The person's number on the terminal, without padding. */
  number: string;
  /** Still open to either order of day and month, which the whole file decides. */
  date: DateReading;
  /** Milliseconds after the date's midnight. */
  time: number;
}

interface TerminalLog {
  rowCount: number;
  punches: WrittenPunch[];
  rejected: RejectedRow[];
  /** What the terminal calls each number, to help a coach link unknown ones. */
  names: Map<string, string>;
}

/** On average, in a file of the most rows. */
const PUNCHES_PER_ROW = 2;

export const UNREADABLE = {
  failedRead: "The terminal recorded no person: the id is 0 or missing.",
  id: "The id is not a number, so it is neither a swimmer code nor a terminal id.",
  date: "The date or time is missing or not a real one.",
  time: "The row has a date but no readable time.",
};

export const openTerminalFile = (bytes: Uint8Array): Table =>
  withGroupColumn(withJoinedColumns(openTable(bytes, TERMINAL_VOCABULARY)));

/** Files split at spaces have AM or PM in a column of its own. */
function momentAt(cells: string[], column: number | undefined): string {
  const next = column === undefined ? "" : cellAt(cells, column + 1);
  return /^[ap]\.?m\.?$/i.test(next) ? `${cellAt(cells, column)} ${next}` : cellAt(cells, column);
}

function timeColumnsOf({ headings }: Table, { time, outTime }: Columns<TerminalRole>): number[] {
  const numbered = columnsNamed(headings, [NUMBERED_PUNCH]);
  const further = time !== undefined && numbered.includes(time) ? numbered : [];
  return [...new Set([time, outTime, ...further])].filter((column) => column !== undefined);
}

export async function readTerminalLog(
  table: Table,
  columns: Columns<TerminalRole>,
  pause?: Pause,
): Promise<TerminalLog> {
  requireColumns(columns, {
    person: "the swimmer's code or terminal id",
    date: "the date and time",
  });
  const log: TerminalLog = { rowCount: 0, punches: [], rejected: [], names: new Map() };
  const readStamp = stampReader();
  const timeColumns = timeColumnsOf(table, columns);
  const numbers = new Map<string, string | null>();

  /** Adds the row's punches (a daily report has several), or says why it has none. */
  function readRow(line: number, cells: string[]): string | null {
    const stamp = readStamp(momentAt(cells, columns.date));
    if (!stamp) return UNREADABLE.date;
    const person = cellAt(cells, columns.person);
    if (!numbers.has(person)) numbers.set(person, readPersonNumber(person));
    const number = numbers.get(person);
    if (!number)
      return isEmpty(person) || /^'?0+$/.test(person) ? UNREADABLE.failedRead : UNREADABLE.id;

    const before = log.punches.length;
    if (columns.time === undefined && stamp.time !== null) {
      log.punches.push({ line, number, date: stamp.date, time: stamp.time });
    }
    for (const column of timeColumns) {
      const text = momentAt(cells, column);
      const times = readTimes(text);
      const own = times.length > 0 ? null : readStamp(text);
      const date = own?.date ?? stamp.date;
      for (const time of own?.time ? [own.time] : times) {
        const listed = log.punches
          .slice(before)
          .some((punch) => punch.time === time && punch.date === date);
        // Daily reports write 00:00 for a punch that never happened.
        if (time && !listed) log.punches.push({ line, number, date, time });
      }
    }
    if (log.punches.length > LIMITS.fileRows * PUNCHES_PER_ROW) throw tooManyRows();
    if (log.punches.length === before) return UNREADABLE.time;

    const name = cellAt(cells, columns.name);
    if (name && !log.names.has(number)) log.names.set(number, name.slice(0, LIMITS.nameLength));
    return null;
  }

  for (const { line, cells } of table.rows()) {
    const reason = readRow(line, cells);
    if (reason) log.rejected.push({ line, reason });
    if (++log.rowCount % ROWS_BETWEEN_PAUSES === 0) await pause?.();
  }
  return log;
}

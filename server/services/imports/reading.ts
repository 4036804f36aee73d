import { cellAt, type Columns } from "@shared/formats/columns";
import type { DateOrder } from "@shared/formats/dates";
import type { Table } from "@shared/formats/table";
import type { WrittenPunch } from "@shared/formats/terminal";
import type { TerminalRole } from "@shared/formats/terminalColumns";
import type { TerminalReport } from "@shared/contract/imports";
import { LIMITS } from "@shared/limits";
import {
  addDays,
  earlierDay,
  instantOf,
  laterDay,
  toIso,
  type Day,
  type DayRange,
} from "@shared/rules/calendar";
import type { Roll } from "./records";

/** The days whose sessions the punches could belong to. */
export function daysSpanned(punches: WrittenPunch[], order: DateOrder, today: Day): DayRange {
  let [first, last] = [today, ""];
  for (const { date } of punches) {
    const day = date[order];
    if (day) [first, last] = [earlierDay(first, day), laterDay(last, day)];
  }
  return { from: addDays(first, -1), to: addDays(laterDay(first, last), 1) };
}

/** One row's date and time as written and as read, preferring a row that shows the order. */
export function exampleOf(
  table: Table,
  columns: Columns<TerminalRole>,
  punches: WrittenPunch[],
  order: DateOrder,
): TerminalReport["example"] {
  const sampled = new Map(table.sample.map(({ line, cells }) => [line, cells]));
  const readable = punches.slice(0, sampled.size).filter(({ date }) => date[order]);
  const punch = readable.find(({ date }) => date.dmy !== date.mdy) ?? readable[0];
  const cells = punch && sampled.get(punch.line);
  const day = punch?.date[order];
  if (!cells || !day) return null;
  const written = `${cellAt(cells, columns.date)} ${cellAt(cells, columns.time)}`.trim();
  return { written, readAs: toIso(instantOf(day) + punch.time) };
}

/** The first id that a swimmer has, by which a coach can see that the right column was read. */
export function idExampleOf(
  table: Table,
  columns: Columns<TerminalRole>,
  punches: WrittenPunch[],
  { swimmerIds, swimmerNames }: Roll,
): TerminalReport["idExample"] {
  const number = punches.find((punch) => swimmerIds.has(punch.number))?.number ?? "";
  const swimmerName = swimmerNames.get(swimmerIds.get(number) ?? "");
  const heading = cellAt(table.headings, columns.person).slice(0, LIMITS.nameLength);
  return swimmerName === undefined ? null : { heading, number, swimmerName };
}

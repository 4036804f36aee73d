/** Logs that give each part of a date or a time a column of its own. */
import { cellAt, columnsNamed } from "./columns";
import { withColumn, type Table } from "./table";
import { TERMINAL_VOCABULARY } from "./terminalColumns";

const WHOLES = [
  { role: "date", heading: "Date", parts: [/^year$/, /^month$/, /^day$/], joint: "-" },
  { role: "time", heading: "Time", parts: [/^(hour|hr|hh)$/, /^(minute|min)$/], joint: ":" },
] as const;

/** Adds a column that joins the parts, unless the file has one. */
export function withJoinedColumns(written: Table): Table {
  return WHOLES.reduce((table, { role, heading, parts, joint }) => {
    const columns = parts.map((part) => columnsNamed(table.headings, [part])[0]);
    const hasWhole = columnsNamed(table.headings, TERMINAL_VOCABULARY[role]).length > 0;
    if (hasWhole || columns.includes(undefined)) return table;
    return withColumn(
      table,
      heading,
      () => (row) => columns.map((column) => cellAt(row.cells, column)).join(joint),
    );
  }, written);
}

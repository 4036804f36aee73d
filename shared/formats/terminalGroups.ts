/** Reports that state the day, or the person, once above each group of rows. */
import { foldHeading } from "./columns";
import type { Row } from "./records";
import type { Table } from "./table";
import { findTerminalColumns } from "./terminalColumns";

/** A bare "Date" or "User ID" above a table may be when, or by whom, it was printed. */
const GROUPS = [
  { role: "date", heading: "Date", label: /^(attendance|att|punch|log)date$/ },
  { role: "person", heading: "Employee Code", label: /^(e|emp|employee)(code|id)$/ },
] as const;

/** What follows the label, in its own cell or the next filled one. */
function labelled({ cells }: Row, label: RegExp): string | undefined {
  const [first = "", next = ""] = cells.filter(Boolean);
  const [name = "", ...rest] = first.split(":");
  return label.test(foldHeading(name)) ? rest.join(":").trim() || next : undefined;
}

/** Gives such a report the column that it lacks. Any other table is returned as it is. */
export function withGroupColumn(table: Table): Table {
  for (const { role, heading, label } of GROUPS) {
    const opening = table.titles.map((row) => labelled(row, label)).findLast(Boolean);
    if (!opening || findTerminalColumns(table)[role] !== undefined) continue;
    const width = table.headings.length;
    const filledIn = function* (rows: Iterable<Row>): Generator<Row> {
      let value = opening;
      for (const row of rows) {
        const stated = labelled(row, label);
        value = stated ?? value;
        if (stated !== undefined) continue;
        const cells = Array.from({ length: width }, (_, column) => row.cells[column] ?? "");
        yield { line: row.line, cells: [...cells, value] };
      }
    };
    return {
      ...table,
      headings: [...table.headings, heading],
      sample: [...filledIn(table.sample)],
      rows: () => filledIn(table.rows()),
    };
  }
  return table;
}

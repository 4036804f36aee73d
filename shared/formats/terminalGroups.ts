/** Reports that state the day, or the person, once above each group of rows. */
import { foldHeading } from "./columns";
import type { Row } from "./records";
import { withColumn, type Table } from "./table";
import { findTerminalColumns } from "./terminalColumns";

/**
 * A bare "Date" or "User ID" above a table may be when, or by whom, it was printed, so it must be
 * seen to change.
 */
const GROUPS = [
  { role: "date", label: /^(attendance|att|punch|log)date$/, mustChange: false },
  { role: "date", label: /^date$/, mustChange: true },
  { role: "person", label: /^(e|emp|employee)(code|id)$/, mustChange: false },
  { role: "person", label: /^(employee|userid)$/, mustChange: true },
] as const;
const HEADINGS = { date: "Date", person: "Employee Code" };

/** What follows the label, in its own cell or the next filled one. */
function labelled({ cells }: Row, label: RegExp): string | undefined {
  const [first = "", next = ""] = cells.filter(Boolean);
  const [name = "", ...rest] = first.split(":");
  return label.test(foldHeading(name)) ? rest.join(":").trim() || next : undefined;
}

/** Gives such a report the column that it lacks. Any other table is returned as it is. */
export function withGroupColumn(table: Table): Table {
  for (const { role, label, mustChange } of GROUPS) {
    const opening = table.titles.map((row) => labelled(row, label)).findLast(Boolean);
    if (!opening || findTerminalColumns(table)[role] !== undefined) continue;
    if (mustChange && table.sample.every((row) => (labelled(row, label) ?? opening) === opening)) {
      continue;
    }
    return withColumn(table, HEADINGS[role], () => {
      let value = opening;
      return (row) => {
        const stated = labelled(row, label);
        value = stated ?? value;
        return stated === undefined ? value : undefined;
      };
    });
  }
  return table;
}

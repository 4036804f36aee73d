import type { TerminalImport } from "@shared/contract/imports";
import { academyTable, type Owned, type Schema } from "../columns";

export interface ImportsTables {
  imports: Owned & {
    id: string;
    fileName: string;
    /** The same for the same punches, so that an interrupted import can be taken up again. */
    fingerprint: string;
    status: TerminalImport["status"];
    rowCount: number;
    changed: number;
    firstDay: string | null;
    lastDay: string | null;
    daysTotal: number;
    daysDone: number;
    createdAt: number;
    createdBy: string;
  };
  punchSheets: Owned & { id: string; day: string; punches: string };
  importSheets: Owned & { importId: string; day: string; sheetId: string };
  /** `id` is a digest of the kind of file and its headings. */
  columnChoices: Owned & { id: string; choice: string };
}

export async function createImportsTables(schema: Schema): Promise<void> {
  await academyTable(schema, "imports", {
    columns: {
      id: "text",
      fileName: "text",
      fingerprint: "text",
      status: "text",
      rowCount: "int",
      changed: "int",
      firstDay: "text?",
      lastDay: "text?",
      daysTotal: "int",
      daysDone: "int",
      createdAt: "int",
      createdBy: "text",
    },
    indexes: [["createdAt", "id"]],
  });
  await academyTable(schema, "punchSheets", {
    columns: { id: "text", day: "text", punches: "text" },
    indexes: [["day"]],
  });
  await academyTable(schema, "importSheets", {
    columns: { importId: "text", day: "text", sheetId: "text" },
    key: ["importId", "day"],
    references: { importId: "imports", sheetId: "punchSheets" },
    indexes: [["sheetId"]],
  });
  await academyTable(schema, "columnChoices", { columns: { id: "text", choice: "text" } });
}

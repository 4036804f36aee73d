import type { JSONColumnType } from "kysely";
import type { AttendanceStatus, MarkMethod } from "@shared/rules/attendance";
import { academyTable, type Owned, type Schema } from "../columns";

type Made = Owned & {
  sessionId: string;
  swimmerId: string;
  markedAt: number;
  markedBy: string;
  id: string;
  method: MarkMethod;
  fill: boolean;
};
export type StoredPunch = [
  swimmerId: string,
  punchedAt: number,
  status: "present" | "late",
  markedAt: number,
  markedBy: string,
];

export interface AttendanceTables {
  /** Every mark that was ever sent. Rows are only added. */
  marks: Made & { status: AttendanceStatus | "cleared"; stampedAt: number; undoes: string | null };
  /** Each swimmer's earliest terminal punch for the session. An import writes them together. */
  punches: Owned & { sessionId: string; deciding: JSONColumnType<StoredPunch[]> };
  /** The mark in force, derived from the two above. A guest was not on the roster that day. */
  attendance: Made & { status: AttendanceStatus; guest: boolean };
  /** Each session's totals, derived from `attendance`, so that reports need not read every mark. */
  turnouts: Owned & {
    sessionId: string;
    present: number;
    late: number;
    extra: number;
    /** The session became held by a mark, so it is planned again when none is left. */
    heldByMarks: boolean;
  };
}

export async function createAttendanceTables(schema: Schema): Promise<void> {
  const made = {
    sessionId: "text",
    swimmerId: "text",
    status: "text",
    markedAt: "int",
    markedBy: "text",
    id: "text",
    method: "text",
    fill: "bool",
  } as const;
  const pair = ["sessionId", "swimmerId"];
  const references = { sessionId: "sessions", swimmerId: "swimmers" };
  await academyTable(schema, "marks", {
    columns: { ...made, stampedAt: "int", undoes: "text?" },
    key: [...pair, "id"],
    clustered: true,
    references: { sessionId: "sessions" },
    unique: [["id"]],
  });
  await academyTable(schema, "punches", {
    columns: { sessionId: "text", deciding: "json" },
    key: ["sessionId"],
    references: { sessionId: "sessions" },
  });
  await academyTable(schema, "attendance", {
    columns: { ...made, guest: "bool" },
    key: pair,
    clustered: true,
    references,
    indexesWhere: { guest: ["swimmerId"] },
  });
  await academyTable(schema, "turnouts", {
    columns: { sessionId: "text", present: "int", late: "int", extra: "int", heldByMarks: "bool" },
    key: ["sessionId"],
    clustered: true,
    references: { sessionId: "sessions" },
  });
}

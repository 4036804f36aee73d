import type { AttendanceStatus, MarkMethod } from "@shared/rules/attendance";
import { academyTable, type Owned, type Schema } from "../columns";

type Marked = Owned & { sessionId: string; swimmerId: string; markedAt: number; markedBy: string };
type Made = Marked & { id: string; method: MarkMethod; fill: boolean };

export interface AttendanceTables {
  /** Every mark that was ever sent. Rows are only added. */
  marks: Made & { status: AttendanceStatus | "cleared"; stampedAt: number; undoes: string | null };
  /** A swimmer's earliest terminal punch for a session, as the mark that it makes. */
  punches: Marked & { punchedAt: number; status: "present" | "late" };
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
  const marked = {
    sessionId: "text",
    swimmerId: "text",
    status: "text",
    markedAt: "int",
    markedBy: "text",
  } as const;
  const made = { ...marked, id: "text", method: "text", fill: "bool" } as const;
  const pair = ["sessionId", "swimmerId"];
  const references = { sessionId: "sessions", swimmerId: "swimmers" };
  const bySwimmer = ["swimmerId", "guest"];
  await academyTable(schema, "marks", {
    columns: { ...made, stampedAt: "int", undoes: "text?" },
    key: [...pair, "id"],
    clustered: true,
    references: { sessionId: "sessions" },
    unique: [["id"]],
  });
  await academyTable(schema, "punches", {
    columns: { ...marked, punchedAt: "int" },
    key: pair,
    clustered: true,
    references: { sessionId: "sessions" },
  });
  await academyTable(schema, "attendance", {
    columns: { ...made, guest: "bool" },
    key: pair,
    clustered: true,
    references,
    indexes: [bySwimmer],
  });
  await academyTable(schema, "turnouts", {
    columns: { sessionId: "text", present: "int", late: "int", extra: "int", heldByMarks: "bool" },
    key: ["sessionId"],
    clustered: true,
    references: { sessionId: "sessions" },
  });
}

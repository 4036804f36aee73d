import { academyTable, type Owned, type Schema } from "../columns";

export interface AttendanceTables {
  /** The mark in force for each session and swimmer. */
  attendance: Owned & {
    sessionId: string;
    swimmerId: string;
    status: "present" | "late" | "absent";
  };
}

export async function createAttendanceTables(schema: Schema): Promise<void> {
  await academyTable(schema, "attendance", {
    columns: { sessionId: "text", swimmerId: "text", status: "text" },
    key: ["sessionId", "swimmerId"],
    references: { sessionId: "sessions", swimmerId: "swimmers" },
  });
}

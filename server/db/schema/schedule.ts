import { academyTable, type Owned, type Schema } from "../columns";

export interface ScheduleTables {
  batches: Owned & { id: string; name: string; coachUid: string; capacity: number };
  /** Both days count; `lastDay` is null while the swimmer is still in the batch. */
  enrolments: Owned & {
    id: string;
    swimmerId: string;
    batchId: string;
    firstDay: string;
    lastDay: string | null;
  };
  sessions: Owned & {
    id: string;
    batchId: string;
    date: string;
    start: string;
    end: string;
    status: "planned" | "held" | "cancelled";
  };
}

export async function createScheduleTables(schema: Schema): Promise<void> {
  await academyTable(schema, "batches", {
    columns: { id: "text", name: "text", coachUid: "text", capacity: "int" },
  });
  await academyTable(schema, "enrolments", {
    columns: { id: "text", swimmerId: "text", batchId: "text", firstDay: "text", lastDay: "text?" },
    references: { swimmerId: "swimmers", batchId: "batches" },
    indexes: [
      ["swimmerId", "batchId"],
      ["batchId", "firstDay", "lastDay", "swimmerId"],
    ],
  });
  await academyTable(schema, "sessions", {
    columns: {
      id: "text",
      batchId: "text",
      date: "text",
      start: "text",
      end: "text",
      status: "text",
    },
    references: { batchId: "batches" },
    indexes: [
      ["date", "start"],
      ["batchId", "date"],
    ],
  });
}

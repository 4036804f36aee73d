import type { JSONColumnType } from "kysely";
import type { Period } from "@shared/contract/batches";
import type { Scheduled } from "@shared/rules/schedule";
import { academyTable, type Owned, type Schema } from "../columns";

export interface ScheduleTables {
  batches: Owned & {
    id: string;
    name: string;
    /** The coach of the timetable's latest period. */
    coachUid: string;
    capacity: number;
    startsOn: string;
    endsOn: string | null;
    archivedOn: string | null;
    timetable: JSONColumnType<Period[]>;
    generatedThrough: string;
  };
  /** Both days count; `lastDay` is null while the swimmer is still in the batch. */
  enrolments: Owned & {
    id: string;
    swimmerId: string;
    batchId: string;
    firstDay: string;
    lastDay: string | null;
    /** The batch that they left for this one, when the spell began with a move. */
    movedFrom: string | null;
  };
  sessions: Owned &
    Scheduled & {
      id: string;
      batchId: string;
      substituteUid: string | null;
      note: string;
      /** Given when it was cancelled by hand. */
      cancelReason: string;
      /** It is cancelled now, and is held again when restored. */
      wasHeld: boolean;
    };
  closures: Owned & {
    id: string;
    firstDay: string;
    lastDay: string;
    reason: string;
    batchIds: JSONColumnType<string[]>;
  };
}

export async function createScheduleTables(schema: Schema): Promise<void> {
  await academyTable(schema, "batches", {
    columns: {
      id: "text",
      name: "text",
      coachUid: "text",
      capacity: "int",
      startsOn: "text",
      endsOn: "text?",
      archivedOn: "text?",
      timetable: "json",
      generatedThrough: "text",
    },
  });
  await academyTable(schema, "enrolments", {
    columns: {
      id: "text",
      swimmerId: "text",
      batchId: "text",
      firstDay: "text",
      lastDay: "text?",
      movedFrom: "text?",
    },
    references: { swimmerId: "swimmers", batchId: "batches" },
    indexes: [
      ["swimmerId", "batchId", "firstDay", "lastDay"],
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
      coachUid: "text",
      substituteUid: "text?",
      note: "text",
      slotDate: "text?",
      slotStart: "text?",
      pinned: "bool",
      cancelledBy: "text?",
      cancelReason: "text",
      closureId: "text?",
      wasHeld: "bool",
    },
    clustered: true,
    references: { batchId: "batches" },
    indexes: [
      ["date", "start", "id", "status", "batchId"],
      ["batchId", "date", "status"],
      ["closureId"],
    ],
  });
  await academyTable(schema, "closures", {
    columns: { id: "text", firstDay: "text", lastDay: "text", reason: "text", batchIds: "json" },
  });
}

import type { JSONColumnType } from "kysely";
import { academyTable, type Owned, type Schema } from "../columns";

type Log = Owned & { id: string; swimmerId: string };

export interface LogsTables {
  activities: Log & {
    date: string;
    kind: "swim" | "dryland";
    distanceM: number;
    durationS: number;
    strokes: number | null;
    source: "manual" | "watch";
    laps: JSONColumnType<
      { n: number; distanceM: number; durationS: number; strokes: number | null }[]
    >;
  };
  healthMetrics: Log & {
    month: string;
    heightCm: number;
    weightKg: number;
    restingHr: number | null;
    vitaminD: number | null;
    b12: number | null;
    haemoglobin: number | null;
  };
  injuries: Log & {
    bodyPart: string;
    date: string;
    severity: "minor" | "moderate" | "severe";
    status: "active" | "recovering" | "cleared";
    notes: string;
    /** Decides what "Delete my data" keeps. */
    enteredBySwimmer: boolean;
  };
}

export async function createLogsTables(schema: Schema): Promise<void> {
  const log = { id: "text", swimmerId: "text" } as const;
  const references = { swimmerId: "swimmers" };
  await academyTable(schema, "activities", {
    columns: {
      ...log,
      date: "text",
      kind: "text",
      distanceM: "int",
      durationS: "int",
      strokes: "int?",
      source: "text",
      laps: "json",
    },
    references,
    indexes: [
      ["swimmerId", "date"],
      ["date", "id"],
      ["kind", "date", "distanceM"],
    ],
  });
  await academyTable(schema, "healthMetrics", {
    columns: {
      ...log,
      month: "text",
      heightCm: "real",
      weightKg: "real",
      restingHr: "int?",
      vitaminD: "real?",
      b12: "real?",
      haemoglobin: "real?",
    },
    references,
    unique: [["swimmerId", "month"]],
  });
  await academyTable(schema, "injuries", {
    columns: {
      ...log,
      bodyPart: "text",
      date: "text",
      severity: "text",
      status: "text",
      notes: "text",
      enteredBySwimmer: "bool",
    },
    references,
    indexes: [["swimmerId", "status"]],
  });
}

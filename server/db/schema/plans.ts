import type { JSONColumnType } from "kysely";
import type { PlanType } from "@shared/contract/plans";
import type { WorkoutRow } from "@shared/contract/workout";
import { academyTable, type Owned, type Schema } from "../columns";

type Workout = Owned & {
  id: string;
  title: string;
  type: PlanType;
  sets: JSONColumnType<WorkoutRow[]>;
  distanceM: number;
};

export interface PlansTables {
  /** A plan has a date or a session, never both, so it follows its session with no write. */
  plans: Workout & {
    date: string | null;
    sessionId: string | null;
    createdBy: string;
    copiedFromId: string | null;
  };
  planTemplates: Workout;
  planBatches: Owned & { planId: string; batchId: string };
  planSwimmers: Owned & { planId: string; swimmerId: string };
  /** The swimmer may have deleted the activity since. */
  planCompletions: Owned & {
    planId: string;
    swimmerId: string;
    doneAt: number;
    note: string;
    activityId: string | null;
  };
}

export async function createPlansTables(schema: Schema): Promise<void> {
  const workout = {
    id: "text",
    title: "text",
    type: "text",
    sets: "json",
    distanceM: "int",
  } as const;
  await academyTable(schema, "plans", {
    columns: {
      ...workout,
      date: "text?",
      sessionId: "text?",
      createdBy: "text",
      copiedFromId: "text?",
    },
    references: { sessionId: "sessions" },
    indexes: [["date"], ["sessionId"]],
  });
  await academyTable(schema, "planTemplates", { columns: workout });
  await academyTable(schema, "planBatches", {
    columns: { planId: "text", batchId: "text" },
    key: ["planId", "batchId"],
    references: { planId: "plans", batchId: "batches" },
    indexes: [["batchId"]],
  });
  const perSwimmer = {
    key: ["planId", "swimmerId"],
    references: { planId: "plans", swimmerId: "swimmers" },
    indexes: [["swimmerId"]],
  };
  await academyTable(schema, "planSwimmers", {
    ...perSwimmer,
    columns: { planId: "text", swimmerId: "text" },
  });
  await academyTable(schema, "planCompletions", {
    ...perSwimmer,
    columns: {
      planId: "text",
      swimmerId: "text",
      doneAt: "int",
      note: "text",
      activityId: "text?",
    },
  });
}

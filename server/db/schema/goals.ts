import type { Selectable } from "kysely";
import type { Medal, MeetLevel } from "@shared/contract/competitions";
import type { GoalOutcome, GoalTerms } from "@shared/contract/goals";
import type { Result } from "@shared/contract/results";
import { academyTable, type Owned, type Schema } from "../columns";

type Authored = Owned & {
  id: string;
  swimmerId: string;
  /** The swimmer entered it, not staff. */
  selfRecorded: boolean;
  createdBy: string;
};

export interface GoalsTables {
  /** `announcedTarget` is the target whose achievement has been announced. */
  goals: Authored & Omit<GoalTerms, "selfSet"> & GoalOutcome & { announcedTarget: number | null };
  /** Time trials and competition results. A trial has no meet, level or rank. */
  results: Authored &
    Omit<Result, "swimmerName" | "personalBest"> & {
      meet: string | null;
      level: MeetLevel | null;
      rank: number | null;
      medal: Medal;
      feedback: string;
    };
}
export type GoalRow = Selectable<GoalsTables["goals"]>;
export type ResultRow = Selectable<GoalsTables["results"]>;

export async function createGoalsTables(schema: Schema): Promise<void> {
  const authored = {
    id: "text",
    swimmerId: "text",
    selfRecorded: "bool",
    createdBy: "text",
  } as const;
  const references = { swimmerId: "swimmers" };
  await academyTable(schema, "goals", {
    columns: {
      ...authored,
      metric: "text",
      event: "text?",
      course: "text?",
      baseline: "real",
      target: "real",
      startsOn: "text",
      deadline: "text",
      current: "real",
      currentOn: "text?",
      lastResultOn: "text?",
      resultCount: "int",
      achievedOn: "text?",
      onTrackUntil: "text?",
      announcedTarget: "real?",
    },
    references,
    indexes: [
      ["swimmerId", "metric", "deadline"],
      ["onTrackUntil", "swimmerId"],
      // Covers all that the board groups by.
      [
        "deadline",
        "id",
        "swimmerId",
        "metric",
        "startsOn",
        "achievedOn",
        "lastResultOn",
        "onTrackUntil",
      ],
    ],
  });
  await academyTable(schema, "results", {
    columns: {
      ...authored,
      source: "text",
      event: "text",
      course: "text",
      date: "text",
      timeMs: "int",
      disqualified: "bool",
      confirmed: "bool",
      meet: "text?",
      level: "text?",
      rank: "int?",
      medal: "text",
      feedback: "text",
    },
    references,
    indexes: [
      ["swimmerId", "event", "course"],
      ["source", "date", "id"],
    ],
  });
}

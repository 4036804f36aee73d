import { goalsApi } from "@shared/contract/goals";
import { suggestBaselines } from "../services/goals/baselines";
import { readBoard } from "../services/goals/board";
import { listGoals, readGoalPage } from "../services/goals/read";
import { createGoal, createGoals, deleteGoal, updateGoal } from "../services/goals/write";
import { resultsRoutes } from "./results";
import { EVERYONE, type Route, route, STAFF } from "./route";

const oneGoal = { roles: EVERYONE, record: "goals" } as const;

export const goalsRoutes: Route[] = [
  route(goalsApi.list, { roles: EVERYONE }, ({ ctx, query }) => listGoals(ctx, query)),
  route(goalsApi.board, { roles: STAFF }, ({ ctx, query }) => readBoard(ctx, query)),
  route(goalsApi.baselines, { roles: EVERYONE }, async ({ ctx, query }) => ({
    items: await suggestBaselines(ctx, query),
    next: null,
  })),
  route(goalsApi.create, { roles: EVERYONE }, ({ ctx, body }) => createGoal(ctx, body)),
  route(goalsApi.createMany, { roles: STAFF }, async ({ ctx, body }) => ({
    items: await createGoals(ctx, body),
    next: null,
  })),
  route(goalsApi.get, oneGoal, ({ ctx, record }) => readGoalPage(ctx, record)),
  route(goalsApi.update, oneGoal, ({ ctx, record, body }) => updateGoal(ctx, record, body)),
  route(goalsApi.remove, oneGoal, ({ ctx, record }) => deleteGoal(ctx, record)),
  ...resultsRoutes,
];

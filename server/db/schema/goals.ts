import type { Schema } from "../columns";

export type GoalsTables = Record<never, never>;

export async function createGoalsTables(_schema: Schema): Promise<void> {}

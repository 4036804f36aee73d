import type { Schema } from "../columns";

export type PlansTables = Record<never, never>;

export async function createPlansTables(_schema: Schema): Promise<void> {}

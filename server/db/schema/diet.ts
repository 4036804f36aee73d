import type { Schema } from "../columns";

export type DietTables = Record<never, never>;

export async function createDietTables(_schema: Schema): Promise<void> {}

import type { Schema } from "../columns";

export type FeesTables = Record<never, never>;

export async function createFeesTables(_schema: Schema): Promise<void> {}

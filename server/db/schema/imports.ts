import type { Schema } from "../columns";

export type ImportsTables = Record<never, never>;

export async function createImportsTables(_schema: Schema): Promise<void> {}

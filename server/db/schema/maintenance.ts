import type { Schema } from "../columns";

export type MaintenanceTables = Record<never, never>;

export async function createMaintenanceTables(_schema: Schema): Promise<void> {}

import type { Schema } from "../columns";

export type AttendanceTables = Record<never, never>;

export async function createAttendanceTables(_schema: Schema): Promise<void> {}

import type { Area } from "../manifest";

export type FeesParams = {
  Invoices: { status?: "due" | "overdue" | "paid" | "void"; batchId?: string } | undefined;
};

export const fees: Area<FeesParams> = {
  screens: {},
};

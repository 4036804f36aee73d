import type { Area } from "../manifest";

export type UpkeepParams = {
  Tickets: { batchId?: string } | undefined;
};

export const upkeep: Area<UpkeepParams> = {
  screens: {},
};

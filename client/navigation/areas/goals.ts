import type { Area } from "../manifest";

export type GoalsParams = {
  GoalsBoard: { batchId?: string } | undefined;
};

export const goals: Area<GoalsParams> = {
  screens: {},
};

import type { Area } from "../manifest";

export type ScheduleParams = {
  Session: { sessionId: string };
  BatchForm: { batchId?: string } | undefined;
};

export const schedule: Area<ScheduleParams> = {
  screens: {},
};

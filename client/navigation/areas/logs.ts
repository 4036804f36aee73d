import type { Area } from "../manifest";

export type LogsParams = {
  ActivityForm: { swimmerId?: string } | undefined;
};

export const logs: Area<LogsParams> = {
  screens: {},
};

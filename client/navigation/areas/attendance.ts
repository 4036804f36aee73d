import type { Area } from "../manifest";

export type AttendanceParams = {
  Register: { sessionId: string };
  AttendanceReports: { batchId?: string } | undefined;
};

export const attendance: Area<AttendanceParams> = {
  screens: {},
};

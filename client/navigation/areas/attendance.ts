import { t } from "i18next";
import { type Area, EVERYONE, STAFF, SWIMMER } from "../manifest";

export type AttendanceParams = {
  Register: { sessionId: string };
  AttendanceReports: { batchId?: string } | undefined;
};

export const attendance: Area<AttendanceParams> = {
  screens: {
    Register: {
      path: "sessions/:sessionId/register",
      roles: STAFF,
      load: () => import("@/screens/attendance/RegisterScreen"),
    },
    AttendanceReports: {
      path: "attendance",
      roles: STAFF,
      load: () => import("@/screens/attendance/AttendanceReportsScreen"),
    },
  },
  moreRows: [
    {
      group: "training",
      order: 12,
      roles: STAFF,
      icon: "check-square",
      title: () => t("attendance:title"),
      hint: () => t("attendance:reports.hint"),
      open: (navigation) => navigation.navigate("AttendanceReports"),
    },
    {
      group: "training",
      order: 12,
      roles: SWIMMER,
      icon: "check-square",
      title: () => t("attendance:title"),
      hint: () => t("attendance:panel.hint"),
      open: (navigation, swimmerId = "") =>
        navigation.navigate("Swimmer", { swimmerId, tab: "attendance" }),
    },
  ],
  panels: [
    {
      tab: "attendance",
      order: 10,
      roles: EVERYONE,
      load: () => import("@/components/attendance/AttendancePanel"),
    },
  ],
};

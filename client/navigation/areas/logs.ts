import { t } from "i18next";
import { type Area, EVERYONE, type Link, SWIMMER } from "../manifest";

/** `recordId` opens a record that exists. */
type ForRecord = { swimmerId: string; recordId?: string };

export type LogsParams = {
  ActivityForm: ForRecord;
  HealthForm: ForRecord;
  InjuryForm: ForRecord;
  WatchSync: { swimmerId: string };
};

const openOwn =
  (screen: keyof LogsParams): Link["open"] =>
  (navigation, swimmerId) => {
    if (swimmerId) navigation.navigate(screen, { swimmerId });
  };

export const logs: Area<LogsParams> = {
  screens: {
    ActivityForm: {
      path: "swimmers/:swimmerId/activity",
      roles: EVERYONE,
      load: () => import("@/screens/logs/ActivityFormScreen"),
    },
    HealthForm: {
      path: "swimmers/:swimmerId/health",
      roles: EVERYONE,
      load: () => import("@/screens/logs/HealthFormScreen"),
    },
    InjuryForm: {
      path: "swimmers/:swimmerId/injury",
      roles: EVERYONE,
      load: () => import("@/screens/logs/InjuryFormScreen"),
    },
    WatchSync: {
      path: "swimmers/:swimmerId/watch",
      roles: EVERYONE,
      load: () => import("@/screens/logs/WatchSyncScreen"),
    },
  },
  tabs: [{ name: "Log", roles: SWIMMER, load: () => import("@/screens/logs/LogScreen") }],
  addActions: [
    {
      tabs: ["Log", "Home"],
      order: 50,
      roles: SWIMMER,
      icon: "droplet",
      logView: "activity",
      title: () => t("logs:activity.new"),
      hint: () => t("logs:activity.hint"),
      open: openOwn("ActivityForm"),
    },
    {
      tabs: ["Log", "Home"],
      order: 52,
      roles: SWIMMER,
      icon: "watch",
      logView: "activity",
      title: () => t("logs:watch.title"),
      hint: () => t("logs:watch.hint"),
      open: openOwn("WatchSync"),
    },
    {
      tabs: ["Log"],
      order: 53,
      roles: SWIMMER,
      icon: "heart",
      logView: "health",
      title: () => t("logs:health.new"),
      hint: () => t("logs:health.hint"),
      open: openOwn("HealthForm"),
    },
    {
      tabs: ["Log"],
      order: 54,
      roles: SWIMMER,
      icon: "shield",
      logView: "injuries",
      title: () => t("logs:injury.new"),
      hint: () => t("logs:injury.hint"),
      open: openOwn("InjuryForm"),
    },
  ],
  panels: [
    {
      tab: "activity",
      order: 10,
      roles: EVERYONE,
      load: () => import("@/components/logs/ActivityPanel"),
    },
    {
      tab: "health",
      order: 10,
      roles: EVERYONE,
      load: () => import("@/components/logs/HealthPanel"),
    },
    {
      tab: "injuries",
      order: 10,
      roles: EVERYONE,
      load: () => import("@/components/logs/InjuriesPanel"),
    },
  ],
};

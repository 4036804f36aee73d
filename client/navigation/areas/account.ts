import { t } from "i18next";
import { ADMIN, type Area, EVERYONE, STAFF, SWIMMER } from "../manifest";

export type AccountParams = {
  SignIn: undefined;
  FirstRun: undefined;
  AddMembership: undefined;
  Settings: undefined;
  AcademySettings: undefined;
  Coaches: undefined;
  DeleteMyData: undefined;
  DeleteAcademy: undefined;
  Sync: undefined;
  Notifications: undefined;
};

export const account: Area<AccountParams> = {
  screens: {
    SignIn: {
      path: "sign-in",
      roles: ["signedOut"],
      load: () => import("@/screens/account/SignInScreen"),
    },
    FirstRun: {
      path: "welcome",
      roles: ["noMember"],
      load: () => import("@/screens/account/FirstRunScreen"),
    },
    AddMembership: {
      path: "settings/add",
      roles: EVERYONE,
      load: () => import("@/screens/account/FirstRunScreen"),
    },
    Settings: {
      path: "settings",
      roles: EVERYONE,
      load: () => import("@/screens/account/SettingsScreen"),
    },
    AcademySettings: {
      path: "settings/academy",
      roles: ADMIN,
      load: () => import("@/screens/account/AcademySettingsScreen"),
    },
    Coaches: {
      path: "coaches",
      roles: STAFF,
      load: () => import("@/screens/account/CoachesScreen"),
    },
    DeleteMyData: {
      path: "settings/delete-my-data",
      roles: SWIMMER,
      load: () => import("@/screens/account/DeleteMyDataScreen"),
    },
    DeleteAcademy: {
      path: "settings/delete-academy",
      roles: ADMIN,
      load: () => import("@/screens/account/DeleteAcademyScreen"),
    },
    Sync: { path: "sync", roles: EVERYONE, load: () => import("@/screens/account/SyncScreen") },
    Notifications: {
      path: "notifications",
      roles: EVERYONE,
      load: () => import("@/screens/account/NotificationsScreen"),
    },
  },
  moreRows: [
    {
      group: "academy",
      order: 90,
      roles: ADMIN,
      icon: "users",
      title: () => t("account:coaches.title"),
      hint: () => t("account:coaches.hint"),
      open: (navigation) => navigation.navigate("Coaches"),
    },
    {
      group: "account",
      order: 10,
      roles: EVERYONE,
      icon: "bell",
      title: () => t("account:notifications.title"),
      hint: () => t("account:notifications.hint"),
      open: (navigation) => navigation.navigate("Notifications"),
    },
    {
      group: "account",
      order: 20,
      roles: EVERYONE,
      icon: "settings",
      title: () => t("account:settings.title"),
      hint: () => t("account:settings.hint"),
      open: (navigation) => navigation.navigate("Settings"),
    },
  ],
};

import { t } from "i18next";
import { EVERYONE, STAFF, SWIMMER, type Area, type PanelTab } from "../manifest";

export type SwimmersParams = {
  Swimmer: { swimmerId: string; tab?: PanelTab };
  SwimmerForm: { swimmerId?: string; batchId?: string } | undefined;
  IdCard: { swimmerId: string };
  SwimmerLogin: { swimmerId: string };
};

export const swimmers: Area<SwimmersParams> = {
  screens: {
    Swimmer: {
      path: "swimmers/:swimmerId",
      roles: EVERYONE,
      load: () => import("@/screens/swimmers/SwimmerScreen"),
    },
    SwimmerForm: {
      path: "swimmer-form",
      roles: STAFF,
      load: () => import("@/screens/swimmers/SwimmerFormScreen"),
    },
    IdCard: {
      path: "swimmers/:swimmerId/card",
      roles: EVERYONE,
      load: () => import("@/screens/swimmers/IdCardScreen"),
    },
    SwimmerLogin: {
      path: "swimmers/:swimmerId/login",
      roles: STAFF,
      load: () => import("@/screens/swimmers/SwimmerLoginScreen"),
    },
  },
  tabs: [
    { name: "Swimmers", roles: STAFF, load: () => import("@/screens/swimmers/SwimmersScreen") },
  ],
  addActions: [
    {
      tabs: ["Home", "Swimmers"],
      order: 5,
      roles: STAFF,
      icon: "user-plus",
      title: () => t("swimmers:register"),
      hint: () => t("swimmers:registerHint"),
      open: (navigation) => navigation.navigate("SwimmerForm"),
    },
  ],
  moreRows: [
    {
      group: "training",
      order: 1,
      roles: SWIMMER,
      icon: "user",
      title: () => t("swimmers:profile.own"),
      hint: () => t("swimmers:profile.ownHint"),
      open: (navigation, swimmerId = "") => navigation.navigate("Swimmer", { swimmerId }),
    },
    {
      group: "academy",
      order: 1,
      roles: SWIMMER,
      icon: "maximize",
      title: () => t("swimmers:card.title"),
      hint: () => t("swimmers:card.hint"),
      open: (navigation, swimmerId = "") => navigation.navigate("IdCard", { swimmerId }),
    },
  ],
  panels: [
    {
      tab: "overview",
      order: 0,
      roles: EVERYONE,
      load: () => import("@/components/swimmers/NoticesPanel"),
    },
    {
      tab: "overview",
      order: 1000,
      roles: EVERYONE,
      load: () => import("@/components/swimmers/DetailsPanel"),
    },
  ],
};

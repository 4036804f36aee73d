import { t } from "i18next";
import { STAFF, type Area } from "../manifest";

export type ImportsParams = {
  TerminalImport: undefined;
  SwimmerImport: undefined;
};

export const imports: Area<ImportsParams> = {
  screens: {
    TerminalImport: {
      path: "imports/terminal",
      roles: STAFF,
      load: () => import("@/screens/imports/TerminalImportScreen"),
    },
    SwimmerImport: {
      path: "imports/swimmers",
      roles: STAFF,
      load: () => import("@/screens/imports/SwimmerImportScreen"),
    },
  },
  moreRows: [
    {
      group: "training",
      order: 40,
      roles: STAFF,
      icon: "hard-drive",
      title: () => t("imports:terminal.title"),
      hint: () => t("imports:terminal.hint"),
      open: (navigation) => navigation.navigate("TerminalImport"),
    },
  ],
  addActions: [
    {
      tabs: ["Swimmers"],
      order: 20,
      roles: STAFF,
      icon: "upload",
      title: () => t("imports:list.title"),
      hint: () => t("imports:list.hint"),
      open: (navigation) => navigation.navigate("SwimmerImport"),
    },
  ],
};

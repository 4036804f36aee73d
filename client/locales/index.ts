import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./en/account.json";
import attendance from "./en/attendance.json";
import common from "./en/common.json";
import fees from "./en/fees.json";
import goals from "./en/goals.json";
import home from "./en/home.json";
import imports from "./en/imports.json";
import logs from "./en/logs.json";
import plans from "./en/plans.json";
import schedule from "./en/schedule.json";
import swimmers from "./en/swimmers.json";
import upkeep from "./en/upkeep.json";

const en = {
  common,
  home,
  swimmers,
  account,
  schedule,
  attendance,
  imports,
  plans,
  goals,
  fees,
  logs,
  upkeep,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  initAsync: false,
  // React already shows every value as text.
  interpolation: { escapeValue: false },
});

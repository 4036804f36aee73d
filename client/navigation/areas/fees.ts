import { t } from "i18next";
import type { InvoiceStatus } from "@shared/contract/fees";
import { ADMIN, type Area, EVERYONE, STAFF, SWIMMER } from "../manifest";

/** An invoice's `swimmerId` and a meal's `date` find them in the lists stored on the device. */
export type FeesParams = {
  Invoices: { status?: InvoiceStatus; batchId?: string } | undefined;
  Invoice: { invoiceId: string; swimmerId?: string };
  FeePlans: undefined;
  FeePlan: { feePlanId: string };
  Gateway: undefined;

  MealForm: { swimmerId: string; date?: string; mealId?: string };
  Foods: undefined;
};

export const fees: Area<FeesParams> = {
  screens: {
    Invoices: {
      path: "fees",
      roles: EVERYONE,
      load: () => import("@/screens/fees/InvoicesScreen"),
    },
    Invoice: {
      path: "invoices/:invoiceId",
      roles: EVERYONE,
      load: () => import("@/screens/fees/InvoiceScreen"),
    },
    FeePlans: {
      path: "fee-plans",
      roles: STAFF,
      load: () => import("@/screens/fees/FeePlansScreen"),
    },
    FeePlan: {
      path: "fee-plans/:feePlanId",
      roles: STAFF,
      load: () => import("@/screens/fees/FeePlanScreen"),
    },
    Gateway: {
      path: "online-payments",
      roles: ADMIN,
      load: () => import("@/screens/fees/GatewayScreen"),
    },

    MealForm: {
      path: "swimmers/:swimmerId/meal",
      roles: EVERYONE,
      load: () => import("@/screens/diet/MealFormScreen"),
    },
    Foods: { path: "foods", roles: STAFF, load: () => import("@/screens/diet/FoodsScreen") },
  },
  moreRows: [
    {
      group: "academy",
      order: 10,
      roles: EVERYONE,
      icon: "credit-card",
      title: () => t("fees:title"),
      hint: () => t("fees:hint"),
      open: (navigation) => navigation.navigate("Invoices"),
    },
    {
      group: "academy",
      order: 11,
      roles: STAFF,
      icon: "tag",
      title: () => t("fees:plans.title"),
      hint: () => t("fees:plans.hint"),
      open: (navigation) => navigation.navigate("FeePlans"),
    },
    {
      group: "academy",
      order: 12,
      roles: ADMIN,
      icon: "link",
      title: () => t("fees:gateway.title"),
      hint: () => t("fees:gateway.hint"),
      open: (navigation) => navigation.navigate("Gateway"),
    },
    {
      group: "training",
      order: 80,
      roles: STAFF,
      icon: "coffee",
      title: () => t("fees:foods.title"),
      hint: () => t("fees:foods.hint"),
      open: (navigation) => navigation.navigate("Foods"),
    },
  ],
  addActions: [
    {
      tabs: ["Home", "Log"],
      order: 51,
      roles: SWIMMER,
      icon: "coffee",
      logView: "diet",
      title: () => t("fees:meal.new"),
      hint: () => t("fees:meal.newHint"),
      open: (navigation, swimmerId = "") => navigation.navigate("MealForm", { swimmerId }),
    },
  ],
  panels: [
    { tab: "fees", order: 10, roles: EVERYONE, load: () => import("@/components/fees/FeesPanel") },
    { tab: "diet", order: 10, roles: EVERYONE, load: () => import("@/components/diet/DietPanel") },
  ],
};

import { t } from "i18next";
import { type Area, STAFF } from "../manifest";

export type ScheduleParams = {
  Session: { sessionId: string };
  ExtraSession: { date?: string } | undefined;
  Batches: undefined;
  Batch: { batchId: string };
  BatchForm: { batchId?: string } | undefined;
  Closures: undefined;
  ClosureForm: undefined;
};

export const schedule: Area<ScheduleParams> = {
  screens: {
    Session: {
      path: "sessions/:sessionId",
      roles: STAFF,
      load: () => import("@/screens/schedule/SessionScreen"),
    },
    ExtraSession: {
      path: "extra-session",
      roles: STAFF,
      load: () => import("@/screens/schedule/ExtraSessionScreen"),
    },
    Batches: {
      path: "batches",
      roles: STAFF,
      load: () => import("@/screens/schedule/BatchesScreen"),
    },
    Batch: {
      path: "batches/:batchId",
      roles: STAFF,
      load: () => import("@/screens/schedule/BatchScreen"),
    },
    BatchForm: {
      path: "batch-form",
      roles: STAFF,
      load: () => import("@/screens/schedule/BatchFormScreen"),
    },
    Closures: {
      path: "closures",
      roles: STAFF,
      load: () => import("@/screens/schedule/ClosuresScreen"),
    },
    ClosureForm: {
      path: "closure-form",
      roles: STAFF,
      load: () => import("@/screens/schedule/ClosureFormScreen"),
    },
  },
  tabs: [
    { name: "Schedule", roles: STAFF, load: () => import("@/screens/schedule/ScheduleScreen") },
  ],
  moreRows: [
    {
      group: "training",
      order: 10,
      roles: STAFF,
      icon: "layers",
      title: () => t("schedule:batches.title"),
      hint: () => t("schedule:batches.hint"),
      open: (navigation) => navigation.navigate("Batches"),
    },
    {
      group: "training",
      order: 20,
      roles: STAFF,
      icon: "slash",
      title: () => t("schedule:closures.title"),
      hint: () => t("schedule:closures.hint"),
      open: (navigation) => navigation.navigate("Closures"),
    },
  ],
  addActions: [
    {
      tabs: ["Home", "Schedule"],
      order: 20,
      roles: STAFF,
      icon: "layers",
      title: () => t("schedule:batch.new"),
      hint: () => t("schedule:batch.newHint"),
      open: (navigation) => navigation.navigate("BatchForm"),
    },
    {
      tabs: ["Schedule"],
      order: 21,
      roles: STAFF,
      icon: "calendar",
      title: () => t("schedule:extra.title"),
      hint: () => t("schedule:extra.hint"),
      open: (navigation) => navigation.navigate("ExtraSession"),
    },
    {
      tabs: ["Schedule"],
      order: 30,
      roles: STAFF,
      icon: "slash",
      title: () => t("schedule:closures.new"),
      hint: () => t("schedule:closures.hint"),
      open: (navigation) => navigation.navigate("ClosureForm"),
    },
  ],
};

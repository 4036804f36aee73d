import { t } from "i18next";
import { type Area, EVERYONE, STAFF, SWIMMER } from "../manifest";

/** A plan's `date` finds it among the weeks stored on the device. */
export type PlansParams = {
  Plans: { date?: string } | undefined;
  Plan: { planId: string; date?: string };
  PlanEditor:
    | { sessionId?: string; planId?: string; copyOf?: string; templateId?: string; date?: string }
    | undefined;
  PlanTemplates: undefined;
  PlanTemplateEditor: { templateId?: string } | undefined;
  Deck: { sessionId: string };
};

export const plans: Area<PlansParams> = {
  screens: {
    Plans: { path: "plans", roles: STAFF, load: () => import("@/screens/plans/PlansScreen") },
    Plan: {
      path: "plans/:planId",
      roles: EVERYONE,
      load: () => import("@/screens/plans/PlanScreen"),
    },
    PlanEditor: {
      path: "plan-editor",
      roles: STAFF,
      load: () => import("@/screens/plans/PlanEditorScreen"),
    },
    PlanTemplates: {
      path: "plan-templates",
      roles: STAFF,
      load: () => import("@/screens/plans/PlanTemplatesScreen"),
    },
    PlanTemplateEditor: {
      path: "plan-template-editor",
      roles: STAFF,
      load: () => import("@/screens/plans/PlanTemplateEditorScreen"),
    },
    Deck: {
      path: "sessions/:sessionId/deck",
      roles: STAFF,
      load: () => import("@/screens/plans/DeckScreen"),
    },
  },
  tabs: [
    { name: "Training", roles: SWIMMER, load: () => import("@/screens/plans/TrainingScreen") },
  ],
  moreRows: [
    {
      group: "training",
      order: 15,
      roles: STAFF,
      icon: "clipboard",
      title: () => t("plans:title"),
      hint: () => t("plans:hint"),
      open: (navigation) => navigation.navigate("Plans"),
    },
  ],
  addActions: [
    {
      tabs: ["Home", "Schedule"],
      order: 25,
      roles: STAFF,
      icon: "clipboard",
      title: () => t("plans:editor.new"),
      hint: () => t("plans:editor.newHint"),
      open: (navigation) => navigation.navigate("PlanEditor"),
    },
  ],
};

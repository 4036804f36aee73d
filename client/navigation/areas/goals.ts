import { t } from "i18next";
import type { Course } from "@shared/contract/fields";
import type { GoalLink } from "@/hooks/goals";
import { type Area, EVERYONE, STAFF, SWIMMER } from "../manifest";

type ForBatch = { batchId?: string } | undefined;

export type GoalsParams = {
  GoalsBoard: ForBatch;
  Goal: GoalLink;
  /** `goalId` edits a goal; `afterGoalId` starts the next from an achieved one. */
  GoalForm: (Partial<GoalLink> & { afterGoalId?: string }) | undefined;
  BatchGoal: ForBatch;
  TrialForm: { swimmerId?: string; trialId?: string; event?: string; course?: Course } | undefined;
  BatchTrial: ForBatch;
  Compare: { swimmerId?: string } | undefined;
  BatchPerformance: ForBatch;
  Competitions: { batchId?: string; show?: "unconfirmed" } | undefined;
  CompetitionForm: { swimmerId?: string; competitionId?: string } | undefined;
};

export const goals: Area<GoalsParams> = {
  screens: {
    GoalsBoard: {
      path: "goals",
      roles: STAFF,
      load: () => import("@/screens/goals/GoalsBoardScreen"),
    },
    Goal: {
      path: "goals/:goalId",
      roles: EVERYONE,
      load: () => import("@/screens/goals/GoalScreen"),
    },
    GoalForm: {
      path: "goal-form",
      roles: EVERYONE,
      load: () => import("@/screens/goals/GoalFormScreen"),
    },
    BatchGoal: {
      path: "batch-goal",
      roles: STAFF,
      load: () => import("@/screens/goals/BatchGoalScreen"),
    },
    TrialForm: {
      path: "trial-form",
      roles: STAFF,
      load: () => import("@/screens/goals/TrialFormScreen"),
    },
    BatchTrial: {
      path: "batch-trial",
      roles: STAFF,
      load: () => import("@/screens/goals/BatchTrialScreen"),
    },
    Compare: { path: "compare", roles: STAFF, load: () => import("@/screens/goals/CompareScreen") },
    BatchPerformance: {
      path: "batch-performance",
      roles: STAFF,
      load: () => import("@/screens/goals/BatchPerformanceScreen"),
    },
    Competitions: {
      path: "competitions",
      roles: STAFF,
      load: () => import("@/screens/goals/CompetitionsScreen"),
    },
    CompetitionForm: {
      path: "competition-form",
      roles: EVERYONE,
      load: () => import("@/screens/goals/CompetitionFormScreen"),
    },
  },
  tabs: [
    { name: "Progress", roles: STAFF, load: () => import("@/screens/goals/GoalsBoardScreen") },
    { name: "Progress", roles: SWIMMER, load: () => import("@/screens/goals/OwnProgressScreen") },
  ],
  addActions: [
    {
      tabs: ["Progress", "Home"],
      order: 40,
      roles: STAFF,
      icon: "list",
      title: () => t("goals:batchTrial.title"),
      hint: () => t("goals:batchTrial.hint"),
      open: (navigation) => navigation.navigate("BatchTrial"),
    },
    {
      tabs: ["Progress"],
      order: 41,
      roles: STAFF,
      icon: "clock",
      title: () => t("goals:trial.title"),
      hint: () => t("goals:trial.hint"),
      open: (navigation) => navigation.navigate("TrialForm"),
    },
    {
      tabs: ["Progress"],
      order: 42,
      roles: EVERYONE,
      icon: "target",
      title: () => t("goals:goal.title"),
      hint: () => t("goals:goal.hint"),
      open: (navigation) => navigation.navigate("GoalForm"),
    },
    {
      tabs: ["Progress"],
      order: 43,
      roles: STAFF,
      icon: "users",
      title: () => t("goals:batchGoal.title"),
      hint: () => t("goals:batchGoal.hint"),
      open: (navigation) => navigation.navigate("BatchGoal"),
    },
    {
      tabs: ["Progress"],
      order: 44,
      roles: EVERYONE,
      icon: "award",
      title: () => t("goals:competition.new"),
      hint: () => t("goals:competition.hint"),
      open: (navigation) => navigation.navigate("CompetitionForm"),
    },
  ],
  panels: [
    {
      tab: "overview",
      order: 20,
      roles: EVERYONE,
      load: () => import("@/components/goals/GoalsPanel"),
    },
    {
      tab: "trials",
      order: 10,
      roles: EVERYONE,
      load: () => import("@/components/goals/TrialsPanel"),
    },
    {
      tab: "competitions",
      order: 10,
      roles: EVERYONE,
      load: () => import("@/components/goals/CompetitionsPanel"),
    },
  ],
};

import type { ComponentType } from "react";
import { deferred } from "@/components";
import SessionsAtHand from "@/components/attendance/SessionsAtHand";
import TodaysPlanSection from "@/components/plans/TodaysPlanSection";
import KeepScheduleOffline from "@/components/schedule/KeepScheduleOffline";
import NextSessionSection from "@/components/schedule/NextSessionSection";
import { EVERYONE, type Placed, STAFF, SWIMMER } from "@/navigation/manifest";

const OwnGoalsSection = deferred(() => import("@/components/goals/OwnGoalsSection"), null);
const KeepSwimmersOffline = deferred(
  () => import("@/components/swimmers/KeepSwimmersOffline"),
  null,
);

/** What the areas add to Home. Those at its top start with the app, and do not load on demand. */
export const HOME_SECTIONS: (Placed & { Component: ComponentType<{ batchId?: string }> })[] = [
  { order: 5, roles: STAFF, Component: SessionsAtHand },
  { order: 10, roles: SWIMMER, Component: NextSessionSection },
  { order: 15, roles: EVERYONE, Component: TodaysPlanSection },
  { order: 40, roles: SWIMMER, Component: OwnGoalsSection },
  { order: 90, roles: STAFF, Component: KeepScheduleOffline },
  { order: 1000, roles: STAFF, Component: KeepSwimmersOffline },
];

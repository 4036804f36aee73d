import type { Kysely } from "kysely";
import type { CoreTables } from "./core";
import type { ScheduleTables } from "./schedule";
import type { LogsTables } from "./logs";
import type { AttendanceTables } from "./attendance";
import type { ImportsTables } from "./imports";
import type { PlansTables } from "./plans";
import type { GoalsTables } from "./goals";
import type { FeesTables } from "./fees";
import type { DietTables } from "./diet";
import type { MaintenanceTables } from "./maintenance";
import type { IdentityTables, SignInTables } from "./identity";

export type AcademyTables = IdentityTables &
  CoreTables &
  ScheduleTables &
  LogsTables &
  AttendanceTables &
  ImportsTables &
  PlansTables &
  GoalsTables &
  FeesTables &
  DietTables &
  MaintenanceTables;
export type AllTables = AcademyTables & SignInTables;

/** Reads and writes one academy's rows only. */
export type AcademyDb = Kysely<AcademyTables>;

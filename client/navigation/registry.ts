import type { ComponentType } from "react";
import { deferred, type Loader } from "@/components/deferred";
import type { Role } from "@shared/contract/members";
import { account } from "./areas/account";
import { attendance } from "./areas/attendance";
import { fees } from "./areas/fees";
import { goals } from "./areas/goals";
import { imports } from "./areas/imports";
import { logs } from "./areas/logs";
import { plans } from "./areas/plans";
import { schedule } from "./areas/schedule";
import { swimmers } from "./areas/swimmers";
import { upkeep } from "./areas/upkeep";
import type { Area, Placed } from "./manifest";
import type { RootParams } from "./routes";

const AREAS: Area<RootParams>[] = [
  account,
  attendance,
  fees,
  goals,
  imports,
  logs,
  plans,
  schedule,
  swimmers,
  upkeep,
];

// A navigator gives each screen the props of its own route, which the manifests have checked.
const routed = (load: unknown): ComponentType<object> => deferred(load as Loader<object>);

export const SCREENS = AREAS.flatMap((area) => Object.entries(area.screens)).map(
  ([name, { path, roles, load }]) => ({
    name: name as keyof RootParams,
    path,
    roles,
    Component: routed(load),
  }),
);
export const TAB_ROOTS = AREAS.flatMap((area) => area.tabs ?? []).map((tab) => ({
  ...tab,
  Component: routed(tab.load),
}));
export const MORE_ROWS = AREAS.flatMap((area) => area.moreRows ?? []);
export const ADD_ACTIONS = AREAS.flatMap((area) => area.addActions ?? []);
export const PANELS = AREAS.flatMap((area) => area.panels ?? []).map((panel, key) => ({
  ...panel,
  key,
  Component: deferred(panel.load),
}));

/** The entries that a role sees, in their order. */
export const placedFor = <Entry extends Placed>(role: Role, entries: Entry[]): Entry[] =>
  entries.filter(({ roles }) => roles.includes(role)).sort((a, b) => a.order - b.order);

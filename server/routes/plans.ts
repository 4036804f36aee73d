import type { Route } from "./route";

export const plansRoutes: Route[] = [];

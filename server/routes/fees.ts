import type { Route } from "./route";

export const feesRoutes: Route[] = [];

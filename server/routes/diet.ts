import type { Route } from "./route";

export const dietRoutes: Route[] = [];

import type { Route } from "./route";

export const goalsRoutes: Route[] = [];

import type { Route } from "./route";

export const maintenanceRoutes: Route[] = [];

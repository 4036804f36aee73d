import type { Route } from "./route";

export const attendanceRoutes: Route[] = [];

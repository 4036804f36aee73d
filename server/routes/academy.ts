import { academyApi } from "@shared/contract/academy";
import { dashboardApi } from "@shared/contract/dashboard";
import { loadAcademy, updateAcademy } from "../services/academy";
import { loadDashboard } from "../services/dashboard";
import { ADMIN, EVERYONE, route, STAFF, type Route } from "./route";

export const academyRoutes: Route[] = [
  route(academyApi.get, { roles: EVERYONE }, ({ ctx }) => loadAcademy(ctx)),
  route(academyApi.update, { roles: ADMIN }, ({ ctx, body }) => updateAcademy(ctx, body)),
  route(dashboardApi.get, { roles: STAFF }, ({ ctx, query }) => loadDashboard(ctx, query.batchId)),
];

import { authRoutes } from "./auth";
import { academyRoutes } from "./academy";
import { membersRoutes } from "./members";
import { swimmersRoutes } from "./swimmers";
import { mediaRoutes } from "./media";
import { notificationsRoutes } from "./notifications";
import { scheduleRoutes } from "./schedule";
import { logsRoutes } from "./logs";
import { attendanceRoutes } from "./attendance";
import { importsRoutes } from "./imports";
import { plansRoutes } from "./plans";
import { goalsRoutes } from "./goals";
import { feesRoutes } from "./fees";
import { dietRoutes } from "./diet";
import { maintenanceRoutes } from "./maintenance";
import { deletionRoutes } from "./deletion";
import type { Route } from "./route";

export const routes: Route[] = [
  ...authRoutes,
  ...academyRoutes,
  ...membersRoutes,
  ...swimmersRoutes,
  ...mediaRoutes,
  ...notificationsRoutes,
  ...scheduleRoutes,
  ...logsRoutes,
  ...attendanceRoutes,
  ...importsRoutes,
  ...plansRoutes,
  ...goalsRoutes,
  ...feesRoutes,
  ...dietRoutes,
  ...maintenanceRoutes,
  ...deletionRoutes,
];

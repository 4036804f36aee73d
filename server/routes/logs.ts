import { activitiesApi } from "@shared/contract/activities";
import { healthApi } from "@shared/contract/health";
import { injuriesApi } from "@shared/contract/injuries";
import {
  deleteActivity,
  listActivities,
  logActivity,
  presentActivity,
  recentWeeks,
  updateActivity,
} from "../services/logs/activities";
import {
  deleteHealth,
  listHealth,
  presentHealth,
  recordHealth,
  updateHealth,
} from "../services/logs/health";
import {
  deleteInjury,
  listInjuries,
  presentInjury,
  recordInjury,
  updateInjury,
} from "../services/logs/injuries";
import { importWatchSwims } from "../services/logs/watch";
import { EVERYONE, route, type Route } from "./route";

const anyone = { roles: EVERYONE };
const anActivity = { ...anyone, record: "activities" } as const;
const aHealthRecord = { ...anyone, record: "healthMetrics" } as const;
const anInjury = { ...anyone, record: "injuries" } as const;

export const logsRoutes: Route[] = [
  route(activitiesApi.list, anyone, ({ ctx, query }) => listActivities(ctx, query)),
  route(activitiesApi.weeks, anyone, async ({ ctx, query }) => ({
    weeks: await recentWeeks(ctx, query.swimmerId),
  })),
  route(activitiesApi.create, anyone, ({ ctx, body }) => logActivity(ctx, body)),
  route(activitiesApi.importWatch, anyone, ({ ctx, body }) => importWatchSwims(ctx, body)),
  route(activitiesApi.get, anActivity, ({ record }) => presentActivity(record)),
  route(activitiesApi.update, anActivity, ({ ctx, record, body }) =>
    updateActivity(ctx, record, body),
  ),
  route(activitiesApi.remove, anActivity, ({ ctx, record }) => deleteActivity(ctx, record)),

  route(healthApi.list, anyone, ({ ctx, query }) => listHealth(ctx, query)),
  route(healthApi.create, anyone, ({ ctx, body }) => recordHealth(ctx, body)),
  route(healthApi.get, aHealthRecord, ({ record }) => presentHealth(record)),
  route(healthApi.update, aHealthRecord, ({ ctx, record, body }) =>
    updateHealth(ctx, record, body),
  ),
  route(healthApi.remove, aHealthRecord, ({ ctx, record }) => deleteHealth(ctx, record)),

  route(injuriesApi.list, anyone, ({ ctx, query }) => listInjuries(ctx, query)),
  route(injuriesApi.create, anyone, ({ ctx, body }) => recordInjury(ctx, body)),
  route(injuriesApi.get, anInjury, ({ record }) => presentInjury(record)),
  route(injuriesApi.update, anInjury, ({ ctx, record, body }) => updateInjury(ctx, record, body)),
  route(injuriesApi.remove, anInjury, ({ ctx, record }) => deleteInjury(ctx, record)),
];

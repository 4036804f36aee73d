import { notificationsApi } from "@shared/contract/notifications";
import { listNotifications, markNotificationsRead } from "../services/notifier";
import { EVERYONE, route, type Route } from "./route";

export const notificationsRoutes: Route[] = [
  route(notificationsApi.list, { roles: EVERYONE }, ({ ctx, query }) =>
    listNotifications(ctx, query),
  ),
  route(notificationsApi.markRead, { roles: EVERYONE }, ({ ctx, body }) =>
    markNotificationsRead(ctx, body.upTo),
  ),
];

import { swimmersApi } from "@shared/contract/swimmers";
import { issueInvite } from "../services/invites";
import { listSwimmers, loadSwimmer, registerSwimmer, updateSwimmer } from "../services/swimmers";
import { ADMIN, EVERYONE, route, STAFF, type Route } from "./route";

const record = "swimmers";

export const swimmersRoutes: Route[] = [
  route(swimmersApi.list, { roles: STAFF }, ({ ctx, query }) => listSwimmers(ctx, query)),
  route(swimmersApi.get, { roles: EVERYONE, record }, ({ ctx, record }) =>
    loadSwimmer(ctx, record.id),
  ),
  route(swimmersApi.register, { roles: STAFF }, ({ ctx, body }) => registerSwimmer(ctx, body)),
  route(swimmersApi.update, { roles: STAFF, record }, ({ ctx, record, body }) =>
    updateSwimmer(ctx, record, body),
  ),
  route(swimmersApi.deactivate, { roles: ADMIN, record }, ({ ctx, record }) =>
    updateSwimmer(ctx, record, { active: false }),
  ),
  route(swimmersApi.reissueInvite, { roles: STAFF, record }, ({ ctx, record }) =>
    issueInvite(ctx, record.name, record.id),
  ),
];

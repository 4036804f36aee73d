import { invitesApi, membersApi } from "@shared/contract/members";
import { issueInvite, listCoachInvites, revokeInvite } from "../services/invites";
import { listMembers, removeMember, renameSelf } from "../services/members";
import { ADMIN, EVERYONE, route, STAFF, type Route } from "./route";

export const membersRoutes: Route[] = [
  route(membersApi.list, { roles: STAFF }, ({ ctx, query }) => listMembers(ctx, query)),
  route(membersApi.updateProfile, { roles: EVERYONE }, ({ ctx, body }) =>
    renameSelf(ctx, body.name),
  ),
  route(membersApi.remove, { roles: ADMIN, record: "members" }, ({ ctx, record }) =>
    removeMember(ctx, record),
  ),
  route(invitesApi.create, { roles: ADMIN }, ({ ctx, body }) => issueInvite(ctx, body.name ?? "")),
  route(invitesApi.list, { roles: ADMIN }, ({ ctx, query }) => listCoachInvites(ctx, query)),
  route(invitesApi.revoke, { roles: ADMIN, record: "invites" }, ({ ctx, record }) =>
    revokeInvite(ctx, record.id),
  ),
];

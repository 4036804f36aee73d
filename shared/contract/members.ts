import { z } from "zod";
import { endpoint } from "./endpoint";
import { done, id, instant, pageOf, pageQuery, requiredText } from "./fields";

export const role = z.enum(["admin", "coach", "swimmer"]);
export type Role = z.infer<typeof role>;

/** One email's place in one academy. Siblings on a parent's email are two members. */
export const member = z.object({
  uid: id,
  academyId: id,
  role,
  swimmerId: id.nullable(),
  name: z.string(),
  email: z.string(),
  status: z.enum(["invited", "active", "removed"]),
});
export type Member = z.infer<typeof member>;

export const memberName = requiredText("Enter your name.");

export const issuedInvite = z.object({ id, code: z.string(), expiresAt: instant });
export type IssuedInvite = z.infer<typeof issuedInvite>;

export const openInvite = z.object({ id, name: z.string(), expiresAt: instant });
export type OpenInvite = z.infer<typeof openInvite>;

export const coachInviteForm = z.object({
  role: z.literal("coach", "Swimmers get their invite when they are registered."),
  name: requiredText("Enter the coach's name.").optional(),
});

export const membersApi = {
  list: endpoint({
    method: "GET",
    path: "/members",
    summary: "The staff, or the logins linked to one swimmer",
    query: pageQuery.extend({ swimmerId: id.optional() }),
    response: pageOf(member),
  }),
  updateProfile: endpoint({
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's name",
    body: z.object({ name: memberName }),
    response: member,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/members/:uid",
    summary: "Remove a coach, or unlink a swimmer's login",
    response: done,
  }),
};

export const invitesApi = {
  create: endpoint({
    method: "POST",
    path: "/invites",
    summary: "Invite a coach",
    body: coachInviteForm,
    response: issuedInvite,
  }),
  list: endpoint({
    method: "GET",
    path: "/invites",
    summary: "Coach invites that are still open, without their codes",
    query: pageQuery,
    response: pageOf(openInvite),
  }),
  revoke: endpoint({
    method: "DELETE",
    path: "/invites/:id",
    summary: "End an invite",
    response: done,
  }),
};

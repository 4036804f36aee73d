import { z } from "zod";
import { academySettings } from "./academy";
import { endpoint } from "./endpoint";
import { course, done, id } from "./fields";
import { member, memberName, role } from "./members";

/** A browser sends this header, set to `cookie`, to get its refresh token as an HttpOnly cookie. */
export const TOKEN_STORE_HEADER = "X-Token-Store";
/** Every answer carries the server's clock, in Unix milliseconds, for phones to stamp marks by. */
export const SERVER_TIME_HEADER = "X-Server-Time";
export const IDEMPOTENCY_HEADER = "Idempotency-Key";

const BAD_EMAIL = "Enter a valid email address.";
const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .check(z.email(BAD_EMAIL));
const BAD_CODE = "Enter the six-digit code.";
export const signInCode = z
  .string(BAD_CODE)
  .trim()
  .regex(/^\d{6}$/, BAD_CODE);

export const membership = member.extend({ academyName: z.string() });
export type Membership = z.infer<typeof membership>;

export const signedIn = z.object({
  accessToken: z.string(),
  /** Left out for a browser, which gets a cookie. */
  refreshToken: z.string().optional(),
  email: z.string(),
  member: membership.nullable(),
  memberships: z.array(membership),
});
export type SignedIn = z.infer<typeof signedIn>;

export const newAcademyForm = academySettings
  .pick({ name: true, city: true })
  .extend({ adminName: memberName, course: course.default("50m") });

export const redeemForm = z.object({
  code: z
    .string("Enter the invite code.")
    .overwrite((typed) => typed.replace(/[\s-]/g, "").toUpperCase())
    .length(8, "An invite code has eight characters."),
  name: memberName.optional(),
});

const refreshBody = z.object({ refreshToken: z.string().max(200).optional() });

export const authApi = {
  requestCode: endpoint({
    method: "POST",
    path: "/auth/otp/request",
    summary: "Send a sign-in code",
    body: z.object({ email }),
    response: z.object({ delivery: z.enum(["email", "terminal"]) }),
  }),
  verifyCode: endpoint({
    method: "POST",
    path: "/auth/otp/verify",
    summary: "Sign in with a code",
    body: z.object({ email, code: signInCode }),
    response: signedIn,
  }),
  refresh: endpoint({
    method: "POST",
    path: "/auth/refresh",
    summary: "Trade a refresh token for new tokens",
    body: refreshBody,
    response: signedIn,
  }),
  signOut: endpoint({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this device's sign-in",
    body: refreshBody,
    response: done,
  }),
  switchMembership: endpoint({
    method: "POST",
    path: "/auth/switch",
    summary: "Get tokens for another membership of the same email",
    body: z.object({ uid: id }),
    response: signedIn,
  }),
  createAcademy: endpoint({
    method: "POST",
    path: "/academies",
    summary: "Create an academy and become its admin",
    body: newAcademyForm.extend({ id: id.optional() }),
    response: signedIn,
  }),
  redeemInvite: endpoint({
    method: "POST",
    path: "/invites/redeem",
    summary: "Join an academy with an invite code",
    body: redeemForm,
    response: signedIn.extend({ role, academyId: id }),
  }),
};

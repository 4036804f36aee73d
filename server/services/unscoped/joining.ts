import { randomUUID } from "node:crypto";
import type { authApi, SignedIn } from "@shared/contract/auth";
import type { BodyOf, ResponseOf } from "@shared/contract/endpoint";
import { LIMITS } from "@shared/limits";
import { HOUR_MS } from "@shared/rules/calendar";
import { conflict, denied, HttpError, invalid, tooMany } from "../../errors";
import type { Platform } from "../../platform";
import { digest } from "../digest";
import { attemptsSince, recordAttempt } from "./attempts";
import { startLogin, type Login } from "./logins";

const FIRST_SWIMMER_CODE = 10001;

export async function createAcademy(
  platform: Platform,
  login: Login,
  { id: academyId = randomUUID(), adminName, ...details }: BodyOf<typeof authApi.createAcademy>,
): Promise<SignedIn> {
  const { email } = login;
  const now = platform.clock();
  const uid = await platform.database.exclusively(academyId, async (db) => {
    const founder = await db
      .selectFrom("members")
      .select(["id", "email"])
      .where("academyId", "=", academyId)
      .where("role", "=", "admin")
      .executeTakeFirst();
    if (founder?.email === email) return founder.id;
    if (founder) throw denied();
    const ownerUid = randomUUID();
    await db
      .insertInto("academies")
      .values({
        academyId,
        ...details,
        ownerUid,
        lateAfterMinutes: 10,
        invoiceDueDays: 7,
        lastSwimmerCode: FIRST_SWIMMER_CODE - 1,
        createdAt: now,
      })
      .execute();
    await db
      .insertInto("members")
      .values({
        academyId,
        id: ownerUid,
        role: "admin",
        swimmerId: null,
        name: adminName,
        email,
        status: "active",
        lastUsedAt: now,
      })
      .execute();
    return ownerUid;
  });
  return startLogin(platform, login, uid);
}

export async function redeemInvite(
  platform: Platform,
  login: Login,
  { code, name }: BodyOf<typeof authApi.redeemInvite>,
): Promise<ResponseOf<typeof authApi.redeemInvite>> {
  const { email } = login;
  const now = platform.clock();
  const joined = await platform.database.exclusively(email, async (db) => {
    if ((await attemptsSince(db, `invite ${email}`, now - HOUR_MS)) >= LIMITS.wrongInvitesPerHour) {
      throw tooMany("Too many wrong invite codes. Try again in an hour.");
    }
    const uid = randomUUID();
    // Claimed in one statement, so that of two people redeeming at once only one gets it.
    const invite = await db
      .updateTable("invites")
      .set({ usedBy: uid })
      .where("codeHash", "=", digest(platform, "invite", code))
      .where("usedBy", "is", null)
      .where("expiresAt", ">", now)
      .returningAll()
      .executeTakeFirst();
    if (!invite) {
      await recordAttempt(db, `invite ${email}`, now);
      return invalid(
        "That invite code is wrong, used or expired. Ask the academy for a new one.",
        "code",
      );
    }
    const { academyId, role, swimmerId } = invite;
    const held = await db
      .selectFrom("members")
      .select(["id", "swimmerId", "status"])
      .where("academyId", "=", academyId)
      .where("email", "=", email)
      .execute();
    if (held.some((member) => member.status === "active" && member.swimmerId === swimmerId)) {
      throw conflict("This email already has that login. The invite is still unused.");
    }
    const shownName = swimmerId ? invite.name : (name ?? (invite.name || email.replace(/@.*/, "")));
    await db
      .insertInto("members")
      .values({
        academyId,
        id: uid,
        role,
        swimmerId,
        name: shownName,
        email,
        status: "active",
        lastUsedAt: now,
      })
      .execute();
    return { uid, role, academyId };
  });
  if (joined instanceof HttpError) throw joined;
  return {
    ...(await startLogin(platform, login, joined.uid)),
    role: joined.role,
    academyId: joined.academyId,
  };
}

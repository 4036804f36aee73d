import { randomBytes, randomUUID } from "node:crypto";
import jwt from "jsonwebtoken";
import type { InferResult } from "kysely";
import type { Membership, SignedIn } from "@shared/contract/auth";
import { DONE, type Done } from "@shared/contract/fields";
import type { Member } from "@shared/contract/members";
import { DAY_MS } from "@shared/rules/calendar";
import type { UnscopedDb } from "../../db/database";
import { denied, signedOut } from "../../errors";
import type { Platform } from "../../platform";
import { digest } from "../digest";

export const LOGIN_LIFETIME_MS = 180 * DAY_MS;
const ACCESS_SECONDS = 30 * 60;

export interface Login {
  deviceId: string;
  email: string;
  member: Member | null;
}

const seconds = (platform: Platform): number => Math.floor(platform.clock() / 1000);

export function signAccessToken(
  platform: Platform,
  loginId: string,
  member: Member | null,
): string {
  const claims = {
    sid: loginId,
    uid: member?.uid,
    academyId: member?.academyId,
    role: member?.role,
  };
  return jwt.sign({ ...claims, iat: seconds(platform) }, platform.secret, {
    expiresIn: ACCESS_SECONDS,
  });
}

function loginIdIn(platform: Platform, authorization = ""): string {
  try {
    const options = { algorithms: ["HS256" as const], clockTimestamp: seconds(platform) };
    return (
      jwt.verify(authorization.replace(/^Bearer /i, ""), platform.secret, options) as {
        sid: string;
      }
    ).sid;
  } catch {
    throw signedOut();
  }
}

const loginQuery = (db: UnscopedDb) =>
  db
    .selectFrom("logins as l")
    .leftJoin("members as m", (join) =>
      join.onRef("m.academyId", "=", "l.academyId").onRef("m.id", "=", "l.uid"),
    )
    .select([
      "l.deviceId",
      "l.email",
      "l.uid",
      "l.academyId",
      "m.role",
      "m.swimmerId",
      "m.name",
      "m.status",
    ])
    .where("l.id", "=", "")
    .compile();
const loginQueries = new WeakMap<UnscopedDb, ReturnType<typeof loginQuery>>();

/** Reads the membership on every request, so that a removed member is out at once. */
export async function authenticate(platform: Platform, authorization?: string): Promise<Login> {
  const db = platform.database.unscoped;
  const query = loginQueries.get(db) ?? loginQuery(db);
  loginQueries.set(db, query);
  const [row] = (
    await db.executeQuery<InferResult<typeof query>[number]>({
      ...query,
      parameters: [loginIdIn(platform, authorization)],
    })
  ).rows;
  if (!row || (row.uid && row.status !== "active")) throw signedOut();
  const { deviceId, ...member } = row;
  return { deviceId, email: row.email, member: row.uid ? (member as Member) : null };
}

/** The one last used comes first. */
const membershipsOf = (db: UnscopedDb, email: string): Promise<Membership[]> =>
  db
    .selectFrom("members as m")
    .innerJoin("academies as a", "a.academyId", "m.academyId")
    .select([
      "m.id as uid",
      "m.academyId",
      "m.role",
      "m.swimmerId",
      "m.name",
      "m.email",
      "m.status",
      "a.name as academyName",
    ])
    .where("m.email", "=", email)
    .where("m.status", "=", "active")
    .orderBy("m.lastUsedAt", "desc")
    .orderBy("m.id")
    .execute();

/** New tokens for one membership of an email: the one asked for, or the one last used. */
export async function startLogin(
  platform: Platform,
  { deviceId, email }: Omit<Login, "member">,
  uid?: string,
): Promise<SignedIn> {
  const db = platform.database.unscoped;
  const memberships = await membershipsOf(db, email);
  const member = memberships.find((held) => !uid || held.uid === uid) ?? null;
  if (uid && !member) throw denied();
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString("base64url");
  const now = platform.clock();
  await db
    .insertInto("logins")
    .values({
      id,
      deviceId,
      email,
      academyId: member?.academyId ?? null,
      uid: member?.uid ?? null,
      refreshHash: digest(platform, "refresh", refreshToken),
      previousHash: null,
      expiresAt: now + LOGIN_LIFETIME_MS,
    })
    .execute();
  if (member) {
    await db
      .updateTable("members")
      .set({ lastUsedAt: now })
      .where("academyId", "=", member.academyId)
      .where("id", "=", member.uid)
      .execute();
  }
  return {
    accessToken: signAccessToken(platform, id, member),
    refreshToken,
    email,
    member,
    memberships,
  };
}

/** A token's successor is derived from it, so a refresh whose answer was lost can be repeated. */
export async function refreshLogin(platform: Platform, presented = ""): Promise<SignedIn> {
  const db = platform.database.unscoped;
  const hash = digest(platform, "refresh", presented);
  const refreshToken = digest(platform, "successor", presented);
  const login = await db
    .updateTable("logins")
    .set({
      previousHash: hash,
      refreshHash: digest(platform, "refresh", refreshToken),
      expiresAt: platform.clock() + LOGIN_LIFETIME_MS,
    })
    .where((eb) => eb("refreshHash", "=", hash).or("previousHash", "=", hash))
    .where("expiresAt", ">", platform.clock())
    .returning(["id", "email", "uid"])
    .executeTakeFirst();
  if (!login) throw signedOut();
  const memberships = await membershipsOf(db, login.email);
  const member = memberships.find(({ uid }) => uid === login.uid) ?? null;
  if (login.uid && !member) throw signedOut();
  return {
    accessToken: signAccessToken(platform, login.id, member),
    refreshToken,
    email: login.email,
    member,
    memberships,
  };
}

export async function endLogins(platform: Platform, presented = ""): Promise<Done> {
  const db = platform.database.unscoped;
  const hash = digest(platform, "refresh", presented);
  const device = db
    .selectFrom("logins")
    .select("deviceId")
    .where((eb) => eb("refreshHash", "=", hash).or("previousHash", "=", hash));
  await db.deleteFrom("logins").where("deviceId", "in", device).execute();
  return DONE;
}

import { DAY_MS } from "@shared/rules/calendar";
import type { UnscopedDb } from "../db/database";
import type { Context } from "../services/context";
import { LOGIN_LIFETIME_MS } from "../services/unscoped/logins";

export async function tidyAcademy({ db, now }: Context): Promise<void> {
  // A phone can stay away this long and still replay its outbox.
  const longAgo = now - LOGIN_LIFETIME_MS;
  await db
    .deleteFrom("media")
    .where("ownerId", "is", null)
    .where("createdAt", "<", longAgo)
    .execute();
}

export async function tidySignIns(db: UnscopedDb, now: number): Promise<void> {
  await db.deleteFrom("signInCodes").where("expiresAt", "<", now).execute();
  await db.deleteFrom("logins").where("expiresAt", "<", now).execute();
  await db
    .deleteFrom("attempts")
    .where("at", "<", now - DAY_MS)
    .execute();
  await db
    .deleteFrom("jobClaims")
    .where("at", "<", now - DAY_MS)
    .execute();
}

import { randomUUID } from "node:crypto";
import type { UnscopedDb } from "../../db/database";

export async function attemptsSince(
  db: UnscopedDb,
  subject: string,
  since: number,
): Promise<number> {
  return (
    await db
      .selectFrom("attempts")
      .select("id")
      .where("subject", "=", subject)
      .where("at", ">", since)
      .execute()
  ).length;
}

export async function recordAttempt(db: UnscopedDb, subject: string, at: number): Promise<string> {
  const id = randomUUID();
  await db.insertInto("attempts").values({ id, subject, at }).execute();
  return id;
}

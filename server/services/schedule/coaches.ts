import { invalid } from "../../errors";
import type { Context } from "../context";

export async function requireCoach({ db }: Context, uid: string, field: string): Promise<void> {
  const coach = await db
    .selectFrom("members")
    .select("id")
    .where("id", "=", uid)
    .where("role", "!=", "swimmer")
    .where("status", "=", "active")
    .executeTakeFirst();
  if (!coach) throw invalid("Choose one of the academy's coaches.", field);
}

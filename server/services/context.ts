import type { Member } from "@shared/contract/members";
import { dayOf, type Day } from "@shared/rules/calendar";
// eslint-disable-next-line no-restricted-imports -- this is where handles get their scope
import { scopeTo } from "../db/database";
import type { AcademyDb } from "../db/schema";
import type { Platform } from "../platform";

/** What a service works with: one academy, at one moment. */
export interface Context {
  db: AcademyDb;
  academyId: string;
  now: number;
  today: Day;
  platform: Platform;
}
/** Enough to build a query, and so what a prepared one can stand in for. */
export type QueryContext = Pick<Context, "db" | "today">;
export type BatchToday = { batchId?: string; today: Day };
export interface MemberContext extends Context {
  member: Member;
}

export function contextFor(platform: Platform, academyId: string): Context {
  const now = platform.clock();
  return {
    db: scopeTo(platform.database.unscoped, academyId),
    academyId,
    now,
    today: dayOf(now),
    platform,
  };
}

/** An academy's writes take turns, so a service may read, decide and write without a race. */
export function inTransaction<C extends Context, T>(
  ctx: C,
  work: (ctx: C) => Promise<T>,
): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx);
  return ctx.platform.database.exclusively(ctx.academyId, (db) =>
    work({ ...ctx, db: scopeTo(db, ctx.academyId) }),
  );
}

/** Whose records a list shows: always their own for a swimmer's login, else the filter's. */
export const swimmerInView = (ctx: MemberContext, asked?: string): string | undefined =>
  ctx.member.swimmerId ?? asked;

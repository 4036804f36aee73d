import type { Breakdown, RegisterSession, SwimmerAtRisk } from "@shared/contract/attendance";
import type { Page, PageQuery } from "@shared/contract/fields";
import {
  ABSENCES_RUNNING,
  AT_RISK_DAYS,
  countsOf,
  isLow,
  type Tally,
} from "@shared/rules/attendance";
import { addDays, clockTimeOf, earlierDay } from "@shared/rules/calendar";
import { groupBy } from "@shared/rules/schedule";
import { paginate } from "../../db/paginate";
import { among } from "../../db/queries";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";
import { sessionTallies, summaryOf, type Scope } from "./counts";
import { eachPlace } from "./places";
import { registerSessions } from "./register";

export const batchesByName = ({ db }: Context): Promise<{ id: string; name: string }[]> =>
  db.selectFrom("batches").select(["id", "name"]).orderBy("name").orderBy("id").execute();

export async function readBreakdown(ctx: Context, scope: Scope): Promise<Breakdown> {
  const tallies = await sessionTallies(ctx, scope);
  const byBatch = groupBy(tallies, ({ batchId }) => batchId);
  const batches = (await batchesByName(ctx)).flatMap(({ id, name }) => {
    const own = byBatch.get(id);
    return own ? { batchId: id, name, sessions: own.length, ...countsOf(own) } : [];
  });
  const days = [...groupBy(tallies, ({ date }) => date)]
    .map(([date, own]) => ({ date, ...countsOf(own) }))
    .filter(({ held }) => held > 0)
    .sort((a, b) => a.date.localeCompare(b.date));
  return { total: summaryOf(tallies), batches, days };
}

/** A session with nobody on its roster had no register to take. */
export function listNotTaken(
  ctx: Context,
  query: Scope & PageQuery,
): Promise<Page<RegisterSession>> {
  const { from, to, batchId } = query;
  const missed = registerSessions(ctx.db)
    .where("date", ">=", from)
    .where("date", "<=", earlierDay(to, ctx.today))
    .where("sessions.status", "=", "planned")
    .where((eb) => eb("date", "<", ctx.today).or("sessions.end", "<=", clockTimeOf(ctx.now)))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("enrolments")
          .select("swimmerId")
          .whereRef("enrolments.batchId", "=", "sessions.batchId")
          .where(enrolledOn(eb.ref("sessions.date"))),
      ),
    )
    .$if(!!batchId, (all) => all.where("batchId", "=", batchId ?? ""));
  const by = ["date", "sessions.start", "sessions.id"];
  return paginate(missed, query, { by, direction: "desc" }, (session) => session);
}

export async function listAtRisk(ctx: Context, batchId?: string): Promise<Page<SwimmerAtRisk>> {
  const records = new Map<string, Tally & { absentRunning: number }>();
  const scope = { from: addDays(ctx.today, 1 - AT_RISK_DAYS), to: ctx.today, batchId };
  await eachPlace(ctx, scope, (swimmerId, { status, guest }) => {
    if (guest) return;
    const record = records.get(swimmerId) ?? { held: 0, present: 0, late: 0, absentRunning: 0 };
    if (record.held++ === 0) records.set(swimmerId, record);
    record.absentRunning = status === "absent" ? record.absentRunning + 1 : 0;
    if (status === "present" || status === "late") record[status]++;
  });
  for (const [swimmerId, record] of records) {
    if (!isLow(record) && record.absentRunning < ABSENCES_RUNNING) records.delete(swimmerId);
  }

  const swimmers = await ctx.db
    .selectFrom("swimmers")
    .select(["id as swimmerId", "name", "photoUrl", "guardianName", "guardianContact", "active"])
    .where(among(ctx.db, "id", [...records.keys()]))
    .execute();
  const items = swimmers.flatMap(({ active, ...swimmer }) => {
    const record = records.get(swimmer.swimmerId);
    return active && record ? { ...swimmer, ...record, ...countsOf([record]) } : [];
  });
  items.sort((a, b) => (a.pct ?? 0) - (b.pct ?? 0) || a.name.localeCompare(b.name));
  return { items, next: null };
}

import type { QueryOf } from "@shared/contract/endpoint";
import type { Page } from "@shared/contract/fields";
import type { Plan, plansApi } from "@shared/contract/plans";
import { effortsOf, targetsFor } from "@shared/rules/targets";
import { denied } from "../../errors";
import { type MemberContext, swimmerInView } from "../context";
import { enrolledOn } from "../enrolments";
import { findCompletions, poolBests } from "./shares";

type Filter = Partial<QueryOf<typeof plansApi.list>> & { id?: string };

/** Plans by date. With `swimmerId`, only that swimmer's, each with their own part. */
export async function findPlans(ctx: MemberContext, filter: Filter): Promise<Plan[]> {
  const { db, member } = ctx;
  const { id, from, to, sessionId, batchId, swimmerId, cursor, limit } = filter;
  const date = db.fn
    .coalesce(db.dynamic.ref("sessions.date"), db.dynamic.ref("plans.date"))
    .$castTo<string>();
  let query = db
    .selectFrom("plans")
    .leftJoin("sessions", "sessions.id", "plans.sessionId")
    .leftJoin("batches", "batches.id", "sessions.batchId")
    .select([
      "plans.id",
      "title",
      "type",
      "sets",
      "distanceM",
      "plans.createdBy",
      "sessionId",
      date.as("day"),
    ])
    .select([
      "sessions.batchId",
      "batches.name as batchName",
      "sessions.start",
      "sessions.end",
      "sessions.status",
    ])
    .orderBy("day")
    .orderBy("plans.id");

  if (id) query = query.where("plans.id", "=", id);
  if (sessionId) query = query.where("sessionId", "=", sessionId);
  if (limit) query = query.limit(limit);
  if (cursor) {
    const [afterDay = "", afterId = ""] = cursor.split("_");
    query = query.where((eb) =>
      eb(date, ">", afterDay).or(eb(date, "=", afterDay).and("plans.id", ">", afterId)),
    );
  }
  if (from ?? to) {
    // Two tests in place of one on `date`, so that each can use its index.
    const range = [from ?? "0", to ?? "9"] as const;
    const sessions = db
      .selectFrom("sessions")
      .select("id")
      .where((eb) => eb.between("date", ...range));
    query = query.where((eb) => eb.between("plans.date", ...range).or("sessionId", "in", sessions));
  }
  if (batchId) {
    const assigned = db.selectFrom("planBatches").select("planId").where("batchId", "=", batchId);
    query = query.where((eb) =>
      eb("sessions.batchId", "=", batchId).or("plans.id", "in", assigned),
    );
  }
  if (swimmerId) {
    const named = db.selectFrom("planSwimmers").select("planId").where("swimmerId", "=", swimmerId);
    query = query.where((eb) =>
      eb("plans.id", "in", named).or(
        eb.exists(
          eb
            .selectFrom("enrolments")
            .select("enrolments.batchId")
            .where("enrolments.swimmerId", "=", swimmerId)
            .where(enrolledOn(date))
            .where((on) =>
              on("enrolments.batchId", "=", on.ref("sessions.batchId")).or(
                "enrolments.batchId",
                "in",
                on
                  .selectFrom("planBatches")
                  .select("planBatches.batchId")
                  .whereRef("planId", "=", "plans.id"),
              ),
            ),
        ),
      ),
    );
  }
  const rows = await query.execute();
  const ids = rows.map((row) => row.id);
  if (ids.length === 0) return [];

  const isStaff = member.role !== "swimmer";
  const batches = isStaff
    ? await db.selectFrom("planBatches").selectAll().where("planId", "in", ids).execute()
    : [];
  const swimmers = await db
    .selectFrom("planSwimmers")
    .selectAll()
    .where("planId", "in", ids)
    .execute();
  const counts = isStaff
    ? await db
        .selectFrom("planCompletions")
        .select(["planId", db.fn.countAll<number>().as("done")])
        .where("planId", "in", ids)
        .groupBy("planId")
        .execute()
    : [];
  const own = swimmerId ? await findCompletions(ctx, ids, swimmerId) : [];
  const bestOf = await poolBests(ctx, swimmerId ? [swimmerId] : []);

  const doneCounts = new Map(counts.map(({ planId, done }) => [planId, done]));
  const completions = new Map(own.map((row) => [row.planId, row]));
  const assignees = new Map(
    ids.map((planId) => [planId, { batchIds: [] as string[], swimmerIds: [] as string[] }]),
  );
  for (const row of batches) assignees.get(row.planId)?.batchIds.push(row.batchId);
  for (const row of swimmers) {
    if (isStaff || row.swimmerId === swimmerId)
      assignees.get(row.planId)?.swimmerIds.push(row.swimmerId);
  }

  return rows.map(({ day, batchId, batchName, start, end, status, ...plan }) => {
    const completion = completions.get(plan.id) ?? null;
    return {
      ...plan,
      academyId: member.academyId,
      date: day,
      session:
        batchId && batchName && start && end
          ? { batchId, batchName, start, end, cancelled: status === "cancelled" }
          : null,
      assignees: assignees.get(plan.id) ?? { batchIds: [], swimmerIds: [] },
      doneCount: doneCounts.get(plan.id) ?? Number(!!completion),
      mine: swimmerId
        ? { targets: targetsFor(effortsOf(plan.sets), bestOf(swimmerId)), completion }
        : null,
    };
  });
}

export async function listPlans(
  ctx: MemberContext,
  query: QueryOf<typeof plansApi.list>,
): Promise<Page<Plan>> {
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  const plans = await findPlans(ctx, { ...query, swimmerId, limit: query.limit + 1 });
  const last = plans.length > query.limit ? plans[query.limit - 1] : undefined;
  return { items: plans.slice(0, query.limit), next: last ? `${last.date}_${last.id}` : null };
}

/** 403 for a plan that is not the academy's, or not for this swimmer. */
export async function getPlan(
  ctx: MemberContext,
  id: string,
  swimmerId: string | null = ctx.member.swimmerId,
): Promise<Plan> {
  const [plan] = await findPlans(ctx, { id, swimmerId: swimmerId ?? undefined });
  if (!plan) throw denied();
  return plan;
}

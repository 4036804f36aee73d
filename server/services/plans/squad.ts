import type { SquadMember } from "@shared/contract/plans";
import { effortsOf, targetsFor } from "@shared/rules/targets";
import type { MemberContext } from "../context";
import { enrolledOn } from "../enrolments";
import { getPlan } from "./read";
import { findCompletions, poolBests } from "./shares";

/** Everyone a plan is for on its date, and anyone who did it before it was reassigned. */
export async function planSquad(
  ctx: MemberContext,
  planId: string,
): Promise<{ swimmers: SquadMember[] }> {
  const { db } = ctx;
  const { date, session, assignees, sets } = await getPlan(ctx, planId);
  const batchIds = [...assignees.batchIds, ...(session ? [session.batchId] : [])];
  const enrolled = batchIds.length
    ? await db
        .selectFrom("enrolments")
        .select("swimmerId")
        .where("batchId", "in", batchIds)
        .where(enrolledOn(date))
        .execute()
    : [];
  const done = await findCompletions(ctx, [planId]);
  const ids = [
    ...new Set([
      ...assignees.swimmerIds,
      ...[...enrolled, ...done].map(({ swimmerId }) => swimmerId),
    ]),
  ];
  if (ids.length === 0) return { swimmers: [] };

  const efforts = effortsOf(sets);
  const bestOf = await poolBests(ctx, efforts.length ? ids : []);
  const completions = new Map(done.map((row) => [row.swimmerId, row]));
  const swimmers = await db
    .selectFrom("swimmers")
    .select(["id", "name"])
    .where("id", "in", ids)
    .orderBy("name")
    .execute();
  const squad = new Map<string, SquadMember>(
    swimmers.map(({ id, name }) => [
      id,
      {
        swimmerId: id,
        name,
        targets: targetsFor(efforts, bestOf(id)),
        completion: completions.get(id) ?? null,
        injuries: [],
      },
    ]),
  );
  const injuries = await db
    .selectFrom("injuries")
    .select(["swimmerId", "bodyPart", "status"])
    .where("swimmerId", "in", ids)
    .execute();
  for (const { swimmerId, bodyPart, status } of injuries) {
    if (status !== "cleared") squad.get(swimmerId)?.injuries.push({ bodyPart, status });
  }
  return { swimmers: [...squad.values()] };
}

import { randomUUID } from "node:crypto";
import { sql, type Expression, type RawBuilder } from "kysely";
import { addDays, type Day } from "@shared/rules/calendar";
import { conflict } from "../errors";
import { batchesOf, reviewGuests } from "./attendance/guests";
import type { Context } from "./context";
import { recomputeGoals } from "./goals/recompute";

/** The condition that a row of `enrolments` (or its alias) covers a day. */
export function enrolledOn(
  day: Day | Expression<string>,
  table = "enrolments",
): RawBuilder<boolean> {
  const lastDay = sql.ref(`${table}.lastDay`);
  return sql<boolean>`(${sql.ref(`${table}.firstDay`)} <= ${day} and (${lastDay} is null or ${lastDay} >= ${day}))`;
}

export async function rosterIds({ db }: Context, batchId: string, day: Day): Promise<string[]> {
  const rows = await db
    .selectFrom("enrolments")
    .select("swimmerId")
    .where("batchId", "=", batchId)
    .where(enrolledOn(day))
    .execute();
  return rows.map(({ swimmerId }) => swimmerId);
}

export async function requireOpenBatch({ db }: Context, id: string): Promise<void> {
  const { archivedOn } = await db
    .selectFrom("batches")
    .select("archivedOn")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  if (archivedOn) throw conflict("Reopen the batch before adding swimmers to it.");
}

/** Enrolment decides which sessions count for a swimmer. Call this before changing it, and its result after. */
export async function watchEnrolments(
  ctx: Context,
  swimmerIds: string[],
): Promise<() => Promise<void>> {
  const formerBatches = new Map<string, string[]>();
  for (const id of swimmerIds) formerBatches.set(id, await batchesOf(ctx, id));
  return async () => {
    await reviewGuests(ctx, formerBatches);
    await recomputeGoals(ctx, "attendancePct", swimmerIds);
  };
}

/** Takes a swimmer out of one batch, or of all, with `from` the first day away. */
export async function withdraw(
  { db }: Context,
  swimmerId: string,
  from: Day,
  batchId?: string,
): Promise<void> {
  const theirs = batchId ? { swimmerId, batchId } : { swimmerId };
  await db
    .deleteFrom("enrolments")
    .where((eb) => eb.and(theirs))
    .where("firstDay", ">=", from)
    .execute();
  await db
    .updateTable("enrolments")
    .set({ lastDay: addDays(from, -1) })
    .where((eb) => eb.and(theirs))
    .where(enrolledOn(from))
    .execute();
}

/** Puts a swimmer in a batch from a day on. Spells in one batch never overlap. */
export async function enrol(
  { db }: Context,
  swimmerId: string,
  batchId: string,
  from: Day,
  movedFrom: string | null = null,
): Promise<void> {
  const merged = await db
    .deleteFrom("enrolments")
    .where((eb) => eb.and({ swimmerId, batchId }))
    .where((eb) => eb("lastDay", "is", null).or("lastDay", ">=", addDays(from, -1)))
    .returning(["firstDay", "movedFrom"])
    .execute();
  const start = merged.reduce((a, b) => (b.firstDay < a.firstDay ? b : a), {
    firstDay: from,
    movedFrom,
  });
  await db
    .insertInto("enrolments")
    .values({ id: randomUUID(), swimmerId, batchId, ...start, lastDay: null })
    .execute();
}

/**
 * A move out of a batch replaces the moves, dated `on` or later, that led the swimmer into it.
 * Ends the spells that those moves left, and gives the batch that the swimmer really leaves.
 */
async function replaceLaterMoves(
  { db }: Context,
  swimmerId: string,
  batchId: string,
  on: Day,
): Promise<string> {
  const spells = await db
    .selectFrom("enrolments")
    .selectAll()
    .where("swimmerId", "=", swimmerId)
    .orderBy("firstDay", "desc")
    .execute();
  let left = spells.find((spell) => spell.batchId === batchId);
  for (const spell of spells) {
    if (!left || left.firstDay < on) break;
    if (spell.batchId !== left.movedFrom || spell.lastDay !== addDays(left.firstDay, -1)) continue;
    left = spell;
    const ended =
      spell.firstDay < on
        ? db
            .updateTable("enrolments")
            .set({ lastDay: addDays(on, -1) })
            .where("id", "=", spell.id)
        : db.deleteFrom("enrolments").where("id", "=", spell.id);
    await ended.execute();
  }
  return left?.batchId ?? batchId;
}

/** Moves a swimmer between batches; leaving their main batch makes the new one main. */
export async function transfer(
  ctx: Context,
  swimmerId: string,
  fromBatchId: string,
  toBatchId: string,
  on: Day,
): Promise<void> {
  const left = await replaceLaterMoves(ctx, swimmerId, fromBatchId, on);
  await withdraw(ctx, swimmerId, on, fromBatchId);
  await enrol(ctx, swimmerId, toBatchId, on, left);
  await ctx.db
    .updateTable("swimmers")
    .set({ batchId: toBatchId })
    .where("id", "=", swimmerId)
    .where("batchId", "=", fromBatchId)
    .execute();
}

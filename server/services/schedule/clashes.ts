import type { Warning } from "@shared/contract/batches";
import type { Day } from "@shared/rules/calendar";
import { groupBy, overlaps, type Timing } from "@shared/rules/schedule";
import type { Context } from "../context";

interface Booking extends Timing {
  id: string;
  batchId: string;
  batchName: string;
  coachUid: string;
}
interface Overlap {
  own: Booking;
  other: Booking;
}

/** Every session that is on, from a day, in order. */
export const bookingsFrom = ({ db }: Context, from: Day, to?: Day): Promise<Booking[]> =>
  db
    .selectFrom("sessions")
    .innerJoin("batches", "batches.id", "sessions.batchId")
    .select(["sessions.id", "batchId", "batches.name as batchName", "date", "start", "end"])
    .select(({ fn }) => fn.coalesce("substituteUid", "sessions.coachUid").as("coachUid"))
    .where("status", "!=", "cancelled")
    .where("date", ">=", from)
    .$if(to !== undefined, (query) => query.where("date", "<=", to ?? from))
    .orderBy("date")
    .execute();

export function findOverlaps(wanted: Booking[], all: Booking[]): Overlap[] {
  const byDay = groupBy(all, ({ date }) => date);
  return wanted
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .flatMap((own) =>
      (byDay.get(own.date) ?? [])
        .filter((other) => other.id !== own.id && overlaps(own, other))
        .map((other) => ({ own, other })),
    );
}

const firstOfEach = <T>(rows: T[], keyOf: (row: T) => string): T[] =>
  [...groupBy(rows, keyOf).values()].flatMap((group) => group.slice(0, 1));

async function coachClashes({ db }: Context, found: Overlap[]): Promise<Warning[]> {
  const clashes = firstOfEach(
    found.filter(({ own, other }) => own.coachUid === other.coachUid).map(({ other }) => other),
    (other) => other.coachUid + other.batchId,
  );
  const staff = await db
    .selectFrom("members")
    .select(["id", "name"])
    .where("role", "!=", "swimmer")
    .execute();
  const names = new Map(staff.map(({ id, name }) => [id, name]));
  return clashes.map(({ coachUid, batchName, date }) => ({
    kind: "coach",
    name: names.get(coachUid) ?? "",
    batchName,
    date,
  }));
}

interface Spell {
  swimmerId: string;
  firstDay: Day;
  lastDay: Day | null;
}
const covers = ({ firstDay, lastDay }: Spell, day: Day): boolean =>
  firstDay <= day && day <= (lastDay ?? day);

/** Those of a batch's swimmers who are also due at a session that overlaps one of its own. */
export async function swimmerClashes(
  { db }: Context,
  found: Overlap[],
  spells: Spell[],
): Promise<Warning[]> {
  const elsewhere = groupBy(
    found.filter(({ own, other }) => own.batchId !== other.batchId).map(({ other }) => other),
    ({ batchId }) => batchId,
  );
  if (elsewhere.size === 0) return [];
  const here = groupBy(spells, ({ swimmerId }) => swimmerId);
  const rivals = await db
    .selectFrom("enrolments")
    .innerJoin("swimmers", "swimmers.id", "enrolments.swimmerId")
    .select(["swimmerId", "name", "enrolments.batchId", "firstDay", "lastDay"])
    .where("enrolments.batchId", "in", [...elsewhere.keys()])
    .orderBy("name")
    .execute();
  return firstOfEach(
    rivals.flatMap((rival) => {
      const own = here.get(rival.swimmerId);
      const clash =
        own &&
        elsewhere
          .get(rival.batchId)
          ?.find(({ date }) => covers(rival, date) && own.some((spell) => covers(spell, date)));
      return clash ? [{ ...clash, ...rival }] : [];
    }),
    ({ swimmerId, batchId }) => swimmerId + batchId,
  ).map(({ name, batchName, date }) => ({ kind: "swimmer", name, batchName, date }));
}

/** Coaches and swimmers whom one batch's `wanted` sessions would put in two places at once. */
export async function clashesOf(
  ctx: Context,
  batchId: string,
  wanted: Booking[],
  all: Booking[],
): Promise<Warning[]> {
  const found = findOverlaps(wanted, all);
  const spells = await ctx.db
    .selectFrom("enrolments")
    .selectAll()
    .where("batchId", "=", batchId)
    .execute();
  return [...(await coachClashes(ctx, found)), ...(await swimmerClashes(ctx, found, spells))];
}

export const fullWarning = (batch: { name: string; capacity: number }, taken: number): Warning[] =>
  taken > batch.capacity
    ? [{ kind: "full", batchName: batch.name, taken, capacity: batch.capacity }]
    : [];

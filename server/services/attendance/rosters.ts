import type { Day } from "@shared/rules/calendar";
import { groupBy } from "@shared/rules/schedule";
import { preparedByBatch } from "../../db/prepared";
import type { Row } from "../../db/queries";
import type { AcademyDb } from "../../db/schema";
import type { Context } from "../context";
import type { Scope } from "./counts";

type Spell = Pick<Row<"enrolments">, "batchId" | "firstDay" | "lastDay">;
type Occasion = { batchId: string; date: Day };

const SPELL = ["batchId", "firstDay", "lastDay"] as const;

const spellsIn = (db: AcademyDb, { from, to, batchId }: Scope) =>
  db
    .selectFrom("enrolments")
    .select(SPELL)
    .where("firstDay", "<=", to)
    .where((eb) => eb("lastDay", "is", null).or("lastDay", ">=", from))
    .$if(!!batchId, (all) => all.where("batchId", "=", batchId ?? ""));

const swimmersInSpells = preparedByBatch((db, scope: Scope) =>
  spellsIn(db, scope).select("swimmerId"),
);
const spellsAlike = preparedByBatch((db, scope: Scope) =>
  spellsIn(db, scope)
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .groupBy(SPELL),
);

function finderOf<S extends Spell>(spells: S[]): (session: Occasion) => S[] {
  const byBatch = groupBy(spells, ({ batchId }) => batchId);
  return ({ batchId, date }) =>
    byBatch
      .get(batchId)
      ?.filter(({ firstDay, lastDay }) => firstDay <= date && date <= (lastDay ?? date)) ?? [];
}

/** Gives the roster of any session in the scope, from one read of the enrolments. */
export async function rostersIn(
  ctx: Context,
  scope: Scope,
): Promise<(session: Occasion) => string[]> {
  const spellsAt = finderOf(await swimmersInSpells(ctx, scope));
  return (session) => spellsAt(session).map(({ swimmerId }) => swimmerId);
}

/** The same for a roster's size. */
export async function headcountsIn(
  ctx: Context,
  scope: Scope,
): Promise<(session: Occasion) => number> {
  const spellsAt = finderOf(await spellsAlike(ctx, scope));
  return (session) => spellsAt(session).reduce((sum, { count }) => sum + count, 0);
}

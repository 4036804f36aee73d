import { randomUUID } from "node:crypto";
import type { BodyOf } from "@shared/contract/endpoint";
import { DONE, type Done } from "@shared/contract/fields";
import type { BatchGoal, Goal, GoalOutcome, goalsApi, NewGoal } from "@shared/contract/goals";
import { earlierDay } from "@shared/rules/calendar";
import { goalProblems } from "@shared/rules/goalTerms";
import { loadAcademy } from "../academy";
import type { MemberContext } from "../context";
import type { GoalRow } from "../../db/schema/goals";
import { denied, invalid } from "../../errors";
import { onlyOne, unsent } from "../results/audience";
import { decideRows, storeGoals } from "./recompute";
import { presentGoals } from "./rows";

type Undecided = Omit<GoalRow, keyof GoalOutcome>;

function checked(row: Undecided): Undecided {
  const [problem] = Object.entries(goalProblems(row));
  if (problem) throw invalid(problem[1], problem[0]);
  return row.metric === "eventTime" ? row : { ...row, event: null, course: null };
}

export async function createGoals(
  ctx: MemberContext,
  { swimmers, ...terms }: BatchGoal,
): Promise<Goal[]> {
  const selfSet = ctx.member.role === "swimmer";
  if (selfSet && terms.metric === "weight") throw denied();
  const course = terms.course ?? (await loadAcademy(ctx)).course;
  const wanted = swimmers.map((one) =>
    checked({
      ...terms,
      ...one,
      academyId: ctx.academyId,
      id: one.id ?? randomUUID(),
      event: terms.event ?? null,
      course,
      startsOn: terms.startsOn ?? earlierDay(ctx.today, terms.deadline),
      selfRecorded: selfSet,
      createdBy: ctx.member.uid,
      announcedTarget: null,
    }),
  );
  const stored = await ctx.db
    .selectFrom("goals")
    .selectAll()
    .where(
      "id",
      "in",
      wanted.map(({ id }) => id),
    )
    .execute();
  const fresh = unsent(wanted, stored);
  const added = fresh.length > 0 ? await decideRows(ctx, terms.metric, fresh) : [];
  await storeGoals(ctx, added);
  return presentGoals(ctx, [...stored, ...added]);
}

export async function createGoal(
  ctx: MemberContext,
  { id, swimmerId, baseline, target, ...terms }: NewGoal,
): Promise<Goal> {
  return onlyOne(
    await createGoals(ctx, { ...terms, swimmers: [{ id, swimmerId, baseline, target }] }),
  );
}

function requireOwnGoal({ member }: MemberContext, row: GoalRow): void {
  if (member.role === "swimmer" && !row.selfRecorded) throw denied();
}

export async function updateGoal(
  ctx: MemberContext,
  row: GoalRow,
  changes: BodyOf<typeof goalsApi.update>,
): Promise<Goal> {
  requireOwnGoal(ctx, row);
  const edited = checked({ ...row, ...changes, course: changes.course ?? row.course });
  const decided = await decideRows(ctx, row.metric, [edited]);
  await storeGoals(ctx, decided);
  return onlyOne(await presentGoals(ctx, decided));
}

export async function deleteGoal(ctx: MemberContext, row: GoalRow): Promise<Done> {
  requireOwnGoal(ctx, row);
  await ctx.db.deleteFrom("goals").where("id", "=", row.id).execute();
  await ctx.db
    .deleteFrom("notifications")
    .where("topic", "=", "goal")
    .where("topicId", "=", row.id)
    .execute();
  return DONE;
}

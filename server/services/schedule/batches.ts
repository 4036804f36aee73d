import { randomUUID } from "node:crypto";
import {
  type Batch,
  type BatchEdit,
  type BatchPreview,
  batchProblems,
  type NewBatch,
} from "@shared/contract/batches";
import type { Page, PageQuery } from "@shared/contract/fields";
import { LIMITS } from "@shared/limits";
import { addDays, type Day, earlierDay, formatWeekday, laterDay } from "@shared/rules/calendar";
import { editTimetable, horizonOf, periodOn, type Reconciled } from "@shared/rules/schedule";
import { paginate } from "../../db/paginate";
import type { Row } from "../../db/queries";
import { invalid } from "../../errors";
import type { Context } from "../context";
import { enrolledOn, rosterIds } from "../enrolments";
import { announce } from "./announce";
import { bookingsFrom, clashesOf, fullWarning } from "./clashes";
import { requireCoach } from "./coaches";
import { applyPlan, type BatchRow, newSession, planSessions, type SessionRow } from "./generate";

const selectBatches = ({ db, today }: Context) =>
  db
    .selectFrom("batches")
    .innerJoin("members", "members.id", "batches.coachUid")
    .selectAll("batches")
    .select((eb) => [
      "members.name as coachName",
      eb
        .selectFrom("enrolments")
        .select(eb.fn.countAll<number>().as("taken"))
        .whereRef("enrolments.batchId", "=", "batches.id")
        .where(enrolledOn(today))
        .$asScalar()
        .as("placesTaken"),
    ]);

function present({
  archivedOn,
  generatedThrough,
  ...row
}: Row<"batches"> & Pick<Batch, "coachName" | "placesTaken">): Batch {
  const [first, ...moreSlots] = row.timetable.at(-1)?.slots ?? [];
  if (!first) throw new Error("A batch has at least one slot.");
  return { ...row, ...first, moreSlots, archived: archivedOn !== null };
}

export const loadBatch = async (ctx: Context, id: string): Promise<Batch> =>
  present(await selectBatches(ctx).where("batches.id", "=", id).executeTakeFirstOrThrow());

export function listBatches(
  ctx: Context,
  query: PageQuery & { archived: boolean },
): Promise<Page<Batch>> {
  const batches = selectBatches(ctx).where("archivedOn", query.archived ? "is not" : "is", null);
  return paginate(batches, query, { by: ["batches.name", "batches.id"] }, present);
}

/** A batch as it would be, and what that does to its sessions. */
interface Draft {
  batch: BatchRow;
  plan: Reconciled<SessionRow>;
}

export function requireRecent({ today }: Context, day: Day, field: string): void {
  if (day < addDays(today, -LIMITS.scheduleDaysBack))
    throw invalid("Choose a day within the last two years.", field);
}

async function draftNew(ctx: Context, form: NewBatch): Promise<Draft> {
  const { id = randomUUID(), name, coachUid, capacity, weekdays, start, end } = form;
  const { startsOn = ctx.today, endsOn = null, moreSlots = [] } = form;
  requireRecent(ctx, startsOn, "startsOn");
  requireSound({ startsOn, endsOn });
  await requireCoach(ctx, coachUid, "coachUid");
  const timetable = [{ from: startsOn, coachUid, slots: [{ weekdays, start, end }, ...moreSlots] }];
  const generatedThrough = horizonOf(ctx.today);
  const batch = {
    id,
    name,
    coachUid,
    capacity,
    startsOn,
    endsOn,
    timetable,
    generatedThrough,
    archivedOn: null,
  };
  return { batch, plan: await planSessions(ctx, batch, { from: startsOn, to: generatedThrough }) };
}

function requireSound(terms: Parameters<typeof batchProblems>[0]): void {
  for (const [field, message] of Object.entries(batchProblems(terms)))
    throw invalid(message, field);
}

function editedTimetable(before: BatchRow, edit: BatchEdit, from: Day): BatchRow["timetable"] {
  const [first, ...others] = periodOn(before.timetable, from).slots;
  const { weekdays = first?.weekdays, start = first?.start, end = first?.end } = edit;
  const { moreSlots = others, coachUid } = edit;
  requireSound({ weekdays, start, end, moreSlots });
  const retimed = edit.weekdays ?? edit.start ?? edit.end ?? edit.moreSlots;
  const slots =
    retimed && weekdays && start && end ? [{ weekdays, start, end }, ...moreSlots] : undefined;
  return editTimetable(before.timetable, from, { slots, coachUid });
}

async function draftEdit(ctx: Context, before: BatchRow, edit: BatchEdit): Promise<Draft> {
  const { name = before.name, capacity = before.capacity, effectiveOn = ctx.today } = edit;
  const { startsOn = before.startsOn, endsOn = before.endsOn } = edit;
  const { archived = before.archivedOn !== null } = edit;
  if (startsOn !== before.startsOn) requireRecent(ctx, startsOn, "startsOn");
  requireSound({ startsOn, endsOn });
  if (edit.coachUid && edit.coachUid !== before.coachUid)
    await requireCoach(ctx, edit.coachUid, "coachUid");

  // A first day moved earlier takes the first period with it, so an edit stops at its own date.
  const opened = before.timetable.map((period, index) =>
    index === 0 ? { ...period, from: earlierDay(period.from, startsOn) } : period,
  );
  const timetable = editedTimetable({ ...before, timetable: opened }, edit, effectiveOn);
  const batch = {
    id: before.id,
    name,
    capacity,
    startsOn,
    endsOn,
    timetable,
    coachUid: timetable.at(-1)?.coachUid ?? before.coachUid,
    archivedOn: archived ? (before.archivedOn ?? ctx.today) : null,
    generatedThrough: laterDay(before.generatedThrough, horizonOf(ctx.today)),
  };
  const movedBounds = (["startsOn", "endsOn"] as const)
    .filter((bound) => batch[bound] !== before[bound])
    .flatMap((bound) => [batch[bound], before[bound]]);
  const reach = [effectiveOn, ctx.today, addDays(before.generatedThrough, 1), ...movedBounds]
    .filter((day) => day !== null)
    .reduce(earlierDay);
  const from = laterDay(reach, earlierDay(startsOn, before.startsOn));
  return { batch, plan: await planSessions(ctx, batch, { from, to: batch.generatedThrough }) };
}

const isOn = ({ status }: Pick<SessionRow, "status">): boolean => status !== "cancelled";

async function preview(ctx: Context, { batch, plan }: Draft): Promise<BatchPreview> {
  const changed = [
    ...plan.added.map((terms) => newSession(batch.id, terms)),
    ...plan.updated.map(({ after }) => after),
  ];
  const changedIds = new Set(changed.map(({ id }) => id));
  const wanted = changed
    .filter((session) => isOn(session) && session.date >= ctx.today)
    .map((session) => ({
      ...session,
      batchName: batch.name,
      coachUid: session.substituteUid ?? session.coachUid,
    }));
  const untouched = (await bookingsFrom(ctx, ctx.today)).filter(({ id }) => !changedIds.has(id));
  const count = (wasOn: boolean, willBeOn: boolean): number =>
    plan.updated.filter(({ before, after }) => isOn(before) === wasOn && isOn(after) === willBeOn)
      .length;
  return {
    added: plan.added.filter(isOn).length + count(false, true),
    changed: count(true, true),
    cancelled: count(true, false),
    warnings: [
      ...fullWarning(batch, (await rosterIds(ctx, batch.id, ctx.today)).length),
      ...(await clashesOf(ctx, batch.id, wanted, [...untouched, ...wanted])),
    ],
  };
}

export const previewNewBatch = async (ctx: Context, form: NewBatch): Promise<BatchPreview> =>
  preview(ctx, await draftNew(ctx, { ...form, id: undefined }));

export const previewBatchEdit = async (
  ctx: Context,
  before: BatchRow,
  edit: BatchEdit,
): Promise<BatchPreview> => preview(ctx, await draftEdit(ctx, before, edit));

const stored = (batch: BatchRow) => ({ ...batch, timetable: JSON.stringify(batch.timetable) });

export async function createBatch(ctx: Context, form: NewBatch): Promise<Batch> {
  const { batch, plan } = await draftNew(ctx, form);
  await ctx.db.insertInto("batches").values(stored(batch)).execute();
  await applyPlan(ctx, batch.id, plan);
  return loadBatch(ctx, batch.id);
}

export async function updateBatch(ctx: Context, before: BatchRow, edit: BatchEdit): Promise<Batch> {
  const { batch, plan } = await draftEdit(ctx, before, edit);
  const { id, ...terms } = stored(batch);
  await ctx.db.updateTable("batches").set(terms).where("id", "=", id).execute();
  await applyPlan(ctx, id, plan);

  const news = plan.updated
    .filter(
      ({ before: was, after }) =>
        isOn(was) !== isOn(after) ||
        (isOn(after) && (was.start !== after.start || was.end !== after.end)),
    )
    .map(({ after }): Pick<SessionRow, "id" | "date"> => after);
  if (batch.archivedOn) {
    // The timetable leaves sessions placed by hand alone, but an archived batch has none to come.
    const placed = await ctx.db
      .updateTable("sessions")
      .set({ status: "cancelled", cancelledBy: "edit", closureId: null })
      .where("batchId", "=", id)
      .where("date", ">=", batch.archivedOn)
      .where((eb) => eb("status", "=", "planned").or("cancelledBy", "=", "closure"))
      .returning(["id", "date"])
      .execute();
    news.push(...placed);
  }
  const first = news.find(({ date }) => date >= ctx.today);
  if (first) {
    const body = `Sessions change from ${formatWeekday(first.date)}. See your schedule.`;
    await announce(
      ctx,
      news.map((session) => session.id),
      `${batch.name}: timetable changed`,
      body,
    );
  }
  return loadBatch(ctx, id);
}

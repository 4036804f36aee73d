import type { Warning } from "@shared/contract/batches";
import type { Enrolment, EnrolmentChange } from "@shared/contract/enrolments";
import { DONE, type Done, type Page, type PageQuery } from "@shared/contract/fields";
import { laterDay } from "@shared/rules/calendar";
import { paginate } from "../../db/paginate";
import { conflict } from "../../errors";
import type { Context } from "../context";
import {
  enrol,
  requireOpenBatch,
  rosterIds,
  transfer,
  watchEnrolments,
  withdraw,
} from "../enrolments";
import { loadBatch } from "./batches";
import { bookingsFrom, findOverlaps, fullWarning, swimmerClashes } from "./clashes";

export function listEnrolments(
  { db, today }: Context,
  query: PageQuery & { batchId: string },
): Promise<Page<Enrolment>> {
  const spells = db
    .selectFrom("enrolments")
    .innerJoin("swimmers", "swimmers.id", "enrolments.swimmerId")
    .select([
      "enrolments.id",
      "swimmerId",
      "name as swimmerName",
      "enrolments.batchId",
      "firstDay as from",
      "lastDay as to",
    ])
    .select(["foldedName", "swimmers.batchId as mainBatchId"])
    .where("enrolments.batchId", "=", query.batchId)
    .where((eb) => eb("lastDay", "is", null).or("lastDay", ">=", today));
  return paginate(
    spells,
    query,
    { by: ["foldedName", "enrolments.id"] },
    ({ foldedName, mainBatchId, ...spell }) => ({
      ...spell,
      main: mainBatchId === spell.batchId,
    }),
  );
}

export async function changeEnrolments(ctx: Context, change: EnrolmentChange): Promise<Done> {
  const { swimmerIds, fromBatchId, toBatchId, effectiveOn = ctx.today } = change;
  if (toBatchId) await requireOpenBatch(ctx, toBatchId);
  const swimmers = await ctx.db
    .selectFrom("swimmers")
    .select(["id", "name", "active", "batchId", "joinedOn"])
    .where("id", "in", swimmerIds)
    .execute();
  const enrolmentChanged = await watchEnrolments(ctx, swimmerIds);
  for (const { id, name, active, batchId, joinedOn } of swimmers) {
    if (!active) throw conflict(`Make ${name} active again first.`);
    const from = laterDay(effectiveOn, joinedOn);
    if (fromBatchId && toBatchId) await transfer(ctx, id, fromBatchId, toBatchId, from);
    else if (toBatchId) await enrol(ctx, id, toBatchId, from);
    else if (batchId === fromBatchId)
      throw conflict(`This is ${name}'s main batch. Move them to another instead.`);
    else await withdraw(ctx, id, from, fromBatchId);
  }
  await enrolmentChanged();
  return DONE;
}

export async function previewEnrolments(
  ctx: Context,
  change: EnrolmentChange,
): Promise<{ warnings: Warning[] }> {
  const { swimmerIds, fromBatchId, toBatchId, effectiveOn = ctx.today } = change;
  if (!toBatchId) return { warnings: [] };
  const firstDay = laterDay(effectiveOn, ctx.today);
  const taken = new Set([...(await rosterIds(ctx, toBatchId, firstDay)), ...swimmerIds]).size;
  const bookings = (await bookingsFrom(ctx, firstDay)).filter(
    ({ batchId }) => batchId !== fromBatchId,
  );
  const found = findOverlaps(
    bookings.filter(({ batchId }) => batchId === toBatchId),
    bookings,
  );
  const spells = swimmerIds.map((swimmerId) => ({ swimmerId, firstDay, lastDay: null }));
  return {
    warnings: [
      ...fullWarning(await loadBatch(ctx, toBatchId), taken),
      ...(await swimmerClashes(ctx, found, spells)),
    ],
  };
}

import { randomUUID } from "node:crypto";
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from "kysely";
import type { BodyOf, QueryOf } from "@shared/contract/endpoint";
import type { Page } from "@shared/contract/fields";
import type { Registration, Swimmer, swimmersApi } from "@shared/contract/swimmers";
import { addDays, laterDay, toIso, type Day } from "@shared/rules/calendar";
import { foldName } from "@shared/rules/people";
import { paginate } from "../db/paginate";
import type { Row } from "../db/queries";
import type { AcademyTables } from "../db/schema";
import { conflict, denied, invalid } from "../errors";
import type { Context, MemberContext, QueryContext } from "./context";
import {
  enrol,
  enrolledOn,
  requireOpenBatch,
  transfer,
  watchEnrolments,
  withdraw,
} from "./enrolments";
import { issueInvite } from "./invites";
import { attachPhotos } from "./media";
import { requireFreeNumber, takeSwimmerCode } from "./swimmerNumbers";

const withBatchName = ({ db }: Context) =>
  db
    .selectFrom("swimmers")
    .innerJoin("batches", "batches.id", "swimmers.batchId")
    .selectAll("swimmers")
    .select("batches.name as batchName");

function present({
  foldedName,
  consentRecordedBy,
  consentAt,
  ...swimmer
}: Row<"swimmers"> & { batchName: string }): Swimmer {
  return { ...swimmer, consentAt: toIso(consentAt) };
}

export async function loadSwimmer(ctx: Context, id: string): Promise<Swimmer> {
  return present(await withBatchName(ctx).where("swimmers.id", "=", id).executeTakeFirstOrThrow());
}

/** The condition that it is the swimmer's main batch, or another that they are in today. */
export const inBatch =
  ({ today }: QueryContext, batchId: string) =>
  (eb: ExpressionBuilder<AcademyTables, "swimmers">): Expression<SqlBool> =>
    eb(
      "swimmers.id",
      "in",
      eb
        .selectFrom("enrolments")
        .select("swimmerId")
        .where("enrolments.batchId", "=", batchId)
        .where(enrolledOn(today))
        .unionAll(
          eb
            .selectFrom("swimmers as main")
            .select("main.id as swimmerId")
            .where("main.batchId", "=", batchId),
        ),
    );

/** The condition that the swimmer's name holds what was typed, wildcards taken as text. */
export function nameContains(typed: string): Expression<SqlBool> {
  const pattern = `%${foldName(typed).replace(/[!%_]/g, "!$&")}%`;
  return sql<boolean>`${sql.ref("foldedName")} like ${pattern} escape '!'`;
}

export function listSwimmers(
  ctx: Context,
  query: QueryOf<typeof swimmersApi.list>,
): Promise<Page<Swimmer>> {
  let swimmers = withBatchName(ctx).where("active", "=", query.active);
  if (query.batchId) swimmers = swimmers.where(inBatch(ctx, query.batchId));
  if (query.search) {
    const { search } = query;
    swimmers = swimmers.where((eb) =>
      eb.or([nameContains(search), eb("code", "=", search.trim())]),
    );
  }
  return paginate(swimmers, query, { by: ["foldedName", "swimmers.id"] }, present);
}

function checkDates({ today }: Context, dob: Day, joinedOn: Day): void {
  if (dob > today) throw invalid("The date of birth cannot be in the future.", "dob");
  if (joinedOn < dob) throw invalid("The joining date is before the date of birth.", "joinedOn");
}

/** `reserved` holds terminal ids that later rows of the same list will take. */
export async function registerSwimmer(
  ctx: MemberContext,
  form: Registration,
  reserved?: ReadonlySet<string>,
): Promise<Swimmer & { inviteCode: string }> {
  const {
    id = randomUUID(),
    guardianConsent,
    joinedOn = ctx.today,
    terminalId = null,
    photoUrl = null,
    medicalNotes = "",
    ...details
  } = form;
  checkDates(ctx, form.dob, joinedOn);
  await requireOpenBatch(ctx, form.batchId);
  // Photos are kept by their owner's id, so a swimmer cannot take a ticket's.
  if (await ctx.db.selectFrom("tickets").select("id").where("id", "=", id).executeTakeFirst())
    throw denied();
  if (terminalId) await requireFreeNumber(ctx, terminalId, id);
  const code = await takeSwimmerCode(ctx, reserved);
  await ctx.db
    .insertInto("swimmers")
    .values({
      ...details,
      id,
      code,
      terminalId,
      photoUrl,
      medicalNotes,
      joinedOn,
      foldedName: foldName(form.name),
      consentAt: ctx.now,
      consentRecordedBy: ctx.member.uid,
      leftOn: null,
      active: true,
    })
    .execute();
  if (photoUrl) await attachPhotos(ctx, id, [photoUrl]);
  await enrol(ctx, id, form.batchId, joinedOn);
  const invite = await issueInvite(ctx, form.name, id);
  return { ...(await loadSwimmer(ctx, id)), inviteCode: invite.code };
}

async function moveJoiningDate(
  { db }: Context,
  { id, joinedOn: earlier }: Row<"swimmers">,
  joinedOn: Day,
): Promise<void> {
  await db
    .deleteFrom("enrolments")
    .where("swimmerId", "=", id)
    .where("lastDay", "<", joinedOn)
    .execute();
  await db
    .updateTable("enrolments")
    .set({ firstDay: joinedOn })
    .where("swimmerId", "=", id)
    .where("firstDay", "<=", laterDay(earlier, joinedOn))
    .execute();
}

export async function updateSwimmer(
  ctx: MemberContext,
  swimmer: Row<"swimmers">,
  changes: BodyOf<typeof swimmersApi.update>,
): Promise<Swimmer> {
  const { id } = swimmer;
  const {
    effectiveOn,
    batchId = swimmer.batchId,
    active = swimmer.active,
    name = swimmer.name,
    ...details
  } = changes;
  // Leaving and returning stop and start billing, which is the admin's.
  if (active !== swimmer.active && ctx.member.role !== "admin") throw denied();
  if (batchId !== swimmer.batchId) await requireOpenBatch(ctx, batchId);
  const joinedOn = details.joinedOn ?? swimmer.joinedOn;
  const from = laterDay(effectiveOn ?? ctx.today, joinedOn);
  checkDates(ctx, details.dob ?? swimmer.dob, joinedOn);
  if (details.terminalId) await requireFreeNumber(ctx, details.terminalId, id);
  if (details.photoUrl !== undefined)
    await attachPhotos(ctx, id, details.photoUrl ? [details.photoUrl] : []);
  const enrolmentChanged = await watchEnrolments(ctx, [id]);
  if (joinedOn !== swimmer.joinedOn) await moveJoiningDate(ctx, swimmer, joinedOn);

  let leftOn = active ? null : swimmer.leftOn;
  if (swimmer.active && !active) {
    leftOn = effectiveOn ?? ctx.today;
    // Without a date, today's sessions still count: they may already have swum.
    await withdraw(ctx, id, effectiveOn ?? addDays(ctx.today, 1));
    await ctx.db.deleteFrom("invites").where("swimmerId", "=", id).execute();
  } else if (active && !swimmer.active) {
    await withdraw(ctx, id, from);
    await enrol(ctx, id, batchId, from);
  } else if (batchId !== swimmer.batchId) {
    if (!active) throw conflict("Make the swimmer active again before moving them.");
    await transfer(ctx, id, swimmer.batchId, batchId, from);
  }
  await ctx.db
    .updateTable("swimmers")
    .set({ ...details, name, foldedName: foldName(name), batchId, active, leftOn })
    .where("id", "=", id)
    .execute();
  if (name !== swimmer.name) {
    for (const table of ["members", "invites"] as const)
      await ctx.db.updateTable(table).set({ name }).where("swimmerId", "=", id).execute();
  }
  await enrolmentChanged();
  return loadSwimmer(ctx, id);
}

import {
  sql,
  type ExpressionBuilder,
  type AliasedExpression,
  type SelectQueryBuilder,
} from "kysely";
import type {
  attendanceApi,
  Mark,
  PastMark,
  Poolside,
  Register,
  RegisterSession,
} from "@shared/contract/attendance";
import type { QueryOf } from "@shared/contract/endpoint";
import type { Page } from "@shared/contract/fields";
import { packRegisters, type SessionToPack } from "@shared/formats/poolside";
import { LIMITS } from "@shared/limits";
import { markInForce, oldestFirst } from "@shared/rules/attendance";
import { addDays, toIso } from "@shared/rules/calendar";
import { paginate } from "../../db/paginate";
import { prepared } from "../../db/prepared";
import type { AcademyDb, AcademyTables } from "../../db/schema";
import { denied, invalid } from "../../errors";
import { swimmerInView, type Context, type MemberContext } from "../context";
import { enrolledOn } from "../enrolments";
import { rostersIn } from "./rosters";
import { batchesOf, marksOf } from "./guests";
import { loadHistories } from "./history";
import type { Pair } from "./settle";

const KEPT_DAYS = { back: 7, ahead: 14 };
const COACH = sql<string>`coalesce("substituteUid", sessions."coachUid")`;
const SWIMMER = ["swimmers.id", "swimmers.name", "code", "photoUrl", "medicalNotes"] as const;
const MARK = [
  "attendance.status",
  "method",
  "fill",
  "markedAt",
  "markedBy",
  "members.name as markedByName",
] as const;

export const registerSessions = (
  db: AcademyDb,
): SelectQueryBuilder<AcademyTables, "sessions" | "batches", RegisterSession> =>
  db
    .selectFrom("sessions")
    .innerJoin("batches", "batches.id", "sessions.batchId")
    .select([
      "sessions.id",
      "batchId",
      "batches.name as batchName",
      COACH.as("coachUid"),
      "date",
      "sessions.start",
      "sessions.end",
      "sessions.status",
    ]);

const injuredParts = (
  eb: ExpressionBuilder<AcademyTables, "swimmers">,
): AliasedExpression<string | null, "injured"> =>
  eb
    .selectFrom("injuries")
    .select(sql<string>`string_agg("bodyPart", ${"\n"})`.as("parts"))
    .whereRef("injuries.swimmerId", "=", "swimmers.id")
    .where("injuries.status", "!=", "cleared")
    .$asScalar()
    .as("injured");

const findRegisterSession = prepared((db, { id }: { id: string }) =>
  registerSessions(db).where("sessions.id", "=", id),
);

const rowsOf = prepared((db, { id, batchId, date }: RegisterSession) =>
  db
    .selectFrom("swimmers")
    .select([...SWIMMER, injuredParts])
    .leftJoin("attendance", (join) =>
      join.on("attendance.sessionId", "=", id).onRef("attendance.swimmerId", "=", "swimmers.id"),
    )
    .leftJoin("members", "members.id", "attendance.markedBy")
    .select([...MARK, "attendance.id as markId", "guest"])
    .where(
      "swimmers.id",
      "in",
      db
        .selectFrom("enrolments")
        .select("swimmerId")
        .where("batchId", "=", batchId)
        .where(enrolledOn(date))
        .unionAll(db.selectFrom("attendance").select("swimmerId").where("sessionId", "=", id)),
    )
    .orderBy("foldedName")
    .orderBy("swimmers.id"),
);

/** The roster by name, then the guests. */
export async function readRegister(ctx: Context, id: string): Promise<Register> {
  const [session] = await findRegisterSession(ctx, { id });
  if (!session) throw denied();
  const rows = (await rowsOf(ctx, session)).map((row) => ({
    id: row.id,
    name: row.name,
    code: row.code,
    photoUrl: row.photoUrl,
    medicalNotes: row.medicalNotes,
    injuries: row.injured?.split("\n") ?? [],
    guest: !!row.guest,
    mark: row.status && {
      id: row.markId ?? "",
      status: row.status,
      method: row.method ?? "tap",
      fill: !!row.fill,
      markedAt: toIso(row.markedAt ?? 0),
      markedBy: row.markedBy ?? "",
      markedByName: row.markedByName ?? "",
    },
  }));
  return { session, rows: rows.sort((a, b) => Number(a.guest) - Number(b.guest)) };
}

const namedMarks = (db: AcademyDb) =>
  db
    .selectFrom("attendance")
    .innerJoin("members", "members.id", "attendance.markedBy")
    .select([...MARK, "sessionId", "attendance.swimmerId"]);

/** The caller's own registers for three weeks, and everyone's for today and tomorrow, to cover. */
export async function readPoolside(ctx: MemberContext): Promise<Poolside> {
  const { db, today, member } = ctx;
  const range = { from: addDays(today, -KEPT_DAYS.back), to: addDays(today, KEPT_DAYS.ahead) };
  const kept = registerSessions(db)
    .where("date", ">=", range.from)
    .where("date", "<=", range.to)
    .where((eb) => eb(COACH, "=", member.uid).or("date", "in", [today, addDays(today, 1)]));
  const keptIds = kept.clearSelect().select("sessions.id");
  const rosterOf = await rostersIn(ctx, range);
  const toPack = new Map<string, SessionToPack>();
  for (const session of await kept.orderBy("date").orderBy("sessions.start").execute()) {
    toPack.set(session.id, { session, rosterIds: rosterOf(session), marks: [] });
  }
  for (const mark of await namedMarks(db).where("sessionId", "in", keptIds).execute()) {
    toPack.get(mark.sessionId)?.marks.push(mark);
  }

  const mentioned = new Set(
    [...toPack.values()].flatMap(({ rosterIds, marks }) => [
      ...rosterIds,
      ...marks.map(({ swimmerId }) => swimmerId),
    ]),
  );
  const everyone = await db
    .selectFrom("swimmers")
    .select([...SWIMMER, "active", injuredParts])
    .orderBy("foldedName")
    .orderBy("id")
    .execute();
  const swimmers = everyone.flatMap(({ active, injured, ...swimmer }) =>
    active || mentioned.has(swimmer.id) ? { ...swimmer, injuries: injured?.split("\n") ?? [] } : [],
  );
  return packRegisters(swimmers, [...toPack.values()]);
}

export async function listMarks(
  ctx: MemberContext,
  query: QueryOf<typeof attendanceApi.list>,
): Promise<Page<Mark>> {
  const { sessionId } = query;
  const swimmerId = swimmerInView(ctx, query.swimmerId);
  if (!sessionId && !swimmerId) throw invalid("Name a session or a swimmer.", "sessionId");
  let marks = namedMarks(ctx.db).select("attendance.id");
  if (sessionId) marks = marks.where("sessionId", "=", sessionId);
  if (sessionId && swimmerId) marks = marks.where("attendance.swimmerId", "=", swimmerId);
  else if (swimmerId)
    marks = marks.where(marksOf(ctx.db, swimmerId, await batchesOf(ctx, swimmerId)));
  const by = ["markedAt", "sessionId", "attendance.swimmerId"];
  return paginate(marks, query, { by, direction: "desc" }, (mark) => ({
    ...mark,
    markedAt: toIso(mark.markedAt),
  }));
}

export async function readHistory(
  ctx: Context,
  { sessionId, swimmerId }: Pair,
): Promise<Page<PastMark>> {
  const histories = await loadHistories(ctx, { sessionId, swimmerIds: [swimmerId] });
  const history = histories.get(sessionId)?.get(swimmerId) ?? [];
  const staff = await ctx.db
    .selectFrom("members")
    .select(["id", "name"])
    .where("swimmerId", "is", null)
    .execute();
  const names = new Map(staff.map(({ id, name }) => [id, name]));
  const inForce = markInForce(history);
  const undone = new Set(history.map(({ undoes }) => undoes));
  const items = history
    .filter(({ undoes }) => !undoes)
    .sort((a, b) => oldestFirst(b, a))
    .slice(0, LIMITS.maxPageSize)
    .map(({ id, status, method, fill, markedAt, markedBy }) => ({
      ...{ id, status, method, fill, markedBy },
      markedAt: toIso(markedAt),
      markedByName: names.get(markedBy) ?? "",
      inForce: id === inForce?.id,
      undone: undone.has(id),
    }));
  return { items, next: null };
}

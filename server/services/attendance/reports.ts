import { sql } from "kysely";
import type {
  Breakdown,
  CalendarEntry,
  RegisterSession,
  SwimmerAtRisk,
} from "@shared/contract/attendance";
import type { Page, PageQuery } from "@shared/contract/fields";
import { toSpreadsheetCsv, type CsvCell } from "@shared/formats/csvExport";
import {
  ABSENCES_RUNNING,
  AT_RISK_DAYS,
  countsOf,
  isLow,
  type Tally,
} from "@shared/rules/attendance";
import {
  addDays,
  clockTimeOf,
  eachDay,
  earlierDay,
  monthRange,
  weekdayName,
  weekdayOf,
  type Day,
  type Month,
} from "@shared/rules/calendar";
import { groupBy } from "@shared/rules/schedule";
import { inChunks, paginate } from "../../db/queries";
import type { Context } from "../context";
import { enrolledOn } from "../enrolments";
import { heldSessions, sessionTallies, summaryOf, tallyOf, type Scope } from "./counts";
import { registerSessions } from "./register";
import { rostersIn } from "./rosters";

const batchesByName = ({ db }: Context): Promise<{ id: string; name: string }[]> =>
  db.selectFrom("batches").select(["id", "name"]).orderBy("name").orderBy("id").execute();

export async function readBreakdown(ctx: Context, scope: Scope): Promise<Breakdown> {
  const tallies = await sessionTallies(ctx, scope);
  const byBatch = groupBy(tallies, ({ batchId }) => batchId);
  const batches = (await batchesByName(ctx)).flatMap(({ id, name }) => {
    const own = byBatch.get(id);
    return own ? { batchId: id, name, sessions: own.length, ...countsOf(own) } : [];
  });
  const days = [...groupBy(tallies, ({ date }) => date)]
    .map(([date, own]) => ({ date, ...countsOf(own) }))
    .filter(({ held }) => held > 0)
    .sort((a, b) => a.date.localeCompare(b.date));
  return { total: summaryOf(tallies), batches, days };
}

/** A session with nobody on its roster had no register to take. */
export function listNotTaken(
  ctx: Context,
  query: Scope & PageQuery,
): Promise<Page<RegisterSession>> {
  const { from, to, batchId } = query;
  const missed = registerSessions(ctx.db)
    .where("date", ">=", from)
    .where("date", "<=", earlierDay(to, ctx.today))
    .where("sessions.status", "=", "planned")
    .where((eb) => eb("date", "<", ctx.today).or("sessions.end", "<=", clockTimeOf(ctx.now)))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("enrolments")
          .select("swimmerId")
          .whereRef("enrolments.batchId", "=", "sessions.batchId")
          .where(enrolledOn(eb.ref("sessions.date"))),
      ),
    )
    .$if(!!batchId, (all) => all.where("batchId", "=", batchId ?? ""));
  const by = ["date", "sessions.start", "sessions.id"];
  return paginate(missed, query, { by, direction: "desc" }, (session) => session);
}

type Place = Pick<CalendarEntry, "status" | "guest">;

/** Visits each swimmer's place in each held session, oldest session first. */
async function eachPlace(
  ctx: Context,
  scope: Scope,
  visit: (swimmerId: string, place: Place, session: { batchId: string; date: Day }) => void,
): Promise<void> {
  const rosterOf = await rostersIn(ctx, scope);
  // One text a session is several times quicker to read than one row a mark.
  const sessions = await heldSessions(ctx, scope)
    .select((eb) => [
      "batchId" as const,
      "date" as const,
      eb
        .selectFrom("attendance")
        .select(
          sql<string>`string_agg(substr(attendance.status, 1, 1) || "swimmerId", ',')`.as("marks"),
        )
        .whereRef("sessionId", "=", "sessions.id")
        .where("attendance.status", "!=", "absent")
        .as("came"),
    ])
    .orderBy("date")
    .orderBy("start")
    .execute();
  for (const session of sessions) {
    const came = new Map<string, "present" | "late">();
    for (const mark of session.came?.split(",") ?? [])
      came.set(mark.slice(1), mark[0] === "l" ? "late" : "present");
    for (const swimmerId of rosterOf(session)) {
      visit(swimmerId, { status: came.get(swimmerId) ?? "absent", guest: false }, session);
      came.delete(swimmerId);
    }
    for (const [swimmerId, status] of came) visit(swimmerId, { status, guest: true }, session);
  }
}

export async function listAtRisk(ctx: Context, batchId?: string): Promise<Page<SwimmerAtRisk>> {
  const records = new Map<string, Tally & { absentRunning: number }>();
  const scope = { from: addDays(ctx.today, 1 - AT_RISK_DAYS), to: ctx.today, batchId };
  await eachPlace(ctx, scope, (swimmerId, { status, guest }) => {
    if (guest) return;
    const record = records.get(swimmerId) ?? { held: 0, present: 0, late: 0, absentRunning: 0 };
    if (record.held++ === 0) records.set(swimmerId, record);
    record.absentRunning = status === "absent" ? record.absentRunning + 1 : 0;
    if (status === "present" || status === "late") record[status]++;
  });
  for (const [swimmerId, record] of records) {
    if (!isLow(record) && record.absentRunning < ABSENCES_RUNNING) records.delete(swimmerId);
  }

  const items: SwimmerAtRisk[] = [];
  for (const ids of inChunks([...records.keys()])) {
    const swimmers = await ctx.db
      .selectFrom("swimmers")
      .select(["id as swimmerId", "name", "photoUrl", "guardianName", "guardianContact", "active"])
      .where("id", "in", ids)
      .execute();
    for (const { active, ...swimmer } of swimmers) {
      const record = records.get(swimmer.swimmerId);
      if (active && record) items.push({ ...swimmer, ...record, ...countsOf([record]) });
    }
  }
  items.sort((a, b) => (a.pct ?? 0) - (b.pct ?? 0) || a.name.localeCompare(b.name));
  return { items, next: null };
}

interface Line {
  cells: CsvCell[];
  places: Place[];
}

const LETTERS = { present: "P", late: "L", absent: "A" };
const TOTALS = ["Held", "Present", "Late", "Absent", "Extra", "Attendance %"];

/** A line for each swimmer in each batch and a column for each day. G is a visit as a guest. */
export async function monthCsv(ctx: Context, month: Month, batchId?: string): Promise<Uint8Array> {
  const range = monthRange(month);
  const days = eachDay(range.from, range.to);
  const lines = new Map<string, Map<string, Line>>();
  await eachPlace(ctx, { ...range, batchId }, (swimmerId, place, session) => {
    const ofBatch = lines.get(session.batchId) ?? new Map<string, Line>();
    const line = ofBatch.get(swimmerId) ?? { cells: days.map(() => null), places: [] };
    lines.set(session.batchId, ofBatch.set(swimmerId, line));
    const { cells, places } = line;
    const column = Number(session.date.slice(8)) - 1;
    const letter = place.guest ? "G" : LETTERS[place.status ?? "absent"];
    cells[column] = cells[column] ? `${cells[column]} ${letter}` : letter;
    places.push(place);
  });

  const swimmers = await ctx.db
    .selectFrom("swimmers")
    .select(["id", "code", "name"])
    .orderBy("foldedName")
    .orderBy("id")
    .execute();
  // "Mon 1" stays text, where a spreadsheet would turn "1 Jun" into a date of the current year.
  const dayNames = days.map((day, n) => `${weekdayName(weekdayOf(day))} ${n + 1}`);
  const rows: CsvCell[][] = [["Batch", "Code", "Name", ...dayNames, ...TOTALS]];
  for (const batch of await batchesByName(ctx)) {
    const ofBatch = lines.get(batch.id);
    for (const { id, code, name } of ofBatch ? swimmers : []) {
      const line = ofBatch?.get(id);
      if (!line) continue;
      const { held, present, late, absent, extra, pct } = summaryOf(line.places.map(tallyOf));
      rows.push([batch.name, code, name, ...line.cells, held, present, late, absent, extra, pct]);
    }
  }
  return Buffer.from(toSpreadsheetCsv(rows));
}

import type { QueryOf } from "@shared/contract/endpoint";
import type { importsApi, TerminalReport } from "@shared/contract/imports";
import { decideDateOrder, type DateOrder } from "@shared/formats/dates";
import { openTerminalFile, readTerminalLog, type WrittenPunch } from "@shared/formats/terminal";
import { findTerminalColumns } from "@shared/formats/terminalColumns";
import type { Day } from "@shared/rules/calendar";
import { denied } from "../../errors";
import { loadAcademy } from "../academy";
import { loadHistories } from "../attendance/history";
import { inTransaction, type Context, type MemberContext } from "../context";
import { chosenColumns, rememberColumns } from "./columnChoices";
import { effectsOf } from "./effects";
import { findingsBook } from "./findings";
import { inDayRuns, rematchDays } from "./ledger";
import { giveWay, pacer } from "./pacing";
import { placePunches, type Placement } from "./placement";
import { daysSpanned, exampleOf, idExampleOf } from "./reading";
import { loadRoll, loadTimetable, type Roll } from "./records";
import { rejectionsOf, unknownIdsOf } from "./rejections";
import { beginImport, saveRun } from "./saving";
import { sheetOf, type Sheet, type SheetName } from "./sheets";

type Options = QueryOf<typeof importsApi.run>;

async function requireSessions({ db }: Context, ids: Set<string>): Promise<void> {
  if (ids.size === 0) return;
  const own = await db
    .selectFrom("sessions")
    .select("id")
    .where("id", "in", [...ids])
    .execute();
  if (own.length < ids.size) throw denied();
}

/** The sheets' text is made again as each is saved, which is cheaper than holding it all. */
async function nameSheets(days: Day[], sheetOn: (day: Day) => Sheet): Promise<SheetName[]> {
  const pause = pacer();
  const names: SheetName[] = [];
  for (const day of days) {
    names.push({ day, id: sheetOn(day).id });
    await pause();
  }
  return names;
}

// Each step returns only what the next needs, so that a long file is never held three times over.
async function readFile(ctx: Context, bytes: Uint8Array, options: Options, roll: Roll) {
  const table = openTerminalFile(bytes);
  const columns =
    (await chosenColumns(ctx, "terminal", table, options.columns)) ?? findTerminalColumns(table);
  const log = await readTerminalLog(table, columns, pacer());
  const dates = decideDateOrder(log.punches, options.dateOrder);
  if (options.columns && !options.dryRun)
    await rememberColumns(ctx, "terminal", table, options.columns);
  const example = exampleOf(table, columns, log.punches, dates.order);
  const idExample = idExampleOf(table, columns, log.punches, roll);
  return { log, dates, columns, example, idExample };
}

async function placeFile(ctx: Context, bytes: Uint8Array, options: Options, roll: Roll) {
  const leaveOut = new Set(options.leaveOut);
  await requireSessions(ctx, leaveOut);
  const { log, dates, ...asRead } = await readFile(ctx, bytes, options, roll);

  const place = async (punches: WrittenPunch[], order: DateOrder): Promise<Placement> => {
    await giveWay();
    const timetable = await loadTimetable(ctx, daysSpanned(punches, order, ctx.today));
    const assign = new Set(options.assign);
    return placePunches({
      punches,
      order,
      swimmerIds: roll.swimmerIds,
      timetable,
      today: ctx.today,
      leaveOut,
      assign,
    });
  };
  const placement = await place(log.punches, dates.order);
  const other =
    options.dryRun && dates.open
      ? await place(log.punches, dates.order === "dmy" ? "mdy" : "dmy")
      : placement;

  return {
    placement,
    reading: {
      rows: log.rowCount,
      dates,
      ...asRead,
      ...rejectionsOf([log.rejected, placement.rejected], options.brief),
      unknownIds: unknownIdsOf(placement.unknown, log.names),
      otherOrderFitsBetter: other.sessionIds.size > placement.sessionIds.size,
    },
  };
}

/** Previews or saves a file a few days at a time, so that no other request waits long. */
export async function importTerminalFile(
  ctx: MemberContext,
  file: { bytes: Uint8Array; name: string },
  options: Options,
): Promise<TerminalReport> {
  const roll = await loadRoll(ctx);
  const { placement, reading } = await placeFile(ctx, file.bytes, options, roll);
  const fileDays = [...placement.days.keys()].sort();
  const punchesOn = (day: Day) => placement.days.get(day) ?? [];
  const sheetOn = (day: Day) => sheetOf(day, punchesOn(day));
  const book = findingsBook({
    swimmerNames: roll.swimmerNames,
    graceMinutes: (await loadAcademy(ctx)).lateAfterMinutes,
  });
  const sheets = options.dryRun ? null : await nameSheets(fileDays, sheetOn);
  const about = { fileName: file.name, rowCount: reading.rows };
  const id = sheets && (await inTransaction(ctx, (tx) => beginImport(tx, about, sheets)));

  let changed = 0;
  for (const run of inDayRuns(fileDays, (day) => punchesOn(day).length)) {
    const days = new Map(run.map((day) => [day, punchesOn(day)]));
    const { rematched, histories, total } = await inTransaction(ctx, async (tx) => {
      const rematched = await rematchDays(tx, roll.swimmerIds, days, "adding");
      const saved = id ? await saveRun(tx, id, run.map(sheetOn), rematched) : undefined;
      const sessionIds = [...rematched.changes.keys()];
      const histories = saved?.histories ?? (await loadHistories(tx, { sessionIds }));
      return { rematched, histories, total: saved?.changed };
    });
    const effects = effectsOf(rematched, histories);
    book.add(days, rematched, effects);
    changed = total ?? changed + effects.filter(({ changesMark }) => changesMark).length;
    for (const day of days.keys()) placement.days.delete(day);
    await giveWay();
  }
  return {
    id,
    changed,
    from: fileDays[0] ?? null,
    to: fileDays.at(-1) ?? null,
    ...reading,
    ...book.close(),
  };
}

import type { QueryOf } from "@shared/contract/endpoint";
import type { importsApi, TerminalReport } from "@shared/contract/imports";
import { decideDateOrder, type DateOrder } from "@shared/formats/dates";
import { openTerminalFile, readTerminalLog, type WrittenPunch } from "@shared/formats/terminal";
import { findTerminalColumns } from "@shared/formats/terminalColumns";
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
import { sheetOf, type Sheet } from "./sheets";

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

async function sheetsOf({ days }: Placement): Promise<Sheet[]> {
  const pause = pacer();
  const sheets: Sheet[] = [];
  for (const day of [...days.keys()].sort()) {
    sheets.push(sheetOf(day, days.get(day) ?? []));
    await pause();
  }
  return sheets;
}

async function readFile(ctx: Context, bytes: Uint8Array, options: Options, roll: Roll) {
  const leaveOut = new Set(options.leaveOut);
  await requireSessions(ctx, leaveOut);
  const table = openTerminalFile(bytes);
  const columns =
    (await chosenColumns(ctx, "terminal", table, options.columns)) ?? findTerminalColumns(table);
  const log = await readTerminalLog(table, columns, pacer());
  const dates = decideDateOrder(log.punches, options.dateOrder);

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
  if (options.columns && !options.dryRun)
    await rememberColumns(ctx, "terminal", table, options.columns);

  return {
    placement,
    reading: {
      rows: log.rowCount,
      columns,
      dates,
      ...rejectionsOf([log.rejected, placement.rejected], options.brief),
      unknownIds: unknownIdsOf(placement.unknown, log.names),
      example: exampleOf(table, columns, log.punches, dates.order),
      idExample: idExampleOf(table, columns, log.punches, roll),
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
  const { placement, reading } = await readFile(ctx, file.bytes, options, roll);
  const punchesOf = ({ day }: Sheet) => placement.days.get(day) ?? [];
  const sheets = await sheetsOf(placement);
  const book = findingsBook({
    swimmerNames: roll.swimmerNames,
    graceMinutes: (await loadAcademy(ctx)).lateAfterMinutes,
  });
  const id = options.dryRun
    ? null
    : await inTransaction(ctx, (tx) =>
        beginImport(tx, { fileName: file.name, rowCount: reading.rows }, sheets),
      );

  let changed = 0;
  for (const run of inDayRuns(sheets, (sheet) => punchesOf(sheet).length)) {
    const days = new Map(run.map((sheet) => [sheet.day, punchesOf(sheet)]));
    const { rematched, histories, total } = await inTransaction(ctx, async (tx) => {
      const rematched = await rematchDays(tx, roll.swimmerIds, days, "adding");
      const saved = id ? await saveRun(tx, id, run, rematched) : undefined;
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
    from: sheets[0]?.day ?? null,
    to: sheets.at(-1)?.day ?? null,
    ...reading,
    ...book.close(),
  };
}

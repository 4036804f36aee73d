import type { Day } from "../rules/calendar";
import { isEmpty, readDuration, readNumber } from "./cells";
import {
  cellAt,
  columnsByName,
  foldHeading,
  requireColumns,
  type Columns,
  type Vocabulary,
} from "./columns";
import {
  dayIn,
  decideDateOrder,
  stampReader,
  type DateOrder,
  type OrderVerdict,
  type Stamp,
} from "./dates";
import type { RejectedRow } from "./problems";
import { openTable, type Table } from "./table";

type WatchRole = "date" | "lap" | "distance" | "duration" | "strokes" | "stroke";
type DistanceUnit = "m" | "yd" | "km";

interface WatchLap {
  n: number;
  distanceM: number;
  /** Keeps its fractions of a second. */
  durationS: number;
  strokes: number | null;
}

export interface WatchWorkout {
  /** Null when the file has no dates, so the user must give one. */
  date: Day | null;
  laps: WatchLap[];
  distanceM: number;
  durationS: number;
  /** Null when the watch counted none. */
  strokes: number | null;
}

export interface WatchFile {
  /** One for each date, oldest first. */
  workouts: WatchWorkout[];
  rejected: RejectedRow[];
  rests: number;
  /** False when the file does not say whether it counts metres or yards. */
  unitStated: boolean;
  dates: OrderVerdict;
}

interface WatchChoices {
  columns?: Columns<WatchRole>;
  /** For a file that states no unit; metres by default. */
  unit?: DistanceUnit;
  dateOrder?: DateOrder;
}

const VOCABULARY: Vocabulary<WatchRole> = {
  date: [/^(workout|activity|swim|start)?date(time)?$/, /^(day|timestamp)$/],
  lap: [/^(lap|interval|split|set)s?(no|num|number|index)?$/],
  distance: [
    /^(lap|total)?dist(ance)?(in)?(m|met(er|re)s?|yds?|yards?|km)?$/,
    /^(met(er|re)s|yards)$/,
  ],
  duration: [
    /^(lap)?duration(in)?(s|secs?|seconds|mmss|hhmmss)?$/,
    /^(lap|split)?time(in)?(s|secs?|seconds|mmss|hhmmss)?$/,
    /^((moving|elapsed|swim)time(s|secs?|seconds)?|seconds)$/,
  ],
  strokes: [/^(total|noof|numberof)?strokes$|^strokecount$/],
  stroke: [/^(swim)?(stroke|style)(type)?$/],
};

const METRES_IN: Record<DistanceUnit, number> = { m: 1, yd: 0.9144, km: 1000 };
/** Metres a second. Far outside what anyone swims, but a wrong unit or decimal mark is further. */
const SPEED = { least: 0.03, most: 10 };
const LONGEST_LAP_S = 12 * 3600;
const HIGHEST_LAP = 9999;
const MOST_STROKES_A_METRE = 20;

const hundredths = (value: number): number => Math.round(value * 100) / 100;

export const openWatchFile = (bytes: Uint8Array): Table => openTable(bytes, VOCABULARY);
export const findWatchColumns = (table: Table): Columns<WatchRole> =>
  columnsByName(table.headings, VOCABULARY);

function unitIn(heading: string): DistanceUnit | undefined {
  const folded = foldHeading(heading);
  if (folded.endsWith("km")) return "km";
  if (/(yds?|yards?)$/.test(folded)) return "yd";
  return /(m|met(er|re)s?)$/.test(folded) ? "m" : undefined;
}

function readFigures(
  cell: (role: WatchRole) => string,
  delimiter: string,
  unit: DistanceUnit,
): Omit<WatchLap, "n"> | string {
  const distance = readNumber(cell("distance").replace(/\s?[a-z]{1,10}$/i, ""), delimiter);
  const ownUnit = /[a-z]$/i.test(cell("distance")) ? unitIn(cell("distance")) : unit;
  if (distance === null || !ownUnit) return "The distance is missing or not a number of metres.";
  if (distance <= 0) return "The distance must be more than 0.";
  const duration = readDuration(cell("duration"), delimiter);
  if (duration === null) return "The duration is missing or not a time.";
  if (duration <= 0) return "The duration must be more than 0.";

  const distanceM = hundredths(distance * METRES_IN[ownUnit]);
  const speed = distanceM / duration;
  if (speed < SPEED.least || speed > SPEED.most || duration > LONGEST_LAP_S) {
    return "Nobody swims this distance in this time. Check the units.";
  }
  const figures = { distanceM, durationS: hundredths(duration) };
  if (isEmpty(cell("strokes"))) return { ...figures, strokes: null };
  const strokes = readNumber(cell("strokes"), delimiter) ?? -1;
  const sound =
    Number.isInteger(strokes) && strokes >= 0 && strokes <= distanceM * MOST_STROKES_A_METRE;
  return sound
    ? { ...figures, strokes }
    : "The stroke count is not a whole number that fits the lap.";
}

function workoutOf(date: Day | null, laps: WatchLap[]): WatchWorkout {
  const total = (figure: (lap: WatchLap) => number): number =>
    hundredths(laps.reduce((sum, lap) => sum + figure(lap), 0));
  return {
    date,
    laps,
    distanceM: total((lap) => lap.distanceM),
    durationS: total((lap) => lap.durationS),
    strokes: laps.some((lap) => lap.strokes !== null) ? total((lap) => lap.strokes ?? 0) : null,
  };
}

export function readWatchFile(table: Table, choices: WatchChoices = {}): WatchFile {
  const columns = choices.columns ?? findWatchColumns(table);
  requireColumns(columns, { distance: "the distance", duration: "the duration" });
  const statedUnit = unitIn(cellAt(table.headings, columns.distance));
  const unit = statedUnit ?? choices.unit ?? "m";
  const dated = columns.date !== undefined;
  if (!dated && columns.stroke !== undefined) requireColumns(columns, { lap: "the lap number" });
  // A splits file lists each interval and then its lengths, which would count the distance twice.
  const listsLengths = !dated && columns.lap !== undefined;
  const readStamp = stampReader();
  const rejected: RejectedRow[] = [];
  const read: {
    line: number;
    stamp: Stamp | null;
    n: number | null;
    figures: Omit<WatchLap, "n">;
  }[] = [];
  let rests = 0;

  for (const { line, cells } of table.rows()) {
    const cell = (role: WatchRole): string => cellAt(cells, columns[role]);
    const lap = cell("lap");
    if (cells.some((text) => /^(summary|totals?):?$/i.test(text))) continue;
    if (/^rest$/i.test(cell("stroke")) || /^rest$/i.test(lap)) {
      rests++;
      continue;
    }
    if (/^\d+[.,]0*[1-9]\d*$/.test(lap) || (listsLengths && isEmpty(lap))) continue;

    const n = readNumber(lap, table.delimiter);
    if (listsLengths && n === null) {
      rejected.push({ line, reason: "The row has no lap number, so it may be a total." });
      continue;
    }
    const stamp = readStamp(cell("date"));
    const figures =
      dated && !stamp
        ? "The date is missing or not a real one."
        : readFigures(cell, table.delimiter, unit);
    if (typeof figures === "string") rejected.push({ line, reason: figures });
    else read.push({ line, stamp, n, figures });
  }

  const dates = decideDateOrder(
    read.flatMap(({ line, stamp }) => (stamp ? [{ line, date: stamp.date }] : [])),
    choices.dateOrder,
  );
  const lapsByDay = new Map<Day | null, WatchLap[]>();
  for (const { line, stamp, n, figures } of read) {
    const day = dayIn(stamp, dates.order);
    if (dated && !day) {
      rejected.push({
        line,
        reason: "The date is not a real one in the chosen order of day and month.",
      });
      continue;
    }
    const laps = lapsByDay.get(day) ?? [];
    lapsByDay.set(day, laps);
    const numbered = n !== null && Number.isInteger(n) && n > 0 && n <= HIGHEST_LAP;
    laps.push({ n: numbered ? n : laps.length + 1, ...figures });
  }
  return {
    workouts: [...lapsByDay.keys()].sort().map((day) => workoutOf(day, lapsByDay.get(day) ?? [])),
    rejected: rejected.sort((a, b) => a.line - b.line),
    rests,
    unitStated: statedUnit !== undefined,
    dates,
  };
}

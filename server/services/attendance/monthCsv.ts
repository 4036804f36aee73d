import { toSpreadsheetCsv, type CsvCell } from "@shared/formats/csvExport";
import { eachDay, monthRange, weekdayName, weekdayOf, type Month } from "@shared/rules/calendar";
import type { Context } from "../context";
import { summaryOf, tallyOf } from "./counts";
import { eachPlace, type Place } from "./places";
import { batchesByName } from "./reports";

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

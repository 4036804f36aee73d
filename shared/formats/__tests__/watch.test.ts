import { expect, test } from "vitest";
import { openWatchFile, readWatchFile } from "../watch";
import { sample, textFile } from "./files";

const read = (bytes, choices) => readWatchFile(openWatchFile(bytes), choices);
const HEADER = "date,lap,distanceM,durationS,strokes";
const SPLITS = "Intervals,Swim Stroke,Distance,Time,Total Strokes";

test("N3: of four laps, the one of 0 m is rejected and left out of the totals", () => {
  const { workouts, rejected, unitStated } = read(sample("watches/spec.csv"));
  expect(workouts).toMatchObject([
    { date: "2026-06-01", distanceM: 200, durationS: 180, strokes: 132 },
  ]);
  expect(workouts[0].laps.map((lap) => lap.n)).toEqual([1, 2, 4]);
  expect(rejected).toEqual([{ line: 4, reason: "The distance must be more than 0." }]);
  expect(unitStated).toBe(true);
});

test("a splits file counts intervals only, and has neither date nor unit", () => {
  expect(read(sample("watches/garmin-splits.csv"))).toMatchObject({
    workouts: [{ date: null, distanceM: 150, durationS: 139.2, strokes: 78, laps: { length: 2 } }],
    rejected: [],
    rests: 1,
    unitStated: false,
  });
});

test("yards become metres, unless the file says that it has metres", () => {
  const metres = (name) => read(sample(name), { unit: "yd" }).workouts[0].distanceM;
  expect(metres("watches/garmin-splits.csv")).toBe(137.16);
  expect(metres("watches/spec.csv")).toBe(200);
});

test("unnumbered lengths and a total under any name never double the distance", () => {
  const { workouts, rejected } = read(
    textFile(
      SPLITS,
      '1,Free,"1,500",30:05,--',
      ",Free,25,0:30,12",
      '2,Free,"4,000",1:23:19,--',
      'Résumé,--,"5,500",1:53:24,--',
    ),
  );
  expect(workouts).toMatchObject([{ distanceM: 5500, durationS: 6804, strokes: null }]);
  expect(rejected.map((row) => row.line)).toEqual([5]);
});

test("each date is a workout of its own", () => {
  const { workouts } = read(textFile(HEADER, "13/06/2026,1,50,40,30", "02/06/2026,1,100,90,60"));
  expect(workouts.map((workout) => workout.date)).toEqual(["2026-06-02", "2026-06-13"]);
});

test("a decimal comma is read in a file with semicolons", () => {
  const { workouts } = read(textFile(HEADER.replaceAll(",", ";"), "2026-06-01;1;50,000;40,5;30"));
  expect(workouts[0].laps).toEqual([{ n: 1, distanceM: 50, durationS: 40.5, strokes: 30 }]);
});

test.each([
  ["2026-06-31,1,50,40,30", /date/],
  ["2026-06-01,1,-50,40,30", /distance must/],
  ["2026-06-01,1,fifty,40,30", /distance is missing/],
  ["2026-06-01,1,50,0,30", /duration must/],
  ["2026-06-01,1,1.500,1800,900", /Check the units/],
  ["2026-06-01,1,1500,30:05:00,900", /Check the units/],
  ["2026-06-01,1,50,40,-3", /stroke count/],
])("%s is rejected", (row, reason) => {
  const { workouts, rejected } = read(textFile(HEADER, row));
  expect(workouts).toEqual([]);
  expect(rejected).toEqual([{ line: 2, reason: expect.stringMatching(reason) }]);
});

test("unknown headings are asked about, and the answer is followed", () => {
  const file = textFile("Strecke,Zeit", "50,40");
  expect(() => read(file)).toThrow(/the distance or the duration/);
  expect(read(file, { columns: { distance: 0, duration: 1 } }).workouts[0].distanceM).toBe(50);
});

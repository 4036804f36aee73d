import { expect, test } from "vitest";
import { readWorkout } from "../../formats/workout/read";
import { writeWorkout } from "../../formats/workout/write";
import { moveRow, rowAt } from "../workoutEdits";

const brief = (rows) => writeWorkout(rows).replace(/\s+/g, " ");

test("a set walks down through a round and back up the same way", () => {
  const stops = [
    "100 2x { 50 75 } 200",
    "2x { 100 50 75 } 200",
    "2x { 50 100 75 } 200",
    "2x { 50 75 100 } 200",
    "2x { 50 75 } 100 200",
    "2x { 50 75 } 200 100",
  ];
  let place = { rows: readWorkout("100\n2x { 50, 75 }\n200").rows, path: [0] };
  for (const [step, route] of [
    [1, stops],
    [-1, stops.toReversed()],
  ]) {
    for (const stop of route.slice(1)) {
      place = moveRow(place.rows, place.path, step);
      expect(brief(place.rows)).toBe(stop);
      expect(rowAt(place.rows, place.path).distanceM).toBe(100);
    }
    expect(moveRow(place.rows, place.path, step)).toBeNull();
  }
});

test("a round steps over another round", () => {
  const { rows } = readWorkout("2x { 50 }\n3x { 100 }");
  expect(brief(moveRow(rows, [0], 1).rows)).toBe("3x { 100 } 2x { 50 }");
});

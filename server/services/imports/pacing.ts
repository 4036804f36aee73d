import { setImmediate } from "node:timers/promises";

const TURN_MS = 15;

/** A long job calls the result often; now and then it lets other requests be served. */
export function pacer(): () => Promise<void> | undefined {
  let turnEnds = performance.now() + TURN_MS;
  return () => {
    if (performance.now() < turnEnds) return undefined;
    return giveWay().then(() => {
      turnEnds = performance.now() + TURN_MS;
    });
  };
}

/** Twice, because a request on a new connection takes one turn to accept and one to read. */
export async function giveWay(): Promise<void> {
  await setImmediate();
  await setImmediate();
}

/** Splits a list, in order, into runs that are each quick to handle. No run is empty. */
export function inRuns<T>(items: T[], weightOf: (item: T) => number, mostWeight: number): T[][] {
  const runs: T[][] = [];
  let weight = Infinity;
  for (const item of items) {
    weight += weightOf(item);
    if (weight > mostWeight) {
      runs.push([]);
      weight = weightOf(item);
    }
    runs.at(-1)?.push(item);
  }
  return runs;
}

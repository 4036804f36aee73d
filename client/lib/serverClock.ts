import type { KeyValueStore } from "./ports";

const KEY = "server-clock";
const DRIFT_WORTH_SAVING_MS = 1000;

interface ServerClock {
  restore(): Promise<void>;
  observe(serverTime: number): void;
  now(): number;
  /** The time now, and always later than `after` and the stamp before, also across restarts. */
  nextStamp(after?: number): number;
}

/** The server's clock as last seen, carried forward by the device's own. */
export function createServerClock(storage: KeyValueStore, deviceNow: () => number): ServerClock {
  let offset = 0;
  let savedOffset = 0;
  let lastStamp = 0;
  const now = (): number => deviceNow() + offset;

  function save(): void {
    savedOffset = offset;
    storage.setItem(KEY, JSON.stringify({ offset, lastStamp })).catch(console.warn);
  }

  return {
    now,
    async restore() {
      const saved = await storage.getItem(KEY);
      if (saved) ({ offset, lastStamp } = JSON.parse(saved));
      savedOffset = offset;
    },
    observe(serverTime) {
      offset = serverTime - deviceNow();
      if (Math.abs(offset - savedOffset) > DRIFT_WORTH_SAVING_MS) save();
    },
    nextStamp(after = 0) {
      lastStamp = Math.max(now(), lastStamp + 1, after + 1);
      save();
      return lastStamp;
    },
  };
}

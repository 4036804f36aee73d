/** What the sync code needs from a device. Declared apart, so that the same code runs in Node. */

/** The part of AsyncStorage in use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

/** Runs a task while no other task of that name runs, in any tab. */
export type Exclusively = <T>(name: string, task: () => Promise<T>) => Promise<T>;

/** Locks that hold within one process. */
export function createLocks(): Exclusively {
  const tails = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const run = (tails.get(name) ?? Promise.resolve()).then(task, task);
    tails.set(name, run);
    return run;
  };
}

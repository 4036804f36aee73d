import { createLocks, type KeyValueStore } from "../ports";
import type { Write } from "./write";

const FORMAT = 1;

export interface WriteStore {
  /** In the order they were made. The array is replaced at each change. */
  all(): readonly Write[];
  subscribe(listener: () => void): () => void;
  /** Reads the storage again, which another tab may have changed. */
  load(): Promise<void>;
  add(write: Write): Promise<void>;
  /** Changes those that still exist. */
  update(ids: readonly string[], change: Partial<Write>): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export const outboxPrefix = (uid: string): string => `outbox/${uid}/`;

/** An entry that is damaged, or from a newer app, stays in storage untouched. */
function decode(text: string): Write | null {
  try {
    const stored = JSON.parse(text);
    return stored.format === FORMAT ? stored.write : null;
  } catch {
    return null;
  }
}

/** One member's writes, one storage key each. Memory shows only what storage has accepted. */
export function createWriteStore(storage: KeyValueStore, uid: string): WriteStore {
  const prefix = outboxPrefix(uid);
  const entries = new Map<string, { text: string; write: Write }>();
  const listeners = new Set<() => void>();
  const locks = createLocks();
  let ordered: readonly Write[] = [];

  const inTurn = (task: () => Promise<void>): Promise<void> =>
    locks(prefix, () => task().finally(publish));

  function publish(): void {
    const writes = [...entries.values()].map(({ write }) => write);
    writes.sort((a, b) => a.queuedAt - b.queuedAt);
    if (writes.length === ordered.length && writes.every((write, n) => write === ordered[n]))
      return;
    ordered = writes;
    listeners.forEach((listener) => listener());
  }

  async function put(write: Write): Promise<void> {
    const text = JSON.stringify({ format: FORMAT, write });
    await storage.setItem(prefix + write.id, text);
    entries.set(prefix + write.id, { text, write: JSON.parse(text).write });
  }

  return {
    all: () => ordered,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: () =>
      inTurn(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        const stored = new Map(await storage.multiGet(keys));
        for (const key of entries.keys()) if (!stored.get(key)) entries.delete(key);
        for (const [key, text] of stored) {
          if (!text || text === entries.get(key)?.text) continue;
          const write = decode(text);
          if (write) entries.set(key, { text, write });
        }
      }),
    add: (write) => inTurn(() => put(write)),
    update: (ids, change) =>
      inTurn(async () => {
        for (const id of ids) {
          const entry = entries.get(prefix + id);
          if (entry) await put({ ...entry.write, ...change });
        }
      }),
    remove: (ids) =>
      inTurn(async () => {
        for (const id of ids) {
          await storage.removeItem(prefix + id);
          entries.delete(prefix + id);
        }
      }),
  };
}

/** Removes every member's sent writes, which are cached records like any other. */
export async function forgetAllSent(storage: KeyValueStore): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith("outbox/"));
  for (const [key, text] of await storage.multiGet(keys)) {
    if (text && decode(text)?.state === "sent") await storage.removeItem(key);
  }
}

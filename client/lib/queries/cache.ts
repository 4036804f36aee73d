import AsyncStorage from "@react-native-async-storage/async-storage";
import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import { DAY_MS } from "@shared/rules/calendar";
import { failureOf } from "../api/failure";
import { serializeBounded } from "./bounded";

const PREFIX = "reads/";
/** Raise this when an answer changes shape, so that an updated app drops what it had cached. */
const FORMAT = "1";
const KEPT_MS = 21 * DAY_MS;
const FRESH_MS = 5000;
const SAVE_AFTER_MS = 300;
const REFETCH_AFTER_MS = 100;
const LULL_MS = 1500;

type Started = { startedAt?: number };

export interface ReadCache {
  client: QueryClient;
  /** When the newest of the restored reads started. */
  lastReadAt: number;
  /** Marks every read stale, and refetches those in view. */
  invalidate(): void;
  /** The same, but the refetch waits for a pause, so that it never holds up a run of taps. */
  invalidateAtLull(): void;
  /** Drops every read, in memory and in storage. */
  forget(): Promise<void>;
  close(): void;
}

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // A paused request would spin for ever; a failed one says "You're offline".
      mutations: { networkMode: "always" },
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: FRESH_MS,
        // Saving drops old reads; a timer for each would outlive the membership.
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && failureOf(error).kind === "server",
      },
    },
  });

/** Removes the stored reads of every membership on this device. */
export async function dropStoredReads(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(PREFIX)).map((key) => AsyncStorage.removeItem(key)),
  );
}

export async function openReadCache(uid: string): Promise<ReadCache> {
  const client = createQueryClient();
  const key = `${PREFIX}${FORMAT}/${uid}`;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  // The cache only saves fetching, so a damaged or unsaved one must not stop the app.
  await AsyncStorage.getItem(key)
    .then((stored) => stored && hydrate(client, JSON.parse(stored)))
    .catch(console.warn);

  function save(): void {
    saveTimer = undefined;
    const reads = dehydrate(client, {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined &&
        state.dataUpdatedAt > Date.now() - KEPT_MS &&
        failureOf(state.error).kind !== "denied",
    });
    const text = serializeBounded(reads);
    // When the store is full, other memberships' reads give way first.
    AsyncStorage.setItem(key, text)
      .catch(() => dropStoredReads().then(() => AsyncStorage.setItem(key, text)))
      .catch(console.warn);
  }

  // Only an answer changes what is stored, so a render or a tap costs no serializing.
  const unsubscribe = client.getQueryCache().subscribe((event) => {
    const answered = event.type === "updated" && event.action.type === "success";
    if (answered || event.type === "removed") saveTimer ??= setTimeout(save, SAVE_AFTER_MS);
  });

  async function refetchInView(): Promise<void> {
    // A first fetch that is under way would otherwise be joined, and it may predate the write.
    await client.cancelQueries({ type: "active" });
    await client.invalidateQueries();
  }

  function invalidate(refetchAfterMs: number): void {
    void client.invalidateQueries({ refetchType: "none" });
    clearTimeout(refetchTimer);
    refetchTimer = setTimeout(refetchInView, refetchAfterMs);
  }

  const starts = client
    .getQueriesData<Started & { pages?: Started[] }>({})
    .flatMap(([, data]) => data?.pages ?? data ?? [])
    .map(({ startedAt = 0 }) => startedAt);

  return {
    client,
    lastReadAt: Math.max(0, ...starts),
    invalidate: () => invalidate(REFETCH_AFTER_MS),
    invalidateAtLull: () => invalidate(LULL_MS),
    async forget() {
      await AsyncStorage.removeItem(key);
      await client.resetQueries();
    },
    close() {
      unsubscribe();
      clearTimeout(saveTimer);
      clearTimeout(refetchTimer);
      client.clear();
    },
  };
}

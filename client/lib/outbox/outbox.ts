import { DAY_MS } from "@shared/rules/calendar";
import { ApiError } from "../api/failure";
import type { HttpRequest } from "../api/http";
import type { Exclusively, KeyValueStore } from "../ports";
import { photoUrlsIn } from "./photoFields";
import { createReplay, type OutboxEvent } from "./replay";
import { createWriteStore, outboxPrefix, type WriteStore } from "./store";
import type { NewWrite, Write } from "./write";

const FORM_WAIT_MS = 4000;
const SENT_KEPT = 300;
const SENT_KEPT_MS = 7 * DAY_MS;

export interface OutboxPorts {
  uid: string;
  storage: KeyValueStore;
  /** Sends as this member and no other, and throws `ApiError`. */
  send(request: HttpRequest): Promise<unknown>;
  photos: { isWaiting(url: string): Promise<boolean>; upload(url: string): Promise<string> };
  exclusively: Exclusively;
  isOnline(): boolean;
  /** Frees storage that matters less than a write. */
  makeRoom(): Promise<void>;
  now(): number;
  /** The tick of the newest stored read. Writes come after it even if the clock was put back. */
  lastReadAt?: number;
  /** Runs a task later, and gives a way to call it off. */
  after(delayMs: number, task: () => void): () => void;
  newId(): string;
}

export type Submitted = { status: "saved"; answer: unknown } | { status: "queued" };

export interface Outbox extends Pick<WriteStore, "all" | "subscribe"> {
  /** Resolves once the write is in storage. */
  enqueue(write: NewWrite): Promise<void>;
  /** Also waits briefly for the answer. A refusal in that time is thrown and leaves nothing. */
  submit(write: NewWrite): Promise<Submitted>;
  /** Sends what is due, and resolves when nothing more can go for now. */
  flush(): Promise<void>;
  /** The same, without waiting out a backoff. */
  syncNow(): Promise<void>;
  retry(ids: readonly string[]): Promise<void>;
  discard(ids: readonly string[]): Promise<void>;
  reload(): Promise<void>;
  onEvent(listener: (event: OutboxEvent) => void): () => void;
  /** A rising number that orders reads against each write's `sentAt`. */
  tick(): number;
  /** Stops sending. What has not been sent stays in storage for this member. */
  close(): void;
}

/** One membership's queue of writes. It uses neither React nor React Native. */
export async function openOutbox(ports: OutboxPorts): Promise<Outbox> {
  const store = createWriteStore(ports.storage, ports.uid);
  const listeners = new Set<(event: OutboxEvent) => void>();
  let closed = false;
  let lastTick = ports.lastReadAt ?? 0;
  let cancelRetry: (() => void) | undefined;
  let nextFlush: Promise<void> | null = null;

  const tick = (): number => (lastTick = Math.max(ports.now(), lastTick + 1));
  const isRunning = (): boolean => !closed && ports.isOnline();
  const sent = (): Write[] => store.all().filter((write) => write.state === "sent");
  const remove = (writes: Write[]): Promise<void> => store.remove(writes.map(({ id }) => id));
  const forgetSent = (): Promise<void> => remove(sent());
  const replay = createReplay({
    store,
    send: ports.send,
    uploadPhoto: ports.photos.upload,
    now: ports.now,
    tick,
    isRunning,
    emit: (event) => listeners.forEach((listener) => listener(event)),
  });

  function onEvent(listener: (event: OutboxEvent) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function reload(): Promise<void> {
    await store.load();
    for (const write of store.all()) lastTick = Math.max(lastTick, write.sentAt ?? write.queuedAt);
  }

  async function drain(): Promise<void> {
    nextFlush = null;
    await reload();
    const wait = await replay.drain();
    cancelRetry?.();
    if (wait !== null && !closed) cancelRetry = ports.after(wait, flush);
    const oldest = ports.now() - SENT_KEPT_MS;
    await remove(
      sent().filter(({ sentAt = 0 }, n, all) => n < all.length - SENT_KEPT || sentAt < oldest),
    );
  }

  const flush = async (): Promise<void> => {
    if (isRunning()) await (nextFlush ??= ports.exclusively(outboxPrefix(ports.uid), drain));
  };

  function syncNow(): Promise<void> {
    replay.endBackoff();
    return flush();
  }

  async function add(id: string, draft: NewWrite): Promise<void> {
    const write: Write = { ...draft, id, queuedAt: tick(), state: "pending", photos: [] };
    for (const url of photoUrlsIn(draft.body)) {
      if (await ports.photos.isWaiting(url)) write.photos.push(url);
    }
    await store.add(write).catch(async () => {
      await ports.makeRoom();
      await forgetSent();
      await store.add(write).catch((cause: unknown) => {
        throw new ApiError({ kind: "storageFull" }, { cause });
      });
    });
  }

  async function submit(draft: NewWrite): Promise<Submitted> {
    const id = ports.newId();
    const cleanUps: (() => void)[] = [];
    const outcome = await new Promise<OutboxEvent | void>((resolve, reject) => {
      cleanUps.push(
        onEvent((event) => {
          if (event.type === "sent" && event.writes.some((write) => write.id === id))
            resolve(event);
          if (event.type === "failed" && event.write.id === id) resolve(event);
        }),
      );
      add(id, draft)
        .then(() => {
          cleanUps.push(ports.after(FORM_WAIT_MS, resolve));
          return syncNow();
        })
        .then(resolve, reject);
    }).finally(() => cleanUps.forEach((cleanUp) => cleanUp()));

    if (outcome?.type === "failed") {
      await store.remove([id]);
      throw new ApiError(outcome.failure);
    }
    return outcome?.type === "sent"
      ? { status: "saved", answer: outcome.answer }
      : { status: "queued" };
  }

  await reload();
  return {
    all: store.all,
    subscribe: store.subscribe,
    submit,
    flush,
    syncNow,
    reload,
    onEvent,
    tick,
    async enqueue(draft) {
      await add(ports.newId(), draft);
      void flush();
    },
    async retry(ids) {
      await store.update(ids, { state: "pending", failure: undefined });
      await syncNow();
    },
    async discard(ids) {
      await store.remove(ids);
      void flush();
    },
    close() {
      closed = true;
      cancelRetry?.();
    },
  };
}

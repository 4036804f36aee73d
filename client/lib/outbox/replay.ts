import { type Endpoint, pathOf } from "@shared/contract/endpoint";
import { type Failure, failureOf, isRefusal } from "../api/failure";
import type { HttpRequest } from "../api/http";
import { isWriteTo } from "./overlay";
import { replacePhoto } from "./photoFields";
import type { WriteStore } from "./store";
import { createHolds, type Write } from "./write";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const MOST_MERGED = 100;
/** After this many server errors or timeouts a write no longer holds up unrelated ones. */
const STRIKES_TO_STEP_ASIDE = 3;

export type OutboxEvent =
  | { type: "sent"; writes: Write[]; answer: unknown }
  | { type: "failed"; write: Write; failure: Failure }
  | { type: "photoDropped"; write: Write };

/** Whether the event is the server's answer to writes to this endpoint. */
export const sentTo = (
  event: OutboxEvent,
  endpoint: Endpoint,
): event is Extract<OutboxEvent, { type: "sent" }> =>
  event.type === "sent" && event.writes.every((write) => isWriteTo(write, endpoint));

interface ReplayPorts {
  store: WriteStore;
  send(request: HttpRequest): Promise<unknown>;
  uploadPhoto(url: string): Promise<string>;
  now(): number;
  tick(): number;
  emit(event: OutboxEvent): void;
  isRunning(): boolean;
}

interface Replay {
  /** Sends all that can go now. Gives the wait until the next try, or null when none is due. */
  drain(): Promise<number | null>;
  endBackoff(): void;
}

interface Setback {
  tries: number;
  strikes: number;
  retryAt: number;
  /** Its group was refused, so it goes by itself and only the bad write fails. */
  alone: boolean;
  /** The fault was the connection's or the sign-in's, so nothing else would get through. */
  stallsQueue: boolean;
}
const NO_SETBACK: Setback = { tries: 0, strikes: 0, retryAt: 0, alone: false, stallsQueue: false };

const isStrike = ({ kind }: Failure): boolean =>
  kind === "server" || kind === "timeout" || kind === "unexpected";

function requestFor(first: Write, group: Write[]): HttpRequest {
  const { method, query } = first;
  const url = pathOf({ path: first.path } as Endpoint, first.targetId);
  return first.mergeKey
    ? { method, url, query, body: group.flatMap((write) => write.body) }
    : { method, url, query, body: first.body, idempotencyKey: first.id };
}

export function createReplay(ports: ReplayPorts): Replay {
  const { store, now, emit } = ports;
  const setbacks = new Map<string, Setback>();
  const setbackOf = (write: Write): Setback => setbacks.get(write.id) ?? NO_SETBACK;
  const mayMerge = (write: Write): boolean => !!write.mergeKey && !setbackOf(write).alone;

  /** The next request's writes, or else how long to wait for one. */
  function choose(): { group: Write[]; wait: number | null } {
    const holds = createHolds();
    const group: Write[] = [];
    let wait: number | null = null;
    for (const write of store.all()) {
      if (write.state === "sent") continue;
      const free = write.state === "pending" && !holds.blockerOf(write);
      const { retryAt, strikes, stallsQueue } = setbackOf(write);
      const [first] = group;
      if (free && first && mayMerge(write) && write.mergeKey === first.mergeKey) {
        if (group.push(write) === MOST_MERGED) break;
        continue;
      }
      if (free && !first) {
        const left = retryAt - now();
        // A wait longer than any that is set means that the device's clock was put back.
        if (left <= 0 || left > LONGEST_RETRY_MS) {
          group.push(write);
          if (mayMerge(write)) continue;
          break;
        }
        wait = Math.min(wait ?? left, left);
        if (stallsQueue || strikes < STRIKES_TO_STEP_ASIDE) break;
      }
      holds.add(write);
    }
    return { group, wait };
  }

  async function uploadFirstPhoto(write: Write, waiting: string): Promise<void> {
    const uploaded = await ports.uploadPhoto(waiting).catch((error: unknown) => {
      const failure = failureOf(error);
      const lastStrike = setbackOf(write).strikes + 1 >= STRIKES_TO_STEP_ASIDE;
      if (isRefusal(failure) || (isStrike(failure) && lastStrike)) return undefined;
      throw error;
    });
    await store.update([write.id], {
      body: replacePhoto(write.body, waiting, uploaded),
      photos: write.photos.slice(1),
    });
    setbacks.delete(write.id);
    if (!uploaded) emit({ type: "photoDropped", write });
  }

  async function deliver(first: Write, group: Write[]): Promise<void> {
    const ids = group.map((write) => write.id);
    try {
      const answer = await ports.send(requestFor(first, group));
      // A full store has no room for even this note, and the server has them now.
      await store
        .update(ids, { state: "sent", sentAt: ports.tick() })
        .catch(() => store.remove(ids));
      ids.forEach((id) => setbacks.delete(id));
      emit({ type: "sent", writes: group, answer });
    } catch (error) {
      const failure = failureOf(error);
      if (!isRefusal(failure)) throw error;
      if (group.length > 1) {
        ids.forEach((id) => setbacks.set(id, { ...NO_SETBACK, alone: true }));
        return;
      }
      await store.update(ids, { state: "failed", failure });
      setbacks.delete(first.id);
      emit({ type: "failed", write: first, failure });
    }
  }

  function backOff(write: Write, failure: Failure): void {
    const before = setbackOf(write);
    const strikes = before.strikes + Number(isStrike(failure));
    setbacks.set(write.id, {
      tries: before.tries + 1,
      strikes,
      retryAt: now() + Math.min(FIRST_RETRY_MS * 2 ** before.tries, LONGEST_RETRY_MS),
      alone: before.alone || strikes >= STRIKES_TO_STEP_ASIDE,
      stallsQueue: !isStrike(failure),
    });
  }

  return {
    async drain() {
      while (ports.isRunning()) {
        const { group, wait } = choose();
        const [first] = group;
        if (!first) return wait;
        const [photo] = first.photos;
        await (photo ? uploadFirstPhoto(first, photo) : deliver(first, group)).catch((error) =>
          group.forEach((write) => backOff(write, failureOf(error))),
        );
      }
      return null;
    },
    endBackoff: () => setbacks.forEach((setback) => (setback.retryAt = 0)),
  };
}

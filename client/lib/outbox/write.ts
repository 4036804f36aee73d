import type { Endpoint } from "@shared/contract/endpoint";
import type { Failure } from "../api/failure";

export interface NewWrite {
  method: Endpoint["method"];
  /** The endpoint's path, with its parameter unfilled. */
  path: string;
  /** Fills the path's parameter: the record that this write touches. */
  targetId?: string;
  query?: object;
  body?: unknown;
  /** Names the write on the list of waiting changes. */
  label: string;
  /** Waiting writes with one key go as one array. Each element must be safe to repeat. */
  mergeKey?: string;
}

export interface Write extends NewWrite {
  /** Also the Idempotency-Key. */
  id: string;
  queuedAt: number;
  /** A sent write is kept for a while, to lay over cached reads that are older than it. */
  state: "pending" | "failed" | "sent";
  failure?: Failure;
  sentAt?: number;
  /** Photo URLs in the body whose files are still on this device. */
  photos: string[];
}

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** The id that a create brings with it. */
export const createdId = ({ method, body }: NewWrite): string | undefined =>
  method === "POST" ? (body as { id?: string } | undefined)?.id : undefined;

const mentionedIds = ({ targetId, body }: Write): string[] =>
  JSON.stringify([targetId, body]).match(UUID) ?? [];

interface Holds {
  add(write: Write): void;
  /** The write that must go through before this one may. */
  blockerOf(write: Write): Write | undefined;
}

/**
 * Tracks the writes passed over on a walk through the queue. A write waits for one that creates
 * or touches a record it mentions. A refused edit leaves its record as it was, so it holds only
 * later writes to that record: a refused change of name must not hold the swimmer's marks.
 */
export function createHolds(): Holds {
  const mentions = new Map<string, Write>();
  const targets = new Map<string, Write>();
  return {
    add(write) {
      const created = createdId(write);
      if (created) mentions.set(created, write);
      if (!write.targetId) return;
      const behindRefusal = write.state === "failed" || targets.has(write.targetId);
      (behindRefusal ? targets : mentions).set(write.targetId, write);
    },
    blockerOf: (write) =>
      targets.get(write.targetId ?? "") ??
      mentionedIds(write)
        .map((id) => mentions.get(id))
        .find(Boolean),
  };
}

/** For each pending write that cannot go until a failed one is dealt with, the write it waits for. */
export function blockedWrites(writes: readonly Write[]): Map<string, Write> {
  const holds = createHolds();
  const blocked = new Map<string, Write>();
  for (const write of writes) {
    const blocker = write.state === "pending" && holds.blockerOf(write);
    if (blocker) blocked.set(write.id, blocker);
    if (blocker || write.state === "failed") holds.add(write);
  }
  return blocked;
}

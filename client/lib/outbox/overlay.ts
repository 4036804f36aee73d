import type { BodyOf, Endpoint } from "@shared/contract/endpoint";
import { createdId, type Write } from "./write";

export type SyncState = "pending" | "failed";
/** A row as it will be once the outbox is through; `sync` is set while a write to it is not. */
export type Overlaid<T> = T & { sync?: SyncState };

export interface OverlayRules<T, C extends Endpoint, U extends Endpoint> {
  create?: C;
  /** The row for a create, or null when it does not belong in this list. */
  draft?: (body: BodyOf<C> & { id: string }) => T | null;
  update?: U;
  /** The row after an edit, or null when it leaves this list. By default the body is laid on it. */
  edit?: (row: T, body: BodyOf<U>) => T | null;
  remove?: Endpoint;
}

export const isWriteTo = (write: Write, endpoint?: Endpoint): boolean =>
  write.method === endpoint?.method && write.path === endpoint.path;

/** Whether a read that started at `readAt` may lack this write. */
export const isUnseen = ({ sentAt }: Write, readAt: number): boolean =>
  sentAt === undefined || sentAt > readAt;

/** Lays creates (newest first, on top), edits and deletes over the rows of a read. */
export function overlay<T extends { id: string }, C extends Endpoint, U extends Endpoint>(
  items: readonly T[],
  writes: readonly Write[],
  { create, draft, update, edit, remove }: OverlayRules<T, C, U>,
): Overlaid<T>[] {
  const rows = new Map<string, Overlaid<T>>(items.map((item) => [item.id, item]));
  const created: string[] = [];

  function set(id: string, row: T | null | undefined, { state }: Write): void {
    const before = rows.get(id)?.sync;
    const sync = state === "sent" || before === "failed" ? before : state;
    if (row) rows.set(id, sync ? { ...row, sync } : row);
    else rows.delete(id);
  }

  for (const write of writes) {
    const id = write.targetId ?? createdId(write) ?? write.id;
    const row = rows.get(id);
    const failed = write.state === "failed";
    if (isWriteTo(write, create)) {
      if (!row) created.push(id);
      set(
        id,
        row ?? draft?.({ ...(write.body as object), id } as BodyOf<C> & { id: string }),
        write,
      );
    } else if (row && isWriteTo(write, update)) {
      const body = write.body as BodyOf<U>;
      // The server kept the record as it was, so a refused edit only flags it.
      set(id, failed ? row : edit ? edit(row, body) : { ...row, ...(write.body as object) }, write);
    } else if (row && isWriteTo(write, remove)) {
      set(id, failed ? row : null, write);
    }
  }
  const order = new Set([...created.reverse(), ...items.map((item) => item.id)]);
  return [...order].flatMap((id) => rows.get(id) ?? []);
}

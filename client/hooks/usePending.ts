import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from "react";
import type { BodyOf, Endpoint, ResponseOf } from "@shared/contract/endpoint";
import type { Outbox } from "@/lib/outbox/outbox";
import {
  isUnseen,
  isWriteTo,
  type Overlaid,
  overlay,
  type OverlayRules,
} from "@/lib/outbox/overlay";
import { sentTo } from "@/lib/outbox/replay";
import type { Write } from "@/lib/outbox/write";
import { useWorkspace } from "@/lib/session";
import { useInView } from "./useInView";
import { useStoreSoon } from "./useStoreSoon";

const listenToNothing = () => (): void => undefined;

type WriteTo<E extends Endpoint> = Omit<Write, "body"> & { body: BodyOf<E> };

/** Screens beneath the register must not redraw at every tap. They catch up when back in view. */
function useOutboxInView(): [Outbox["subscribe"], Outbox["all"]] {
  const { outbox } = useWorkspace();
  return [useInView() ? outbox.subscribe : listenToNothing, outbox.all];
}

const useUnseen = (writes: readonly Write[], readAt: number = Infinity): Write[] =>
  useMemo(() => writes.filter((write) => isUnseen(write, readAt)), [writes, readAt]);

/** Every unsent write, oldest first; with `readAt`, also those sent since that read started. */
export const useWrites = (readAt?: number): Write[] =>
  useUnseen(useSyncExternalStore(...useOutboxInView()), readAt);

/** The same for a count or a badge, which may follow a frame behind what was tapped. */
export const useWritesSoon = (readAt?: number): Write[] =>
  useUnseen(useStoreSoon(...useOutboxInView()), readAt);

/** The same for one endpoint. */
export function usePendingWrites<E extends Endpoint>(endpoint: E, readAt?: number): WriteTo<E>[] {
  const writes = useWrites(readAt);
  return useMemo(
    () => writes.filter((write) => isWriteTo(write, endpoint)) as WriteTo<E>[],
    [writes, endpoint],
  );
}

/** A list with this device's creates, edits and deletes laid over its `data` and `items`. */
export function useOverlay<
  L extends { data: { id: string }[] | undefined; readAt: number },
  C extends Endpoint,
  U extends Endpoint,
  T extends { id: string } = NonNullable<L["data"]>[number],
>(
  list: L,
  rules: OverlayRules<NoInfer<T>, C, U>,
): Omit<L, "data" | "items"> & { data: Overlaid<T>[] | undefined; items: Overlaid<T>[] } {
  const writes = useWrites(list.readAt);
  const items = overlay((list.data ?? []) as T[], writes, rules);
  return { ...list, items, data: list.data || items.length > 0 ? items : undefined };
}

/** Calls `listener` with the server's answer each time queued writes to an endpoint go through. */
export function useWriteAnswers<E extends Endpoint>(
  endpoint: E,
  listener: (answer: ResponseOf<E>, writes: WriteTo<E>[]) => void,
): void {
  const { outbox } = useWorkspace();
  const answered = useEffectEvent(listener);
  useEffect(
    () =>
      outbox.onEvent((event) => {
        if (sentTo(event, endpoint)) {
          answered(event.answer as ResponseOf<E>, event.writes as WriteTo<E>[]);
        }
      }),
    [endpoint, outbox],
  );
}

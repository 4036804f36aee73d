import type { QueryKey } from "@tanstack/react-query";
import type { Endpoint, RequestOf, ResponseOf } from "@shared/contract/endpoint";
import type { Page } from "@shared/contract/fields";
import { LIMITS } from "@shared/limits";
import { auth } from "../api/client";
import { type RequestParts, toHttpRequest } from "../api/request";
import { currentWorkspace } from "../session";
import type { Workspace } from "../workspace";

/** An answer, with the outbox's tick from when it was asked for. */
interface Read<T> {
  value: T;
  startedAt: number;
}
export type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer T> ? T : never;

interface ReadOptions<T> {
  queryKey: QueryKey;
  queryFn: () => Promise<Read<T>>;
}

interface ListOptions<T> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: unknown }) => Promise<Read<Page<T>>>;
  initialPageParam: unknown;
  getNextPageParam: (last: Read<Page<T>>) => unknown;
}

export function readOptions<E extends Endpoint>(
  { uid, outbox }: Workspace,
  endpoint: E,
  request: RequestOf<E>,
): ReadOptions<ResponseOf<E>> {
  const { id, query = {} } = request as RequestParts;
  return {
    queryKey: [endpoint.path, { id, query }],
    queryFn: async () => ({
      startedAt: outbox.tick(),
      value: (await auth.send(toHttpRequest(endpoint, request), uid)) as ResponseOf<E>,
    }),
  };
}

export function listOptions<E extends Endpoint>(
  { uid, outbox }: Workspace,
  endpoint: E,
  request: RequestOf<E>,
  all: boolean,
): ListOptions<ItemOf<E>> {
  const { id, query = {} } = request as RequestParts;
  const size = all ? { limit: LIMITS.maxPageSize } : {};
  const fetchPage = (cursor: unknown): Promise<Page<ItemOf<E>>> =>
    auth.send(
      toHttpRequest(endpoint, { id, query: { ...size, ...query, cursor } }),
      uid,
    ) as Promise<Page<ItemOf<E>>>;

  return {
    queryKey: [endpoint.path, { id, query }, all ? "all" : "paged"],
    initialPageParam: null,
    getNextPageParam: (last) => last.value.next,
    async queryFn({ pageParam }) {
      const startedAt = outbox.tick();
      const value = await fetchPage(pageParam);
      while (all && value.next) {
        const { items, next } = await fetchPage(value.next);
        value.items.push(...items);
        value.next = next;
      }
      return { value, startedAt };
    },
  };
}

/** Fills the cache that `useApiQuery` reads, unless its copy is younger than `freshMs`. */
export async function prefetch<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  freshMs: number = 0,
): Promise<ResponseOf<E>> {
  const workspace = currentWorkspace();
  const options = readOptions(workspace, endpoint, request);
  return (await workspace.reads.client.fetchQuery({ ...options, staleTime: freshMs })).value;
}

/** The same for `useApiList` with `all`. */
export async function prefetchAll<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  freshMs: number = 0,
): Promise<ItemOf<E>[]> {
  const workspace = currentWorkspace();
  const options = listOptions(workspace, endpoint, request, true);
  const { pages } = await workspace.reads.client.fetchInfiniteQuery({
    ...options,
    staleTime: freshMs,
  });
  return pages.flatMap((page) => page.value.items);
}

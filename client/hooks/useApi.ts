import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Endpoint, RequestOf, ResponseOf } from "@shared/contract/endpoint";
import { failureOf } from "@/lib/api/failure";
import { type ItemOf, listOptions, readOptions } from "@/lib/queries/reads";
import { useWorkspace } from "@/lib/session";
import { useInView } from "./useInView";

const POLL_MS = 15_000;

export interface ReadSettings {
  enabled?: boolean;
  /** Refetch while the screen is in view: every 15 seconds, or after this many milliseconds. */
  poll?: boolean | number;
  /** Show the last answer while a changed search or filter loads. */
  keepPrevious?: boolean;
}

export interface ApiQuery<T> {
  /** The last answer. It stays when a later fetch fails, unless access was denied. */
  data: T | undefined;
  error: Error | null;
  /** There is neither an answer nor an error yet. */
  isPending: boolean;
  refetch: () => Promise<unknown>;
  /** When the read started, for `usePendingWrites` and `useOverlay`. */
  readAt: number;
}

export interface ApiList<T> extends ApiQuery<T[]> {
  /** `data`, or no rows. */
  items: T[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

function useObserverOptions({ enabled = true, poll, keepPrevious }: ReadSettings): {
  enabled: boolean;
  subscribed: boolean;
  refetchInterval: number | false;
  placeholderData: typeof keepPreviousData | undefined;
} {
  return {
    enabled,
    subscribed: useInView(),
    refetchInterval: poll === true ? POLL_MS : (poll ?? false),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

const unlessDenied = <T>(data: T, error: Error | null): T | undefined =>
  failureOf(error).kind === "denied" ? undefined : data;

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  settings: ReadSettings = {},
): ApiQuery<ResponseOf<E>> {
  const { data, error, isPending, refetch } = useQuery({
    ...readOptions(useWorkspace(), endpoint, request),
    ...useObserverOptions(settings),
  });
  const readAt = data?.startedAt ?? 0;
  return { data: unlessDenied(data?.value, error), error, isPending, refetch, readAt };
}

/** A list, one page at a time, or with `all` every page at once. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { all = false, ...settings }: ReadSettings & { all?: boolean } = {},
): ApiList<ItemOf<E>> {
  const list = useInfiniteQuery({
    ...listOptions(useWorkspace(), endpoint, request, all),
    ...useObserverOptions(settings),
  });
  const { error, isPending, refetch, hasNextPage } = list;
  const pages = unlessDenied(list.data?.pages, error);
  const items = useMemo(() => pages?.flatMap((page) => page.value.items) ?? [], [pages]);
  return {
    data: pages && items,
    items,
    error,
    isPending,
    refetch,
    readAt: pages?.[0]?.startedAt ?? 0,
    hasMore: hasNextPage,
    isLoadingMore: list.isFetchingNextPage,
    loadMore: () => void (hasNextPage && list.fetchNextPage({ cancelRefetch: false })),
  };
}

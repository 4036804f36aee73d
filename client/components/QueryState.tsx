import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColors } from "@/hooks/useColors";
import { failureMessage, failureOf, isOffline } from "@/lib/api/failure";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Stack } from "./Stack";

export interface QueryLike<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

export interface Paging {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => unknown;
}

export const isDenied = (error: unknown): boolean => failureOf(error).kind === "denied";

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack pad="xxl" justify="center" style={{ flexGrow: 1 }}>
      <ActivityIndicator aria-label={t("loading")} color={useColors().accent} />
    </Stack>
  );
}

interface Props<Data> {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is some, even if a later fetch failed, and otherwise why not. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  if (isDenied(error)) {
    return (
      <EmptyState
        icon="lock"
        tone="bad"
        title={t("state.denied")}
        message={t("state.deniedHint")}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;

  const offline = isOffline(error);
  return (
    <EmptyState
      icon={offline ? "wifi-off" : "alert-circle"}
      tone={offline ? "neutral" : "bad"}
      title={t(offline ? "state.offline" : "state.failed")}
      message={offline ? t("state.offlineHint") : failureMessage(error)}
      action={{ label: t("retry"), icon: "refresh-cw", onPress: () => void query.refetch() }}
    />
  );
}

/** Loads the next page of a list that sits inside other content. */
export function ShowMore({ list }: { list: Paging }): ReactElement | null {
  const { t } = useTranslation();
  if (!list.hasMore) return null;
  return (
    <Button
      variant="text"
      label={t("showMore")}
      busy={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}

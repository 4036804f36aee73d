import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { Platform } from "react-native";

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Fetches again whatever is on screen. A browser has no such gesture. */
export function usePullToRefresh(): PullToRefresh | undefined {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  if (Platform.OS === "web") return undefined;
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void queryClient.refetchQueries({ type: "active" }).finally(() => setRefreshing(false));
    },
  };
}

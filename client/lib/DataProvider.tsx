import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { ReactElement, ReactNode } from "react";
import { AppState } from "react-native";
import { startSession } from "./account";
import { prepareOfflineStart } from "./device/offlineStart";
import { createQueryClient } from "./queries/cache";
import { useSession } from "./session";

const signedOutClient = createQueryClient();

/** Called before the first render, which can then draw Home at once. */
export async function startData(): Promise<void> {
  // `isInternetReachable` is not used: an academy's server may be on a network with no internet.
  const report = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);
  addNetworkStateListener(report);
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  report(await getNetworkStateAsync());
  await startSession();
  await prepareOfflineStart().catch(console.warn);
}

/** Mounts its children afresh for each membership. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const workspace = useSession((session) => session.workspace);
  return (
    <QueryClientProvider key={workspace?.uid} client={workspace?.reads.client ?? signedOutClient}>
      {children}
    </QueryClientProvider>
  );
}

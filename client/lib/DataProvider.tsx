import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { AppState } from "react-native";
import { startSession } from "./account";
import { prepareOfflineStart } from "./device/offlineStart";
import { createQueryClient } from "./queries/cache";
import { useSession } from "./session";

const signedOutClient = createQueryClient();
let started: Promise<void> | undefined;

async function start(): Promise<void> {
  // `isInternetReachable` is not used: an academy's server may be on a network with no internet.
  const report = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);
  addNetworkStateListener(report);
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  report(await getNetworkStateAsync());
  await startSession();
  await prepareOfflineStart().catch(console.warn);
}

/** Starts the session, and mounts its children afresh for each membership. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const workspace = useSession((session) => session.workspace);
  useEffect(() => {
    started ??= start();
  }, []);

  return (
    <QueryClientProvider key={workspace?.uid} client={workspace?.reads.client ?? signedOutClient}>
      {children}
    </QueryClientProvider>
  );
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSyncExternalStore } from "react";
import { type Day, dayOf } from "@shared/rules/calendar";
import { createServerClock } from "./serverClock";

const CHECK_EVERY_MS = 20_000;

export const serverClock = createServerClock(AsyncStorage, () => Date.now());
export const { now: serverNow, nextStamp } = serverClock;
export const today = (): Day => dayOf(serverNow());

export function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Today in India by the server's clock. It turns over at midnight. */
export const useToday = (): Day => useSyncExternalStore(watchClock, today);

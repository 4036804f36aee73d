import { focusManager, onlineManager } from "@tanstack/react-query";

/** Installs the service worker, which only an exported build has. */
export async function prepareOfflineStart(): Promise<void> {
  if (__DEV__) return;
  const worker = await navigator.serviceWorker.register("/app/sw.js");
  // A browser looks for a new version only as the page loads, and this page may stay open for days.
  for (const manager of [focusManager, onlineManager])
    manager.subscribe((ready) => void (ready && Promise.allSettled([worker.update()])));
}

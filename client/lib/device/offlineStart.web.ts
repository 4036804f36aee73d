/** Installs the service worker, which only an exported build has. */
export async function prepareOfflineStart(): Promise<void> {
  if (!__DEV__) await navigator.serviceWorker.register("/app/sw.js");
}

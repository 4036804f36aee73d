/** Keeps the whole web build on the device, so that the app opens with no signal. */

// Filled in by ops/serviceWorker.ts.
declare const BUILD: { version: string; files: string[] };

// TypeScript's worker types cannot be loaded beside the DOM's, so the few in use are named here.
interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(answer: Promise<Response>): void;
}
const worker = self as unknown as {
  registration: { scope: string };
  clients: { claim(): Promise<void>; matchAll(): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
};

const { scope } = worker.registration;
const ANY_VARIANT = { ignoreSearch: true, ignoreVary: true };

/** All or nothing: a failed download leaves the version before in charge. */
async function install(): Promise<void> {
  await caches.delete(BUILD.version);
  const cache = await caches.open(BUILD.version);
  await cache.addAll(BUILD.files.map((file) => new Request(scope + file, { cache: "no-cache" })));
  await worker.skipWaiting();
}

/** A tab that is still on an older version needs that version's screens until it closes. */
async function dropOlderVersions(): Promise<void> {
  if ((await worker.clients.matchAll()).length > 1) return;
  const names = await caches.keys();
  const older = names.slice(0, Math.max(0, names.indexOf(BUILD.version)));
  await Promise.all(older.map((name) => caches.delete(name)));
}

async function answer(request: Request): Promise<Response> {
  const file = request.mode === "navigate" ? `${scope}index.html` : request;
  return (
    (await caches.match(file, { ...ANY_VARIANT, cacheName: BUILD.version })) ??
    (await caches.match(file, ANY_VARIANT)) ??
    fetch(request)
  );
}

worker.addEventListener("install", (event) => event.waitUntil(install()));
worker.addEventListener("activate", (event) => event.waitUntil(worker.clients.claim()));
worker.addEventListener("fetch", (event) => {
  if (event.request.method !== "GET" || !event.request.url.startsWith(scope)) return;
  if (event.request.mode === "navigate") event.waitUntil(dropOlderVersions());
  event.respondWith(answer(event.request));
});

export {};

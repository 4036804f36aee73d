import { mediaApi } from "@shared/contract/media";
import { call } from "./api/client";
import { ApiError } from "./api/failure";
import { newId } from "./device/ids";
import { photoFiles } from "./device/photoFiles";
import type { OutboxPorts } from "./outbox/outbox";

const SEEN = "seen-";
const idOf = (url: string): string => url.slice(url.lastIndexOf("/") + 1);
const waitingName = (uid: string, url: string): string => `waiting-${uid}-${idOf(url)}`;
const shown = new Map<string, Promise<string | null>>();

/**
 * Keeps a picked photo until its form is sent. It gets a URL of the server's shape, so that a
 * form's schema accepts it; the outbox swaps in the real one.
 */
export async function holdPhoto(uid: string, bytes: Uint8Array): Promise<string> {
  const url = `/media/${newId()}`;
  await photoFiles.write(waitingName(uid, url), bytes).catch((cause: unknown) => {
    throw new ApiError({ kind: "storageFull" }, { cause });
  });
  return url;
}

export const waitingPhotos = (uid: string): OutboxPorts["photos"] => ({
  isWaiting: async (url) => (await photoFiles.names()).includes(waitingName(uid, url)),
  async upload(url) {
    const file = await photoFiles.uploadable(waitingName(uid, url));
    if (!file) throw new ApiError({ kind: "refused", status: 410 });
    return (await call(mediaApi.upload, { file }, uid)).url;
  },
});

async function locate(uid: string, url: string): Promise<string | null> {
  const name = `${SEEN}${uid}-${idOf(url)}`;
  const held = (await photoFiles.uri(name)) ?? (await photoFiles.uri(waitingName(uid, url)));
  if (held) return held;
  await photoFiles.write(name, await call(mediaApi.get, { id: idOf(url) }, uid));
  return photoFiles.uri(name);
}

/** A local address for a photo, which is downloaded once. Null while it cannot be had. */
export function localPhoto(uid: string, url: string): Promise<string | null> {
  const key = uid + url;
  const found =
    shown.get(key) ??
    locate(uid, url).catch(() => {
      shown.delete(key);
      return null;
    });
  shown.set(key, found);
  return found;
}

async function removePhotos(unwanted: (name: string) => boolean): Promise<void> {
  await Promise.all((await photoFiles.names()).filter(unwanted).map(photoFiles.remove));
}

/** Removes this member's held photos that no unsent write needs. */
export function sweepHeldPhotos(uid: string, neededUrls: string[]): Promise<void> {
  const needed = new Set(neededUrls.map((url) => waitingName(uid, url)));
  return removePhotos((name) => name.startsWith(waitingName(uid, "")) && !needed.has(name));
}

export function dropSeenPhotos(): Promise<void> {
  shown.clear();
  return removePhotos((name) => name.startsWith(SEEN));
}

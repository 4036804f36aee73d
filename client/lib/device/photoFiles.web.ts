import { createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoFiles } from "./types";

const store = createStore("photos", "files");

async function blobOf(name: string): Promise<Blob | null> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(name, store);
  return bytes ? new Blob([bytes], { type: "image/jpeg" }) : null;
}

export const photoFiles: PhotoFiles = {
  names: () => keys<string>(store),
  write: (name, bytes) => set(name, bytes, store),
  async uri(name) {
    const blob = await blobOf(name);
    return blob && URL.createObjectURL(blob);
  },
  uploadable: blobOf,
  remove: (name) => del(name, store),
};

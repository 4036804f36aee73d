import type { Uploadable } from "../api/http";

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Pass this as a request's `file`. */
  upload: Uploadable;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

/** JPEG files by name. */
export interface PhotoFiles {
  names(): Promise<string[]>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  uri(name: string): Promise<string | null>;
  uploadable(name: string): Promise<Uploadable | null>;
  remove(name: string): Promise<void>;
}

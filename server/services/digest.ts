import { createHmac } from "node:crypto";
import type { Platform } from "../platform";

/** Keyed, since a six-digit code under a plain hash is found by trying them all. */
export const digest = ({ secret }: Platform, purpose: string, value: string): string =>
  createHmac("sha256", secret).update(`${purpose} ${value}`).digest("base64url");

import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  type KeyObject,
  randomBytes,
} from "node:crypto";
import type { GatewayKeys } from "@shared/contract/gateway";

const CIPHER = "aes-256-gcm";
const TAG = { authTagLength: 16 };

/** A key for each academy, so that one's row is of no use to another. */
const keyFor = (secret: KeyObject, academyId: string): Buffer =>
  createHmac("sha256", secret).update(`gateway keys ${academyId}`).digest();

export function sealKeys(secret: KeyObject, academyId: string, keys: GatewayKeys): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyFor(secret, academyId), nonce, TAG);
  const sealed = Buffer.concat([cipher.update(JSON.stringify(keys)), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString("base64")).join(".");
}

/** Null when they were sealed under another secret. */
export function unsealKeys(secret: KeyObject, academyId: string, text: string): GatewayKeys | null {
  const [nonce, tag, sealed] = text.split(".").map((part) => Buffer.from(part, "base64")) as [
    Buffer,
    Buffer,
    Buffer,
  ];
  const decipher = createDecipheriv(CIPHER, keyFor(secret, academyId), nonce, TAG).setAuthTag(tag);
  try {
    return JSON.parse(
      Buffer.concat([decipher.update(sealed), decipher.final()]).toString(),
    ) as GatewayKeys;
  } catch {
    return null;
  }
}

import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { Context } from "./context";
import { digest } from "./digest";

const CIPHER = "aes-256-gcm";
const TAG = { authTagLength: 16 };

type Holder = Pick<Context, "platform" | "academyId">;

/** A key for each academy, so that one's row is of no use to another. */
const keyFor = ({ platform, academyId }: Holder): Buffer =>
  Buffer.from(digest(platform, "seal", academyId), "base64url");

/** Encrypts text under the server's secret, which the database and its backups do not hold. */
export function seal(holder: Holder, text: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyFor(holder), nonce, TAG);
  const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString("base64")).join(".");
}

/** Null when it was sealed under another secret. */
export function unseal(holder: Holder, text: string): string | null {
  const [nonce, tag, sealed] = text.split(".").map((part) => Buffer.from(part, "base64")) as [
    Buffer,
    Buffer,
    Buffer,
  ];
  const decipher = createDecipheriv(CIPHER, keyFor(holder), nonce, TAG).setAuthTag(tag);
  try {
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
  } catch {
    return null;
  }
}

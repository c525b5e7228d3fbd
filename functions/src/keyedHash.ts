import { createHmac } from "node:crypto";

/** Returns the HMAC-SHA256 of `text` in hexadecimal, which is safe as a document id. */
export function createKeyedHash(hashKey: string, text: string): string {
  return createHmac("sha256", hashKey).update(text).digest("hex");
}

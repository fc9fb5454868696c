import { createHmac } from "node:crypto"

/** `purpose` keeps the hashes of equal values apart, and apart from access tokens' signatures. */
export function computeKeyedHash(
  tokenSecret: string,
  purpose: string,
  ...values: string[]
): Buffer {
  return createHmac("sha256", tokenSecret)
    .update(JSON.stringify([purpose, ...values]))
    .digest()
}

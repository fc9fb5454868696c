import type { PostalAddress } from "@fusewell/contract"

/** `Via dei Tigli 14, Bologna`. */
export function formatAddress({
  line,
  city,
}: Pick<PostalAddress, "line" | "city">): string {
  return `${line}, ${city}`
}

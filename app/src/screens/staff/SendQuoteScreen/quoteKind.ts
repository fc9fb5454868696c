import type { RequestDetail } from "@fusewell/contract"

/** What the request's next quote would be. */
export function getNextQuoteKind({
  quotes,
}: RequestDetail): "first" | "revision" | "extraWork" {
  if (quotes.some(({ status }) => status === "sent")) return "revision"
  return quotes.some(({ status }) => status === "accepted")
    ? "extraWork"
    : "first"
}

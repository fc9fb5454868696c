import type { Actor } from "./queries"

/** Returns the customer id that `actor`'s queries are restricted to, or null for staff. */
export function getCustomerScope(actor: Actor): string | null {
  return actor.role === "staff" ? null : actor.id
}

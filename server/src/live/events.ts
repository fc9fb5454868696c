import type { ServerFrame } from "@fusewell/contract"

export type Audience =
  | { kind: "everyone" }
  | { kind: "staff" }
  | { kind: "user"; userId: string }
  | { kind: "customer_and_staff"; customerId: string }

/** What server processes tell each other, and themselves. */
export type BusEvent =
  | {
      kind: "frame"
      audience: Audience
      frame: ServerFrame
      excludedConnectionId?: string
    }
  /** A session of `userId` ended, so that user's sockets are authenticated again. */
  | { kind: "session_ended"; userId: string }
  /** Another process counted a call by `userId` against a rate limit. */
  | { kind: "call_counted"; limitName: string; userId: string }
  /** Events may have been lost. */
  | { kind: "resync" }

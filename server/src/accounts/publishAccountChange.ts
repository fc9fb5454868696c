import type { Transaction } from "../db/database"

/** Tells the devices of `userId` that their profile, addresses or sessions changed. */
export function publishAccountChange(tx: Transaction, userId: string): void {
  tx.publish({
    kind: "frame",
    audience: { kind: "user", userId },
    frame: { type: "account:changed" },
  })
}
